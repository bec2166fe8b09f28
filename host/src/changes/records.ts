import { join } from "node:path"
import { openDatabase, scrub } from "@reins/disk"
import type { ChangeScope, KeptFiles } from "@reins/protocol"
import type { Database, Statement } from "better-sqlite3"
import { flush } from "./content"
import type { Step } from "./edit"
import { shownName } from "./names"
import { breathe } from "./pace"
import type { Landing } from "./stage"
import type { Author } from "./types"

const MIGRATIONS = [
  `CREATE TABLE landings (
     seq INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     agent_id TEXT NOT NULL,
     run_id TEXT,
     call_id TEXT NOT NULL,
     at INTEGER NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('staging', 'applying', 'landed')),
     is_undo INTEGER NOT NULL,
     folders TEXT NOT NULL,
     kept_files INTEGER NOT NULL DEFAULT 0,
     kept_bytes INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX landings_by_call ON landings (agent_id, call_id);
   CREATE INDEX landings_by_run ON landings (agent_id, run_id);
   CREATE INDEX landings_with_folders ON landings (at) WHERE folders <> '[]';
   CREATE TABLE steps (
     landing_id TEXT NOT NULL REFERENCES landings (id) ON DELETE CASCADE,
     piece INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (landing_id, piece)
   );
   CREATE TABLE written (
     agent_id TEXT NOT NULL,
     path TEXT NOT NULL,
     PRIMARY KEY (agent_id, path)
   ) WITHOUT ROWID;
   CREATE TABLE early_expiries (agent_id TEXT PRIMARY KEY, at TEXT NOT NULL);`,
  `ALTER TABLE landings ADD COLUMN task_id TEXT;
   CREATE INDEX landings_by_task ON landings (agent_id, task_id);
   ALTER TABLE written ADD COLUMN at INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE written ADD COLUMN size INTEGER;
   ALTER TABLE written ADD COLUMN mtime INTEGER;
   ALTER TABLE written ADD COLUMN digest TEXT;
   ALTER TABLE written ADD COLUMN is_own INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE written ADD COLUMN task_id TEXT;
   ALTER TABLE written ADD COLUMN first_slot TEXT;
   ALTER TABLE written ADD COLUMN stands_for TEXT;
   CREATE INDEX written_by_path ON written (path);
   CREATE TABLE kept (
     landing_id TEXT NOT NULL REFERENCES landings (id) ON DELETE CASCADE,
     slot TEXT NOT NULL,
     path TEXT NOT NULL,
     size INTEGER NOT NULL,
     mtime INTEGER NOT NULL,
     is_spare INTEGER NOT NULL DEFAULT 0,
     saved INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX kept_by_landing ON kept (landing_id);
   CREATE INDEX kept_by_path ON kept (path);
   INSERT INTO kept (landing_id, slot, path, size, mtime)
     SELECT landings.id, value ->> 'slot', value ->> 'path', value ->> '$.before.size',
       value ->> '$.before.mtime'
     FROM landings JOIN steps ON landing_id = landings.id, json_each(steps.json)
     WHERE kept_files > 0 AND value ->> 'slot' IS NOT NULL AND value ->> '$.before.type' <> 'folder'
     ORDER BY seq, piece;`,
]

const STEPS_A_PIECE = 250

export interface LandingRecord {
  id: string
  agentId: string
  at: number
  state: "staging" | "applying" | "landed"
  /** Those that still exist. */
  folders: string[]
}

export type Usage = Pick<KeptFiles, "files" | "bytes">

/** Every landing, as the journal that a crash is mended from and as the history that undo reads. */
export class Records {
  private readonly database: Database
  private readonly statements = new Map<string, Statement>()

  constructor(stateFolder: string) {
    this.database = openDatabase(join(stateFolder, "changes.db"), { migrations: MIGRATIONS })
    this.database.pragma("synchronous = NORMAL")
  }

  begin({ id, folders }: Landing, author: Author, undoDepth: number, at: number): void {
    this.sql(
      `INSERT INTO landings (id, agent_id, run_id, task_id, call_id, at, state, is_undo, folders)
       VALUES (?, ?, ?, ?, ?, ?, 'staging', ?, ?)`,
    ).run(
      id,
      author.agentId,
      author.runId ?? null,
      author.taskId ?? null,
      author.callId,
      at,
      undoDepth,
      JSON.stringify(folders),
    )
  }

  /** From here on a crash is rolled back. A landing's place in history is fixed here too. */
  async applying({ id, steps }: Landing, kept: Step[], signal?: AbortSignal): Promise<void> {
    for (let start = 0; start < steps.length; start += STEPS_A_PIECE) {
      await breathe(signal)
      const json = JSON.stringify(steps.slice(start, start + STEPS_A_PIECE))
      this.sql("INSERT INTO steps VALUES (?, ?, ?)").run(id, start, json)
    }
    const keep = this.sql("INSERT INTO kept VALUES (?, ?, ?, ?, ?, ?, 0)")
    await this.inBatches(kept, ({ slot, path, before, isRewrite, partOf }) => {
      signal?.throwIfAborted()
      if (!partOf)
        keep.run(id, slot, shownName(path), before!.size, before!.mtime, +(isRewrite === false))
    })
    this.sql(
      "UPDATE landings SET state = 'applying', seq = (SELECT max(seq) + 1 FROM landings) WHERE id = ?",
    ).run(id)
    await this.flush()
  }

