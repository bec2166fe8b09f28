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
