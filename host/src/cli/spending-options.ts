import { currencySchema, describeIssue, type SpendingLimits } from "@reins/protocol"
import type { Model } from "../driver/definition"

export type LimitOptions = Partial<Record<keyof SpendingLimits, string>>

export interface PriceOptions {
  inputPrice?: string
  outputPrice?: string
  cachedPrice?: string
  currency?: string
}

const LIMIT_FLAGS = {
  taskTokens: "--task-tokens",
  monthTokens: "--month-tokens",
  taskCost: "--task-cost",
  monthCost: "--month-cost",
} as const

export function tokenCount(flag: string, text: string): number {
  const count = Number(text.replace(/[,_]/g, ""))
  if (Number.isSafeInteger(count) && count > 0) return count
  throw new Error(`${flag} takes a whole number, such as 32768.`)
}

/** A comma is refused, since it marks cents in some countries and thousands in others. */
export function amountOf(flag: string, text: string): number {
  const [, digits] = /^[$€£]?\s*(\d+\.?\d*|\.\d+)$/.exec(text.trim()) ?? []
  if (digits) return Number(digits)
  throw new Error(`${flag} takes an amount, such as 2.50.`)
}

export function currencyNamed(text: string): string {
  const currency = currencySchema.safeParse(text)
  if (currency.success) return currency.data
  throw new Error(`${describeIssue(currency.error)}.`)
}

/** `before` with these options laid over it. An empty value brings the usual limit back. */
export function limitsFrom(options: LimitOptions, before: Partial<SpendingLimits> = {}) {
  const limits = { ...before }
  for (const name of Object.keys(LIMIT_FLAGS) as (keyof SpendingLimits)[]) {
    const text = options[name]?.trim()
    const read = name.endsWith("Tokens") ? tokenCount : amountOf
    if (text) limits[name] = read(LIMIT_FLAGS[name], text)
    else if (text === "") delete limits[name]
  }
  return Object.keys(limits).length > 0 ? limits : null
}

export function pricesFrom(options: PriceOptions): Model["prices"] {
  const { inputPrice, outputPrice, cachedPrice, currency } = options
  if ((inputPrice ?? outputPrice ?? cachedPrice ?? currency) === undefined) return undefined
  if (inputPrice === undefined || outputPrice === undefined) {
    throw new Error("Give both --input-price and --output-price, each for a million tokens.")
  }
  return {
    input: amountOf("--input-price", inputPrice),
    output: amountOf("--output-price", outputPrice),
    ...(cachedPrice !== undefined && { cached: amountOf("--cached-price", cachedPrice) }),
    currency: currencyNamed(currency ?? "USD"),
  }
}
