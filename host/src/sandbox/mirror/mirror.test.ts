import { execFileSync, spawnSync } from "node:child_process"
import { chmodSync, mkdirSync, readdirSync, readFileSync, readlinkSync } from "node:fs"
import { renameSync, rmSync, statSync, truncateSync, utimesSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it, onTestFinished } from "vitest"
import { StaleChanges } from "../../changes"
import { readTree, writeTree } from "../../changes/tree.test-support"
import { asEachUser } from "../../changes/users.test-support"
import { computerWith, temporaryFolder } from "../fixtures.test-support"
import { SANDBOX_LIMITS } from "../limits"
import { NOTES } from "../notes"
import { CLONER } from "./clone"
import { Elsewhere } from "./elsewhere"
import { Mirrors } from "./mirrors"

const FILES = { "a.txt": "apples", "b.txt": "bread", "lists/c.txt": "cheese" }
const read = (...path: string[]) => readFileSync(join(...path), "utf8")

it("takes the other path out of output that is cut anywhere", () => {
  const text = "at /run/m/home/a, /state/root/b and /run/m\n/run/"
  for (let cut = 0; cut <= text.length; cut++) {
    const elsewhere = new Elsewhere("/state/root", "/run/m", new Map())
    const parts = [
      elsewhere.translate(text.slice(0, cut)),
      elsewhere.translate(text.slice(cut), true),
    ]
    expect(parts.join("")).toBe("at /home/a, /b and /\n/run/")
  }
})

it("leaves out a file that is only in the cloud, and never takes it for deleted", async () => {
  const [folder, work] = [temporaryFolder(), temporaryFolder()]
  writeTree(folder, { "trip/here.jpg": "here", "trip/cloud.jpg": "" })
  truncateSync(join(folder, "trip/cloud.jpg"), 5000)
  const isEvicted = ({ size, blocks }: { size: number; blocks: number }) => size > 0 && !blocks
  const mirrors = new Mirrors(work, SANDBOX_LIMITS, { ...CLONER, isEvicted })
  const loan = await mirrors.lend([folder], () => () => false, new AbortController().signal)
  const trip = join(loan.copies.get(folder)!, "trip")
  expect([readdirSync(trip), loan.missing]).toEqual([["here.jpg"], [`${folder}/trip/cloud.jpg`]])
  rmSync(trip, { recursive: true })
  const { layers } = await loan.collect(work)
  expect(Object.fromEntries(layers[0]!.removed!)).toEqual({
    [folder]: [],
    [`${folder}/trip`]: ["here.jpg"],
  })
  await mirrors.clear()
})

/** It takes root and two packages, so only `npm run test:sandbox` mounts one. */
function memoryStick(): string {
  const top = temporaryFolder()
  const [image, stick] = [join(top, "image"), join(top, "stick")]
  mkdirSync(stick)
  execFileSync("sh", ["-c", 'truncate -s 16M "$0" && mkfs.exfat "$0"', image])
  const device = execFileSync("losetup", ["--find", "--show", image], { encoding: "utf8" }).trim()
  onTestFinished(
    () => void spawnSync("sh", ["-c", 'umount -l "$0"; losetup -d "$1"', stick, device]),
  )
  execFileSync("mount.exfat-fuse", [device, stick], { stdio: "ignore" })
  return join(stick, "Photos")
}

describe.runIf(process.env.TEST_TOOLS)("on a memory stick, which ignores letter case", () => {
  const contentsOf = (folder: string) => readTree(folder, () => false)

  it.each([
    ["at the real path", false],
    ["at another path", true],
  ])("holds back, lands and undoes, %s", async (_, mirror) => {
    const stick = memoryStick()
    writeTree(stick, FILES)
    const first = contentsOf(stick)
    const { run, land, undo } = await computerWith({}, { mirror })
    const there = { cwd: stick, folders: [stick] }
    const { held } = await run("mv a.txt A.txt; mv lists Lists; rm b.txt; echo n > n.txt", there)
    expect(held.summary.counts).toEqual({ created: 1, changed: 0, moved: 2, deleted: 1 })
    expect(contentsOf(stick)).toEqual(first)
    const call = await land(held)
    expect(readdirSync(stick, { recursive: true }).sort()).toEqual([
      "A.txt",
      "Lists",
      "Lists/c.txt",
      "n.txt",
    ])
    expect((await undo(call)).left).toEqual([])
    expect(contentsOf(stick)).toEqual(first)

    const twin = await run("echo other > B.TXT", there)
    expect([twin.lines, twin.notes.join()]).toEqual([[], expect.stringContaining("letter case")])
  })
})

