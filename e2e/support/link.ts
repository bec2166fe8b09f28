import { once } from "node:events"
import { connect, createServer, type AddressInfo, type Socket } from "node:net"

/** A loopback TCP proxy in front of the relay, which a test can break. */
export class Link {
  url = ""
  private state: "up" | "cut" | "stalled" = "up"
  private readonly pairs = new Set<{ near: Socket; far: Socket }>()
  private readonly server = createServer({ allowHalfOpen: true, noDelay: true }, (near) =>
    this.join(near),
  )

  private constructor(private readonly relayPort: () => number) {}

  static async open(relayPort: () => number) {
    const link = new Link(relayPort)
    await once(link.server.listen(0, "127.0.0.1"), "listening")
    link.url = `http://127.0.0.1:${(link.server.address() as AddressInfo).port}`
    return link
  }

  /** Drops every connection and refuses new ones. */
  cut() {
    this.state = "cut"
    for (const { near, far } of this.pairs) for (const socket of [near, far]) socket.destroy()
  }

  /** Holds all bytes, with both ends still believing the link is up. */
  stall(direction: "both" | "toRelay" | "fromRelay" = "both") {
    this.state = "stalled"
    for (const { near, far } of this.pairs) {
      if (direction !== "fromRelay") near.pause()
      if (direction !== "toRelay") far.pause()
    }
  }

  /** Ends one direction of every open connection. */
  halfClose(direction: "toRelay" | "fromRelay") {
    for (const { near, far } of this.pairs) (direction === "toRelay" ? far : near).end()
  }

  restore() {
    this.state = "up"
    for (const { near, far } of this.pairs) for (const socket of [near, far]) socket.resume()
  }

  close() {
    this.cut()
    this.server.close()
  }

  private join(near: Socket) {
    if (this.state === "cut") return void near.destroy()
    const far = connect({ port: this.relayPort(), host: "127.0.0.1", noDelay: true })
    const pair = { near, far }
    this.pairs.add(pair)
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      from.on("data", (bytes) => to.writable && to.write(bytes))
      from.on("end", () => to.end())
      from.on("error", () => to.destroy())
      from.on("close", () => {
        to.destroySoon()
        this.pairs.delete(pair)
      })
      if (this.state === "stalled") from.pause()
    }
  }
}
