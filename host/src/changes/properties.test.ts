import { spawnSync } from "node:child_process"
import { closeSync, openSync, readFileSync, writeFileSync, writeSync } from "node:fs"
import { join } from "node:path"
import fc from "fast-check"
import { expect, it } from "vitest"
import { AGENT, SYSTEM_PATH } from "../sandbox/computer.test-support"
import { computerWith, OTHER_DISK, temporaryFolder } from "../sandbox/fixtures.test-support"
import { entryAt } from "./entry"
import { onDisk, shownName } from "./names"
import { DISTINCT_FILES, otherWriters, SAMPLE_FILES, scripts } from "./scripts.test-support"
import { readTree, writeTree } from "./tree.test-support"
import { asEachUser } from "./users.test-support"

const SEEDED = { seed: Number(process.env.SEED ?? 14), numRuns: Number(process.env.RUNS ?? 20) }

/** The times that a script set or kept, and not those of when it happened to run. */
const isChosenTime = (mtime: number, isFolder: boolean) => !isFolder && mtime < 1.6e15

const filesOf = (tree: Record<string, string>) =>
  Object.keys(tree).filter((path) => !tree[path]!.startsWith("folder"))

asEachUser(() => {
  it("lands the tree that the same commands make directly, and undoes back to the first", async () => {
    const { runAndLand, undo, changes, root } = await computerWith()
    const [scratch, otherDisk] = [temporaryFolder(), temporaryFolder(OTHER_DISK)]
    let cases = 0
    const sequences = fc.array(scripts, { minLength: 1, maxLength: 3 })
    const property = fc.asyncProperty(sequences, fc.boolean(), async (sequence, isOnOtherDisk) => {
      const direct = join(root, `direct-${++cases}`)
      const folder = join(isOnOtherDisk ? otherDisk : root, `held-${cases}`)
      for (const path of [direct, folder]) writeTree(path, SAMPLE_FILES)
      const trees = [readTree(folder)]
      const calls: { callId: string }[] = []
      for (const script of sequence) {
        spawnSync("bash", ["-c", `rm -f /tmp/t\n${script}`.replaceAll("/tmp/t", `${scratch}/t`)], {
          cwd: direct,
          env: { PATH: SYSTEM_PATH },
        })
        const call = await runAndLand(`rm -f /tmp/t\n${script}`, { cwd: folder, folders: [folder] })
        const tree = readTree(folder)
        expect(readTree(folder, isChosenTime)).toEqual(readTree(direct, isChosenTime))

        const { created, deleted } = call.held.summary.counts
        const emptied = call.held.list.filter(({ how }) => how === "emptied").length
        expect(filesOf(tree).length - filesOf(trees.at(-1)!).length).toBe(
          created - deleted + emptied,
        )
        expect((await changes.landed(AGENT, call)).list).toEqual(call.held.list)
        trees.push(tree)
        calls.push(call)
      }

      const last = await undo(calls.at(-1)!)
      expect([last.left, readTree(folder)]).toEqual([[], trees.at(-2)])
      await undo(last)
      expect(readTree(folder)).toEqual(trees.at(-1))
      const all = await undo({ runId: "run" })
      expect([all.left, readTree(folder)]).toEqual([[], trees[0]])
      await undo(all)
      expect(readTree(folder)).toEqual(trees.at(-1))
    })
    await fc.assert(
      property.afterEach(() => changes.eraseAgent(AGENT)),
      SEEDED,
    )
  }, 300_000)

  it("loses no content unshown, and none of another writer's", async () => {
    const { run, weigh, land, undo, root, home } = await computerWith()
    let [cases, landed] = [0, 0]
    const contentsOf = (folder: string) =>
      filesOf(readTree(folder))
        .filter((path) => entryAt(folder + path)!.type === "file")
        .map((path) => ({ path, text: readFileSync(onDisk(folder + path), "utf8") }))
    const moments = fc.constantFrom("while it runs", "while it is held", "once it has landed")
    const property = fc.asyncProperty(
      scripts,
      otherWriters,
      moments,
      async (script, writer, moment) => {
        const folder = join(root, `shared-${++cases}`)
        writeTree(folder, DISTINCT_FILES)
        const logger = openSync(join(folder, "d/b"), "a")
        const written: string[] = []
        const write = (when: string) => {
          if (when !== moment) return
          const { status } = spawnSync("bash", ["-ec", writer], {
            cwd: folder,
            env: { PATH: SYSTEM_PATH },
          })
          if (status === 0) written.push("theirs")
        }
        const first = contentsOf(folder)
        const go = join(home, `go-${cases}`)
        const ran = await run(
          `{\n${script}\n} &>/dev/null; echo; until test -e ${go}; do sleep .01; done`,
          {
            ...{ cwd: folder, folders: [folder] },
            onOutput: () =>
              void setTimeout(() => (write("while it runs"), writeFileSync(go, "")), 15),
          },
        )
        const { held } = await weigh(ran.held)
        write("while it is held")
        const call = await land(held).catch((error: Error) => {
          expect(error.message).toMatch(/changed after it was previewed|open for writing/)
        })
        const isThere = (text: string) =>
          contentsOf(folder).some((file) => file.text.includes(text))
        const shownLost = held.list.filter(
          ({ kind, how }) => kind === "deleted" || how === "rewritten",
        )
        for (const { path, text } of first) {
          // `sed` changes one letter.
          const isShown =
            call && shownLost.some((change) => change.path === shownName(folder + path))
          expect(isShown || isThere(text.slice(1)), `${path} was lost`).toBe(true)
        }
        expect(written.filter((text) => !isThere(text))).toEqual([])
        write("once it has landed")
        if (call) await undo(call).then(() => landed++)
        writeSync(logger, "logged")
        closeSync(logger)
        expect([...written, "logged"].filter((text) => !isThere(text))).toEqual([])
      },
    )
    await fc.assert(property, SEEDED)
    expect(landed).toBeGreaterThan(0)
  }, 300_000)

  it("never undoes what someone else has done since", async () => {
    const { runAndLand, undo, root } = await computerWith()
    let cases = 0
    const property = fc.asyncProperty(scripts, scripts, async (agents, owners) => {
      const folder = join(root, `case-${++cases}`)
      writeTree(folder, SAMPLE_FILES)
      const call = await runAndLand(agents, { cwd: folder, folders: [folder] })
      const landed = readTree(folder)
      const options = { cwd: folder, env: { PATH: SYSTEM_PATH } }
      spawnSync("bash", ["-c", owners.replaceAll("/tmp/t", `${root}/t`)], options)
      const edited = readTree(folder)
      await undo(call)
      const undone = readTree(folder)
      for (const path of filesOf(edited).filter((file) => edited[file] !== landed[file])) {
        expect(undone[path], path).toBe(edited[path])
      }
    })
    await fc.assert(property, SEEDED)
  }, 300_000)
})
