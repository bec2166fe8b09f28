import { once } from "node:events"
import { createServer } from "node:net"
import { expect, onTestFinished, test, vi } from "vitest"
import { scratchFolder } from "../store/scratch.test-support"
import { daemonStatus, socketPath } from "./client"

test("asking a suspended daemon for its status ends, and says what to do", async () => {
  const home = scratchFolder()
  const silent = createServer().listen(socketPath(home))
  await once(silent, "listening")
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] })
  onTestFinished(() => {
    vi.useRealTimers()
    silent.close()
  })

  const status = daemonStatus(home)
  const [socket] = await once(silent, "connection")
  await once(socket, "data")
  vi.advanceTimersByTime(10_000)
  await expect(status).rejects.toThrow(/does not answer.*fg/)
})
