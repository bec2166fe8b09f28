import { existsSync } from "node:fs"
import { homedir } from "node:os"
import { databasePath, openDatabase } from "./database"
import { Journal } from "./journal"
import { Roster, type StoredAgent } from "./roster"

export { backupHost } from "./backup"
export type { StoredAgent }

export function openStore(stateFolder: string, home = homedir()) {
  const journal = new Journal(openDatabase(stateFolder))
  return { journal, roster: new Roster(journal, stateFolder, home) }
}

/** The agents as last stored, with their ids and definitions. Works with or without a daemon. */
export function readAgents(stateFolder: string): StoredAgent[] {
  if (!existsSync(databasePath(stateFolder))) return []
  const { journal, roster } = openStore(stateFolder)
  try {
    return roster.list()
  } finally {
    journal.close()
  }
}
