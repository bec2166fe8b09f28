import { BELOW, NAME, UNKNOWN, hasMark } from "../../patterns/marks"
import { codeSpans, guardedSpans, mayBeGuardedName, startupSpans } from "../../places/guarded"
import { nameOf, parentOf, tidyPath } from "../../places/paths"
import { literal } from "../../shell/arg"
import type { Invocation } from "../../shell/call"
import type { Located } from "../../shell/files"

export type Kind = "copy" | "move" | "link" | "sync"

/** Where one source ends up. */
export interface Landing extends Located {
  source: string
  /** False for `dest/name` when `dest` looks like a file's name. */
  likely: boolean
}

/** On the host: a move onto a file deletes it, and a copy onto one is a write. */
export function checkReplacing(
  call: Invocation,
  kind: Kind,
  landing: Landing,
  tree: boolean,
): void {
  const { host, needs, madeFolders, landed } = call.reader
  const { source, path } = landing
  const gathers =
    nameOf(path) === nameOf(source).replace(/^.*\uFDD3/s, NAME) && !hasMark(parentOf(path))
  // A file that would be replaced is marked with "!", and a guarded new one is not.
  const pick = (from: string, target: string, exists: boolean, guarded: boolean) => {
    const clashes = exists || (landed.get(target) ?? from) !== from
    landed.set(target, from)
    return clashes ? `!${target}` : guarded ? target : null
  }
  let found: string[]
  if (!hasMark(path)) {
    const earlier = needs.some(
      (need) => need.kind === "write" && need.content && !need.tree && need.path === path,
    )
    const intoFolder = host.kindOf(path) === "folder" || madeFolders.includes(path)
    const piles = kind === "move" && !intoFolder && (earlier || hasMark(source))
    found = path !== source && (host.kindOf(path) === "file" || piles) ? [`!${path}`] : []
    if (found.length === 0 && !intoFolder && !hasMark(source)) {
      found = host.pickMatches(`landing at ${path} from`, source, () =>
        pick(source, path, false, false),
      )
    }
  } else if (gathers) {
    // One listing is far quicker than a look at each of thousands of names.
    const there = host.probe?.list(parentOf(path)) ?? []
    const taken = new Set(there.map(({ name }) => name.normalize("NFC").toLowerCase()))
    const folder = parentOf(path).replace(/\/$/, "")
    const inGuardedFolder = guardedSpans(`${folder}/${NAME}`).length > 0
    found = host.pickMatches(
      `landing in ${parentOf(path)} from`,
      source,
      (match, _isLink, probe) => {
        const name = nameOf(match)
        const target = `${folder}/${name}`
        if (match === target) return null
        const exists = taken.has(name.toLowerCase()) && probe.kindOf(target) === "file"
        const mayBeGuarded = inGuardedFolder || mayBeGuardedName(name) || codeSpans(name).length > 0
        return pick(match, target, exists, mayBeGuarded && guardedSpans(target).length > 0)
      },
    )
  } else
    found = host.pickMatches("files among", path, (match, _isLink, probe) =>
      probe.kindOf(match) === "file" ? UNKNOWN : null,
    )

  if (
    tree &&
    kind !== "move" &&
    kind !== "link" &&
    (hasMark(source) ? gathers : host.kindOf(source) === "folder")
  ) {
    const [from, to] = hasMark(source) ? [parentOf(source), parentOf(path)] : [source, path]
    const nested = host.pickMatches(
      `landing under ${to} from`,
      `${source}/${BELOW}`,
      (match, _isLink, probe) => {
        const target = tidyPath(to + match.slice(from.length))
        return pick(match, target, probe.kindOf(target) === "file", startupSpans(target).length > 0)
      },
    )
    found = [...found, ...nested]
  }
  for (const entry of new Set(found)) {
    const target = entry.replace(/^!/, "")
    const removes = kind === "move" || kind === "link"
    if (entry === UNKNOWN && removes)
      call.refuse("It may put a file in place of another, which deletes that one")
    else if (entry === UNKNOWN) call.doubt("It may replace a file")
    else if (entry !== target && removes) call.files.delete(literal(target), false)
    else call.files.write(literal(target))
  }
}
