import type { Invocation } from "../../shell/call"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { readOperands } from "./operands"

const SETS_TAGS = /^-(?:[^=<]*[=<]|tagsfromfile$|geotag$|o$|w[+!]*$|restore_original$)/i

/** It lists tags, unless a word sets one. Then it rewrites or renames files in ways of its own. */
export function inspectExiftool(call: Invocation, parsed: Parsed, program: Program): void {
  const isOption = (text: string) => text[0] === "-"
  const writes =
    parsed.vague.length > 0 || call.args.some(({ text }) => isOption(text) && SETS_TAGS.test(text))
  if (writes) call.traits.untold ??= "unknown"
  call.keptToFolders = true
  call.traits.looks = !writes
  readOperands(call, parsed, writes ? program : { ...program, operands: "tree" })
}

export function inspectTruncate(call: Invocation, parsed: Parsed, program: Program): void {
  readOperands(call, parsed, program)
  if (!parsed.valuesOf("-s", "--size").some(({ arg }) => /^0+\D*$/.test(arg.text))) return
  call.reader.markEmptied(call.position)
}
