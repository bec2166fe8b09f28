import { execFile } from "node:child_process"
import { createHash } from "node:crypto"
import { closeSync, constants, fstatSync, openSync, readlinkSync, readSync } from "node:fs"
import { copyFile, open, type FileHandle } from "node:fs/promises"
import { promisify } from "node:util"
import type { Entry } from "./entry"
import { onDisk } from "./names"
import { breathe, inParallel } from "./pace"
import { CHUNK_BYTES, isPacked, packedParts } from "./packed"

/** For more files than this, waiting once for the whole disk is quicker than waiting for each. */
const FLUSHED_ONE_BY_ONE = 100
/** A smaller file is read or copied before anyone could mind. */
const LARGE_BYTES = 16 * 2 ** 20
const READING = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK
const HOLLOW_DIGEST = "hollow:"
/** Node cannot ask where a file's holes are. */
const LIST_DATA = `open F, "<", shift or die; ($data, $hole) = $^O eq "darwin" ? (4, 3) : (3, 4);
  while ($start = sysseek F, $end, $data) { $end = sysseek F, $start, $hole; print $start + 0, " $end\\n" }
  $!{ENXIO} or die`

export interface Content {
  size: number
  /** Set for a large file that is mostly holes. */
  hollowAt?: string
  /** Shorter than asked at the end. With `into`, it is valid until that is used again. */
  slice(start: number, length: number, into?: Buffer): Buffer
}

export const contentIn = (bytes: Buffer): Content => ({
  size: bytes.length,
  slice: (start, length) => bytes.subarray(start, start + length),
})

/** Opens a file, or a kept version that has been packed. */
export async function reading<Result>(
  path: string,
  work: (content: Content) => Result | Promise<Result>,
): Promise<Result> {
  if (isPacked(path)) {
    const { base, changed, join } = packedParts(path)
    return reading(base, (one) => reading(changed, (other) => work(join(one, other))))
  }
  const file = openSync(onDisk(path), READING)
  try {
    const { size, blocks } = fstatSync(file)
    return await work({
      size,
      hollowAt: size > LARGE_BYTES && blocks * 512 < size / 2 ? path : undefined,
      slice(start, length, into) {
        const wanted = Math.max(0, Math.min(length, size - start))
        const bytes = into ?? Buffer.allocUnsafe(wanted)
        return bytes.subarray(0, readSync(file, bytes, 0, wanted, start))
      },
    })
  } finally {
    closeSync(file)
  }
}

/** All of a file but its holes. Where they cannot be found, they are read like the rest. */
export async function dataRanges({ size, hollowAt }: Content, signal?: AbortSignal) {
  const whole: [start: number, end: number][] = [[0, size]]
  if (!hollowAt) return whole
  return promisify(execFile)("perl", ["-e", LIST_DATA, "--", hollowAt], { signal }).then(
    ({ stdout }): typeof whole =>
      [...stdout.matchAll(/(\d+) (\d+)/g)].map(([, start, end]) => [Number(start), Number(end)]),
    () => whole,
  )
}

/** Fresh memory for each of thousands of files costs more than reading them. */
const spareChunks: Buffer[] = []
const ZEROS = Buffer.alloc(CHUNK_BYTES)

/** Visits each chunk that is not wholly in a hole, until `visit` says false. */
export async function eachChunk(
  content: Content,
  visit: (chunk: Buffer, start: number) => boolean | void,
  signal?: AbortSignal,
): Promise<boolean> {
  const chunk = spareChunks.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES)
  try {
    let at = 0
    for (const [start, end] of await dataRanges(content, signal)) {
      for (at = Math.max(at, start - (start % CHUNK_BYTES)); at < end; at += CHUNK_BYTES) {
        await breathe(signal)
        if (visit(content.slice(at, CHUNK_BYTES, chunk), at) === false) return false
      }
    }
    return true
  } finally {
    spareChunks.push(chunk)
  }
}

const targetOf = (link: string) => readlinkSync(onDisk(link), "latin1")

/** Whether all that `part` holds is at the same place in `whole`. */
export async function isStartOf(part: Content, whole: Content, signal?: AbortSignal) {
  const other = spareChunks.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES)
  const agreesWith = (content: Content) => (chunk: Buffer, at: number) => {
    const length = Math.max(0, Math.min(CHUNK_BYTES, part.size - at))
    return content.slice(at, length, other).equals(chunk.subarray(0, length))
  }
  try {
    if (whole.size < part.size || !(await eachChunk(part, agreesWith(whole), signal))) return false
    return !part.hollowAt || (await eachChunk(whole, agreesWith(part), signal))
  } finally {
    spareChunks.push(other)
  }
}

/** For two files or two links. What cannot be read counts as different. */
export async function sameContent(a: string, b: string, { type }: Entry, signal?: AbortSignal) {
  try {
    if (type === "link") return targetOf(a) === targetOf(b)
    return await reading(a, (one) =>
      reading(b, (other) => one.size === other.size && isStartOf(one, other, signal)),
    )
  } catch {
    signal?.throwIfAborted()
    return false
  }
}

/** Undefined for what cannot be read. A hollow file's is of another kind, unless `like` says which. */
export async function digestOf(path: string, { type }: Entry, signal?: AbortSignal, like?: string) {
  const hash = createHash("sha256")
  try {
    if (type === "link") return hash.update(targetOf(path)).digest("base64")
    return await reading(path, async (content) => {
      if (like ? !like.startsWith(HOLLOW_DIGEST) : !content.hollowAt) {
        await eachChunk(
          { ...content, hollowAt: undefined },
          (chunk) => void hash.update(chunk),
          signal,
        )
        return hash.digest("base64")
      }
      const add = (chunk: Buffer, at: number) => {
        if (!chunk.equals(ZEROS.subarray(0, chunk.length))) hash.update(`${at} `).update(chunk)
      }
      await eachChunk(content, add, signal)
      return HOLLOW_DIGEST + hash.digest("base64")
    })
  } catch {
    signal?.throwIfAborted()
    return undefined
  }
}

/** Writes all of `content` at its own offsets, leaving holes alone. */
export async function writeInto(file: FileHandle, content: Content, signal?: AbortSignal) {
  for (const [start, end] of await dataRanges(content, signal)) {
    for (let at = start; at < end;) {
      signal?.throwIfAborted()
      const chunk = content.slice(at, Math.min(8 * CHUNK_BYTES, end - at))
      if (chunk.length === 0) throw new Error("A file shrank while it was being copied")
      at += (await file.write(chunk, 0, chunk.length, at)).bytesWritten
    }
  }
  await file.truncate(content.size)
}

/** To a new file. */
export async function copyContent(from: string, to: string, { size }: Entry, signal?: AbortSignal) {
  if (size <= LARGE_BYTES && !isPacked(from)) return copyFile(onDisk(from), onDisk(to))
  const file = await open(onDisk(to), "wx", 0o600)
  await reading(from, (content) => writeInto(file, content, signal)).finally(() => file.close())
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
