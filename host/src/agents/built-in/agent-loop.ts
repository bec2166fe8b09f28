import type { LanguageModel } from "ai"
import { causeOf, notRun, RETURNED } from "../../tools/define-tool"
import type { GatedTool, ToolResult } from "../../tools/tool"
import type { AgentDriver, RunContext } from "../../driver/driver"
import { askModel, type Answer, type Question } from "./ask-model"
import { fromOwner, recall, type Entry, type Memory, type RecordedCall } from "./conversation"
import { estimateTokens, trimConversation } from "./trim"

/** The rest of the window is for the model's answer. */
const PROMPT_SHARE = 0.8
/** With fewer tokens than this for the conversation, even the task would be trimmed away. */
const LEAST_ROOM = 500
/** Free reads and rules never ask, so a model going round in circles would never be noticed. */
const MOST_UNATTENDED_ROUNDS = 200

const AFTER_DENIAL = notRun(
  "an earlier call of this batch was denied. Ask again if this is still wanted.",
)
const DENIED_WITH_NOTE = "The owner denied this, with the note that follows."

export interface Mind {
  model: LanguageModel
  contextTokens: number
  system(): string
  /** Called before every model call. Must not reject. */
  tools(signal: AbortSignal): Promise<GatedTool[]>
  /** A plain sentence for the owner on why the model failed. */
  explain(failure: unknown): string
  close?(): Promise<void>
}

/** How a round left things. With `rest`, the turn ends unless an instruction is unread. */
interface RoundEnd {
  rest?: string
  /** Asking again at once would fail again, so only a newer instruction goes on. */
  failed?: boolean
}

/** A turn is rounds of: read instructions, ask the model, run its calls in order. */
export class AgentLoop implements AgentDriver {
  private conversation: Entry[] = []
  private turn: Promise<void> | undefined
  private round = new AbortController()
  private instructedThisRound = false
  private unattendedRounds = 0
  private stopped = false
  /** A denial's note given while instructions were unread. As the later word, it goes after them. */
  private laterNote: Entry | undefined

  constructor(
    private readonly context: RunContext,
    private readonly mind: Mind,
  ) {}

  start(task: string | undefined): void {
    this.beginTurn(task)
  }

  instruct({ interrupt }: { interrupt: boolean }): void {
    this.instructedThisRound = true
    if (!this.turn) this.beginTurn()
    else if (interrupt) this.round.abort()
  }

  async stop(): Promise<void> {
    this.stopped = true
    this.round.abort()
    await Promise.all([this.turn, this.mind.close?.()])
  }

  private beginTurn(task?: string): void {
    if (this.stopped) return
    this.turn = Promise.resolve(task)
      .then((task) => this.takeTurn(task))
      .catch((error) => this.context.crashed(causeOf(error)))
  }

  private async takeTurn(task: string | undefined): Promise<void> {
    const { context } = this
    this.conversation = recall(context.loadMemory())
    this.unattendedRounds = 0
    if (task) this.remember(fromOwner(task))
    let end: RoundEnd = task ? {} : { rest: "Waiting for an instruction" }
    while (!this.stopped) {
      const instructed = context.hasUnread() && (!end.failed || this.instructedThisRound)
      if (end.rest !== undefined && !instructed) {
        // Cleared in the same tick as the check, so that no instruction falls between turns.
        this.turn = undefined
        return context.idle(end.rest)
      }
      this.round = new AbortController()
      this.instructedThisRound = false
      end = await this.takeRound(this.round.signal)
    }
  }

