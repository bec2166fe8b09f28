import type { Scene } from "@reins/protocol"
import { UNKNOWN, firstMark } from "../patterns/marks"

const UNTIDY = /\/\/|\/\.\.?(?:\/|$)|.\/$|[^ -~]/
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

/** The latest answer is kept, since one agent's requests all come from one place. */
export function tidyScene({ home, folder, stateFolder }: Scene): Scene {
  const given = latest?.given
  if (
    latest &&
    given?.home === home &&
    given.folder === folder &&
    given.stateFolder === stateFolder
  )
    return latest.tidied
  const tidy = (path: string) => tidyPath(expandHome(path, home))
  const tidied = {
    home: tidyPath(home),
    folder: tidy(folder),
    stateFolder: stateFolder && tidy(stateFolder),
  }
  latest = { given: { home, folder, stateFolder }, tidied }
  return tidied
}

/** True for the folder itself too. */
export function liesIn(path: string, folder: string): boolean {
  if (!path.startsWith(folder) || path.includes(UNKNOWN)) return false
  return path.length === folder.length || path[folder.length] === "/" || folder === "/"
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
