import { existsSync, renameSync, rmSync } from "node:fs"
import { resolve } from "node:path"
import Sqlite from "better-sqlite3"
import { ensurePrivateFile } from "./private-files"

function using(database: Sqlite.Database, work: (database: Sqlite.Database) => unknown): void {
  try {
    work(database)
  } finally {
    database.close()
  }
}

/**
 * A consistent copy, safe to make while another process writes. `edit` is SQL that is run on the
 * copy before it gets its name.
 */
export function copyDatabase(source: string, destination: string, edit = ""): void {
  if (existsSync(destination)) {
    throw new Error(`${resolve(destination)} already exists. Choose an empty folder.`)
  }
  const partial = `${destination}.partial`
  rmSync(partial, { force: true })
  try {
    // One read transaction, so a busy writer cannot make the copy start over.
    using(new Sqlite(source, { readonly: true }), (database) =>
      database.prepare("vacuum into ?").run(ensurePrivateFile(partial)),
    )
    using(new Sqlite(partial), (copy) => copy.exec(edit))
    renameSync(partial, destination)
  } finally {
    rmSync(partial, { force: true })
  }
}
