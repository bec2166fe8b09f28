import { join } from "node:path"
import { setFlagsFromString } from "node:v8"
import { runInNewContext } from "node:vm"
import { expect, it, onTestFinished } from "vitest"
import { AGENT } from "../sandbox/computer.test-support"
import { computerWith } from "../sandbox/fixtures.test-support"
import { MOST_EDITS } from "./most-edits"

const FILES = 10_000
/** What a heap of 256 MB has left beside the daemon itself. */
const ROOM_BYTES = 220 * 2 ** 20

setFlagsFromString("--expose-gc")
const collect = runInNewContext("gc") as () => void
const heapInUse = () => (collect(), process.memoryUsage().heapUsed)

it("takes so little memory for each file that the largest delete can be undone in 256 MB", async () => {
  const files = Array.from({ length: FILES }, (_, n) => [`old/${n % 10}/${n}.jpg`, ""] as const)
  const { changes, land, folder } = await computerWith(Object.fromEntries(files), {
    withoutSandbox: true,
  })
  const first = heapInUse()
  let most = first
  const look = () => void (most = Math.max(most, heapInUse()))
  const looking = setTimeout(() => (look(), looking.refresh()), 150)
  onTestFinished(() => clearTimeout(looking))

  const call = await changes.holdDeletes([join(folder, "old")]).then(land)
  const { held } = await changes.planUndo(AGENT, call)
  await held.land({ agentId: AGENT, callId: "undo" })
  look()
  expect(held.summary.counts.created).toBe(FILES)
  expect((most - first) / FILES).toBeLessThan(ROOM_BYTES / MOST_EDITS)
})
