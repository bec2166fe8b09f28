import { writeFileSync } from "node:fs"
import { judge } from "@reins/rules"
import { expect, it, onTestFinished } from "vitest"
import { openStore } from "../store"
import { scratchFolder } from "../store/scratch.test-support"
import { probeHost } from "./host-probe"
import { RuleBook } from "./rule-book"

function setUp() {
  const folder = scratchFolder()
  const { journal, roster } = openStore(scratchFolder())
  onTestFinished(() => journal.close())
  let agentId
  journal.commit(() => (agentId = roster.define("a", { driver: "acp", command: "x", folder }, 0)))
  const book = new RuleBook({ journal, roster })
  const put = (version, pattern, { replace = false, ruleVersion = version } = {}) => {
    const rule = {
      id: pattern,
      agentId,
      actionType: "shell_command",
      pattern,
      version: ruleVersion,
    }
    book.apply({ agentId, version, replace, put: [rule as never], removed: [] })
  }
  const verdictOn = (target) =>
    judge(
      book.indexOf(agentId),
      { actionType: "shell_command", target },
      { ...roster.byId(agentId), now: 0, probe: probeHost() },
    ).verdict
  return { folder, put, verdictOn }
}

it("ignores a repeated update, and refuses one that skips a version", () => {
  const { put, verdictOn } = setUp()
  put(1, "ls")
  put(1, "pwd")
  expect(() => put(3, "date")).toThrow("missed")
  expect(["ls", "pwd", "date"].map(verdictOn)).toEqual(["allow", "ask", "ask"])
  put(3, "date", { replace: true })
  expect(["ls", "date"].map(verdictOn)).toEqual(["ask", "allow"])
})

it("does not bless a changed script when the same rule arrives again", () => {
  const { folder, put, verdictOn } = setUp()
  writeFileSync(`${folder}/backup.sh`, "echo one")
  put(1, "./backup.sh")
  writeFileSync(`${folder}/backup.sh`, "echo two")
  put(5, "./backup.sh", { replace: true, ruleVersion: 1 })
  expect(verdictOn("./backup.sh")).toBe("ask")
  put(6, "./backup.sh")
  expect(verdictOn("./backup.sh")).toBe("allow")
})
