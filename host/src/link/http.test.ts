import { once } from "node:events"
import { createServer, type AddressInfo, type Socket } from "node:net"
import { expect, it, onTestFinished } from "vitest"
import { sendHttp } from "./http"

async function serverThat(serve: (socket: Socket) => void) {
  const server = createServer(serve).listen(0, "127.0.0.1")
  await once(server, "listening")
  onTestFinished(() => void server.close())
  return new URL(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`)
}

// It has to be this file's first request.
it("fails when the server hangs up at once", async () => {
  const url = await serverThat((socket) => socket.destroy())
  await expect(sendHttp(url)).rejects.toThrow(/hung up|closed|ECONNRESET|EPIPE/)
})

it("can be aborted while it is still looking for the server", async () => {
  const stop = new AbortController()
  const lookup = () => setImmediate(() => stop.abort(new Error("Stopped")))
  const sent = sendHttp(new URL("http://slow.invalid"), {
    connect: { lookup },
    signal: stop.signal,
  })
  await expect(sent).rejects.toThrow("Stopped")
})

it("gives a redirect back unfollowed", async () => {
  const answer = "HTTP/1.1 302 Found\r\nlocation: /elsewhere\r\ncontent-length: 2\r\n\r\nno"
  const url = await serverThat((socket) => socket.once("data", () => socket.end(answer)))
  const { statusCode, body } = await sendHttp(url)
  expect([statusCode, await body.text()]).toEqual([302, "no"])
})
