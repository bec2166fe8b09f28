import * as fs from "node:fs"
import { createRequire } from "node:module"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, it, onTestFinished } from "vitest"
import which from "which"
import { AGENT } from "../sandbox/computer.test-support"
import { computerWith, temporaryFolder } from "../sandbox/fixtures.test-support"
import { ACL, attributesOf, DEFAULT_ACL, setAttributes } from "./attributes"
import { writersByLsof } from "./open-files"
import { readTree, writeTree } from "./tree.test-support"
import { StaleChanges } from "./types"

const read = (...path: string[]) => fs.readFileSync(join(...path), "utf8")
const library = (name: string) => `require("${createRequire(import.meta.url).resolve(name)}")`
const node = (code: string) => `${process.execPath} -e '${code}'`
const sql = (statement: string) =>
  node(`${library("better-sqlite3")}("home.db").exec(process.argv[1]).close()`) + ` "${statement}"`

function openedFor(path: string, flags: string): number {
  const file = fs.openSync(path, flags)
  onTestFinished(() => fs.closeSync(file))
  return file
}

function household(folder: string) {
  const database = new Sqlite(join(folder, "home.db"))
  database.pragma("journal_mode = WAL")
  onTestFinished(() => void database.close())
  return database.exec(
    "CREATE TABLE IF NOT EXISTS notes (text); INSERT INTO notes VALUES ('owner')",
  )
}
const rowsIn = (database: Sqlite.Database) =>
  database.prepare("SELECT text FROM notes").pluck().all()

it("takes reading an open database for no change, and refuses to write it", async () => {
  const { run, land, folder } = await computerWith()
  const program = household(folder)
  const reading = await run(sql("SELECT * FROM notes"))
  expect([reading.exitCode, reading.lines]).toEqual([0, []])

  const writing = await run(sql("INSERT INTO notes VALUES ('agent')"))
  expect(writing.lines).toEqual(["changed home.db"])
  program.exec("INSERT INTO notes VALUES ('later')")
  await expect(land(writing.held)).rejects.toThrow(/the program \S+.* has .*home\.db open/)
  program.close()
  expect(rowsIn(household(folder))).toEqual(["owner", "later", "owner"])
})

it("lands rows in a closed database, and does not undo them under a program", async () => {
  const { runAndLand, undo, folder } = await computerWith()
  household(folder).close()
  const call = await runAndLand(sql("INSERT INTO notes VALUES ('agent')"))
  expect(call.held.list).toMatchObject([{ kind: "changed" }])
  expect(call.held.summary.rewritten).toBeUndefined()
  const program = household(folder)
  expect(await undo(call)).toMatchObject({ lines: [], left: [expect.stringContaining("home.db")] })
  expect(rowsIn(program)).toEqual(["owner", "agent", "owner"])
})

it("appends in place under a logger, and takes no open file away", async () => {
  const { run, runAndLand, land, undo, folder } = await computerWith({
    "meter.csv": "1\n",
    doc: "x",
  })
  const logger = openedFor(join(folder, "meter.csv"), "a")
  openedFor(join(folder, "doc"), "r+")
  const call = await runAndLand("echo 2 >> meter.csv")
  expect((await undo(call)).left).toEqual([
    expect.stringMatching(/^meter.csv: The program .* has it open/),
  ])
  fs.writeSync(logger, "3\n")
  expect(read(folder, "meter.csv")).toBe("1\n2\n3\n")

  const first = readTree(folder)
  for (const script of [
    "rm meter.csv",
    "mv meter.csv old",
    "sed -i s/1/0/ meter.csv",
    "echo y >> doc",
  ]) {
    await expect(land((await run(`${script}; touch new`)).held)).rejects.toThrow("open for writing")
  }
  expect(readTree(folder)).toEqual(first)
})

it.runIf(which.sync("lsof", { nothrow: true }))("finds writers as it does on macOS", async () => {
  const folder = temporaryFolder()
  writeTree(folder, { written: "", read: "" })
  const paths = [join(folder, "written"), join(folder, "read")] as const
  openedFor(paths[0], "a")
  openedFor(paths[1], "r")
  expect([...(await writersByLsof([...paths])).keys()]).toEqual([paths[0]])
})

it("deletes no folder that was moved in while the command ran", async () => {
  const { run, land, folder, home } = await computerWith({ "old/a": "a" })
  writeTree(home, { "holiday/photo": "photo" })
  const { held } = await run(`rm -r old; echo go; until test -s ${home}/go; do sleep .05; done`, {
    onOutput() {
      setTimeout(() => {
        fs.renameSync(join(home, "holiday"), join(folder, "old/holiday"))
        writeTree(home, { go: "go" })
      }, 20)
    },
  })
  await expect(land(held)).rejects.toThrow(StaleChanges)
})

