import { lstatSync, readlinkSync, realpathSync } from "node:fs"
import { basename, dirname, join, relative, resolve, sep } from "node:path"
import type { Scene } from "@reins/protocol"
import { z } from "zod"

const MOST_LINKS = 40

export const pathSchema = z
  .string()
  .min(1, "Give a path")
  .max(4096, "A path is at most 4,096 characters")
  .describe("Relative to your folder, or absolute")

export const entryAt = (path: string) => lstatSync(path, { throwIfNoEntry: false })

export function absolutePath(path: string, scene: Scene): string {
  return /^~(\/|$)/.test(path) ? join(scene.home, path.slice(1)) : resolve(scene.folder, path)
}

/** Where a path leads with every link followed, even when its end does not exist yet. */
export function realLocation(path: string, linksFollowed = 0): string {
  if (linksFollowed > MOST_LINKS) throw new Error(`${path} is a loop of symbolic links`)
  const entry = entryAt(path)
  if (entry && !entry.isSymbolicLink()) return realpathSync.native(path)
  const parent = realLocation(dirname(path), linksFollowed)
  if (!entry) return join(parent, basename(path))
  return realLocation(resolve(parent, readlinkSync(path)), linksFollowed + 1)
}

export function isInside(folder: string, path: string): boolean {
  return relative(folder, path).split(sep)[0] !== ".."
}

/** A real path as the owner reads it: short inside the agent's folder, whole elsewhere. */
export function shownPath(path: string, scene: Scene): string {
  const folder = realLocation(scene.folder)
  return isInside(folder, path) ? relative(folder, path) || "." : path
}

export function changedSincePreview(path: string): Error {
  return new Error(`${path} changed after it was previewed, so nothing was done. Look again.`)
}
