import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, renameSync } from "node:fs"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"

export const memoriesFolder = (stateFolder: string) => join(stateFolder, "agents")

/** What an outside agent's own program remembers. It goes with the memory, and into backups. */
export const memoryFolder = (stateFolder: string, agentId: string) =>
  join(memoriesFolder(stateFolder), agentId)

/** What Reins holds for an agent, such as kept files and uploads. It goes only with the agent. */
export const workFolder = (stateFolder: string, agentId: string) =>
  join(stateFolder, "work", agentId)

export const uploadsFolder = (stateFolder: string, agentId: string) =>
  join(workFolder(stateFolder, agentId), "uploads")

const discardedFolder = (stateFolder: string) => join(stateFolder, "discarded")

/** Out of its place at once, and erased in the background, since it may hold gigabytes. */
export function discardFolder(stateFolder: string, folder: string): void {
  if (!existsSync(folder)) return
  const discarded = join(discardedFolder(stateFolder), randomUUID())
  mkdirSync(discardedFolder(stateFolder), { recursive: true, mode: 0o700 })
  renameSync(folder, discarded)
  void erase(discarded)
}

/** Finishes what an earlier daemon left half erased. */
export function eraseDiscarded(stateFolder: string): void {
  const folder = discardedFolder(stateFolder)
  if (existsSync(folder)) for (const name of readdirSync(folder)) void erase(join(folder, name))
}

async function erase(folder: string): Promise<void> {
  const remove = () => rm(folder, { recursive: true, force: true })
  // Only folders: a kept file may be a hard link to one that is still in use.
  const unlock = ["-type", "d", "-exec", "chmod", "u+rwx", "{}", ";"]
  await remove()
    .catch(() => promisify(execFile)("find", [folder, ...unlock]).then(remove))
    // What is left is tried again at the next start.
    .catch(() => {})
}