it("changes all names of a hard-linked file, and says where it cannot", async () => {
  const { run, weigh, land, undo, folder, home } = await computerWith({
    a: "1\n",
    b: "1\n",
    "x/": "",
  })
  fs.linkSync(join(folder, "a"), join(folder, "x/a"))
  fs.linkSync(join(folder, "b"), join(home, "outside"))
  const { held, lines, notes } = await weigh((await run("echo 2 >> a; echo 2 >> b")).held)
  expect([lines, notes]).toEqual([
    ["changed a", "changed b", "changed x/a"],
    [expect.stringContaining(`${folder}/b`)],
  ])
  const call = await land(held)
  const state = () => [
    read(folder, "x/a"),
    fs.statSync(join(folder, "a")).nlink,
    read(home, "outside"),
  ]
  expect(state()).toEqual(["1\n2\n", 2, "1\n"])
  await undo(call)
  expect(state()).toEqual(["1\n", 2, "1\n"])
})

/** An ACL for the owner and one named user, and closed to the group. */
function aclFor(permissions: number): string {
  const entries = [
    [1, permissions],
    [2, permissions, process.getuid!()],
    [4, 0],
    [16, permissions],
    [32, 0],
  ]
  const bytes = Buffer.alloc(4 + 8 * entries.length)
  bytes.writeUInt32LE(2)
  entries.forEach(([tag, allowed, id = 0xffffffff], n) => {
    bytes.writeUInt32LE(tag! + (allowed! << 16), 4 + 8 * n)
    bytes.writeUInt32LE(id, 8 + 8 * n)
  })
  return bytes.toString("base64")
}

it("keeps ACLs and tags, lands a new tag, and gives new files what their folder passes on", async () => {
  const { runAndLand, land, undo, changes, folder } = await computerWith({ a: "1\n", b: "1\n" })
  const at = (name: string) => join(folder, name)
  const own = { [ACL]: aclFor(6), "user.tag": btoa("tax") }
  setAttributes(at("a"), own)
  setAttributes(folder, { [DEFAULT_ACL]: aclFor(7) })
  const group = process.getuid!() === 0 ? 4321 : process.getgid!()
  fs.chownSync(folder, -1, group)
  fs.chmodSync(folder, 0o2770)
  fs.mkdirSync(at("direct"))
  fs.writeFileSync(at("direct/file"), "")

  await land(await changes.holdWrite(at("a"), "1\n2\n"))
  await runAndLand("sed -i s/2/3/ a; mkdir new; echo > new/file")
  await land(await changes.holdWrite(at("tool/file"), "x"))
  const factsOf = (name: string) => [
    attributesOf(at(name)),
    fs.statSync(at(name)).mode,
    fs.statSync(at(name)).gid,
  ]
  expect(attributesOf(at("a"))).toEqual(own)
  for (const name of ["new", "tool"]) {
    expect([factsOf(name), factsOf(`${name}/file`)]).toEqual([
      factsOf("direct"),
      factsOf("direct/file"),
    ])
  }

  const tagging = await runAndLand(
    node(`${library("@napi-rs/xattr")}.setAttributeSync("b", "user.tag", "paid")`),
  )
  expect([tagging.lines, attributesOf(at("b"))]).toEqual([
    ["changed b (tags)"],
    { "user.tag": btoa("paid") },
  ])
  const undone = await undo(tagging)
  expect(attributesOf(at("b"))).toEqual({})
  await undo(undone)
  expect(attributesOf(at("b"))).toEqual({ "user.tag": btoa("paid") })
})

it.runIf(process.getuid!() === 0)(
  "writes another member's file in place, and undoes that",
  async () => {
    const root = temporaryFolder()
    const [self, other] = [54_321, 54_322]
    writeTree(join(root, "home/house"), { list: "milk\neggs\n" })
    for (const name of ["", "home", "home/house"]) fs.chownSync(join(root, name), self, self)
    const list = join(root, "home/house/list")
    fs.chownSync(list, other, self)
    fs.chmodSync(list, 0o664)
    process.setegid!(self)
    process.seteuid!(self)
    try {
      const { changes, land, undo } = await computerWith({}, { root, withoutSandbox: true })
      const calls = []
      for (const text of ["eggs\nmilk\n", "eggs\nmilk\ntea\n"])
        calls.push(await land(await changes.holdWrite(list, text)))
      expect([read(list), fs.statSync(list).uid]).toEqual(["eggs\nmilk\ntea\n", other])
      for (const call of calls.toReversed()) expect((await undo(call)).left).toEqual([])
      expect([read(list), fs.statSync(list).uid, changes.kept(AGENT).files > 0]).toEqual([
        "milk\neggs\n",
        other,
        true,
      ])
    } finally {
      process.seteuid!(0)
      process.setegid!(0)
    }
  },
)
