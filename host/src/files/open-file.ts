import { constants, type Stats } from "node:fs"
import { open, stat, type FileHandle } from "node:fs/promises"
import { realLocation } from "../paths/real-location"

/**
 * Lends the regular file at `real`, a path with no links in it. The check is made on the opened
 * file, so a link swapped in meanwhile leads nowhere.
 */
export async function withFile<Value>(
  real: string,
  use: (file: FileHandle, stats: Stats) => Promise<Value>,
): Promise<Value> {
  // Without O_NONBLOCK, opening a named pipe would wait for a writer.
  const file = await open(real, constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK)
  try {
    const stats = await file.stat()
    if (!stats.isFile()) throw new Error(`${real} is not a regular file`)
    if (!(await isAt(real, file, stats))) throw new Error(`${real} changed as it was opened`)
    return await use(file, stats)
  } finally {
    await file.close()
  }
}

async function isAt(real: string, file: FileHandle, opened: Stats): Promise<boolean> {
  // Only Linux can name an open file.
  if (process.platform === "linux") return realLocation(`/proc/self/fd/${file.fd}`) === real
  const named = realLocation(real) === real && (await stat(real))
  return named && named.dev === opened.dev && named.ino === opened.ino
}

export async function readPiece(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset)
  return buffer.subarray(0, bytesRead)
}
