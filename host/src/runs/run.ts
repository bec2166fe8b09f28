import { randomBytes } from "node:crypto"
import { LIMITS, type AgentReport, type CloseCause, type Instruction } from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import type { AgentDriver, RunContext } from "../driver/driver"
import { Gate } from "../gate/gate"
import { RunProcesses } from "../processes/run-processes"
import { runTag } from "../processes/tags"
import type { StoredAgent } from "../store/roster"
import { Inbox } from "./inbox"
import { loadDriver } from "./load-driver"
import { contextOf } from "./run-context"
import type { Services } from "./services"
import { oneLine } from "../text/plain"
import { Transcript } from "./transcript"

export interface Ending {
  /** How its pending requests close. */
  cause: Extract<CloseCause, "stopped" | "run_ended">
  activity: string
  /** A last step. */
  step?: { text: string; failed?: boolean }
  /** The run is only put to sleep: it stays idle, and keeps what is unread. */
  suspend?: boolean
}

const ACTIVITY_EVERY_MS = 500
/** How long a driver may take to wind down. Its processes are ended meanwhile either way. */
const DRIVER_STOP_MS = 500

/** One agent from a start to its stop, idle spells included. */
export class Run {
  readonly id: string
  readonly agentId: string
  readonly name: string
  readonly startedAt: string
  readonly scene: RunContext["scene"]
  /** Null for a script, which is started and read by `reins run`. */
  readonly definition: AgentDefinition | null
  /** Lets a script ask in this run's name, and in no other. */
  readonly credential = randomBytes(32).toString("base64url")
  readonly transcript: Transcript
  readonly inbox: Inbox
  readonly gate: Gate
  readonly processes: RunProcesses
  readonly context: RunContext
  /** Resolves when no process of the run is left. */
  readonly ended: Promise<Ending>
  state: AgentReport["state"]
  ending: Ending | null = null
  private activity: string
  private activityTimer?: NodeJS.Timeout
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
    this.state = agent.state
    this.activity = agent.activity
    this.definition = agent.kind === "script" ? null : agent.definition
    this.scene = { home: services.home, folder: agent.folder, stateFolder: services.stateFolder }
    this.transcript = new Transcript(services, agent.id, this.id)
    this.inbox = new Inbox(services, agent.id, this.transcript)
    this.gate = new Gate(services, this, agent.denials)
    this.processes = new RunProcesses(runTag(services.stateFolder, this.id))
    this.context = contextOf(services, this)
    this.ended = new Promise((resolve) => (this.announceEnd = resolve))
  }

  get live(): boolean {
    return this.ending === null
  }

  /** Loads a defined agent's driver. A run found idle at start-up waits for an instruction. */
  begin(task?: string): void {
    if (!this.definition) return
    this.driver = loadDriver(this.definition, this.context).catch((error: Error) => {
      this.crash(error.message)
      return null
    })
    this.drive((driver) => driver.start(task))
  }

  /** Has a resumed run read what was left unread. */
  wake(): void {
    if (!this.driver && this.inbox.hasUnread) this.instruct(false)
  }

  deliver(instruction: Instruction): void {
    const isNew = this.inbox.deliver(instruction)
    if (instruction.interrupt) this.interrupt(instruction.id)
    else if (isNew) this.instruct(false)
  }

  interrupt(instructionId: string): void {
    if (!this.inbox.isWaiting(instructionId)) return
    this.gate.withdrawAll("interrupted")
    this.instruct(true)
  }

  /** A change of state is reported at once; a change of activity alone is throttled. */
  report(state: "running" | "idle", activity: string): void {
    const line = oneLine(activity, LIMITS.activityChars)
    if (!this.live || (state === this.state && line === this.activity)) return
    this.activity = line
    if (state === "idle") this.transcript.endDraft()
    if (state === this.state) {
      this.activityTimer ??= setTimeout(() => this.saveStatus(), ACTIVITY_EVERY_MS)
      return
    }
    this.state = state
    this.saveStatus()
  }

  crash(cause: string): void {
    void this.end({ cause: "run_ended", activity: cause, step: { text: cause, failed: true } })
  }

  /** From this call on, nothing is approved. It is reported stopped once its processes are gone. */
  end(ending: Ending): Promise<Ending> {
    const first = this.live
    if (!first && !this.ending?.suspend) return this.ended
    this.ending = ending
    clearTimeout(this.activityTimer)
    this.gate.withdrawAll(ending.cause)
    this.transcript.endDraft()
    if (!ending.suspend) this.inbox.abandon()
    if (first) void this.windDown()
    return this.ended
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

    const ending = this.ending!
    if (problem) this.transcript.add({ kind: "output", text: problem, failed: true })
    if (ending.step) this.transcript.add({ kind: "output", ...ending.step })
    this.state = ending.suspend ? "idle" : "stopped"
    this.activity = oneLine(problem || ending.activity, LIMITS.activityChars)
    this.saveStatus()
    this.services.journal.flush()
    this.announceEnd(ending)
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

  private saveStatus(): void {
    clearTimeout(this.activityTimer)
    this.activityTimer = undefined
    const { agentId, state, activity } = this
    this.services.journal.later(() => this.services.roster.update(agentId, { state, activity }))
  }
}
