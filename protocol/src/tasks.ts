import { z } from "zod"
import { changesSchema } from "./changes"
import { countSchema } from "./fields"
import { LIMITS } from "./limits"
import { moneySchema } from "./money"
import { moneyText, shortenText } from "./text"

/** `unfinished`: its last call failed or was denied, or a missed request was not made good. */
export const taskResultSchema = z.enum(["done", "unfinished", "failed", "needs_you"])
export type TaskResult = z.infer<typeof taskResultSchema>

/** What Reins saw of a task, whatever its agent says. */
export const taskFactsSchema = z.object({
  calls: countSchema,
  /** Absent when no file changed. */
  files: changesSchema.shape.counts.optional(),
  /** Only folders were made, moved or removed. */
  foldersOnly: z.boolean().optional(),
  /** Something ran where Reins does not see file changes. */
  untracked: z.boolean().optional(),
  denied: countSchema,
  /** Requests that ran out of time, and whose action was not done afterwards. */
  missed: countSchema,
  /** How the last call ended, unless it went well. */
  last: z.enum(["failed", "denied"]).optional(),
})
export type TaskFacts = z.infer<typeof taskFactsSchema>

export const usageSchema = z.object({
  inputTokens: countSchema,
  outputTokens: countSchema,
  /** Only where prices were given, or an outside agent reports it. */
  cost: moneySchema.optional(),
  /** The server did not report all of it, so Reins counted for itself. */
  estimated: z.boolean().optional(),
})
export type Usage = z.infer<typeof usageSchema>

export const tokensOf = ({ inputTokens, outputTokens }: Usage) => inputTokens + outputTokens

/** Money in two currencies is not added: the later currency is kept. */
export function addUsage(sum: Usage | undefined, more: Usage): Usage {
  if (!sum) return more
  const earlier = sum.cost?.currency === more.cost?.currency ? (sum.cost?.amount ?? 0) : 0
  const cost = more.cost ? { ...more.cost, amount: more.cost.amount + earlier } : sum.cost
  return {
    inputTokens: sum.inputTokens + more.inputTokens,
    outputTokens: sum.outputTokens + more.outputTokens,
    ...(cost && { cost }),
    ...((sum.estimated || more.estimated) && { estimated: true }),
  }
}

const number = (value: number) => value.toLocaleString("en-US")
const counted = (count: number, noun: string) => `${number(count)} ${noun}${count === 1 ? "" : "s"}`

/** As in "12,400 tokens · $0.03". */
export function usageText(usage: Usage): string {
  const tokens = `${usage.estimated ? "about " : ""}${counted(tokensOf(usage), "token")}`
  const parts = [
    (tokensOf(usage) > 0 || !usage.cost) && tokens,
    usage.cost && moneyText(usage.cost),
  ]
  return parts.filter(Boolean).join(" · ")
}

function filesText({ files, foldersOnly, untracked }: TaskFacts): string {
  const kinds = (["deleted", "changed", "moved", "created"] as const).filter(
    (kind) => files?.[kind],
  )
  const [first, ...rest] = kinds
  if (files && first) {
    const more = rest.map((kind) => `${number(files[kind])} ${kind}`)
    return [`${counted(files[first], "file")} ${first}`, ...more].join(", ")
  }
  if (untracked) return "File changes not tracked"
  return foldersOnly ? "No file changed, only folders" : "No file changed"
}

/** As in "No file changed · 1 request missed". The same on a card, a row, a notice and the terminal. */
export function factsText(facts: TaskFacts, { withFiles = true } = {}): string {
  const { calls, missed, denied, last, untracked } = facts
  const parts = [
    withFiles && filesText(facts),
    calls === 0 && !untracked && "No action taken",
    missed > 0 && `${counted(missed, "request")} missed`,
    denied > 0 && `${counted(denied, "request")} denied`,
    last === "failed" && "Last step failed",
  ]
  return parts.filter(Boolean).join(" · ")
}

/** An agent's closing line, so that it does not pass for Reins' own. */
export const saidText = (said: string) => `It says: “${said}”`

const tokenLimitSchema = z
  .number("Enter a number")
  .int("Enter a whole number")
  .min(1, "A limit is at least 1")
const costLimitSchema = z.number("Enter a number").positive("A limit is more than 0")

/** Reaching one pauses the agent. Those on money count only where a cost is known. */
export const spendingLimitsSchema = z.object({
  taskTokens: tokenLimitSchema,
  monthTokens: tokenLimitSchema,
  taskCost: costLimitSchema,
  monthCost: costLimitSchema,
})
export type SpendingLimits = z.infer<typeof spendingLimitsSchema>

export const USUAL_SPENDING_LIMITS: SpendingLimits = {
  taskTokens: 3_000_000,
  monthTokens: 30_000_000,
  taskCost: 2,
  monthCost: 20,
}

/** YYYY-MM on this device's calendar. */
export function monthOf(now: number): string {
  const date = new Date(now)
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, "0")}`
}

const CONTINUE = "Continue where you left off."
const MISSED = "I was away when you asked, and your request ran out of time."
const TASK_MARK = "\nThe task was: "
const QUOTED_CHARS = 300

const withTask = (opening: string, task: string | undefined) =>
  task ? shortenText(opening + TASK_MARK + task, LIMITS.instructionChars) : opening

/** It names the task, since the agent may have forgotten it, or done others since. */
export const continueText = (task?: string) => withTask(CONTINUE, task)

/** The agent's own words come back in quotes, on one line, so that they do not pass for the owner's. */
export function tryAgainText(target: string, task?: string): string {
  const quoted = JSON.stringify(shortenText(target, QUOTED_CHARS))
  const ask = "Go on with that task, and ask again for what it still needs."
  return withTask(`${MISSED} ${ask} The request was: ${quoted}`, task)
}

/** The task that `continueText` or `tryAgainText` carries, which may be empty. Null for other words. */
export function taskTakenUp(text: string): string | null {
  const [opening = ""] = text.split("\n", 1)
  if (opening !== CONTINUE && !opening.startsWith(MISSED)) return null
  const rest = text.slice(opening.length)
  return rest.startsWith(TASK_MARK) ? rest.slice(TASK_MARK.length) : rest ? null : ""
}
