import { existsSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, test } from "vitest"
import { until } from "../support"
import { counts, filesIn, putFiles, workerWith } from "./sandbox.test-support"

const TIDY = "mkdir -p Papers; mv a.pdf Papers/; rm copy.jpg; echo tidied"
const DOWNLOADS = { "a.pdf": "bill", "photo.jpg": "photo", "copy.jpg": "again", "tidy.sh": TIDY }
const TIDIED = { "Papers/a.pdf": "bill", "photo.jpg": "photo", "tidy.sh": TIDY }

describe("under a trial rule", () => {
  test("looking is free, and changes are asked, shown and landed", async () => {
    const { worker, files, path, answer, requests, steps } = await workerWith(DOWNLOADS)
    await worker.choose("look")
    expect(await worker.shell('for f in *.jpg; do wc -c < "$f"; done; rm -f nothing')).toBe("5\n5")
    const inode = statSync(path("a.pdf")).ino

    const result = worker.shell("bash tidy.sh")
    await worker.pending()
    expect(files()).toEqual(DOWNLOADS)
    const request = await answer(true)
    expect(request).toMatchObject({ actionType: "file_delete", target: "bash tidy.sh" })
    expect(request.changes.counts).toEqual(counts({ moved: 1, deleted: 1 }))
    expect(request.changes.items[0]).toEqual({
      kind: "deleted",
      path: path("copy.jpg"),
      bytes: 5,
      copy: null,
    })
    expect(await result).toBe("tidied")
    expect(files()).toEqual(TIDIED)
    expect(statSync(path("Papers/a.pdf")).ino).toBe(inode)
    expect((await requests()).map(({ status }) => status)).toEqual(["allowed", "auto_allowed"])
    const landed = await until(async () => (await steps()).find(({ changes }) => changes))
    expect(landed).toMatchObject({ callId: request.id, changes: request.changes })
  })

  test("with the write rule, only deletes ask, and each rule counts one hit", async () => {
    const { worker, owner, files, answer } = await workerWith(DOWNLOADS)
    await worker.choose("work")
    await worker.shell("mkdir Papers && cp a.pdf Papers/b.pdf && echo x > t && rm t")
    expect(Object.keys(files())).toContain("Papers/b.pdf")
    await until(async () => {
      const hit = (await owner.all("rules", worker.id)).filter(({ hitCount }) => hitCount === 1)
      return hit.length === 2
    })
    for (const command of [": > a.pdf", "mv copy.jpg photo.jpg"]) {
      const result = worker.shell(command)
      expect((await answer(false)).actionType).toBe("file_delete")
      await result
    }
    expect(files()).toEqual({ ...DOWNLOADS, "Papers/b.pdf": "bill" })
  })

  test("a denied trial gives the model no output, and leaves no scratch", async () => {
    const { worker, answer } = await workerWith(DOWNLOADS)
    await worker.choose("look")
    const result = worker.shell("cat a.pdf; cp a.pdf /tmp/kept; touch new")
    await answer(false)
    expect(await result).not.toContain("bill")
    expect(await worker.shell("test -e /tmp/kept || echo gone")).toBe("gone")
  })

  test("scratch lasts between commands, and is free to every tool", async () => {
    const { worker, requests } = await workerWith({})
    await worker.choose("look")
    const note = `/tmp/${crypto.randomUUID()}.txt`
    await worker.use("write_file", { path: note, content: "one\n" })
    await worker.shell(`echo two >> ${note}`)
    expect(await worker.use("read_file", { path: note })).toBe("one\ntwo\n")
    expect(existsSync(note)).toBe(false)
    expect(await worker.use("delete_file", { path: note })).toMatch(/^Deleted/)
    expect(await requests()).toMatchObject([{ status: "auto_allowed" }])
  })

  test("it sees nothing of the home folder, and a command that names it is asked", async () => {
    const script = 'cat "$HOME"/Documents/tax.txt'
    const { worker, computer, answer } = await workerWith({ "peek.sh": script })
    putFiles(computer.home, { "Documents/tax.txt": "income" })
    await worker.choose("look")
    expect(await worker.shell("bash peek.sh")).not.toContain("income")
    const result = worker.shell("cat ~/Documents/tax.txt")
    expect((await answer(true)).changes).toBeUndefined()
    expect(await result).toBe("income")
  })

  test("a file that changed meanwhile is kept, and the command is tried again", async () => {
    const { worker, owner, files, path, answer } = await workerWith({ "list.txt": "milk\n" })
    await worker.choose("look")
    const result = worker.shell("echo eggs >> list.txt")
    const first = await worker.pending()
    writeFileSync(path("list.txt"), "milk\ntea\n")
    await owner.decide(first.id, { allow: true })
    expect((await answer(true)).id).not.toBe(first.id)
    await result
    expect(files()).toEqual({ "list.txt": "milk\ntea\neggs\n" })
  })

  test("a Never rule denies the changes that it covers", async () => {
    const { worker, owner, files, path } = await workerWith(DOWNLOADS)
    await worker.choose("work")
    const never = { actionType: "file_delete", pattern: path("*.jpg"), effect: "deny" } as const
    await owner.addRule(worker.id, never)
    expect(await worker.shell("bash tidy.sh")).toMatch(/Denied by rule/)
    expect(files()).toEqual(DOWNLOADS)
  })

  test("choosing it tries the request that was waiting", async () => {
    const { worker } = await workerWith(DOWNLOADS)
    const result = worker.shell("cat a.pdf")
    await worker.pending()
    await worker.choose("look")
    expect(await result).toBe("bill")
  })
})

