import { z } from "zod"

export const amountSchema = z.number("Not an amount, such as 84.20").min(0).max(1e12)

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "A currency is three letters, such as USD")

export const moneySchema = z.object({ amount: amountSchema, currency: currencySchema })
export type Money = z.infer<typeof moneySchema>

/** Where a purchase stands against the agent's monthly limit. `spent` leaves that purchase out. */
export const spendingSchema = z.object({ spent: amountSchema, limit: moneySchema })
export type Spending = z.infer<typeof spendingSchema>

/** An agent's monthly limit, and what it has bought this month. */
export interface PurchaseLimit {
  limit: Money | null
  spent: number
  /** Purchases with no price, or one in another currency. */
  uncounted: number
}

/** Whether a price can be held against a limit. One without a currency is taken to be in its. */
export const countsTowards = ({ amount, currency }: Partial<Money>, limit: Money) =>
  amount !== undefined && (currency ?? limit.currency) === limit.currency

export function passesLimit(price: Partial<Money>, { spent, limit }: Spending): boolean {
  const over = spent + (price.amount ?? 0) - limit.amount
  // Less than that is only the error of adding fractions.
  return countsTowards(price, limit) && over > 1e-4
}

const SIGNS: Record<string, string> = { $: "USD", "€": "EUR", "£": "GBP" }

/** "84.20", "84,20", "1,234.50" or "1.234,50"; NaN for anything else. */
export function parseAmount(typed: string): number {
  const text = typed.replace(/\s/g, "")
  if (/^\d+(?:\.\d+)?$|^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/.test(text))
    return Number(text.replaceAll(",", ""))
  const hasDecimalComma = /^(?:\d+|\d{1,3}(?:\.\d{3})+),\d{1,2}$/.test(text)
  return hasDecimalComma ? Number(text.replaceAll(".", "").replace(",", ".")) : NaN
}

/** "300 USD", "usd 300" or "$300". */
export function parseMoney(text: string): Money | undefined {
  const [, before = "", figure = "", after = ""] = /^(\D*)([\d.,\s]+)(\D*)$/.exec(text) ?? []
  const unit = (before + after).trim()
  return moneySchema.safeParse({ amount: parseAmount(figure), currency: SIGNS[unit] ?? unit }).data
}
