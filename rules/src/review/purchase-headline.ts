import { moneyText } from "@reins/protocol/text"
import { brief } from "../needs/reasons"
import type { JudgedAction } from "../types"

const SITE = /^(?:https?:\/\/)?([\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*\.\p{L}{2,}|\S+:\d+)(?:\/\S*)?$/u

/** The price as stated with the request. None is ever read out of free text. */
export function priceOf({ amount, currency, amountFrom }: JudgedAction): string | undefined {
  if (amount === undefined) return undefined
  const price = moneyText({ amount, currency })
  return amountFrom === "agent" ? `${price} (the agent's figure)` : price
}

/** `shop` is the site that a call goes to. Otherwise the target says what or where. */
export function purchaseHeadline(action: JudgedAction, shop?: string): string {
  const price = priceOf(action)
  const [named = "", tool] = action.target.trim().split(/ ?([{[]| sha256:)/, 2)
  const site = shop ?? (tool ? undefined : SITE.exec(named.slice(0, 500))?.[1])
  if (site) return price ? `Pays ${price} to ${brief(site)}` : `Buys from ${brief(site)}`
  const purchase = `Makes a purchase${price ? ` of ${price}` : ""}`
  return tool && named ? `${purchase} with ${brief(named)}` : `${purchase}: ${brief(action.target)}`
}
