import { appendFileSync, readFileSync, rmSync, statSync } from "node:fs"
import { join } from "node:path"
import { expect, it } from "vitest"
import { AGENT, type Computer } from "../sandbox/computer.test-support"
import { computerWith } from "../sandbox/fixtures.test-support"
import { linesOf, readTree } from "./tree.test-support"
import { StaleChanges } from "./types"

const LIST = Array.from({ length: 40 }, (_, n) => `item ${1000 + n * 37}\n`).join("")

/** Lands a script, and gives its changes as they were shown. */
async function shown({ runAndLand, folder }: Computer, script: string) {
  return linesOf((await runAndLand(script)).held.list, folder)
}

it("marks rewrites by any means, and counts them", async () => {
  const computer = await computerWith({ a: LIST, b: LIST, c: LIST, d: LIST, ".git/index": LIST })
  const { run, weigh, changes, folder } = computer
  const script = "echo x >> a; truncate -s 1 b; rm c; echo milk > c; echo 1 > .git/index"
  const { lines, held } = await weigh((await run(script)).held)
  expect(lines).toEqual([
    "changed b (rewritten)",
    "changed c (rewritten)",
    "changed a",
    "changed .git/index",
  ])
  expect(held.summary).toMatchObject({ counts: { changed: 4 }, rewritten: 2 })
  const byTool = await weigh(await changes.holdWrite(join(folder, "d"), "milk"))
  expect(byTool.lines).toEqual(["changed d (rewritten)"])
})

it("adds up the edits of one task, through a move, and starts afresh with the next", async () => {
  const computer = await computerWith({ a: LIST, b: LIST })
  expect(await shown(computer, "sed -i '25,$d' a b")).toEqual(["changed a", "changed b"])
  await shown(computer, "mv a c")
  expect(await shown(computer, "sed -i '15,$d' c")).toEqual(["changed c (rewritten)"])
  expect(await shown(computer, "echo milk >> c")).toEqual(["changed c"])
  computer.task.id = "next"
  expect(await shown(computer, "sed -i '15,$d' b")).toEqual(["changed b"])
})

it("leaves an agent its own files, until they are the owner's", async () => {
  const computer = await computerWith({ "scan.heic": LIST, "bill.pdf": "bill", "junk.part": "?" })
  const make = (...names: string[]) =>
    names.map((name) => `seq $RANDOM 99999 | head -40 > ${name}`).join(";")
  await shown(computer, `${make("notes.txt", "shared.txt", "scan.jpg")}; cp bill.pdf kept.txt`)
  appendFileSync(join(computer.folder, "shared.txt"), "mine\n")
  await shown(computer, "mv notes.txt own.txt; rm junk.part")
  await shown(computer, "echo 1 > draft.txt")
  computer.task.id = "next"
  await shown(computer, "rm scan.heic bill.pdf")
  expect(await shown(computer, "for f in *; do echo gone > $f; done")).toEqual([
    ...["changed kept.txt (rewritten)", "changed scan.jpg (rewritten)"],
    ...["changed shared.txt (rewritten)", "changed draft.txt", "changed own.txt"],
  ])
})

it("names a copy that stays, puts only copies first, and lands nothing once the copy has gone", async () => {
  const files = {
    "a copy": "photo",
    "b twin": "twin",
    "c twin": "twin",
    "d only": "phot0",
    "x/original": "photo",
  }
  const { run, weigh, land, folder } = await computerWith(files)
  const { held } = await weigh((await run("rm ?\\ *")).held)
  expect(held.list.map(({ path, copy }) => [path, copy])).toEqual([
    ...["b twin", "c twin", "d only"].map((name) => [join(folder, name), null]),
    [join(folder, "a copy"), join(folder, "x/original")],
  ])
  expect(held.summary.copied).toBe(1)
  rmSync(join(folder, "x/original"))
  await expect(land(held)).rejects.toThrow(StaleChanges)
  expect(readFileSync(join(folder, "a copy"), "utf8")).toBe("photo")
})

it("leaves out chosen deletes and rewrites, with what depends on them", async () => {
  const { run, weigh, land, folder } = await computerWith({
    a: "1",
    b: "2",
    "d/e": "3",
    "d/f": "4",
    g: LIST,
  })
  const { held } = await weigh((await run("mv a b; rm -r d; echo milk > g; echo 5 > h")).held)
  await land(await held.without(["b", "d/e", "g"].map((name) => join(folder, name))))
  expect(Object.keys(readTree(folder)).sort()).toEqual(["/", "/a", "/b", "/d", "/d/e", "/g", "/h"])
  expect(["b", "g"].map((name) => readFileSync(join(folder, name), "utf8"))).toEqual(["2", LIST])
})

it("reads no holes, and changes nothing when stopped while it stages", async () => {
  const { run, weigh, runAndLand, undo, folder } = await computerWith()
  // Reading a terabyte would outlast the test.
  const made = await runAndLand("truncate -s 1T disk.img; echo data >> disk.img")
  const moved = await runAndLand("perl -e 'rename q(disk.img), q(old.img)'")
  expect([moved.lines, statSync(join(folder, "old.img")).blocks < 1000]).toEqual([
    ["moved disk.img > old.img"],
    true,
  ])
  await undo(moved)
  expect((await undo(made)).lines).toEqual(["deleted disk.img"])

  const { held } = await weigh((await run("head -c 30M /dev/zero > big; echo new > n.txt")).held)
  const stop = new AbortController()
  const landing = held.land({ agentId: AGENT, callId: "stopped" }, stop.signal)
  setImmediate(() => stop.abort())
  await expect(landing).rejects.toThrow("aborted")
  expect(Object.keys(readTree(folder))).toEqual(["/"])
})
