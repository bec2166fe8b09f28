import { EventEmitter, once } from "node:events"
import { expect, onTestFinished, test, vi } from "vitest"
import { builtInAgent } from "./built-in.test-support"

// In a file of its own, so that the HTTP client's one timer is made on the fake clock.
test("a model that is silent for twenty minutes is waited for, and shown as thinking", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] })
  onTestFinished(() => void vi.useRealTimers())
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
