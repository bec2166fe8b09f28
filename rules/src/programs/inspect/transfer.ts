import { BELOW, NAME, UNKNOWN, hasMark } from "../../patterns/marks"
import { guardedSpans, startupSpans } from "../../places/guarded"
import { liesIn, nameOf, parentOf, tidyPath } from "../../places/paths"
import { guessesOf, literal, type Arg } from "../../shell/arg"
import type { Call, Placed } from "../../shell/call"
import { isStream, type Located } from "../../shell/files"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { isHarmless } from "./inspect"

type Kind = "copy" | "move" | "link" | "sync"

/** Where one source ends up. */
interface Landing extends Located {
  source: string
  /** False for `dest/name` when `dest` looks like a file's name. */
  likely: boolean
}

const REMOTE = /^(?:[^/:]+:|rsync:\/\/)/

/** `cp`, `mv`, `ln` and `rsync`: sources, then a destination that is a file or a folder. */
export function transfers(kind: Kind) {
  return (call: Call, parsed: Parsed, program: Program): void => {
    call.confined = true
    const [intoFolder] = parsed.valuesOf("-t", "--target-directory")
    const words = parsed.operands.filter((word) => kind !== "sync" || !readRemote(call, word))
    const last = parsed.operands.at(-1)
    const only = parsed.operands.length === 1 && !intoFolder
    const destination =
      intoFolder ??
      (only ? (kind === "link" ? call.here : undefined) : words.find((word) => word === last))
    const sources = words.filter((word) => word !== destination)
    const tree = kind === "move" || program.recursive === true || parsed.hasRole("recursive")
    for (const source of sources) call.read(source, tree || kind === "link" ? "tree" : "contents")
    // A word that falls apart holds sources and a destination of its own.
    if (only && last && last.arg.values.some(hasMark)) return mayReplace(call, kind, last)
    const deletes = parsed.hasRole("deletes") && !isHarmless(call, parsed)
    if (deletes) {
      const fromSources = parsed.has("--remove-source-files", "--remove-sent-files")
      for (const { arg } of fromSources ? sources : [destination ?? { arg: literal(UNKNOWN) }])
        call.files.delete(arg, true)
    }
    if (!destination) return
    call.read(destination, "names")
    if (destination.arg.values.some(isStream)) {
      if (kind === "move") for (const { arg } of sources) call.files.delete(arg, true)
      return
    }
    const remoteSources =
      parsed.operands.length > words.length ? [{ arg: literal(NAME), at: -1 }] : []
    const keeps =
      parsed.has("-n", "--no-clobber", "--ignore-existing") &&
      kind !== "link" &&
      !parsed.has("-f", "--force", "-i")
    const replaces = kind === "link" ? parsed.has("-f", "--force") : !keeps
    const many = intoFolder !== undefined || sources.length > 1
    const made: string[] = []
    for (const source of [...sources, ...remoteSources]) {
      for (const landing of landingsOf(call, parsed, kind, source.arg, destination.arg, many)) {
        if (replaces && call.reader.host.isPresent) checkReplacing(call, kind, landing, tree)
        const need = call.files.changeAt(landing, {
          content: landing.likely,
          tree: tree && kind !== "link" && isFolderLike(call, landing.source),
        })
        if (need) call.changes.push({ need, at: destination.at })
        if (kind === "move") moveAway(call, source, landing)
        if (kind === "link" && source.arg.text[0] !== "/") readFromLink(call, source, landing)
        if (
          kind === "link" ||
          parsed.has("-s", "-l", "--symbolic-link", "--link") ||
          isLink(call, source.arg)
        )
          made.push(landing.written)
      }
    }
    for (const path of made) call.reader.links.push({ path, maker: call.paths, own: call.needs })
    if (sources.some(({ arg }) => arg.values.includes("/dev/null"))) call.write(destination)
  }
}

