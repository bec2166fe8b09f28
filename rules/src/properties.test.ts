import fc from "fast-check"
import { expect, test } from "vitest"
import { SCENE, reviewOf } from "./cases.test-support"
import { Glob, markWildcards } from "./patterns/glob"
import { PatternTrie } from "./patterns/pattern-trie"
import { quoteWord } from "./patterns/shell-pattern"

const RUNS = { seed: 2027, numRuns: 500 }
const textOf = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { maxLength }).map((list) => list.join(""))

const JOINS = [
  ...[";", "&&", "||", "|", "|&", "&", "\n"].flatMap((operator) => [
    (inner) => `git log ${operator} ${inner}`,
    (inner) => `${inner} ${operator} git log`,
  ]),
  (inner) => `( ${inner} )`,
  (inner) => `{ ${inner}; }`,
  (inner) => `git log "$( ${inner} )"`,
  (inner) => `git log \`${inner.replace(/[\\`$]/g, "\\$&")}\``,
  (inner) => `git diff <( ${inner} )`,
  (inner) => `git log \${x:-$( ${inner} )}`,
  (inner) => `x=$( ${inner} )`,
  (inner) => `if git log; then ${inner}; fi`,
  (inner) => `while ${inner}; do git log; done`,
  (inner) => `for f in a b; do ${inner}; done`,
  (inner) => `case a in a) ${inner} ;; esac`,
  (inner) => `{ git log <<E${inner.length}\n$( ${inner} )\nE${inner.length}\n}`,
  (inner) => `bash -lc ${quoteWord(inner)}`,
  (inner) => `timeout 5 env LANG=C sh -c ${quoteWord(inner)}`,
  (inner) => `git log | xargs sh -c ${quoteWord(inner)}`,
  (inner) => `find . -exec sh -c ${quoteWord(inner)} \\;`,
]

test("joining an uncovered command to covered ones never gives allow", () => {
  const strangers = fc.constantFrom(
    "make",
    "./git log",
    "rm a",
    "git log > a",
    "git -c a=b log",
    "sudo git log",
  )
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...JOINS), { minLength: 1, maxLength: 5 }),
      strangers,
      (joins, stranger) => {
        const verdictWith = (core) =>
          reviewOf(
            ["git *", "find *"],
            joins.reduce((inner, join) => join(inner), core),
            { ...SCENE, facts: { "modern bash": true } },
          ).verdict
        expect([verdictWith("git status"), verdictWith(stranger)]).toEqual(["allow", "ask"])
      },
    ),
    RUNS,
  )
})

const WORDS = [
  ..."git log push ls cat mv cp tar find sed awk sudo env xargs sh python3 curl cd rm tee ./tidy".split(
    " ",
  ),
  ...String.raw`-c -i -r -o -exec {} \; -- a a.py lists/ .. ~ /etc/x .env *.md $x "$x" 'a b' "it's" \* a\\b é X=1 ''`.split(
    " ",
  ),
  ...["|", "&&", ";", ">", "<", "$(ls)", "\n", "#"],
]
const commands = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 7 })
  .map((words) => words.join(" "))
const requests = fc.oneof(
  { weight: 5, arbitrary: commands },
  fc.record({
    actionType: fc.constantFrom("file_write", "network_call", "message_send", "other"),
    target: textOf([..."ab.*?\\/~@,: é", ".py", ".ssh", "https://"], 8),
  }),
)

test("a request that asks has proposals that cover it, or a reason why it has none", () => {
  fc.assert(
    fc.property(requests, (request) => {
      const { verdict, proposals, noProposalReason } = reviewOf([], request)
      expect(verdict === "ask" && proposals.length === 0).toBe(noProposalReason !== null)
      if (proposals.length === 0) return
      for (const pick of [
        ({ draft }) => draft,
        ({ choices }) => choices[0].draft,
        ({ choices }) => choices.at(-1).draft,
      ]) {
        expect(reviewOf(proposals.map(pick), request)).toMatchObject({
          verdict: "allow",
          proposals: [],
        })
      }
    }),
    { ...RUNS, numRuns: 1500 },
  )
})

test("the order of rules changes nothing", () => {
  const rules = [
    "*",
    "git *",
    "git log *",
    "ls *",
    "cat a",
    "mv * (within .)",
    "mv * (within lists)",
    "(ask) git push *",
    "(deny) curl *",
    "(ask) curl *",
    "(deny) write: /etc/**",
    "write: **",
  ]
  fc.assert(
    fc.property(fc.shuffledSubarray(rules), commands, (shuffled, command) => {
      expect(reviewOf(shuffled, command)).toEqual(reviewOf(shuffled.toSorted(), command))
    }),
    RUNS,
  )
})

