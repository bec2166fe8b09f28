import { BELOW, NAME, UNKNOWN, firstMark, hasMark } from "../patterns/marks"

// The usual ways to take a path apart in `${…}`. Each gives `UNKNOWN` for any other use.

/** `${f%.jpg}`, `${f%/*}` and `${f##*\/}`. */
export function afterRemoving(path: string, operator: string, removed: string): string {
  if (path.includes(UNKNOWN)) return UNKNOWN
  const slash = path.lastIndexOf("/")
  const name = path.slice(slash + 1)
  if (operator === "##" && removed === "*/") return name.replace(/^.*\uFDD3/s, NAME)
  if (operator !== "%") return UNKNOWN
  if (removed === "/*" && slash > 0)
    return name.includes(BELOW) ? path.slice(0, slash + 1) + BELOW : path.slice(0, slash)
  const ending = removed === ".*" ? /\.\w+$/.exec(name)?.[0] : /^\.[\w.]+$/.exec(removed)?.[0]
  if (!ending) return UNKNOWN
  if (name.endsWith(ending) && name !== ending) return path.slice(0, -ending.length)
  return hasMark(name.slice(-1)) ? path : UNKNOWN
}

/** `${f#./}` and the like take off whole folders, or nothing. */
export function afterDroppingFolders(path: string, removed: string): string[] {
  if (!removed.endsWith("/") || /\uFDD1|\.\.|\/\//.test(path + " " + removed)) return [UNKNOWN]
  if (!/[*?[]/.test(removed) && path.startsWith(removed)) return [path.slice(removed.length)]
  return [path, BELOW + (/\.\w+$/.exec(path)?.[0] ?? "")]
}

/** `${f// /_}` renames inside the part that a glob found, and cannot make a `/` or a `..`. */
export function afterReplacing(path: string, from: string, to: string): string {
  const plain = /^[\w -]+$/.test(from) && /^\w[\w-]*$/.test(to)
  const mark = firstMark(path)
  if (!plain || mark < 0 || path.includes(UNKNOWN)) return UNKNOWN
  const folder = path.slice(0, path.lastIndexOf("/", mark) + 1)
  const rest = path.slice(folder.length)
  if (folder.includes(from) || /^\.|\/\./.test(rest)) return UNKNOWN
  const ending = /\.\w+$/.exec(rest)?.[0] ?? ""
  return folder + (/[/\uFDD3]/.test(rest) ? BELOW : NAME) + (ending.includes(from) ? "" : ending)
}
