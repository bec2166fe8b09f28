import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, it, onTestFinished } from "vitest"
import { copyDatabase, openDatabase, scrub, tryLock, writePrivateFile } from "."

const FIRST = "create table notes (owner text, body text)"
const SECOND = "alter table notes add seen integer default 0"

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), "reins-disk-"))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const files = () => readdirSync(folder).map((name) => join(folder, name))
  return { path: join(folder, "test.db"), files }
}

it("gives a lock to one holder at a time", () => {
  const { path } = scratch()
  const release = tryLock(path)
  expect(tryLock(path)).toBeNull()
  release?.()
  expect(tryLock(path)).toBeTypeOf("function")
})

it("runs only the migrations that are due, all or none", () => {
  const { path } = scratch()
  openDatabase(path, { migrations: [FIRST] })
    .exec("insert into notes values ('a', 'b')")
    .close()
  expect(() => openDatabase(path, { migrations: [FIRST, SECOND, "nonsense"] })).toThrow(path)
  const database = openDatabase(path, { migrations: [FIRST, () => SECOND] })
  expect(database.prepare("select * from notes").all()).toEqual([
    { owner: "a", body: "b", seen: 0 },
  ])
  database.close()

  const before = readFileSync(path)
  expect(() => openDatabase(path, { migrations: [FIRST] })).toThrow("format 2, from a newer Reins")
  expect(readFileSync(path).equals(before)).toBe(true)
})

it("copies a database that is in use, and keeps every file private", () => {
  const { path, files } = scratch()
  const database = openDatabase(path, { migrations: [FIRST] })
  database.exec("insert into notes values ('a', 'stays'), ('b', 'goes')")
  copyDatabase(path, `${path}.copy`, "delete from notes where owner = 'b'")
  writePrivateFile(`${path}.key`, "secret")
  expect(new Sqlite(`${path}.copy`).prepare("select body from notes").pluck().all()).toEqual([
    "stays",
  ])
  expect(() => copyDatabase(path, `${path}.copy`)).toThrow("already exists")
  expect(new Set(files().map((file) => statSync(file).mode & 0o777))).toEqual(new Set([0o600]))
  database.close()
})

it.each([1000, 150_000])(
  "scrubs deleted rows from among %i, in a file of the first release",
  (rows) => {
    const { path, files } = scratch()
    const old = new Sqlite(path).exec(
      `pragma journal_mode = wal; ${FIRST}; pragma user_version = 1`,
    )
    old.exec(`
    with recursive n(i) as (select 1 union all select i + 1 from n where i < ${rows})
    insert into notes
    select iif(i / 50 % 3, 'stays', 'goes'), replace(hex(zeroblob(10 + i * 37 % 50)), '0', iif(i / 50 % 3, 'plain', 'SECRET'))
    from n`)
    old.close()
    const before = statSync(path).size

    const database = openDatabase(path, { migrations: [FIRST] })
    database.exec("delete from notes where owner = 'goes'")
    while (!scrub(database));
    expect(files().filter((file) => readFileSync(file).includes("SECRET"))).toEqual([])
    expect(statSync(path).size).toBeLessThan(before * 0.9)
    database.close()
  },
)
