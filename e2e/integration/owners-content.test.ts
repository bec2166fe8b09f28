import { closeSync, openSync, writeFileSync } from "node:fs"
import { expect, test } from "vitest"
import { workerWith } from "./sandbox.test-support"

const LIST = Array.from({ length: 40 }, (_, n) => `item ${1000 + n * 37}\n`).join("")

test("under Work in this folder a rewrite asks, by any tool, and edits and its own files do not", async () => {
  const { worker, answer, files, path, requests } = await workerWith({ "list.txt": LIST })
  await worker.choose("work")
  await worker.shell("sort -r list.txt -o list.txt; seq 50 > mine.txt")
  await worker.shell("echo again > mine.txt")
  await worker.use("read_file", { path: "list.txt" })
  const edited = files()
  expect((await requests()).filter(({ decidedBy }) => decidedBy !== "rule")).toEqual([])

  for (const [tool, input] of [
    ["shell", { command: "truncate -s 1 list.txt" }],
    ["write_file", { path: "list.txt", content: "milk\n" }],
  ] as const) {
    const result = worker.use(tool, input)
    expect((await answer(false)).changes).toMatchObject({
      rewritten: 1,
      items: [{ kind: "changed", how: "rewritten", path: path("list.txt") }],
    })
    await result
  }
  expect(files()).toEqual(edited)
})

test("a delete whose copy has gone is asked again, and an open file's program is named", async () => {
  const { worker, owner, answer, files, path } = await workerWith({ a: "photo", "a copy": "photo" })
  await worker.choose("work")
  const result = worker.shell("perl -e 'unlink q(a copy)'")
  const { id, revision, changes } = await worker.pending()
  expect(changes!.items).toMatchObject([{ copy: path("a") }])
  writeFileSync(path("a"), "something else")
  await owner.decide(id, { allow: true, revision })
  expect((await answer(false)).changes!.items).toMatchObject([{ copy: null }])
  await result

  const open = openSync(path("a"), "r+")
  expect(await worker.shell("mv a b").finally(() => closeSync(open))).toMatch(
    /the program .+ has .+ open/,
  )
  expect(Object.keys(files()).sort()).toEqual(["a", "a copy"])
})
