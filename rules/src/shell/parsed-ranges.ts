import { LIMITS } from "@reins/protocol/limits"
import { TOO_DEEP, TOO_LONG, TooComplex } from "./reader"

/** All that may stand between the words, redirects and here-documents of a script. */
const SYNTAX =
  /[ \t\n;&|(){}!]+|\\\n|#[^\n]*|(?:if|then|elif|else|fi|for|select|in|do|done|while|until|case|esac|function|coproc|time|-p|--)(?![\w-])/y
const AFTER_COMMAND = /(?:[ \t]|\\\n)*\(/y

/** The parser skips some broken input without an error, so its tree must account for all the text. */
export class ParsedRanges {
  private readonly ranges: { pos: number; end: number }[] = []
  private inOrder = true
  private broken = false

  constructor(readonly source: string) {}

  add(range: { pos: number; end: number }): void {
    if (range.pos < (this.ranges.at(-1)?.pos ?? 0)) this.inOrder = false
    this.ranges.push(range)
  }

  endCommand(end: number): void {
    AFTER_COMMAND.lastIndex = end
    if (AFTER_COMMAND.test(this.source)) this.broken = true
  }

  reject(): void {
    this.broken = true
  }

  isComplete(start: number, end: number): boolean {
    if (!this.inOrder) this.ranges.sort((one, other) => one.pos - other.pos)
    let at = start
    for (const range of this.ranges) {
      if (!this.isSyntax(at, range.pos)) return false
      at = Math.max(at, range.end)
    }
    return !this.broken && this.isSyntax(at, end)
  }

  private isSyntax(start: number, end: number): boolean {
    if (end - start === 1 && this.source[start] === " ") return true
    for (SYNTAX.lastIndex = start; SYNTAX.lastIndex < end;) {
      if (!SYNTAX.test(this.source)) return false
    }
    return true
  }
}

/** Far past the limit, so that brackets in quoted text do not count for much. */
const MOST_OPEN_BRACKETS = 4 * LIMITS.shellDepth

/** The parser takes seconds over thousands of open substitutions or here-documents. */
export function checkBrackets(code: string): void {
  if (code.length < MOST_OPEN_BRACKETS) return
  let open = 0
  let documents = 0
  for (const [token] of code.matchAll(/\$\(\(|[$<>][({]|[)}]|<<(?![({])|\\?\n/g)) {
    if (token === "<<") documents++
    else if (token === "\n") documents = 0
    else if (token !== "\\\n")
      open = token.length > 1 ? open + token.length - 1 : Math.max(0, open - 1)
    if (documents > MOST_OPEN_BRACKETS) throw new TooComplex(TOO_LONG)
    if (open > MOST_OPEN_BRACKETS) throw new TooComplex(TOO_DEEP)
  }
}
