import { UNKNOWN } from "../../patterns/marks"
import type { Invocation } from "../../shell/call"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { readOperands } from "./operands"
import { readTextProgram, skipDelimited, type TextProgram } from "./sed"

const TOKEN = /\\\n|[ \t]+|#[^\n]*|\w+|\|\||&&|\+\+|--|>>|[<>]=|[^]/y
const BEFORE_A_REGEX = /^(?:print|printf|return|in|case|else|do|getline)$/
const ENDS_A_VALUE = /^[\w"]|^[)\]$]$|^\+\+$|^--$/
const ENDS_A_STATEMENT = /^[;}\n]$/

export function inspectAwk(call: Invocation, parsed: Parsed, program: Program): void {
  const operands = readTextProgram(call, parsed, parsed.operands, scanAwk)
  const files = operands.filter(({ arg }) => !/^[A-Za-z_]\w*=/.test(arg.text))
  for (const { value, at } of parsed.named("-i", "--include")) {
    if (value?.arg.text === "inplace") files.forEach((file) => call.write(file))
    else call.runsAnother("-i", at, value?.at ?? at)
  }
  readOperands(call, parsed, program, files)
}

/** Strings keep their quotes, and a regular expression becomes an empty string. Null if unclosed. */
function tokensOf(code: string): string[] | null {
  const tokens: string[] = []
  const conditions: boolean[] = []
  let afterCondition = false
  for (let at = 0; at < code.length;) {
    TOKEN.lastIndex = at
    let token = TOKEN.exec(code)?.[0] ?? ""
    const previous = tokens.at(-1) ?? ""
    const divides = ENDS_A_VALUE.test(previous) && !BEFORE_A_REGEX.test(previous) && !afterCondition
    const end =
      token === '"' || (token === "/" && !divides)
        ? skipDelimited(code, at + 1, token, token === "/")
        : at + token.length
    if (end < 0) return null
    if (token === '"') token = code.slice(at, end)
    else if (token === "/" && !divides) token = '""'
    at = end
    if (/^(?:\\\n|[ \t#])/.test(token) || (token === "\n" && /^(?:,|&&|\|\||[?:])$/.test(previous)))
      continue
    if (token === "(") conditions.push(/^(?:if|while|for)$/.test(previous))
    afterCondition = token === ")" && conditions.pop() === true
    tokens.push(token)
  }
  return tokens
}

function scanAwk(code: string): TextProgram {
  const tokens = tokensOf(code)
  const found: TextProgram = {
    // A slash can be read two ways, so with one about, a string may not be a string.
    runs: !tokens || (code.includes("/") && /\bsystem\s*\(/.test(code)),
    commands: [],
    writes: [],
    reads: [],
  }
  const fileAt = (at: number) => {
    const [name = "", next = ";"] = tokens?.slice(at, at + 2) ?? []
    const whole = /^"[^\\]*"$/.test(name) && (ENDS_A_STATEMENT.test(next) || next === ")")
    return whole ? name.slice(1, -1) : UNKNOWN
  }
  let depth = 0
  let printingAt: number | undefined
  let reading = false
  tokens?.forEach((token, at) => {
    if (token === "(" || token === "[") depth++
    else if (token === ")" || token === "]") depth--
    else if (token === "print" || token === "printf") printingAt = depth
    else if (token === "getline") reading = true
    else if (ENDS_A_STATEMENT.test(token)) [printingAt, reading] = [undefined, false]
    else if (token === "|" || token === "@" || token === "system") found.runs = true
    else if ((token === ">" || token === ">>") && printingAt === depth)
      found.writes.push(fileAt(at + 1))
    else if (token === "<" && reading) found.reads.push(fileAt(at + 1))
    else if (token === "ARGV" && tokens.slice(at, at + 8).includes("=")) found.reads.push(UNKNOWN)
    if (token.startsWith('"/inet')) found.runs = true
  })
  if (found.runs)
    found.commands = (tokens ?? [])
      .filter((token) => /^"./.test(token))
      .slice(0, 16)
      .map((token) => token.slice(1, -1))
  return found
}