asEachUser(() => {
  it("works at another path, and shows only the real ones", async () => {
    const { runAndLand, folder, home } = await computerWith(FILES, { mirror: true })
    writeTree(home, { "Pictures/": "", "Documents/letter": "dear" })
    const { output, lines } = await runAndLand(
      `test "$PWD" != ${folder} && pwd; cat ../Documents/letter; mv a.txt ~/Pictures
       ls "$PWD"/b.txt > index; ln -s "$PWD"/b.txt link`,
      { folders: [folder, join(home, "Pictures")] },
    )
    expect(output).toBe(`${folder}\ndear`)
    expect(lines).toContain(`moved a.txt > ${home}/Pictures/a.txt`)
    expect([read(folder, "index"), readlinkSync(join(folder, "link"))]).toEqual([
      `${folder}/b.txt\n`,
      `${folder}/b.txt`,
    ])
    const direct = await runAndLand(`rm ${folder}/b.txt`)
    expect([direct.lines, direct.notes]).toEqual([[], expect.arrayContaining([NOTES.otherPath])])
  })

  it("keeps in step with what the owner does between commands", async () => {
    const { run, folder } = await computerWith(FILES, { mirror: true })
    const at = (name: string) => join(folder, name)
    const listing = "find . -printf '%p %y %m\\n' | sort; grep -r '' . | sort"
    const steps = [
      () => {},
      // The same size and time, at once.
      () => {
        const { atime, mtime } = statSync(at("a.txt"))
        writeFileSync(at("a.txt"), "APPLES")
        utimesSync(at("a.txt"), atime, mtime)
      },
      () => renameSync(at("lists"), at("shop")),
      () => [rmSync(at("b.txt")), writeTree(folder, { "b.txt/in": "a folder now" })],
      () => [chmodSync(at("shop"), 0o500), chmodSync(at("a.txt"), 0o400)],
      () => [rmSync(at("b.txt"), { recursive: true }), writeTree(folder, { "b.txt": "a file" })],
    ]
    for (const step of steps) {
      step()
      const direct = execFileSync("sh", ["-c", listing], { cwd: folder, env: { LC_ALL: "C" } })
      const { output, held } = await run(`${listing}; chmod -R u+w .; rm -r ./s* 2>&-; mkdir junk`)
      expect(output, String(step)).toBe(String(direct))
      await held.discard()
    }
  })

  it("throws away what an interrupted command did to the copy", async () => {
    const { run } = await computerWith(FILES, { mirror: true })
    const stop = new AbortController()
    const options = { signal: stop.signal, onOutput: () => stop.abort() }
    await run("rm a.txt; echo x > b.txt; chmod 0 lists; echo go; sleep 600", options)
    const after = await run("cat a.txt b.txt lists/c.txt")
    expect([after.output, after.lines]).toEqual(["applesbreadcheese", []])
  })

  it("lands nothing if the owner adds to a folder that the command is removing", async () => {
    const { run, land, folder, home } = await computerWith(FILES, { mirror: true })
    const { held } = await run(
      `rm -r lists; echo go; until test -s ${home}/go; do sleep .01; done`,
      {
        onOutput: () => writeTree(home, { "house/lists/mine": "mine", go: "go" }),
      },
    )
    await expect(land(held)).rejects.toThrow(StaleChanges)
    expect(readdirSync(join(folder, "lists"))).toEqual(["c.txt", "mine"])
  })

  it("neither replaces nor removes a key that it left out", async () => {
    const first = { ".env": "key", "app/.env": "key", "app/a": "a" }
    const { runAndLand, folder } = await computerWith(first, { mirror: true })
    const { lines, notes } = await runAndLand("echo mine > .env; rm -r app")
    expect([lines, read(folder, ".env"), read(folder, "app/.env")]).toEqual([
      ["deleted app/a"],
      "key",
      "key",
    ])
    expect(notes.join()).toContain(`stay as they are: ${folder}/.env, ${folder}/app/.env`)
  })

  it.each([
    [{ mirrorFiles: 3 }, "it holds over 3 files"],
    [{ mirrorBytes: 2 ** 20 }, "it holds over 1 MB"],
  ])("leaves a folder read-only past %o, with the cause", async (limits, cause) => {
    const files = { ...FILES, large: "x".repeat(2 ** 21) }
    const { run, folder } = await computerWith(files, { mirror: true, limits })
    const { output, lines, notes } = await run("cat a.txt; rm a.txt")
    expect([output, lines]).toEqual([expect.stringMatching(/^apples.*Read-only/), []])
    expect(notes.join()).toContain(`${folder} is read-only to commands, because ${cause}`)
  })

  it("mirrors at the real path where Reins' own disk carries no overlay", async () => {
    const tools = temporaryFolder()
    writeFileSync(join(tools, "mount"), "#!/bin/sh\nexit 32\n", { mode: 0o755 })
    const { runAndLand, undo, folder } = await computerWith(FILES, { tools, mirror: false })
    const first = readTree(folder)
    await runAndLand("echo kept > /tmp/note")
    const call = await runAndLand(`rm ${folder}/a.txt; cp /tmp/note .`)
    expect([call.lines, read(folder, "note")]).toEqual([
      ["deleted a.txt", "created note"],
      "kept\n",
    ])
    await undo(call)
    expect(readTree(folder)).toEqual(first)
  })
})
