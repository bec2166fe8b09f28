import { randomUUID } from "node:crypto"
import { EventEmitter } from "node:events"
import { isDeepStrictEqual } from "node:util"
import {
  describeIssue,
  isoTime,
  LIMITS,
  messageTextSchema,
  Refusal,
  type Instruction,
} from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import { closeLeftoverRequests } from "../gate/ledger"
import { saveInstruction } from "../store/instructions"
import { kindOf, type StoredAgent } from "../store/roster"
import { oneLine } from "../text/plain"
import { failedWith, stoppedBy, type Ending } from "./ending"
import { checkFolder } from "./load-driver"
import { Run } from "./run"
import type { Services } from "./services"

type Opening = Pick<StoredAgent, "kind" | "folder" | "activity"> & { startedAt?: string }

/**
 * Starts and ends runs. An agent has at most one. `opening` is emitted inside the write that begins
 * a run, and `changed` whenever a run may have begun or ceased to work.
 */
export class Supervisor extends EventEmitter<{ opening: [agentId: string]; changed: [] }> {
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
    const { journal, roster } = this.services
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

  /** A start replaces an idle run. `alongside` is part of the write that begins the new one. */
  async start(agentId: string, task: string | undefined, alongside?: () => void): Promise<Run> {
    const checked = messageTextSchema.optional().safeParse(task)
    if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
    const run = await this.openDefined(agentId, undefined, alongside)
    if (checked.data) run.transcript.add({ kind: "user_message", text: checked.data })
    run.begin(checked.data)
    return run
  }

  /** The task is the run's first instruction, and has its receipts. */
  async startFromPhone(task: Instruction, startedAt: string): Promise<void> {
    const run = await this.openDefined(task.agentId, startedAt)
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

  /** An idle agent takes the new definition at once, a working one from its next start. */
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
  }

  async stopAll(activity: string): Promise<void> {
    await Promise.all(this.all().map((run) => run.end(stoppedBy(activity))))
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

  private openDefined(agentId: string, startedAt?: string, alongside?: () => void): Promise<Run> {
    const { definition, handle } = this.services.roster.known(agentId)
    if (!definition) {
      const hint = `reins run "${handle}" -- COMMAND`
      throw new Refusal("cannot_start", `"${handle}" is a script agent. Start it with: ${hint}`)
    }
    // An owner who is not at the terminal learns of a missing folder from the failed step instead.
    if (!startedAt && !alongside) checkFolder(definition.folder)
    const enrol = () => (alongside?.(), agentId)
    return this.open(enrol, agentId, {
      kind: kindOf(definition),
      folder: definition.folder,
      activity: "Starting",
      ...(startedAt && { startedAt }),
    })
  }

  private async open(enrol: () => string, knownId: string | undefined, fields: Opening) {
    const { journal, roster, clock } = this.services
    for (let old; knownId && (old = this.runs.get(knownId));) {
      if (this.isBusy(knownId)) {
        throw new Refusal("already_running", `"${old.name}" is already running. Stop it first.`)
      }
      const replaced = fields.kind !== "script"
      await old.end({ cause: "run_ended", activity: "Starting again", replaced })
    }
    if (this.closed) throw new Refusal("unavailable", "Reins is shutting down.")
    let id = ""
    journal.commit(() => {
      id = roster.known(enrol()).id
      this.emit("opening", id)
      roster.saveDenials(id, 0)
      roster.update(id, {
        state: "running",
        runId: randomUUID(),
        startedAt: isoTime(clock.now()),
        result: undefined,
        attention: undefined,
        ...fields,
      })
    })
    return this.track(roster.byId(id)!)
  }

  private track(agent: StoredAgent): Run {
    const run = new Run(this.services, agent)
    this.runs.set(agent.id, run)
    run.status.on("changed", () => this.emit("changed"))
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
