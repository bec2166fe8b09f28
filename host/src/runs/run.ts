import { isoTime, type AgentReport, type Instruction, type Source } from "@reins/protocol"
import { waitingOn } from "../agents/endings"
import type { AgentDefinition } from "../driver/definition"
import type { AgentDriver, RunContext, TaskEnd } from "../driver/driver"
import { landAttachments } from "../files/uploads"
import { Executor } from "../executor/executor"
import { Gate } from "../gate/gate"
import { RunProcesses } from "../processes/run-processes"
import { runTag } from "../processes/tags"
import { uploadsFolder } from "../state/agent-folders"
import type { Sandbox } from "../sandbox/types"
import { workFolder } from "../state/agent-folders"
import { saveInstruction, type StoredInstruction } from "../store/instructions"
import { closeQuestions, openQuestions } from "../store/questions"
import { isConfined, type StoredAgent } from "../store/roster"
import { failedWith, type Ending } from "./ending"
import { Inbox } from "./inbox"
import { loadDriver } from "./load-driver"
import { acceptInstruction, isNewInstruction } from "./receive-instruction"
import { contextOf } from "./run-context"
import type { Services } from "./services"
import { Spending } from "./spending"
import { Status } from "./status"
import { recordStop, recordTaskEnd } from "./task-end"
import { Tasks } from "./tasks"
import { Transcript } from "./transcript"

/** How long a driver may take to wind down. Its processes are ended meanwhile either way. */
const DRIVER_STOP_MS = 500

/** One agent from a start to its stop, idle spells included. */
export class Run {
  readonly id: string
  readonly agentId: string
  readonly name: string
  readonly startedAt: string
  readonly bySchedule: boolean
  readonly scene: RunContext["scene"]
  /** Null for a script, whose driver comes from `reins run`. */
  readonly definition: AgentDefinition | null
  readonly transcript: Transcript
  readonly status: Status
  readonly inbox: Inbox
  readonly gate: Gate
  readonly tasks: Tasks
  readonly spending: Spending
  readonly processes: RunProcesses
  readonly context: RunContext
  /** Resolves when no process of the run is left. */
  readonly ended: Promise<Ending>
  ending: Ending | null = null
  /** Its ending is recorded. */
  isOver = false
  private driver: Promise<AgentDriver | null> | null = null
  private announceEnd!: (ending: Ending) => void

  constructor(
    private readonly services: Services,
    agent: StoredAgent,
  ) {
    this.id = agent.runId!
    this.agentId = agent.id
    this.name = agent.handle
    this.startedAt = agent.startedAt
    this.bySchedule = agent.bySchedule
    this.definition = agent.kind === "script" ? null : agent.definition
    const { home, stateFolder, clock, changes, sandboxes } = services
    const sandbox = isConfined(agent) ? sandboxes.report.mode : undefined
    this.scene = {
      home,
      folder: agent.folder,
      stateFolder,
      sandbox,
      mirror: sandbox && sandboxes.report.mirror,
    }
    this.tasks = new Tasks(services, agent)
    this.spending = new Spending(services, agent.id, this.tasks)
    this.transcript = new Transcript(services, agent.id, this.id, this.tasks)
    this.status = new Status(services, agent, this.tasks)
    this.inbox = new Inbox(services, agent.id, this.transcript)
    this.inbox.on("read", () => this.status.markSeen())
    this.processes = new RunProcesses(runTag(stateFolder, this.id))
    this.context = contextOf(services, this)
    const executor = new Executor({ context: this.context, clock, changes, sandbox: this.sandbox })
    this.gate = new Gate(services, this, executor, agent.denials)
    this.ended = new Promise((resolve) => (this.announceEnd = resolve))
  }

  get live(): boolean {
    return this.ending === null
  }

  /** What the gate puts on a request or a landing. */
  get taskId(): string {
    return this.tasks.current.id
  }

  get state(): AgentReport["state"] {
    return this.status.current.state
  }

  get setBy(): Source[] | undefined {
    return this.tasks.current.setBy
  }

  readonly sandbox = (): Sandbox | null => {
    const { home, folder, stateFolder } = this.scene
    const privateFolder = workFolder(stateFolder, this.agentId)
    return this.services.sandboxes.forAgent({ home, folder, privateFolder })
  }

  /** Loads a defined agent's driver. A run found idle at start-up waits for an instruction. */
  begin(task?: string): void {
    if (this.definition) this.driveWith(loadDriver(this.definition, this.context), task)
  }

  driveWith(driver: AgentDriver | Promise<AgentDriver>, task?: string): void {
    this.driver = Promise.resolve(driver).catch((error: Error) => {
      this.crash(error.message)
      return null
    })
    this.drive((driver) => driver.start(task))
  }

  /** Has a resumed run read what was left unread. */
  wake(): void {
    if (!this.driver && this.inbox.hasOwnersWords) this.instruct(false)
  }