describe("under a rule on its words", () => {
  test("a script's delete is asked, whichever program makes it", async () => {
    const { worker, files, allowRule, answer } = await workerWith(DOWNLOADS)
    await allowRule("bash tidy.sh *")
    const result = worker.shell("bash tidy.sh")
    expect((await answer(false)).changes.counts.deleted).toBe(1)
    await result
    expect(files()).toEqual(DOWNLOADS)
  })

  test("rewriting a file is asked, and Always Allow saves the write rule", async () => {
    const stamp = 'echo stamped >> "$1"'
    const { worker, files, allowRule } = await workerWith({ "a.txt": "", "stamp.sh": stamp })
    await allowRule("bash stamp.sh *")
    const result = worker.shell("bash stamp.sh a.txt")
    expect(await worker.alwaysAllow(await worker.pending())).toMatchObject([
      { actionType: "file_write" },
    ])
    await result
    await worker.shell("bash stamp.sh a.txt")
    expect(files()["a.txt"]).toBe("stamped\nstamped\n")
  })

  test("Reins' state and the owner's keys are out of reach", async () => {
    const { worker, computer, path, allowRule } = await workerWith({ ".env": "TOKEN=abc" })
    putFiles(computer.home, { ".ssh/id": "private-key" })
    const places = `${computer.stateFolder}/* ${computer.home}/.ssh/id .env`
    writeFileSync(path("look.sh"), `cat ${places}`)
    await allowRule("bash look.sh")
    expect(await worker.shell("bash look.sh")).not.toMatch(/abc|private-key|"token"|SQLite/)
  })

  test("a write elsewhere fails and says how to ask; with folders it is shown", async () => {
    const { worker, computer, path, allowRule, answer } = await workerWith({})
    const backup = computer.folder("Backup")
    writeFileSync(path("save.sh"), `echo saved > ${backup}/note.txt`)
    await allowRule("bash save.sh")
    expect(await worker.shell("bash save.sh")).toMatch(/folders/)
    expect(filesIn(backup)).toEqual({})
    const result = worker.shell("bash save.sh", { folders: ["~/Backup"] })
    expect((await answer(true)).folders).toEqual([backup])
    await result
    expect(filesIn(backup)).toEqual({ "note.txt": "saved\n" })
  })

  test.each(["Interrupt", "Stop"])("its output streams, and %s changes no file", async (how) => {
    const slow = "rm a.txt; touch b.txt; echo begun; sleep 600"
    const { worker, owner, files, allowRule, steps } = await workerWith({ "a.txt": "a", s: slow })
    await allowRule("bash s")
    await owner.send({ type: "resume", agentId: worker.id, lastSeq: 0 })
    void worker.shell("bash s")
    await owner.frame("step.draft", ({ text, callId }) => !!callId && text.includes("begun"))
    if (how === "Stop") await owner.send({ type: "stop", agentId: worker.id })
    else await worker.instruct("Leave it", true)
    await until(async () => (await steps()).find(({ text }) => text.includes("Cut off")))
    expect(files()).toEqual({ "a.txt": "a", s: slow })
  })

  test("a command that is silent for ten minutes is brought to the owner", async () => {
    const { world, worker, owner, allowRule } = await workerWith({})
    await allowRule("sleep *")
    await allowRule("echo *")
    await owner.send({ type: "resume", agentId: worker.id, lastSeq: 0 })
    void worker.shell("echo begun; sleep 900")
    await owner.frame("step.draft", ({ text }) => text.includes("begun"))
    await world.skip(10 * 60_000)
    await until(async () => (await owner.agent("helper")).attention?.kind === "silent")
    expect((await owner.agent("helper")).attention.cause).toContain("sleep 900")
  })
})

