import { UNKNOWN, hasMark } from "../patterns/marks"

/** One word of a command, after quoting is removed. */
export interface Arg {
  /** What patterns match: a glob as it was typed, and `UNKNOWN` for each expansion. */
  text: string
  /** What it can be at run time, with marks for globs and unknown text. */
  values: readonly string[]
  /** What an unknown word was seen to hold. A hint can raise a question, never settle one. */
  hints?: readonly string[]
  /** It may fall apart into any number of words of any kind. */
  splits?: boolean
  /** Its unknown parts are only numbers or dates. */
  tame?: boolean
  /** Its unknown parts come from the host's environment, and the request sets none of them. */
  inherited?: boolean
  /** It was parsed as `name=value`, and its value has been noted. */
  assigns?: boolean
  /** It stands for regular files, so no link hides among them. */
  linkFree?: boolean
}

export const literal = (text: string): Arg => ({ text, values: [text] })

export function unknown(hints?: readonly string[], splits = false): Arg {
  return { text: UNKNOWN, values: [UNKNOWN], hints, splits }
}

export const isKnown = ({ text, values }: Arg) => values[0] === text && !hasMark(text)

export const guessesOf = ({ values, hints }: Arg) =>
  hints?.length ? [...values, ...hints] : values

/** The rest of a word after a start that is known, such as `--file=`. */
export function sliceArg(arg: Arg, from: number): Arg {
  return {
    ...arg,
    text: arg.text.slice(from),
    values: arg.values.map((value) => value.slice(from)),
  }
}

const MOST_VALUES = 32

/** Every pairing of two sets of values; unknown when there are too many. */
export function combine(
  first: readonly string[],
  second: readonly string[],
  join = (left: string, right: string) => left + right,
): string[] {
  if (first.length * second.length > MOST_VALUES) return [UNKNOWN]
  return first.flatMap((left) => second.map((right) => join(left, right)))
}

/** Fills a placeholder such as `{}` of `find` and `xargs`. */
export function fillPlaceholder(arg: Arg, placeholder: string, filling: Arg): Arg {
  if (![arg.text, ...arg.values].some((text) => text.includes(placeholder))) return arg
  if (arg.text === placeholder) return filling
  const fill = (text: string, value: string) => text.split(placeholder).join(value)
  return {
    ...arg,
    text: fill(arg.text, UNKNOWN),
    values: combine(arg.values, filling.values, fill),
    hints: combine(arg.values, filling.hints ?? [], fill),
    tame: false,
    inherited: false,
  }
}
