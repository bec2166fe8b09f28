import type { Corrections } from "@reins/protocol"

export interface WorkResult {
  /** For the model. It says why when the call did not run. */
  text: string
  outcome: "done" | "failed" | "denied" | "returned"
}

interface FileWork {
  /** What the model is told once it has landed. */
  report: string
  /** Throws if the files are no longer as they were previewed. */
  check(): void
}

export interface Cleared {
  /** The DNS answers that a network call was judged on. */
  addresses: string[]
  /** What the owner changed as they allowed it. */
  corrections?: Corrections
}

/** What Reins does for an action, once that is allowed. Paths are real ones. */
export type Work =
  /** Runs the action's target in bash. */
  | { kind: "command" }
  | (FileWork & { kind: "write"; path: string; bytes: Buffer })
  | (FileWork & { kind: "delete"; paths: string[] })
  /** Anything else. With `reads` it only reads that path; otherwise no undo reaches it. */
  | { kind: "call"; reads?: string; perform(granted: Cleared): Promise<WorkResult> }

/** Begins the result of a call that was begun and not seen to its end. */
export const CUT_OFF = "Cut off:"
export const NOT_RUN = "Not run:"
