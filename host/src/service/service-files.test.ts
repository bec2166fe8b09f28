import { expect, test } from "vitest"
import { SERVICE_MANAGERS } from "./service-files"

const service = { command: ["/a b/$node", 'say "100%" <&>'], env: { KEY: "a\n$b" }, home: "/state" }

test("a systemd unit keeps each word as it is", () => {
  const lines = SERVICE_MANAGERS.linux.text(service).split("\n")
  expect(lines).toContain('ExecStart="/a b/$$node" "say \\"100%%\\" <&>"')
  expect(lines).toContain('Environment="KEY=a\\n$b"')
})

test("a launchd agent keeps each word as it is", () => {
  expect(SERVICE_MANAGERS.mac.text(service)).toContain(
    '<string>say "100%" &#60;&#38;&#62;</string>',
  )
})
