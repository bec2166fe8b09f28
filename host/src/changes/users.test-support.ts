import { chownSync, readdirSync, rmSync, statSync } from "node:fs"
import { dirname, join } from "node:path"
import Sqlite from "better-sqlite3"
import { afterAll, beforeAll, describe } from "vitest"
import { newFolder, shareNode } from "./tree.test-support"

export const NOBODY_IN_PARTICULAR = 54_321

const othersMayEnter = (path: string): boolean =>
  (statSync(path).mode & 0o001) > 0 && (path === "/" || othersMayEnter(dirname(path)))

/** So that the test file can still remove the folder once it is that user. */
export function giveToOrdinaryUser(folder: string): void {
  if (process.getuid!() !== 0) return
  for (const name of ["", ...readdirSync(folder, { recursive: true, encoding: "utf8" })]) {
    chownSync(join(folder, name), NOBODY_IN_PARTICULAR, NOBODY_IN_PARTICULAR)
  }
}

/**
 * Runs the cases, and under root runs them again as an ordinary user. The test file's process stays
 * that user, so call it once in a file, and last.
 */
export function asEachUser(cases: () => void): void {
  if (process.getuid!() !== 0) return void describe("as an ordinary user", cases)
  describe("as root", cases)
  describe("as an ordinary user", () => {
    let home: string
    beforeAll(() => {
      home = newFolder()
      if (!othersMayEnter(process.execPath)) process.execPath = shareNode(home)
      giveToOrdinaryUser(home)
      // Its native half is loaded while the project can still be read.
      new Sqlite(":memory:").close()
      process.chdir("/")
      process.setgroups!([])
      process.setgid!(NOBODY_IN_PARTICULAR)
      process.setuid!(NOBODY_IN_PARTICULAR)
    })
    afterAll(() => rmSync(home, { recursive: true }))
    cases()
  })
}
