import { existsSync, writeFileSync } from "node:fs"
import { expect, test } from "vitest"
import { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { until } from "../support"
import { counts, workerWith } from "./sandbox.test-support"

const FIRST = { "a.pdf": "bill", "old.txt": "old", "list.txt": "milk\n" }

/** A run that has moved, deleted, changed and created a file, each in its own way. */
async function afterTidying(env = {}) {
  const home = await workerWith(FIRST, env)
  const ids: string[] = []
  for (const [name, input] of [
    ["shell", { command: "mv a.pdf b.pdf" }],
    ["delete_file", { path: "old.txt" }],
    ["write_file", { path: "list.txt", content: "milk\neggs\n" }],
    ["write_file", { path: "Notes/new.txt", content: "new" }],
  ] as const) {
    const result = home.worker.use(name, input)
    ids.push((await home.answer(true)).id)
    await result
  }
  const { runId } = await home.owner.agent("helper")
  const undo = (scope) => home.owner.call("POST /agents/:id/undo", home.worker.id, scope)
  return { ...home, ids, runId, undo }
}

test("a finished task shows its changes, and the run is undone and redone", async () => {
  const { worker, owner, files, path, steps, runId, undo } = await afterTidying()
  const tidied = files()
  await worker.finish()
  const end = await until(async () => (await steps()).find(({ result }) => result))
  expect(end.changes.counts).toEqual(counts({ created: 1, changed: 1, moved: 1, deleted: 1 }))

  const plan = await owner.call("GET /agents/:id/undo", worker.id, { runId })
  expect(files()).toEqual(tidied)
  const done = await undo({ runId })
  expect(done).toEqual({ ...plan, callId: expect.any(String) })
  expect(files()).toEqual(FIRST)
  expect(existsSync(path("Notes"))).toBe(false)
  await until(async () => (await steps()).find(({ undid }) => undid?.runId === runId))
  await undo({ callId: done.callId })
  expect(files()).toEqual(tidied)
})

test("one call is undone, and a working agent is interrupted and told", async () => {
  const { worker, owner, files, ids, undo } = await afterTidying()
  const waiting = worker.shell("touch late")
  const { id } = await worker.pending()
  const { callId } = await undo({ callId: ids[1] })
  expect(files()["old.txt"]).toBe("old")
  expect(await waiting).toMatch(/^Not run/)
  expect((await owner.call("GET /requests/:id", id)).closeCause).toBe("interrupted")
  const heard = () => textsOf(worker.model.requests.at(-1), "user").at(-1)
  expect(heard()).toMatch(/The owner undid.*old\.txt/s)
  await undo({ callId })
  await until(() => heard().includes("in place again"))
})

test("an undo does just the plan that was shown, whose whole list can be read", async () => {
  const many = Object.fromEntries(Array.from({ length: 130 }, (_, n) => [`in/${n}`, `${n}`]))
  const { worker, owner, files, computer } = await workerWith(many)
  await worker.choose("work")
  await worker.shell("mkdir out; mv in/* out")
  const { taskId } = await owner.agent("helper")
  const preview = () => owner.call("GET /agents/:id/undo", worker.id, { taskId })
  const undo = (planId) => owner.call("POST /agents/:id/undo", worker.id, { taskId, planId })
  const { planId } = await preview()
  const { items } = await owner.call("GET /agents/:id/changes", worker.id, { taskId, planId })
  expect(items.filter(({ kind }) => kind === "moved")).toHaveLength(130)

  await worker.shell("echo new > later.txt")
  await expect(undo(planId)).rejects.toMatchObject({ code: "changed" })
  await worker.finish()
  await worker.hearOwner("Another task")
  await worker.shell("echo next > next.txt")
  await worker.finish()
  await undo((await preview()).planId)
  expect(files()).toEqual({ ...many, "next.txt": "next\n" })
  expect(await computer.reins("undo", "helper", "--task")).toMatchObject({ code: 0 })
  expect(files()).toEqual(many)
})

test("reins undo leaves what the owner has changed since, and lists it", async () => {
  const { computer, files, path } = await afterTidying()
  writeFileSync(path("list.txt"), "mine")
  const dry = await computer.reins("undo", "helper", "--dry-run")
  expect(dry.stdout).toContain("list.txt")
  expect(files()["a.pdf"]).toBeUndefined()
  expect(await computer.reins("undo", "helper")).toMatchObject({ code: 0 })
  expect(files()).toEqual({ ...FIRST, "list.txt": "mine" })
})

test("without a sandbox the file tools are undone, and a command is named as lasting", async () => {
  const { worker, answer, files, runId, undo } = await afterTidying({ REINS_SANDBOX: "off" })
  const result = worker.shell("echo x > made.txt")
  await answer(true)
  await result
  expect((await undo({ runId })).irreversible).toEqual(["echo x > made.txt"])
  expect(files()).toMatchObject({ "old.txt": "old", "list.txt": "milk\n", "made.txt": "x\n" })
})

test("kept files can be emptied, and then stay deleted", async () => {
  const { worker, owner, ids, undo, path } = await afterTidying()
  const change = { callId: ids[2], path: path("list.txt") }
  const detail = await owner.call("GET /agents/:id/change", worker.id, change)
  expect(detail).toEqual({ kind: "diff", body: expect.stringContaining("+eggs") })
  expect(await owner.call("GET /agents/:id/kept", worker.id)).toMatchObject({ files: 2, bytes: 8 })
  expect(await owner.call("DELETE /agents/:id/kept", worker.id)).toMatchObject({ files: 0 })
  expect((await undo({ callId: ids[1] })).left).toMatchObject([
    { path: path("old.txt"), lost: true },
  ])
})
