import { readdir } from "node:fs/promises"
import { join } from "node:path"
import { removeTree } from "../changes/remove-tree"
import { discardedFolder } from "../state/agent-folders"

let erasing: Promise<unknown> = Promise.resolve()

/** Erases what `discardFolder` has set aside. What cannot be erased now is tried the next time. */
export function eraseDiscarded(stateFolder: string): Promise<unknown> {
  const folder = discardedFolder(stateFolder)
  return (erasing = erasing.then(async () => {
    const names = await readdir(folder).catch(() => [])
    return Promise.allSettled(names.map((name) => removeTree(join(folder, name))))
  }))
}
