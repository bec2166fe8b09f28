import {
  countsTowards,
  moneyText,
  type ApprovalRequest,
  type Money,
  type Spending,
} from "@reins/protocol"
import { t } from "@/i18n"

function figures(spent: number, limit: Money) {
  const { currency } = limit
  const whole = moneyText(limit).replace(/\.00$/, "")
  return { spent: moneyText({ amount: spent, currency }), limit: whole, currency }
}

export const spentText = ({ spent, limit }: Spending) =>
  t("purchases.ofLimit", figures(spent, limit))

/** Where this purchase would leave the month. */
export function spendingText(price: Partial<Money>, { spent, limit }: Spending): string {
  return countsTowards(price, limit)
    ? t("purchases.withThis", figures(spent + (price.amount ?? 0), limit))
    : t("purchases.withoutThis", figures(spent, limit))
}

/** The computer denied it for its price, with no rule. */
export const passedLimit = ({ status, decidedBy, ruleIds, spending }: ApprovalRequest) =>
  status === "denied" && decidedBy === "rule" && ruleIds.length === 0 && !!spending