function readRemote(call: Call, { arg }: Placed): boolean {
  const remote = [...arg.values, arg.text].find((text) => REMOTE.test(text))
  if (remote === undefined) return false
  call.files.contact(
    remote.startsWith("rsync://") ? remote : remote.slice(0, remote.indexOf(":")),
    null,
  )
  call.risk("sends_data", "Copies files to or from another computer")
  call.stem = null
  call.paths.push(UNKNOWN)
  return true
}

const hasEnding = (path: string) => /[^/.]\.\w+$/.test(path)

function isFolderLike(call: Call, path: string): boolean {
  const kind = call.reader.host.kindOf(path)
  return kind === null ? !hasEnding(path) : kind === "folder"
}

function isLink(call: Call, { values }: Arg): boolean {
  const { host } = call.reader
  return (
    host.isPresent &&
    values.some((value) => {
      const { path, written } = call.files.locate(value)
      return path !== tidyPath(`${host.follow(parentOf(written))}/${nameOf(written)}`)
    })
  )
}

function landingsOf(
  call: Call,
  parsed: Parsed,
  kind: Kind,
  source: Arg,
  destination: Arg,
  many: boolean,
): Landing[] {
  const { files, reader } = call
  const keepsPath = parsed.has("--parents", "--relative") || (kind === "sync" && parsed.has("-R"))
  const asFile = parsed.has("-T", "--no-target-directory") && kind !== "sync"
  const isGlob = source.values.some(hasMark) && !hasMark(source.text)
  return guessesOf(destination).flatMap((target) => {
    const place = files.locate(target)
    const there = reader.host.kindOf(place.path)
    const isFolder =
      !asFile &&
      (many ||
        isGlob ||
        there === "folder" ||
        /(?:\/|(?:^|\/)\.\.?)$/.test(target) ||
        liesIn(reader.scene.folder, place.path))
    const madeHere = reader.madeFolders.some((made) => liesIn(made, place.path))
    const isFile =
      asFile || there === "file" || (reader.host.isPresent && !hasMark(place.path) && !madeHere)
    if (isFolder || madeHere) call.folders.push(place.path)
    return guessesOf(source).flatMap((value) => {
      const from = files.locate(value).path
      const contentsOnly = nameOf(value) === "." || (kind === "sync" && value.endsWith("/"))
      // Only a name is taken from an unknown source, so it cannot lead out of the folder.
      const name = keepsPath
        ? value
        : contentsOnly
          ? "."
          : nameOf(value).replace(/^.*[\uFDD1\uFDD3]/s, NAME)
      const inside = {
        ...files.locate(`${target}/${name}`),
        source: from,
        likely: isFolder || !hasEnding(target),
      }
      if (isFolder) return [inside]
      return isFile
        ? [{ ...place, source: from, likely: true }]
        : [{ ...place, source: from, likely: true }, inside]
    })
  })
}

function moveAway(call: Call, source: Placed, { source: path, path: movedTo }: Landing): void {
  const tree = isFolderLike(call, path)
  const need = call.files.changeAt({ path, written: path }, { tree, movedTo })
  if (need) call.changes.push({ need, at: source.at })
}

/** A relative link is read from the folder that holds it. */
function readFromLink(call: Call, source: Placed, { written }: Landing): void {
  const values = source.arg.values.map((value) =>
    /^[/\uFDD1]/.test(value) || written[0] !== "/" ? value : `${parentOf(written)}/${value}`,
  )
  call.read({ ...source, arg: { ...source.arg, values } }, "tree")
}

function mayReplace(call: Call, kind: Kind, word: Placed): void {
  call.change(word)
  if (!call.reader.host.isPresent) return
  if (kind === "move") call.refuse("It may move a file onto another, which deletes that one")
  else call.doubt("It may replace a file")
}

/** On the host: a move onto a file deletes it, and a copy onto one is a write. */
function checkReplacing(call: Call, kind: Kind, landing: Landing, tree: boolean): void {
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
    found = host.pickMatches(
      `landing in ${parentOf(path)} from`,
      source,
      (match, _isLink, probe) => {
        const target = tidyPath(`${parentOf(path)}/${nameOf(match)}`)
        return match === target
          ? null
          : pick(match, target, probe.kindOf(target) === "file", guardedSpans(target).length > 0)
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
