import type { Changes, FileChange } from "@reins/protocol"

/** Where to read a change's content. A name that is not UTF-8 is a Buffer. Never a link. */
interface Sides {
  before: string | Buffer | null
  after: string | Buffer | null
}

export interface ChangeList {
  /** Whole, in the protocol's order. Scratch is never listed. */
  readonly list: FileChange[]
  readonly summary: Changes
  /** Null for a path that is not listed. A side is null where there is no file, or none is kept. */
  sides(path: string): Sides | null
}

/** Whose changes they are. An undo belongs to no run. */
export interface Author {
  agentId: string
  runId?: string
  taskId?: string
  callId: string
}

/** Changes that have not touched the real folders. End each with `land` or `discard`. */
export interface HeldChanges extends ChangeList {
  /** Whether a file that they touch has changed meanwhile. */
  isStale(): Promise<boolean>
  /**
   * All or nothing, and once. Rejects with `StaleChanges`, or with the cause in plain words.
   * `signal` ends it until the first of the owner's files is touched.
   */
  land(author: Author, signal?: AbortSignal): Promise<void>
  /** Never rejects, and does nothing after `land`. */
  discard(): Promise<void>
}

export interface UndoPlan {
  id: string
  held: HeldChanges
  left: { path: string; reason: string }[]
}

export class StaleChanges extends Error {
  constructor(readonly path: string) {
    super(`${path} changed after it was previewed, so nothing was done. Look again.`)
  }
}
