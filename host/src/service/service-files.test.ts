import { mkdirSync, writeFileSync } from "node:fs"
import { expect, test } from "vitest"
import { scratchFolder } from "../store/scratch.test-support"
import { withFolderAdvice, withNetworkAdvice } from "./mac-privacy"
import { lastingPath, SERVICE_MANAGERS } from "./service-files"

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

test("a launchd agent may fetch the files that iCloud has evicted", () => {
  expect(SERVICE_MANAGERS.mac.text(service)).toContain("<key>MaterializeDatalessFiles</key><true/>")
})

test("a program of Homebrew's is named by the path that outlasts an upgrade", () => {
  const brew = scratchFolder()
  mkdirSync(`${brew}/opt/node@22/bin`, { recursive: true })
  writeFileSync(`${brew}/opt/node@22/bin/node`, "")
  expect(lastingPath(`${brew}/Cellar/node@22/22.1.0_1/bin/node`)).toBe(
    `${brew}/opt/node@22/bin/node`,
  )
  expect(lastingPath(`${brew}/Cellar/wine/1/node`)).toBe(`${brew}/Cellar/wine/1/node`)
})

test("only macOS's own refusals get its advice", () => {
  expect(withNetworkAdvice("connect EHOSTUNREACH", "mac")).toContain("Local Network")
  expect(withNetworkAdvice("connect EHOSTUNREACH", "linux")).toBe("connect EHOSTUNREACH")
  expect(withFolderAdvice("(EPERM)", "mac")).toContain("Files & Folders")
  expect(withFolderAdvice("(EACCES)", "mac")).toBe("(EACCES)")
})
