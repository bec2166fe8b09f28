import { chmodSync, renameSync } from "node:fs"
import { entryAt, isFolder, OWNER_ALL } from "./entry"
import { layerInside, namesSweptAway, unlock, type Layer } from "./layer"
import { namesIn, onDisk } from "./names"
import { breathe } from "./pace"
import { removeTree } from "./remove-tree"

/** A path in scratch, and what takes its place. */
interface ScratchEdit {
  path: string
  source: string | null
}

/** Scratch is neither listed nor undone, so a new folder is one edit however much it holds. */
export async function readScratch(
  layer: Layer,
  mountPoints: string[] = [],
  found: ScratchEdit[] = [],
): Promise<ScratchEdit[]> {
  unlock(layer, entryAt(layer.upper)!)
  const written = await namesIn(layer.upper)
  for (const name of [...written, ...(await namesSweptAway(layer, written))]) {
    await breathe()
    if (mountPoints.includes(name)) continue
    const inside = layerInside(layer, name)
    const [before, after] = [entryAt(inside.folder), entryAt(inside.upper)]
    if (before && isFolder(before) && isFolder(after)) {
      chmodSync(onDisk(inside.folder), before.mode | OWNER_ALL)
      await readScratch(inside, [], found)
      continue
    }
    if (after && isFolder(after)) unlock(inside, after)
    const lands = after && after.type !== "device" && after.type !== "special"
    found.push({ path: inside.folder, source: lands ? inside.upper : null })
  }
  return found
}

/** `isInPlace` says whether a path's folders are still folders, and not links that lead elsewhere. */
export async function landScratch(
  edits: ScratchEdit[],
  isInPlace: (path: string) => boolean,
): Promise<void> {
  for (const { path, source } of edits) {
    await breathe()
    if (!isInPlace(path)) continue
    if (entryAt(path)) await removeTree(path)
    if (source) renameSync(onDisk(source), onDisk(path))
  }
}
