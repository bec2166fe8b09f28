import { monthOf, type Money, type PurchaseLimit } from "@reins/protocol"
import type { Journal } from "./journal"

export interface Purchase extends Partial<Money> {
  agentId: string
  callId: string
  /** The sites that it pays. */
  shops: string[]
}

/** Only inside a write. */
export function savePurchase(journal: Journal, purchase: Purchase, now: number): void {
  const { agentId, callId, shops, amount = null, currency = null } = purchase
  journal
    .sql("insert or ignore into purchases values (?, ?, ?, ?, ?)")
    .run(callId, agentId, monthOf(now), amount, currency)
  for (const shop of shops)
    journal.sql("insert or ignore into shops values (?, ?)").run(agentId, shop)
}

export const shopsOf = (journal: Journal, agentId: string) =>
  journal
    .sql<{ site: string }>("select site from shops where agent_id = ?")
    .all(agentId)
    .map(({ site }) => site)

/** Only inside a write. */
export function savePurchaseLimit(journal: Journal, agentId: string, limit: Money | null): void {
  journal.sql("delete from purchase_limits where agent_id = ?").run(agentId)
  if (!limit) return
  journal
    .sql("insert into purchase_limits values (?, ?, ?)")
    .run(agentId, limit.amount, limit.currency)
}

/** An amount without a currency counts as one in the limit's. */
export function purchaseLimitOf(journal: Journal, agentId: string, now: number): PurchaseLimit {
  const limit = journal
    .sql<Money>("select amount, currency from purchase_limits where agent_id = ?")
    .get(agentId)
  if (!limit) return { limit: null, spent: 0, uncounted: 0 }
  const counted = "amount is not null and coalesce(currency, :currency) = :currency"
  const month = journal
    .sql<{ spent: number; uncounted: number }>(
      `select round(total(amount) filter (where ${counted}), 4) as spent,
              count(*) filter (where not (${counted})) as uncounted
       from purchases where agent_id = :agentId and month = :month`,
    )
    .get({ agentId, currency: limit.currency, month: monthOf(now) })!
  return { limit, ...month }
}
