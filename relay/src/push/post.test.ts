import { once } from "node:events"
import { createServer } from "node:net"
import { expect, it, onTestFinished, vi } from "vitest"
import { readSettings } from "../settings"
import { post } from "./post"

// Every name resolves to loopback here, as a name of an attacker's own could.
vi.mock("node:dns", () => ({
  lookup: (_name, { all }, done) =>
    all ? done(null, [{ address: "127.0.0.1", family: 4 }]) : done(null, "127.0.0.1", 4),
}))

it("opens no connection to a public name that resolves to a private address", async () => {
  const connected = vi.fn((socket) => socket.destroy())
  const server = createServer(connected)
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void server.close())
  const address = `https://push.invalid:${server.address().port}/`
  await expect(post(address, { headers: {}, body: "", publicOnly: true })).rejects.toThrow(
    "is not a public HTTPS address",
  )
  expect(connected).not.toHaveBeenCalled()
})

it.each(["mailto:me@localhost", "mailto:me@desk.local", "https://reins.invalid", "me@example.com"])(
  "refuses the contact %s, as Apple would",
  (REINS_PUSH_CONTACT) => {
    expect(() => readSettings({ REINS_PUSH_CONTACT })).toThrow(
      "REINS_PUSH_CONTACT: Expected mailto:",
    )
  },
)
