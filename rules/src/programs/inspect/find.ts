import { BELOW, NAME, UNKNOWN } from "../../patterns/marks"
import {
  fillPlaceholder,
  guessesOf,
  isKnown,
  literal,
  sliceArg,
  unknown,
  type Arg,
} from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { anyOf } from "../../shell/loops"
import { mayBeOption } from "../options"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { below, readOperands } from "./operands"

const LEADING_OPTION = /^-(?:[HLPEXdsx]+|O\d|-)$/
/** BSD's `-f path`, which may end a cluster. No primary has a slash or a dot in it. */
const NAMES_START = /^-[HLPEXdsx]*f(?=$|.*[./])/
const FOLLOWS = /^-(?:[HPEXdsx]*L[HLPEXdsx]*(?:f.*)?|follow)$/
const STARTS_EXPRESSION = /^(?:-.|[(!),]$)/
const TAKES_VALUE =
  /^-(?:i?(?:name|path|wholename|regex|lname)|[acmB](?:min|time|newer)|newer\w*|x?type|size|perm|user|group|[ug]id|links|inum|samefile|used|fstype|(?:max|min)depth|regextype|printf|context|flags|xattrname|D)$/
const RUNS = /^-(?:exec|ok)(dir)?$/
const WRITES = /^-(?:fprint0?|fprintf|fls)$/
const ACTS = /^-(?:delete|(?:exec|ok)(?:dir)?|fprint[0f]?|fls)$/
const WIDENS = /^(?:-o|-or|!|-not|,)$/

interface Expression {
  primaries: { name: string; value?: Placed }[]
  commands: { args: Arg[]; inFolder: boolean; many: boolean }[]
}

export function inspectFind(call: Invocation): void {
  const words = call.from(1)
  let next = 0
  const follows = call.args.some(({ text }) => FOLLOWS.test(text))
  const starts: Placed[] = []
  for (let word = words[next]; word; word = words[next]) {
    const { text } = word.arg
    const option = (LEADING_OPTION.exec(text) ?? NAMES_START.exec(text))?.[0]
    if (!option && STARTS_EXPRESSION.test(text)) break
    if (option !== text)
      starts.push(option ? { ...word, arg: sliceArg(word.arg, option.length) } : word)
    next++
  }
  for (const { arg } of starts) checkVague(call, arg)
  const { primaries, commands } = readExpression(call, words.slice(next))
  const has = (name: string) => primaries.some((primary) => primary.name === name)
  if (has("-files0-from") || has("-D")) starts.push({ arg: unknown(), at: -1 })
  if (starts.length === 0) starts.push(call.here)
  for (const start of starts) {
    call.folders.push(...call.read(start, "names"))
    if (follows) call.read({ ...start, arg: below(start.arg) }, "names")
  }
  call.inspectsOnly = commands.length === 0 && !has("-delete")

  // A test says something of every file found only if it comes first and nothing goes round it.
  const firstAction = primaries.findIndex(
    ({ name }) => RUNS.test(name) || /^-(?:delete|print0?)$/.test(name),
  )
  const tests = primaries.some(({ name }) => WIDENS.test(name))
    ? []
    : primaries.slice(0, firstAction < 0 ? undefined : firstAction)
  const valueOf = (name: string) => tests.find((test) => test.name === name)?.value?.arg.text ?? ""
  const ending = /\.\w+$/.exec(valueOf("-name"))?.[0] ?? ""
  const onlyFiles = valueOf("-type") === "f"
  const found: Arg = {
    ...anyOf(starts.map(({ arg }) => below(arg, ending))),
    linkFree: onlyFiles && !follows,
  }
  call.reader.printed.push(...guessesOf(found))
  if (has("-delete")) call.files.delete(found, false)
  for (const { args, inFolder, many } of commands) {
    const scope = { ...call.scope, typedLead: undefined }
    const filling = inFolder
      ? { text: UNKNOWN, values: [`./${NAME}${ending}`], linkFree: true }
      : found
    const filled = args.map((arg) => fillPlaceholder(arg, "{}", filling))
    if (many) filled.push(filling)
    if (!inFolder) call.run(filled, scope)
    for (const start of inFolder ? starts.flatMap(({ arg }) => arg.values) : []) {
      const skipsStart =
        onlyFiles || /^[1-9]/.test(valueOf("-mindepth")) || ending !== "" || start === "."
      const folders = [`${start}/${BELOW}`, ...(skipsStart ? [] : [`${start}/..`])]
      for (const folder of folders) call.run(filled, scope, [], call.files.locate(folder).path)
    }
  }
  const printsMore = primaries.some(({ name }) => /^-(?:f?print|f?printf|f?ls|fprint0)$/.test(name))
  call.reader.listing = has("-print0") && !printsMore && commands.length === 0 ? found : undefined
}

function checkVague(call: Invocation, arg: Arg): void {
  // No primary has a slash or a dot in it.
  const options = [...(mayBeOption(arg) ? arg.values : []), ...call.files.dashedMatches(arg)]
  if (arg.splits || options.some((value) => !/[./]/.test(value))) {
    call.mayDelete(arg)
  }
}

function readExpression(call: Invocation, words: Placed[]): Expression {
  const expression: Expression = { primaries: [], commands: [] }
  for (let next = 0; next < words.length;) {
    const { arg } = words[next++] as Placed
    const name = arg.text
    checkVague(call, arg)
    const value = TAKES_VALUE.test(name) || WRITES.test(name) ? words[next++] : undefined
    expression.primaries.push({ name, value })
    if (value?.arg.splits) checkVague(call, value.arg)
    if (value && WRITES.test(name)) call.write(value)
    if (name === "-fprintf") next++
    if (!RUNS.test(name)) continue

    const args: Arg[] = []
    let many = false
    for (let word = words[next++]; word && word.arg.text !== ";"; word = words[next++]) {
      many = word.arg.text === "+" && args.at(-1)?.text === "{}"
      if (many) break
      // An unknown word could end the command early, and what follows would be find's own.
      if (word.arg.splits) checkVague(call, word.arg)
      if (ACTS.test(word.arg.text) && !args.every(isKnown)) checkVague(call, unknown())
      args.push(word.arg)
    }
    expression.commands.push({ args, inFolder: name.endsWith("dir"), many })
  }
  return expression
}

/** `fd`: what follows `-x` or `-X` is a command for each file. */
export function inspectFd(call: Invocation, parsed: Parsed, program: Program): void {
  const [runs] = parsed.named("-x", "-X", "--exec", "--exec-batch")
  const own = parsed.operands.filter(({ at }) => !runs || at < runs.at)
  readOperands(call, parsed, program, own)
  if (!runs) return
  const starts = own.length > 1 ? own.slice(1).map(({ arg }) => below(arg)) : [below(literal("."))]
  const found = parsed.has("--search-path", "--base-directory") ? unknown() : anyOf(starts)
  const attached = runs.value?.at === runs.at ? [runs.value.arg] : []
  const args = [...attached, ...call.args.slice(runs.at + 1)]
  if (args.slice(0, -1).some(({ text }) => text === ";"))
    call.refuse("It runs several commands for each file")
  const filled = args.map((arg) =>
    ["{/}", "{//}", "{.}", "{/.}"].reduce(
      (word, mark) => fillPlaceholder(word, mark, unknown()),
      fillPlaceholder(arg, "{}", found),
    ),
  )
  const placed = filled.some((arg, at) => arg !== args[at])
  call.run(placed ? filled : [...filled, found], { ...call.scope, typedLead: undefined })
}
