import { UNKNOWN } from "../../patterns/marks"
import { quoteWord } from "../../patterns/shell-pattern"
import { nameOf } from "../../places/paths"
import { fillPlaceholder, isKnown, literal, sliceArg, unknown, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { Files } from "../../shell/files"
import type { Input, LeadWord, Scope } from "../../shell/reader"
import { noteValue } from "../../shell/variables"
import { UNKNOWN_CODE } from "../../needs/reasons"
import type { Parsed } from "../parsed"
import { runShellCode } from "./interpreters"
import { readCodeFromInput } from "./scripts"

export interface Wrapping {
  /** How many operands come before the command: a duration, a lock file. */
  skip?: number
  /** `NAME=value` words may come before the command. */
  settings?: boolean
  /** The command runs in the shell itself, so a `cd` lasts. */
  sameShell?: boolean
  /** Options whose value is shell code. */
  code?: string
  /** Its operands are joined and given to a shell. */
  joins?: boolean
  /** Options with which it runs nothing, and is an ordinary command. */
  idle?: string
  /** With no command it starts a shell. */
  opensShell?: boolean
  /** A rule must start with it: `raises` for another user's rights, `runner` for a project's tools. */
  lead?: "raises" | "runner"
}

const NO_INPUT: Input = { kind: "none" }
const joined = (args: Arg[]): Arg => {
  const text = args.map((arg) => arg.text).join(" ")
  return {
    text,
    values: [args.map(({ values }) => (values.length === 1 ? values[0] : UNKNOWN)).join(" ")],
  }
}

/** A program that runs the command in its operands. */
export function wraps(wrapping: Wrapping = {}) {
  return (call: Invocation, parsed: Parsed): void => {
    const idle = parsed.named(...(wrapping.idle?.split(" ") ?? []))[0]
    if (idle) return void (call.stem = wrapping.lead ? null : idle.at + 1)
    let words = parsed.operands.slice(wrapping.skip ?? 0)
    const settings: Arg[] = []
    while (wrapping.settings && words[0] && /^[^=\uFDD1]+=|^-$/.test(words[0].arg.text)) {
      if (words[0].arg.text !== "-") settings.push(words[0].arg)
      words = words.slice(1)
    }
    const codeNames = wrapping.code?.split(" ") ?? []
    const trailing = codeNames.includes(words[0]?.arg.text ?? "") ? words[1] : undefined
    const code = parsed.valuesOf(...codeNames)[0] ?? trailing
    const start = code?.at ?? words[0]?.at
    if (wrapping.lead === "raises") call.risk("runs_as_root", "Runs as root or as another user")
    if (start === undefined) {
      call.stem = null
      if (wrapping.opensShell) readCodeFromInput(call, (text) => call.peek(text))
      if (wrapping.lead === "raises") call.spell(mustName(call), 0)
      return
    }
    for (const setting of settings) {
      const equals = setting.text.indexOf("=")
      noteValue(
        call.reader,
        call.scope,
        setting.text.slice(0, equals),
        sliceArg(setting, equals + 1),
      )
    }
    const scope = lookThrough(call, parsed, wrapping, start - settings.length, start)
    const args = words.map(({ arg }) => arg)
    const shellCode = code?.arg ?? (wrapping.joins ? joined(args) : undefined)
    const flow = shellCode
      ? runShellCode(call, shellCode, { ...scope, bound: new Map() })
      : call.run(args, scope, settings)
    if (wrapping.sameShell) call.flow = flow
    const ruled = call.needs.some((need) => need.kind === "command" && need.required)
    if (wrapping.lead && !ruled) {
      call.role = "ruled"
      call.spell(mustName(call), 0)
    }
  }
}

const mustName = (call: Invocation) => `${nameOf(call.name)} needs a rule that names it`

/** The scope of the command inside. Its own words end at `end`, and the command starts at `start`. */
function lookThrough(
  call: Invocation,
  parsed: Parsed,
  { lead }: Wrapping,
  end: number,
  start: number,
): Scope {
  const { scope } = call
  call.role = "wrapper"
  if (
    call.args.slice(0, start).some((arg) => arg.splits) ||
    parsed.vague.some(({ at }) => at < start)
  ) {
    call.refuse("The program's name is not known until it runs")
  }
  const unlisted = parsed.options.find(
    ({ roles, name }) => roles.length === 0 && !/^-\d$/.test(name),
  )
  if (unlisted) {
    call.doubt(`The option ${unlisted.name} of ${nameOf(call.name)} is not understood`)
    // Its value may be what looks like the program.
    if (start + 1 < call.args.length) peekAt(call, start + 1)
  }
  if (call.spelled && !lead) call.doubt(call.caution ?? "")
  if (call.files.folder !== call.folder)
    call.run([literal("cd"), literal(call.files.folder)], { ...scope, lead: [] }, [], call.folder)
  const own = call.args.slice(0, end).map(({ text }, at): LeadWord => {
    return { text, spelled: (at === 0 && lead === "raises") || call.spelled?.has(at) === true }
  })
  const typedLead = [...(scope.typedLead ?? scope.lead), ...own]
  if (!lead) return { ...scope, typedLead, viaRunner: false }
  return {
    ...scope,
    lead: [...scope.lead, ...own],
    typedLead: scope.typedLead && typedLead,
    caution: lead === "raises" ? mustName(call) : (call.caution ?? scope.caution),
    raised: scope.raised || lead === "raises",
    viaRunner: lead === "runner",
  }
}

/** Looks for deletes and denied commands in the words from `start` on. */
function peekAt(call: Invocation, start: number): void {
  call.peek(
    call.args
      .slice(start)
      .map(({ text }) => quoteWord(text))
      .join(" "),
  )
}

/** A program whose command runs on another computer or in a container, after `skip` operands. */
export function runsElsewhere(skip: number, viaShell: boolean) {
  return (call: Invocation, { operands }: Parsed): void => {
    const [host] = operands
    if (viaShell && host) for (const value of host.arg.values) call.files.contact(value, null)
    const words = operands.slice(skip)
    call.stem = null
    call.files = new Files(call.reader, UNKNOWN)
    const last = nameOf(words.at(-1)?.arg.text ?? "sh")
    if (/^(?:(?:ba|z|da)?sh|python3?|-s)$/.test(last))
      readCodeFromInput(call, (code) => call.peek(code))
    if (!words[0]) return
    if (viaShell) call.peek(words.map(({ arg }) => arg.text).join(" "))
    else peekAt(call, words[0].at)
  }
}

export function inspectXargs(call: Invocation, parsed: Parsed): void {
  const { input } = call.scope
  const [replacing] = parsed.named("-I", "-J", "-i", "--replace")
  const placeholder: Placed | undefined =
    replacing && (replacing.value ?? { arg: literal("{}"), at: 0 })
  const given = parsed.operands.map(({ arg }) => arg)
  const command = given.length > 0 ? given : [literal("echo")]
  const piped = input.kind === "pipe" && !parsed.has("-a", "--arg-file") ? input : undefined
  const hints = input.kind === "text" ? input.text.split(/\s+/, 32) : piped?.hints
  // Only a null byte keeps a strange file name from turning into other words.
  const names =
    parsed.has("-0", "--null") && !parsed.has("-d", "--delimiter") ? piped?.names : undefined
  if (placeholder && (!isKnown(placeholder.arg) || placeholder.arg.text === "")) {
    return call.refuse("Its placeholder is not known until it runs")
  }
  const oneEach = placeholder && !parsed.has("-J", "-L", "-l", "-n", "--max-args", "--max-lines")
  const filled = placeholder
    ? command.map((arg) => fillPlaceholder(arg, placeholder.arg.text, names ?? unknown(hints)))
    : command
  const args = oneEach ? filled : [...filled, ...(names ? [names, names] : [unknown(hints, true)])]
  const start = parsed.operands[0]?.at ?? call.args.length
  const scope = lookThrough(call, parsed, {}, start, start)
  const keepsInput = parsed.has("-a", "--arg-file") || input.kind === "file"
  call.run(args, { ...scope, input: keepsInput ? input : NO_INPUT })
}

/** GNU parallel has a language of its own, so only its deletes are looked for. */
export function inspectParallel(call: Invocation, { operands }: Parsed): void {
  call.doubt("It runs commands that are put together as it goes")
  const end = operands.findIndex(({ arg }) => arg.text.startsWith(":::"))
  const words = operands.slice(0, end < 0 ? undefined : end).map(({ arg }) => arg.text)
  if (words.length === 0) call.refuse(UNKNOWN_CODE)
  call.peek(`${words.join(" ")} "$names"`)
}
