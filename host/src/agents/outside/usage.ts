import { moneySchema, type Money } from "@reins/protocol"
import { z } from "zod"
import type { Spent } from "../../driver/driver"

const count = z.number().int().min(0).catch(0)

const answerSchema = z.union([
  z
    .object({
      usage: z.object({
        totalTokens: count,
        inputTokens: count,
        outputTokens: count,
        cachedReadTokens: count,
      }),
    })
    // Agents differ on whether cached input is part of the input, but not of the total.
    .transform(({ usage: { totalTokens, inputTokens, outputTokens, cachedReadTokens } }) => ({
      inputTokens: Math.max(inputTokens, totalTokens - outputTokens),
      outputTokens,
      cachedTokens: cachedReadTokens,
    })),
  // Gemini CLI's own form.
  z
    .object({
      _meta: z.object({
        quota: z.object({ token_count: z.object({ input_tokens: count, output_tokens: count }) }),
      }),
    })
    .transform(({ _meta: { quota } }) => ({
      inputTokens: quota.token_count.input_tokens,
      outputTokens: quota.token_count.output_tokens,
    })),
])

/** Turns what an outside agent says of its session's use into what was spent since it last said. */
export class UsageReports {
  constructor(
    private readonly spend: (spent: Spent) => void,
    /** The session's cost so far, once the agent has named one. */
    public total?: Money,
  ) {}

  /** A cost in credits is no money, and is left out. A lower total has been counted from anew. */
  noteCost(given: unknown): void {
    const cost = moneySchema.safeParse(given).data
    if (!cost?.amount) return
    const before = this.total?.amount ?? 0
    const amount = cost.amount >= before ? cost.amount - before : cost.amount
    this.total = cost
    this.spend({ inputTokens: 0, outputTokens: 0, cost: { ...cost, amount } })
  }

  /** The answer to a prompt holds that turn's tokens, or those of one call to stand for `times` calls. */
  noteAnswer(answer: unknown, times: number): void {
    const tokens: Spent | undefined = answerSchema.safeParse(answer).data
    if (!tokens) return
    this.spend({
      inputTokens: tokens.inputTokens * times,
      outputTokens: tokens.outputTokens * times,
      cachedTokens: (tokens.cachedTokens ?? 0) * times,
      estimated: times > 1 || undefined,
      // Its own figure for money already covers these.
      cost: this.total && { ...this.total, amount: 0 },
    })
  }
}
