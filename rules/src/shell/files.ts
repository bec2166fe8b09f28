import { BELOW, UNKNOWN, firstMark, hasMark, showMarks } from "../patterns/marks"
import { Glob } from "../patterns/glob"
import {
  guardedSpans,
  isStatePath,
  reachesKeys,
  secretSpans,
  startupSpans,
  type Reach,
} from "../places/guarded"
import { endpointOf } from "../places/hosts"
import { joinPath, liesIn, nameOf, tidyPath } from "../places/paths"
import { pays } from "../money/paying"
import { isSending, type FileNeed } from "../needs/needs"
import { STATE_FOLDER_REASON } from "../needs/reasons"
import { guessesOf, type Arg } from "./arg"
import type { Reader } from "./reader"

const STREAM = /^\/dev\/(?:null|zero|u?random|tty|stdin|stdout|stderr|fd\/(?:[012]|63))$/
/** The host would find its own process there, and not the command's. */
const ABOUT_ITSELF = /^\/proc\/self\/(?!root|cwd|exe|fd$)\w+$/
/** In older shells `.*` matches `..`. */
const MAY_CLIMB = /(?:^|\/)\.\.?\uFDD2+\//

const HIDDEN_THEN_MARK = /\/\.[^\uFDD1-\uFDD3]{0,256}[\uFDD1-\uFDD3]/
const MARK_IN_ENDING = /[\uFDD1-\uFDD3][^.]*$/

export const isStream = (path: string) => STREAM.test(path)

export interface Located {
  /** Links followed. */
  path: string
  written: string
}

export interface Change extends Pick<FileNeed, "tree" | "movedTo"> {
  /** It puts new content there, so that code counts as guarded. */
  content?: boolean
  /** It needs a write rule wherever it is. */
  required?: boolean
}

/** What commands that run in one folder do to files and hosts. */
export class Files {
  constructor(
    readonly reader: Reader,
    readonly folder: string,
  ) {}

  locate(value: string): Located {
    if (isStream(value)) return { path: value, written: value }
    if (
      value[0] === UNKNOWN ||
      (value[0] !== "/" && this.folder[0] !== "/") ||
      MAY_CLIMB.test(value)
    ) {
      return { path: UNKNOWN, written: UNKNOWN }
    }
    const joined = value === "." ? this.folder : joinPath(this.folder, value)
    this.reader.spend(1 + (joined.length >> 7))
    const written = tidyPath(joined)
    const { host, scene } = this.reader
    const path = host.isPresent && !ABOUT_ITSELF.test(joined) ? host.follow(joined) : written
    if (path === UNKNOWN && !hasMark(joined))
      this.reader.doubt(value, "The path is too deep to check")
    if (isStatePath(path, scene) || (path !== written && isStatePath(written, scene))) {
      this.reader.refuse(showMarks(value), STATE_FOLDER_REASON)
    }
    return { path, written }
  }

  /** Every place that a word stands for, the targets of links among a glob's matches included. */
  locateAll(arg: Arg): Located[] {
    const located = arg.values.map((value) => this.locate(value))
    const { host } = this.reader
    if (!host.isPresent || arg.linkFree) return located
    return located.flatMap((one) => {
      if (!hasMark(one.path) || one.path.includes(UNKNOWN)) return [one]
      const links = host.pickMatches("links among", one.path, (match, isLink) =>
        isLink ? match : null,
      )
      const targets = links.map((link) => this.locate(link))
      if (one.path.includes(BELOW)) this.reader.stumbledOn.push(...targets.map(({ path }) => path))
      return [one, ...targets]
    })
  }

  /** The paths that a word names, and whether reading them that deeply can touch keys. */
  reach(arg: Arg, depth: Reach): { paths: string[]; guarded: boolean } {
    const located = this.locateAll(arg)
    const hinted = arg.hints?.map((hint) => this.locate(hint))
    const { scene } = this.reader
    const isGuarded = ({ path, written }: Located) =>
      secretSpans(path).length > 0 ||
      (written !== path && secretSpans(written).length > 0) ||
      reachesKeys(path, depth, scene) ||
      (depth !== "names" && mayBeEnvFile(path))
    return {
      paths: located.map(({ path }) => path).filter((path) => !isStream(path)),
      guarded:
        located.some(isGuarded) ||
        hinted?.some(isGuarded) === true ||
        (depth !== "names" && arg.values.some((value) => MAY_CLIMB.test(value))),
    }
  }

