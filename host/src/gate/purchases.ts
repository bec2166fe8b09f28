import { moneyText, passesLimit, type Spending } from "@reins/protocol"
import { purchaseLimitOf } from "../store/purchases"
import type { Call } from "./call"
import type { GateServices } from "./parts"
import type { DecisionText } from "./wording"

/** What the agent has spent this month, if it has a limit. */
export function spendingOf(
  { journal, clock }: GateServices,
  agentId: string,
): Spending | undefined {
  const { limit, spent } = purchaseLimitOf(journal, agentId, clock.now())
  return limit ? { limit, spent } : undefined
}

/** A limit only ever denies. */
export function limitDenial({ action }: Call, spending?: Spending): DecisionText | undefined {
  if (!spending || !passesLimit(action, spending)) return undefined
  const money = (amount = 0) => moneyText({ ...spending.limit, amount })
  const limit = `the monthly purchase limit of ${money(spending.limit.amount)}`
  const text = `Denied: ${money(action.amount)} would pass ${limit}, of which ${money(spending.spent)} is spent`
  return { outcome: "denied", text }
}
