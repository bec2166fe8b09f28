import { NAME, hasMark } from "../../patterns/marks"
import { literal } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { guardedReason } from "../../needs/reasons"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { readOperands } from "./operands"
import { readCodeFile } from "./scripts"

/** What a sed or awk program does besides printing. */
export interface TextProgram {
  /** It runs a command, or could not be read. */
  runs: boolean
  commands: string[]
  writes: string[]
  reads: string[]
}

/** Reads the programs given by options, or else the first operand, and returns the other operands. */
export function readTextProgram(
  call: Invocation,
  parsed: Parsed,
  operands: Placed[],
  scan: (code: string) => TextProgram,
): Placed[] {
  const inline = parsed.valuesOf("-e", "--expression", "--source")
  const files = parsed.valuesOf("-f", "--file", "-E", "--exec")
  const given = inline.length + files.length > 0
  for (const file of files) {
    readCodeFile(call, file)
    if (call.stem !== null) call.stem = file.at + 1
    call.runsAnother("Its script file", file.at)
  }
  for (const { arg, at } of given ? inline : operands.slice(0, 1)) {
    call.markText(at)
    for (const value of arg.values) {
      const code = arg.tame ? value.replaceAll(NAME, "1") : value
      // A glob in an unquoted program matches no file, and stays as it was typed.
      const found = scan(hasMark(arg.text) ? code : arg.text)
      if (found.runs || (hasMark(arg.text) && hasMark(code))) call.runsAnother(arg.text, at)
      for (const command of found.commands) call.peek(command)
      for (const file of found.writes) call.write({ arg: literal(file), at })
      for (const file of found.reads) {
        const { paths, guarded } = call.files.reach(literal(file), "contents")
        call.paths.push(...paths)
        if (guarded) call.spell(guardedReason(file), at)
      }
    }
  }
  return given ? operands : operands.slice(1)
}

export function inspectSed(call: Invocation, parsed: Parsed, program: Program): void {
  const [inPlace] = parsed.withRole("inPlace")
  const [first] = parsed.operands
  // BSD's sed takes the backup's ending as a word of its own.
  const ending = inPlace && first?.at === inPlace.at + 1 && /^(?:\.\w+)?$/.test(first.arg.text)
  if (/[/*]/.test(inPlace?.value?.arg.text ?? ""))
    call.doubt("It writes its backups to another folder")
  const backup = (ending ? first : inPlace?.value)?.arg.text
  const files = readTextProgram(call, parsed, parsed.operands.slice(ending ? 1 : 0), scanSed)
  if (!ending && isScriptOnBsd(parsed, files[0]))
    call.doubt("It means one thing on Linux and another on macOS")
  readOperands(call, parsed, program, files)
  for (const file of backup ? files : []) {
    call.files.change(
      { ...file.arg, values: file.arg.values.map((value) => value + backup) },
      { content: true },
    )
  }
}

/**
 * Whether what GNU's sed takes for the first file is a script that reaches other files in BSD's,
 * whose `-i` takes any next word and whose options end at the first operand. A plain name such as
 * `week.txt` reads as a script too, so a path counts only after a blank or with its folder.
 */
function isScriptOnBsd(parsed: Parsed, file: Placed | undefined): boolean {
  if (!file) return false
  const scripts = parsed.named("-e", "-f")
  const shifted = parsed.withRole("inPlace").some(({ at, value }) => !value && at + 2 === file.at)
  if (scripts.length === 0 ? !shifted : scripts.some(({ at }) => at < file.at)) return false
  const { runs, writes, reads } = scanSed(file.arg.text)
  const standsOut = (path: string) => /^\.{0,2}\//.test(path) || file.arg.text.includes(` ${path}`)
  return !runs && [...writes, ...reads].some(standsOut)
}

/** The position after the closing delimiter, or -1. */
export function skipDelimited(
  code: string,
  start: number,
  delimiter: string,
  brackets: boolean,
): number {
  const bracket = /\[\^?\]?(?:\[:\w+:\]|[^\]\n]){0,256}\]/y
  for (let at = start; at < code.length; at++) {
    if (code[at] === delimiter) return at + 1
    if (code[at] === "\\") at++
    else if (brackets && code[at] === "[") {
      bracket.lastIndex = at
      if (bracket.test(code)) at = bracket.lastIndex - 1
    }
  }
  return -1
}

function scanSed(code: string): TextProgram {
  const found: TextProgram = { runs: false, commands: [], writes: [], reads: [] }
  let at = 0
  const take = (pattern: RegExp) => {
    pattern.lastIndex = at
    const text = pattern.exec(code)?.[0] ?? ""
    at += text.length
    return text
  }
  const restOfLine = () => take(/[^\n]*/y).trim()
  const skipTo = (delimiter: string | undefined, brackets: boolean) => {
    const end = skipDelimited(code, at, delimiter ?? "", brackets)
    found.runs ||= end < 0
    at = end < 0 ? code.length : end
  }
  while ((take(/[\s;{}!\d$,~+IM]*/y), at < code.length)) {
    const command = code.charAt(at++)
    if (command === "/") skipTo("/", true)
    else if (command === "\\") skipTo(code[at++], true)
    else if (command === "s" || command === "y") {
      const delimiter = code[at++]
      skipTo(delimiter, command === "s")
      skipTo(delimiter, false)
      found.runs ||= take(/[gpiImMe\d \t]*/y).includes("e")
    } else if (command === "e") {
      found.runs = true
      found.commands.push(restOfLine())
    } else if ("wW".includes(command)) found.writes.push(restOfLine())
    else if ("rR".includes(command)) found.reads.push(restOfLine())
    else if ("aic".includes(command)) take(/(?:\\[^]|[^\n\\])*/y)
    else if (command === "#") restOfLine()
    else if (":btTv".includes(command)) take(/[ \t]*[^\s;}]*/y)
    else if (!"dDgGhHlnNpPqQxzF=".includes(command)) found.runs = true
  }
  return found
}
