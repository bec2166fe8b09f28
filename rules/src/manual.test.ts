import { readFileSync } from "node:fs"
import { ACTION_TYPES } from "@reins/protocol"
import { expect, test } from "vitest"
import { reviewOf } from "./cases.test-support"

const page = readFileSync(new URL("../../docs/rules.md", import.meta.url), "utf8")

/** The rows of every table with these headings. */
function rowsUnder(...headings: string[]) {
  const tables = (page.match(/(?:^\|.*\n)+/gm) ?? []).map((table) =>
    table
      .trim()
      .split("\n")
      .map((row) =>
        row
          .split(/(?<!\\)\|/)
          .slice(1, -1)
          .map((cell) => cell.trim().replaceAll("\\|", "|")),
      ),
  )
  return tables.filter(([head]) => head.join() === headings.join()).flatMap((rows) => rows.slice(2))
}

function typed(text: string) {
  const actionType = ACTION_TYPES.find((type) => text.startsWith(`${type}:`))
  return actionType ? [actionType, text.slice(actionType.length + 1)] : ["shell_command", text]
}

function requestOf(cell: string) {
  const [actionType, target] = typed(cell.slice(1, -1))
  return { actionType, target }
}

function rulesOf(cell: string) {
  return [...cell.matchAll(/(?:(ask|deny) )?`([^`]+)`(?: (within|for)((?: `[^`]+`)+))?/g)].map(
    ([, effect, text, narrowing, list]) => {
      const [actionType, pattern] = typed(text)
      const narrowed = narrowing && {
        [narrowing === "for" ? "methods" : "within"]: list.slice(2, -1).split("` `"),
      }
      return { actionType, pattern, effect, ...narrowed }
    },
  )
}

const verdicts = rowsUnder("Rules", "Request", "Verdict")
const proposals = rowsUnder("Request", "Proposal")

test("every example in the manual is found", () => {
  expect(verdicts).toHaveLength(page.match(/\| (?:allow|ask|deny) +\|$/gm).length)
  expect(proposals).not.toHaveLength(0)
})

test.each(verdicts)("under %s, %s gives %s", (rules, request, verdict) => {
  expect(reviewOf(rulesOf(rules), requestOf(request)).verdict).toBe(verdict)
})

test.each(proposals)("for %s the proposal is %s", (request, rules) => {
  expect(reviewOf([], requestOf(request)).proposals.map(({ draft }) => draft)).toEqual(
    rulesOf(rules),
  )
})
