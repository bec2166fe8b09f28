import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import { isDeepStrictEqual } from "node:util"
import {
  describeIssue,
  isoTime,
  LIMITS,
  instructionTextSchema,
  Refusal,
  type Instruction,
} from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import { requireFolder } from "../files/missing"
import { closeLeftoverRequests } from "../gate/ledger"
import { saveInstruction } from "../store/instructions"
import { kindOf, type StoredAgent } from "../store/roster"
import { schedulesOf, setSchedulesPaused } from "../store/schedules"
import { oneLine } from "../text/plain"
import { failedWith, stoppedBy, type Ending } from "./ending"
import { recordOpening, type Opening, type StartedBy } from "./opening"
import { Run } from "./run"
import type { Services } from "./services"

/**
 * Starts and ends runs. An agent has at most one. `changed` is emitted whenever one may have begun
 * or ceased to work.
 */
export class Supervisor extends EventEmitter<{ changed: [] }> {
  closed = false
  private readonly runs = new Map<string, Run>()
  private mayWake = false

  constructor(private readonly services: Services) {
    super()
  }

  all(): Run[] {
    return [...this.runs.values()]
  }

  runOf(agentId: string): Run | undefined {
    return this.runs.get(agentId)
  }

  /** In mid-task, so that it cannot be started. A script is, even while it waits. */
  isBusy(agentId: string): boolean {
    const run = this.runs.get(agentId)
    return !!run?.live && (run.state === "running" || !run.definition)
  }

  /** Clears up after the last daemon. Defined agents come back idle; scripts cannot. */
  async recover(): Promise<void> {
    const { journal, roster, changes } = this.services
    // An agent can be removed while no daemon runs.
    for (const id of roster.retiredIds()) {
      if (changes.kept(id).files > 0) await changes.eraseAgent(id)
    }
    journal.later(() => closeLeftoverRequests(this.services))
    const unfinished = roster.list().filter(({ state }) => state !== "stopped")
    const why = "Reins was restarted on the computer"
    await Promise.all(unfinished.map((agent) => this.suspend(this.track(agent), why)))
    for (const { id } of unfinished) this.resume(id)
  }

  /** Once the relay has said which instructions are still to be read, and which runs to stop. */
  wakeAll(): void {
    this.mayWake = true
    for (const run of this.runs.values()) run.wake()
  }

  /** A start replaces an idle run. */
  async start(agentId: string, task: string | undefined, by: StartedBy = {}): Promise<Run> {
    const checked = instructionTextSchema.optional().safeParse(task)
    if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
    const run = await this.openDefined(agentId, by)
    const { opening, from, more } = by.schedule ?? {}
    const text = more ? `${checked.data}\n\n${more}` : checked.data
    if (opening) run.transcript.add({ kind: "output", ...opening })
    if (text) run.transcript.add({ kind: "user_message", text, from })
    run.begin(text)
    return run
  }

  /** The task is the run's first instruction, and has its receipts. */
  async startFromPhone(task: Instruction, startedAt: string): Promise<void> {
    const run = await this.openDefined(task.agentId, { startedAt, limited: task.device?.limited })
    try {
      run.deliver(task)
    } finally {
      if (!run.inbox.hasOwnersWords) run.context.idle("Waiting for an instruction")
    }
  }

  startScript(name: string, folder: string, command: string): Promise<Run> {
    const { roster, clock } = this.services
    const activity = oneLine(command, LIMITS.activityChars)
    const enrol = () => roster.enrol(name, clock.now())
    return this.open(enrol, roster.byName(name)?.id, { kind: "script", folder, activity })
  }

  /**
   * Tells an agent something in Reins' own name, in order with its instructions. A working agent is
   * interrupted. Any other reads it when it next works, and is not woken for it.
   */
  notify(agentId: string, text: string): void {
    const { journal, clock } = this.services
    const notice = { id: randomUUID(), kind: "notice", text } as const
    const run = this.runs.get(agentId)
    if (!run)
      return journal.commit(() => saveInstruction(journal, agentId, notice, isoTime(clock.now())))
    run.enqueue(notice)
    if (run.live && run.state === "running") run.interrupt(notice.id)
  }

  /** An idle agent takes the new definition at once, a working one once its task ends. */
  async define(name: string, definition: AgentDefinition): Promise<string> {
    const { roster, clock } = this.services
    const before = roster.byName(name)
    if (before && isDeepStrictEqual(before.definition, JSON.parse(JSON.stringify(definition)))) {
      return before.id
    }
    const run = before && this.runs.get(before.id)
    if (run?.state === "running" && run.definition?.driver !== definition.driver) {
      throw new Refusal("already_running", `Stop "${run.name}" before changing what it runs on.`)
    }
    let id = ""
    await this.reload(run, () => void (id = roster.define(name, definition, clock.now())))
    return id
  }

