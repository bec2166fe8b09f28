import {
  isHarmlessVariable,
  isKeptByShell,
  isScratchVariable,
  isZshVariable,
  movesPaths,
} from "./variable-names"
import { guessesOf, unknown, type Arg } from "./arg"
import type { Reader, Scope } from "./reader"

const NUMBER = /^-?\d*$/
/** The shell fills these with text that a command chose. */
const FILLED_BY_SHELL = /^(?:_|\d+|[@*]|REPLY|OPTARG|MAPFILE|(?:OLD)?PWD|BASH_\w+)$/
/** Names, paths and numbers. Other text may be code, or be expanded again, so it stays unknown. */
const PLAIN_VALUE = /^[\p{L}\p{M}\p{N} _./:+,%=*?\uFDD2\uFDD3-]*$/u
const MOST_HINTS = 32
const ZSH_PATHS = [
  "/bin/zsh",
  "/usr/bin/zsh",
  "/usr/local/bin/zsh",
  "/run/current-system/sw/bin/zsh",
]

/** `a[$(…)]` runs its command wherever the shell takes the text as a variable's name. */
export const hidesSubscriptCode = (text: string) => /\w\[/.test(text) && /\$\(|`/.test(text)

export const isNumeric = (arg: Arg) =>
  arg.tame === true || arg.values.every((value) => NUMBER.test(value))

/** Notes that a variable gets a value. */
export function noteValue(reader: Reader, scope: Scope, name: string, value: Arg) {
  const known = reader.assigned.get(name) ?? { hints: [], tame: true }
  known.only = reader.assigned.has(name) ? undefined : value
  known.hints.push(...guessesOf(value).slice(0, Math.max(0, MOST_HINTS - known.hints.length)))
  known.tame &&= isNumeric(value)
  reader.assigned.set(name, known)
  if (scope.bound.has(name) || reader.settled.has(name)) reader.rebound.add(name)
  if (value.values.some(hidesSubscriptCode)) {
    reader.doubt(name, `The value of ${name} can run a command when the shell evaluates it`)
  }
}

/** A variable that the request has not set so far. */
export function inheritedValue(reader: Reader, name: string): Arg {
  if (FILLED_BY_SHELL.test(name) || reader.distrusted.has(name) || reader.sourced) return unknown()
  reader.settled.add(name)
  return { ...unknown(), inherited: true }
}

/** The scope of what surely comes after `name=value`, where a variable that is set once is known. */
export function withConstant(reader: Reader, scope: Scope, name: string): Scope {
  const value = reader.assigned.get(name)?.only
  if (
    reader.sourced ||
    !value?.values.every((text) => PLAIN_VALUE.test(text)) ||
    isKeptByShell(name) ||
    FILLED_BY_SHELL.test(name)
  )
    return scope
  reader.settled.add(name)
  reader.spend(scope.bound.size >> 4)
  const tame = isNumeric(value) && !value.values.some((text) => text[0] === "-")
  return { ...scope, bound: new Map(scope.bound).set(name, { ...value, hints: undefined, tame }) }
}

/** An agent's commands run in the owner's own shell, so it is enough that zsh is installed. */
function mayBeZsh({ namesZsh, host }: Reader): boolean {
  return namesZsh || ZSH_PATHS.some((path) => host.kindOf(path) === "file")
}

/** Whether setting it, without exporting it, can change what later commands do. */
export function matters(reader: Reader, name: string, value: Arg): boolean {
  if (isZshVariable(name)) return mayBeZsh(reader)
  if (name === "IFS") return !value.values.every((text) => /^[ \t\n]*$/.test(text))
  return !isHarmlessVariable(name) && !isScratchVariable(name)
}

/** A value set by a loop, `read`, arithmetic or an expansion, where no pattern could name it. */
export function setQuietly(reader: Reader, scope: Scope, name: string, value: Arg) {
  noteValue(reader, scope, name, value)
  if (!/^\w+$/.test(name) || matters(reader, name, value) || movesPaths(name)) {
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
