import { describe } from "./describe"
import type { Edit } from "./edit"
import { firstStale } from "./staleness"
import { StaleChanges, type Author, type HeldChanges } from "./types"

export interface Holding {
  edits: Edit[]
  /** A path that changed while the command ran, so that the command may have seen either version. */
  staleAt?: string
  land(author: Author): Promise<void>
  /** Frees what they waited in, whether or not they landed. */
  release?(): Promise<void>
}

export async function hold({ edits, staleAt, land, release }: Holding): Promise<HeldChanges> {
  let isOpen = true
  const end = () => release?.().catch(() => {})
  const described = await describe(edits, (edit, original) => {
    const { path, before, after, source } = edit
    const earlier = before ? edit : original
    return {
      before: earlier.before?.type === "file" ? earlier.path : null,
      after: after?.type === "file" ? (source ?? edit.from ?? path) : null,
    }
  })
  return {
    ...described,
    isStale: async () => !!(staleAt ?? (await firstStale(edits))),
    async land(author, signal) {
      if (!isOpen) throw new Error("These changes have already landed or been thrown away.")
      isOpen = false
      try {
        signal?.throwIfAborted()
        if (staleAt) throw new StaleChanges(staleAt)
        await land(author)
      } finally {
        void end()
      }
    },
    async discard() {
      if (!isOpen) return
      isOpen = false
      await end()
    },
  }
}

export const holdNothing = () => hold({ edits: [], land: async () => {} })
