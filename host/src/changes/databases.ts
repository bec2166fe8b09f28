// A SQLite database and its journal files are one thing. Even reading one rewrites all three, since
// the last program to close it folds the log into it, and in the sandbox each command is the last.
import { lstatSync } from "node:fs"
import { orNull } from "../paths/real-location"
import { reading, type Content } from "./content"
import { byPath, type Edit } from "./edit"
import { entryAt } from "./entry"
import { onDisk } from "./names"
import { breathe } from "./pace"

const MARK = "SQLite format 3\0"
const JOURNALS = ["-wal", "-shm", "-journal"]
const LOG_HEADER = 32
const FRAME_HEADER = 24

export const isDatabase = (content: Content) =>
  content.slice(0, MARK.length).toString("latin1") === MARK

const journalsOf = (database: string) => JOURNALS.map((ending) => database + ending)

/** Whether a journal that these edits leave alone holds some of the database's content. */
export const hasOtherJournal = async (database: string, isEdited: (path: string) => boolean) =>
  [`${database}-wal`, `${database}-journal`].some(
    (path) => !isEdited(path) && orNull(() => entryAt(path))?.size,
  ) && reading(database, isDatabase).catch(() => false)

interface Reading {
  /** Whether a file changed while the command ran. */
  changedMeanwhile(edit: Edit): boolean
  /** The sources are an overlay's, which copies a file as soon as it is opened. */
  isOverlay: boolean
  signal: AbortSignal
}

/** Drops the edits of databases that were only read, and ties the others' journals to them. */
export async function settleDatabases(edits: Edit[], how: Reading): Promise<Edit[]> {
  const suspects = new Set<string>()
  for (const edit of edits) {
    const ending = JOURNALS.find((one) => edit.path.endsWith(one))
    if (ending) suspects.add(edit.path.slice(0, -ending.length))
    else if (edit.source && how.changedMeanwhile(edit)) suspects.add(edit.path)
  }
  if (suspects.size === 0) return edits
  const all = byPath(edits)
  const dropped = new Set<Edit | undefined>()
  for (const path of suspects) {
    const main = all.get(path)
    const journals = journalsOf(path).flatMap((journal) => all.get(journal) ?? [])
    // Journals that go from a database which was never opened are plainly deleted.
    const isOpened = main ? main.after?.type === "file" : journals.every(({ after }) => after)
    if (!isOpened || !(await reading(path, isDatabase).catch(() => false))) continue
    if (await wasOnlyRead(path, all, how).catch(() => false)) {
      for (const edit of [main, ...journals]) dropped.add(edit)
    } else if (main?.rewritten) for (const journal of journals) journal.partOf = path
  }
  how.signal.throwIfAborted()
  return edits.filter((edit) => !dropped.has(edit))
}

async function wasOnlyRead(path: string, all: Map<string, Edit>, how: Reading): Promise<boolean> {
  const [main, log] = [all.get(path), all.get(`${path}-wal`)]
  if (main && main.before!.mode !== main.after!.mode) return false
  if (all.get(`${path}-journal`)?.after?.size) return false
  if (main?.source && !log && how.isOverlay && how.changedMeanwhile(main)) {
    const { mtimeMs, birthtimeMs } = lstatSync(onDisk(main.source))
    if (mtimeMs < birthtimeMs) return true
  }
  const realLog = entryAt(`${path}-wal`) ? `${path}-wal` : undefined
  const newLog = log ? (log.after ? (log.source ?? realLog) : undefined) : realLog
  return withLog(path, realLog, (real) =>
    withLog(main?.source ?? path, newLog, (made) =>
      wasOnceSo(real, made, !!log && how.changedMeanwhile(log), how.signal),
    ),
  )
}

interface Database {
  file: Content
  log?: Content
}

function withLog<Result>(
  path: string,
  logPath: string | undefined,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  return reading(path, (file) =>
    logPath ? reading(logPath, (log) => work({ file, log })) : work({ file }),
  )
}

/** Each commit in a log: where its pages are, by number, and how many the database then has. */
function* commitsIn(log: Content | undefined, pageBytes: number) {
  const salt = log?.slice(16, 8)
  let pages = new Map<number, number>()
  for (let at = LOG_HEADER; log && at + FRAME_HEADER + pageBytes <= log.size;) {
    const header = log.slice(at, FRAME_HEADER)
    if (!header.subarray(8, 16).equals(salt!)) return
    pages.set(header.readUInt32BE(0), at + FRAME_HEADER)
    at += FRAME_HEADER + pageBytes
    if (header.readUInt32BE(4) === 0) continue
    yield { pages, count: header.readUInt32BE(4) }
    pages = new Map()
  }
}

/** Whether `made` holds what `real` does, or, if `real` has `movedOn`, what it held at some commit. */
async function wasOnceSo(real: Database, made: Database, movedOn: boolean, signal: AbortSignal) {
  const stated = real.file.slice(16, 2).readUInt16BE()
  const pageBytes = stated === 1 ? 2 ** 16 : stated
  const pageIn = (file: Content, page: number) => file.slice((page - 1) * pageBytes, pageBytes)
  const logged = new Map<number, number>()
  let count = made.file.size / pageBytes
  for (const commit of commitsIn(made.log, pageBytes)) {
    for (const [page, at] of commit.pages) logged.set(page, at)
    count = commit.count
  }
  const madePage = (page: number) =>
    logged.has(page) ? made.log!.slice(logged.get(page)!, pageBytes) : pageIn(made.file, page)

  const differing = new Set<number>()
  for (let page = 1; page <= count; page++) {
    await breathe(signal)
    if (!madePage(page).equals(pageIn(real.file, page))) differing.add(page)
  }
  let isSo = differing.size === 0 && count === real.file.size / pageBytes
  for (const commit of commitsIn(real.log, pageBytes)) {
    if (isSo && movedOn) return true
    await breathe(signal)
    for (const [page, at] of commit.pages) {
      if (page > count || madePage(page).equals(real.log!.slice(at, pageBytes)))
        differing.delete(page)
      else differing.add(page)
    }
    isSo = differing.size === 0 && count === commit.count
  }
  return isSo
}
