import { createHash } from "node:crypto"
import * as fs from "node:fs"
import { tmpdir } from "node:os"
import { basename, dirname, join, resolve } from "node:path"
import { afterAll } from "vitest"
import type { HostProbe } from "./index"

function realPath(path: string): string {
  const parent = dirname(path)
  if (parent === path) return path
  const here = join(realPath(parent), basename(path))
  return statOf(here, fs.lstatSync)?.isSymbolicLink()
    ? realPath(resolve(dirname(here), fs.readlinkSync(here)))
    : here
}

function statOf(path: string, stat = fs.statSync) {
  return fs.existsSync(dirname(path)) && fs.statSync(dirname(path)).isDirectory()
    ? stat(path, { throwIfNoEntry: false })
    : undefined
}

export const probe: HostProbe = {
  realPath,
  kindOf: (path) => (statOf(path) ? (statOf(path)?.isDirectory() ? "folder" : "file") : null),
  hashOf: (path) =>
    statOf(path)?.isFile()
      ? createHash("sha256").update(fs.readFileSync(path)).digest("hex")
      : null,
  list: (folder) =>
    (statOf(folder)?.isDirectory() ? fs.readdirSync(folder, { withFileTypes: true }) : []).map(
      (entry) => ({
        name: entry.name,
        kind: entry.isSymbolicLink() ? "link" : entry.isDirectory() ? "folder" : "file",
      }),
    ),
  resolvesPrivately: (name) => name === "router.example",
}

/** A real folder for one test file. `put` makes a file in it, or a folder if the path ends in `/`. */
export function scratchDisk() {
  const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), "reins-rules-")))
  afterAll(() => fs.rmSync(root, { recursive: true }))
  const put = (path: string, content = "") => {
    fs.mkdirSync(dirname(join(root, `${path}x`)), { recursive: true })
    if (!path.endsWith("/")) fs.writeFileSync(join(root, path), content)
  }
  return { root, put }
}
