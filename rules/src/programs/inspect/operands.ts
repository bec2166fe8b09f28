import { BELOW, UNKNOWN, hasMark, showMarks } from "../../patterns/marks"
import { knownFolderOf } from "../../places/paths"
import { guessesOf, sliceArg, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import type { Option, Parsed } from "../parsed"
import type { Program } from "../program"

/** An ending that no file of keys has. */
const PLAIN_ENDING = /\.(?!env$|local$|json$|toml$|production$|development$|test$)\w+$/i

/** A folder that gets files whose names are not known. */
export function fill(call: Invocation, folder: Placed): void {
  call.change(folder, { tree: true, content: true })
  call.traits.untold ??= "unknown"
  call.folders.push(...call.files.locateAll(folder.arg).map(({ path }) => path))
}

export function isHarmless(call: Invocation, parsed: Parsed): boolean {
  if (!parsed.hasRole("harmless")) return false
  const undone =
    call.args.some(({ text }) => /^--no-(?:dry|ca)/.test(text)) || parsed.vague.length > 0
  const end = call.args.findIndex(({ text }) => text === "--")
  // After `--` it is a file's name, and after an unlisted option it may be a value.
  const isSure = ({ at, abbreviated }: Option) =>
    !abbreviated && (end < 0 || at < end) && !parsed.mayBeValue(at)
  return !undone && parsed.withRole("harmless").some(isSure)
}

export function readOperands(
  call: Invocation,
  parsed: Parsed,
  program: Program,
  given = parsed.operands,
): void {
  let operands = given
  const [first] = operands
  if (
    program.textFirst !== undefined &&
    first &&
    !parsed.hasRole("textFirst") &&
    !first.arg.splits
  ) {
    const isGlob = first.arg.values.some(hasMark) && !hasMark(first.arg.text)
    if (!isGlob) operands = operands.slice(1)
    if (!isGlob) call.markText(first.at)
  }
  const recursive = program.recursive === true || parsed.hasRole("recursive")
  const { kind } = call.scope.input
  const fed =
    (kind === "pipe" || kind === "text") &&
    program.recursive === true &&
    program.operands === "contents"
  const worksHere = program.defaultsHere || (recursive && !fed)
  if (operands.length === 0 && worksHere) operands = [call.here]
  const harmless = isHarmless(call, parsed)
  const deletes = !harmless && (program.operands === "deleted" || parsed.hasRole("deletes"))
  if (deletes && program.loses) return call.loses(program.loses)
  if (deletes && operands.length === 0)
    operands = [{ arg: { text: UNKNOWN, values: [UNKNOWN] }, at: -1 }]
  call.inspectsOnly = program.operands === "names" || program.operands === "text"
  const prints = program.operands === "contents" && !program.summarises
  if (prints && call.subcommands.length === 0) call.keptToFolders = true

  operands.forEach((word, position) => {
    const { arg } = word
    if (program.prints === "operands") call.reader.printed.push(...guessesOf(arg))
    if (program.prints === "below") call.reader.printed.push(...guessesOf(below(arg)))
    if (program.prints === "parents")
      call.reader.printed.push(...guessesOf(arg).map((path) => `${path}/..`))
    if (program.makesFolders)
      call.reader.madeFolders.push(...arg.values.map((value) => call.files.locate(value).path))
    if (arg.text === "-" && !deletes) return
    if (deletes) call.files.delete(arg, recursive)
    else if (position === program.outputOperand) return call.write(word)
    else if (program.operands === "written" || (parsed.hasRole("inPlace") && !harmless))
      call.write(word)
    else if (program.operands === "changed" && !harmless) {
      if (recursive) followLinks(call, parsed, word)
      return call.change(word, { tree: recursive })
    }

    if (program.operands === "hosts") {
      for (const value of arg.values.filter((text) => text[0] !== "+"))
        call.files.contact(value.replace(/^([^/:]+):(?!\/\/|\d+$).*$/s, "$1"), null)
    } else if (program.operands === "text") {
      if (arg.values[0] !== arg.text && !hasMark(arg.text)) call.read(word, "names")
    } else {
      const paths = call.read(operandPath(word, program), depthOf(program, recursive))
      if (prints && seesHidden(parsed, program)) noteTrees(call, parsed, paths, recursive)
      if (recursive) followLinks(call, parsed, word)
    }
  })
  // Two files that a glob gives are an input and an output.
  const spilling = operands
    .slice(0, program.outputOperand ?? 0)
    .find(({ arg }) => arg.values.some(hasMark) && !hasMark(arg.text))
  if (spilling) call.doubt(`${showMarks(spilling.arg.text)} may also name the file that it writes`)
}

/** Where it follows the links in a folder, it reaches their targets too. */
export function followLinks(call: Invocation, parsed: Parsed, word: Placed): void {
  if (parsed.hasRole("follows")) call.read({ ...word, arg: below(word.arg) }, "names")
}

function seesHidden(parsed: Parsed, { showsHidden }: Program): boolean {
  const only = parsed.valuesOf("--include").map(({ arg }) => arg.text)
  if (only.length > 0 && only.every((glob) => PLAIN_ENDING.test(glob))) return false
  return showsHidden === undefined || parsed.has(...showsHidden.split(" "))
}

/** Notes the folders whose every file it hands on, since a key may lie among them. */
export function noteTrees(
  call: Invocation,
  parsed: Parsed,
  paths: string[],
  recursive: boolean,
): void {
  const skipped = parsed.valuesOf("--exclude", "--exclude-dir").map(({ arg }) => arg.text)
  for (const path of paths) {
    const isTree = path.includes(BELOW) ? !PLAIN_ENDING.test(path) : recursive
    if (isTree && path[0] === "/")
      call.reader.trees.push({ folder: path.includes(BELOW) ? knownFolderOf(path) : path, skipped })
  }
}

function depthOf({ operands }: Program, recursive: boolean) {
  if (operands === "names" || operands === "deleted" || operands === "written") return "names"
  return operands === "contents" && !recursive ? "contents" : "tree"
}

/** An unlisted program may take a path as `name=path` or `@path`. */
function operandPath(word: Placed, { operands }: Program): Placed {
  const start =
    operands === undefined ? /^(?:[\w-]+=|@)(?=\/|\.\.)/.exec(word.arg.text)?.[0] : undefined
  return start ? { ...word, arg: sliceArg(word.arg, start.length) } : word
}

export function below(arg: Arg, ending = ""): Arg {
  const down = (path: string) => `${path}/${BELOW}${ending}`
  return { text: UNKNOWN, values: arg.values.map(down), hints: arg.hints?.map(down) }
}
