import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import { describeIssue, isoTime, LIMITS, messageTextSchema, Refusal } from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import { closeLeftoverRequests } from "../gate/ledger"
import { kindOf, type StoredAgent } from "../store/roster"
import { checkFolder } from "./load-driver"
import { Run, type Ending } from "./run"
import type { Services } from "./services"
import { oneLine } from "../text/plain"

export const stoppedBy = (activity: string): Ending => ({ cause: "stopped", activity })

/** Starts and ends runs. An agent has at most one. */
export class Supervisor {
  closed = false
  private readonly runs = new Map<string, Run>()

  constructor(private readonly services: Services) {}

  all(): Run[] {
    return [...this.runs.values()]
  }

  runOf(agentId: string): Run | undefined {
    return this.runs.get(agentId)
  }

  /** Clears up after the last daemon. Defined agents come back idle; scripts cannot. */
  async recover(): Promise<void> {
    const { journal, roster } = this.services
    journal.later(() => closeLeftoverRequests(this.services))
    const unfinished = roster.list().filter(({ state }) => state !== "stopped")
    const why = "Reins was restarted on the computer"
    await Promise.all(unfinished.map((agent) => this.shelve(this.track(agent), why)))
    for (const { id } of unfinished) this.resume(id)
  }

  /** A start replaces an idle run. `at` is for a start that the phone ordered. */
  async start(agentId: string, task: string | undefined, at?: string): Promise<Run> {
    const checked = messageTextSchema.optional().safeParse(task)
    if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
    const { definition, handle } = this.services.roster.byId(agentId)!
    if (!definition) {
      const hint = `reins run "${handle}" -- COMMAND`
      throw new Refusal("cannot_start", `"${handle}" is a script agent. Start it with: ${hint}`)
    }
    // The phone learns of a missing folder from the failed step instead.
    if (!at) checkFolder(definition.folder)
    const run = await this.open(() => agentId, agentId, {
      kind: kindOf(definition),
      folder: definition.folder,
      activity: "Starting",
      ...(at && { startedAt: at }),
    })
    if (checked.data) run.transcript.add({ kind: "user_message", text: checked.data })
    run.begin(checked.data)
    return run
  }

  startScript(name: string, folder: string, command: string): Promise<Run> {
    const { roster, clock } = this.services
    const activity = oneLine(command, LIMITS.activityChars)
    const enrol = () => roster.enrol(name, clock.now())
    return this.open(enrol, roster.byName(name)?.id, { kind: "script", folder, activity })
  }

  /** An idle agent takes the new definition at once, a working one from its next start. */
  async define(name: string, definition: AgentDefinition): Promise<string> {
    const { journal, roster, clock } = this.services
    const before = roster.byName(name)
    if (before && isDeepStrictEqual(before.definition, JSON.parse(JSON.stringify(definition)))) {
      return before.id
    }
    const run = before && this.runs.get(before.id)
    if (run?.state === "running" && run.definition?.driver !== definition.driver) {
      throw new Refusal("already_running", `Stop "${run.name}" before changing what it runs on.`)
    }
    const idle = run?.definition && run.state === "idle"
    if (idle) await this.shelve(run, "Its definition was changed")
    let id = ""
    try {
      journal.commit(() => void (id = roster.define(name, definition, clock.now())))
    } finally {
      if (idle) this.resume(run.agentId)?.wake()
    }
    return id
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
    await Promise.all(this.all().map((run) => this.shelve(run, why)))
  }

  private async open(
    enrol: () => string,
    knownId: string | undefined,
    fields: Pick<StoredAgent, "kind" | "folder" | "activity"> & { startedAt?: string },
  ): Promise<Run> {
    const { journal, roster, clock } = this.services
    for (let old; knownId && (old = this.runs.get(knownId));) {
      if (old.live && (old.state === "running" || !old.definition)) {
        throw new Refusal("already_running", `"${old.name}" is already running. Stop it first.`)
      }
      await old.end({ cause: "run_ended", activity: "Starting again" })
    }
    if (this.closed) throw new Refusal("unavailable", "Reins is shutting down.")
    let id = ""
    journal.commit(() => {
      id = enrol()
      const startedAt = isoTime(clock.now())
      roster.saveDenials(id, 0)
      roster.update(id, { state: "running", runId: randomUUID(), startedAt, ...fields })
    })
    return this.track(roster.byId(id)!)
  }

  private track(agent: StoredAgent): Run {
    const run = new Run(this.services, agent)
    this.runs.set(agent.id, run)
    void run.ended.then(() => this.runs.delete(agent.id))
    return run
  }

  /** Ends a run's work for a reason that is not the owner's Stop. */
  private shelve(run: Run, why: string): Promise<Ending> {
    const ending = { cause: "run_ended", activity: why } as const
    if (!run.live) return run.ended
    if (!run.definition) {
      return run.end({ ...ending, step: { text: `${why}, which ended this run.`, failed: true } })
    }
    if (run.state === "idle") {
      const { activity } = this.services.roster.byId(run.agentId)!
      return run.end({ ...ending, activity, suspend: true })
    }
    const text = `${why} in the middle of this task. Send an instruction to carry on.`
    return run.end({ ...ending, step: { text, failed: true }, suspend: true })
  }

  private resume(agentId: string): Run | undefined {
    const { journal, roster } = this.services
    const agent = roster.byId(agentId)
    if (!agent?.definition || agent.kind === "script" || agent.state === "stopped") return
    if (this.closed || this.runs.has(agentId)) return
    // Its definition may have been edited since the run began.
    const shown = { kind: kindOf(agent.definition), folder: agent.definition.folder }
    journal.later(() => roster.update(agentId, shown))
    return this.track({ ...agent, ...shown, state: "idle" })
  }
}
