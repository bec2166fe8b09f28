import { randomUUID } from "node:crypto"
import { chmod, lstat, readdir, rename, rmdir, unlink } from "node:fs/promises"
import { childOf, fromDisk, onDisk } from "./names"

/** Well short of the longest path that the system takes. */
const LONGEST_PATH = 700

/** `rm -rf`, also of locked folders and of any depth. It changes no file's mode: that may be shared. */
export async function removeTree(path: string): Promise<void> {
  try {
    await ((await lstat(onDisk(path))).isDirectory() ? remove(path, path) : unlink(onDisk(path)))
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error
  }
}

async function remove(folder: string, top: string): Promise<void> {
  await chmod(onDisk(folder), 0o700)
  if (folder.length > top.length + LONGEST_PATH) {
    const nearer = childOf(top, randomUUID())
    await rename(onDisk(folder), onDisk(nearer))
    return remove(nearer, top)
  }
  for (const item of await readdir(onDisk(folder), { encoding: "latin1", withFileTypes: true })) {
    const path = childOf(folder, fromDisk(item.name))
    await (item.isDirectory() ? remove(path, top) : unlink(onDisk(path)))
  }
  await rmdir(onDisk(folder))
}
