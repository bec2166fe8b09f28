import { UNKNOWN } from "../../patterns/marks"
import { liesIn } from "../../places/paths"
import { isKnown, literal, sliceArg, unknown } from "../../shell/arg"
import type { Invocation } from "../../shell/call"
import { setVariable } from "../../shell/settings"
import { stay } from "../../shell/reader"
import { hidesSubscriptCode, noteValue, setQuietly } from "../../shell/variables"
import { STATE_FOLDER_REASON, UNKNOWN_CODE } from "../../needs/reasons"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { readOperands } from "./operands"
import { runShellCode } from "./interpreters"
import { readCodeFile } from "./scripts"
import { wraps } from "./wrappers"

const POSITIONS = [..."0123456789@"]

export function inspectCd(call: Invocation, { operands, options }: Parsed): void {
  const { reader, folder } = call
  const [given] = operands
  const strange =
    operands.length > 1 ||
    given?.arg.values.some((value) => /^[-+]/.test(value)) ||
    options.some(({ roles }) => roles.length === 0)
  const fallback = call.name === "cd" ? literal(reader.scene.home) : unknown()
  const arg = strange ? unknown() : (given?.arg ?? fallback)
  const paths = call.read({ arg, at: given?.at ?? 0 }, "names")
  // The shell takes `..` off the path as written, where other programs follow links first.
  const targets = arg.values.map((value) => {
    const { path, written } = call.files.locate(value)
    const plain = !written.includes(UNKNOWN) && reader.host.follow(written) === path
    return !plain ? UNKNOWN : options.length > 0 ? path : written
  })
  if (targets.includes(UNKNOWN)) call.paths.push(UNKNOWN)
  const inside = call.paths.every((path) => liesIn(path, reader.scene.folder))
  if (inside && call.name === "cd" && paths.length > 0) call.role = "free"
  call.folders.push(...paths)
  // A folder that is not known yet is covered only by a bare `*`.
  call.keptToFolders = !call.paths.some((path) => path.includes(UNKNOWN))
  const [only] = targets
  if (given && only && isKnown(arg))
    call.anchored = call.role === "free" ? undefined : new Map([[given.at, only]])
  const untouched = () => !reader.needs.some((need) => need.kind === "write" && !need.content)
  const certain =
    paths.length === 1 && reader.host.kindOf(paths[0] ?? "") === "folder" && untouched()
  call.flow = { ok: [...new Set(targets)], failed: certain ? [] : [folder] }
}

export function inspectExit(call: Invocation): void {
  call.flow = stay([])
}

export function inspectTest(call: Invocation): void {
  if (call.args.some(({ values }) => values.some(hidesSubscriptCode))) {
    call.refuse("An array's index in it can run a command")
  }
  const tested = call.args[call.args.findIndex(({ text }) => text === "-v") + 1]
  if (tested && tested !== call.args[0] && !isKnown(tested))
    call.doubt("An indirect variable can run a command")
}

/** A builtin that gives a value to the variables that its operands, or these options, name. */
export function setsVariables(options: string, operandsToo: boolean) {
  return (call: Invocation, parsed: Parsed, program: Program): void => {
    const { input } = call.scope
    const hints =
      input.kind === "pipe" ? input.hints : input.kind === "text" ? input.text.split(/\s+/, 32) : []
    for (const { arg } of [
      ...parsed.valuesOf(...options.split(" ")),
      ...(operandsToo ? parsed.operands : []),
    ]) {
      if (hidesSubscriptCode(arg.text)) call.refuse("An array's index in it can run a command")
      setQuietly(call.reader, call.scope, arg.text, unknown(hints))
    }
    if (!operandsToo) readOperands(call, parsed, program)
  }
}

