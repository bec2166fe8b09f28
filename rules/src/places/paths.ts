import type { Scene } from "@reins/protocol"
import { SCRATCH } from "./system"
import { UNKNOWN, firstMark, showMarks } from "../patterns/marks"

const UNTIDY = /\/\.{0,2}(?:\/|$)|[^ -~]/
const SYSTEM_FOLDER =
  /^\/(?:private\/)?(?:bin|boot|dev|etc|lib\w*|opt|proc|root|run|sbin|sys|usr|var(?!\/(?:tmp|folders)\/)|Applications|Library|System)(?:\/|$)/
const FOLDER_OF_HOMES_OR_DISKS = /^\/(?:(?:home|Users)(?:\/[^/]+)?|mnt|media|Volumes)$/

/** Resolves `.`, `..` and the Unicode form of an absolute path. */
export function tidyPath(path: string): string {
  if (!UNTIDY.test(path)) return path
  const names: string[] = []
  for (const name of path.normalize("NFC").split("/")) {
    if (name !== "..") {
      if (name !== "" && name !== ".") names.push(name)
    } else if (firstMark(names.pop() ?? "") >= 0) return UNKNOWN
  }
  return `/${names.join("/")}`
}

/** The path from the root, not yet tidied. */
export function joinPath(folder: string, path: string): string {
  return path[0] === "/" ? path : `${folder}/${path}`
}

export function expandHome(path: string, home: string): string {
  return path === "~" || path.startsWith("~/") ? home + path.slice(1) : path
}

/** The absolute path that a rule or a request means: a relative one starts at the agent's folder. */
export function resolvePath(path: string, scene: Scene): string {
  const { home, folder } = tidyScene(scene)
  return tidyPath(joinPath(folder, expandHome(path, home)))
}

let latest: { given: Scene; tidied: Scene } | undefined

/** Without its facts. The latest answer is kept, since one agent's requests share a scene. */
export function tidyScene({ home, folder, stateFolder, sandbox }: Scene): Scene {
  const given = latest?.given
  if (
    latest &&
    given?.home === home &&
    given.folder === folder &&
    given.stateFolder === stateFolder &&
    given.sandbox === sandbox
  )
    return latest.tidied
  const tidy = (path: string) => tidyPath(expandHome(path, home))
  const tidied = {
    home: tidyPath(home),
    folder: tidy(folder),
    stateFolder: stateFolder && tidy(stateFolder),
    sandbox,
  }
  latest = { given: { home, folder, stateFolder, sandbox }, tidied }
  return tidied
}

/** True for the folder itself too. */
export function liesIn(path: string, folder: string): boolean {
  const { length } = folder
  const endsThere = path.length === length || path[length] === "/" || folder === "/"
  // Quicker than `startsWith` for a long folder.
  return endsThere && path.slice(0, length) === folder && !path.includes(UNKNOWN)
}

export const parentOf = (path: string) => path.slice(0, Math.max(path.lastIndexOf("/"), 1))

export function nameOf(path: string): string {
  let end = path.length
  while (end > 1 && path[end - 1] === "/") end--
  return path.slice(path.lastIndexOf("/", end - 1) + 1, end)
}

/** The longest start of a path that is known before the command runs. */
export function knownFolderOf(path: string): string {
  const mark = firstMark(path)
  return mark < 0 ? path : parentOf(path.slice(0, mark))
}

export function shortenHome(path: string, home: string): string {
  return home !== "/" && liesIn(path, home) ? `~${path.slice(home.length)}` : path
}

export function holdsHomes(folder: string, { home }: Scene): boolean {
  return liesIn(home, folder) || FOLDER_OF_HOMES_OR_DISKS.test(folder)
}

/** The home folder, what lies above it, and the system's own: no proposal opens these. */
export function isTooBroad(folder: string, scene: Scene): boolean {
  const { home, folder: own } = scene
  if (holdsHomes(folder, scene)) return true
  if (liesIn(folder, home) || (liesIn(folder, own) && parentOf(own) !== "/")) return false
  return SYSTEM_FOLDER.test(folder)
}

/** The path and each folder above it, nearest first. */
export function upwardsFrom(path: string): string[] {
  const paths = [path]
  for (let folder = path; folder.lastIndexOf("/") >= 0 && folder !== "/";)
    paths.push((folder = parentOf(folder)))
  return paths
}

/** Each folder once, without those that lie in another. */
export function outermost(folders: readonly string[]): string[] {
  const all = new Set(folders)
  return [...all].filter(
    (folder) => !upwardsFrom(folder).some((up) => up !== folder && all.has(up)),
  )
}

/** The nearest folder that holds all of these. */
export function commonFolderOf([first = "/", ...others]: readonly string[]): string {
  return upwardsFrom(first).find((up) => others.every((folder) => liesIn(folder, up))) ?? "/"
}

/** The widest folder around a path that a proposal may open; undefined where there is none. */
export function treeAround(path: string, scene: Scene): string | undefined {
  const folder = knownFolderOf(parentOf(path))
  if (liesIn(folder, scene.folder) && !isTooBroad(scene.folder, scene)) return scene.folder
  const above = upwardsFrom(folder)
  const broad = above.findIndex((up) => up === SCRATCH || isTooBroad(up, scene))
  return above[broad - 1]
}

export const showPath = (path: string, { home }: Scene) => showMarks(shortenHome(path, home))
