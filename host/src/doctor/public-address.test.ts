import { once } from "node:events"
import { createServer, request as forward } from "node:http"
import { connect } from "node:net"
import { expect, onTestFinished, test } from "vitest"
import { Site } from "../../../relay/src/testing/site.test-support"
import { tryAsPhone } from "./public-address"

/** A reverse proxy in front of a real relay, with the mistakes that real ones are set up with. */
async function proxied({ sockets = true, bodyLimit = Infinity }) {
  const { port } = new URL((await Site.open("sqlite")).url)
  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request
    if (Number(headers["content-length"]) > bodyLimit) return response.writeHead(413).end()
    const { upgrade, connection, ...passed } = headers
    const onward = forward({ host: "127.0.0.1", port, method, path, headers: passed }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    )
    request.pipe(onward.on("error", () => {}))
  })
  if (sockets) {
    proxy.on("upgrade", ({ url, headers }, near) => {
      const far = connect(Number(port), "127.0.0.1")
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
      far.write(`GET ${url} HTTP/1.1\r\n${lines.join("")}\r\n`)
      near
        .on("error", () => {})
        .pipe(far.on("error", () => {}))
        .pipe(near)
    })
  }
  await once(proxy.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void proxy.close())
  return tryAsPhone({ url: `http://127.0.0.1:${proxy.address().port}`, authority: null })
}

test("an address that passes everything on is found well", async () => {
  expect(await proxied({})).toEqual({ message: expect.stringContaining("large uploads") })
})

test.each([
  [{ sockets: false }, /does not pass WebSockets on/],
  [{ bodyLimit: 2 ** 20 }, /does not take an upload of 8 MB \(413\)/],
])("a proxy with %j is named as the cause", async (mistake, cause) => {
  await expect(proxied(mistake)).rejects.toThrow(cause)
})

test("a public address without TLS is refused untried", async () => {
  const plain = tryAsPhone({ url: "http://reins.example.com", authority: null })
  await expect(plain).rejects.toThrow("not encrypted")
})
