import { setTimeout as sleep } from "node:timers/promises"
import type { LanguageModel } from "ai"
import type { RunContext, Spent, UnreadInstruction } from "../../driver/driver"
import { picturesAmong } from "../../files/picture"
import type { GatedTool } from "../../tools/tool"
import { instructionText, NO_PICTURES } from "../guidance"
import { askModel, type Answer } from "./ask-model"
import { ContextWindow } from "./context-window"
import { fromReins, memoryOf, picturesIn, type OwnerEntry } from "./conversation"
import type { Memory } from "./memory"
import { isOverflow, mayBeAboutPictures, readFailure, windowNamedBy } from "./model-failure"
import { isBusy, retryDelay } from "./retry"
import { estimateTokens } from "./tokens"

export interface ModelSetup {
  model: LanguageModel
  contextTokens: number
  system(): string
  /** Called before every model call. Must not reject. */
  tools(signal: AbortSignal, pageBytes: () => number): Promise<GatedTool[]>
  /** A plain sentence for the owner on why the model failed. */
  explain(failure: unknown): string
  /** The window that its server names, if it does. Must not reject. */
  serverWindow?(signal: AbortSignal): Promise<number | undefined>
  /** A script for a model neither guesses nor gives up, so it gets no help with that. */
  isScripted?: boolean
  close?(): Promise<void>
}

interface Attempt extends Answer {
  hadPictures: boolean
  readInstructions: boolean
  /** The server left part of the prompt out, so the answer is not to be acted on. */
  wasCut: boolean
}

/** With `problem`, a sentence for the owner, the task cannot go on. With `limit` it pauses. */
type Reply = Partial<Attempt> & { problem?: string; limit?: string }

const MINUTE_MS = 60_000

/** Gets one answer from the model: fits the prompt, adds what is unread, and tries again. */
export class ModelCaller {
  readonly window: ContextWindow
  private takesPictures = true

  constructor(
    private readonly context: RunContext,
    private readonly setup: ModelSetup,
  ) {
    this.window = new ContextWindow(setup.contextTokens)
  }

  /** Gives an empty reply once `signal` aborts, or once `isWanted` says no. */
  async ask(
    memory: Memory,
    tools: GatedTool[],
    signal: AbortSignal,
    isWanted: () => boolean,
  ): Promise<Reply> {
    const { window } = this
    let withPictures = this.takesPictures
    let readInstructions = false
    for (let retries = 0; !signal.aborted && (readInstructions || isWanted());) {
      const limit = this.context.task.overLimit()
      if (limit) return { limit }
      const attempt = await this.attempt(memory, tools, signal, withPictures)
      if (!attempt) {
        const problem = `The tools and standing instructions fill the model's window of ${window.tokens} tokens. Start its server with a larger one, and give that with --context-tokens.`
        window.reset()
        return { problem }
      }
      // Only an answer without them shows that the pictures were the cause.
      if (attempt.accepted) this.takesPictures = withPictures
      readInstructions ||= attempt.readInstructions
      if (attempt.wasCut) {
        this.tell(`${WAS_CUT} It is asked again, with at most ${window.tokens} tokens.`)
        continue
      }
      if (attempt.failure === undefined) return { ...attempt, readInstructions }
      const problem = this.setup.explain(attempt.failure)
      if (attempt.accepted) return { ...attempt, problem }

      const failure = readFailure(attempt.failure)
      if (isOverflow(failure)) window.shrink(windowNamedBy(failure))
      else if (attempt.hadPictures && mayBeAboutPictures(failure)) withPictures = false
      else {
        const ms = retryDelay(failure, retries++)
        if (ms === undefined) return { problem }
        if (retries === 1 && isBusy(failure)) this.tell(`${problem} Waiting to try again.`)
        this.context.working(`Waiting ${Math.ceil(ms / 1000)} s to try the model again: ${problem}`)
        await sleep(ms, undefined, { signal }).catch(() => {})
      }
    }
    return {}
  }

  /** Instructions are claimed for each attempt, so that one can be taken back during a wait. */
  private async attempt(
    memory: Memory,
    tools: GatedTool[],
    signal: AbortSignal,
    withPictures: boolean,
  ): Promise<Attempt | undefined> {
    const { context, setup } = this
    const claim = context.claimInstructions()
    const stopShowing = this.showThinking()
    try {
      const unread = await Promise.all(claim.instructions.map(entryOf))
      const whole = [...memory.conversation, ...unread]
      const system = setup.system()
      const fitted = this.window.fit([system, tools], whole, withPictures)
      if (!fitted) return undefined
      const { conversation, forgotten } = fitted
      const newest = whole.slice(
        Math.max(
          0,
          whole.findLastIndex(({ from }) => from === "model"),
        ),
      )
      const newPictures = newest.flatMap(picturesIn)
      const sentPictures = conversation.flatMap(picturesIn)
      const answer = await askModel({
        model: setup.model,
        system,
        conversation,
        tools,
        signal,
        onDraft: (text) => context.draft(text),
        onAccepted: () => {
          memory.conversation = conversation
          if (unread.length > 0) claim.confirm(memoryOf(memory))
          if (newPictures.length > sentPictures.length) {
            this.tell(withPictures ? NO_ROOM_FOR_PICTURES : NO_PICTURES)
          }
          if (forgotten.length > 0) this.tell([FORGOTTEN, ...forgotten].join("\n"))
        },
      })
      const readInstructions = answer.accepted && unread.length > 0
      if (answer.accepted) context.task.spend(answer.usage ?? this.estimated(answer))
      const wasCut = answer.usage !== undefined && this.window.wasCut(answer.usage.inputTokens)
      return { ...answer, hadPictures: sentPictures.length > 0, readInstructions, wasCut }
    } finally {
      stopShowing()
      claim.release()
    }
  }

  /** A limit must hold on a server that reports nothing, and over an answer that was broken off. */
  private estimated({ entry, reasoning }: Answer): Spent {
    const outputTokens = estimateTokens([entry.text, entry.calls, reasoning])
    const usage = { inputTokens: this.window.sentTokens, outputTokens, estimated: true }
    return this.setup.isScripted ? { inputTokens: 0, outputTokens: 0 } : usage
  }

  private showThinking(): () => void {
    let minutes = 0
    this.context.working("Thinking")
    const timer = setInterval(
      () => this.context.working(`Thinking for ${++minutes} min`),
      MINUTE_MS,
    )
    return () => clearInterval(timer)
  }

  private tell(text: string): void {
    this.context.step({ kind: "output", text })
  }
}

const WAS_CUT = "The model's server cut the conversation short without saying so."
const FORGOTTEN =
  "These instructions no longer fit the model's window whole. Send again any that still matter:"
const NO_ROOM_FOR_PICTURES =
  "The model's window has no room for every picture, so for some it was given only the path."

async function entryOf(instruction: UnreadInstruction): Promise<OwnerEntry> {
  const text = instructionText(instruction)
  if (instruction.kind === "notice") return { from: "owner", text: fromReins(text) }
  const pictures = await picturesAmong(instruction.files ?? [])
  return { from: "owner", text, ...(pictures.length > 0 && { pictures }) }
}
