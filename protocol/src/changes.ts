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
   * `replaced` and `emptied`: a delete whose name stays. `rewritten`: a change that throws away
   * most of what the file held. `mode`, `time` and `tags`: a change that leaves the content alone.
   */
  how: z.enum(["replaced", "emptied", "rewritten", "mode", "time", "tags"]).optional(),
  /** On a deleted file: an identical file that stays, or null if Reins knows of none. */
  copy: pathSchema.nullable().optional(),
  /** On a deleted file without a copy: the new file that it seems to have gone into. */
  into: z.object({ how: z.enum(["converted", "packed"]), path: pathSchema }).optional(),
})
export type FileChange = z.infer<typeof fileChangeSchema>

/** A delete or a rewrite of a file, which the owner can leave out of a request. */
export const isLoss = ({ kind, how, entry }: FileChange) =>
  entry !== "folder" && (kind === "deleted" || how === "rewritten")

/** Tells whether a path is one of these, or lies in one. */
export function liesAmong(places: string[]): (path: string) => boolean {
  const named = new Set(places.map((place) => place.replace(/\/+$/, "")))
  return (path) => {
    for (let end = path.length; end > 0; end = path.lastIndexOf("/", end - 1)) {
      if (named.has(path.slice(0, end))) return true
    }
    return named.has("")
  }
}

/** The first of `except` that neither is nor holds a delete or a rewrite of this list. */
export function firstStray(except: string[], list: FileChange[]): string | undefined {
  const places = new Set([""])
  for (const { path } of list.filter(isLoss)) {
    for (let at = path; !places.has(at); at = at.slice(0, Math.max(0, at.lastIndexOf("/"))))
      places.add(at)
  }
  return except.find((path) => !places.has(path.replace(/\/+$/, "")))
}

const countsSchema = z.object({
  created: countSchema,
  changed: countSchema,
  moved: countSchema,
  deleted: countSchema,
})

export const changesSchema = z.object({
  /** Of files, and always whole. */
  counts: countsSchema,
  /**
   * The start of the whole list, which is ordered by `CHANGE_KINDS` and then by folder. Within
   * their kinds, deletes without a copy and rewrites come first.
   */
  items: z.array(fileChangeSchema).max(LIMITS.listedChanges),
  /** The length of the whole list, folders included. */
  total: countSchema,
  /** How many folders the moved files go into. */
  intoFolders: countSchema,
  deletedBytes: countSchema,
  /** How many of the changed files are rewrites. Absent for none. */
  rewritten: countSchema.optional(),
  /** How many of the deleted files have a `copy`. Absent for none. */
  copied: countSchema.optional(),
  /** How many of the deleted files have an `into` of each kind. Absent for none. */
  converted: countSchema.optional(),
  packed: countSchema.optional(),
})
export type Changes = z.infer<typeof changesSchema>

/** One call, which for a request is the request's id, or every call of one task or run. */
const changeScopeSchema = z
  .object({
    callId: idSchema.optional(),
    taskId: idSchema.optional(),
    runId: idSchema.optional(),
    /** Stands for the changes that this previewed undo of the scope would make. */
    planId: idSchema.optional(),
  })
  .refine(
    ({ callId, taskId, runId }) => [callId, taskId, runId].filter(Boolean).length === 1,
    "Give one of callId, taskId and runId",
  )
export type ChangeScope = z.infer<typeof changeScopeSchema>

/** A query gives one path as text, and several by repeating the name. */
const pathsSchema = z.preprocess(
  (given) => (typeof given === "string" ? [given] : given),
  z.array(pathSchema).min(1).max(LIMITS.pageItems),
)

/** With `paths`, only those files and folders. With `planId`, only if the plan is still that one. */
export const undoScopeSchema = changeScopeSchema.and(z.object({ paths: pathsSchema.optional() }))
export type UndoScope = z.infer<typeof undoScopeSchema>

export const changePageQuerySchema = changeScopeSchema.and(pageQuerySchema)
export const changeQuerySchema = changeScopeSchema.and(
  /** With `side`, the file as it was, and not its change. */
  z.object({ path: pathSchema, side: z.literal("before").optional() }),
)

export const namingQuerySchema = z.object({ search: z.string().min(1).max(LIMITS.searchChars) })

/** What one change looks like, held back or landed. */
export type ChangeDetail =
  | { kind: "diff"; body: string }
  /** Of a workbook, such as "Budget, C4: 60.10 → 67.15". A label is the cell's row and column heading. */
  | { kind: "cells"; cells: { text: string; label?: string }[]; more: number }
  /** `before` is the other picture that it takes the place of. */
  | { kind: "picture"; dataUri: string; before?: string }
  /** Says why there is nothing to show. */
  | { kind: "none"; reason: string }

/** What an undo will do, or has done. */
export interface UndoReport {
  /** The same for as long as the undo would do the same. */
  planId: string
  /** The changes that the undo itself makes. */
  changes: Changes
  /** The first of what it leaves alone. A `lost` file is gone, and cannot be brought back. */
  left: { path: string; reason: string; lost?: boolean }[]
  leftCount: number
  /** How many of those are lost. Absent for none. */
  lostCount?: number
  /** Calls in the scope that did something that no undo reaches, such as a purchase. */
  irreversible: string[]
  /** Once done, and if it changed anything: undo this call to undo the undo. */
  callId?: string
}

/** `search` is a part of a name or folder, in any case. */
export const keptQuerySchema = pageQuerySchema.extend({
  search: z.string().max(LIMITS.searchChars).optional(),
})

/** A file as it was before a call deleted or changed it. */
export interface KeptFile {
  path: string
  callId: string
  bytes: number
  at: string
}

/** Deleted and replaced files that the computer keeps for undo. */
export interface KeptFiles {
  bytes: number
  files: number
  /** When lack of space last removed some before their 30 days. */
  expiredEarlyAt: string | null
}
