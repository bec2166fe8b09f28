import { UNKNOWN, hasMark } from "../../patterns/marks"
import { isKnown, literal, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { anyOf } from "../../shell/loops"
import type { Scope } from "../../shell/reader"
import { UNKNOWN_CODE } from "../../needs/reasons"
import { mayBeOption } from "../options"
import { Parsed } from "../parsed"
import type { Program, Programs } from "../program"
import { inspectWords } from "./inspect"
import { readOperands } from "./operands"
import { noteInlineCode, readCodeFile, readCodeFromInput } from "./scripts"

/** Shell options that change nothing about what the code does to the world. */
const PLAIN_SHELL_OPTION = /^[-+][celuvxnfEo]+$|^--(?:login|noprofile|norc|posix|no-rcs)$/
const PLAIN_SET_OPTION = /^(?:pipefail|errexit|nounset|xtrace|noglob|verbose)$/
const ASKS_ONLY = /^--?(?:version|help|V|v|h)$/

/** `sh` and its kin: `-c` code is looked through, and a script is pinned. */
export function inspectShell(call: Invocation): void {
  const words = call.from(1)
  call.reader.namesZsh ||= /zsh/i.test(call.name)
  let next = 0
  let inline = false
  let fromInput = false
  for (let word = words[next]; word && /^[-+]./.test(word.arg.text); word = words[next]) {
    const { text } = word.arg
    next++
    if (text === "--") break
    if (ASKS_ONLY.test(text) && words.length === 1 && text[1] === "-")
      return void (call.stem = null)
    const isShort = text[1] !== "-"
    inline ||= isShort && text.includes("c")
    fromInput ||= isShort && text.includes("s")
    const takesValue = isShort ? /[oO]/.test(text) : /^--(?:rcfile|init-file)$/.test(text)
    const value = takesValue ? words[next++]?.arg.text : undefined
    if (!PLAIN_SHELL_OPTION.test(text) || (value !== undefined && !PLAIN_SET_OPTION.test(value))) {
      call.doubt(`The shell option ${text} can change what runs`)
    }
  }
  const [first, ...rest] = words.slice(next)
  if (inline && first) {
    call.role = "wrapper"
    runShellCode(
      call,
      first.arg,
      withParameters(
        call.scope,
        rest.map(({ arg }) => arg),
      ),
    )
  } else if (first && !fromInput) {
    if (mayBeOption(first.arg)) call.refuse(UNKNOWN_CODE)
    call.stem = first.at + 1
    readCodeFile(call, first, (code) => call.peek(code))
    readOperands(
      call,
      new Parsed(),
      {},
      rest.filter(({ arg }) => arg.text[0] !== "-"),
    )
  } else readCodeFromInput(call, (code) => call.peek(code))
}

function withParameters(scope: Scope, parameters: Arg[]): Scope {
  const bound = new Map<string, Arg>()
  const spreads = (arg: Arg) => arg.splits || (arg.values.some(hasMark) && !hasMark(arg.text))
  const spreading = parameters.findIndex(spreads)
  for (
    let position = 0;
    position < Math.min(10, spreading < 0 ? parameters.length : 10);
    position++
  ) {
    const certain = spreading < 0 || position < spreading
    bound.set(
      String(position),
      anyOf(certain ? parameters.slice(position, position + 1) : parameters.slice(spreading)),
    )
  }
  if (parameters.length > 1) bound.set("@", anyOf(parameters.slice(1)))
  return { ...scope, bound }
}

/** Shell code that is given as one word. */
export function runShellCode(call: Invocation, code: Arg, scope: Scope) {
  const { reader } = call
  if (!isKnown(code) && !code.tame) {
    const reason = UNKNOWN_CODE
    // A file's name pasted into code is a slip; text from anywhere is code that nobody has seen.
    if (code.values.some((value) => value.includes(UNKNOWN))) call.refuse(reason)
    else call.doubt(reason)
    call.risk("runs_unseen_code", "Runs code that is not known yet")
  }
  const [only, ...others] = code.values
  const pasted = only !== undefined && others.length === 0 && hasMark(code.text) ? only : code.text
  const flow = call.runCode(code.tame ? code.text.replaceAll(UNKNOWN, "${RANDOM}") : pasted, scope)
  reader.shellCode = code.text
  return flow
}

/** Python, Node and the like. `inline` lists the options whose value is code, and `-m` runs `modules`. */
export function interpreter(inline: string, modules?: Programs) {
  const inlineNames = inline.split(" ")
  return (call: Invocation, parsed: Parsed, program: Program): void => {
    const codes = parsed.valuesOf(...inlineNames)
    const [moduleName] = parsed.valuesOf("-m")
    const [first, ...rest] = parsed.operands
    const firstCode = codes[0]?.at ?? Infinity
    if (parsed.has("-i", "--interactive") && !program.inPlace) readCodeFromInput(call)
    if (modules && moduleName && moduleName.at < firstCode)
      return runModule(call, moduleName, modules)
    for (const { arg } of codes) {
      if (hasMark(arg.text) && !arg.tame) call.doubt(UNKNOWN_CODE)
      for (const code of hasMark(arg.text) ? arg.values : [arg.text]) noteInlineCode(call, code)
    }
    let operands = parsed.operands
    if (codes.length === 0 && first) {
      const unsure = parsed.mayBeValue(first.at)
      const script = unsure && !/\.\w+$/.test(first.arg.text) ? undefined : first
      if (call.stem !== null) call.stem = script ? script.at + 1 : null
      readCodeFile(call, first)
      if (!script && rest.length === 0) readCodeFromInput(call)
      operands = rest
    } else if (codes.length === 0) {
      const asksOnly = call.args.length === 2 && ASKS_ONLY.test(call.args[1]?.text ?? "")
      if (parsed.has("--test")) call.stem = (parsed.named("--test")[0]?.at ?? 0) + 1
      else if (asksOnly) call.stem = null
      else readCodeFromInput(call)
    }
    readArguments(call, parsed, program, operands)
  }
}

function readArguments(call: Invocation, parsed: Parsed, program: Program, words: Placed[]): void {
  const given = words.map(({ arg, at }) => {
    const value = /^--?[\w-]+=/.exec(arg.text)?.[0]
    return { at, arg: value && isKnown(arg) ? literal(arg.text.slice(value.length)) : arg }
  })
  readOperands(
    call,
    parsed,
    program,
    given.filter(({ arg }) => arg.text[0] !== "-"),
  )
}

/** These modules run whatever they are given. */
const OPEN_MODULES = /^(?:pdb|timeit|cProfile|profile|runpy|trace|code|asyncio|coverage|IPython)$/

function runModule(call: Invocation, { arg, at }: Placed, modules: Programs): void {
  call.stem = isKnown(arg) ? at + 1 : null
  if (OPEN_MODULES.test(arg.text)) {
    call.stem = null
    if (at + 1 === call.args.length) readCodeFromInput(call)
  }
  const program = Object.hasOwn(modules, arg.text) ? modules[arg.text] : undefined
  inspectWords(call, program && !program.inspect ? program : {}, call.from(at + 1))
}

/** A program that takes commands on its input unless one of these options gives them. */
export function takesCommands(options = "", operandsBeforeCommands = Infinity) {
  return (call: Invocation, parsed: Parsed, program: Program): void => {
    const given =
      parsed.has(...options.split(" ")) || parsed.operands.length > operandsBeforeCommands
    if (!given) readCodeFromInput(call)
    for (const { arg, at } of call.from(1)) {
      const escape =
        /(?:^(?:\+:?)?|[\n;])[ \t]*(?:\.(?:shell|system|load|once|output)\b|\\!|!|system\b)(.*)/.exec(
          arg.text.slice(0, 4096),
        )
      if (!escape) continue
      call.runsAnother(arg.text, at)
      call.peek(escape[1] ?? "")
    }
    readOperands(call, parsed, program)
  }
}
