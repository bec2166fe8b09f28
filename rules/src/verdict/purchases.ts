import type { Need, NetworkNeed, Reading } from "../needs/needs"
import { UNKNOWN } from "../patterns/marks"
import { siteOf } from "../places/hosts"
import type { CompiledRule } from "./compile-rule"
import type { Lookup } from "./lookup"
import { hitsOf } from "./restrict"

/** The purchase that a call would be. Rules for purchases see its host and path. */
const purchaseBy = ({ target, path }: NetworkNeed): Need => ({
  kind: "purchase",
  text: path === UNKNOWN ? target : target + path,
})

function hasBoughtAt(target: string, { host }: Lookup): boolean {
  return host.shops.some((shop) => siteOf(shop) === siteOf(target))
}

/**
 * Adds a purchase for each call that pays, or whose path the owner has marked with a rule for
 * purchases. Other sends to a shop are set to need a rule that names their path.
 */
export function findPurchases({ needs }: Reading, lookup: Lookup, isKnown: boolean): void {
  for (const need of needs.filter((one) => one.kind === "network")) {
    const purchase = purchaseBy(need)
    const hits = lookup.restricts("purchase") ? hitsOf(purchase, lookup) : []
    if (isKnown || need.pays || hits.some(({ rule }) => marks(rule, need))) {
      need.required = false
      needs.push(purchase)
    } else if (need.sends && (hits.length > 0 || hasBoughtAt(need.target, lookup))) {
      need.atShop = need.required = true
    }
  }
}

function marks({ rule, glob }: CompiledRule, { method, sends }: NetworkNeed): boolean {
  const { methods = [] } = rule
  return methods.length > 0 ? methods.includes(method ?? "") : sends && glob.prefix.includes("/")
}
