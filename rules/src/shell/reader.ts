import type { Scene } from "@reins/protocol"
import { LIMITS } from "@reins/protocol/limits"
import { UNKNOWN, hasMark } from "../patterns/marks"
import type { HostView } from "../places/host-view"
import type { Risk } from "../types"
import type { Need } from "../needs/needs"
import type { Arg } from "./arg"

/** Where a command's standard input comes from. */
export type Input =
  | { kind: "none" }
  | { kind: "text"; text: string }
  | { kind: "file"; file: Arg }
  /** `names` are certain: `find -print0` writes them. */
  | { kind: "pipe"; hints: readonly string[]; names?: Arg }

/** A word that comes before a command's own, and whether a pattern must spell it out. */
export interface LeadWord {
  text: string
  spelled: boolean
}

/** What a command inherits from the constructs and programs around it. */
export interface Scope {
  input: Input
  /** Loop variables and positional parameters, whose values are certain. */
  bound: ReadonlyMap<string, Arg>
  /** The words that its rule must start with: `sudo`, `npx`, `NAME=value`. */
  lead: readonly LeadWord[]
  /** The same with the wrappers left in, when there are any. */
  typedLead?: readonly LeadWord[]
  /** Why the lead needs naming. */
  caution?: string
  /** It runs as root, so only its exact words are proposed. */
  raised?: boolean
  /** The next word may be a package or a script, not only a program. */
  viaRunner?: boolean
  /** The program around it that cannot work in a sandbox. */
  unconfinedBy?: string
}

/** What a variable was seen to hold. */
interface Assigned {
  hints: string[]
  tame: boolean
  /** Its value, while it has been given only one. */
  only?: Arg
}

/** The folders the shell may be in after a command has succeeded, and after it has failed. */
export interface Flow {
  ok: readonly string[]
  failed: readonly string[]
}

const MOST_FOLDERS = 6
/** A step is about one word or one path, and this many take a tenth of a second at worst. */
const MOST_STEPS = 6000
const MOST_HINTS = 32

export const stay = (folders: readonly string[]): Flow => ({ ok: folders, failed: folders })

export function union(first: readonly string[], second: readonly string[]): readonly string[] {
  if (first === second || second.every((folder) => first.includes(folder))) return first
  const all = [...new Set([...first, ...second])]
  return all.length > MOST_FOLDERS ? [UNKNOWN] : all
}

export const either = ({ ok, failed }: Flow) => union(ok, failed)

export const TOO_DEEP = `The command is nested more than ${LIMITS.shellDepth} deep`

export const TOO_LONG = "The command is too long to check"

/** Ends the reading of a command that is past a limit. */
export class TooComplex extends Error {}

/** What is gathered while one request's commands are read. */
export class Reader {
  readonly scene: Scene
  readonly needs: Need[] = []
  readonly risks: Risk[] = []
  /** Words that commands so far may have printed. */
  readonly printed: string[] = []
  /** What the latest `find -print0` lists. */
  listing: Arg | undefined
  /** The code of the latest `sh -c`. */
  shellCode: string | undefined
  /** Links that the request itself makes, with the paths and needs of the command that does. */
  readonly links: { path: string; maker: string[]; own: Need[] }[] = []
  readonly madeFolders: string[] = []
  /** The source of each file that the request puts somewhere, to see two land on one name. */
  readonly landed = new Map<string, string>()
  /** Variables that were given a value, with what each was seen to hold. */
  readonly assigned = new Map<string, Assigned>()
  /** Bound variables that are also assigned, so that their binding says nothing. */
  readonly rebound = new Set<string>()
  /** Variables whose value was relied on, so that any later assignment makes them rebound. */
  readonly settled = new Set<string>()
  /** Variables whose content the shell evaluates as arithmetic. */
  readonly evaluated = new Set<string>()
  /** The folders whose files it prints or packs, each with the names that it leaves out. */
  readonly trees: { folder: string; skipped: string[] }[] = []
  readonly mentioned: string[] = []
  /** Where links lead that a walk through folders comes upon. No word names these places. */
  readonly stumbledOn: string[] = []
  readonly hosts: string[] = []
  partial = false
  oneOff = false
  /** `exec` has given the whole shell another input. */
  inputReplaced = false
  namesZsh = false
  /** A file was run in the shell itself, and may have set any variable. */
  sourced = false
  private steps = 0
  private depth = 0

  constructor(
    readonly source: string,
    readonly host: HostView,
    readonly distrusted: ReadonlySet<string>,
    /** Reads shell code that a program is given. */
    readonly readCode: (code: string, scope: Scope, folders: readonly string[]) => Flow,
  ) {
    this.scene = host.scene
  }

  /** A question that only a rule for the whole request answers. */
  doubt(text: string, reason: string): void {
    this.needs.push({ kind: "doubt", text, reason, coverable: true })
  }

  /** A question that no rule answers. */
  refuse(text: string, reason: string): void {
    this.needs.push({ kind: "doubt", text, reason, coverable: false })
  }

  /** The writes noted from this position on leave their files empty, where those hold something. */
  markEmptied(position: number): void {
    for (const need of this.needs.slice(position)) {
      const exists = (path: string) =>
        !this.host.isPresent || hasMark(path) || this.host.kindOf(path) === "file"
      if (need.kind === "write" && exists(need.path)) need.empties = true
    }
  }

  printedSince(mark: number): string[] {
    return this.printed.slice(mark, mark + MOST_HINTS)
  }

  spend(steps: number): void {
    this.steps += steps
    if (this.steps > MOST_STEPS) throw new TooComplex(TOO_LONG)
  }

  enter(): void {
    if (++this.depth > LIMITS.shellDepth) {
      throw new TooComplex(TOO_DEEP)
    }
  }

  leave(): void {
    this.depth--
  }
}
