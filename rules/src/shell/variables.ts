import { isHarmlessVariable, isScratchVariable, movesPaths } from "../programs/table/variables"
import { guessesOf, type Arg } from "./arg"
import type { Reader, Scope } from "./reader"

const NUMBER = /^-?\d*$/
/** The shell fills these with text that a command chose. */
const FILLED_BY_SHELL = /^(?:_|\d+|[@*]|REPLY|OPTARG|MAPFILE|(?:OLD)?PWD|BASH_\w+)$/
const MOST_HINTS = 32

/** `a[$(…)]` runs its command wherever the shell takes the text as a variable's name. */
export const hidesSubscriptCode = (text: string) => /\w\[/.test(text) && /\$\(|`/.test(text)

export const isNumeric = (arg: Arg) =>
  arg.tame === true || arg.values.every((value) => NUMBER.test(value))

/** Notes that a variable gets a value. */
export function noteValue(reader: Reader, scope: Scope, name: string, value: Arg) {
  const known = reader.assigned.get(name) ?? { hints: [], tame: true }
  known.hints.push(...guessesOf(value).slice(0, Math.max(0, MOST_HINTS - known.hints.length)))
  known.tame &&= isNumeric(value)
  reader.assigned.set(name, known)
  if (scope.bound.has(name)) reader.rebound.add(name)
  if (value.values.some(hidesSubscriptCode)) {
    reader.doubt(name, `The value of ${name} can run a command when the shell evaluates it`)
  }
}

/** Whether setting it, without exporting it, can change what later commands do. */
export function matters(name: string, value: Arg): boolean {
  if (name === "IFS") return !value.values.every((text) => /^[ \t\n]*$/.test(text))
  return !isHarmlessVariable(name) && !isScratchVariable(name)
}

/** A value set by a loop, `read`, arithmetic or an expansion, where no pattern could name it. */
export function setQuietly(reader: Reader, scope: Scope, name: string, value: Arg) {
  noteValue(reader, scope, name, value)
  if (!/^\w+$/.test(name) || matters(name, value) || movesPaths(name)) {
    reader.doubt(name, `Setting ${name} can change what runs`)
  }
}

/** Arithmetic evaluates a variable's text, and so runs what that text holds. */
export function checkEvaluatedVariables(reader: Reader): void {
  for (const name of reader.evaluated) {
    if (FILLED_BY_SHELL.test(name) || reader.assigned.get(name)?.tame === false) {
      reader.doubt(`$${name}`, `Arithmetic on ${name} can run a command hidden in its value`)
    }
  }
}
