// A rename cannot leave its disk, so each disk has an area where files are put aside and kept.
import { lstatSync, mkdirSync } from "node:fs"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { entryAt, isFolder, OWNER_ALL, TreeReader } from "./entry"
import { mountPoints } from "./mounts"
import { childOf, liesIn, onDisk } from "./names"

export const KEPT_AREA_PREFIX = ".reins-kept"

/** Finds areas for the paths of one landing. */
export class KeptAreas {
  private readonly mounts = mountPoints().sort((a, b) => b.length - a.length)
  private readonly tree = new TreeReader()
  private readonly byFolder = new Map<string, string>()
  private readonly ownDisk: string

  /** `ownArea` is the one in the state folder. */
  constructor(readonly ownArea: string) {
    this.ownDisk = this.diskOf(ownArea)
  }

  areaFor(path: string): string {
    const folder = this.tree.nearestFolder(dirname(path))
    if (!this.byFolder.has(folder)) this.byFolder.set(folder, this.find(folder))
    return this.byFolder.get(folder)!
  }

  /** On another disk, as near its top as the owner may write, and so mostly above agents' folders. */
  private find(folder: string): string {
    const disk = this.diskOf(folder)
    if (disk === this.ownDisk) return this.ownArea
    const upwards = [folder]
    for (let at = folder; at !== "/" && this.diskOf((at = dirname(at))) === disk;) upwards.push(at)
    const uid = process.getuid!()
    for (const parent of upwards.reverse()) {
      const area = childOf(parent, `${KEPT_AREA_PREFIX}-${uid}`)
      orNull(() => mkdirSync(onDisk(area), OWNER_ALL))
      const made = orNull(() => entryAt(area))
      // A disk without owners, such as a memory card, gives every name the same one.
      const sharedWithOthers = entryAt(parent)!.mode & 0o1000
      if (isFolder(made) && (made!.uid === uid || !sharedWithOthers)) return area
    }
    throw new Error(`${folder} is on a disk that is full or read-only`)
  }

  private diskOf(folder: string): string {
    const mount = this.mounts.find((point) => liesIn(folder, point))
    return `${lstatSync(onDisk(folder)).dev} ${mount}`
  }
}
