import { execFileSync, spawnSync } from "node:child_process"
import { mkdirSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it, onTestFinished } from "vitest"
import { computerWith, temporaryFolder } from "../sandbox/fixtures.test-support"
import { readTree, writeTree } from "./tree.test-support"

/** It takes root and a package, so only `npm run test:sandbox` mounts one. */
function windowsDisk(): string {
  const top = temporaryFolder()
  const [image, disk] = [join(top, "image"), join(top, "disk")]
  mkdirSync(disk)
  onTestFinished(() => void spawnSync("umount", ["-l", disk]))
  const mount = 'truncate -s 16M "$0" && mkntfs --force --fast "$0" && ntfs-3g "$0" "$1"'
  execFileSync("sh", ["-c", mount, image, disk], { stdio: "ignore" })
  return join(disk, "Photos")
}

describe.runIf(process.env.TEST_TOOLS)("on NTFS, which keeps no modes", () => {
  it.each([
    ["at the real path", false],
    ["at another path", true],
  ])("an undo leaves no folder that was made %s", async (_, mirror) => {
    const folder = windowsDisk()
    writeTree(folder, { "a.jpg": "apples", "b.jpg": "bread", "trip/c.jpg": "cheese" })
    const contents = () => readTree(folder, (_, isFolder) => !isFolder)
    const first = contents()
    const { runAndLand, land, undo, changes } = await computerWith({}, { mirror })
    const shell = (script: string) => () => runAndLand(script, { cwd: folder, folders: [folder] })
    const calls = [
      shell("mkdir -p 2026/May empty; mv a.jpg 2026/May; echo n > 2026/n.txt"),
      shell("mkdir -m 700 private; cp -a trip private; rm b.jpg"),
      async () => land(await changes.holdWrite(join(folder, "Notes/May/new.txt"), "new")),
      async () => land(await changes.holdMoves([{ from: `${folder}/trip`, to: `${folder}/Rome` }])),
    ]
    for (const call of calls) {
      const landed = await call()
      expect(contents()).not.toEqual(first)
      expect([(await undo(landed)).left, contents()]).toEqual([[], first])
    }

    for (const call of calls) await call()
    const last = contents()
    const all = await undo({ runId: "run" })
    expect([all.left, contents()]).toEqual([[], first])
    expect([(await undo(all)).left, contents()]).toEqual([[], last])
  })
})
