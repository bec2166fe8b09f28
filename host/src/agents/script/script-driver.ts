import { DURATIONS, Refusal, type Action, type Clock, type DisplayContent } from "@reins/protocol"
import type { AgentDriver, InstructionClaim, RunContext } from "../../driver/driver"
import type { ScriptAnswer } from "../../local/calls"
import type { ToolResult } from "../../tools/tool"
import { OutputAllowance } from "./output-allowance"

const TOO_MUCH_OUTPUT = "[Too much output: for a while it is shown only on the terminal]"
const PAUSED = "Paused after three denials in a row. Send an instruction to go on."

type Passed =
  { outcome: "allowed" | "returned" } | { outcome: "denied"; reason: string; pause?: boolean }

function passedAs({ outcome, text, pause }: ToolResult): Passed {
  if (outcome === "failed") throw new Error(text)
  if (outcome === "denied") return { outcome, reason: text, pause }
  return { outcome: outcome === "done" ? "allowed" : "returned" }
}

/** One `reins ask` or sibling. What it claims is unread again if it closes without confirming. */
export interface ScriptCommand {
  closed: AbortSignal
  claim?: InstructionClaim
}

/** A script drives itself, through commands that this answers. It cannot be interrupted. */
export class ScriptDriver implements AgentDriver {
  private readonly allowance: OutputAllowance
  private readonly waiters = new Set<() => void>()
  private paused = false
  private stopped = false

  constructor(
    private readonly context: RunContext,
    private readonly clock: Clock,
  ) {
    this.allowance = new OutputAllowance(clock.now())
  }

  start(): void {}

  instruct(): void {
    for (const wake of this.waiters) wake()
  }

  async stop(): Promise<void> {
    this.stopped = true
    this.instruct()
  }

  /** False once the script prints more than is kept. */
  transcribe(text: string): boolean {
    const verdict = this.allowance.take(text.length, this.clock.now())
    if (verdict === "drop") return false
    this.context.step({ kind: "output", text: verdict === "keep" ? text : TOO_MUCH_OUTPUT })
    return true
  }

  ask(command: ScriptCommand, action: Action): Promise<ScriptAnswer> {
    return this.throughGate(command, () => {
      if (!this.paused) this.context.working(action.summary)
      return this.context.gate(fromFolder(action, this.context.scene.folder), command.closed)
    })
  }

  show(command: ScriptCommand, display: string | undefined, content: DisplayContent) {
    return this.throughGate(command, async () => {
      const { showOnDisplay } = await import("../../tools/show")
      return passedAs(await showOnDisplay(this.context, display, content, command.closed))
    })
  }

  handOff(command: ScriptCommand, handOff: object) {
    return this.throughGate(command, async () => {
      const { handOffTool } = await import("../../tools/hand-off")
      return passedAs(await handOffTool(this.context).run(handOff, command.closed))
    })
  }

  async inbox(command: ScriptCommand, wait: boolean) {
    for (;;) {
      if (this.stopped) throw new Refusal("agent_stopped", "This run has ended.")
      const instructions = this.claim(command)
      if (instructions.length > 0 || !wait || command.closed.aborted) return instructions
      if (!this.paused) this.context.idle("Waiting for an instruction")
      await this.instructed(command)
      if (!this.paused) this.context.working("Working")
    }
  }

  /** What the command claimed has been printed. */
  confirm({ claim }: ScriptCommand): void {
    claim?.confirm()
    if (this.paused) this.context.working("Working")
    this.paused = false
  }

  release({ claim }: ScriptCommand): void {
    claim?.release()
    if (claim && this.context.hasUnread()) this.instruct()
  }

  private async throughGate(command: ScriptCommand, pass: () => Promise<Passed>) {
    if (this.paused && !this.context.hasUnread()) await this.instructed(command, DURATIONS.request)
    const answer = await pass()
    const { outcome } = answer
    if (outcome === "allowed") {
      this.paused = false
      return { outcome, instructions: [] }
    }
    const instructions = this.claim(command)
    if (answer.outcome !== "denied") return { outcome: "returned" as const, instructions }
    // Without a note, what is unread waits for the next command, as exit status 3.
    const noted = instructions.some(({ kind }) => kind === "note")
    if (!noted) this.release(command)
    if (!noted && answer.pause && !this.paused) {
      this.paused = true
      this.context.endTask("paused", PAUSED)
    }
    return {
      outcome: answer.outcome,
      reason: answer.reason,
      instructions: noted ? instructions : [],
    }
  }

  private claim(command: ScriptCommand) {
    if (command.closed.aborted) return []
    command.claim = this.context.claimInstructions()
    return command.claim.instructions
  }

  /** Ends early with the run or the command, or after `limitMs`. */
  private instructed({ closed }: ScriptCommand, limitMs?: number): Promise<void> {
    if (this.stopped || closed.aborted) return Promise.resolve()
    return new Promise((resolve) => {
      const wake = () => {
        cancelLimit?.()
        this.waiters.delete(wake)
        closed.removeEventListener("abort", wake)
        resolve()
      }
      const cancelLimit = limitMs === undefined ? undefined : this.clock.after(limitMs, wake)
      this.waiters.add(wake)
      closed.addEventListener("abort", wake)
    })
  }
}

/** A script may have changed folder, and its relative paths start where it is now. */
function fromFolder({ cwd, ...action }: Action, folder: string): Action {
  if (cwd === undefined || cwd === folder) return action
  const isPath = action.actionType === "file_write" || action.actionType === "file_delete"
  if (!isPath || /^(\/|~(\/|$)|$)/.test(action.target)) return { ...action, cwd }
  const target = `${cwd}/${action.target}`
  const body = target + action.preview.body.slice(action.target.length)
  return { ...action, target, preview: { ...action.preview, body } }
}