describe("with no rule", () => {
  test("nothing runs until Try it first, which adds the changes to the request", async () => {
    const { worker, owner, files, requests } = await workerWith(DOWNLOADS)
    const result = worker.shell("bash tidy.sh")
    const { id, trial, changes } = await worker.pending()
    expect([trial, changes]).toEqual(["offered", undefined])
    await owner.call("POST /requests/:id/trial", id)
    const { request } = await owner.frame("request.updated", (f) => f.request.trial === "done")
    expect(request).toMatchObject({ id, status: "pending", actionType: "file_delete" })
    expect(files()).toEqual(DOWNLOADS)

    const page = await owner.call("GET /agents/:id/changes", worker.id, { callId: id, limit: 1 })
    expect(page).toEqual({ items: [request.changes.items[0]], next: expect.any(String) })
    const stale = owner.call("POST /requests/:id/decision", id, { allow: true, revision: 0 })
    await expect(stale).rejects.toMatchObject({ code: "changed" })
    await owner.decide(id, { allow: true, revision: request.revision })
    expect(await result).toBe("tidied")
    expect(files()).toEqual(TIDIED)
    expect(await requests()).toHaveLength(1)
  })

  test("allowed unseen, a delete that it did not name is asked again", async () => {
    const { worker, files, answer } = await workerWith(DOWNLOADS)
    const result = worker.shell("bash tidy.sh")
    await answer(true)
    const again = await worker.pending()
    expect(again.changes.counts).toEqual(counts({ moved: 1, deleted: 1 }))
    expect(files()).toEqual(DOWNLOADS)
    await answer(true)
    await result
    expect(files()).toEqual(TIDIED)
  })

  test("allowed unseen, writes and a named delete land at once", async () => {
    const { worker, files, answer } = await workerWith({ "a.txt": "a", "b.txt": "b" })
    const result = worker.shell("rm a.txt && echo more >> b.txt")
    await answer(true)
    await result
    expect(files()).toEqual({ "b.txt": "bmore\n" })
  })

  test("an expired request lands nothing", async () => {
    const { world, worker, owner, files } = await workerWith(DOWNLOADS)
    const result = worker.shell("bash tidy.sh")
    await owner.call("POST /requests/:id/trial", (await worker.pending()).id)
    await owner.frame("request.updated", ({ request }) => request.trial === "done")
    await world.skip(10 * 60_000)
    expect(await result).toMatch(/no answer in 10 minutes/)
    expect(files()).toEqual(DOWNLOADS)
  })

  test("deletes in one answer make one request", async () => {
    const { worker, files, answer } = await workerWith({ a: "1", b: "2", c: "3" })
    const calls = ["a", "b"].map((path) => ({ name: "delete_file", input: { path } }))
    const results = worker.answer(calls)
    expect((await answer(true)).changes.counts).toEqual(counts({ deleted: 2 }))
    expect(await results).toEqual(["Deleted a", "Deleted b"])
    expect(files()).toEqual({ c: "3" })
  })
})

describe("unconfined", () => {
  test("is asked whatever the other rules say, and only its own kind of rule covers it", async () => {
    const { worker, computer, allowRule, answer, steps } = await workerWith({})
    await worker.choose("work")
    await allowRule("touch *")
    const result = worker.shell("touch ~/free", { unconfined: true })
    expect(await answer(true)).toMatchObject({ unconfined: true })
    await result
    expect(existsSync(join(computer.home, "free"))).toBe(true)
    await until(async () => (await steps()).find(({ irreversible }) => irreversible))
    await allowRule("echo *", { unconfined: true })
    expect(await worker.shell("echo hi", { unconfined: true })).toBe("hi")
  })

  test("with no sandbox, trial rules are not obeyed and code counts as unconfined", async () => {
    const { worker, owner, allowRule, answer } = await workerWith(DOWNLOADS, {
      REINS_SANDBOX: "off",
    })
    expect((await owner.call("GET /hosts")).items[0].sandbox.mode).toBe("none")
    await allowRule("*", { trial: true, within: [worker.folder] })
    await allowRule("bash tidy.sh")
    await allowRule("cat *")
    expect(await worker.shell("cat a.pdf")).toBe("bill")
    const result = worker.shell("bash tidy.sh")
    const request = await answer(false)
    expect([request.unconfined, request.trial]).toEqual([true, undefined])
    await result
  })
})
