import { homedir } from "node:os"
import { join } from "node:path"
import { expect, test } from "vitest"
import { reinsHome } from "./home"

test("REINS_HOME may start with a ~ that no shell has expanded", () => {
  expect(reinsHome({ REINS_HOME: "~/state" })).toBe(join(homedir(), "state"))
})
