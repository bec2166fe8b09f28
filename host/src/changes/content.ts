import { execFile } from "node:child_process"
import { createHash } from "node:crypto"
import { closeSync, constants, openSync, readlinkSync, readSync } from "node:fs"
import { open, type FileHandle } from "node:fs/promises"
import { promisify } from "node:util"
import type { Entry } from "./entry"
import { onDisk } from "./names"
import { breathe, inParallel } from "./pace"

/** Small enough to stay in the processor's cache, and to read without holding up the daemon. */
const CHUNK_BYTES = 2 ** 17
/** For more files than this, waiting once for the whole disk is quicker than waiting for each. */
const FLUSHED_ONE_BY_ONE = 100
const READING = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK

/** Fresh memory for each of thousands of files costs more than reading them. */
const spareChunks: Buffer[] = []

async function reading<Result>(
  path: string,
  work: (next: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const file = openSync(onDisk(path), READING)
  const chunk = spareChunks.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES)
  try {
    return await work(async () => {
      await breathe()
      return chunk.subarray(0, readSync(file, chunk))
    })
  } finally {
    spareChunks.push(chunk)
    closeSync(file)
  }
}

const targetOf = (link: string) => readlinkSync(onDisk(link), "latin1")

/** For two files or two links of one size. What cannot be read counts as different. */
export async function sameContent(a: string, b: string, { type, size }: Entry): Promise<boolean> {
  try {
    if (type === "link") return targetOf(a) === targetOf(b)
    return await reading(a, (nextOfA) =>
      reading(b, async (nextOfB) => {
        for (let left = size; left > 0;) {
          const [ofA, ofB] = [await nextOfA(), await nextOfB()]
          if (ofA.length === 0 || !ofA.equals(ofB)) return false
          left -= ofA.length
        }
        return true
      }),
    )
  } catch {
    return false
  }
}

/** Undefined for what cannot be read. */
export async function digestOf(path: string, { type }: Entry): Promise<string | undefined> {
  const hash = createHash("sha256")
  try {
    if (type === "link") return hash.update(targetOf(path)).digest("base64")
    return await reading(path, async (next) => {
      for (let chunk; (chunk = await next()).length > 0;) hash.update(chunk)
      return hash.digest("base64")
    })
  } catch {
    return undefined
  }
}

/** Waits until a file's content, or a folder's names, would outlast a power cut. */
export async function flush(path: string): Promise<void> {
  let file: FileHandle | undefined
  try {
    file = await open(onDisk(path), READING)
    await file.sync()
  } catch (error) {
    // Some disks have no such call, and some files may not be read.
    const { code } = error as NodeJS.ErrnoException
    if (!["EINVAL", "ENOTSUP", "EACCES"].includes(code!)) throw error
  } finally {
    await file?.close()
  }
}

/** `disks` are a folder on each of the disks that the files are on. */
export async function flushAll(paths: string[], disks: string[]): Promise<void> {
  const oneByOne = () => inParallel(paths, flush)
  if (paths.length <= FLUSHED_ONE_BY_ONE || process.platform !== "linux") return oneByOne()
  await promisify(execFile)("/bin/sync", ["--file-system", ...disks]).catch(oneByOne)
}