  async clearMemory(agentId: string): Promise<void> {
    const run = this.runs.get(agentId)
    if (run && (this.isBusy(agentId) || !run.live)) {
      throw new Refusal("already_running", `Stop "${run.name}" before clearing its memory.`)
    }
    await this.reload(run, () => this.services.roster.eraseMemory(agentId))
  }

  async remove(agentId: string): Promise<void> {
    await this.runs.get(agentId)?.end(stoppedBy("Removed on the computer"))
    this.services.journal.commit(() => this.services.roster.retire(agentId))
    await this.services.changes.eraseAgent(agentId)
  }

  /** An owner's Stop also pauses the agent's schedules, until they start it or resume those. */
  async stop(agentId: string, why: string, keepsSchedules = false): Promise<void> {
    const { journal, roster } = this.services
    journal.later(() => {
      if (keepsSchedules || schedulesOf(journal, agentId).length === 0) return
      setSchedulesPaused(journal, agentId, true)
      roster.update(agentId)
    })
    await this.runs.get(agentId)?.end(stoppedBy(why))
  }

  async stopAll(why: string): Promise<void> {
    const ids = new Set([...this.runs.keys(), ...this.services.roster.list().map(({ id }) => id)])
    await Promise.all([...ids].map((id) => this.stop(id, why)))
  }

  async close(): Promise<void> {
    this.closed = true
    const why = "Reins was shut down on the computer"
    await Promise.all(this.all().map((run) => this.suspend(run, why)))
  }

  /** Makes a change that an idle run's driver has to be loaded anew for. */
  private async reload(run: Run | undefined, change: () => void): Promise<void> {
    const idle = run?.definition && run.state === "idle"
    if (idle) await this.suspend(run, "Its settings were changed")
    try {
      this.services.journal.commit(change)
    } finally {
      if (idle) this.resume(run.agentId)
      if (idle && this.mayWake) this.runs.get(run.agentId)?.wake()
    }
  }

  private reloadIfEdited(run: Run): void {
    if (!run.live || !run.definition) return
    if (isDeepStrictEqual(run.definition, this.services.roster.byId(run.agentId)?.definition))
      return
    // A full disk is reported by the journal.
    this.reload(run, () => {}).catch(() => {})
  }

  private openDefined(agentId: string, by: StartedBy): Promise<Run> {
    const { definition, handle } = this.services.roster.known(agentId)
    if (!definition) {
      const hint = `reins run "${handle}" -- COMMAND`
      throw new Refusal("cannot_start", `"${handle}" is a script agent. Start it with: ${hint}`)
    }
    // An owner who is not at the terminal learns of a missing folder from the failed step instead.
    if (!by.startedAt && !by.schedule) requireFolder(definition.folder)
    return this.open(() => agentId, agentId, {
      kind: kindOf(definition),
      folder: definition.folder,
      activity: "Starting",
      ...by,
    })
  }

  private async open(enrol: () => string, knownId: string | undefined, opening: Opening) {
    for (let old; knownId && (old = this.runs.get(knownId));) {
      if (this.isBusy(knownId)) {
        throw new Refusal("already_running", `"${old.name}" is already running. Stop it first.`)
      }
      const replaced = opening.kind !== "script"
      await old.end({ cause: "run_ended", activity: "Starting again", replaced })
    }
    if (this.closed) throw new Refusal("unavailable", "Reins is shutting down.")
    return this.track(recordOpening(this.services, enrol, opening))
  }

  private track(agent: StoredAgent): Run {
    const run = new Run(this.services, agent)
    this.runs.set(agent.id, run)
    run.status.on("changed", () => {
      this.emit("changed")
      if (run.live && run.state === "idle") setImmediate(() => this.reloadIfEdited(run))
    })
    void run.ended.then(() => this.runs.delete(agent.id))
    this.emit("changed")
    return run
  }

  /** Ends a run's work for a reason that is not the owner's Stop. */
  private suspend(run: Run, why: string): Promise<Ending> {
    if (!run.live) return run.ended
    if (!run.definition) {
      const task = { result: "failed", text: `${why}, which ended this run.`, quiet: true } as const
      return run.end({ cause: "run_ended", activity: why, task })
    }
    if (run.state === "idle") {
      return run.end({ cause: "run_ended", activity: run.status.current.activity, suspend: true })
    }
    const text = `${why} in the middle of this task. Send an instruction to carry on.`
    return run.end({ ...failedWith(text), activity: why, suspend: true })
  }

  private resume(agentId: string): void {
    const { journal, roster } = this.services
    const agent = roster.byId(agentId)
    if (!agent?.definition || agent.kind === "script" || agent.state === "stopped") return
    if (this.closed || this.runs.has(agentId)) return
    // Its definition may have been edited since the run began.
    const shown = { kind: kindOf(agent.definition), folder: agent.definition.folder }
    journal.later(() => roster.update(agentId, shown))
    this.track({ ...agent, ...shown, state: "idle" })
  }
}
