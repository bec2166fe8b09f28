import { expect, test } from "vitest"
import { SCENE, ruleOf, redundantRules } from "../cases.test-support"
import { asMeant, describeRule, refusalOf, retargetRule, ruleKey } from "../index"

const LOOK = "(trial) * (within ~/house)"

test.each([
  ["rm *", /deletes/],
  ["sudo /bin/rm -rf cache", /deletes/],
  ["git reset --hard *", /deletes/],
  ["find * -delete", /deletes/],
  ["git status *\ngit log *", /one pattern/],
  ["write: a/*\nb/*", /one pattern/],
  ["cat * | head", /one command/],
  ["(deny) cd x && git push *", /one command/],
  ["(trial) *", /needs the folders/],
  ["(trial) * (within ~/../..)", /whole computer/],
  ["(trial) ls * (within .)", /pattern \*/],
  ["(unconfined) write: a", /outside the sandbox/],
])("%j is refused", (rule, cause) => {
  expect(refusalOf(ruleOf(rule))).toMatch(cause)
})

test.each([
  "*",
  "git *",
  "git push *",
  "git checkout *",
  "find *",
  "ls | head",
  "grep 'a|b' *",
  "mv *",
  "sudo *",
  "(deny) rm *",
  "cat <<E\na\nE",
  "git commit -m 'a\nb' *",
  LOOK,
])("%j may be saved", (rule) => expect(refusalOf(ruleOf(rule))).toBeNull())

test.each([
  [
    LOOK,
    { sandbox: "overlay" },
    "Ada may try commands in ~/house without asking; their changes wait for you or a write rule.",
  ],
  [
    LOOK,
    { sandbox: "read_only" },
    "Ada may run commands that only look at ~/house, without asking.",
  ],
  [
    LOOK,
    { sandbox: "none" },
    "Ada must still ask to try commands in ~/house, because it has no sandbox.",
  ],
  [
    "(unconfined) make *",
    {},
    "Ada may run “make” with any arguments outside the sandbox, without asking.",
  ],
  [
    "lp *",
    { sandbox: "overlay" },
    "Ada may run “lp” with any arguments outside the sandbox, without asking.",
  ],
  [
    "make *",
    { sandbox: "none" },
    "Ada must still ask to run “make” with any arguments, because this computer cannot confine it.",
  ],
  [
    "rm *",
    {},
    "Ada must still ask to run “rm” with any arguments, because that must be approved each time.",
  ],
  ["call: bank.example/balance", {}, "Ada may call the page bank.example/balance without asking."],
  ["(deny) git push", {}, "Ada may never run “git push”, with or without more words."],
  [
    { ...ruleOf("ls"), expiresAt: "2027-01-01T00:00:00Z" },
    { now: Date.parse("2027-02-01") },
    "Expired: Ada could run exactly “ls”.",
  ],
])("%j in %j reads %j", (rule, context, sentence) => {
  expect(describeRule(ruleOf(rule), "Ada", context)).toBe(sentence)
})

test("rules that differ in a new field are different rules, and none stands in for a wider one", () => {
  const texts = [
    "* (within ~/house)",
    LOOK,
    "(trial) * (within ~/house/lists)",
    "ps * (within ~/house)",
    "git *",
    "(unconfined) git log *",
    "call: a.example/b",
    "call: a.example/c",
    "call: b.example",
    "call: b.example/c",
    "(deny) git push",
    "(ask) git push origin *",
  ]
  const rules = texts.map(ruleOf)
  expect(new Set(rules.map(ruleKey)).size).toBe(rules.length)
  expect(Object.fromEntries(redundantRules(rules, SCENE, 0))).toEqual({
    "(trial) * (within ~/house/lists)": LOOK,
    "call: b.example/c": "call: b.example",
    "(ask) git push origin *": "(deny) git push",
  })
})

test("a copied rule points at the other agent's folder, and keeps only pins that still apply", () => {
  const to = { home: "/Users/bo", folder: "/Users/bo/bills" }
  const copied = (rule) => retargetRule(ruleOf(rule), SCENE, to)
  expect(copied("(trial) * (within ~/house/a /home/ada/house ~/house-old)")).toEqual({
    actionType: "shell_command",
    pattern: "*",
    trial: true,
    within: ["~/bills/a", "~/bills", "~/house-old"],
  })
  expect(
    ["write: ~/house/**", "write: lists/*", "cat ~/house/a ~/housed"].map(
      (rule) => copied(rule).pattern,
    ),
  ).toEqual(["~/bills/**", "lists/*", "cat ~/bills/a ~/housed"])
  const scriptPins = { "/home/ada/house/a.sh": "1", "/opt/b.sh": "2" }
  expect(copied({ ...ruleOf("./a.sh; /opt/b.sh"), scriptPins }).scriptPins).toEqual({
    "/opt/b.sh": "2",
  })
})

test("a folder as a write rule, and folders with commas, are read as meant", () => {
  expect(asMeant(ruleOf("write: lists/")).pattern).toBe("lists/**")
  const within = ["Pictures, Documents", "~/a,~/b", "~/Smith, John"]
  expect(asMeant({ ...ruleOf("mv *"), within }).within).toEqual([
    ...["Pictures", "Documents"],
    ...["~/a", "~/b"],
    "~/Smith, John",
  ])
})
