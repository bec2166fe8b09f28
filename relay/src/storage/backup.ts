import { existsSync, mkdirSync, readFileSync, renameSync, rmSync } from "node:fs"
import { join, resolve } from "node:path"
import Sqlite from "better-sqlite3"
import { AUTHORITY_FILE, DATABASE_FILE, ensurePrivateFile, writePrivateFile } from "./files"

/** Safe while the relay runs. The destination can then serve as a relay's data folder. */
export async function backupRelay(dataFolder: string, destinationFolder: string): Promise<void> {
  const [source, copy] = [join(dataFolder, DATABASE_FILE), join(destinationFolder, DATABASE_FILE)]
  if (!existsSync(source)) {
    throw new Error(`There is no relay database in ${dataFolder}. For PostgreSQL, use pg_dump.`)
  }
  if (existsSync(copy)) throw new Error(`${resolve(copy)} already exists. Choose an empty folder.`)
  mkdirSync(destinationFolder, { recursive: true, mode: 0o700 })

  const partial = `${copy}.partial`
  rmSync(partial, { force: true })
  const database = new Sqlite(source, { readonly: true })
  try {
    // One read transaction, so a busy relay cannot make the copy start over.
    database.prepare("vacuum into ?").run(ensurePrivateFile(partial))
    renameSync(partial, copy)
  } finally {
    database.close()
    rmSync(partial, { force: true })
  }

  const authority = join(dataFolder, AUTHORITY_FILE)
  if (existsSync(authority)) {
    writePrivateFile(join(destinationFolder, AUTHORITY_FILE), readFileSync(authority))
  }
}
