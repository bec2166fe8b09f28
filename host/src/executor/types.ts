import type { TrialState } from "@reins/protocol"
import type { CommandPlan } from "@reins/rules"
import type { HeldChanges } from "../changes/types"
import type { Cleared, Work, WorkResult } from "../driver/work"
import type { SandboxCommand } from "../sandbox/types"

/** All that an action may reach. */
export interface Clearance extends Cleared {
  /** How a command is confined. Null: it runs with all that the owner's account can do. */
  confinement: Pick<SandboxCommand, "folders" | "sees" | "namedKeys" | "trial"> | null
  /** A command whose words tell its whole effect, which need not be run to know it. */
  plain?: CommandPlan["plain"]
  /** The hosts that a command names, which are open to it. */
  hosts?: string[]
  /** The key files that a command names. Their values are masked in its output. */
  keyFiles?: string[]
}

export interface Assignment {
  callId: string
  /** The command, for work of that kind. */
  target: string
  work: Work
  clearance: Clearance
  signal: AbortSignal
  connect: SandboxCommand["connect"]
}

/** An action that has run. What it did to files waits in `held`, unless it was unconfined. */
export interface Execution {
  result: WorkResult
  held?: HeldChanges
  /** It did something that no undo reaches, so it is never run a second time. */
  irreversible?: boolean
  /** The end of a failed command's output. Its changes may be half a job. */
  failure?: string
  /** Why a trial does not count. */
  thrownAway?: Extract<TrialState, "too_large" | "needs_network" | "failed">
  ms?: number
}
