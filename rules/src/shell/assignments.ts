import type { Assignment, Statement } from "unbash"
import { UNKNOWN } from "../patterns/marks"
import { literal, type Arg } from "./arg"
import { readArithmeticWord, type Site } from "./expansions"
import type { Reader, Scope } from "./reader"
import { noteValue, withConstant } from "./variables"
import { readWord, readWords } from "./words"

/** Gives the assignment as one word, `name=value`. */
export function readAssignment({ name, index, value, append }: Assignment, site: Site): Arg {
  if (index) readArithmeticWord(index, site)
  const items =
    value.type === "Word"
      ? [readWord(value, site)]
      : value.elements.flatMap((word) => readWords(word, site))
  if (
    value.type === "ArrayValue" &&
    value.elements.some(({ text }) => /^\[[^\]]*\D[^\]]*\]\+?=/.test(text.slice(0, 200)))
  ) {
    site.reader.doubt(name, "An array's index can run a command")
  }
  for (const item of items.length > 0 ? items : [literal("")])
    noteValue(site.reader, site.scope, name, item)
  const text = `${name}=${value.type === "Word" && !append && !index ? (items[0]?.text ?? "") : UNKNOWN}`
  return { ...literal(text), assigns: true }
}

/** Adds the variables that a statement has surely set by the time it ends. */
export function scopeAfter(reader: Reader, statement: Statement["command"], scope: Scope): Scope {
  const node = statement.type === "AndOr" ? statement.commands[0] : statement
  if (node?.type !== "Command" || node.name || node.redirects.length > 0) return scope
  let after = scope
  for (const item of node.prefix) {
    if (item.type === "Assignment" && item.value.type === "Word" && !item.index && !item.append)
      after = withConstant(reader, after, item.name)
  }
  return after
}
