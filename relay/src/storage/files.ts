import { chmodSync, closeSync, mkdirSync, openSync, renameSync, writeFileSync } from "node:fs"

export const DATABASE_FILE = "relay.db"
export const AUTHORITY_FILE = "authority.json"

export function ensurePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  chmodSync(folder, 0o700)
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

export function writePrivateFile(path: string, content: string | Buffer): void {
  writeFileSync(`${path}.new`, content, { mode: 0o600, flush: true })
  renameSync(`${path}.new`, path)
}
