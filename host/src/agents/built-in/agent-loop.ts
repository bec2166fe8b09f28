import type { AgentDriver, RunContext, TaskEnd } from "../../driver/driver"
import { CUT_OFF } from "../../driver/work"
import { causeOf } from "../../text/cause"
import type { GatedTool } from "../../tools/tool"
import { DONE, PAUSED_BY_DENIALS, PAUSED_BY_LOOP, waitingOn, type Ending } from "../endings"
import { LoopWatch, ON_LOOP } from "../loop-watch"
import { claimsChange, holdsWrittenCall } from "./answer-text"
import { fromOwner, type ModelEntry } from "./conversation"
import { Memory } from "./memory"
import { ModelCaller, type ModelSetup } from "./model-caller"
import { runCalls } from "./run-calls"
import { openTask } from "./task-opening"
import { unreadWrite } from "./unread-write"

/** Free reads and rules never ask, so a model that wanders on would never be noticed. */
const MOST_UNATTENDED_ROUNDS = 200
const MOST_WRITTEN_CALLS = 3

const WRITTEN_CALL =
  "that call was written as text, so nothing ran. Make it as a real tool call, with no words around it, or say plainly what was not done."

const ONE_MORE_TRY =
  "your last call failed, so the task is not done. Read its error, and make a corrected call now. If there is no way, say plainly what was not done."

const NOTHING_CHANGED =
  "no file has changed so far. If the task needs a change, make the call for it now. If not, correct your answer."

const failure = (text: string): Ending => ({ end: "failed", text })

/** A turn is rounds of: read instructions, ask the model, run its calls in order. */
export class AgentLoop implements AgentDriver {
  private readonly caller: ModelCaller
  private turn: Promise<void> | undefined
  private round = new AbortController()
  /** It was given one, or the model has read an instruction in this turn. */
  private hasTask = false
  private instructedThisRound = false
  private unattendedRounds = 0
  private writtenCalls = 0
  private loops = new LoopWatch()
  private lastCallFailed = false
  private hadOneMoreTry = false
  /** A limit has paused this turn, which only a later word from the owner lifts. */
  private isHeld = false
  private stopped = false