  private async takeRound(signal: AbortSignal): Promise<RoundEnd> {
    const { context } = this
    context.working("Thinking")
    const tools = await this.mind.tools(signal)
    if (signal.aborted) return {}
    const system = this.mind.system()
    const room = this.mind.contextTokens * PROMPT_SHARE - estimateTokens([system, tools])
    if (room < LEAST_ROOM) {
      return this.fail(
        `The tools and standing instructions fill the model's window of ${this.mind.contextTokens} tokens. Give it a larger one with --context-tokens.`,
      )
    }
    const { entry, reasoning, cutShort, failure } = await this.consult(
      { system, tools, signal },
      room,
    )

    context.draft("")
    for (const text of [reasoning.trim(), entry.text.trim()]) {
      if (text) context.step({ kind: "thought", text })
    }
    if (entry.text.trim() || entry.calls.length > 0) this.remember(entry)
    if (signal.aborted) return {}
    if (failure !== undefined) return this.fail(this.mind.explain(failure))
    if (entry.calls.length > 0) return this.runCalls(entry.calls, tools, signal)
    if (cutShort) return this.fail("The model ran out of room before it finished its answer.")
    const [headline] = entry.text.trim().split("\n")
    return headline ? { rest: headline } : this.fail("The model gave an empty answer.")
  }

  private async consult(
    question: Pick<Question, "system" | "tools" | "signal">,
    room: number,
  ): Promise<Answer> {
    const { context, mind } = this
    const claim = context.claimInstructions()
    try {
      const unread = claim.instructions.map(({ text }) => fromOwner(text))
      const at = this.laterNote ? -1 : this.conversation.length
      const whole = this.conversation.toSpliced(at, 0, ...unread)
      const { conversation, forgotten } = trimConversation(whole, room)
      return await askModel({
        ...question,
        model: mind.model,
        conversation,
        onDraft: (text) => context.draft(text),
        onAccepted: () => {
          this.conversation = conversation
          if (unread.length > 0) {
            claim.confirm({ conversation } satisfies Memory)
            this.unattendedRounds = 0
          }
          if (forgotten.length === 0) return
          const text = `These earlier instructions no longer fit the model's window. Send again any that still matter:\n${forgotten.join("\n")}`
          context.step({ kind: "output", text })
        },
      })
    } finally {
      this.laterNote = undefined
      claim.release()
    }
  }

  /** One at a time, so that a denial or an instruction sends the rest of the batch back. */
  private async runCalls(
    calls: RecordedCall[],
    tools: GatedTool[],
    signal: AbortSignal,
  ): Promise<RoundEnd> {
    let sentBack: ToolResult | undefined
    let paused = false
    for (const call of calls) {
      if (this.stopped) return {}
      const tool = tools.find(({ name }) => name === call.name)
      if (call.result || !tool) {
        const text = `The model's call of ${call.name} was not valid: ${call.result?.text}`
        this.context.step({ kind: "output", text, failed: true })
        continue
      }
      if (signal.aborted) sentBack ??= RETURNED
      call.started = !sentBack
      this.remember()
      const { outcome, text, note, pause } = sentBack ?? (await tool.run(call.input, signal))
      call.result = { outcome, text: note ? DENIED_WITH_NOTE : text }
      // As the owner's own words, a note outlasts the trimming of the call that it answered.
      this.remember(...(note ? [fromOwner(note)] : []))
      if (note && this.context.hasUnread()) this.laterNote = this.conversation.at(-1)
      if (outcome === "returned") sentBack ??= RETURNED
      if (outcome === "denied") sentBack ??= AFTER_DENIAL
      paused ||= pause === true
    }
    if (paused) return this.pause("Paused after three denials in a row.")
    if (++this.unattendedRounds < MOST_UNATTENDED_ROUNDS) return {}
    return this.pause(`Paused after ${MOST_UNATTENDED_ROUNDS} steps without a word from you.`)
  }

  private remember(...entries: Entry[]): void {
    this.conversation.push(...entries)
    this.context.saveMemory({ conversation: this.conversation } satisfies Memory)
  }

  private pause(why: string): RoundEnd {
    this.context.step({ kind: "output", text: `${why} Send an instruction to go on.` })
    return { rest: why }
  }

  private fail(cause: string): RoundEnd {
    this.context.step({ kind: "output", text: cause, failed: true })
    return { rest: cause, failed: true }
  }
}
