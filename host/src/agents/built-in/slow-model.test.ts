import { EventEmitter, once } from "node:events"
import { setImmediate } from "node:timers/promises"
import { beforeAll, expect, onTestFinished, test, vi } from "vitest"
import { builtInAgent } from "./built-in.test-support"
import { startMockModel } from "./mock-model.test-support"
import { tryModel } from "./try-model"

// In a file of its own, so that the HTTP client's one timer is made on the fake clock.
beforeAll(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] })
  return () => void vi.useRealTimers()
})

test("a model that is silent for twenty minutes is waited for, and shown as thinking", async () => {
  const server = new EventEmitter()
  const { run, requests, work } = await builtInAgent(() => {
    server.emit("asked")
    return { silence: once(server, "ready"), text: "At last." }
  })
  const ended = work("Task")
  await once(server, "asked")
  vi.advanceTimersByTime(20 * 60_000)
  expect(run.activities.at(-1)).toBe("Thinking for 20 min")
  server.emit("ready")
  expect([await ended, requests.length]).toEqual(["At last.", 1])
})

test("setup gives up on five minutes of silence, and not on a model that is still writing", async () => {
  const server = new EventEmitter()
  const calls = [{ name: "read_file", input: { path: "shopping.txt" } }]
  const model = await startMockModel((_, nth) => {
    server.emit("asked")
    const ready = once(server, "ready")
    return nth ? { delta: { reasoning_content: "Hm" }, hold: ready, calls } : { silence: ready }
  })
  onTestFinished(model.close)
  const address = { endpoint: model.url, model: "slow" }

  const silent = tryModel(address)
  await once(server, "asked")
  vi.advanceTimersByTime(5 * 60_000)
  expect(await silent).toEqual({ ok: false, message: "slow did not answer in 5 minutes." })

  const [set, clear] = [vi.spyOn(globalThis, "setTimeout"), vi.spyOn(globalThis, "clearTimeout")]
  const writing = tryModel(address)
  const patience: unknown = set.mock.results[0]!.value
  // Nothing else shows that the first words have arrived.
  while (!clear.mock.calls.some(([timer]) => timer === patience)) await setImmediate()
  vi.advanceTimersByTime(20 * 60_000)
  server.emit("ready")
  expect(await writing).toEqual({ ok: true, message: "slow can call tools." })
})
