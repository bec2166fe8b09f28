import { createHash } from "node:crypto"
import {
  chmodSync,
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  realpathSync,
  writeFileSync,
} from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import type { FileChange } from "@reins/protocol"
import { entryAt, setTime } from "./entry"
import { childOf, fromDisk, onDisk } from "./names"

/** In microseconds. Sample files are stamped from here on, a second apart. */
const LONG_AGO = 1_500_000_000_000_000

export const newFolder = (parent = tmpdir()) => realpathSync(mkdtempSync(join(parent, "reins-")))

/** A name that ends in a slash is a folder. */
export function writeTree(folder: string, files: Record<string, string>): void {
  mkdirSync(folder, { recursive: true })
  Object.entries(files).forEach(([name, content], index) => {
    const path = join(folder, name)
    mkdirSync(onDisk(name.endsWith("/") ? path : dirname(path)), { recursive: true })
    if (name.endsWith("/")) return
    writeFileSync(onDisk(path), content)
    setTime(path, LONG_AGO + index * 1_000_001)
  })
}

/** Every path below a folder, with its kind, mode, content and the times that `hasTime` picks. */
export function readTree(
  folder: string,
  hasTime: (mtime: number, isFolder: boolean) => boolean = () => true,
): Record<string, string> {
  const tree: Record<string, string> = {}
  const visit = (path: string) => {
    const { type, mode, mtime } = entryAt(path)!
    const content =
      type === "file"
        ? createHash("md5")
            .update(readFileSync(onDisk(path)))
            .digest("hex")
        : type === "link" && readlinkSync(onDisk(path), "latin1")
    const time = hasTime(mtime, type === "folder") && mtime
    tree[path.slice(folder.length) || "/"] = [type, mode.toString(8), content, time].join(" ")
    if (type !== "folder") return
    for (const name of readdirSync(onDisk(path), "latin1")) visit(childOf(path, fromDisk(name)))
  }
  visit(folder)
  return tree
}

/** Such as "moved a.txt > b/a.txt" or "deleted c.txt (emptied)". */
export const linesOf = (list: FileChange[], folder: string) =>
  list.map(({ kind, from, path, how, entry }) =>
    [kind, from && `${from} >`, path + (entry === "folder" ? "/" : ""), how && `(${how})`]
      .filter(Boolean)
      .join(" ")
      .replaceAll(`${folder}/`, ""),
  )

/** A copy of Node that any user may run, since root's own may lie in root's home. */
export function shareNode(folder: string): string {
  const copy = join(folder, "node")
  chmodSync(folder, 0o755)
  copyFileSync(process.execPath, copy)
  return copy
}
