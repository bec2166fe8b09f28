// The real relay or daemon in a process of its own, on a clock that the test can move.
import { startDaemon } from "@reins/host"
import { SkippingClock } from "@reins/protocol/testing"
import { startRelay } from "@reins/relay"

const { part, skipped, options } = JSON.parse(process.argv[2])
const clock = new SkippingClock(skipped)
const server = await (part === "relay" ? startRelay : startDaemon)({ ...options, clock })

const close = () => server.close().then(() => process.exit(0))
process.on("SIGTERM", close)
process.on("disconnect", close)
process.on("message", ({ skip }) => {
  clock.skip(skip)
  process.send("skipped")
})
process.send({ port: server.port })
