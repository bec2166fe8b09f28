import { join } from "node:path"
import { ensurePrivateFolder, openDatabase, tryLock } from "@reins/disk"
import { MIGRATIONS } from "./migrations"

export const databasePath = (home: string) => join(home, "host.db")

export const openHostDatabase = (home: string) =>
  openDatabase(databasePath(ensurePrivateFolder(home)), { migrations: MIGRATIONS })

/** Makes this process the store's only writer, and returns the release; null if another is. */
export const lockStore = (home: string, waitMs?: number) =>
  tryLock(join(ensurePrivateFolder(home), "host.lock"), waitMs)
