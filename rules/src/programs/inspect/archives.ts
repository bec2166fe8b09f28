import { UNKNOWN } from "../../patterns/marks"
import { isKnown, literal, sliceArg, unknown, type Arg } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import { Files } from "../../shell/files"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { inspectWords } from "./inspect"
import { fill, followLinks, noteTrees, readOperands } from "./operands"

const OLD_STYLE_VALUES = "bCfFgHIKLNTVX"

/** Turns `tar czf a.tgz` into `tar -c -z -f a.tgz` before it is read as `program`. */
export function withOldStyleOptions(program: Program) {
  return (call: Invocation, { operands: [first, ...rest] }: Parsed): void => {
    if (!first) return
    if (first.arg.text[0] !== "-" && !isKnown(first.arg)) call.mayDelete(first.arg)
    if (!/^[A-Za-z]{1,32}$/.test(first.arg.text))
      return inspectWords(call, program, [first, ...rest])
    const options = [...first.arg.text].flatMap((letter) => [
      { arg: literal(`-${letter}`), at: first.at },
      ...(OLD_STYLE_VALUES.includes(letter) ? rest.splice(0, 1) : []),
    ])
    inspectWords(call, program, [...options, ...rest])
  }
}

export function inspectTar(call: Invocation, parsed: Parsed): void {
  const extracts = parsed.has("-x", "--extract", "--get") && !parsed.has("-O", "--to-stdout")
  const creates = parsed.has(
    "-c",
    "-r",
    "-u",
    "-A",
    "--create",
    "--append",
    "--update",
    "--concatenate",
    "--delete",
  )
  call.keptToFolders = true
  for (const archive of parsed.valuesOf("-f", "--file")) {
    if (archive.arg.text === "-") continue
    if (archive.arg.values.some((value) => /^[^/]+:/.test(value)) && !parsed.has("--force-local"))
      call.runsAnother(archive.arg.text, archive.at)
    if (creates) call.change(archive, { content: true })
    else call.read(archive, "contents")
    if (parsed.has("--delete")) call.files.delete(archive.arg, false)
  }
  if (extracts && parsed.has("-P", "--absolute-names", "--absolute-paths", "--insecure"))
    call.change({ arg: unknown(), at: -1 }, { content: true, required: true })
  const listed = parsed
    .valuesOf("-T", "--files-from")
    .map((list) => ({ arg: namesListedIn(call, parsed, list), at: call.args.length }))
  const folders = parsed.valuesOf("-C", "--directory", "--cd")
  for (const word of [...folders, ...parsed.operands, ...listed].sort(
    (one, other) => one.at - other.at,
  )) {
    if (folders.includes(word)) call.enter(word)
    else if (creates) pack(call, parsed, word.at < call.args.length ? word : { ...word, at: -1 })
    else if (extracts) call.files.change(word.arg, { content: true })
    if (!folders.includes(word) && parsed.has("--remove-files")) call.files.delete(word.arg, true)
  }
  if (extracts) fill(call, call.here)
  const deletesElsewhere =
    parsed.has("--recursive-unlink") ||
    (parsed.has("--remove-files") && parsed.operands.length === 0)
  if (deletesElsewhere) call.files.delete(literal("."), true)
  call.files = new Files(call.reader, call.folder)
}

function pack(call: Invocation, parsed: Parsed, word: Placed): void {
  noteTrees(call, parsed, call.read(word, "tree"), true)
  followLinks(call, parsed, word)
  // BSD's tar copies in the entries of `@archive`.
  if (word.arg.text[0] === "@") call.read({ ...word, arg: sliceArg(word.arg, 1) }, "contents")
}

/** Only after `--null` does tar take each name that `find -print0` lists as it is. */
function namesListedIn({ scope: { input } }: Invocation, parsed: Parsed, list: Placed): Arg {
  if (input.kind !== "pipe") return unknown([])
  const verbatim =
    list.arg.text === "-" &&
    parsed.named("--null").some(({ at }) => at < list.at) &&
    !parsed.options.some(({ name }) => /^--no-[nv]/.test(name))
  return (verbatim && input.names) || unknown(input.hints)
}

/** `zip archive files…` */
export function inspectZip(call: Invocation, parsed: Parsed, program: Program): void {
  const [archive, ...files] = parsed.operands
  if (archive && archive.arg.text !== "-") call.change(archive, { content: true })
  readOperands(
    call,
    parsed,
    program,
    parsed.has("-@") ? [...files, { arg: unknown(), at: -1 }] : files,
  )
}

