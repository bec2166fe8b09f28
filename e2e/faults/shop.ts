import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"

/** A site on this computer that keeps all that it is sent. */
export async function startShop() {
  const bodies: string[] = []
  const server = createServer((request, response) => {
    const keep = (body: string) => response.end(`Thank you for number ${bodies.push(body)}`)
    text(request).then(keep, () => response.destroy())
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const place = `127.0.0.1:${(server.address() as AddressInfo).port}`
  return { bodies, place, url: `http://${place}`, close: () => void server.close() }
}