  /** A glob hands a program any file whose name starts with a dash, and it is taken for an option. */
  dashedMatches({ values, tame }: Arg): string[] {
    const globs = tame ? [] : values.filter((value) => /^\uFDD2[^/]*$/.test(value))
    return globs.flatMap((glob) =>
      this.reader.host.pickMatches("options among", this.locate(glob).path, (match) =>
        nameOf(match)[0] === "-" ? nameOf(match) : null,
      ),
    )
  }

  /** A write that needs a `file_write` rule. */
  write(arg: Arg): FileNeed[] {
    return this.change(arg, { content: true, required: true })
  }

  change(arg: Arg, change: Change): FileNeed[] {
    const places = this.locateAll(arg)
    const guardedMatches = places
      .filter(({ path }) => change.content && hasMark(path) && !path.includes(UNKNOWN))
      .flatMap(({ path }) =>
        this.reader.host.pickMatches("guarded among", path, (match) =>
          guardedSpans(match).length > 0 ? match : null,
        ),
      )
      .map((path) => ({ path, written: path }))
    const needs = [...places, ...guardedMatches].flatMap(
      (located) => this.changeAt(located, change) ?? [],
    )
    for (const hint of arg.hints ?? []) {
      const located = this.locate(hint)
      if (isGuardedChange(located.path, change)) this.changeAt(located, change)
    }
    return needs
  }

  changeAt({ path, written }: Located, change: Change): FileNeed | undefined {
    if (isStream(path) || isStream(written)) return undefined
    const { tree, movedTo, content } = change
    const { folder } = this.reader.scene
    const amongHidden =
      content === true &&
      hasMark(path) &&
      HIDDEN_THEN_MARK.test(liesIn(path, folder) ? path.slice(folder.length) : path)
    const required = change.required === true || amongHidden || isGuardedChange(path, change)
    const unnamed = amongHidden || MARK_IN_ENDING.test(nameOf(path).slice(-64))
    if (!movedTo && nameOf(path)[0] === "-")
      this.reader.doubt(
        showMarks(path),
        "A glob would hand this file's name to a program as an option",
      )
    const need: FileNeed = { kind: "write", path, written, required, tree, content, unnamed }
    this.reader.needs.push(need)
    if (movedTo)
      this.reader.needs.push({ kind: "delete", path, written, required: false, tree, movedTo })
    return need
  }

  delete(arg: Arg, tree: boolean): void {
    for (const value of new Set(guessesOf(arg))) {
      const located = this.locate(value)
      const isTree = tree && this.reader.host.kindOf(located.path) !== "file"
      const guessed = !arg.values.includes(value)
      this.reader.needs.push({ kind: "delete", ...located, required: true, tree: isTree, guessed })
    }
  }

  /** An address that ask and deny rules for network calls apply to. */
  contact(address: string, method: string | null, body?: string): string {
    const mark = firstMark(address)
    const known =
      mark < 0
        ? address
        : /^(?:\w+:\/\/)?[^/]+\//.exec(address.slice(0, mark).replace(/^\w+:\/\/[^/]*$/, ""))?.[0]
    const endpoint = known === undefined ? undefined : endpointOf(known)
    const target = known === undefined ? UNKNOWN : endpoint?.target
    // A program that is given only a host may ask it for any path.
    const path = endpoint && mark < 0 && (method ?? endpoint.path) ? endpoint.path : UNKNOWN
    const query = endpoint?.query ?? ""
    if (target) {
      const sends = method !== null && (isSending(method) || body !== undefined)
      const seen = { sends, path: endpoint?.path ?? "", query, body }
      // An address that is only mentioned may never be called.
      const paying = (method !== null || body !== undefined) && pays(seen)
      const need = { target, path, query, method, spelled: 0, required: false, sends, pays: paying }
      this.reader.needs.push({ kind: "network", ...need })
    }
    return target ?? address
  }
}

function isGuardedChange(path: string, { content }: Change): boolean {
  return (content ? guardedSpans(path) : startupSpans(path)).length > 0
}

function mayBeEnvFile(path: string): boolean {
  if (!hasMark(path)) return false
  const name = nameOf(path)
  return name[0] === "." && new Glob(name.toLowerCase(), "path").matches(".env")
}
