import { guessesOf, isKnown, type Arg } from "../../shell/arg"
import type { Invocation } from "../../shell/call"
import type { Parsed } from "../parsed"
import { readCodeFile } from "./scripts"

const READS_SETTINGS = /^(?:get|list|ls)$/

/** `git config` and the like: any setting but the `harmless` ones may name a program. */
export function configures(harmless: RegExp) {
  return (call: Invocation, parsed: Parsed): void => {
    const [first] = parsed.operands
    const verb =
      first && /^(?:get|list|ls|set|unset|edit|delete)$/.test(first.arg.text) ? first : undefined
    const [key, ...values] = parsed.operands.slice(verb ? 1 : 0)
    if (call.stem !== null) call.stem = key && isKnown(key.arg) ? key.at + 1 : null
    if (parsed.hasRole("harmless") || READS_SETTINGS.test(verb?.arg.text ?? "")) return
    if (verb?.arg.text === "edit") return call.runsAnother("edit", verb.at)
    if (!key) return
    const sets = values.length > 0 || key.arg.text.includes("=") || !isKnown(key.arg)
    if (!sets) return void (call.stem = null)
    for (const file of parsed.valuesOf("-f", "--file")) call.write(file)
    if (isKnown(key.arg) && harmless.test(key.arg.text)) return
    call.runsAnother(key.arg.text, key.at, ...values.map(({ at }) => at))
  }
}

/** A subcommand that exists to run what its words say. */
export function runsItsWords(call: Invocation, { operands }: Parsed): void {
  call.runsAnother(
    call.args[(operands[0]?.at ?? call.args.length) - 1]?.text ?? "",
    ...call.args.keys(),
  )
  call.peek(operands.map(({ arg }) => arg.text).join(" "))
}

/** A variable on make's command line can replace any program that the build file runs. */
export function inspectMake(call: Invocation, parsed: Parsed): void {
  const sets = (arg: Arg) => guessesOf(arg).some((value) => value.includes("="))
  const targets = parsed.operands.filter(({ arg }) => !sets(arg))
  for (const { arg, at } of parsed.operands) if (sets(arg)) call.runsAnother(arg.text, at)
  for (const file of parsed.valuesOf("-f", "--file", "--makefile")) {
    readCodeFile(call, file)
    call.runsAnother("Another build file", file.at)
  }
  call.read(call.here, "names")
  const last = targets.at(-1)
  call.stem = last && targets.every(({ arg }) => isKnown(arg)) ? last.at + 1 : null
}

/** `launchctl submit … -- command` and `launchctl asuser ID command`. */
export function inspectLaunch(call: Invocation, parsed: Parsed): void {
  const end = parsed.operands.findIndex(({ arg }) => arg.text === "--")
  parsed.operands.splice(0, Math.max(end, 0) + 1)
  runsItsWords(call, parsed)
}
