import { once } from "node:events"
import { DURATIONS } from "@reins/protocol"
import { expect, it, onTestFinished } from "vitest"
import WebSocket, { WebSocketServer } from "ws"
import { Wire } from "./wire"

async function connect(options) {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 })
  await once(server, "listening")
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, options)
  const [[socket]] = await Promise.all([once(server, "connection"), once(client, "open")])
  onTestFinished(() => {
    client.terminate()
    server.close()
  })
  return { wire: new Wire(socket), client }
}

it("keeps a quiet client that answers pings", async () => {
  const { wire } = await connect()
  for (let round = 0; round < 5; round++) {
    wire.checkPulse(DURATIONS.heartbeat + 1)
    await once(wire.socket, "pong")
  }
  expect(wire.open).toBe(true)
})

it("drops a link that has been silent too long, unless the relay was not reading it", async () => {
  const { wire, client } = await connect({ autoPong: false })
  wire.socket.pause()
  wire.checkPulse(DURATIONS.silence)
  wire.socket.resume()
  wire.checkPulse(DURATIONS.silence - 1)
  expect(wire.open).toBe(true)
  wire.checkPulse(1)
  await once(client, "close")
})

it("drops a client that lets a great many small messages queue", async () => {
  const { wire, client } = await connect()
  client.pause()
  while (wire.socket.bufferedAmount === 0) wire.send("x".repeat(65_536))
  for (let count = 0; count <= 10_000; count++) wire.send("{}")
  expect(wire.open).toBe(false)
})
