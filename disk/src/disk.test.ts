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

/** A file as the first release made it, from which three owners' rows are then deleted. */
function withDeletedRows() {
  const { path, files } = scratch()
  const old = new Sqlite(path).exec(`pragma journal_mode = wal; ${FIRST}; pragma user_version = 1`)
  old.exec(`
    with recursive n(i, random) as (
      select 1, 1 union all select i + 1, random * 48271 % 2147483647 from n where i < 9000)
    insert into notes
    select random % 4,
      replace(hex(zeroblob(10 + random / 4 % 60)), '0', iif(random % 4, 'SECRET', 'plain'))
    from n`)
  old.close()
  const before = statSync(path).size
  const database = openDatabase(path, { migrations: [FIRST] })
  for (const owner of [1, 2, 3]) database.exec(`delete from notes where owner = ${owner}`)
  const leaking = () => files().filter((file) => readFileSync(file).includes("SECRET"))
  return { path, database, leaking, shrunk: () => statSync(path).size < before * 0.75 }
}

it("scrubs deleted rows out of the files, and gives their space back", () => {
  const { database, leaking, shrunk } = withDeletedRows()
  expect(scrub(database)).toBe(true)
  expect([leaking(), shrunk()]).toEqual([[], true])
  database.close()
})

it("is not done while another process still reads the deleted rows", () => {
  const { path, database } = withDeletedRows()
  const backup = new Sqlite(path, { readonly: true }).exec("begin; select count(*) from notes")
  expect(scrub(database)).toBe(false)
  backup.close()
  expect(scrub(database)).toBe(true)
  database.close()
})

it("shrinks a large file in pieces, and clears its last scraps when it is next opened", () => {
  const { path, database, leaking, shrunk } = withDeletedRows()
  while (!scrub(database, 0));
  expect(shrunk()).toBe(true)
  database.close()
  expect(leaking()).toEqual([path])
  const again = openDatabase(path, { migrations: [FIRST] })
  expect(leaking()).toEqual([])
  again.close()
})
