import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { actionOf } from "../cases.test-support"
import { judgeChanges } from "../index"
import { LOOK, WORK, indexOf, makeHouse } from "./house.test-support"

const { scene, changeOf } = makeHouse()

function verdictOf(rules, target, lines, basis) {
  return judgeChanges(indexOf(rules), actionOf(target), lines.map(changeOf), scene, basis)
}

function outcomeOf(...args) {
  const { verdict, actionType } = verdictOf(...args)
  return verdict === "ask" && actionType === "file_delete" ? "delete" : verdict
}

const listed = (text) => (text === "" ? [] : text.split(", "))

describe("after a trial", () => {
  test.each([
    [[LOOK], "", "allow"],
    [[LOOK], "+ c.txt", "ask"],
    [WORK, "+ c.txt, ~ a.txt, > b.txt Sorted/b.txt, + New/, - Old/, m tidy.py", "allow"],
    [WORK, "+ once.py, + deep/once.sh", "allow"],
    [WORK, "+ c.txt, - a.txt", "delete"],
    [WORK, "+ Makefile", "ask"],
    [WORK, "~ .env", "ask"],
    [WORK, "+ .git/hooks/pre-commit", "ask"],
    [WORK, "> a.txt ~/Pictures/a.txt", "ask"],
    [WORK, "> ~/Pictures/cat.jpg cat.jpg", "ask"],
    [[LOOK, "write: **"], "+ once.py", "ask"],
    [
      [LOOK, "write: **"],
      "> tidy.py Sorted/tidy.py, > Makefile Sorted/Makefile, > a.sh b.sh",
      "allow",
    ],
    [[LOOK, "write: **"], "> a.txt a.py", "ask"],
    [[LOOK, "write: **"], "> a.json package.json", "ask"],
    [[LOOK, "write: Sorted/**"], "+ Sorted/, + Sorted/a.txt", "allow"],
    [[LOOK, "write: bill-*"], "+ bill-1.txt, + bill-2.txt", "allow"],
    [[LOOK, "write: bill-*"], "+ bill-1.txt, + will.txt", "ask"],
    [[...WORK, "(deny) write: b.txt"], "~ a.txt, ~ b.txt", "deny"],
    [[...WORK, "(deny) write: b.txt"], "~ a.txt, ~ c.txt", "allow"],
    [[...WORK, "(ask) write: Camera"], "+ Camera/c.jpg", "ask"],
    [[...WORK, "(deny) delete: Camera"], "- Camera/a.jpg, - Camera/b.jpg", "deny"],
    [[...WORK, "(deny) delete: Camera"], "> Camera/a.jpg a.jpg, > Camera/b.jpg b.jpg", "deny"],
    [
      [...WORK, "(deny) delete: Camera"],
      "> Camera/a.jpg Camera/x/a.jpg, > Camera/b.jpg Camera/x/b.jpg",
      "allow",
    ],
    [[LOOK, "write: ~/**"], "+ ~/.reins/rules", "ask"],
  ])("under %j, %j gives %s", (rules, changes, outcome) => {
    expect(outcomeOf(rules, "python3 -c 'x'", listed(changes), "trial")).toBe(outcome)
  })

  test("an rm that removed nothing does not ask, and thrown-away work does", () => {
    expect(outcomeOf([LOOK], "rm -f nothing", [], "trial")).toBe("allow")
    expect(outcomeOf(WORK, "git reset --hard", ["~ a.txt"], "trial")).toBe("delete")
  })

  test("a commit is a change, and git's removal of its own files is no delete", () => {
    const changes = ["~ .git/index", "- .git/MERGE_HEAD"]
    expect(outcomeOf([LOOK], "git commit -m a", changes, "trial")).toBe("ask")
    expect(outcomeOf(WORK, "git commit -m a", changes, "trial")).toBe("allow")
  })

  test("each rule counts once, and the parts stay few", () => {
    const lines = Array.from({ length: 2000 }, (_, n) => `> ${n}.jpg Sorted/${n % 50}/${n}.jpg`)
    const { ruleIds, parts } = verdictOf(WORK, "./tidy.py", lines, "trial")
    expect(ruleIds).toEqual([LOOK, "write: **"])
    expect(parts).toHaveLength(2)
  })
})

test.each([
  ["./tidy.py *", "+ c.txt, + New/, > a.txt Sorted/a.txt", "allow"],
  ["./tidy.py *", "~ a.txt", "ask"],
  ["./tidy.py *", "m a.txt", "ask"],
  ["./tidy.py *", "- Sorted/", "ask"],
  ["./tidy.py *", "- a.txt", "delete"],
  ["./tidy.py *", "+ once.py", "ask"],
  ["./tidy.py *", "> .env Sorted/.env", "ask"],
  ["./tidy.py *", "+ ~/Pictures/c.jpg", "ask"],
  ["./tidy.py * (within . ~/Pictures)", "> a.txt ~/Pictures/a.txt", "allow"],
  ["date > a.txt", "~ a.txt", "allow"],
  ["git *", "~ .git/index, - .git/refs/a, + .git/refs/heads/fix.js", "allow"],
  ["git *", "~ .git/config", "ask"],
  ["git *", "+ .git/hooks/pre-push", "ask"],
  ["git *", "- a.txt", "delete"],
])("under the words %s, %j gives %s", (rule, changes, outcome) => {
  const target = rule.replace(/ \*.*/, rule.startsWith("git") ? " gc" : "")
  expect(outcomeOf([rule], target, listed(changes), "words")).toBe(outcome)
})

