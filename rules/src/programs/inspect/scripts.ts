import { UNKNOWN, hasMark } from "../../patterns/marks"
import { secretSpans } from "../../places/guarded"
import { expandHome, holdsHomes, parentOf } from "../../places/paths"
import { isKnown, unknown } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { UNKNOWN_CODE } from "../../needs/reasons"

const STANDARD_INPUT = /^(?:-|\/dev\/stdin|\/(?:dev|proc\/self)\/fd\/0)$/
const OTHER_STREAM = /^\/(?:dev|proc)\//
const PIPED_CODE = "It runs code from a pipe, which no rule has seen"
/** The usual ways in which a line of Python, JavaScript, Perl, Ruby or PHP deletes a file. */
const DELETING_CODE =
  /\b(?:os\.remove|removedirs|rmtree|remove_tree|unlink(?:Sync)?|rmdir(?:Sync)?|rmSync|(?:fs|promises|\))\.rm|Deno\.remove|File\.delete|FileUtils\.(?:rm|remove)\w*|send2trash)\b|["'`]rm["' ]|"Finder"[^]{0,200}\b(?:delete|empty|to (?:the )?trash)\b/
const URL_IN_CODE = /\bhttps?:\/\/[^\s"'`)\\]+/gi
const QUOTED_PATH = /(?<=["'])(?:~(?=["'/])|\/(?=[^/"'\s])|\.\.(?=["'/])|\.env\b)[^"'\n*?{}$%]*/g
const MOST_PLACES = 32

/** A file of code that the command runs. */
export function noteScript(call: Invocation, word: Placed): void {
  const { arg, at } = word
  const { path, written } = call.files.locate(arg.values[0] ?? UNKNOWN)
  if (arg.values.some((value) => OTHER_STREAM.test(value)) || OTHER_STREAM.test(written))
    return pipedCode(call)
  if (!isKnown(arg) || hasMark(written)) {
    call.stem = null
    return call.doubt("The script it runs is not known until it runs")
  }
  if (call.args[at] === arg) (call.anchored ??= new Map()).set(at, written)
  call.script = { path: written, pin: call.reader.host.pinOf(path) }
}

/** Code that comes as a file, which may be the standard input. */
export function readCodeFile(
  call: Invocation,
  word: Placed,
  onText?: (code: string) => void,
): void {
  if (STANDARD_INPUT.test(word.arg.text)) return readCodeFromInput(call, onText)
  call.read(word, "contents")
  noteScript(call, word)
}

function pipedCode(call: Invocation): void {
  call.reader.oneOff = true
  call.refuse(PIPED_CODE)
  call.risk("runs_unseen_code", "Runs code that comes from another command")
}

export function readCodeFromInput(
  call: Invocation,
  onText = (code: string) => noteInlineCode(call, code),
): void {
  const { input } = call.scope
  call.stem = null
  if (input.kind === "pipe" || call.reader.inputReplaced) return pipedCode(call)
  if (input.kind === "none") return
  call.doubt("It runs code from its input, so only a rule for this whole request covers it")
  if (input.kind === "file") return noteScript(call, { arg: input.file, at: -1 })
  call.reader.oneOff = true
  if (hasMark(input.text)) call.refuse(UNKNOWN_CODE)
  onText(input.text)
}

/** Code in another language, of which only the obvious is read. */
export function noteInlineCode(call: Invocation, code: string): void {
  call.stem = null
  call.risk("runs_unseen_code", "Runs code written into the command")
  call.reader.oneOff = true
  notePlaces(call, code)
  if (DELETING_CODE.test(code)) call.files.delete(unknown(), true)
  if (secretSpans(code).length > 0) call.risk("touches_guarded", "Touches keys or credentials")
  for (const url of code.match(URL_IN_CODE)?.slice(0, 32) ?? []) call.files.contact(url, null)
}

/** Text that only looks like a path, such as `"/2026/"`, leads to no folder that exists. */
function notePlaces({ files, reader }: Invocation, code: string): void {
  const { host, scene } = reader
  for (const text of new Set(code.match(QUOTED_PATH)?.slice(0, MOST_PLACES))) {
    const { path } = files.locate(expandHome(text, scene.home))
    const parent = parentOf(path)
    const exists = host.isPresent
      ? host.kindOf(path) !== null || (parent !== "/" && host.kindOf(parent) === "folder")
      : text[0] !== "/" || holdsHomes(path.split("/", 3).join("/"), scene)
    if (exists) reader.mentioned.push(path)
  }
}
