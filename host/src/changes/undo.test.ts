import { randomBytes } from "node:crypto"
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from "node:fs"
import { join } from "node:path"
import { DURATIONS } from "@reins/protocol"
import { expect, it, vi } from "vitest"
import { AGENT } from "../sandbox/computer.test-support"
import { computerWith } from "../sandbox/fixtures.test-support"
import { entryAt, setTime } from "./entry"
import { linesOf, readTree, writeTree } from "./tree.test-support"
import { StaleChanges } from "./types"
import { asEachUser } from "./users.test-support"

const FILES = { a: "apples", b: "bread", "lists/c": "cheese" }
const read = (...path: string[]) => readFileSync(join(...path), "utf8")

asEachUser(() => {
  it("lands and undoes the file tools' own changes, copying nothing", async () => {
    const { changes, land, undo, folder } = await computerWith(FILES, { withoutSandbox: true })
    const at = (name: string) => join(folder, name)
    const [first, inodes] = [
      readTree(folder),
      () => ["a", "b", "lists/c"].map((name) => statSync(at(name)).ino),
    ]
    const firstInodes = inodes()
    const steps = [
      [() => changes.holdWrite(at("x/y"), "new"), ["created x/", "created x/y"]],
      [() => changes.holdWrite(at("b"), "bread"), []],
      [() => changes.holdWrite(at("b"), ""), ["deleted b (emptied)"]],
      [
        () => changes.holdMoves([{ from: at("a"), to: at("b") }]),
        ["deleted b (replaced)", "moved a > b"],
      ],
      [
        () => changes.holdMoves([{ from: at("lists"), to: at("x/l") }]),
        ["moved lists > x/l/", "moved lists/c > x/l/c"],
      ],
      [() => changes.holdDeletes([at("x/l"), at("x/l/c")]), ["deleted x/l/", "deleted x/l/c"]],
    ] as const
    for (const [holding, lines] of steps) {
      const held = await holding()
      expect(linesOf(held.list, folder)).toEqual(lines)
      await land(held)
    }
    expect(linesOf((await changes.landed(AGENT, { runId: "run" })).list, folder)).toEqual([
      ...["deleted b (replaced)", "deleted lists/", "deleted lists/c"],
      ...["moved a > b", "created x/", "created x/y"],
    ])
    expect([
      await changes.hasLanded(AGENT, at("x/y")),
      await changes.hasLanded("other", at("x/y")),
    ]).toEqual([true, false])
    expect((await undo({ runId: "run" })).left).toEqual([])
    expect([readTree(folder), inodes()]).toEqual([first, firstInodes])
  })

  it("refuses what the plain command would, and what is Reins' own", async () => {
    const { changes, folder, home } = await computerWith(FILES)
    const at = (name: string) => join(folder, name)
    symlinkSync("lists", at("link"))
    const move = (...pairs: [string, string][]) =>
      changes.holdMoves(pairs.map(([from, to]) => ({ from: at(from), to: at(to) })))
    await expect(changes.holdWrite(at("a/b"), "")).rejects.toThrow("is not a folder")
    await expect(changes.holdWrite(at("link"), "")).rejects.toThrow("not a plain file")
    await expect(changes.holdDeletes([at("link/c")])).rejects.toThrow("does not exist")
    await expect(changes.holdDeletes([join(home, ".local")])).rejects.toThrow("belongs to Reins")
    await expect(move(["lists", "lists/in"])).rejects.toThrow("into itself")
    await expect(move(["a", "lists"])).rejects.toThrow("exists")
    await expect(move(["a", "none/a"])).rejects.toThrow("no folder")
    await expect(move(["a", "z"], ["b", "z"])).rejects.toThrow("More than one move")
  })

  it("shows both sides of what a run changed in all", async () => {
    const { changes, runAndLand, folder } = await computerWith(FILES)
    for (const script of ["mv a m; echo 1 > t", "echo 2 >> m; rm t", "echo 3 >> m"])
      await runAndLand(script)
    const { list, sides } = await changes.landed(AGENT, { runId: "run" })
    expect(linesOf(list, folder)).toEqual(["changed m", "moved a > m"])
    const { before, after } = sides(join(folder, "m"))!
    expect([before, after].map((side) => readFileSync(side!, "utf8"))).toEqual([
      "apples",
      "apples2\n3\n",
    ])
    expect((await changes.landed("other", { runId: "run" })).list).toEqual([])
  })

  it("undoes an undo, and the first call again after that", async () => {
    const { runAndLand, undo, folder, changes } = await computerWith(FILES)
    const first = readTree(folder)
    const call = await runAndLand("rm a; echo x > b; chmod 600 lists/c; mkdir d; echo > d/e")
    const second = readTree(folder)
    const undone = await undo(call)
    expect(readTree(folder)).toEqual(first)
    expect(await undo(call)).toMatchObject({ lines: [], left: [] })
    await undo(undone)
    expect(readTree(folder)).toEqual(second)
    await undo(call)
    expect(readTree(folder)).toEqual(first)
    expect(changes.kept(AGENT)).toMatchObject({ files: 2, bytes: 3 })
  })

  it("leaves what has changed since, and restores the rest", async () => {
    const files = { ...FILES, d: "dates", e: "eggs", "old/f": "figs", g: "gin" }
    const { runAndLand, undo, folder } = await computerWith(files)
    const { callId } = await runAndLand(
      "mkdir new; mv a e new; echo 1 > new/made; echo 2 > b; rm d old/f; mv g h; rm -r lists",
    )
    const { mtime } = entryAt(join(folder, "new/made"))!
    writeTree(folder, { "new/made": "3\n", b: "mine", d: "mine", "new/a": "mine", g: "mine" })
    setTime(join(folder, "new/made"), mtime)
    rmSync(join(folder, "old"), { recursive: true })
    symlinkSync("new", join(folder, "lists"))

    const { left, lines } = await undo({ callId })
    expect(lines).toEqual(["moved new/e > e", "created old/", "created old/f"])
    expect(left.toSorted()).toEqual([
      "b: It has changed since",
      "d: Something else has its name now",
      "g: Something else has its name now",
      "lists/c: Its folder has been replaced",
      "lists: Something else has its name now",
      "new/a: It has changed since",
      "new/made: It has changed since",
      "new: It holds other files",
    ])
    expect(["b", "d", "g", "h", "new/made"].map((name) => read(folder, name))).toEqual([
      ...["mine", "mine", "mine", "gin", "3\n"],
    ])
  })

  it("lands and undoes hundreds of files of one size and time", async () => {
    const { runAndLand, undo, folder } = await computerWith()
    await runAndLand("for n in {100..399}; do echo $n > $n; done; touch -d @1 *")
    const first = readTree(folder)
    const call = await runAndLand(`perl -e 'rename $_, "x" . (499 - $_) for <*>'`)
    expect(call.held.summary).toMatchObject({ counts: { moved: 300 }, total: 300 })
    expect([call.held.summary.items.length, call.lines[0], read(folder, "x100")]).toEqual([
      ...[100, "moved 399 > x100", "399\n"],
    ])
    await undo(call)
    expect(readTree(folder)).toEqual(first)
  })

  it("keeps an edit that the owner made between two calls of a run", async () => {
    const { runAndLand, undo, folder } = await computerWith(FILES)
    await runAndLand("echo 1 >> a")
    writeFileSync(join(folder, "a"), "mine")
    await runAndLand("echo 2 >> a")
    expect(await undo({ runId: "run" })).toMatchObject({ lines: ["changed a"], left: [] })
    expect(read(folder, "a")).toBe("mine")
  })

  it("refuses an undo whose files changed after it was shown", async () => {
    const { runAndLand, changes, folder } = await computerWith(FILES)
    const { held } = await changes.planUndo(AGENT, await runAndLand("rm a"))
    writeFileSync(join(folder, "a"), "mine")
    await expect(held.land({ agentId: AGENT, callId: "undo" })).rejects.toThrow(StaleChanges)
    expect(read(folder, "a")).toBe("mine")
  })

  it("undoes one task, and gives a plan another id once it would do more", async () => {
    const { runAndLand, undo, changes, task, folder } = await computerWith(FILES)
    const idOf = async () => (await changes.planUndo(AGENT, { taskId: "task" })).id
    await runAndLand("rm a")
    const shown = await idOf()
    expect(await idOf()).toBe(shown)
    await runAndLand("mv b c")
    expect(await idOf()).not.toBe(shown)
    task.id = "later"
    await runAndLand("echo later > d")
    await undo({ taskId: "task" })
    expect(readdirSync(folder).sort()).toEqual(["a", "b", "d", "lists"])
  })

  it("restores chosen files, beside a name that is taken", async () => {
    const { runAndLand, undo, changes, folder } = await computerWith({ ...FILES, "d.txt": "dates" })
    const call = await runAndLand("rm -r a d.txt lists; mv b moved")
    writeFileSync(join(folder, "d.txt"), "mine")
    const paths = ["d.txt", "lists/c"].map((name) => join(folder, name))
    expect(await undo({ callId: call.callId, paths })).toMatchObject({
      lines: ["created d (restored).txt", "created lists/", "created lists/c"],
      left: [],
    })
    expect([read(folder, "d.txt"), read(folder, "d (restored).txt")]).toEqual(["mine", "dates"])
    const { items } = await changes.keptItems(AGENT, { limit: 9 })
    expect(items).toMatchObject([{ path: join(folder, "a"), callId: call.callId, bytes: 6 }])
  })

  it("shortens a name that has no room to be restored beside itself", async () => {
    const name = `${"é".repeat(125)}.txt`
    const { changes, land, undo, folder } = await computerWith(
      { [name]: "old" },
      { withoutSandbox: true },
    )
    const paths = [join(folder, name)]
    const call = await land(await changes.holdDeletes(paths))
    writeTree(folder, { [name]: "mine" })
    await undo({ ...call, paths })
    expect(read(folder, `${"é".repeat(120)} (restored).txt`)).toBe("old")
  })

  it("leaves what files became, once their originals are no longer kept", async () => {
    const { runAndLand, undo, changes, folder } = await computerWith({
      ...FILES,
      "p.heic": "photo",
    })
    const packed = await runAndLand("tar cf lists.tar lists && rm -r lists")
    const converted = await runAndLand("rev p.heic > p.jpg; echo 1 > notes.txt")
    await runAndLand("rm p.heic")
    await changes.emptyKept(AGENT)
    await undo(converted)
    const { left } = await changes.planUndo(AGENT, packed)
    expect(left.map(({ path, lost }) => [path, lost])).toEqual([
      [join(folder, "lists/c"), true],
      [join(folder, "lists.tar"), undefined],
    ])
    await undo({ runId: "run" })
    expect(readdirSync(folder).sort()).toEqual(["a", "b", "lists.tar", "p.jpg"])
  })

  it("shows a call's own change after later ones, or says why it cannot", async () => {
    const { runAndLand, changes, folder } = await computerWith(FILES)
    const [first, second] = [await runAndLand("echo 1 >> a"), await runAndLand("echo 2 >> a")]
    writeFileSync(join(folder, "a"), "mine")
    const sidesOf = async (call: { callId: string }) =>
      (await changes.landed(AGENT, call)).sides(join(folder, "a"))!
    expect(readFileSync((await sidesOf(first)).after!, "utf8")).toBe("apples1\n")
    expect((await sidesOf(second)).missing).toContain("changed or moved since")
  })

  it("keeps only the differences between a large file's versions, and restores each", async () => {
    const { runAndLand, undo, changes, folder } = await computerWith()
    writeFileSync(join(folder, "big"), randomBytes(9e6))
    const trees = [readTree(folder)]
    const calls = []
    for (const n of [1, 2, 3]) {
      calls.push(
        await runAndLand(`echo ${n} | dd of=big bs=1M seek=${n} conv=notrunc; echo >> big`),
      )
      trees.push(readTree(folder))
    }
    expect(changes.kept(AGENT).bytes).toBeLessThan(10e6)
    await undo(calls[2]!)
    expect(readTree(folder)).toEqual(trees[2])
    const all = await undo({ runId: "run" })
    expect([all.left, readTree(folder), statSync(join(folder, "big")).nlink]).toEqual([
      [],
      trees[0],
      1,
    ])
  })

  it("forgets what landed three months ago", async () => {
    const { runAndLand, changes, clock, folder } = await computerWith(FILES)
    await runAndLand("rm a; mv b c; echo > d")
    rmSync(join(folder, "d"))
    clock.skip(3 * DURATIONS.keptFiles + 1)
    await changes.expire()
    expect((await changes.landed(AGENT, { runId: "run" })).list).toEqual([])
    const known = ["c", "d"].map((name) => changes.hasLanded(AGENT, join(folder, name)))
    expect(await Promise.all(known)).toEqual([true, false])
  })

  it("keeps files for 30 days, until emptied, or until the agent is erased", async () => {
    const { runAndLand, undo, changes, clock, folder, stateFolder } = await computerWith(FILES)
    const old = await runAndLand("rm a")
    clock.skip(DURATIONS.keptFiles - 3_600_000)
    const recent = await runAndLand("echo x > b; mv lists/c c")
    await changes.expire()
    expect(changes.kept(AGENT)).toEqual({ files: 2, bytes: 11, expiredEarlyAt: null })
    clock.skip(3_600_000)
    await vi.waitFor(() => expect(changes.kept(AGENT).files).toBe(1), 20_000)
    expect((await undo(old)).left).toEqual(["a: It is no longer kept"])

    await changes.emptyKept(AGENT)
    expect(readdirSync(join(stateFolder, "kept"))).toEqual([])
    expect(await undo(recent)).toMatchObject({ lines: ["moved c > lists/c"] })
    expect([read(folder, "b"), existsSync(join(folder, "a"))]).toEqual(["x\n", false])

    await runAndLand("rm b")
    await changes.eraseAgent(AGENT)
    expect(readdirSync(join(stateFolder, "kept"))).toEqual([])
    expect((await changes.landed(AGENT, { runId: "run" })).list).toEqual([])
  })
})
