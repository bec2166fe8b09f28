import { execFile, spawn, spawnSync } from "node:child_process"
import { once } from "node:events"
import { chmodSync, cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs"
import { appendFileSync, chownSync, statSync } from "node:fs"
import { createRequire } from "node:module"
import { dirname, join } from "node:path"
import { promisify } from "node:util"
import { buildSync } from "esbuild"
import fc from "fast-check"
import { afterAll, describe, expect, it, vi } from "vitest"
import { SYSTEM_PATH } from "../sandbox/computer.test-support"
import { temporaryFolder } from "../sandbox/fixtures.test-support"
import { processesWith } from "../sandbox/processes.test-support"
import type { FullDiskOutcome, Orders } from "./faulty-host.test-support"
import { SAMPLE_FILES, scripts } from "./scripts.test-support"
import { newFolder, readTree, writeTree } from "./tree.test-support"
import { asEachUser, giveToOrdinaryUser, NOBODY_IN_PARTICULAR } from "./users.test-support"

const SEED = Number(process.env.SEED ?? 15)
const RUNS = Number(process.env.RUNS ?? 5)
/** Ends every script, so that each has something of every kind to land. */
const ALWAYS = "\nmkdir -p new/er; mv 'c c' new/er; rm -rf d/f; echo x > made; chmod 600 b"

/** Bundled with all that it needs, where an ordinary user can run it. */
function buildFaultyHost(): string {
  const folder = newFolder()
  chmodSync(folder, 0o755)
  const require = createRequire(import.meta.url)
  for (const name of ["better-sqlite3", "bindings", "file-uri-to-path"]) {
    cpSync(dirname(require.resolve(`${name}/package.json`)), join(folder, "node_modules", name), {
      recursive: true,
      filter: (path) => !/\/(deps|src|obj|obj\.target)$|\.a$/.test(path),
    })
  }
  cpSync(
    dirname(dirname(require.resolve("@napi-rs/xattr"))),
    join(folder, "node_modules/@napi-rs"),
    {
      recursive: true,
      filter: (path) => !/@napi-rs\/(?!xattr)[^/]+$/.test(path),
    },
  )
  buildSync({
    entryPoints: [join(import.meta.dirname, "faulty-host.test-support.ts")],
    outfile: join(folder, "host.mjs"),
    bundle: true,
    platform: "node",
    format: "esm",
    external: ["better-sqlite3", "@napi-rs/xattr"],
    banner: {
      js: `const require = process.getBuiltinModule("module").createRequire(import.meta.url), __filename = import.meta.filename;`,
    },
  })
  giveToOrdinaryUser(folder)
  return join(folder, "host.mjs")
}

const program = buildFaultyHost()
afterAll(() => rmSync(dirname(program), { recursive: true }))

/** Resolves to whether it was killed. */
const host = (orders: Orders) =>
  promisify(execFile)(process.execPath, [program, JSON.stringify(orders)]).then(
    () => false,
    (error: { signal?: string }) => error.signal === "SIGKILL" || Promise.reject(error),
  )

const isChosenTime = (mtime: number, isFolder: boolean) => !isFolder && mtime < 1.6e15

const textsIn = (folder: string) =>
  Object.fromEntries(
    readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), "utf8")]),
  )

describe.runIf(process.getuid!() === 0)(
  "killed while it writes another member's file in place",
  () => {
    const [user, member] = [NOBODY_IN_PARTICULAR, NOBODY_IN_PARTICULAR + 1]
    const FIRST = "milk\neggs\nbread\n"

    async function halfWritten(text: string) {
      const root = temporaryFolder()
      const folder = join(root, "home/house")
      const path = join(folder, "list.txt")
      writeTree(folder, { "list.txt": FIRST })
      giveToOrdinaryUser(root)
      chownSync(path, member, user)
      chmodSync(path, 0o664)
      await host({ root, user, write: { path, text }, killInWrite: 0 })
      expect([FIRST, text]).not.toContain(readFileSync(path, "utf8"))
      return { root, folder, path }
    }

    it.each([
      ["shorter", "EGGS\nMILK\n"],
      ["longer", "BREAD\nEGGS\nMILK\nTEA\n".repeat(3)],
    ])("puts it back from a %s one, also when killed in that", async (_, text) => {
      const { root, folder, path } = await halfWritten(text)
      const wasKilled = await host({ root, user, killInWrite: 0 })
      await host({ root, user })
      expect([textsIn(folder), statSync(path).uid, wasKilled]).toEqual([
        { "list.txt": FIRST },
        member,
        true,
      ])
    })

    it("puts it beside what the member has written since", async () => {
      const { root, folder, path } = await halfWritten("EGGS\nMILK\n")
      appendFileSync(path, "jam\n")
      await host({ root, user })
      expect(textsIn(folder)).toEqual({
        "list.txt": "EGGS\neggs\nbread\njam\n",
        "list (recovered).txt": FIRST,
      })
    })
  },
)

