import { EventEmitter, once } from "node:events"
import type {
  RequestPermissionRequest,
  RequestPermissionResponse,
  SessionUpdate,
  ToolCallUpdate,
} from "@agentclientprotocol/sdk"
import { notRun } from "../../tools/define-tool"
import type { GatedTool, ToolResult } from "../../tools/tool"
import type { RunContext } from "../../driver/driver"
import { PAUSED_BY_DENIALS, PAUSED_BY_LOOP, type Ending } from "../endings"
import { LoopWatch, ON_LOOP } from "../loop-watch"
import { Narration } from "./narration"
import { answerOnce, CANCELLED, gateCall } from "./permission"
import { Pictures } from "./pictures"
import type { AgentNotification } from "./presets/preset"
import type { Program } from "./program"
import { Receipts } from "./receipts"
import { ReportedCalls, showFinished } from "./reported-calls"
import { Steering } from "./steering"
import { callText, END_YOUR_TURN, paragraphs } from "./wording"

/** An agent that tries this many actions while it ought to be listening is cancelled. */
const MOST_REFUSED = 10

/** One prompt, from sending it to its end. */
export class Turn {
  readonly receipts = new Receipts()
  readonly pictures: Pictures
  /** The model has answered this prompt. */
  heard = false
  /** It was ended, or told to end, before the model was done. */
  cutShort = false
  /** Why it is to pause, if it is. */
  paused?: Ending
  /** What the program itself said last, unless the model has spoken since. */
  complaint: string | undefined
  /** What it has asked the owner, who has said nothing since. */
  question: string | undefined
  /** The lent calls made, for an agent that has to be reminded. */
  readonly callsMade: string[] = []
  /** As far as Reins can tell: one for the prompt, and one after each batch of lent calls. */
  modelCalls = 1

  private readonly ending = new AbortController()
  private readonly events = new EventEmitter().setMaxListeners(0)
  readonly narration: Narration
  private readonly calls: ReportedCalls
  private readonly steering: Steering
  private loops = new LoopWatch()
  private cancelled = false
  private cancelledInCall = false
  private over = false
  private lentCalls = 0
  private lentRunning = 0
  private asking = 0
  private refused = 0
  private resultsUnseen = false

  constructor(
    private readonly context: RunContext,
    private readonly program: Program,
    private readonly onHeard: () => void,
  ) {
    this.narration = new Narration(context)
    this.pictures = new Pictures(context, program)
    this.steering = new Steering(context, program, this)
    this.calls = new ReportedCalls(program.tools.names)
  }

  /** Aborted once the turn is cancelled or over. */
  get signal(): AbortSignal {
    return this.ending.signal
  }

  instruct(): void {
    this.steering.instructed = true
    this.question = undefined
    this.loops = new LoopWatch()
    if (this.calls.ownRunning) void this.steer()
  }

  cancel(): void {
    if (this.signal.aborted) return
    this.cutShort = this.cancelled = true
    this.cancelledInCall = this.lentRunning > 0
    this.program.cancel()
    this.ending.abort()
  }

  /** The agent has dropped this turn from its conversation. */
  get forgotten(): boolean {
    return this.forgets && this.cancelled && !this.cancelledInCall
  }

  finish(): void {
    this.over = true
    this.events.emit("over")
    this.ending.abort()
    this.narration.flush()
  }

  modelAnswered(): void {
    if (!this.heard) this.onHeard()
    this.heard = true
    if (this.complaint) this.context.step({ kind: "output", text: this.complaint.trim() })
    this.complaint = undefined
    this.receipts.modelAnswered()
  }

  observe(notification: AgentNotification): void {
    const { showsSteeringTaken, ownTextIn } = this.program.preset ?? {}
    if (showsSteeringTaken)
      this.receipts.markTaken((text) => showsSteeringTaken(notification, text))
    const own = ownTextIn?.(notification)
    if (typeof own === "string") this.complaint = own
  }

  update(update: SessionUpdate): void {
    this.observe({ method: "session/update", params: { update } })
    switch (update.sessionUpdate) {
      case "agent_message_chunk":
      case "agent_thought_chunk": {
        if (update.content.type !== "text" || update.content.text === this.complaint) return
        const betweenCalls = this.lentRunning + this.asking === 0 && !this.calls.anyOpen
        if (!this.program.preset && betweenCalls) this.receipts.markTaken(() => true)
        this.resultsUnseen = false
        this.modelAnswered()
        return this.narration.add(
          `${update.sessionUpdate} ${update.messageId}`,
          update.content.text,
        )
      }
      case "user_message_chunk": {
        const { content } = update
        return this.receipts.markTaken((text) => content.type === "text" && content.text === text)
      }
      case "usage_update":
        this.resultsUnseen = false
        return this.keepToLimits()
      case "plan":
        return this.narration.addPlan(update.entries)
      case "tool_call":
      case "tool_call_update":
        return this.report(update)
    }
  }

