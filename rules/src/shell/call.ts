import { UNKNOWN, showMarks } from "../patterns/marks"
import { secretSpans, type Reach } from "../places/guarded"
import type { RiskKind } from "../types"
import type { CommandNeed, FileNeed, Need, Script } from "../needs/needs"
import { MAY_DELETE, STATE_FOLDER_REASON, brief, guardedReason } from "../needs/reasons"
import { literal, type Arg } from "./arg"
import { Files, type Change } from "./files"
import type { Flow, Reader, Scope } from "./reader"
import { showCommand } from "./show-command"

/** A word or an option's value, and its position in the command. */
export interface Placed {
  arg: Arg
  at: number
}

/** Reads a command that another one runs. Handed in, because programs are known a floor above. */
type RunCommand = (
  reader: Reader,
  scope: Scope,
  folder: string,
  args: readonly Arg[],
  settings?: readonly Arg[],
) => Flow

/** One simple command while it is read. What is known of its program is noted here. */
export class Invocation {
  files: Files
  /** `free` needs no rule and is listed; a `wrapper` needs none and is not. */
  role: "ruled" | "free" | "wrapper" = "ruled"
  /** How many words a useful rule keeps; null where only all of them will do. */
  stem: number | null = 1
  keptToFolders = false
  /** It only looks at names, so a link made beside it cannot mislead it. */
  inspectsOnly = false
  /** What its need says of its program. */
  readonly traits: Pick<
    CommandNeed,
    "program" | "untold" | "deletes" | "looks" | "linkTargets" | "online" | "unconfinedBy"
  >
  /** Set by a command that changes the shell's folder, or ends it. */
  flow: Flow | undefined
  script: Script | undefined
  caution: string | undefined
  readonly paths: string[] = []
  readonly folders: string[] = []
  inputs: string[] | undefined
  /** Words that no wildcard may cover, by position. */
  spelled: Set<number> | undefined
  /** Words that are only text, so that a guarded name in them means nothing. */
  plainText: Set<number> | undefined
  /** Words that mean another file in another folder, with their absolute paths. */
  anchored: Map<number, string> | undefined
  /** Where its subcommands stand. One that follows an unlisted option is not certain. */
  readonly subcommands: { at: number; certain: boolean }[] = []
  /** The changes that its own words name. */
  readonly changes: { need: FileNeed; at: number }[] = []
  namesItsHosts = false
  /** With no path among its words it works on its input, not on its folder. */
  filters = false
  /** Where its own need goes among those of the request. */
  readonly position: number

  constructor(
    readonly reader: Reader,
    readonly scope: Scope,
    readonly folder: string,
    readonly args: readonly Arg[],
    private readonly runCommand: RunCommand,
  ) {
    this.files = new Files(reader, folder)
    this.position = reader.needs.length
    this.traits = { program: this.name, unconfinedBy: scope.unconfinedBy }
  }

  get name(): string {
    return this.args[0]?.text ?? ""
  }

  /** The needs noted since it began. */
  get needs(): Need[] {
    return this.reader.needs.slice(this.position)
  }

  /** The folder it runs in, as if a word named it. */
  get here(): Placed {
    return { arg: literal("."), at: -1 }
  }

  from(start: number): Placed[] {
    const words: Placed[] = []
    for (let at = start; at < this.args.length; at++) words.push({ arg: this.args[at] as Arg, at })
    return words
  }

  doubt(reason: string): void {
    this.reader.doubt(showCommand(this.args, this.reader.scene), reason)
  }

  refuse(reason: string): void {
    this.reader.refuse(showCommand(this.args, this.reader.scene), reason)
  }

  /** A word that may turn out to make it a delete. A whole rule covers one that the agent cannot set. */
  mayDelete({ inherited }: Arg): void {
    if (inherited) this.doubt(MAY_DELETE)
    else this.refuse(MAY_DELETE)
  }

  risk(kind: RiskKind, text: string): void {
    this.reader.risks.push({ kind, text })
  }

  spell(caution: string, ...positions: number[]): void {
    this.spelled ??= new Set()
    for (const at of positions) this.spelled.add(at)
    this.caution ??= caution
  }

  /** These words make it run another program. */
  runsAnother(what: string, ...positions: number[]): void {
    this.spell(
      `${brief(showMarks(what))} can run another program, so no wildcard covers it`,
      ...positions,
    )
    this.risk("runs_unseen_code", "Runs another program")
    this.traits.untold = "code"
  }

  /** It deletes something other than files here, which no trial could show or hold back. */
  loses(lost: string): void {
    this.stem = null
    const place = { path: UNKNOWN, written: UNKNOWN }
    this.reader.needs.push({ kind: "delete", ...place, required: true, lost })
  }

  markText(at: number): void {
    ;(this.plainText ??= new Set()).add(at)
  }

  read({ arg, at }: Placed, depth: Reach): string[] {
    const { paths, guarded } = this.files.reach(arg, depth)
    for (const path of paths) this.paths.push(path)
    if (guarded && secretSpans(arg.text).length > 0) this.spell(guardedReason(arg.text))
    else if (guarded) {
      const what = at < 0 ? "Its folder" : brief(showMarks(arg.text))
      const reason = `${what} can reach keys or credentials, so a rule must name it`
      if (at < 0) this.doubt(reason)
      else this.spell(reason, at)
      this.risk("touches_guarded", "Can reach keys or credentials")
    }
    return paths
  }

  /** Later paths start at this folder. */
  enter({ arg }: Placed): void {
    const [only, ...others] = arg.values.map((value) => this.files.locate(value).path)
    this.files = new Files(this.reader, only !== undefined && others.length === 0 ? only : UNKNOWN)
  }

  /** A file that it is told to write, which needs a `file_write` rule. */
  write({ arg }: Placed): void {
    if (arg.text !== "-") this.files.write(arg)
  }

  /** A change that its own rule covers, unless the place is guarded. */
  change(word: Placed, change: Change = {}): void {
    this.keptToFolders = true
    this.read(word, change.tree ? "tree" : "names")
    for (const need of this.files.change(word.arg, change)) this.changes.push({ need, at: word.at })
  }

  /** Reads the command that starts at one of its words. */
  run(
    args: readonly Arg[],
    scope: Scope,
    settings?: readonly Arg[],
    folder = this.files.folder,
  ): Flow {
    this.reader.enter()
    const flow = this.runCommand(this.reader, this.inner(scope), folder, args, settings)
    this.reader.leave()
    return flow
  }

  runCode(code: string, scope: Scope): Flow {
    this.reader.enter()
    const flow = this.reader.readCode(
      code,
      { ...this.inner(scope), typedLead: undefined, viaRunner: false },
      [this.files.folder],
    )
    this.reader.leave()
    return flow
  }

  private inner(scope: Scope): Scope {
    const { unconfinedBy } = this.traits
    return unconfinedBy ? { ...scope, unconfinedBy } : scope
  }

  /** Code that this command's own rule answers for. Its deletes count, and ask and deny rules see it. */
  peek(code: string): void {
    const { needs } = this.reader
    const start = needs.length
    this.runCode(code, { input: { kind: "none" }, bound: new Map(), lead: [] })
    for (const need of needs.splice(start)) {
      if (need.kind === "delete" || (need.kind === "doubt" && need.reason === STATE_FOLDER_REASON))
        needs.push(need)
      else if (need.kind === "command") needs.push({ ...need, required: false, forms: [] })
      else if ("required" in need) needs.push({ ...need, required: false })
    }
  }
}
