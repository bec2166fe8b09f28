import { randomUUID } from "node:crypto"
import { existsSync, mkdirSync, renameSync } from "node:fs"
import { join } from "node:path"

export const memoriesFolder = (stateFolder: string) => join(stateFolder, "agents")

/** What an outside agent's own program remembers. It goes with the memory, and into backups. */
export const memoryFolder = (stateFolder: string, agentId: string) =>
  join(memoriesFolder(stateFolder), agentId)

/** What Reins holds for an agent, such as kept files and uploads. It goes only with the agent. */
export const workFolder = (stateFolder: string, agentId: string) =>
  join(stateFolder, "work", agentId)

export const uploadsFolder = (stateFolder: string, agentId: string) =>
  join(workFolder(stateFolder, agentId), "uploads")

export const discardedFolder = (stateFolder: string) => join(stateFolder, "discarded")

/** Sets a folder aside to be erased in the background, since it may hold gigabytes. */
export function discardFolder(stateFolder: string, folder: string): void {
  if (!existsSync(folder)) return
  mkdirSync(discardedFolder(stateFolder), { recursive: true, mode: 0o700 })
  renameSync(folder, join(discardedFolder(stateFolder), randomUUID()))
}
