// A kept version of a large file may be a folder: a hard link to an earlier kept version, and the
// chunks that differ from it. The link lets either be removed without the other.
import { readFileSync } from "node:fs"
import { orNull } from "../paths/real-location"
import { entryAt, isFolder, type Entry } from "./entry"
import { onDisk } from "./names"

/** Small enough to stay in the processor's cache, and to read without holding up the daemon. */
export const CHUNK_BYTES = 2 ** 17

export interface PackedIndex {
  size: number
  /** Where each of the changed chunks belongs. */
  starts: number[]
  attributes: Entry["attributes"]
}

interface Readable {
  slice(start: number, length: number): Buffer
}

export const packedAt = (slot: string) => `${slot}.packed`
export const isPacked = (path: string) => path.endsWith(".packed") && isFolder(entryAt(path))

/** Where what was put aside in a slot is now, if it is still kept. */
export const keptAt = (slot: string) =>
  [slot, packedAt(slot)].find((path) => orNull(() => entryAt(path)))

export const packedFiles = (path: string) => ({
  base: `${path}/base`,
  changed: `${path}/changed`,
  index: `${path}/index`,
})

export function packedParts(path: string) {
  const { base, changed, index } = packedFiles(path)
  const { size, starts, attributes } = JSON.parse(
    readFileSync(onDisk(index), "utf8"),
  ) as PackedIndex
  const places = new Map(starts.map((start, n) => [start, n * CHUNK_BYTES]))
  const join = (ofBase: Readable, ofChanged: Readable) => ({
    size,
    slice(start: number, length: number) {
      const pieces: Buffer[] = []
      for (let at = start, end = Math.min(size, start + length); at < end;) {
        const within = at % CHUNK_BYTES
        const [place, wanted] = [places.get(at - within), Math.min(CHUNK_BYTES - within, end - at)]
        pieces.push(
          place === undefined ? ofBase.slice(at, wanted) : ofChanged.slice(place + within, wanted),
        )
        at += wanted
      }
      return Buffer.concat(pieces)
    },
  })
  return { base, changed, attributes, join }
}
