import { chmodSync, closeSync, mkdirSync, openSync, statSync } from "node:fs"
import writeFileAtomic from "write-file-atomic"

/** The sticky bit marks a folder that everyone shares, such as /tmp. */
const SHARED = 0o1000

export function ensurePrivateFolder(folder: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  if (statSync(folder).mode & SHARED) {
    throw new Error(`${folder} is shared with other users. Give Reins a folder of its own.`)
  }
  chmodSync(folder, 0o700)
  return folder
}

/** SQLite gives its side files the mode of the database, so the database is made first. */
export function ensurePrivateFile(path: string): string {
  try {
    closeSync(openSync(path, "wx", 0o600))
  } catch (error) {
    // An existing file is never opened here: closing it would drop this process's locks on it.
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error
    chmodSync(path, 0o600)
  }
  return path
}

/** A crash leaves the old content or the new, whole. */
export function writePrivateFile(path: string, content: string | Buffer): void {
  writeFileAtomic.sync(path, content, { mode: 0o600 })
}
