import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, it } from "vitest"
import { temporaryFolder } from "../sandbox/fixtures.test-support"
import { digestOf, sameContent } from "./content"
import { entryAt } from "./entry"

it("tells large files apart by their last byte, also when several are read at once", async () => {
  const folder = temporaryFolder()
  const [a, copy, other] = ["1", "1", "2"].map((last, n) => {
    writeFileSync(join(folder, String(n)), last.padStart(3_000_001, "0"))
    return join(folder, String(n))
  }) as [string, string, string]
  const entry = entryAt(a)!
  const compared = [copy, other].map((path) => sameContent(a, path, entry))
  const digests = await Promise.all([a, copy, other].map((path) => digestOf(path, entry)))
  expect(await Promise.all(compared)).toEqual([true, false])
  expect(digests.map((digest) => digest === digests[0])).toEqual([true, true, false])
})
