import { NAME, UNKNOWN, hasMark } from "../../patterns/marks"
import { liesIn, nameOf, parentOf, tidyPath } from "../../places/paths"
import { guessesOf, literal, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { isStream } from "../../shell/files"
import type { Option, Parsed } from "../parsed"
import type { Program } from "../program"
import { followLinks, isHarmless } from "./operands"
import { checkReplacing, type Kind, type Landing } from "./replacing"

const REMOTE = /^(?:[^/:]+:|rsync:\/\/)/

/** `cp`, `mv`, `ln` and `rsync`: sources, then a destination that is a file or a folder. */
export function transfers(kind: Kind) {
  return (call: Invocation, parsed: Parsed, program: Program): void => {
    call.keptToFolders = true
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
    for (const source of tree ? sources : []) followLinks(call, parsed, source)
    if (kind === "link" && parsed.has("-s", "--symbolic")) call.traits.linkTargets = [...call.paths]
    // A word that falls apart holds sources and a destination of its own.
    if (only && last && last.arg.values.some(hasMark)) return mayReplace(call, kind, last)
    const deletes = parsed.hasRole("deletes") && !isHarmless(call, parsed)
    if (deletes) {
      const fromSources = parsed.has("--remove-source-files", "--remove-sent-files")
      const emptied = fromSources ? sources : destination ? [destination] : []
      for (const { arg } of emptied) call.files.delete(arg, true)
      if (emptied.length === 0) call.loses("files on the other computer")
    }
    if (!destination) return
    call.read(destination, "names")
    if (destination.arg.values.some(isStream)) {
      if (kind === "move") for (const { arg } of sources) call.files.delete(arg, true)
      return
    }
    const remoteSources =
      parsed.operands.length > words.length ? [{ arg: literal(NAME), at: -1 }] : []
    const replaces = kind === "link" ? parsed.has("-f", "-F", "--force") : !keeps(kind, parsed)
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
    if (sources.some(({ arg }) => arg.values.includes("/dev/null"))) {
      call.write(destination)
      call.reader.markEmptied(call.position)
    }
  }
}

/** BSD's `cp` and `mv` take a `-n` among their files for one more file. */
function keeps(kind: Kind, parsed: Parsed): boolean {
  const counts = ({ at }: Option) => kind === "sync" || isAtAnEnd(at, parsed.operands)
  return (
    parsed.named("-n", "--no-clobber", "--ignore-existing").some(counts) &&
    !parsed.has("-f", "--force", "-i")
  )
}

const isAtAnEnd = (position: number, words: Placed[]) =>
  words.every(({ at }) => at > position) || words.every(({ at }) => at < position)

function readRemote(call: Invocation, { arg }: Placed): boolean {
  const remote = [...arg.values, arg.text].find((text) => REMOTE.test(text))
  if (remote === undefined) return false
  call.files.contact(
    remote.startsWith("rsync://") ? remote : remote.slice(0, remote.indexOf(":")),
    null,
  )
  call.risk("sends_data", "Copies files to or from another computer")
  call.stem = null
  call.traits.online = true
  call.traits.unconfinedBy ??= call.traits.program
  call.paths.push(UNKNOWN)
  return true
}

const hasEnding = (path: string) => /[^/.]\.\w+$/.test(path)

function isFolderLike(call: Invocation, path: string): boolean {
  const kind = call.reader.host.kindOf(path)
  return kind === null ? !hasEnding(path) : kind === "folder"
}

function isLink(call: Invocation, { values }: Arg): boolean {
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
  call: Invocation,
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
      // BSD's `cp -R new/ dest` and `ditto new dest` put what is in the folder straight into `dest`.
      const maySpill = kind === "copy" && (value.endsWith("/") || call.traits.program === "ditto")
      const spilled = maySpill ? [{ ...place, source: from, likely: true }] : []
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
      if (isFolder) return [inside, ...spilled]
      return isFile
        ? [{ ...place, source: from, likely: true }]
        : [{ ...place, source: from, likely: true }, inside]
    })
  })
}

function moveAway(
  call: Invocation,
  source: Placed,
  { source: path, path: movedTo }: Landing,
): void {
  const tree = isFolderLike(call, path)
  const need = call.files.changeAt({ path, written: path }, { tree, movedTo })
  if (need) call.changes.push({ need, at: source.at })
}

/** A relative link is read from the folder that holds it. */
function readFromLink(call: Invocation, source: Placed, { written }: Landing): void {
  const values = source.arg.values.map((value) =>
    /^[/\uFDD1]/.test(value) || written[0] !== "/" ? value : `${parentOf(written)}/${value}`,
  )
  call.read({ ...source, arg: { ...source.arg, values } }, "tree")
}

function mayReplace(call: Invocation, kind: Kind, word: Placed): void {
  call.change(word)
  if (!call.reader.host.isPresent) return
  if (kind === "move") call.refuse("It may move a file onto another, which deletes that one")
  else call.doubt("It may replace a file")
}
