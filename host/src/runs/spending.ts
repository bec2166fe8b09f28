import {
  addUsage,
  moneyText,
  monthOf,
  tokensOf,
  USUAL_SPENDING_LIMITS,
  type Usage,
} from "@reins/protocol"
import type { Spent } from "../driver/driver"
import { orNull } from "../paths/real-location"
import { pricesOf } from "../state/setup-file"
import { latestMonth, saveMonth } from "../store/tasks"
import type { Services } from "./services"
import type { Tasks } from "./tasks"

const TOKENS_A_PRICE = 1_000_000

/** What an agent's model uses, by task and by month, and the limits on that. */
export class Spending {
  private isMonthUnsaved = false

  constructor(
    private readonly services: Pick<Services, "journal" | "roster" | "clock" | "stateFolder">,
    private readonly agentId: string,
    private readonly tasks: Tasks,
  ) {}

  add({ cachedTokens = 0, ...given }: Spent): void {
    const { journal, roster, clock } = this.services
    const cost = given.cost ?? this.priced(given, cachedTokens)
    const used: Usage = { ...given, ...(cost && { cost }) }
    if (tokensOf(used) === 0 && !cost?.amount) return
    const task = this.tasks.open
    if (task) this.tasks.save(Object.assign(task, { usage: addUsage(task.usage, used) }))
    this.isMonthUnsaved = true
    journal.later(() => {
      this.isMonthUnsaved = false
      const usage = addUsage(this.thisMonth(), used)
      saveMonth(journal, this.agentId, { month: monthOf(clock.now()), usage })
      // A working agent is reported with its next activity.
      if (!task) roster.update(this.agentId)
    })
  }

  /** For the owner, if the task may not call its model again until they say so. */
  overLimit(): string | undefined {
    const { journal, roster } = this.services
    const task = this.tasks.current
    if (this.isMonthUnsaved) journal.flush()
    const limits = { ...USUAL_SPENDING_LIMITS, ...roster.byId(this.agentId)?.definition?.limits }
    const { usage, excused } = task
    const ofTask = reached(usage, excused?.usage, limits.taskTokens, limits.taskCost)
    const ofMonth =
      !excused?.month && reached(this.thisMonth(), undefined, limits.monthTokens, limits.monthCost)
    if (!ofTask && !ofMonth) return undefined
    this.tasks.save(Object.assign(task, { heldBy: ofMonth ? "month" : "task" }))
    return ofMonth
      ? `Paused: it has reached its limit of ${ofMonth} a month. Continue lets it go on with this one task. You can change the limit in its options.`
      : `Paused: this task has reached its limit of ${ofTask}. Continue lets it use as much again.`
  }

  /** The owner has written to a task that a limit had paused. */
  excuse(): void {
    const task = this.tasks.open
    if (!task?.heldBy) return
    const month = task.heldBy === "month" || task.excused?.month
    this.tasks.save(
      Object.assign(task, { heldBy: undefined, excused: { usage: task.usage, month } }),
    )
  }

  private thisMonth(): Usage | undefined {
    const latest = latestMonth(this.services.journal, this.agentId)
    return latest?.month === monthOf(this.services.clock.now()) ? latest.usage : undefined
  }

  private priced({ inputTokens, outputTokens }: Usage, cachedTokens: number): Usage["cost"] {
    const { roster, stateFolder } = this.services
    const definition = roster.byId(this.agentId)?.definition
    const prices = definition && orNull(() => pricesOf(stateFolder, definition))
    if (!prices) return undefined
    const { input, output, cached = input, currency } = prices
    const fresh = Math.max(0, inputTokens - cachedTokens)
    const amount = (fresh * input + cachedTokens * cached + outputTokens * output) / TOKENS_A_PRICE
    return { amount, currency }
  }
}

/** The limit, in words, that what was used since `before` has reached. */
function reached(
  used: Usage | undefined,
  before: Usage | undefined,
  tokens: number,
  amount: number,
) {
  if (!used) return undefined
  if (used.cost && used.cost.amount - (before?.cost?.amount ?? 0) >= amount) {
    return moneyText({ ...used.cost, amount })
  }
  const isOver = tokensOf(used) - (before ? tokensOf(before) : 0) >= tokens
  return isOver ? `${tokens.toLocaleString("en-US")} tokens` : undefined
}
