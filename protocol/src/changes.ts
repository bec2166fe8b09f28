import { z } from "zod"
import { countSchema, idSchema, pathSchema } from "./fields"
import { LIMITS } from "./limits"
import { pageQuerySchema } from "./pages"

export const CHANGE_KINDS = ["deleted", "changed", "moved", "created"] as const
export type ChangeKind = (typeof CHANGE_KINDS)[number]

/** One file, link or folder that a call created, changed, moved or deleted. Paths are real ones. */
export const fileChangeSchema = z.object({
  kind: z.enum(CHANGE_KINDS),
  path: pathSchema,
  /** Where a moved one was. */
  from: pathSchema.optional(),
  /** Its size; for a delete, the size of what is lost. */
  bytes: countSchema,
  /** Absent for a file. A link counts as a file, and a folder is listed and not counted. */
  entry: z.enum(["folder", "link"]).optional(),
  /**
   * `replaced` and `emptied`: a delete whose name stays. `mode` and `time`: a change that leaves the
   * content alone.
   */
  how: z.enum(["replaced", "emptied", "mode", "time"]).optional(),
})
export type FileChange = z.infer<typeof fileChangeSchema>

const countsSchema = z.object({
  created: countSchema,
  changed: countSchema,
  moved: countSchema,
  deleted: countSchema,
})

export const changesSchema = z.object({
  /** Of files, and always whole. */
  counts: countsSchema,
  /** The start of the whole list, which is ordered by `CHANGE_KINDS` and then by folder. */
  items: z.array(fileChangeSchema).max(LIMITS.listedChanges),
  /** The length of the whole list, folders included. */
  total: countSchema,
  /** How many folders the moved files go into. */
  intoFolders: countSchema,
  deletedBytes: countSchema,
})
export type Changes = z.infer<typeof changesSchema>

/** One call, which for a request is the request's id, or every call of one run. */
export const changeScopeSchema = z
  .object({ callId: idSchema.optional(), runId: idSchema.optional() })
  .refine(({ callId, runId }) => !callId !== !runId, "Give a callId or a runId")
export type ChangeScope = z.infer<typeof changeScopeSchema>

export const changePageQuerySchema = changeScopeSchema.and(pageQuerySchema)
export const changeQuerySchema = changeScopeSchema.and(z.object({ path: pathSchema }))

/** What one change looks like, held back or landed. */
export type ChangeDetail =
  | { kind: "diff"; body: string }
  | { kind: "picture"; dataUri: string }
  /** Says why there is nothing to show. */
  | { kind: "none"; reason: string }

/** What an undo will do, or has done. */
export interface UndoReport {
  /** The changes that the undo itself makes. */
  changes: Changes
  /** The first of what it leaves alone. */
  left: { path: string; reason: string }[]
  leftCount: number
  /** Calls in the scope that did something that no undo reaches, such as a purchase. */
  irreversible: string[]
  /** Once done, and if it changed anything: undo this call to undo the undo. */
  callId?: string
}

/** Deleted and replaced files that the computer keeps for undo. */
export interface KeptFiles {
  bytes: number
  files: number
  /** When lack of space last removed some before their 30 days. */
  expiredEarlyAt: string | null
}
