import { expect, test } from "vitest"
import { answerLines, caseOf, explain } from "./rules-check"
import { reviewCase } from "./rules-check-case"

const git = { actionType: "shell_command", pattern: "git *" }
const line = (target, more = {}) =>
  JSON.stringify({ rules: [git], request: { actionType: "shell_command", target }, ...more })

async function answers(...lines) {
  const all = []
  for await (const answer of answerLines(lines)) all.push(JSON.parse(answer))
  return all
}

test("a case gets its verdict, and proposals that work as rules", async () => {
  const [first] = await answers(line("git log | head"))
  expect(first).toEqual({
    verdict: "ask",
    actionType: "shell_command",
    ruleIds: [],
    reason: "No rule covers head",
    proposed: [{ actionType: "shell_command", pattern: "head *", within: ["~/house"] }],
  })
  const [second] = await answers(
    line("git log | head", { rules: [{ ...git, id: "mine" }, ...first.proposed] }),
  )
  expect(second).toMatchObject({ verdict: "allow", ruleIds: ["mine", "1"] })
})

test("a byte order mark, carriage returns, blank lines, nulls and unknown fields change nothing", async () => {
  const loose = line("git log", {
    note: 1,
    now: null,
    rules: [{ ...git, expiresAt: null, hitCount: 3 }],
  })
  expect(await answers(`\uFEFF${line("git log")}\r`, "", "  \r", loose)).toMatchObject([
    { verdict: "allow" },
    { verdict: "allow" },
  ])
})

test("a bad line gets an error that names the field, and the rest go on", async () => {
  const bad = [
    "{",
    "[]",
    line("ls", { now: "soon" }),
    line("ls", { rules: [{ ...git, effect: "maybe" }] }),
    line("a".repeat(70_000)),
  ]
  expect(await answers(...bad, line("git log"))).toMatchObject([
    { error: expect.stringContaining("JSON") },
    { error: expect.stringContaining("expected object") },
    { error: "now: Not a time" },
    { error: expect.stringContaining("rules.0.effect") },
    { error: expect.stringMatching(/request.target.*64 KB/) },
    { verdict: "allow" },
  ])
})

test("each line is answered before the next is read", async () => {
  function* lines() {
    yield line("git log")
    throw new Error("Read ahead")
  }
  expect((await answerLines(lines()).next()).value).toContain('"allow"')
})

test("for people, it shows each part and keeps control characters from the terminal", () => {
  const options = {
    type: "shell_command",
    allow: ["git *", "file_write:logs/*"],
    folder: "/srv/house",
  }
  expect(explain(reviewCase(caseOf("git log > logs/a | head \x1b", options))).split("\n")).toEqual([
    "Asks: No rule covers head \\u{1b}",
    "  allow  /srv/house/logs/a  (Covered by logs/*)",
    "  allow  git log  (Covered by git *)",
    "  ask    head \\u{1b}  (No rule covers head \\u{1b})",
    "Always Allow would save head *: The agent may run “head” with any arguments inside /srv/house without asking.",
  ])
})

test("a trial rule counts only with a sandbox, where a request's changes decide", async () => {
  const rules = [{ actionType: "shell_command", pattern: "*", trial: true, within: ["."] }]
  const make = (more, sandbox = "overlay") =>
    JSON.stringify({
      rules,
      sandbox,
      request: { actionType: "shell_command", target: "make", ...more },
    })
  const changes = (kind) => ({ changes: { items: [{ kind, path: "/home/owner/house/a.txt" }] } })
  const cases = [
    make({}),
    make({}, null),
    make({ unconfined: true }),
    make(changes("changed")),
    make(changes("deleted")),
  ]
  expect(await answers(...cases)).toMatchObject([
    { verdict: "allow" },
    { verdict: "ask" },
    { verdict: "ask", proposed: [{ unconfined: true }] },
    { verdict: "ask", proposed: [{ actionType: "file_write", pattern: "~/house/*" }] },
    { verdict: "ask", actionType: "file_delete" },
  ])
})
