import { monthOf, usageText, type Agent } from "@reins/protocol"

/** Undefined if it has used no model this month. */
export const monthUsageText = ({ month }: Agent, now = Date.now()) =>
  month && month.month >= monthOf(now) ? usageText(month.usage) : undefined