/** `export`, `declare` and their kin. */
export function inspectDeclaration(call: Invocation, parsed: Parsed): void {
  const { reader, scope } = call
  const exported = call.name === "export" || parsed.has("-x")
  if (parsed.operands.length === 0 || parsed.has("-p")) return void (call.stem = null)
  if (parsed.options.some(({ roles }) => roles.length === 0)) {
    call.doubt("It changes how the shell treats a variable")
  }
  call.role = scope.lead.length > 0 ? "ruled" : "wrapper"
  for (const { arg } of parsed.operands) {
    const name = /^\w+(?==|$)/.exec(arg.text)?.[0]
    if (!name || arg.splits || hidesSubscriptCode(arg.text) || /^\w+=\(/.test(arg.text)) {
      call.refuse("The variable it sets is not known until it runs")
      continue
    }
    if (!arg.assigns) noteValue(reader, scope, name, sliceArg(arg, name.length + 1))
    if (exported || arg.text !== name) setVariable(reader, scope, arg, exported)
  }
}

export function inspectSet(call: Invocation): void {
  const words = call.from(1)
  for (const { arg, at } of words) {
    const exportsAll = /^-[a-zA-Z]*[akP]|^(?:allexport|keyword|physical)$/.test(arg.text)
    if (exportsAll || !isKnown(arg)) call.doubt("It changes what later commands are given")
    const isParameter = !/^[-+]\w/.test(arg.text) && !/o$/.test(call.args[at - 1]?.text ?? "")
    if (isParameter) for (const name of POSITIONS) noteValue(call.reader, call.scope, name, arg)
  }
}

export function inspectShift(call: Invocation): void {
  for (const name of POSITIONS)
    noteValue(call.reader, call.scope, name, call.scope.bound.get("@") ?? unknown())
}

/** `shopt` and zsh's `setopt` can make later words mean something else. */
export function inspectShellOptions(call: Invocation, { operands }: Parsed): void {
  const plain = /^(?:nullglob|failglob|nocasematch|globstar|extglob|nocaseglob|pipefail)$/
  if (operands.some(({ arg }) => !plain.test(arg.text)))
    call.doubt("It changes how later commands are read")
}

export function inspectEval(call: Invocation, { operands }: Parsed): void {
  call.role = "wrapper"
  call.doubt("It runs text as a command")
  const text = operands.map(({ arg }) => arg.text).join(" ")
  const known = operands.every(({ arg }) => isKnown(arg))
  call.flow = runShellCode(call, { text, values: [known ? text : UNKNOWN] }, call.scope)
}

/** `alias`, `trap` and the like keep code for later, or give a name another meaning. */
export function inspectLaterCode(call: Invocation, { operands }: Parsed): void {
  const clearsTrap = call.name === "trap" && /^-?$/.test(operands[0]?.arg.text ?? "")
  if (operands.length === 0 || clearsTrap) return void (call.stem = null)
  call.doubt("It changes what later commands run")
  for (const { arg } of operands) {
    if (!isKnown(arg)) call.refuse(UNKNOWN_CODE)
    call.peek(arg.text.replace(/^[^\s=]+=/, ""))
  }
}

/** `compgen` only lists, unless it is given a word list to expand, a function or a command. */
export function inspectCompgen(call: Invocation, parsed: Parsed): void {
  if (parsed.hasRole("runs") || parsed.vague.length > 0) call.doubt("It runs text as a command")
}

export function inspectSource(call: Invocation, { operands: [file] }: Parsed): void {
  const { reader, scope } = call
  // The file may set any variable.
  for (const name of [...scope.bound.keys(), ...reader.settled]) reader.rebound.add(name)
  reader.sourced = true
  call.stem = file ? file.at + 1 : null
  if (file) readCodeFile(call, file, (code) => call.peek(code))
}

const execWraps = wraps()

export function inspectExec(call: Invocation, parsed: Parsed): void {
  if (parsed.operands.length > 0) return execWraps(call, parsed)
  call.role = "wrapper"
  if (call.scope.input.kind === "none") return
  call.reader.inputReplaced = true
  call.doubt("It gives later commands another input")
}

/** Only the commands that look, and those meant for a running agent, can have a rule. */
export function inspectReins(call: Invocation, { operands }: Parsed): void {
  const words = operands.map(({ arg }) => arg.text).join(" ")
  call.stem = operands.length > 0 ? (words.startsWith("rules") ? 3 : 2) : null
  const looks =
    /^(?:(?:status|doctor|ask|inbox|show|help|rules check|agent list)(?: |$)|(?:--help|-h|--version|-V)?$)/
  if (!looks.test(words)) call.refuse(STATE_FOLDER_REASON)
}

/** As a target, `-1` is every program that the owner runs. */
export function inspectKill(call: Invocation, { operands }: Parsed): void {
  const words = operands.map(({ arg }) => arg.text)
  if (/^-[0lL]$/.test(words[0] ?? "-l")) return
  const endsAll = words.slice(1).includes("-1")
  call.risk(
    "stops_programs",
    `Ends ${endsAll ? "every program that you have open" : "another program"}`,
  )
}
