import { join } from "node:path"
import { expect, it, vi } from "vitest"
import { computerWith } from "../sandbox/fixtures.test-support"

// A tree of the real size takes minutes.
vi.mock("./most-edits", () => ({ MOST_EDITS: 250 }))

it("counts a moved file once against the limit on changes", async () => {
  const photos = Array.from(
    { length: 126 },
    (_, n) => [`Photos/${n % 3}/${n}.jpg`, `${n}`] as const,
  )
  const { run, changes, folder } = await computerWith(Object.fromEntries(photos))
  const plain = await changes.holdMoves([{ from: join(folder, "Photos"), to: join(folder, "Old") }])
  const { held } = await run("mv Photos Old")
  expect([plain.summary.counts.moved, held.summary.counts.moved]).toEqual([126, 126])
  await held.discard()

  const copied = await run("cp -r Photos A; cp -r Photos B")
  expect([copied.tooLarge, copied.lines]).toEqual(["It changed more than 250 files", []])
})
