import { brief } from "../needs/reasons"
import type { JudgedAction } from "../types"
import { someOf } from "./wording"

const MOST_CHARS = 4000
const CURRENCY = "[$€£¥₹]|\\b(?:USD|EUR|GBP|CHF|CAD|AUD)\\b"
const AMOUNT = String.raw`\d(?:[\d.,]{0,15}\d)?`
const PRICE = new RegExp(
  String.raw`(?:${CURRENCY}) ?${AMOUNT}|${AMOUNT} ?(?:${CURRENCY}|kr\b)|\b\d{1,9}[.,]\d\d$`,
  "m",
)
const NO_ITEM = /^["{}[\]]|^(?:(?:sub)?total|price|amount|cost|tax|vat|delivery|shipping)\b/i

/** The item and price, from a preview that is a tool's arguments, a receipt or free text. */
export function purchaseHeadline({ target, preview }: JudgedAction): string {
  const text = preview?.body.slice(0, MOST_CHARS) ?? ""
  const field = (names: string) =>
    new RegExp(`(?:^|[{,]) *"?(?:${names})"? *[:=] *("[^"\\n]+|[^\\s"[{][^\\n"]*)`, "im")
      .exec(text)?.[1]
      ?.replace(/^"|[,}]+$/g, "")
  const shop = target.split(/ ?[{[]/, 1)[0] || target
  const lines = text.split("\n").map((line) => line.trim())
  const total =
    lines.findLast((line) => /^total\b/i.test(line)) ?? lines.findLast((line) => PRICE.test(line))
  const price = field("total") ?? PRICE.exec(total ?? "")?.[0] ?? field("price|amount|cost")
  const candidates = lines.filter(
    (line) => line !== shop && /\p{L}/u.test(line) && !NO_ITEM.test(line),
  )
  const priced = candidates.filter((line) => PRICE.test(line))
  const items = (priced.length > 0 ? priced : candidates.slice(0, 1))
    .map(withoutPrice)
    .filter(Boolean)
  const item = field("items?|product|name|title|description") ?? someOf(items, 2)
  // A target with a price in it says what is bought, and names no shop.
  if (PRICE.test(shop.slice(0, MOST_CHARS))) {
    const details = [item, price].filter((detail) => detail && !shop.includes(detail)).join(", ")
    return `Makes a purchase: ${brief(shop)}${details && ` (${brief(details)})`}`
  }
  return `Buys ${brief(item || "something")}${price ? ` for ${brief(price)}` : ""} from ${brief(shop)}`
}

function withoutPrice(line: string): string {
  const [before = "", after = ""] = line.split(PRICE)
  const words = (/\p{L}/u.test(before) ? before : after).trim().split(/\s+/).join(" ")
  return words
    .replace(/^(?:[*•-]|buy|order) /i, "")
    .replace(/(?: (?:for|at|total))?[ ,:.–—(@-]{0,4}$/i, "")
}
