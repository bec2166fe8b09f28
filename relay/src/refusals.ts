import { describeIssue, Refusal } from "@reins/protocol"
import type { z } from "zod"
import { logFailure } from "./log"

export const notFound = (what: string) => new Refusal("not_found", `No such ${what}`)
export const signedOut = () => new Refusal("unauthorized", "Not signed in")

function refusalOfInput(error: z.ZodError): Refusal {
  const message = describeIssue(error)
  const tooLarge = error.issues[0]?.code === "too_big" || message.includes(" is at most ")
  return new Refusal(tooLarge ? "over_limit" : "bad_input", message)
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input)
  if (!result.success) throw refusalOfInput(result.error)
  return result.data
}

/** What the caller is told of any failure. One that is no refusal is logged, and not passed on. */
export function asRefusal(what: string, error: unknown): Refusal {
  if (error instanceof Refusal) return error
  logFailure(what, error)
  return new Refusal(
    "internal",
    "The relay could not do that, and its terminal says why. Try again.",
  )
}
