// Whose each file is that an agent has put somewhere. One that it made is its own, until someone else
// changes it, or a file of the owner's goes that it may have been made from.
import { basename, extname } from "node:path"
import { digestOf } from "./content"
import { continues, deletesFile, movedAwayIn, type Step } from "./edit"
import { entryAt, isFolder, type Entry } from "./entry"
import { shownName } from "./names"
import { orNull } from "../paths/real-location"
import { breathe } from "./pace"
import type { Records } from "./records"
import type { Author } from "./types"

const PROGRAMS_RECORD =
  /\/(\.(git|hg|svn|npm|venv|\w*cache)|__pycache__|node_modules|site-packages)\/|(\.(lock|lck|pid|pyc|cache)|[-.]lock\.(json|yaml)|\/(\.DS_Store|Thumbs\.db|\.~lock\..*#))$/
const PLAIN_TEXT = /^(|\.(txt|md|csv|tsv|json|log|html|py|sh|js|pl|ics|xml|ya?ml))$/
const ARCHIVE = /\.(zip|tar|tgz|gz|bz2|xz|zst|7z|rar)$/i

/** Takes a path within a granted folder, with its leading slash. */
export const isProgramsRecord = (path: string) => PROGRAMS_RECORD.test(path)

/** A file of the owner's that a landing took away. */
export interface Loss extends Pick<Entry, "size" | "mtime"> {
  path: string
  landingId: string
}

interface Row {
  path: string
  size: number | null
  mtime: number | null
  digest: string | null
  isOwn: number
  /** The task that last changed its content, and where the version from before that task is kept. */
  taskId: string | null
  firstSlot: string | null
  /** A `Loss`, as JSON. */
  standsFor: string | null
}

const COLUMNS = `path, size, mtime, digest, is_own AS isOwn, task_id AS taskId,
  first_slot AS firstSlot, stands_for AS standsFor`

const ROW_AT = `SELECT ${COLUMNS} FROM written WHERE agent_id = ? AND path = ?`

const stemOf = (path: string) =>
  basename(path)
    .toLowerCase()
    .split(/(?<=.)\./)[0]!
const endingOf = (path: string) => extname(path).toLowerCase()

export class Provenance {
  constructor(private readonly records: Records) {}

  hasWritten(agentId: string, path: string): boolean {
    return !!this.rowOf(agentId, path)
  }

  authorOf(path: string): string | undefined {
    const now = orNull(() => entryAt(path))
    const sql =
      "SELECT agent_id FROM written WHERE path = ? AND size = ? AND mtime = ? ORDER BY at DESC"
    return now
      ? (this.records.sql(sql).pluck().get(path, now.size, now.mtime) as string)
      : undefined
  }

  async isAgentsOwn(agentId: string, path: string, now: Entry, signal?: AbortSignal) {
    const { isOwn, digest } = this.rowOf(agentId, path, now) ?? {}
    return !!isOwn && !!digest && digest === (await digestOf(path, now, signal, digest))
  }

  /** Where the file is kept as this task found it, if only the task has changed it since. */
  slotAtStartOf(agentId: string, taskId: string | undefined, path: string, now: Entry) {
    const row = this.rowOf(agentId, path, now)
    return row?.taskId === (taskId ?? null) ? row.firstSlot : null
  }

  standsFor(agentId: string, path: string): Loss | undefined {
    const loss = this.rowOf(agentId, path)?.standsFor
    return loss ? (JSON.parse(loss) as Loss) : undefined
  }

  async record(author: Author, landingId: string, steps: Step[], at: number): Promise<void> {
    const { agentId, taskId = null } = author
    const movedAway = movedAwayIn(steps)
    const { records } = this
    // The steps of one landing happen at once, so what moves is read before anything is written.
    const moving = new Map<string, Row>()
    await records.inBatches(movedAway.size > 0 ? steps : [], ({ path, before }) => {
      const row = movedAway.has(path) && this.rowOf(agentId, path, before!)
      if (row) moving.set(path, row)
    })
    const forget = records.sql("DELETE FROM written WHERE agent_id = ? AND path = ?")
    const remember = records.sql(
      `INSERT OR REPLACE INTO written
         (agent_id, at, path, size, mtime, digest, is_own, task_id, first_slot, stands_for)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    )
    const losses: Step[] = []
    await records.inBatches(steps, (step) => {
      const { path, before, after, from, source, keptBy, isRewrite } = step
      const stays = continues(step, movedAway)
      const here = before && !movedAway.has(path) ? this.rowOf(agentId, path, before) : undefined
      const isLost = (isRewrite || deletesFile(step, movedAway)) && before!.size > 0
      if (isLost && !here?.isOwn) losses.push(step)
      if (!after || isFolder(after)) return before && forget.run(agentId, shownName(path))

      const row = from ? moving.get(from) : stays ? here : undefined
      const { size, mtime } = after.isUntimed ? (entryAt(path) ?? after) : after
      const isOwn = keptBy ? 0 : from || stays ? (row?.isOwn ?? 0) : 1
      const earlierInTask = row?.taskId === taskId ? row.firstSlot : null
      const [changedIn, firstSlot] = source
        ? [taskId, isRewrite === false ? (earlierInTask ?? step.slot) : null]
        : [row?.taskId, row?.firstSlot]
      const digest = after.digest ?? row?.digest
      const facts = [size, mtime, digest, isOwn, changedIn, firstSlot, row?.standsFor]
      remember.run(agentId, at, shownName(path), facts)
    })
    const byAgent = author.runId ? losses.filter(({ path }) => !isProgramsRecord(path)) : []
    if (byAgent.length > 0) await this.bequeath(author, landingId, byAgent, steps)
  }

  /** Forgets the files that have gone, among those not looked at since `before`. */
  async prune(before: number, now: number): Promise<void> {
    const { records } = this
    const old = records.sql("SELECT agent_id, path FROM written WHERE at < ? LIMIT 10000").raw()
    const where = "WHERE agent_id = ? AND path = ?"
    await records.inBatches(old.all(before) as [string, string][], (key) =>
      orNull(() => entryAt(key[1]))
        ? records.sql(`UPDATE written SET at = ? ${where}`).run(now, key)
        : records.sql(`DELETE FROM written ${where}`).run(key),
    )
  }

  /** Gives the owner each of the agent's files that may be what became of a lost one. */
  private async bequeath(author: Author, landingId: string, losses: Step[], steps: Step[]) {
    const { agentId, taskId = null } = author
    const { records } = this
    const own = records
      .sql(`SELECT ${COLUMNS} FROM written WHERE agent_id = ? AND is_own`)
      .all(agentId) as Row[]
    const byCopy = new Map<string, Step>()
    const byStem = new Map<string, Step>()
    const smallest = new Map<string, Step>()
    let anyLoss: Step | undefined
    for (const loss of own.length > 0 ? losses : []) {
      await breathe()
      if (loss.copy) byCopy.set(shownName(loss.copy), loss)
      if (loss.copy) continue
      byStem.set(stemOf(loss.path), (anyLoss = loss))
      const least = smallest.get(endingOf(loss.path))?.before!.size ?? Infinity
      if (loss.before!.size < least) smallest.set(endingOf(loss.path), loss)
    }
    const writtenNow = new Set(
      steps.filter(({ source }) => source).map(({ path }) => shownName(path)),
    )
    const sourceOf = ({ path, size, taskId: madeIn }: Row) => {
      const named = byCopy.get(path) ?? byStem.get(stemOf(path))
      if (named || writtenNow.has(path) || ARCHIVE.test(path)) return named ?? anyLoss
      if (madeIn !== taskId) return undefined
      const ofItsKind = smallest.get(endingOf(path))
      if (ofItsKind && ofItsKind.before!.size <= size!) return ofItsKind
      return PLAIN_TEXT.test(endingOf(path)) ? undefined : anyLoss
    }
    await records.inBatches(own, (row) => {
      const source = sourceOf(row)
      if (!source) return
      const { size, mtime } = source.before!
      const loss: Loss = { path: source.path, size, mtime, landingId }
      records
        .sql("UPDATE written SET is_own = 0, stands_for = ? WHERE agent_id = ? AND path = ?")
        .run(JSON.stringify(loss), agentId, row.path)
    })
  }

  /** With `now`, only if nobody else has changed the file. */
  private rowOf(agentId: string, path: string, now?: Entry): Row | undefined {
    const row = this.records.sql(ROW_AT).get(agentId, shownName(path)) as Row | undefined
    return !now || isAsIn(row, now) ? row : undefined
  }
}

const isAsIn = (row: Row | undefined, { size, mtime }: Entry) =>
  row?.size === size && row.mtime === mtime
