import { appendFileSync, linkSync, mkdirSync, renameSync, unlinkSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"
import { attributesOf } from "./attributes"
import { eachChunk, flush, reading } from "./content"
import { entryAt, OWNER_ALL } from "./entry"
import { onDisk } from "./names"
import { CHUNK_BYTES, isPacked, packedAt, packedFiles, type PackedIndex } from "./packed"
import { removeTree } from "./remove-tree"

/** Smaller files stay whole, and so can be shown. */
export const PACKED_FROM_BYTES = 8 * 2 ** 20

/**
 * Keeps of the file in `slot` only how it differs from `earlier`, another kept version. Gives the
 * bytes saved, which is none where they differ too much.
 */
export async function pack(slot: string, earlier: string, signal?: AbortSignal): Promise<number> {
  // A file with another name may still change under that one.
  if (entryAt(slot)?.links !== 1 || (!isPacked(earlier) && entryAt(earlier)?.links !== 1)) return 0
  const draft = `${slot}.packing`
  const files = packedFiles(draft)
  try {
    mkdirSync(onDisk(draft), OWNER_ALL)
    linkSync(onDisk(isPacked(earlier) ? packedFiles(earlier).base : earlier), onDisk(files.base))
    writeFileSync(onDisk(files.changed), "")
    const index: PackedIndex = {
      size: entryAt(slot)!.size,
      starts: [],
      attributes: attributesOf(slot),
    }
    const isWorthIt = await reading(files.base, (base) =>
      reading(slot, (content) => {
        const keepIfChanged = (chunk: Buffer, at: number) => {
          if (base.slice(at, chunk.length).equals(chunk)) return true
          appendFileSync(onDisk(files.changed), chunk)
          return index.starts.push(at) * CHUNK_BYTES < index.size / 2
        }
        return !content.hollowAt && eachChunk(content, keepIfChanged, signal)
      }),
    )
    if (!isWorthIt) return 0
    writeFileSync(onDisk(files.index), JSON.stringify(index))
    for (const path of [files.changed, files.index, draft]) await flush(path)
    renameSync(onDisk(draft), onDisk(packedAt(slot)))
    await flush(dirname(slot))
    unlinkSync(onDisk(slot))
    return index.size - index.starts.length * CHUNK_BYTES
  } finally {
    await removeTree(draft)
  }
}
