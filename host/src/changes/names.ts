// A file's name is bytes. In a path here, each byte of a name that is not UTF-8 is a lone surrogate.
import { isUtf8 } from "node:buffer"
import { readdir } from "node:fs/promises"
import { basename, extname } from "node:path"

const RAW_BYTE = /([\udc80-\udcff])/u
const RAW_OFFSET = 0xdc00
const NAME_BYTES = 255
const HIGH_BYTES = /[\x80-\xff]/g

export function onDisk(path: string): string | Buffer {
  if (!RAW_BYTE.test(path)) return path
  const parts = path.split(RAW_BYTE)
  return Buffer.concat(
    parts.map((part, index) =>
      index % 2 ? Buffer.of(part.charCodeAt(0) - RAW_OFFSET) : Buffer.from(part),
    ),
  )
}

/** Takes a name or a path that Node read as Latin-1, which loses no byte. */
export function fromDisk(latin1: string): string {
  if (latin1.search(HIGH_BYTES) < 0) return latin1
  return latin1.replace(/[^/]+/g, (name) => {
    const bytes = Buffer.from(name, "latin1")
    if (isUtf8(bytes)) return bytes.toString()
    return name.replace(HIGH_BYTES, (byte) => String.fromCharCode(RAW_OFFSET + byte.charCodeAt(0)))
  })
}

/** Well-formed text, with a raw byte written as `\xe9`. */
export function shownName(path: string): string {
  const hex = (raw: string) => `\\x${(raw.charCodeAt(0) - RAW_OFFSET).toString(16)}`
  return RAW_BYTE.test(path) ? path.replace(new RegExp(RAW_BYTE, "gu"), hex) : path
}

export async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(onDisk(folder), "latin1")).map(fromDisk)
}

export const childOf = (folder: string, name: string) => `${folder === "/" ? "" : folder}/${name}`

/** In `folder`: the file's own name if that is free, else "name (mark).txt", which still opens. */
export function freeName(
  path: string,
  folder: string,
  mark: string,
  isTaken: (path: string) => unknown,
): string {
  const ending = extname(path)
  for (let attempt = 0; ; attempt++) {
    const added = attempt === 0 ? "" : attempt === 1 ? ` (${mark})` : ` (${mark} ${attempt})`
    const stem = [...basename(path, ending)]
    const name = () => stem.join("") + added + ending
    while (added && stem.length > 0 && Buffer.byteLength(onDisk(name())) > NAME_BYTES) stem.pop()
    if (!isTaken(childOf(folder, name()))) return childOf(folder, name())
  }
}

/** For whole, tidy paths. A folder lies in itself. */
export const liesIn = (path: string, folder: string) =>
  path === folder || path.startsWith(childOf(folder, ""))

export const byText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)
