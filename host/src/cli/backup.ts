import { cpSync, existsSync, readdirSync } from "node:fs"
import { join, relative } from "node:path"
import { ensurePrivateFolder } from "@reins/disk"
import { machineIdPath } from "../pairing/join"
import { relayFolder } from "../pairing/local-relay"
import { reinsHome, typedPath } from "../state/home"
import { backupHost } from "../store"
import { databasePath } from "../store/database"
import { backupRelay } from "./serve-relay"

export async function backUp(given: string): Promise<void> {
  const [home, copy] = [reinsHome(), typedPath(given)]
  const hasHost = existsSync(databasePath(home))
  const hasRelay = existsSync(relayFolder(home)) && !process.env.DATABASE_URL
  if (!hasHost && !hasRelay) throw new Error(`There is nothing to back up in ${home}.`)
  if (existsSync(copy) && readdirSync(copy).length > 0) {
    throw new Error(`${copy} is not empty. Choose a new folder.`)
  }

  ensurePrivateFolder(copy)
  // The host goes first: whatever has left its outbox by then is in the relay's later copy.
  if (hasHost) backupHost(home, copy)
  if (hasRelay) await backupRelay(relayFolder(home), relayFolder(copy))
  const identity = machineIdPath(home)
  if (existsSync(identity)) cpSync(identity, join(copy, relative(home, identity)))

  console.log(`Saved to ${copy}. It holds this computer's token, so keep it private.`)
  if (process.env.DATABASE_URL) console.log("The relay is in PostgreSQL: copy that with pg_dump.")
  console.log(`To restore it, stop Reins and put that folder in the place of ${home}.`)
}
