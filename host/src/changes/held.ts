import { firstLostCopy, type Witnesses } from "./copies"
import { describe } from "./describe"
import type { Edit } from "./edit"
import { leaveOut } from "./leave-out"
import { FileInUse, writersOf } from "./open-files"
import { firstStale } from "./staleness"
import { markSuccessors } from "./successors"
import { StaleChanges, type Author, type HeldChanges, type Weighing } from "./types"

export interface Holding {
  edits: Edit[]
  /** A path that changed while the command ran, so that the command may have seen either version. */
  staleAt?: string
  weigh?(edits: Edit[], weighing: Weighing): Promise<{ witnesses: Witnesses; notes: string[] }>
  land(order: LandingOrder): Promise<void>
  /** Frees what they waited in, whether or not they landed. */
  release?(): Promise<void>
}

export interface LandingOrder {
  edits: Edit[]
  author: Author
  /** The first path that is no longer as it was shown. */
  findStale(): Promise<string | undefined>
  signal?: AbortSignal
}

const ENDED = "These changes have already landed or been thrown away."

/** Declared out here, since a closure would keep all the edits in memory until a long release ended. */
const ignore = () => {}

const describeHeld = (edits: Edit[]) =>
  describe(edits, (edit, original) => {
    const { path, before, after, source } = edit
    const earlier = before ? edit : original
    return {
      before: earlier.before?.type === "file" ? earlier.path : null,
      after: after?.type === "file" ? (source ?? edit.from ?? path) : null,
    }
  })

export async function hold(
  holding: Holding,
  witnesses: Witnesses = new Map(),
): Promise<HeldChanges> {
  const { edits, staleAt, weigh, land, release } = holding
  let isOpen = true
  const end = () => release?.().catch(ignore)
  const findStale = async (signal?: AbortSignal) =>
    (await firstStale(edits, signal)) ?? (await firstLostCopy(edits, witnesses))
  const held: HeldChanges = {
    ...(await describeHeld(edits)),
    isStale: async () => !!(staleAt ?? (await findStale())),
    async weigh(weighing) {
      if (!weigh || edits.length === 0) return []
      const weight = await weigh(edits, weighing)
      witnesses = weight.witnesses
      if (edits.some(({ isRewrite, copy, linkOf }) => isRewrite || linkOf || copy !== undefined)) {
        Object.assign(held, await describeHeld(edits))
      }
      await markSuccessors(held, weighing.signal)
      return weight.notes
    },
    async without(paths) {
      if (!isOpen) throw new Error(ENDED)
      const rest = await hold({ ...holding, edits: leaveOut(edits, paths) }, witnesses)
      await markSuccessors(rest)
      isOpen = false
      return rest
    },
    async land(author, signal) {
      if (!isOpen) throw new Error(ENDED)
      isOpen = false
      try {
        signal?.throwIfAborted()
        if (staleAt) {
          // Running it again would only meet that program's next write.
          const writer = (await writersOf([staleAt])).get(staleAt)
          throw writer && !writer.onlyAppends
            ? new FileInUse(staleAt, writer)
            : new StaleChanges(staleAt)
        }
        const landing = held.list.length > 0 ? edits : []
        await land({ edits: landing, author, findStale: () => findStale(signal), signal })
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
  return held
}

export const holdNothing = () => hold({ edits: [], land: async () => {} })