asEachUser(() => {
  it("lands all or nothing when killed in a landing, in its recovery and in an undo", async () => {
    const kills = fc.tuple(fc.nat(40), fc.nat(12), fc.nat(30))
    let halfDone = 0
    for (const [generated, [inLanding, inRecovery, inUndo]] of fc.sample(
      fc.tuple(scripts, fc.noBias(kills)),
      { seed: SEED, numRuns: RUNS },
    )) {
      const root = temporaryFolder()
      const [folder, direct] = [join(root, "home/house"), join(root, "direct")]
      const script = generated + ALWAYS
      for (const path of [folder, direct]) writeTree(path, SAMPLE_FILES)
      const options = { cwd: direct, env: { PATH: SYSTEM_PATH } }
      spawnSync("bash", ["-c", script.replaceAll("/tmp/t", `${root}/t`)], options)
      const first = readTree(folder)

      if (await host({ root, script, killAtCall: inLanding })) {
        if (JSON.stringify(readTree(folder)) !== JSON.stringify(first)) halfDone++
        if (await host({ root, killAtCall: inRecovery })) await host({ root })
        if (!("/made" in readTree(folder))) {
          expect(readTree(folder), script).toEqual(first)
          await host({ root, script })
        }
      }
      expect(readTree(folder, isChosenTime), script).toEqual(readTree(direct, isChosenTime))

      const landed = readTree(folder)
      if (await host({ root, undo: true, killAtCall: inUndo })) {
        await host({ root })
        expect([landed, first], script).toContainEqual(readTree(folder))
        await host({ root, undo: true })
      }
      expect(readTree(folder), script).toEqual(first)
    }
    expect(halfDone).toBeGreaterThan(0)
  }, 600_000)

  it("loses nothing that the owner made between a crash and the next start", async () => {
    const root = temporaryFolder()
    const folder = join(root, "home/house")
    writeTree(folder, { a: "apples", b: "bread" })
    // Killed ever later, until it has put one of the two aside.
    for (let killAtCall = 1; readdirSync(folder).length === 2; killAtCall++) {
      await host({ root, script: "rm a b", killAtCall })
    }
    writeTree(folder, { b: "mine" })
    await host({ root })
    expect(textsIn(folder)).toEqual({ a: "apples", b: "mine", "b (recovered)": "bread" })
  })

  it.each([
    ["the state folder's disk", true],
    ["another disk", false],
  ])(
    "lands all or nothing as %s fills, and then drops no only copy",
    async (_, holdsState) => {
      const top = temporaryFolder()
      const disk = join(top, "disk")
      mkdirSync(disk)
      const sample = fc.sample(fc.tuple(scripts, fc.noBias(fc.nat(24))), {
        seed: SEED,
        numRuns: RUNS,
      })
      const fullDisk = {
        scripts: sample.map(([script]) => script + ALWAYS),
        calls: [0, ...sample.slice(1).map(([, call]) => call)],
        disk,
        folder: join(disk, "files"),
      }
      const orders: Orders = { root: holdsState ? disk : top, fullDisk }
      const onSmallDisk = 'mount -t tmpfs -o size=16m,nr_inodes=600 small "$0" && exec "$@"'
      const { stdout } = await promisify(execFile)("unshare", [
        ...["-Urm", "sh", "-c", onSmallDisk, disk],
        ...[process.execPath, program, JSON.stringify(orders)],
      ])
      const { outcomes, expiry } = JSON.parse(stdout) as {
        outcomes: FullDiskOutcome[]
        expiry: unknown
      }
      for (const { error, isAsBefore, isUndone = true } of outcomes) {
        expect([error, isUndone]).toEqual([
          isAsBefore ? expect.stringMatching(/^Nothing was changed.*full/) : null,
          true,
        ])
      }
      expect(outcomes.some(({ error }) => error)).toBe(true)
      expect(expiry).toEqual({
        keptWithRoom: { files: 3, bytes: 3 * 2 ** 20, expiredEarlyAt: null },
        kept: { files: 2, bytes: 2 * 2 ** 20, expiredEarlyAt: expect.any(String) },
        names: ["deleted", "rewritten"],
        told: ["agent"],
      })
    },
    600_000,
  )

  it("takes a running command with it when it is killed", async () => {
    const root = temporaryFolder()
    const mark = `601.${process.pid}`
    const orders: Orders = { root, script: `setsid sleep ${mark} & echo running; wait` }
    const child = spawn(process.execPath, [program, JSON.stringify(orders)])
    await once(child.stdout, "data")
    expect(processesWith(mark).length).toBeGreaterThan(2)
    child.kill("SIGKILL")
    await vi.waitFor(() => expect(processesWith(mark)).toEqual([]), 20_000)
  })
})
