import { mkdtempSync, rmSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { filesIn, putFiles, workerWith } from "./sandbox.test-support"

test("no file tool reaches Reins' state, and keys reach neither a preview nor a diff", async () => {
  const { worker, owner, computer, path, answer, requests } = await workerWith({
    ".env": "KEY=old",
  })
  const pairing = join(computer.stateFolder, "pairing.json")
  for (const tool of ["read_file", "write_file", "delete_file"]) {
    expect(await worker.use(tool, { path: pairing, content: "" })).toMatch(/belongs to Reins/)
  }
  expect(await requests()).toEqual([])

  const written = worker.use("write_file", { path: ".env", content: "KEY=new", append: true })
  const { id, preview } = await worker.pending()
  expect(preview.body).not.toContain("KEY=old")
  const change = { callId: id, path: path(".env") }
  expect((await owner.call("GET /agents/:id/change", worker.id, change)).kind).toBe("none")
  await answer(false)
  await written
})

test("naming a file in the home folder does not open all of it to an unseen command", async () => {
  const { worker, computer, answer } = await workerWith({ "w.sh": "echo new > ~/Other/list.txt" })
  putFiles(computer.home, { "notes.txt": "notes", "Other/list.txt": "old" })
  const result = worker.shell("cat ~/notes.txt; bash w.sh")
  await answer(true)
  expect((await answer(false)).changes.counts.changed).toBe(1)
  await result
  expect(filesIn(join(computer.home, "Other"))).toEqual({ "list.txt": "old" })
})

test("a link in scratch leads no rule out of its folders", async () => {
  const { worker, computer, allowRule, answer } = await workerWith({})
  putFiles(computer.home, { "Documents/tax.txt": "income" })
  const linked = worker.shell("ln -s ~/Documents/tax.txt /tmp/link")
  await answer(true)
  await linked
  await allowRule("cat *", { within: [worker.folder] })
  expect(await worker.shell("cat /tmp/link")).not.toContain("income")
})

test("a folder under /tmp that a rule names is real, and unconfined /tmp says what it is", async () => {
  const { worker, owner, allowRule, answer } = await workerWith({})
  const real = mkdtempSync("/tmp/reins-named-")
  onTestFinished(() => rmSync(real, { recursive: true }))
  await allowRule("cat *", { within: [real] })
  await owner.addRule(worker.id, { actionType: "file_write", pattern: `${real}/**` })
  await worker.use("write_file", { path: `${real}/a.txt`, content: "a" })
  expect(filesIn(real)).toEqual({ "a.txt": "a" })

  await worker.use("write_file", { path: `${real}.txt`, content: "scratch" })
  const result = worker.shell(`cat ${real}.txt`, { unconfined: true })
  await answer(true)
  expect(await result).toContain("/tmp is the computer's")
})

test("changes that are already stale are tried again before anyone is asked", async () => {
  const { worker, owner, files, answer, requests } = await workerWith({ "list.txt": "milk\n" })
  await worker.choose("look")
  await owner.send({ type: "resume", agentId: worker.id, lastSeq: 0 })
  const result = worker.shell("echo eggs >> list.txt; echo begun; sleep 3")
  await owner.frame("step.draft", ({ text }) => text.includes("begun"))
  putFiles(worker.folder, { "list.txt": "tea\n" })
  await answer(true)
  await result
  expect([files(), (await requests()).length]).toEqual([{ "list.txt": "tea\neggs\n" }, 1])
})
