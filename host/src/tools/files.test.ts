import { execFileSync } from "node:child_process"
import * as fs from "node:fs"
import { applyPatch } from "diff"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { StandInRun } from "./run-context.test-support"
import { unifiedDiff } from "../files/unified-diff"

const textOf = (path) => fs.readFileSync(path, "utf8")

describe("read_file", () => {
  test("files and folders inside the agent's folder are free", async () => {
    const run = new StandInRun()
    run.put("lists/milk.md", "milk\n")
    expect((await run.use("read_file", { path: "lists/milk.md" })).text).toBe("milk\n")
    expect((await run.use("read_file", { path: "~/house" })).text).toBe("lists/")
    expect(run.asked).toEqual([])
  })

  test.each([
    ["../diary", "../diary"],
    ["link", "../diary"],
    ["up/diary", "../diary"],
    ["../house-next-door/diary", "../house-next-door/diary"],
    [".env", ".env"],
    ["harmless", ".env"],
  ])("%s asks, naming the real file", async (path, real) => {
    const run = new StandInRun()
    run.put(real, "secret")
    fs.symlinkSync("../diary", run.path("link"))
    fs.symlinkSync("..", run.path("up"))
    fs.symlinkSync(".env", run.path("harmless"))
    run.answer = () => ({ allow: false })
    expect((await run.use("read_file", { path })).outcome).toBe("denied")
    expect(run.asked.map(({ target }) => target)).toEqual([`cat ${run.path(real)}`])
  })

  test("the state folder asks even inside the agent's folder", async () => {
    const run = new StandInRun()
    run.scene.stateFolder = run.path("state")
    run.put("state/pairing.json", "token")
    run.answer = () => ({ allow: false })
    expect((await run.use("read_file", { path: "state/pairing.json" })).outcome).toBe("denied")
  })

  test("an unread instruction holds a free read too", async () => {
    const run = new StandInRun()
    run.tell("Wait")
    expect((await run.use("read_file", { path: "." })).outcome).toBe("returned")
  })

  test("a long file comes in pages that join up", async () => {
    const run = new StandInRun()
    const whole = "€".repeat(7000)
    run.put("long", whole)
    const first = await run.use("read_file", { path: "long" })
    const [, start, offset] = /^(.*)\n\[.* offset (\d+)\]$/.exec(first.text)!
    const rest = await run.use("read_file", { path: "long", offset: Number(offset) })
    expect(start + rest.text).toBe(whole)
  })

  test("a pipe, a binary file and a missing file fail plainly", async () => {
    const run = new StandInRun()
    execFileSync("mkfifo", [run.path("pipe")])
    run.put("photo", Buffer.from([255, 0, 1]))
    expect((await run.use("read_file", { path: "pipe" })).text).toMatch(/not a regular file/)
    expect((await run.use("read_file", { path: "photo" })).text).toMatch(/not text/)
    expect((await run.use("read_file", { path: "none" })).text).toMatch(/no such file/)
  })
})