test("no text crashes the engine, as a request or as a pattern", () => {
  const noise = fc.oneof(
    fc.string({ unit: "binary" }),
    textOf([...WORDS, ..." \"'`\\$(){}[]<>!=", "<<E", "$((", "\uFDD1", "\uFDD5"], 24),
  )
  const types = fc.constantFrom(
    "shell_command",
    "shell_command",
    "file_write",
    "network_call",
    "message_send",
  )
  fc.assert(
    fc.property(
      types,
      noise,
      noise,
      fc.constantFrom("allow", "deny"),
      (actionType, pattern, target, effect) => {
        expect(reviewOf([{ actionType, pattern, effect }], { actionType, target }).reason).not.toBe(
          "",
        )
      },
    ),
    { ...RUNS, numRuns: 1500 },
  )
})

// With backtracking or a missing limit, each of these would outlast the test's timeout.
test.each([
  "(",
  "$(",
  "{a,b}",
  "{",
  "[",
  "${x:-",
  '"$(',
  "a|",
  "cd a;",
  "sudo ",
  "*a",
  "../",
  "$x",
  "'a'",
  "<<a ",
  "ln a b;",
  "mv a b;",
  "-a ",
  "for a in *;do cd a;",
  "$((1+",
  "$((a)",
  "$(a)",
  "find -exec ",
  "\\",
  " ",
])("64 KB of %j does not stall the engine", (piece) => {
  const target = piece.repeat(65_000 / piece.length)
  const rules = [
    `${"*a".repeat(300)}b`,
    `(deny) ${"*a?".repeat(200)}b`,
    `write: ${"a*/".repeat(200)}b`,
  ]
  for (const start of ["cat ", "write: "])
    expect(reviewOf(rules, start + target).verdict).toBe("ask")
})

test.each([
  ["paths", `mv ${"a ".repeat(10_000)}b`],
  ["commands", "a;".repeat(10_000)],
  ["variables", `echo ${"$a".repeat(10_000)}`],
  ["here-documents", `cat ${"<<a ".repeat(1000)}`],
])("a command with too many %s is asked, with nothing to propose", (_, command) => {
  expect(reviewOf(["*"], command)).toMatchObject({
    verdict: "ask",
    noProposalReason: "The command is too long to check",
  })
})

test("a long file written through a here-document is still judged", () => {
  const command = `cat > a.txt <<'END'\n${"out << f(a) << '{';\n".repeat(3000)}END`
  expect(reviewOf(["cat *", "write: *"], command).verdict).toBe("allow")
})

test("the longest pattern and the longest target are matched in one pass", () => {
  const pattern = `tool: ${"*a".repeat(32_000)}b`
  expect(reviewOf([pattern], `tool: ${"a".repeat(65_000)}b`).verdict).toBe("allow")
  expect(reviewOf([pattern], `tool: ${"a".repeat(65_000)}`).verdict).toBe("ask")
})

test.each([
  ["text", { "**": ".*", "*": ".*", "?": "." }],
  ["path", { "/**/": "/(.*/)?", "**": ".*", "*": "[^/]*", "?": "[^/]" }],
])(
  "a %s pattern matches what its regular expression does, and the index finds it",
  (kind, meaning) => {
    const patterns = textOf(["a", "b", "/", "a*", "b**", "/**/a", "?", "a".repeat(31)], 6)
    fc.assert(
      fc.property(fc.array(patterns), textOf(["a", "b", "/", "a".repeat(31)], 7), (list, text) => {
        const globs = list.map((pattern) => new Glob(markWildcards(pattern, kind), kind))
        const trie = new PatternTrie()
        for (const glob of globs) trie.add(glob.anchors, glob)
        const wildcards = kind === "path" ? /\/\*\*\/|\*\*|[*?]/g : /\*\*|[*?]/g
        list.forEach((pattern, at) => {
          const matches = new RegExp(
            `^${pattern.replace(wildcards, (found) => meaning[found])}$`,
          ).test(text)
          expect(globs[at].matches(text)).toBe(matches)
          if (matches && kind === "path") expect(trie.candidates(text)).toContain(globs[at])
        })
      }),
      RUNS,
    )
  },
)
