import type { Clock } from "@reins/protocol"
import type { Author, ChangeStore } from "../changes"
import type { RunContext } from "../driver/driver"
import { CUT_OFF, type Work } from "../driver/work"
import { requireFolder } from "../files/missing"
import type { Sandbox } from "../sandbox/types"
import { causeOf } from "../text/cause"
import { CommandOutput, NO_OUTPUT } from "./command-output"
import { runConfined } from "./run-confined"
import { runUnconfined } from "./run-unconfined"
import type { Execution, Clearance, Assignment } from "./types"

export interface ExecutorParts {
  context: Pick<RunContext, "scene" | "spawn" | "draft" | "markSilent" | "secrets">
  clock: Clock
  changes: ChangeStore
  sandbox(): Sandbox | null
}

type Actor = Pick<Author, "agentId" | "taskId">

/** Performs every action of a run, within what the gate has granted. */
export class Executor {
  constructor(private readonly parts: ExecutorParts) {}

  /** A file tool's changes are known without touching anything, so its request can show them. */
  async prepare(
    work: Work | undefined,
    by: Actor,
    signal?: AbortSignal,
  ): Promise<Execution | undefined> {
    if (work?.kind !== "write" && work?.kind !== "delete") return
    const { changes } = this.parts
    const held = await (work.kind === "write"
      ? changes.holdWrite(work.path, work.bytes)
      : changes.holdDeletes(work.paths))
    const prepared = await this.weigh(
      { result: { outcome: "done", text: work.report }, held },
      by,
      signal,
    )
    // Without its changes it must not pass the gate, unless that is about to refuse it anyway.
    if (!prepared.held && !signal?.aborted) throw new Error(prepared.result.text)
    return prepared
  }

  /** Never rejects: what goes wrong is the result. */
  async execute(assignment: Assignment, by: Actor): Promise<Execution> {
    const began = performance.now()
    const execution = await this.perform(assignment)
      .then((ran) => this.weigh(ran, by, assignment.signal))
      .catch((error): Execution => {
        const text = assignment.signal.aborted
          ? `${CUT_OFF} the owner interrupted.`
          : causeOf(error)
        const thrownAway =
          assignment.clearance.confinement?.trial && !assignment.signal.aborted
            ? "failed"
            : undefined
        return { result: { outcome: "failed", text }, thrownAway }
      })
    const { work } = assignment
    const irreversible =
      execution.irreversible || (work.kind === "call" && !work.reads) || undefined
    return { ...execution, irreversible, ms: Math.round(performance.now() - began) }
  }

  /** All or nothing. Rejects with the cause. */
  async land(work: Work, { held }: Execution, author: Author, signal?: AbortSignal): Promise<void> {
    if ("check" in work) work.check()
    await held?.land(author, signal)
  }

  /** No changes leave the executor without their rewrites and copies marked. */
  private async weigh(
    execution: Execution,
    { agentId, taskId }: Actor,
    signal?: AbortSignal,
  ): Promise<Execution> {
    const { held, result } = execution
    if (!held?.list.length) return execution
    const { folder } = this.parts.context.scene
    try {
      const notes = await held.weigh({ agentId, taskId, folder, signal })
      const text = [result.text, ...notes.map((note) => `[${note}]`)].join("\n")
      return { ...execution, result: { ...result, text } }
    } catch (error) {
      await held.discard()
      const why = signal?.aborted ? `${CUT_OFF} the owner interrupted.` : causeOf(error)
      const text = `${why} It changed no file.`
      return { ...execution, held: undefined, result: { outcome: "failed", text } }
    }
  }

  private async perform(assignment: Assignment): Promise<Execution> {
    const { work, clearance, signal } = assignment
    signal.throwIfAborted()
    if (work.kind === "call") return { result: await work.perform(clearance) }
    requireFolder(this.parts.context.scene.folder)
    return (await this.holdPlain(clearance)) ?? this.runCommand(assignment)
  }

  /** Null where `mv` or `rm` would fail, so that the program itself says why. */
  private async holdPlain({ plain }: Clearance): Promise<Execution | null> {
    if (!plain) return null
    const { changes } = this.parts
    const holding =
      plain.kind === "move" ? changes.holdMoves(plain.pairs) : changes.holdDeletes(plain.paths)
    const held = await holding.catch(() => null)
    return held && { result: { outcome: "done", text: NO_OUTPUT }, held }
  }

  private async runCommand(assignment: Assignment): Promise<Execution> {
    const { context, clock } = this.parts
    const { confinement, keyFiles = [] } = assignment.clearance
    // Unconfined, a script finds it without the command naming it.
    const inSight = confinement ? [] : [`${context.scene.folder}/.env`]
    const mask = context.secrets.maskWith([...keyFiles, ...inSight])
    const output = new CommandOutput(context, clock, assignment.callId, assignment.target, mask)
    try {
      if (!confinement) return await runUnconfined(context, assignment, output)
      const sandbox = this.parts.sandbox()
      if (!sandbox) throw new Error("The sandbox is not available")
      return await runConfined(context, sandbox, assignment, confinement, output)
    } finally {
      output.close()
    }
  }
}
