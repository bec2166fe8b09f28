import type {
  ArithmeticExpression,
  Command,
  ParameterExpansionPart,
  ParsedScript,
  Word,
  WordPart,
} from "unbash"
import { NAME, UNKNOWN } from "../patterns/marks"
import { STATE_FOLDER_REASON } from "../needs/reasons"
import { guessesOf, literal, unknown, type Arg } from "./arg"
import { afterDroppingFolders, afterRemoving, afterReplacing } from "./path-edits"
import type { Reader, Scope } from "./reader"
import { inheritedValue, setQuietly } from "./variables"

/** Where a word stands, and how to read what is nested in it. */
export interface Site {
  reader: Reader
  scope: Scope
  folders: readonly string[]
  readScript(script: ParsedScript | undefined, scope: Scope): void
  readWord(word: Word): Arg
}

const NUMBER: Arg = { text: UNKNOWN, values: [NAME], tame: true }
const NUMERIC_PARAMETER = /^(?:[?$#!]|RANDOM|SECONDS|LINENO|PPID|E?UID|EPOCHSECONDS)$/
const TAME_DATE_FORMAT = /^\+(?:[\w.:-]|%-?[CFGHIMNRSTVYbdjmsuy])+$/
const COUNTERS = ["nproc", "wc"]
const ASSIGNING = /^(?:[-+*/%&|^]|<<|>>)?=$|^\+\+$|^--$/

/** Reads the commands inside an expansion, and says what it can turn into. */
export function readExpansion(part: WordPart, site: Site): Arg {
  const { reader, scope } = site
  reader.spend(1)
  switch (part.type) {
    case "SimpleExpansion":
      return readVariable(part.text.slice(1), site)
    case "ParameterExpansion":
      return readParameter(part, site)
    case "ArithmeticExpansion":
      readArithmetic(part.expression, site)
      return NUMBER
    case "CommandExpansion": {
      // `${ cmd; }` runs in the shell itself, where it can change anything.
      if (part.text.startsWith("${")) reader.doubt(part.text, "This substitution is not understood")
      const mark = reader.printed.length
      site.readScript(part.script, scope)
      return outputOf(part.script, site) ?? unknown(reader.printedSince(mark))
    }
    case "ProcessSubstitution":
      site.readScript(
        part.script,
        part.operator === ">" ? { ...scope, input: { kind: "pipe", hints: [] } } : scope,
      )
      return { text: UNKNOWN, values: [PROCESS_PIPE] }
    default:
      reader.refuse(part.text, "This kind of expansion is not understood")
      return unknown()
  }
}

/** The path that the shell gives for `<(…)`. */
export const PROCESS_PIPE = "/dev/fd/63"

function workingFolder({ folders }: Site): Arg {
  return { text: UNKNOWN, values: folders }
}

function readVariable(name: string, site: Site): Arg {
  const { reader, scope } = site
  if (name.startsWith("REINS_")) reader.refuse(`$${name}`, STATE_FOLDER_REASON)
  const assigned = reader.assigned.get(name)
  const bound = scope.bound.get(name)
  if (bound) {
    const distrusted = reader.distrusted.has(name)
    return distrusted
      ? unknown([...guessesOf(bound), ...(assigned?.hints ?? [])])
      : { ...bound, text: UNKNOWN }
  }
  if (assigned) return unknown(assigned.hints)
  if (name === "HOME") return literal(reader.scene.home)
  if (name === "PWD") return workingFolder(site)
  return NUMERIC_PARAMETER.test(name) ? NUMBER : inheritedValue(reader, name)
}

function readParameter(part: ParameterExpansionPart, site: Site): Arg {
  const { reader, scope } = site
  const { parameter, prefix, index, operation } = part
  const wholeArray = index?.text === "@" || index?.text === "*"
  if (index && !wholeArray) readArithmeticWord(index, site)
  if (prefix === "!" && !wholeArray)
    reader.doubt(part.text, "An indirect variable can run a command")
  const value = readVariable(parameter, site)
  if (!operation) {
    if (prefix === "#") return NUMBER
    return prefix || index ? unknown(guessesOf(value), wholeArray) : value
  }
  const hints = [...guessesOf(value)]
  switch (operation.type) {
    case "Default": {
      const fallback = site.readWord(operation.operand)
      // Inside double quotes, single quotes here quote nothing.
      if (
        operation.operand.parts?.some(
          ({ type, text }) => type === "SingleQuoted" && /[$`]/.test(text),
        )
      ) {
        reader.refuse(part.text, "The quoting in this expansion is not understood")
      }
      if (operation.operator.endsWith("=")) setQuietly(reader, scope, parameter, fallback)
      hints.push(...guessesOf(fallback))
      break
    }
    case "Remove": {
      const removed = site.readWord(operation.operand).text
      const rest = value.values.flatMap((text) =>
        operation.operator === "#"
          ? afterDroppingFolders(text, removed)
          : afterRemoving(text, operation.operator, removed),
      )
      if (!prefix && !index && !rest.includes(UNKNOWN)) return { text: UNKNOWN, values: rest }
      break
    }
    case "Replace": {
      const from = site.readWord(operation.pattern).text
      const to = site.readWord(operation.replacement)
      const renamed = value.values.map((text) => afterReplacing(text, from, to.text))
      if (!prefix && !index && !renamed.includes(UNKNOWN)) return { text: UNKNOWN, values: renamed }
      hints.push(...guessesOf(to))
      break
    }
    case "Slice":
      readArithmeticWord(operation.offset, site)
      if (operation.length) readArithmeticWord(operation.length, site)
      break
    case "CaseModification":
      if (operation.operand) site.readWord(operation.operand)
      break
    default:
      reader.refuse(part.text, "This kind of expansion is not understood")
  }
  return unknown(hints, wholeArray || parameter === "@")
}

/** What the few commands with a predictable output print. */
function outputOf(script: ParsedScript | undefined, site: Site): Arg | undefined {
  const only = script?.commands.length === 1 ? script.commands[0]?.command : undefined
  const last = only?.type === "Pipeline" ? only.commands.at(-1) : only
  if (last?.type !== "Command" || last.prefix.length > 0) return undefined
  const name = last.name?.text ?? ""
  const words = last.args.map((arg) => arg.text)
  if (name === "pwd" && words.length === 0) return workingFolder(site)
  if (COUNTERS.includes(name) && words.every((word) => /^-[lwcm]$/.test(word))) return NUMBER
  if (name === "date" && printsTameDate(last)) return NUMBER
  if (name !== "basename" && name !== "dirname") return undefined
  const variable = /^"\$\{?(\w+)\}?"$/.exec(words[0] ?? "")?.[1]
  const paths = variable ? readVariable(variable, site).values : [UNKNOWN]
  const plainSuffix = words.length === 2 && name === "basename" && /^\.\w+$/.test(words[1] ?? "")
  if (words.length > 1 && !plainSuffix) return undefined
  const values = paths.map((path) => {
    if (path.endsWith("/")) return UNKNOWN
    if (name === "dirname") return afterRemoving(path, "%", "/*")
    const base = afterRemoving(path, "##", "*/")
    return plainSuffix ? afterRemoving(base, "%", words[1] ?? "") : base
  })
  return values.includes(UNKNOWN) ? undefined : { text: UNKNOWN, values }
}

function printsTameDate({ args }: Command): boolean {
  const format = args.at(-1)
  const plain = args.slice(0, -1).every((arg) => arg.text === "-u")
  return (
    plain &&
    format?.type === "Word" &&
    /^\+[\w%]/.test(format.value) &&
    TAME_DATE_FORMAT.test(format.value)
  )
}

/** A word that the shell evaluates as arithmetic. */
export function readArithmeticWord(word: Word, site: Site): void {
  const value = site.readWord(word)
  if (!value.tame) checkArithmeticText(word.text.replaceAll('"', ""), site)
}

function checkArithmeticText(text: string, { reader }: Site): void {
  const bare = text
    .replace(/\$\{#\w+(?:\[[@*]\])?\}|\$[?$#!]/g, "0")
    .replace(/\$\{(\w+)\}/g, "$$$1")
  if (!/^[\w\s$#+*/%()-]*$/.test(bare) || /\$\(|\w\$|\+\+|--/.test(bare)) {
    reader.doubt(text, "Arithmetic on unknown text can run a command hidden in it")
  }
  for (const [, name, position] of bare.matchAll(/\b([A-Za-z_]\w*)|\$(\d)/g)) {
    reader.evaluated.add(name ?? position ?? "")
  }
}

export function readArithmetic(expression: ArithmeticExpression | undefined, site: Site): void {
  const pending = expression ? [expression] : []
  const assigns = (operator: string, target: ArithmeticExpression) => {
    if (!ASSIGNING.test(operator)) return
    setQuietly(
      site.reader,
      site.scope,
      target.type === "ArithmeticWord" ? target.value : "it",
      NUMBER,
    )
  }
  for (let node = pending.pop(); node; node = pending.pop()) {
    switch (node.type) {
      case "ArithmeticBinary":
        assigns(node.operator, node.left)
        pending.push(node.right, node.left)
        break
      case "ArithmeticUnary":
        assigns(node.operator, node.operand)
        pending.push(node.operand)
        break
      case "ArithmeticTernary":
        pending.push(node.alternate, node.consequent, node.test)
        break
      case "ArithmeticGroup":
        pending.push(node.expression)
        break
      case "ArithmeticWord":
        readArithmeticWord({ ...node, type: "Word", text: node.value, parts: node.parts }, site)
        // What the parser left as plain text here, bash would still expand.
        if (
          !node.parts?.some((part) => part.type === "CommandExpansion") &&
          /\$\(|`/.test(node.value)
        ) {
          site.reader.refuse(node.value, "This arithmetic is not understood")
        }
        break
      case "ArithmeticCommandExpansion":
        site.readScript(node.script, site.scope)
        if (!outputOf(node.script, site)?.tame) checkArithmeticText(node.text, site)
    }
  }
}
