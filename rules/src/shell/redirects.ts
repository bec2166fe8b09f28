import type { Command, Redirection } from "unbash"
import { UNKNOWN, showMarks } from "../patterns/marks"
import { guardedReason } from "../needs/reasons"
import { isKnown, literal, type Arg } from "./arg"
import type { ParsedRanges } from "./parsed-ranges"
import { PROCESS_PIPE, type Site } from "./expansions"
import { Files } from "./files"
import type { Input } from "./reader"
import { setQuietly } from "./variables"
import { readQuotedParts, readWord, readWords } from "./words"

const DESCRIPTOR = /^(?:\d+-?|-)$/
const SOCKET = /^\/dev\/(?:tcp|udp)\/([^/]+)\/([^/]+)$/

/** Notes what the redirects write and read, and returns the input that they leave. */
export function readRedirects(
  redirects: readonly Redirection[],
  site: Site,
  ranges: ParsedRanges,
): Input {
  const { reader, scope } = site
  let input = scope.input
  for (const redirect of redirects) {
    ranges.add(redirect)
    const { descriptor } = redirect
    if (descriptor?.type === "FileDescriptorVariable")
      setQuietly(reader, scope, descriptor.name, literal("10"))
    const mark = reader.printed.length
    const given = readRedirect(redirect, site, ranges)
    const isStandard =
      !descriptor || (descriptor.type === "FileDescriptor" && descriptor.value === 0)
    if (given && isStandard)
      input = given.kind === "pipe" ? { ...given, hints: reader.printedSince(mark) } : given
  }
  return input
}

function readRedirect(redirect: Redirection, site: Site, ranges: ParsedRanges): Input | undefined {
  if (redirect.type === "HereDoc") {
    const { body, closing, delimiter } = redirect
    if (!closing || !delimiter) ranges.reject()
    ranges.add({ pos: body.pos, end: closing?.end ?? body.end })
    if (delimiter?.quoted) return { kind: "text", text: body.text }
    // Bash joins continued lines before it looks for the end, or for a substitution.
    if (/[$(]\\\n/.test(body.text)) ranges.reject()
    const text = body.parts
      ? readQuotedParts(body.parts, site).text
      : body.text.replace(/\\([$`\\])/g, "$1")
    return { kind: "text", text }
  }
  if (!redirect.target) return void ranges.reject()
  if (redirect.type === "HereString")
    return { kind: "text", text: readWord(redirect.target, site).text }

  const { operator } = redirect
  let input: Input | undefined
  for (const target of readWords(redirect.target, site)) {
    const copies = operator.endsWith("&") && isKnown(target) && DESCRIPTOR.test(target.text)
    if (operator[0] === "<") {
      input =
        copies || target.values[0] === PROCESS_PIPE
          ? { kind: "pipe", hints: [] }
          : { kind: "file", file: target }
    }
    if (!copies && !readSocket(target, site)) readFile(operator, target, site)
  }
  return input
}

function readFile(operator: string, target: Arg, { reader, folders }: Site): void {
  const shown = `${operator} ${showMarks(target.text)}`
  if (target.text[0] === "!") reader.doubt(shown, "In zsh this redirect writes to the next word")
  for (const folder of folders) {
    const files = new Files(reader, folder)
    if (operator !== "<" && operator !== "<&") files.write(target)
    if (operator[0] === "<" && files.reach(target, "contents").guarded) {
      reader.doubt(shown, guardedReason(target.text))
      reader.risks.push({ kind: "touches_guarded", text: "Reads keys or credentials" })
    }
  }
}

/** Bash itself opens a connection for `/dev/tcp/host/port`. */
function readSocket(target: Arg, { reader }: Site): boolean {
  const socket = [...target.values, ...(target.hints ?? [])].find((value) =>
    /^\/dev\/(?:tcp|udp|\w*\uFDD1)/.test(value),
  )
  if (socket === undefined) return false
  const [, name = UNKNOWN, port = UNKNOWN] = SOCKET.exec(socket) ?? []
  new Files(reader, UNKNOWN).contact(`${name}:${port}`, null)
  reader.doubt(showMarks(socket), "It opens a network connection")
  reader.risks.push({ kind: "sends_data", text: `Connects to ${showMarks(name)}` })
  return true
}

const SILENT = /^(?:|:|true|cat \/dev\/null|echo -n ?|printf )$/

/** `> file` after nothing, or after a command that prints nothing. */
export function writesNothing({ redirects }: Command, args: Arg[]): boolean {
  const replaces = redirects.every(
    (one) => one.type === "Redirect" && /^&?>[|&]?$/.test(one.operator),
  )
  return replaces && args.length < 3 && SILENT.test(args.map(({ text }) => text).join(" "))
}