  deliver(instruction: Instruction): void {
    const isNew = isNewInstruction(this.services, instruction) && this.accept(instruction)
    if (isNew && !instruction.device?.limited) this.spending.excuse()
    if (instruction.interrupt) this.interrupt(instruction.id)
    else if (isNew) this.instruct(false)
  }

  /** For a notice, of which the relay knows nothing. */
  enqueue(entry: StoredInstruction): void {
    const { journal, clock } = this.services
    const at = isoTime(clock.now())
    journal.later(() => saveInstruction(journal, this.agentId, entry, at))
    this.inbox.add(entry)
  }

  interrupt(instructionId: string): void {
    if (!this.inbox.isWaiting(instructionId)) return
    this.gate.withdrawAll("interrupted")
    this.instruct(true)
  }

  endTask(given: TaskEnd, text: string, activity = text): void {
    if (!this.live) return
    if (this.tasks.isOutdated) {
      const { driver } = this
      // The driver's next instruction waits behind this.
      const ended = this.tasks.refresh().then(() => this.endTask(given, text, activity))
      this.driver = ended.then(() => driver)
      return
    }
    const { startedAt } = this.tasks.current
    const asked = openQuestions(this.services.journal, this.agentId).findLast(
      ({ runId, createdAt }) => runId === this.id && createdAt >= startedAt,
    )
    const claim =
      given === "done" && asked ? waitingOn(asked.question) : { end: given, text, activity }
    this.transcript.endTurn()
    this.status.save({ state: "idle", activity: claim.activity, ...recordTaskEnd(this, claim) })
  }

  crash(cause: string): void {
    void this.end(failedWith(cause))
  }

  /** From this call on, nothing is approved. It is reported stopped once its processes are gone. */
  end(ending: Ending): Promise<Ending> {
    const first = this.live
    if (!first && !this.ending?.suspend) return this.ended
    this.ending = ending
    this.status.freeze()
    this.gate.withdrawAll(ending.cause)
    if (!ending.suspend) this.inbox.abandon()
    if (!ending.suspend && !ending.replaced) {
      const { journal } = this.services
      journal.later(() => closeQuestions(journal, this.agentId))
    }
    if (first) void this.windDown()
    return this.ended
  }

  /** With no receipt if its attachments cannot land, so that the owner sees it fail. */
  private accept(instruction: Instruction): boolean {
    const uploads = uploadsFolder(this.services.stateFolder, this.agentId)
    let files: string[] | undefined
    try {
      const { attachments } = instruction
      if (attachments?.length) files = landAttachments(uploads, this.scene, attachments)
    } catch (error) {
      const text = `Your message was not delivered. ${(error as Error).message}`
      this.transcript.add({ kind: "output", text, failed: true })
      return false
    }
    this.inbox.add(acceptInstruction(this.services, instruction, files))
    return true
  }

  private async windDown(): Promise<void> {
    let timer: NodeJS.Timeout | undefined
    const driverStopped = Promise.race([
      this.driver?.then((driver) => driver?.stop()).catch(() => {}),
      new Promise((resolve) => (timer = setTimeout(resolve, DRIVER_STOP_MS))),
    ])
    const problem = await this.processes.killAll().then(
      (left) => left.length > 0 && `These processes could not be ended: ${left.join(", ")}`,
      (error: Error) => `Could not look for its processes: ${error.message}`,
    )
    await driverStopped
    clearTimeout(timer)
    await this.gate.landed()
    await this.tasks.refresh()
    this.isOver = true
    this.recordEnd(this.ending!, problem || undefined)
    // In one write with the next run's start, or a phone would be told that the agent has stopped.
    if (!this.ending!.replaced) this.services.journal.flush()
    this.announceEnd(this.ending!)
  }

  private recordEnd({ cause, activity, task, suspend }: Ending, problem?: string): void {
    const { transcript, status } = this
    const stopped = cause === "stopped"
    // Reins does not run a script's actions, so it cannot know which were under way.
    if (this.definition) transcript.cutOffCalls(activity, stopped ? { stopped } : { failed: true })
    transcript.endTurn()
    if (problem) transcript.add({ kind: "output", text: problem, failed: true })
    if (stopped) recordStop(this, activity)
    status.save({
      state: suspend ? "idle" : "stopped",
      activity: problem ?? activity,
      ...(task && recordTaskEnd(this, { ...task, end: task.result, activity })),
      ...(!task && !suspend && { result: undefined, taskFacts: undefined }),
      ...(stopped && { attention: undefined }),
    })
  }

  private instruct(interrupt: boolean): void {
    if (!this.live) return
    if (this.driver) this.drive((driver) => driver.instruct({ interrupt }))
    else this.begin()
  }

  private drive(call: (driver: AgentDriver) => void): void {
    this.driver
      ?.then((driver) => driver && this.live && call(driver))
      .catch((error: Error) => this.crash(error.message))
  }
}
