import { lstatSync } from "node:fs"
import { join, relative, resolve, sep } from "node:path"
import type { Scene } from "@reins/protocol"
import { z } from "zod"
import { realLocation } from "./real-location"

export { realLocation }

export const pathSchema = z
  .string()
  .min(1, "Give a path")
  .max(4096, "A path is at most 4,096 characters")
  .describe("Relative to your folder, or absolute")

export const entryAt = (path: string) => lstatSync(path, { throwIfNoEntry: false })

export function absolutePath(path: string, scene: Scene): string {
  return /^~(\/|$)/.test(path) ? join(scene.home, path.slice(1)) : resolve(scene.folder, path)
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