test("a script beside git cannot pass its deletes off as git's", () => {
  expect(outcomeOf(["git *", "./tidy.py"], "git gc; ./tidy.py", ["- .git/HEAD"], "words")).toBe(
    "delete",
  )
})

test.each([
  ["./tidy.py ~/Pictures", "~ a.txt, + ~/Pictures/c.jpg, - Sorted/", "allow"],
  ["./tidy.py ~/notes.txt", "+ ~/Pictures/c.jpg", "ask"],
  ["./tidy.py", "- a.txt", "delete"],
  ["./tidy.py", "+ once.py", "ask"],
  ["echo a > once.py", "+ once.py", "allow"],
  ["rm a.txt", "- a.txt", "allow"],
  ["rm a.txt; ./tidy.py", "- a.txt, - b.txt", "delete"],
  ["rm a.txt b.txt", "- a.txt, - b.txt", "allow"],
  ["rm -r Camera", "- Camera/a.jpg, - Camera/b.jpg, - Camera/", "allow"],
  ["rm *.txt", "- a.txt, - b.txt", "delete"],
  ['find . -name "*.txt" -delete', "- a.txt, - lists/b.txt", "delete"],
  ["cp b.txt a.txt", "! a.txt", "ask"],
  ["rm a.txt; cp b.txt a.txt", "! a.txt", "allow"],
  ["rm *.txt; ./tidy.py", "- a.txt, - b.txt", "delete"],
  ['rm "$f"', "- a.txt", "delete"],
  ["echo a.txt | xargs rm", "- a.txt", "delete"],
  ['rm "$(echo a.txt)"', "- a.txt", "delete"],
  ["find . -size 0 -delete", "- a.txt", "delete"],
  ["mv a.txt b.txt", "- b.txt, > a.txt b.txt", "allow"],
  ["true > a.txt", "- a.txt", "allow"],
  ["sort a.txt > a.txt", "- a.txt", "delete"],
])("allowed unseen, %j with %j gives %s", (target, changes, outcome) => {
  expect(outcomeOf([], target, listed(changes), "allowed_unseen")).toBe(outcome)
})

test("a list of changes fares as the worst of them does alone", () => {
  const path = fc
    .tuple(
      fc.constantFrom("", "Camera/", "Sorted/x/", ".git/", "~/Pictures/"),
      fc.constantFrom("a.jpg", "b.jpg", "a.py", "b.py", "config", "c", ".env"),
    )
    .map((parts) => parts.join(""))
  const change = fc.oneof(
    fc.tuple(fc.constantFrom("+", "~", "-", "m"), path).map((parts) => parts.join(" ")),
    fc.tuple(path, path).map(([from, to]) => `> ${from} ${to}`),
  )
  const rules = fc.subarray([
    "git *",
    "write: **",
    "write: **/a.*",
    "write: Camera/*.jpg",
    "write: ~/Pictures/b.py",
    "(ask) write: **/b.jpg",
    "(deny) delete: Sorted",
    "(deny) write: Camera/a.py",
  ])
  const basis = fc.constantFrom("trial", "words", "allowed_unseen")
  const target = fc.constantFrom("git gc", "rm Camera/a.jpg *.py")
  fc.assert(
    fc.property(
      rules,
      target,
      fc.array(change, { minLength: 1, maxLength: 12 }),
      basis,
      (rules, target, lines, basis) => {
        const alone = lines.map((line) => verdictOf(rules, target, [line], basis).verdict)
        const worst = ["deny", "ask", "allow"].find((verdict) => alone.includes(verdict))
        expect(verdictOf(rules, target, lines, basis).verdict).toBe(worst)
      },
    ),
    { seed: 2027, numRuns: 200 },
  )
})

test.each([
  [WORK, "! a.txt", "trial", "ask"],
  [["echo *", "write: **"], "! a.txt", "words", "ask"],
  [[LOOK, "write: a.tx?"], "! a.txt", "trial", "ask"],
  [[LOOK, "write: a.txt"], "! a.txt", "trial", "allow"],
  [[...WORK, "write: a.txt"], "! a.txt, ! b.txt", "trial", "ask"],
  [[LOOK, "write: a.txt", "write: b.txt"], "! a.txt, ! b.txt", "trial", "allow"],
  [[LOOK, "write: a.txt", "(ask) delete: *.txt"], "! a.txt", "trial", "ask"],
  [[...WORK, "(deny) delete: Camera"], "! Camera/a.jpg, ! Camera/b.jpg", "trial", "deny"],
  [[...WORK, "(deny) delete: Camera"], "~ Camera/a.jpg", "trial", "allow"],
])("under %j, %j on the basis %s gives %s", (rules, changes, basis, outcome) => {
  expect(outcomeOf(rules, "echo milk > a.txt", listed(changes), basis)).toBe(outcome)
})
