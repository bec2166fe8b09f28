import { UNKNOWN } from "../../patterns/marks"
import { nameOf } from "../../places/paths"
import { guessesOf, isKnown, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { parseOptions } from "../options"
import { Parsed, type Option } from "../parsed"
import type { Found, Program } from "../program"
import { fill, isHarmless, readOperands } from "./operands"
import { noteScript } from "./scripts"
import { noteProgram, noteReach } from "./traits"

const UNLISTED: Program = {}
const LOOKS_LIKE_PATH = /^[/~]|^\.\.(?:\/|$)|\/\.\.(?:\/|$)/
const LOOKS_LIKE_SUBCOMMAND = /^[a-z][a-z-]*$/

/** Reads a command by what is known of its program. */
export function inspect(call: Invocation, found: Found): void {
  const { program, genuine, isScript } = found
  noteProgram(call, found)
  const words = call.from(1)
  if (isScript) noteScript(call, { arg: call.args[0] as Arg, at: 0 })
  call.filters = program?.operands === "text" || program?.operands === "contents"
  inspectWords(call, program ?? UNLISTED, words)
  if (!program && !isScript) {
    // Nothing is known of it, so a first word that could be a subcommand is taken for one.
    const [first] = words
    if (first && isKnown(first.arg) && LOOKS_LIKE_SUBCOMMAND.test(first.arg.text)) call.stem = 2
  }
  if (!genuine && call.role !== "ruled") {
    call.role = "ruled"
    call.stem = null
  }
  noteReach(call, found)
}

export function inspectWords(call: Invocation, program: Program, words: Placed[]): void {
  if (program.free) call.role = "free"
  if (program.proposal === "exact") call.stem = null
  if (program.ownGrammar) return program.inspect?.(call, operandsOnly(words), program)
  const takesSubcommand = program.proposal === "subcommand"
  const parsed = parseOptions(
    words,
    takesSubcommand && program.subcommands ? ordered(program) : program,
  )
  readOptions(call, parsed, program)
  if (program.prints === "words")
    call.reader.printed.push(...words.flatMap(({ arg }) => guessesOf(arg)).slice(0, 64))
  if (program.sends)
    call.risk("sends_data", `${nameOf(call.name)} can send data to another computer`)
  if (program.stops && !isHarmless(call, parsed)) call.risk("stops_programs", program.stops)
  if (takesSubcommand && enterSubcommand(call, parsed, program)) return
  if (program.inspect) program.inspect(call, parsed, program)
  else readOperands(call, parsed, program)
}

function operandsOnly(words: Placed[]): Parsed {
  const parsed = new Parsed()
  for (const word of words) parsed.operands.push(word)
  return parsed
}

const orderedTwins = new WeakMap<Program, Program>()

function ordered(program: Program): Program {
  if (!orderedTwins.has(program)) orderedTwins.set(program, { ...program, ordered: true })
  return orderedTwins.get(program) ?? program
}

const canDelete = (program: Program): boolean =>
  program.operands === "deleted" ||
  program.deletes !== undefined ||
  Object.values(program.subcommands ?? {}).some(canDelete)

/** Returns whether the subcommand's own entry has read the rest. */
function enterSubcommand(call: Invocation, parsed: Parsed, program: Program): boolean {
  const { subcommands, otherSubcommands = UNLISTED } = program
  const lookUp = (word?: Placed) =>
    word && subcommands && Object.hasOwn(subcommands, word.arg.text)
      ? subcommands[word.arg.text]
      : undefined
  let [first] = parsed.operands
  const unsure = parsed.vague.filter(({ at }) => !first || at < first.at)
  if (first && !isKnown(first.arg)) unsure.push(first)
  for (const { arg } of unsure) if (canDelete(program)) call.mayDelete(arg)
  const inDoubt = first !== undefined && parsed.mayBeValue(first.at)
  const doubtful = inDoubt && !lookUp(first)
  const later =
    doubtful && first ? call.from(first.at + 1).find(({ arg }) => arg.text[0] !== "-") : undefined
  if (later && lookUp(later)) first = later
  const last = later ?? first
  if (call.stem !== null) call.stem = last && isKnown(last.arg) ? last.at + 1 : null
  if (first) call.subcommands.push({ at: first.at, certain: !inDoubt && subcommands !== undefined })
  if (!first || !subcommands) return false
  inspectWords(call, lookUp(first) ?? otherSubcommands, call.from(first.at + 1))
  return true
}

function readOptions(call: Invocation, parsed: Parsed, program: Program): void {
  for (const option of parsed.options) readOption(call, option)
  for (const word of parsed.vague.concat(optionsAmongMatches(call, parsed, program))) {
    const { arg } = word
    // A word with a slash or a dot in it is no option that deletes.
    const mayDelete = arg.splits || arg.values.some((value) => !/^[^-]*[./]/.test(value))
    const dashed = guessesOf(arg).some((guess) => /(?:^|\s)-/.test(guess))
    // As an option it may name any path, as `-t/etc` does.
    if (dashed && program.operands !== "text") call.paths.push(UNKNOWN)
    if (program.deletes !== undefined && mayDelete) {
      call.mayDelete(arg)
    } else if (
      dashed &&
      (program.runs ?? program.writes ?? program.inPlace ?? program.recursive) !== undefined
    ) {
      call.doubt("A word that is not known yet could be an option that changes what it does")
    }
  }
}

function optionsAmongMatches(call: Invocation, { operands }: Parsed, program: Program): Placed[] {
  if (
    !call.reader.host.isPresent ||
    !(program.deletes ?? program.runs ?? program.writes ?? program.inPlace)
  )
    return []
  const end = call.args.findIndex(({ text }) => text === "--")
  return operands.flatMap(({ arg, at }) => {
    const values = end < 0 || at < end ? call.files.dashedMatches(arg) : []
    return values.length > 0 ? [{ arg: { ...arg, values }, at }] : []
  })
}

function readOption(call: Invocation, { name, at, value, roles }: Option): void {
  if (roles.includes("runs")) {
    call.runsAnother(name, at, value?.at ?? at)
    if (value) call.peek(value.arg.text.replace(/^[\w.-]+=!?/, ""))
  }
  if (roles.includes("differs") && value?.at !== at && !/^\d+$/.test(value?.arg.text ?? "")) {
    call.doubt(`${name} means one thing on Linux and another on macOS`)
    call.traits.untold ??= "unknown"
  }
  if (!value) return
  if (roles.includes("text")) call.markText(value.at)
  else if (roles.includes("writes")) call.write(value)
  else if (roles.includes("reads")) call.read(value, "contents")
  else if (roles.includes("fills")) fill(call, value)
  else if (roles.includes("enters")) {
    call.folders.push(...call.read(value, "names"))
    call.enter(value)
  } else if (roles.length === 0 && value.arg.values.some((text) => LOOKS_LIKE_PATH.test(text))) {
    call.read(value, "contents")
  }
}
