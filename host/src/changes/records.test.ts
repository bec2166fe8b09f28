import { copyFileSync } from "node:fs"
import { join } from "node:path"
import { systemClock } from "@reins/protocol"
import Sqlite from "better-sqlite3"
import { expect, it } from "vitest"
import { temporaryFolder } from "../sandbox/fixtures.test-support"
import { ChangeStore } from "."
import { linesOf } from "./tree.test-support"

it("opens the first format whole", async () => {
  const stateFolder = temporaryFolder()
  copyFileSync(join(import.meta.dirname, "fixtures/format-1.db"), join(stateFolder, "changes.db"))
  const changes = new ChangeStore({ stateFolder, clock: systemClock })
  const { list } = await changes.landed("agent", { runId: "run" })
  expect(linesOf(list, "/home/owner/house")).toEqual(["deleted b (replaced)", "moved a > b"])
  expect(changes.kept("agent")).toEqual({
    files: 1,
    bytes: 5,
    expiredEarlyAt: "2027-01-01T00:00:00.000Z",
  })
  expect(await changes.hasLanded("agent", "/home/owner/house/b")).toBe(true)
  await changes.close()
  const migrated = new Sqlite(join(stateFolder, "changes.db"))
  expect(migrated.prepare("SELECT path, size FROM kept").all()).toContainEqual({
    path: "/home/owner/house/b",
    size: 5,
  })
  migrated.close()
})
