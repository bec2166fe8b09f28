import { once } from "node:events"
import { Client } from "@modelcontextprotocol/sdk/client/index.js"
import { StreamableHTTPClientTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js"
import { expect, onTestFinished, test, vi } from "vitest"
import { startToolServer } from "./tool-server"

async function serve() {
  const started: AbortSignal[] = []
  const run = async (_input, signal) => {
    started.push(signal)
    await once(signal, "abort")
    return { outcome: "returned", text: "" } as const
  }
  const server = await startToolServer(
    [{ name: "wait", description: "", inputSchema: {}, run }],
    "",
  )
  onTestFinished(server.close)
  const connect = async (headers = server.headers) => {
    const client = new Client({ name: "test", version: "1" })
    const options = { requestInit: { headers } }
    await client.connect(new StreamableHTTPClientTransport(new URL(server.url), options))
    onTestFinished(() => client.close())
    return client
  }
  return { server, started, connect }
}

test("a waiting call reports progress, and ends when its caller hangs up", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] })
  onTestFinished(() => void vi.useRealTimers())
  const { started, connect } = await serve()
  const client = await connect()
  const onprogress = vi.fn()
  client.callTool({ name: "wait" }, undefined, { onprogress }).catch(() => {})
  await vi.waitUntil(() => started.length === 1, 30_000)

  vi.advanceTimersByTime(10 * 60_000)
  await vi.waitUntil(() => onprogress.mock.calls.length >= 40, 30_000)
  expect(started[0].aborted).toBe(false)
  await client.close()
  await vi.waitUntil(() => started[0].aborted, 30_000)
})

test("another run's token is refused", async () => {
  const [mine, other] = [await serve(), await serve()]
  await expect(mine.connect(other.server.headers)).rejects.toMatchObject({ code: 403 })
})
