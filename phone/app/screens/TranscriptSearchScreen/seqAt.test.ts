import { isoTime } from "@reins/protocol"
import { aStep } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { seqAt } from "./seqAt"

test.each([
  [0.5, 1],
  [1, 1],
  [41_234.5, 41_234],
  [99_999.5, 99_999],
  [200_000, 100_000],
])("second %d is found at step %d, in a few calls", async (second, seq) => {
  await standIn.signIn()
  const route = jest.fn(({ cursor = 100_001 }) => ({
    items: [aStep(cursor - 1, { at: isoTime((cursor - 1) * 1000) })],
    next: null,
  }))
  standIn.routes["GET /agents/a1/steps"] = route
  expect(await seqAt("a1", isoTime(second * 1000))).toBe(seq)
  expect(route.mock.calls.length).toBeLessThan(20)
})
