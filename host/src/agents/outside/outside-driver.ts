import { once } from "node:events"
import { setImmediate, setTimeout as sleep } from "node:timers/promises"
import { client, type StopReason } from "@agentclientprotocol/sdk"
import { moneySchema } from "@reins/protocol"
import { z } from "zod"
import { builtInTools } from "../../tools"
import { causeOf } from "../../text/cause"
import { notRun } from "../../tools/define-tool"
import type { GatedTool } from "../../tools/tool"
import type { AgentDriver, RunContext, UnreadInstruction } from "../../driver/driver"
import { DONE, waitingOn, type Ending } from "../endings"
import { AFTER_STOP, notesText } from "../guidance"
import { CANCELLED } from "./permission"
import { isSignInError, Program, type OutsideDefinition } from "./program"
import { startToolServer, type ToolServer } from "./tool-server"
import { Turn } from "./turn"
import { UsageReports } from "./usage"
import * as wording from "./wording"

/** An agent that has not ended its turn this long after a cancel is restarted. */
const CANCEL_LIMIT_MS = 5000
/** What a cancelled turn still sends must not pass for an answer to the next prompt. */
const AFTER_CANCEL_MS = 300

const STOPPED_EARLY: Partial<Record<StopReason, string>> = {
  max_tokens: "The model reached its limit on length.",
  max_turn_requests: "The agent reached its limit on steps in one turn.",
  refusal: "The model refused to go on.",
}

const RECAP_CHARS = 16_000

const memorySchema = z.object({
  program: z.string(),
  sessionId: z.string(),
  taskId: z.string().optional(),
  cost: moneySchema.optional(),
})

/** Runs any Agent Client Protocol agent: one prompt after another, until nothing is left to say. */
export class OutsideDriver implements AgentDriver {
  private server?: ToolServer
  private program?: Program
  private turn?: Turn
  private busy = false
  private stopped = false
  private instructed = false
  /** For the next prompt. Each stays until the model has answered it. */
  private unsaid: string[] = []
  private repeating = false
  private closingLine?: string
  private usage?: UsageReports
  /** The task that the agent was last told its notes for, and those notes. */
  private opened = { taskId: "", notes: "" }

  constructor(
    private readonly definition: OutsideDefinition,
    private readonly context: RunContext,
  ) {}

  start(task: string | undefined): void {
    if (task) this.unsaid.push(wording.taskText(task))
    this.work()
  }

  instruct({ interrupt }: { interrupt: boolean }): void {
    this.instructed = true
    if (interrupt) this.turn?.cancel()
    else this.turn?.instruct()
    this.work()
  }

  async stop(): Promise<void> {
    this.stopped = true
    this.turn?.finish()
    this.server?.close()
    await this.program?.close()
  }

  private work(): void {
    if (this.busy) return
    this.busy = true
    this.converse().catch((error: unknown) => {
      if (!this.stopped) this.context.crashed(causeOf(error))
    })
  }

  private async converse(): Promise<void> {
    const { context } = this
    let ending: Ending | undefined
    while (!this.stopped && (!ending || ending === DONE || this.instructed)) {
      const program = this.program?.alive ? this.program : await this.open()
      this.instructed = false
      if (this.unsaid.length === 0 && !context.hasUnread()) break
      if (ending?.end === "failed")
        context.step({ kind: "output", text: ending.text, failed: true })
      const limit = context.task.overLimit()
      ending = limit ? { end: "paused", text: limit } : await this.takeTurn(program)
      if (limit) break
    }
    this.busy = false
    const activity = ending === DONE ? this.closingLine : ending?.activity
    if (ending) context.endTask(ending.end, ending.text, activity)
    else context.idle("Waiting for an instruction")
  }

  private async takeTurn(program: Program): Promise<Ending> {
    const { context } = this
    const opening = this.opening(program)
    const claim = context.claimInstructions()
    const text = wording.paragraphs(
      !program.briefed && wording.briefingFor(this.definition, context.scene.sandbox),
      opening.text,
      ...this.unsaid,
      wording.instructionsText(claim.instructions),
      this.repeating && wording.MAY_BE_REPEATED,
    )
    const turn = (this.turn = new Turn(context, program, () => {
      this.unsaid = []
      program.briefed = true
      this.opened = opening
      this.remember(program)
    }))
    turn.receipts.sent(claim, text, true)
    context.working("Thinking")

    const problem = await this.prompt(program, turn, text, claim.instructions)
    turn.finish()
    this.turn = undefined
    this.closingLine = turn.narration.closingLine
    const undelivered = turn.receipts.releaseRest()
    this.repeating = undelivered || !turn.heard
    if (turn.forgotten && turn.heard) this.unsaid.push(wording.recapText(text, turn.callsMade))

    // A program says that it takes pictures whatever its model does.
    if (problem && !turn.heard && turn.pictures.anySent && program.alive) {
      program.takesPictures = false
      return this.takeTurn(program)
    }
    if (problem) return { end: "failed", text: problem }
    if (turn.question && !context.hasUnread()) return waitingOn(turn.question)
    if (turn.paused && !context.hasUnread()) return turn.paused
    if (turn.cutShort && turn.heard) this.unsaid.push(wording.GO_ON)
    return DONE
  }

