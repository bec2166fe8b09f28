import { Glob } from "../patterns/glob"
import { BELOW, UNKNOWN, hasMark } from "../patterns/marks"
import { quoteInPattern, trimBlanks } from "../patterns/shell-pattern"
import type { HostView } from "../places/host-view"
import { liesIn, shortenHome } from "../places/paths"
import type { Need, Reading, Script } from "../needs/needs"
import { literal } from "../shell/arg"
import { runCommand } from "./command"
import { noteConfinement } from "./confinement"
import { checkKeysInTrees } from "./keys-in-trees"
import { Reader, TOO_DEEP, TOO_LONG, TooComplex, type Scope } from "../shell/reader"
import { checkEvaluatedVariables } from "../shell/variables"
import { walkCode } from "./walk"

const TOP: Scope = { input: { kind: "none" }, bound: new Map(), lead: [] }
const NO_NAMES: ReadonlySet<string> = new Set()
/** A request that is one `sh -c` and nothing else. */
const ONLY_A_SHELL = /^(?:\/usr)?(?:\/bin\/)?(?:ba|z|da)?sh -l?c (?:'[^']*'|"[^"\\$`]*"|\\'|"'")+$/

/** Reads all that a command line will do when it starts in the folder `start`. */
export function readShell(
  source: string,
  start: string,
  host: HostView,
  asksUnconfined: boolean,
): Reading {
  let reader = readOnce(source, start, host, NO_NAMES)
  if (reader.rebound.size > 0) reader = readOnce(source, start, host, reader.rebound)
  const whole = trimBlanks(source)
  if (whole === "") reader.refuse(source, "The command is empty")
  else if (reader.needs.length === 0 && reader.assigned.size === 0 && /^#[^\n]*$/.test(whole)) {
    reader.doubt(source, "The command is only a comment")
  }
  checkEvaluatedVariables(reader)
  checkFreshFiles(reader)

  const inner =
    reader.shellCode !== undefined && ONLY_A_SHELL.test(whole) ? [trimBlanks(reader.shellCode)] : []
  const { folder, home } = host.scene
  // The same words do something else in another folder.
  const moved =
    start === folder ? "" : `cd ${quoteInPattern(start).replace(home, shortenHome(home, home))} && `
  const wholes = hasMark(whole) ? [] : [whole, ...inner].map((text) => moved + text)
  const { needs, risks, partial, oneOff, mentioned, stumbledOn, hosts } = reader
  const unconfined = noteConfinement(reader, asksUnconfined)
  // A sandbox hides keys, so there a walk through folders cannot reach them.
  if (host.scene.sandbox !== "overlay" || unconfined) checkKeysInTrees(reader)
  return { needs, wholes, risks, unconfined, partial, oneOff, mentioned, stumbledOn, hosts }
}

function readOnce(
  source: string,
  start: string,
  host: HostView,
  distrusted: ReadonlySet<string>,
): Reader {
  const reader: Reader = new Reader(source, host, distrusted, (code, scope, folders) =>
    walkCode(reader, code, scope, folders),
  )
  if (/[\0\uFDD0\uFDD2-\uFDD6]/.test(source)) {
    reader.partial = true
    reader.refuse(source, "The command holds a character that cannot be checked")
    return reader
  }
  try {
    if (start !== host.scene.folder)
      runCommand(reader, TOP, host.scene.folder, ["cd", start].map(literal))
    walkCode(reader, source, TOP, [start])
  } catch (error) {
    // The parser's own recursion can overflow the stack before the depth limit is seen.
    if (!(error instanceof TooComplex || error instanceof RangeError)) throw error
    reader.partial = true
    reader.needs.length = Math.min(reader.needs.length, 1000)
    reader.refuse(source, error instanceof TooComplex ? error.message : TOO_DEEP)
  }
  return reader
}

/** The disk was looked at before the request ran, so what the request itself makes was not seen. */
function checkFreshFiles(reader: Reader): void {
  const scripts: Script[] = []
  for (const need of reader.needs)
    if (need.kind === "command" && need.script) scripts.push(need.script)
  if (scripts.length === 0 && reader.links.length === 0) return
  const writes = reader.needs.flatMap((need) => (need.kind === "write" && need.content ? need : []))
  if ((scripts.length + reader.links.length) * reader.needs.length > 100_000) {
    return reader.refuse("", TOO_LONG)
  }
  for (const { path } of scripts) {
    const real = reader.host.follow(path)
    if (writes.some((write) => overlaps(write.path, real, write.tree === true))) {
      reader.doubt(shortenHome(path, reader.scene.home), "It runs a script that it also writes")
    }
  }
  for (const link of reader.links) {
    const through = (need: Need) =>
      !link.own.includes(need) &&
      !(need.kind === "command" && need.paths === link.maker) &&
      pathsOf(need).some(
        (path) => overlaps(link.path, path, true) || overlaps(path, link.path, false),
      )
    if (reader.needs.some((need) => through(need))) {
      reader.doubt(shortenHome(link.path, reader.scene.home), "It uses a link that it also makes")
    }
  }
}

function pathsOf(need: Need): string[] {
  if (need.kind === "command")
    return need.inspectsOnly ? [] : [...need.paths, ...(need.script ? [need.script.path] : [])]
  return need.kind === "write" ? [need.written] : []
}

function overlaps(changed: string, path: string, tree: boolean): boolean {
  if (!hasMark(changed)) return tree ? liesIn(path, changed) : path === changed
  const shape = changed.includes(UNKNOWN) ? `/${BELOW}` : changed
  return (
    new Glob(shape, "path").matches(path) ||
    (tree && new Glob(`${shape}/${BELOW}`, "path").matches(path))
  )
}
