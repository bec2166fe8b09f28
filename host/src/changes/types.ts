import type { Changes, FileChange, UndoReport } from "@reins/protocol"

/** Where to read a change's content. A name that is not UTF-8 is a Buffer. Never a link. */
interface Sides {
  before: string | Buffer | null
  after: string | Buffer | null
  /** Why a side that had a file is null, in words for the owner. */
  missing?: string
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

export interface Weighing extends Pick<Author, "agentId" | "taskId"> {
  /** The agent's own, where copies and hard links are looked for too. */
  folder: string
  signal?: AbortSignal
}

/** Changes that have not touched the real folders. End each with `land` or `discard`. */
export interface HeldChanges extends ChangeList {
  /** Whether a file that they touch, or a copy that was shown, has changed meanwhile. */
  isStale(): Promise<boolean>
  /**
   * Marks rewrites and copies in the list. Call it once, before they are judged. Gives notes on what
   * cannot be carried over.
   */
  weigh(weighing: Weighing): Promise<string[]>
  /**
   * Takes out the deletes and rewrites of these files and folders, with what depends on them. What it
   * gives takes over from this.
   */
  without(paths: string[]): Promise<HeldChanges>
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
  left: UndoReport["left"]
  /** It takes back an undo, so the agent's changes are in place again. */
  isRedo: boolean
}

export class StaleChanges extends Error {
  constructor(readonly path: string) {
    super(`${path} changed after it was previewed, so nothing was done. Look again.`)
  }
}