  /** What Reins says before a task: a recap in a new session, and notes that the agent has not seen. */
  private opening({ briefed }: Program) {
    const { task } = this.context
    if (this.opened.taskId === task.id) return { ...this.opened, text: "" }
    const notes = task.notes()
    const text = wording.paragraphs(
      task.bySchedule && !briefed && task.recap(RECAP_CHARS),
      task.followsStop && AFTER_STOP,
      notes !== this.opened.notes && notesText(notes),
    )
    return { taskId: task.id, notes, text }
  }

  private remember({ sessionId, briefed }: Program): void {
    if (!briefed) return
    const { taskId } = this.opened
    this.context.saveMemory({ program: this.identity, sessionId, taskId, cost: this.usage?.total })
  }

  /** Resolves with what went wrong, if the run can still go on. */
  private async prompt(
    program: Program,
    turn: Turn,
    text: string,
    instructions: UnreadInstruction[],
  ): Promise<string | undefined> {
    const deaf = once(turn.signal, "abort").then(() => sleep(CANCEL_LIMIT_MS, null, { ref: false }))
    try {
      const pictures = await turn.pictures.of(instructions)
      if (turn.signal.aborted) return undefined
      const answer = await Promise.race([program.prompt(text, pictures), deaf])
      // The last updates are handled a little after the answer that follows them.
      await setImmediate()
      this.usage?.noteAnswer(answer, program.preset?.countsLastCallOnly ? turn.modelCalls : 1)
      if (!answer) return void (await program.close())
      if (turn.signal.aborted) return void (await sleep(AFTER_CANCEL_MS))
      // Some presets' programs end a turn as usual when their model fails.
      if (answer.stopReason === "end_turn" && !program.preset) turn.modelAnswered()
      const silence = turn.heard ? undefined : `${program.title} got no answer from its model.`
      return STOPPED_EARLY[answer.stopReason] ?? turn.complaint?.trim() ?? silence
    } catch (error) {
      if (!program.alive) throw new Error(await program.ended)
      if (isSignInError(error)) throw new Error(program.explain(error))
      return turn.signal.aborted ? undefined : program.explain(error)
    }
  }

  private async open(): Promise<Program> {
    const { context, definition } = this
    context.working("Starting")
    const server = (this.server ??= await startToolServer(
      builtInTools(context).map((tool) => this.lent(tool)),
      wording.briefingFor(definition, context.scene.sandbox),
    ))
    if (this.stopped) server.close()
    const program = (this.program = new Program(definition, context, server))
    const memory = memorySchema.safeParse(context.loadMemory()).data
    // A scheduled task begins a new session, or it would pay for all earlier ones again.
    const startsAfresh = context.task.bySchedule && memory?.taskId !== context.task.id
    const earlier =
      !startsAfresh && memory?.program === this.identity ? memory.sessionId : undefined
    await program.open(this.listener(), earlier)
    const spentBefore = program.sessionId === earlier ? memory?.cost : undefined
    this.usage = new UsageReports(context.task.spend, spentBefore)
    if (earlier && program.sessionId !== earlier) {
      const text = `${program.title} could not resume its conversation, so it starts a new one.`
      context.step({ kind: "output", text })
    }
    void program.ended.then((how) => {
      if (!program.closed) context.crashed(how)
    })
    return program
  }

  /** Outside a turn nothing is allowed, and updates are only the replay of a loaded session. */
  private listener() {
    return client({ name: "reins" })
      .onRequest(
        "session/request_permission",
        ({ params, signal }) => this.turn?.permit(params, signal) ?? CANCELLED,
      )
      .onNotification("session/update", ({ params: { update } }) => {
        if (update.sessionUpdate === "usage_update" && this.program) {
          this.usage?.noteCost(update.cost)
          this.remember(this.program)
        }
        if (update.sessionUpdate !== "notice") return this.turn?.update(update)
        const text = wording.paragraphs(update.title, update.description ?? undefined)
        this.context.step({
          kind: "output",
          text,
          ...(update.severity === "error" && { failed: true }),
        })
      })
      .onNotification("*", (notification) => this.turn?.observe(notification))
  }

  private lent(tool: GatedTool): GatedTool {
    return {
      ...tool,
      run: async (input, signal) =>
        this.turn?.lend(tool, input, signal) ?? notRun("your turn is over."),
    }
  }

  /** A session belongs to one program in one folder. */
  private get identity(): string {
    const { definition } = this
    const name = definition.driver === "preset" ? definition.preset : definition.command
    return `${name} in ${definition.folder}`
  }
}
