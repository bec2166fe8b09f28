import { existsSync } from "node:fs"
import { homedir } from "node:os"
import { databasePath, openHostDatabase } from "./database"
import { Journal } from "./journal"
import { Roster, type StoredAgent } from "./roster"

export { backupHost } from "./backup"
export type { StoredAgent }

export function openStore(stateFolder: string, home = homedir()) {
  const journal = new Journal(openHostDatabase(stateFolder))
  return { journal, roster: new Roster(journal, stateFolder, home) }
}

/** Works with or without a daemon. Undefined before there is a store. */
export function readStore<Result>(
  stateFolder: string,
  read: (store: ReturnType<typeof openStore>) => Result,
): Result | undefined {
  if (!existsSync(databasePath(stateFolder))) return undefined
  const store = openStore(stateFolder)
  try {
    return read(store)
  } finally {
    store.journal.close()
  }
}

export const readAgents = (stateFolder: string): StoredAgent[] =>
  readStore(stateFolder, ({ roster }) => roster.list()) ?? []