  /** A call of one of Reins' own tools. */
  async lend(tool: GatedTool, input: unknown, given: AbortSignal): Promise<ToolResult> {
    const signal = AbortSignal.any([given, this.signal])
    if (this.lentRunning++ === 0) this.modelCalls++
    await this.awaitReport(signal)
    this.narration.flush()
    const result = await this.run(tool, input, signal)
    if (result.question && !this.context.hasUnread()) this.question = result.question
    const refused = result.outcome === "returned" || this.paused !== undefined
    if (result.pause) this.paused ??= PAUSED_BY_DENIALS
    // The model is waiting for this result, so what is steered now goes into its next call.
    await this.steer()
    this.lentRunning--
    if (refused) this.countRefusal()
    if (this.forgets) await this.cancelWhileHeld(refused, given)
    if (!refused) this.callsMade.push(callText(tool.name, input, result.outcome))
    this.resultsUnseen ||= !refused
    if (!this.mustEnd()) return result
    this.cutShort = true
    return { ...result, text: paragraphs(result.text, END_YOUR_TURN) }
  }

  /** The agent asks before using a tool of its own. */
  async permit(
    { toolCall, options }: RequestPermissionRequest,
    given: AbortSignal,
  ): Promise<RequestPermissionResponse> {
    if (this.signal.aborted) return CANCELLED
    const call = this.merge(toolCall)
    if (this.calls.isLent(call)) return answerOnce(options, true)

    this.asking++
    const signal = AbortSignal.any([given, this.signal])
    const answer = this.question
      ? undefined
      : await gateCall(this.context, call, options, signal, this.program.preset !== undefined)
    this.asking--
    if (answer?.outcome === "allowed" && !signal.aborted) {
      call.allowedAs = answer.callId
      if (call.title) this.context.working(call.title)
      return answerOnce(options, true)
    }

    call.finished = true
    if (answer?.outcome === "denied") {
      if (answer.pause) this.paused ??= PAUSED_BY_DENIALS
    } else {
      this.cutShort = true
      this.countRefusal()
    }
    this.cancelBetweenActions()
    return signal.aborted ? CANCELLED : answerOnce(options, false)
  }

  private async run(tool: GatedTool, input: unknown, signal: AbortSignal): Promise<ToolResult> {
    if (this.question) return notRun("you asked the owner a question first.")
    if (this.paused && this.paused !== PAUSED_BY_DENIALS) return notRun("your task is paused.")
    const result = this.pictures.inResult(await tool.run(input, signal))
    const loop =
      result.outcome !== "returned" && this.loops.see([{ name: tool.name, input, result }])
    if (loop === "pause") this.paused ??= PAUSED_BY_LOOP
    return loop ? { ...result, text: paragraphs(result.text, `[Reins: ${ON_LOOP}]`) } : result
  }

  private keepToLimits(): void {
    const limit = this.context.task.overLimit()
    if (!limit) return
    this.paused ??= { end: "paused", text: limit }
    this.cancelBetweenActions()
  }

  private merge(update: ToolCallUpdate) {
    if (!this.calls.has(update.toolCallId)) {
      this.narration.flush()
      if (!this.signal.aborted) this.modelAnswered()
    }
    return this.calls.merge(update)
  }

  private report(update: ToolCallUpdate): void {
    const call = this.merge(update)
    if (call.finished || (call.status !== "completed" && call.status !== "failed")) return
    call.finished = true
    const isLent = this.calls.isLent(call)
    if (!isLent) {
      showFinished(this.context, call, this.program.preset)
      this.watchOwn(call)
    }
    // An agent that steers hears of an instruction with the result of its next lent call.
    if (!isLent || !this.program.canSteer || this.waitsForOwner) this.cancelBetweenActions()
  }

  /** Reins cannot add a warning to these results. Calls with no input might all be different. */
  private watchOwn({ title, rawInput: input, content, rawOutput }: ToolCallUpdate): void {
    const made = {
      name: title ?? "",
      input,
      result: { text: JSON.stringify([content, rawOutput]) },
    }
    if (input && this.loops.see([made]) === "pause") this.paused ??= PAUSED_BY_LOOP
  }

  /**
   * A call comes over HTTP, and can overtake the words before it or outlive a cancelled turn. So it
   * waits for the agent's report of it, which comes in order. Not every agent reports its calls.
   */
  private async awaitReport(signal: AbortSignal): Promise<void> {
    const nth = ++this.lentCalls
    if (!this.program.preset) return void (signal.aborted || this.modelAnswered())
    await this.calls.untilLent(nth, signal)
  }

  private get waitsForOwner(): boolean {
    return this.paused !== undefined || this.question !== undefined
  }

  private mustEnd(): boolean {
    return this.waitsForOwner || (this.steering.instructed && this.context.hasUnread())
  }

  private cancelBetweenActions(): void {
    const busy = this.lentRunning + this.asking > 0 || this.calls.anyOpen
    if (this.mustEnd() && !busy && !this.forgets) this.cancel()
  }

  /** The one moment when a forgetful agent loses nothing: it waits on a batch that never ran. */
  private async cancelWhileHeld(refused: boolean, given: AbortSignal): Promise<void> {
    if (refused && this.mustEnd() && !this.resultsUnseen) this.cancel()
    if (!this.signal.aborted || this.over) return
    this.cancelledInCall = true
    await once(this.events, "over", { signal: given }).catch(() => {})
  }

  private get forgets(): boolean {
    return this.program.preset?.forgetsOnCancel === true
  }

  private async steer(): Promise<void> {
    // With a permission request open, an agent may hold a steered message to the turn's end.
    if (await this.steering.send(() => this.asking > 0)) this.refused = 0
  }

  private countRefusal(): void {
    const busy = this.lentRunning + this.asking > 0 || this.calls.ownRunning
    if (++this.refused >= MOST_REFUSED && !busy) this.cancel()
  }
}