  /** `usage` is what each landing now keeps more or less: an undo takes from earlier ones. */
  landed(id: string, usage: Map<string, Usage>): void {
    this.database.transaction(() => {
      this.sql("UPDATE landings SET state = 'landed' WHERE id = ?").run(id)
      for (const [keeper, { files, bytes }] of usage) {
        this.keepsLess(keeper, { files: -files, bytes: -bytes })
      }
    })()
  }

  keepsLess(id: string, { files, bytes }: Usage): void {
    this.sql(
      "UPDATE landings SET kept_files = kept_files - ?, kept_bytes = kept_bytes - ? WHERE id = ?",
    ).run(files, bytes, id)
  }

  keepsNothing(id: string): void {
    const sql = "UPDATE landings SET folders = '[]', kept_files = 0, kept_bytes = 0 WHERE id = ?"
    this.sql(sql).run(id)
    this.sql("DELETE FROM kept WHERE landing_id = ?").run(id)
  }

  /** Whether it has let go of all that it put aside. */
  hasExpired(id: string): boolean {
    return !this.sql("SELECT 1 FROM landings WHERE id = ? AND folders <> '[]'").get(id)
  }

  /** Forgets the landings from before a time. */
  async prune(before: number): Promise<void> {
    const old = this.sql("SELECT id FROM landings WHERE at < ? AND folders = '[]'").pluck()
    for (const id of old.all(before) as string[]) {
      await breathe()
      this.remove(id)
    }
  }

  remove(id: string): void {
    this.sql("DELETE FROM landings WHERE id = ?").run(id)
  }

  eraseAgent(agentId: string): void {
    this.database.transaction(() => {
      for (const table of ["landings", "written", "early_expiries"]) {
        this.sql(`DELETE FROM ${table} WHERE agent_id = ?`).run(agentId)
      }
    })()
    scrub(this.database)
  }

  /** Those that have not ended or that keep files, oldest first. */
  withFolders(): LandingRecord[] {
    const rows = this.sql(
      `SELECT id, agent_id AS agentId, at, state, folders FROM landings
       WHERE folders <> '[]' ORDER BY at, seq`,
    ).all() as (Omit<LandingRecord, "folders"> & { folders: string })[]
    return rows.map((row) => ({ ...row, folders: JSON.parse(row.folders) as string[] }))
  }

  /** Ids, oldest first. */
  inScope(agentId: string, { callId, taskId, runId }: ChangeScope): string[] {
    const column = callId ? "call_id" : taskId ? "task_id" : "run_id"
    return this.ids(`${column} = ?`, agentId, callId ?? taskId ?? runId)
  }

  /** 0 for an agent's own landing, 1 for an undo, 2 for the undo of one, and so on. */
  undoDepthOf(id: string): number {
    return this.sql("SELECT is_undo FROM landings WHERE id = ?").pluck().get(id) as number
  }

  undosThatKeepFiles(agentId: string): string[] {
    return this.ids("is_undo AND kept_files > 0", agentId)
  }

  async stepsOf(id: string): Promise<Step[]> {
    const steps: Step[] = []
    const pieceAt = this.sql("SELECT json FROM steps WHERE landing_id = ? AND piece = ?").pluck()
    for (let json; (json = pieceAt.get(id, steps.length)); await breathe()) {
      steps.push(...(JSON.parse(json as string) as Step[]))
    }
    return steps
  }

  /** All that an agent has landed as lists of steps in JSON, newest first. */
  *piecesOf(agentId: string): Generator<{ callId: string; json: string }> {
    const pieceAt = this.sql(
      `SELECT call_id AS callId, json FROM steps JOIN landings ON id = landing_id
       WHERE id = ? AND piece = ?`,
    )
    for (const id of this.ids("true", agentId).reverse()) {
      for (let start = 0, piece; (piece = pieceAt.get(id, start)); start += STEPS_A_PIECE) {
        yield piece as { callId: string; json: string }
      }
    }
  }

  kept(agentId: string): KeptFiles {
    return this.sql(
      `SELECT total(kept_files) AS files, total(kept_bytes) AS bytes,
         (SELECT at FROM early_expiries WHERE agent_id = @agentId) AS expiredEarlyAt
       FROM landings INDEXED BY landings_with_folders WHERE folders <> '[]' AND agent_id = @agentId`,
    ).get({ agentId }) as KeptFiles
  }

  expiredEarly(agentId: string, at: string): void {
    this.sql("INSERT OR REPLACE INTO early_expiries VALUES (?, ?)").run(agentId, at)
  }

  /** Makes every write so far outlast a power cut. SQLite would hold up the event loop to do that. */
  flush(): Promise<void> {
    return flush(`${this.database.name}-wal`)
  }

  close(): void {
    this.database.close()
  }

  private ids(condition: string, ...values: unknown[]): string[] {
    const sql = `SELECT id FROM landings WHERE agent_id = ? AND state = 'landed' AND ${condition}`
    return this.sql(`${sql} ORDER BY +seq`).pluck().all(values) as string[]
  }

  /** Writes for each item, in transactions that are too short to hold up the daemon. */
  async inBatches<Item>(items: Item[], write: (item: Item) => unknown): Promise<void> {
    const writeAll = this.database.transaction((batch: Item[]) => batch.forEach(write))
    for (let start = 0; start < items.length; start += STEPS_A_PIECE) {
      await breathe()
      writeAll(items.slice(start, start + STEPS_A_PIECE))
    }
  }

  sql(text: string): Statement {
    if (!this.statements.has(text)) this.statements.set(text, this.database.prepare(text))
    return this.statements.get(text)!
  }
}
