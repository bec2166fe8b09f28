import { NAME, UNKNOWN } from "../patterns/marks"
import { guessesOf, unknown, type Arg } from "./arg"
import { either, stay, union, type Flow, type Reader, type Scope } from "./reader"
import { isNumeric, setQuietly } from "./variables"

const MOST_VALUES = 32

/** One word that stands for any of several. */
export function anyOf(items: readonly Arg[]): Arg {
  const values = [...new Set(items.flatMap((item) => item.values))]
  const hints = items.flatMap(guessesOf).slice(0, MOST_VALUES)
  if (values.length === 0 || items.some((item) => item.splits)) return unknown(hints)
  const tame = items.every(isNumeric) && !values.some((value) => value[0] === "-")
  if (values.length > MOST_VALUES)
    return tame ? { text: UNKNOWN, values: [NAME], tame } : unknown(hints)
  const linkFree = items.every((item) => item.linkFree)
  return {
    text: UNKNOWN,
    values,
    hints: items.some((item) => item.hints) ? hints : undefined,
    tame,
    linkFree,
  }
}

export function bindLoop(reader: Reader, scope: Scope, name: string, items: readonly Arg[]): Scope {
  const value = anyOf(items)
  setQuietly(reader, scope, name, value)
  // With more values than are kept, a guarded one could go unseen.
  if (!value.tame && items.length > MOST_VALUES)
    reader.doubt(name, "The loop has too many values to check")
  return { ...scope, bound: new Map(scope.bound).set(name, value) }
}

/** A body that changes folder starts its next round somewhere else, so it is read again from there. */
export function repeat(folders: readonly string[], body: (start: readonly string[]) => Flow): Flow {
  const after = union(folders, either(body(folders)))
  if (after === folders || folders.includes(UNKNOWN)) return stay(after)
  const anywhere = union(after, [UNKNOWN])
  return stay(union(anywhere, either(body(anywhere))))
}