export function inspectUnzip(call: Invocation, parsed: Parsed): void {
  const [archive] = parsed.operands
  if (archive) call.read(archive, "contents")
  call.keptToFolders = true
  if (parsed.has("-:")) call.change({ arg: unknown(), at: -1 }, { content: true, required: true })
  if (!parsed.has("-l", "-t", "-p", "-c", "-v", "-Z", "-z", "-d")) fill(call, call.here)
}

/** `7z a|x|e|l archive files…` */
export function inspectSevenZip(call: Invocation, parsed: Parsed, program: Program): void {
  const [verb, archive, ...files] = parsed.operands
  call.keptToFolders = true
  if (archive && /^(?:[aud]|rn)$/.test(verb?.arg.text ?? "a"))
    call.change(archive, { content: true })
  else if (archive) call.read(archive, "contents")
  if (/^[xe]$/.test(verb?.arg.text ?? "") && !parsed.has("-o")) fill(call, call.here)
  readOperands(call, parsed, program, files)
}

/** `gzip` and its kin put a new file in place of each operand. */
export function inspectCompressor(call: Invocation, parsed: Parsed, program: Program): void {
  if (parsed.hasRole("harmless") || parsed.hasRole("deletes")) {
    call.keptToFolders = true
    return readOperands(call, parsed, { ...program, operands: "contents" })
  }
  readOperands(call, parsed, program)
  call.keptToFolders = true
  for (const { arg, at } of parsed.operands) {
    const values = arg.values.flatMap(
      (value) => /^(.+)\.(?:gz|bz2|xz|zst|lz4|lzma|Z)$/s.exec(value)?.[1] ?? [],
    )
    if (values.length > 0) call.change({ arg: { ...arg, values }, at }, { content: true })
  }
}

/** `split` writes numbered files that start with its second operand. */
export function inspectSplit(call: Invocation, parsed: Parsed): void {
  const [input, prefix] = parsed.operands
  const ending = parsed.valuesOf("--additional-suffix")[0]?.arg.text ?? ""
  if (input && input.arg.text !== "-") call.read(input, "contents")
  const { arg, at } = prefix ?? { arg: literal("x"), at: -1 }
  call.change(
    { arg: { ...arg, values: arg.values.map((value) => `${value}aa${ending}`) }, at },
    { content: true },
  )
}

export function inspectDd(call: Invocation, { operands }: Parsed): void {
  for (const { arg, at } of operands) {
    if (arg.text.startsWith("if=")) call.read({ arg: sliceArg(arg, 3), at }, "contents")
    else if (arg.text.startsWith("of=")) call.write({ arg: sliceArg(arg, 3), at })
    else if (arg.text[0] === UNKNOWN || arg.splits) call.write({ arg: unknown(), at })
  }
}

/** A converter whose last operand is the file it makes. */
export function inspectConverter(call: Invocation, parsed: Parsed, program: Program): void {
  const output =
    parsed.operands.length + parsed.withRole("reads").length > 1
      ? parsed.operands.at(-1)
      : undefined
  readOperands(
    call,
    parsed,
    program,
    parsed.operands.filter((word) => word !== output),
  )
  if (output && output.arg.text !== "-") call.change(output, { content: true })
}

const PATCHED_FILE =
  /^\*\*\* (Add File|Update File|Move to|Delete File): (.+)$|^\+\+\+ (?:b\/)?([^\t\n]+)/gm

/** `patch` and `apply_patch` write the files that the patch names. */
export function inspectPatch(call: Invocation, parsed: Parsed): void {
  const { input } = call.scope
  const [first] = parsed.operands
  const inline = first?.arg.text.startsWith("*** Begin Patch") ? first.arg.text : undefined
  const text =
    inline ?? (input.kind === "text" && !parsed.has("-i", "--input") ? input.text : undefined)
  if (inline && first) call.markText(first.at)
  if (parsed.hasRole("harmless")) return
  if (first && !inline) return call.write(first)
  const named = [...(text ?? "").matchAll(PATCHED_FILE)]
  // How much `patch` strips from a path depends on its options and on the disk.
  if (named.length === 0 || named.some((found) => found[3])) call.write({ arg: unknown(), at: -1 })
  for (const [, verb, path, diffPath] of named) {
    const arg = literal((path ?? diffPath ?? "").trim())
    if (verb === "Delete File" || arg.text === "/dev/null")
      call.files.delete(verb ? arg : unknown(), false)
    else call.write({ arg, at: -1 })
  }
}
