import type { Invocation } from "../shell/call"
import type { Parsed } from "./parsed"

/**
 * What is known of one program. Options are listed in one string, and a trailing `=` marks one that
 * takes a value. A trailing `?` marks one whose value, if any, is attached.
 */
export interface Program {
  /** What its operands are. By default, files or folders that it may read to any depth. */
  operands?: "text" | "names" | "contents" | "tree" | "changed" | "written" | "deleted" | "hosts"
  /** Its first operand is no path (a pattern, a mode), unless one of these options stands in. */
  textFirst?: string
  /** The operand at this position, if there is one, is a file that it writes. */
  outputOperand?: number
  /** With no operand it works on the folder it runs in. */
  defaultsHere?: boolean
  /** It prints its words, or its operands as paths, or the paths above or below those. */
  prints?: "words" | "operands" | "parents" | "below"
  makesFolders?: boolean
  /** It reads files, and prints only figures about them. */
  summarises?: boolean
  /** It skips hidden files, unless given one of these options. */
  showsHidden?: string
  /** What it stops, as a sentence for the owner. */
  stops?: string

  /** Options that matter only for finding where the others and the operands stand. */
  options?: string
  /** Options whose value is only text, even if it looks like a path. */
  text?: string
  /** Options whose value is a path that it reads. */
  reads?: string
  /** Options whose value is a file that it writes. */
  writes?: string
  /** Options whose value is a folder that it fills. */
  fills?: string
  /** Options that name the folder it runs in. */
  enters?: string
  /** Options that make it write to its operands. */
  inPlace?: string
  /** Options that run another program. */
  runs?: string
  /** Options that take a value in GNU's version and none in BSD's, or the other way round. */
  differs?: string
  /** Options that make it delete. */
  deletes?: string
  /** What its deletes lose, where that is not files that its words name. */
  loses?: string
  /** Options that keep it from deleting or changing anything. */
  harmless?: string
  /** Options that make it go into folders; true if it always does. */
  recursive?: string | true
  /** Options that make it follow links while it does. */
  follows?: string

  /** How much of a command a proposal keeps. By default, the program's name. */
  proposal?: "exact" | "subcommand"
  subcommands?: Record<string, Program>
  /** What holds for the subcommands that are not listed. */
  otherSubcommands?: Program
  /** Options end at the first operand. */
  ordered?: boolean
  /** They do so only in BSD's version, where a later option's value is one more file. */
  orderedOnBsd?: boolean
  /** Options after which every word is an operand. */
  ends?: string
  /** With any arguments it runs anything. */
  opensAnything?: boolean
  /** It sends data to another computer. */
  sends?: boolean
  /** It needs no rule. */
  free?: boolean
  /** Reads what a table cannot say, in place of the reading of its operands. */
  inspect?: (call: Invocation, parsed: Parsed, program: Program) => void
  /** It has a grammar of its own, so `inspect` alone reads its words. */
  ownGrammar?: boolean
}

export type Programs = Record<string, Program>

export interface Found {
  /** Its name in the table, or without its folder if it is not there. */
  name: string
  program: Program | undefined
  /** It is an interpreter or a build tool. */
  runsCode: boolean
  /** It reads or prints. */
  looks: boolean
  /** Whether the name is surely that program: `./env` or `ENV` may be anything. */
  genuine: boolean
  /** A file that is named by its path, and is not one of the system's programs. */
  isScript: boolean
}

/** The same knowledge for several names. */
export function each(names: string, program: Program): Programs {
  return Object.fromEntries(
    names
      .trim()
      .split(/\s+/)
      .map((name) => [name, program]),
  )
}
