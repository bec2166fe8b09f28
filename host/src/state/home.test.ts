import { chmodSync, statSync } from "node:fs"
import { homedir } from "node:os"
import { join } from "node:path"
import { expect, test } from "vitest"
import { scratchFolder } from "../store/scratch.test-support"
import { ensurePrivateFolder, reinsHome } from "./home"

test("REINS_HOME may start with a ~ that no shell has expanded", () => {
  expect(reinsHome({ REINS_HOME: "~/state" })).toBe(join(homedir(), "state"))
})

test("a folder that everyone shares is refused, not locked", () => {
  const shared = scratchFolder()
  chmodSync(shared, 0o1777)
  expect(() => ensurePrivateFolder(shared)).toThrow("a folder of its own")
  expect(statSync(shared).mode & 0o7777).toBe(0o1777)
})
