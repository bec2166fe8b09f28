import { moneySchema, type Action } from "@reins/protocol"
import { z } from "zod"

/** For the input of a tool that can pay. */
export const priceFields = {
  amount: z.number().optional().describe("Only when this call pays: the total"),
  currency: z.string().optional().describe("Of `amount`, such as USD"),
}

export type Price = Pick<Action, "amount" | "currency" | "amountFrom">

/** Small models fill in every argument, so an amount of 0 is none. */
export const priceOf = ({ amount, currency }: Price): Price =>
  amount ? { ...moneySchema.parse({ amount, currency }), amountFrom: "agent" } : {}