  constructor(
    private readonly context: RunContext,
    private readonly setup: ModelSetup,
  ) {
    this.caller = new ModelCaller(context, setup)
  }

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
    await Promise.all([this.turn, this.setup.close?.()])
  }

  private beginTurn(task?: string): void {
    if (this.stopped) return
    this.turn = Promise.resolve(task)
      .then((task) => this.takeTurn(task))
      .catch((error) => this.context.crashed(causeOf(error)))
  }

  private async takeTurn(task: string | undefined): Promise<void> {
    const { context } = this
    const memory = new Memory(context)
    this.startCounting()
    this.isHeld = false
    this.hasTask = Boolean(task)
    if (this.hasWork()) await this.prepare(memory)
    if (task) memory.save(fromOwner(task))
    while (!this.stopped) {
      if (!this.hasWork()) {
        this.turn = undefined
        return context.idle("Waiting for an instruction")
      }
      this.round = new AbortController()
      this.instructedThisRound = false
      const ending = await this.takeRound(memory, this.round.signal)
      if (!ending || this.stopped) continue
      if (this.goesOnAfter(ending.end)) {
        if (ending.end === "failed")
          context.step({ kind: "output", text: ending.text, failed: true })
        continue
      }
      // Cleared in the same tick as the check, so that no instruction falls between turns.
      this.turn = undefined
      return context.endTask(ending.end, ending.text, ending.activity)
    }
  }

  private async prepare(memory: Memory): Promise<void> {
    const { context, setup } = this
    const { window } = this.caller
    context.working("Thinking")
    if (memory.taskId === context.task.id || setup.isScripted) return
    this.round = new AbortController()
    const serversTokens = await setup.serverWindow?.(this.round.signal)
    if (serversTokens) window.reset(serversTokens)
    await openTask(context, memory, window.tokens)
  }

  /** Each word from the owner gives the model a fresh start. */
  private startCounting(): void {
    this.unattendedRounds = this.writtenCalls = 0
    this.lastCallFailed = this.hadOneMoreTry = false
    this.loops = new LoopWatch()
  }

  /** The instruction that began a turn can be taken back while the model is waited for. */
  private hasWork(): boolean {
    return this.hasTask || this.context.hasUnread()
  }

  /** After a failure, asking again at once would fail again, so only a newer instruction goes on. */
  private goesOnAfter(end: TaskEnd): boolean {
    return (
      !this.isHeld && this.context.hasUnread() && (end !== "failed" || this.instructedThisRound)
    )
  }

  private async takeRound(memory: Memory, signal: AbortSignal): Promise<Ending | undefined> {
    const { context, caller } = this
    context.working("Thinking")
    const tools = await this.setup.tools(signal, () => caller.window.pageBytes)
    const reply = await caller.ask(memory, tools, signal, () => this.hasWork())
    const { entry, reasoning = "", problem } = reply
    if (reply.readInstructions) {
      this.hasTask = true
      this.startCounting()
    }

    context.draft("")
    const words = entry?.text.trim() ?? ""
    for (const text of [reasoning.trim(), words]) if (text) context.step({ kind: "thought", text })
    if (entry && (words || entry.calls.length > 0)) memory.save(entry)
    if (signal.aborted) return undefined
    if (problem) return failure(problem)
    this.isHeld = reply.limit !== undefined
    if (reply.limit) return { end: "paused", text: reply.limit }
    if (!entry) return undefined
    if (entry.calls.length > 0) return this.act(entry, memory, tools, signal)
    if (reply.cutShort) return failure("The model ran out of room before it finished its answer.")
    if (!words) return failure("The model gave an empty answer.")
    if (
      !holdsWrittenCall(
        words,
        tools.map(({ name }) => name),
      )
    ) {
      entry.remark = await this.reasonToTryAgain(words)
      if (!entry.remark) return { ...DONE, activity: words.split("\n")[0] }
      this.hadOneMoreTry = true
      return void memory.save()
    }
    const text = "The model wrote a call as text, so it did not run."
    context.step({ kind: "output", text, failed: true, refusedCall: true })
    entry.remark = WRITTEN_CALL
    memory.save()
    if (++this.writtenCalls < MOST_WRITTEN_CALLS) return undefined
    return failure(
      "The model keeps writing its tool calls as text, so none was run. Use a model that can call tools, and start llama-server with --jinja.",
    )
  }

  private async reasonToTryAgain(closingWords: string): Promise<string | undefined> {
    if (this.hadOneMoreTry || this.setup.isScripted) return undefined
    if (this.lastCallFailed) return ONE_MORE_TRY
    const isUntrue = claimsChange(closingWords) && (await this.context.task.hasChangedNothing())
    return isUntrue ? NOTHING_CHANGED : undefined
  }

  private async act(
    entry: ModelEntry,
    memory: Memory,
    tools: GatedTool[],
    signal: AbortSignal,
  ): Promise<Ending | undefined> {
    const { calls } = entry
    const earlier = memory.conversation.slice(0, -1)
    this.writtenCalls = 0
    const results = await runCalls(this.context, {
      calls,
      tools,
      signal,
      objection: (call) =>
        this.setup.isScripted ? undefined : unreadWrite(this.context, call, earlier),
      save: () => memory.save(),
    })
    const last = calls.findLast(({ result }) => result?.outcome !== "returned")?.result
    this.lastCallFailed = last?.outcome === "failed" && !last.text.startsWith(CUT_OFF)
    const question = results.find((result) => result.question)?.question
    if (question) return waitingOn(question)
    if (results.some(({ pause }) => pause)) return PAUSED_BY_DENIALS
    const loop = this.loops.see(calls)
    if (loop) {
      entry.remark = ON_LOOP
      memory.save()
    }
    if (loop === "pause") return PAUSED_BY_LOOP
    if (++this.unattendedRounds < MOST_UNATTENDED_ROUNDS) return undefined
    const why = `Paused after ${MOST_UNATTENDED_ROUNDS} steps without a word from you.`
    return { end: "paused", text: why }
  }
}
