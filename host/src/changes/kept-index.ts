// Each file that a landing put aside, by the path that it had.
import { isoTime, type KeptFile } from "@reins/protocol"
import { orNull } from "../paths/real-location"
import { entryAt, type Entry } from "./entry"
import { shownName } from "./names"
import { breathe } from "./pace"
import { keptAt } from "./packed"
import type { Records } from "./records"

export interface KeptRow {
  landingId: string
  agentId: string
  path: string
  slot: string
  size: number
}

const ROWS = `SELECT kept.rowid AS position, landing_id AS landingId, agent_id AS agentId, path, slot, size,
  call_id AS callId, at FROM kept CROSS JOIN landings ON id = landing_id WHERE state = 'landed'`

export class KeptIndex {
  constructor(private readonly records: Records) {}

  /** Newest first. `search` is plain text in any letter case. */
  async items(agentId: string, search: string, cursor: string | undefined, limit: number) {
    const start = Number(cursor ?? Number.MAX_SAFE_INTEGER)
    const wanted = search.normalize().toLowerCase()
    const page = this.records.sql(
      `${ROWS} AND agent_id = ? AND kept.rowid < ? ORDER BY kept.rowid DESC LIMIT 500`,
    )
    type Row = KeptRow & { position: number; callId: string; at: number }
    const items: KeptFile[] = []
    for (let rows, next = start; (rows = page.all(agentId, next) as Row[]).length > 0;) {
      await breathe()
      for (const { position, path, slot, size, callId, at } of rows) {
        if (path.normalize().toLowerCase().includes(wanted) && keptAt(slot)) {
          if (items.length === limit) return { items, next: String(next) }
          items.push({ path, callId, bytes: size, at: isoTime(at) })
        }
        next = position
      }
    }
    return { items, next: null }
  }

  /** Where a version of a file is kept, whichever landing replaced it. */
  find(path: string, { size, mtime }: Entry): string | undefined {
    return this.slots("size = ? AND mtime = ?", path, size, mtime).find((slot) =>
      orNull(() => entryAt(slot)),
    )
  }

  /** Where the latest version of a file is kept that is older than the one in `slot`. */
  earlier(path: string, slot: string): string | undefined {
    return this.slots("slot <> ?", path, slot).map(keptAt).find(Boolean)
  }

  /** Old versions of files whose content lives on, oldest first. */
  spare(): KeptRow[] {
    return this.records.sql(`${ROWS} AND is_spare ORDER BY kept.rowid`).all() as KeptRow[]
  }

  /** It takes that much less space now. */
  shrank(landingId: string, slot: string, bytes: number): void {
    this.records
      .sql("UPDATE kept SET saved = ? WHERE landing_id = ? AND slot = ?")
      .run(bytes, landingId, slot)
    this.records.keepsLess(landingId, { files: 0, bytes })
  }

  remove({ landingId, slot }: KeptRow): void {
    const bytes = this.records
      .sql("DELETE FROM kept WHERE landing_id = ? AND slot = ? RETURNING size - saved")
      .pluck()
      .get(landingId, slot) as number
    this.records.keepsLess(landingId, { files: 1, bytes })
  }

  private slots(condition: string, path: string, ...values: unknown[]): string[] {
    return this.records
      .sql(`SELECT slot FROM kept WHERE path = ? AND ${condition} ORDER BY rowid DESC LIMIT 20`)
      .pluck()
      .all(shownName(path), values) as string[]
  }
}
