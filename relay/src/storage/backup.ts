import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { copyDatabase, ensurePrivateFolder, writePrivateFile } from "@reins/disk"
import { AUTHORITY_FILE, DATABASE_FILE } from "./files"

/** The relay that starts on the copy finds this row. A database of format 1 lacks the table. */
const MARK_AS_BACKUP = `
  create table if not exists "backups" ("madeAt" bigint not null);
  insert into "backups" values (unixepoch() * 1000)`

/** Safe while the relay runs. The destination can then serve as a relay's data folder. */
export async function backupRelay(dataFolder: string, destinationFolder: string): Promise<void> {
  const source = join(dataFolder, DATABASE_FILE)
  if (!existsSync(source)) {
    throw new Error(`There is no relay database in ${dataFolder}. For PostgreSQL, use pg_dump.`)
  }
  copyDatabase(source, join(ensurePrivateFolder(destinationFolder), DATABASE_FILE), MARK_AS_BACKUP)

  const authority = join(dataFolder, AUTHORITY_FILE)
  if (existsSync(authority)) {
    writePrivateFile(join(destinationFolder, AUTHORITY_FILE), readFileSync(authority))
  }
}
