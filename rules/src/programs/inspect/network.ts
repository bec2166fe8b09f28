import { brief } from "../../needs/reasons"
import { NAME, UNKNOWN, showMarks } from "../../patterns/marks"
import { nameOf } from "../../places/paths"
import { guessesOf, isKnown, literal, sliceArg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import type { Parsed } from "../parsed"
import { isHarmless } from "./operands"

const POSTS = /^(?:-d|-F|--data.*|--form.*|--json|--post-(?:data|file)|--body-(?:data|file))$/
const isData = (name: string, isCurl: boolean) => POSTS.test(name) && (isCurl || name[1] === "-")

function methodOf(parsed: Parsed, isCurl: boolean): string | null {
  const stated = parsed.valuesOf("--request", "--method", ...(isCurl ? ["-X"] : [])).at(-1)?.arg
  if (stated) return isKnown(stated) ? stated.text.toUpperCase() : null
  if (parsed.vague.length > 0 || parsed.has("--next")) return null
  if (isCurl && parsed.has("-T", "--upload-file")) return "PUT"
  if (isCurl && parsed.has("-I", "--head")) return "HEAD"
  const posts = parsed.options.some(({ name }) => isData(name, isCurl))
  return posts && !parsed.has("-G", "--get") ? "POST" : "GET"
}

/** `curl` and `wget`. */
export function fetches(isCurl: boolean) {
  return (call: Invocation, parsed: Parsed): void => {
    const method = methodOf(parsed, isCurl)
    const addresses = [...parsed.operands, ...parsed.valuesOf("--url")]
    const data = parsed.options.filter(({ name }) => isData(name, isCurl))
    const body = data.length > 0 ? data.map(({ value }) => value?.arg.text).join("&") : undefined
    call.namesItsHosts = true
    for (const { arg, at } of addresses) {
      if (/^file:/i.test(arg.text)) {
        call.spell("It reads a local file by its address, so no wildcard covers it", at)
        call.read({ arg: literal(arg.text.replace(/^file:(?:\/\/[^/]*)?/i, "")), at }, "contents")
        continue
      }
      for (const value of guessesOf(arg)) {
        // curl expands braces in an address itself.
        const host = call.files.contact(value.replace(/\{.*/s, UNKNOWN), method, body)
        if (method === null) call.risk("sends_data", `May send data to ${showMarks(host)}`)
      }
    }
    for (const { arg } of parsed.valuesOf("--proxy", ...(isCurl ? ["-x"] : [])))
      call.files.contact(arg.text, null)
    if (parsed.has("--input-file", "--connect-to", "--resolve") || (!isCurl && parsed.has("-i")))
      call.files.contact(UNKNOWN, method)
    for (const { value } of parsed.options) {
      const start = value && /^(?:[\w-]*=?@|[\w-]+=<)(?!-$)/.exec(value.arg.text)?.[0]
      if (start) call.read({ ...value, arg: sliceArg(value.arg, start.length) }, "contents")
    }
    const savesByName = isCurl
      ? parsed.has("-O", "--remote-name", "--remote-name-all")
      : !parsed.has("-O", "--output-document", "--spider")
    if (savesByName) for (const address of addresses) saveByName(call, parsed, address)
    if (parsed.has("--output-dir") && parsed.has("-o", "--output"))
      call.doubt("It writes its file in another folder")
  }
}

function saveByName(call: Invocation, parsed: Parsed, { arg, at }: Placed): void {
  const folder =
    parsed.valuesOf("--output-dir", "-P", "--directory-prefix").at(-1)?.arg.values[0] ?? "."
  const named = !parsed.has(
    "-J",
    "--remote-header-name",
    "--content-disposition",
    "-r",
    "--recursive",
    "--mirror",
  )
  const path = arg.text.replace(/[?#].*/s, "").replace(/^(?:\w+:\/\/)?[^/]*/, "")
  const name = !named ? NAME : /[^/]$/.test(path) ? nameOf(path) : "index.html"
  call.write({ arg: literal(`${folder}/${name}`), at })
}

/** `rclone` deletes from some of its operands, each a folder here or `remote:path`. */
export function inspectRemoteDelete(position: number | "all") {
  return (call: Invocation, parsed: Parsed): void => {
    const deletes = !isHarmless(call, parsed)
    if (deletes && parsed.operands.length === 0) call.loses("files in remote storage")
    parsed.operands.forEach((word, at) => {
      const isRemote = /^[^/]*:/.test(word.arg.text)
      if (!isRemote) call.read(word, "tree")
      if (!deletes || (position !== "all" && at !== Math.min(position, parsed.operands.length - 1)))
        return
      if (isRemote) call.loses(`files in ${brief(showMarks(word.arg.text))}`)
      else call.files.delete(word.arg, true)
    })
  }
}