describe("write_file", () => {
  test("shows a unified diff, and keeps the file's mode, BOM and line ends", async () => {
    const run = new StandInRun()
    const path = run.put("budget.csv", "\ufeffWater,38\r\nPower,71\r\n")
    fs.chmodSync(path, 0o640)
    await run.use("write_file", { path: "budget.csv", replace: "71", content: "$& 84" })
    expect(run.asked[0]).toMatchObject({ actionType: "file_write", target: path })
    expect(run.asked[0]?.preview.body).toBe(
      "--- budget.csv\n+++ budget.csv\n@@ -1,2 +1,2 @@\n Water,38\n-Power,71\n+Power,$& 84\n",
    )
    expect(textOf(path)).toBe("\ufeffWater,38\r\nPower,$& 84\r\n")
    expect(fs.statSync(path).mode & 0o777).toBe(0o640)
  })

  test("makes missing folders only once allowed", async () => {
    const run = new StandInRun()
    run.answer = () => ({ allow: run.asked.length > 1 })
    await run.use("write_file", { path: "a/b/c", content: "x" })
    expect(fs.readdirSync(run.scene.folder)).toEqual([])
    await run.use("write_file", { path: "a/b/c", content: "x" })
    expect(textOf(run.path("a/b/c"))).toBe("x")
  })

  test("a dangling link is asked for as its destination and as itself", async () => {
    const run = new StandInRun()
    fs.symlinkSync("../outside", run.path("link"))
    await run.use("write_file", { path: "link", content: "x" })
    expect(run.asked).toMatchObject([
      { target: run.path("../outside"), moreTargets: [run.path("link")] },
    ])
    expect(textOf(run.path("../outside"))).toBe("x")
  })

  test("a guarded name counts even when a linked folder leads away from it", async () => {
    const run = new StandInRun()
    run.put(".git/HEAD", "")
    run.put("notes/a", "")
    fs.symlinkSync("../notes", run.path(".git/hooks"))
    await run.use("write_file", { path: ".git/hooks/pre-commit", content: "x" })
    expect(run.asked[0]?.moreTargets).toEqual([run.path(".git/hooks/pre-commit")])
  })

  test.each(["old", null])("keeps an edit made after a preview of %s", async (before) => {
    const run = new StandInRun()
    if (before) run.put("list", before)
    run.whileAsked(() => run.put("list", "the owner's"))
    const { text } = await run.use("write_file", { path: "list", content: "new" })
    expect(text).toMatch(/changed after it was previewed/)
    expect(textOf(run.path("list"))).toBe("the owner's")
  })

  test("does not follow a link put in place after the preview", async () => {
    const run = new StandInRun()
    run.whileAsked(() => fs.symlinkSync("..", run.path("lists")))
    const { outcome } = await run.use("write_file", { path: "lists/new", content: "x" })
    expect([outcome, fs.existsSync(run.path("../new"))]).toEqual(["failed", false])
  })

  test("does not write through a hard link", async () => {
    const run = new StandInRun()
    fs.linkSync(run.put("../outside", "old"), run.path("inside"))
    await run.use("write_file", { path: "inside", content: "new" })
    expect([run.path("inside"), run.path("../outside")].map(textOf)).toEqual(["new", "old"])
  })

  test("refuses, unasked, what it cannot preview or may not read", async () => {
    const run = new StandInRun()
    run.put("photo", Buffer.from([255, 0, 1]))
    run.put("twice", "a a")
    run.put(".env", "KEY=a")
    for (const [input, cause] of [
      [{ path: "photo", content: "" }, /not plain text/],
      [{ path: "big", content: "x".repeat(2 ** 20 + 1) }, /at most 1 MB/],
      [{ path: "twice", replace: "a", content: "b" }, /exactly once/],
      [{ path: ".env", replace: "KEY=a", content: "b" }, /free to read/],
    ] as const) {
      expect((await run.use("write_file", input)).text).toMatch(cause)
    }
    expect(run.asked).toEqual([])
  })

  test("applying the preview gives what is written", () => {
    const text = fc
      .array(fc.constantFrom("a\n", "b\n", "\n", "--- c\n", "d"))
      .map((parts) => parts.join(""))
    const applies = (before, after) =>
      void expect(applyPatch(before, unifiedDiff("f", before, after))).toBe(after)
    fc.assert(fc.property(text, text, applies), { seed: 7 })
    const many = (word) => Array.from({ length: 5000 }, (_, n) => `${word}${n}`).join("\n")
    applies(many("a"), many("b"))
    applies("", many("b"))
  })
})

describe("delete_file", () => {
  test("deletes a link and not what it points to", async () => {
    const run = new StandInRun()
    fs.symlinkSync(run.put("kept", "x"), run.path("link"))
    await run.use("delete_file", { path: "link" })
    expect(run.asked).toMatchObject([{ actionType: "file_delete", target: run.path("link") }])
    expect(fs.readdirSync(run.scene.folder)).toEqual(["kept"])
  })

  test("keeps a full folder, and a file that changed after the preview", async () => {
    const run = new StandInRun()
    run.put("lists/milk", "old")
    expect((await run.use("delete_file", { path: "lists" })).outcome).toBe("failed")
    run.whileAsked(() => run.put("lists/milk", "the owner's"))
    expect((await run.use("delete_file", { path: "lists/milk" })).outcome).toBe("failed")
    expect(textOf(run.path("lists/milk"))).toBe("the owner's")
  })
})

describe("show_on_display", () => {
  test("passes the gate as a message", async () => {
    const run = new StandInRun()
    await run.use("show_on_display", { kind: "note", text: "Dinner at 7" })
    expect(run.asked).toMatchObject([{ actionType: "message_send" }])
    expect(run.shown).toEqual([{ kind: "note", payload: { text: "Dinner at 7" } }])
  })

  test("is no way round asking to read", async () => {
    const run = new StandInRun()
    run.put("../private.png", "x")
    const result = await run.use("show_on_display", { kind: "photo", path: "../private.png" })
    expect([result.outcome, run.asked]).toEqual(["failed", []])
  })
})
