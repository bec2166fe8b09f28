import { accessSync, chmodSync, constants, lstatSync, lutimesSync } from "node:fs"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import { setAttributes, type Attributes } from "./attributes"
import { onDisk } from "./names"

/** What is at a path. Times are in microseconds, the finest that Node can set. */
export interface Entry {
  type: "file" | "link" | "folder" | "device" | "special"
  mode: number
  size: number
  mtime: number
  ctime: number
  inode: number
  links: number
  uid: number
  gid: number
  /** Of content that an agent wrote, to notice a later edit that keeps size and time. */
  digest?: string
  /** Only where they change, and for a folder that goes. */
  attributes?: Attributes
  /** It was written in place, at a time that Reins could not choose. */
  isUntimed?: boolean
}

export const OWNER_ALL = 0o700
export const SET_ID = 0o6000

const TYPES: Record<number, Entry["type"]> = {
  [constants.S_IFREG]: "file",
  [constants.S_IFLNK]: "link",
  [constants.S_IFDIR]: "folder",
  [constants.S_IFCHR]: "device",
}

export function entryAt(path: string): Entry | null {
  const stats = lstatSync(onDisk(path), { bigint: true, throwIfNoEntry: false })
  if (!stats) return null
  const mode = Number(stats.mode)
  return {
    type: TYPES[mode & constants.S_IFMT] ?? "special",
    mode: mode & 0o7777,
    size: Number(stats.size),
    mtime: Number(stats.mtimeNs / 1000n),
    ctime: Number(stats.ctimeNs / 1000n),
    inode: Number(stats.ino),
    links: Number(stats.nlink),
    uid: Number(stats.uid),
    gid: Number(stats.gid),
  }
}

export const isFolder = (entry: Entry | null | undefined) => entry?.type === "folder"

/** Whether two look alike. A folder's size and time follow from what is in it, so they are left out. */
export function alike(a: Entry | null, b: Entry | null): boolean {
  if (!a || !b) return a === b
  if (a.type !== b.type || a.mode !== b.mode) return false
  return (
    isFolder(a) || (a.size === b.size && (a.mtime === b.mtime || !!(a.isUntimed || b.isUntimed)))
  )
}

export function setTime(path: string, mtime: number): void {
  // As text, since Node reads a negative number as "now". The half keeps rounding from losing a unit.
  lutimesSync(onDisk(path), new Date(), String((mtime + 0.5) / 1e6))
}

export function setModeAndTime(path: string, now: Entry, wanted: Entry): void {
  if (wanted.attributes) setAttributes(path, wanted.attributes)
  if ((now.mode !== wanted.mode || wanted.attributes) && now.type !== "link")
    chmodSync(onDisk(path), wanted.mode)
  if (now.mtime !== wanted.mtime) setTime(path, wanted.mtime)
}

export const mayWrite = (path: string) =>
  orNull(() => accessSync(onDisk(path), constants.W_OK)) !== null

/** Looks at paths without following a link at any depth. It remembers folders, so use it briefly. */
export class TreeReader {
  private readonly folders = new Map([["/", true]])
  private readonly nearest = new Map<string, string>()

  at(path: string): Entry | null {
    return this.isFolder(dirname(path)) ? entryAt(path) : null
  }

  isFolder(path: string): boolean {
    if (!this.folders.has(path)) this.folders.set(path, isFolder(this.at(path)))
    return this.folders.get(path)!
  }

  /** How many folders it has had to look at. */
  get size(): number {
    return this.folders.size
  }

  nearestFolder(path: string): string {
    if (this.isFolder(path)) return path
    if (!this.nearest.has(path)) this.nearest.set(path, this.nearestFolder(dirname(path)))
    return this.nearest.get(path)!
  }
}
