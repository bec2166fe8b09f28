import { describe, expect, test } from "vitest"
import { SCENE, actionOf, reviewOf, ruleOf, redundantRules } from "../cases.test-support"
import {
  describeRule,
  dryRun,
  refusalOf,
  ruleKey,
  runsAnything,
  starterRules,
  suggestRules,
} from "../index"

const scene = { home: SCENE.home, folder: SCENE.folder }
const past = (request, status = "allowed", more = {}) => ({
  ...actionOf(request),
  id: request,
  status,
  scene,
  ...more,
})

test("no allow rule may be saved for a purchase or a delete", () => {
  expect(
    ["buy: *", "delete: a", "(deny) delete: a", "ls"].map((rule) => refusalOf(ruleOf(rule))),
  ).toEqual(["Must be approved each time", "Must be approved each time", null, null])
})

test("the same rule has one key", () => {
  const key = (rule) => ruleKey(ruleOf(rule))
  expect(key(" mv   * (within b/ a)")).toBe(key("mv * (within a b)"))
  expect(key("call: HTTPS://A.example./")).toBe(key("call: a.example"))
  expect(
    new Set(["mv *", "(ask) mv *", "mv * (within a)", "echo 'a  b'", "echo 'a b'"].map(key)).size,
  ).toBe(5)
})

describe("a rule that runs anything", () => {
  test.each([
    "*",
    "* x",
    "py*",
    "bash *",
    "/bin/sh -c *",
    "python3 *",
    "python3.12 -c *",
    "python3 -m *",
    "python3 *.py",
    "node *",
    "sudo *",
    "sudo -u bob *",
    "sudo bash *",
    "npx *",
    "uv run *",
    "A=1 perl *",
    "ssh nas *",
    "/usr/bin/*",
  ])("is %j", (pattern) => expect(runsAnything(ruleOf(pattern))).toBe(true))
  test.each([
    "git *",
    "python3 backup.py *",
    "python3 -m pytest *",
    "python3 -c 'print(1)'",
    "sudo apt *",
    "npx tsc *",
    "npm run *",
    "./tidy *",
    "(deny) *",
    "write: **",
  ])("is not %j", (pattern) => expect(runsAnything(ruleOf(pattern))).toBe(false))
})

test.each([
  ["git status *", "Chores may run “git status” with any arguments without asking."],
  [
    "mv * (within ~/Pictures /mnt/usb)",
    "Chores may run “mv” with any arguments inside ~/Pictures and /mnt/usb without asking.",
  ],
  ["ls \\*.txt", "Chores may run exactly “ls *.txt” without asking."],
  ["(ask) write: lists/*", "Chores must always ask to write files anywhere under lists."],
  ["write: ~/house/**/*.py", "Chores may write .py files anywhere under ~/house without asking."],
  ["(deny) delete: ~/Photos/**", "Chores may never delete files anywhere under ~/Photos."],
  ["send: display:Hall", "Chores may show things on the display Hall without asking."],
  [
    "send: *@family.example",
    "Chores may send messages to anyone at family.example without asking.",
  ],
  [
    { actionType: "network_call", pattern: "*.shop.example", methods: ["GET"], minutes: 60 },
    "Chores may send GET requests to any subdomain of shop.example without asking, for the next hour.",
  ],
])("%j reads as a sentence", (rule, sentence) =>
  expect(describeRule(ruleOf(rule), "Chores")).toBe(sentence),
)

describe("a dry run", () => {
  const history = [
    past("git log"),
    past("git push origin main", "denied"),
    past("git pull", "denied", { closeCause: "stopped" }),
    past("git log | sh", "denied"),
    past("ls", "auto_allowed"),
  ]

  test("lists what a draft would have answered, and flags what the owner denied", () => {
    const { covered, denied } = dryRun([ruleOf("git *")], [ruleOf("ls *")], history, 0)
    expect(covered.map(({ id }) => id)).toEqual(["git log", "git push origin main", "git pull"])
    expect(denied).toEqual([
      {
        request: history[1],
        exception: { actionType: "shell_command", pattern: "git push *", effect: "ask" },
      },
    ])
    expect(dryRun([ruleOf("git *"), denied[0].exception], [], history, 0).denied).toEqual([])
  })

  test("offers an exception that leaves the rest of the draft", () => {
    const exceptionOf = (rule, request) =>
      dryRun([ruleOf(rule)], [], [past(request, "denied")], 0).denied[0].exception.pattern
    expect(exceptionOf("git push *", "git push backup")).toBe("git push backup")
    expect(exceptionOf("write: ~/house/lists/*", "write: lists/gifts.md")).toBe(
      "~/house/lists/gifts.md",
    )
  })
})

test("a rule is suggested after three allows, unless its kind was ever denied or is covered", () => {
  const thrice = (stem) => ["a", "b", "c"].map((word) => past(`${stem} ${word}`))
  const history = [
    ...thrice("du"),
    ...thrice("git push"),
    ...thrice("ls"),
    ...thrice("rm"),
    past("wc a"),
    past("wc b"),
    past("git push -f; make", "denied"),
  ]
  expect(suggestRules(history, [ruleOf("ls *")], 0)).toEqual([
    {
      agentId: undefined,
      draft: { actionType: "shell_command", pattern: "du *" },
      requestIds: ["du a", "du b", "du c"],
    },
  ])
})

describe("a rule is redundant", () => {
  const redundant = (...rules) => [...redundantRules(rules.map(ruleOf), scene, 0)]

  test.each([
    ["git status *", "git *"],
    ["git log", "git log *"],
    ["mv * (within a/b)", "mv * (within a)"],
    ["write: lists/*", "write: ~/house/**"],
    ["call: a.shop.example", "call: *.shop.example"],
    ["(ask) git push *", "(deny) git *"],
  ])("when it is %j beside %j", (narrow, wide) =>
    expect(redundant(narrow, wide)).toEqual([[narrow, wide]]),
  )

  test.each([
    ["git -c a=b log", "git *"],
    ["git log > a.txt", "git *"],
    ["cat .env", "cat *"],
    ["sudo ls *", "*"],
    ["mv a *", "mv * (within a)"],
    ["write: *.py", "write: **"],
    ["write: lists/**", "write: */*"],
    ["call: localhost:80*", "call: *"],
    ["(ask) git push *", "git *"],
    ["git log", { ...ruleOf("git *"), kind: "temporary", expiresAt: "2099-01-01T00:00:00Z" }],
  ])("not when it is %j beside %j", (narrow, wide) => expect(redundant(narrow, wide)).toEqual([]))

  test("once, of two that are equal", () => expect(redundant("ls  *", "ls *")).toHaveLength(1))
})

test("the starter set looks around the agent's folder and does nothing else", () => {
  const verdict = (request) => reviewOf(starterRules(scene), request).verdict
  expect(
    ["ls", "grep -rn /milk/ . | sort | head -3", "du -sh *", "find . -name '*.md'"].map(verdict),
  ).toEqual(Array(4).fill("allow"))
  expect(
    [
      "ls ..",
      "cat /etc/hosts",
      "cat .env",
      "sort -o a a",
      "find . -delete",
      "wc --files0-from=/etc/x",
    ].map(verdict),
  ).toEqual(Array(6).fill("ask"))
})
