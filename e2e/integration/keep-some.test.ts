import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { zipOf } from "../../host/src/files/samples.test-support"
import { until } from "../support"
import { putFiles, workerWith } from "./sandbox.test-support"

const LIST = Array.from({ length: 40 }, (_, line) => `item number ${line}\n`).join("")

test("an Allow leaves out a file, a folder and a rewrite, and the model and the owner are told", async () => {
  const { worker, steps } = await workerWith({})
  const { folder, owner } = worker
  const path = (name: string) => join(folder, name)
  putFiles(folder, { a: "one", b: "two", "old/c": "three", "old/deep/d": "four", "list.txt": LIST })
  await worker.choose("work")
  const told = worker.shell("rm -r a b old; echo milk > list.txt; echo new | tee new.txt")
  const { id, revision } = await worker.pending()
  const decide = (decision: object) =>
    owner.call("POST /requests/:id/decision", id, { allow: true, revision, ...decision })
  await expect(decide({ except: [path("A")] })).rejects.toThrow("does not delete or rewrite")
  await expect(decide({ allow: false, except: [path("a")] })).rejects.toThrow("Only an Allow")
  const except = ["a", "old/deep", "list.txt"].map(path)
  expect(await decide({ except })).toMatchObject({ status: "allowed", except })

  expect(await told).toMatch(/chose to keep.*\na\nold\/deep\/d\nlist\.txt\nThe rest was done/)
  const readByOwner = async (call: string) =>
    (await steps()).find(({ kind, callId }) => kind === "output" && callId === call)?.text
  expect(await until(() => readByOwner(id))).toBe(
    "You kept a, old/deep/d and list.txt. The rest was done.\nBefore you chose, it printed:\nnew",
  )
  expect(readdirSync(folder, { recursive: true }).sort()).toEqual([
    "a",
    "list.txt",
    "new.txt",
    "old",
    "old/deep",
    "old/deep/d",
  ])
  expect(readFileSync(path("list.txt"), "utf8")).toBe(LIST)

  const deletes = ["a", "list.txt"].map((name) => ({ name: "delete_file", input: { path: name } }))
  const results = worker.answer(deletes)
  const second = await worker.pending()
  await owner.decide(second.id, { allow: true, revision: second.revision, except: [path("a")] })
  expect(await results).toEqual([expect.stringMatching(/^Not deleted/), "Deleted list.txt"])
  expect(await until(() => readByOwner(second.id))).toBe("You kept a. The rest was done.")
})

test("past the listed changes, a mistyped path lands nothing, and a search finds a file", async () => {
  const { worker } = await workerWith({})
  const { folder, owner, id: agentId } = worker
  putFiles(
    folder,
    Object.fromEntries(Array.from({ length: 150 }, (_, n) => [`scan ${100 + n}`, `${n}`])),
  )
  putFiles(folder, { "zz Zähler.txt": "last of all" })
  await worker.choose("work")
  const remove = async (except: string[]) => {
    const told = worker.shell("find . -type f -delete")
    const { id, revision } = await worker.pending()
    await owner.decide(id, {
      allow: true,
      revision,
      except: except.map((name) => join(folder, name)),
    })
    return { id, told: await told }
  }
  expect((await remove(["scan 999"])).told).toMatch(/Nothing was done/)
  expect(readdirSync(folder)).toHaveLength(151)
  const { id: callId } = await remove(["scan 249"])
  expect(readdirSync(folder)).toEqual(["scan 249"])

  const path = join(folder, "zz Zähler.txt")
  const found = () => owner.call("GET /agents/:id/steps", agentId, { search: "ZÄHLER" })
  await expect.poll(async () => (await found()).items).toMatchObject([{ callId, file: path }])
  expect(await owner.call("GET /agents/:id/kept", agentId, { search: "zähler" })).toMatchObject({
    files: 150,
    items: [{ path, callId }],
  })
  const kept = await owner.call("GET /agents/:id/file", agentId, {
    path,
    before: callId,
    as: "text",
  })
  expect(kept).toMatchObject({ text: "last of all" })
})

test("a request says what was packed or converted, and what was not", async () => {
  const { worker, steps } = await workerWith({})
  putFiles(worker.folder, {
    "old/a.txt": "one",
    "old/b.txt": "two",
    "old/c.txt": "three",
    "song.wav": "sound",
    log: "lines",
  })
  await worker.choose("work")
  // It names b.txt too, but holds only part of it.
  const zip = zipOf({ "old/b.txt": "t", "old/c.txt": "three" })
  const told = worker.shell(
    `echo ${zip.toString("base64")} | base64 -d > old.zip; tar czf old.tgz old/a.txt
     rm -r old song.wav; echo x > song.mp3; gzip log`,
  )
  const { id, changes, revision } = await worker.pending()
  const lost = changes!.items.filter(({ kind, entry }) => kind === "deleted" && !entry)
  expect(lost.map(({ path, into }) => [path.slice(worker.folder.length + 1), into?.how])).toEqual([
    ["log", "packed"],
    ["song.wav", "converted"],
    ["old/a.txt", "packed"],
    ["old/b.txt", undefined],
    ["old/c.txt", "packed"],
  ])
  expect(changes).toMatchObject({ packed: 3, converted: 1 })
  const except = [join(worker.folder, "old/b.txt")]
  await worker.owner.decide(id, { allow: true, revision, except })
  await told
  const landed = await until(async () => (await steps()).find((step) => step.changes))
  expect(landed.changes).toMatchObject({ counts: { deleted: 4 }, packed: 3, converted: 1 })
})
