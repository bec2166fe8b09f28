import { nameOf } from "../../places/paths"
import { guessesOf, literal, unknown } from "../../shell/arg"
import type { Invocation } from "../../shell/call"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { readOperands } from "./operands"

/** A jump or a search. A control character would end the search and start another command. */
const ONLY_MOVES = /^\+{1,2}(?:\d*[gGFp%]?|[/?]\P{Cc}*)$/u

/** A pager takes `+keys` as typed into it, and `!` or `|` among them runs a command. */
export function inspectPager(call: Invocation, parsed: Parsed, program: Program): void {
  const searches = parsed.valuesOf("-p", "--pattern")
  const commands = parsed.valuesOf("--cmd")
  for (const word of [...parsed.operands, ...searches, ...commands]) {
    const start = searches.includes(word) ? "+/" : commands.includes(word) ? "+" : ""
    const keys = guessesOf(word.arg)
      .map((value) => start + value)
      .find((value) => value[0] === "+" && !ONLY_MOVES.test(value))
    if (keys === undefined) continue
    call.runsAnother(keys, word.at)
    call.peek(/[!#]([^]*)|\|.([^]*)/.exec(keys)?.slice(1).join("") ?? "")
  }
  const files = parsed.operands.filter(({ arg }) => arg.text[0] !== "+")
  readOperands(call, parsed, program, files)
}

/** `file -C` compiles its magic file into the folder it runs in. */
export function inspectFile(call: Invocation, parsed: Parsed, program: Program): void {
  const magic = parsed.valuesOf("-m", "--magic-file")[0]?.arg.text ?? "magic"
  if (parsed.has("-C", "--compile")) call.files.write(literal(`${nameOf(magic)}.mgc`))
  readOperands(call, parsed, program)
}

/** These options of jq take a name and then a value, which for two of them is a file. */
export function inspectJq(call: Invocation, parsed: Parsed, program: Program): void {
  const valuesAfter = (...names: string[]) =>
    parsed.operands.filter(({ at }) => parsed.valuesOf(...names).some((name) => name.at + 1 === at))
  const texts = valuesAfter("--arg", "--argjson")
  const files = valuesAfter("--rawfile", "--slurpfile")
  for (const { at } of texts) call.markText(at)
  const rest = parsed.operands.filter((word) => !texts.includes(word) && !files.includes(word))
  readOperands(call, parsed, program, [...rest, ...files])
}

/** It prints the files that another file lists, after `--files0-from` or as `@list`. */
export function inspectListReader(call: Invocation, parsed: Parsed, program: Program): void {
  const { operands } = parsed
  const hasList = parsed.has("--files0-from") || operands.some(({ arg }) => arg.text[0] === "@")
  readOperands(
    call,
    parsed,
    program,
    hasList ? [...operands, { arg: unknown(), at: -1 }] : operands,
  )
}
