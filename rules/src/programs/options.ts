import { UNKNOWN } from "../patterns/marks"
import { sliceArg, type Arg } from "../shell/arg"
import type { Placed } from "../shell/call"
import { Parsed, ROLES, type Option, type Role } from "./parsed"
import type { Program } from "./program"

interface Known {
  takes: "nothing" | "value" | "attached"
  roles: Role[]
}

/** Not a number or a separator. */
const MAY_NAME_A_FILE = /[^\d\s,:;|/+-]/
const STARTS_PATH = /^(?:\.\.)?\//

const tables = new WeakMap<Program, Map<string, Known>>()

function tableOf(program: Program): Map<string, Known> {
  let table = tables.get(program)
  if (table) return table
  table = new Map()
  for (const role of ROLES) {
    const list = program[role]
    for (const entry of typeof list === "string" ? (list.match(/\S+/g) ?? []) : []) {
      const name = entry.replace(/(?<=..)[=?]$/, "")
      const known = table.get(name) ?? { takes: "nothing", roles: [] }
      if (name !== entry) known.takes = entry.endsWith("=") ? "value" : "attached"
      known.roles.push(role)
      table.set(name, known)
    }
  }
  tables.set(program, table)
  return table
}

/** Whether a word that is not known yet can turn out to be an option. */
export function mayBeOption(arg: Arg): boolean {
  if (arg.splits) return true
  if (arg.values[0] === arg.text && !arg.text.includes(UNKNOWN)) return false
  return arg.values.some(
    (value) => value[0] === UNKNOWN || (value[0] === "-" && !/^--[\w-]+=/.test(arg.text)),
  )
}

/** Sorts words into options and operands as getopt does: clusters, abbreviations, `--name=value`. */
export function parseOptions(words: readonly Placed[], program: Program): Parsed {
  const table = tableOf(program)
  const parsed = new Parsed()
  let ended = false
  let afterUnlisted = false
  for (let next = 0; next < words.length; next++) {
    const word = words[next] as Placed
    const { arg } = word
    if (!ended && mayBeOption(arg)) parsed.vague.push(word)
    if (ended || arg.text[0] !== "-" || arg.text === "-") {
      parsed.operands.push(word)
      ended ||= program.ordered === true
      afterUnlisted = false
      continue
    }
    if (arg.text === "--") {
      // After an option that is not listed, this may be only its value.
      const hazard = program.deletes ?? program.runs ?? program.writes
      ended = !afterUnlisted || hazard === undefined || program.ordered === true
      continue
    }
    const found = optionsIn(word, table)
    parsed.options.push(...found)
    const last = found.at(-1)
    const following = words[next + 1]
    const takesNext = last && !last.value && following && table.get(last.name)?.takes === "value"
    if (takesNext && !isFileOnBsd(following.arg, last, parsed, program)) {
      // An option in doubt must not swallow one that matters.
      const unsure = (afterUnlisted || last.abbreviated) && following.arg.text[0] === "-"
      last.value = following
      if (!unsure) next++
      if (!unsure && following.arg.splits) parsed.vague.push(following)
    }
    if (last && program.ends?.split(" ").includes(last.name)) ended = true
    afterUnlisted = last?.roles.length === 0 && !last.value
    if (afterUnlisted) (parsed.afterUnlisted ??= new Set()).add(word.at + 1)
  }
  return parsed
}

function isFileOnBsd({ values }: Arg, option: Option, parsed: Parsed, program: Program): boolean {
  const isLate = program.orderedOnBsd === true && parsed.operands.length > 0
  return isLate && option.roles.includes("text") && values.some((one) => MAY_NAME_A_FILE.test(one))
}

function optionsIn({ arg, at }: Placed, table: Map<string, Known>): Option[] {
  const { text } = arg
  const equals = text.indexOf("=")
  const typed = equals < 0 ? text : text.slice(0, equals)
  if (text[1] === "-" || (typed.length > 2 && table.has(typed))) {
    const value = equals < 0 ? undefined : { arg: sliceArg(arg, equals + 1), at }
    const exact = table.get(typed)
    if (exact) return [{ name: typed, at, value, roles: exact.roles }]
    const meant = typed.length > 2 ? [...table].filter(([name]) => name.startsWith(typed)) : []
    if (meant.length === 0) return [{ name: typed, at, value, roles: [] }]
    return meant.map(([name, { roles }]) => ({ name, at, value, roles, abbreviated: true }))
  }
  const options: Option[] = []
  for (let letter = 1; letter < Math.min(text.length, 64); letter++) {
    const name = `-${text[letter]}`
    const known = table.get(name)
    const takesRest = known ? known.takes !== "nothing" : STARTS_PATH.test(text.slice(letter + 1))
    const value =
      takesRest && letter + 1 < text.length ? { arg: sliceArg(arg, letter + 1), at } : undefined
    options.push({ name, at, value, roles: known?.roles ?? [] })
    if (takesRest) break
  }
  return options
}
