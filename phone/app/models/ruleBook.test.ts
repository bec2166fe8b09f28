import { judge, RuleIndex } from "@reins/rules"
import { renderHook } from "@testing-library/react-native"
import { aRequest, aRule } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { rulesInPlay, saveRules, useRuleBook, useRules } from "."

const git = aRule({ id: "git" })
const status = aRule({ id: "status", pattern: "git status *" })
const push = aRule({ id: "push", pattern: "git push *", effect: "ask" })
const du = aRule({ id: "du", pattern: "du *" })

const change = (put, removed = []) =>
  standIn.replay({ type: "rules.changed", agentId: "a1", put, removed })
const verdictOf = (index, target) =>
  judge(index, aRequest({ target }), { ...aRequest().scene, now: Date.now() }).verdict

async function openBook() {
  standIn.routes["GET /agents/a1/rules"] = () => ({ items: [git, status, push, du], next: null })
  await standIn.signIn()
  return renderHook(() => useRuleBook("a1")).result
}

test("a hit leaves the book alone, while an edit or a delete changes its verdicts", async () => {
  const book = await openBook()
  const before = book.current
  await change([{ ...git, hitCount: 1 }])
  expect(book.current).toBe(before)

  await change([{ ...du, pattern: "df *", version: 2 }], ["push"])
  const verdicts = ["du x", "df x", "git push"].map((text) => verdictOf(book.current.index, text))
  expect(verdicts).toEqual(["ask", "allow", "allow"])
})

test("the rules in play judge as the whole book does, less the one being edited", async () => {
  const { current: book } = await openBook()
  const targets = ["git status", "git log | head", "git push"]
  const requests = targets.map((target) => aRequest({ target }))
  const under = (leftOutId) => {
    const index = new RuleIndex(rulesInPlay(book, requests, Date.now(), leftOutId))
    return targets.map((target) => verdictOf(index, target))
  }
  expect(under("push")).toEqual(["allow", "ask", "allow"])
  expect(under("status")).toEqual(["allow", "ask", "ask"])
  expect(under(undefined)).toEqual(targets.map((target) => verdictOf(book.index, target)))
  expect(rulesInPlay(book, requests, Date.now())).not.toContain(du)
})

test("a slow answer to a save does not wipe a hit that arrived first", async () => {
  await openBook()
  await change([{ ...git, hitCount: 1 }])
  standIn.routes["POST /agents/a1/rules/batch"] = () => ({ items: [git], next: null })
  await saveRules("a1", [git])
  expect(useRules.getState().byAgent.a1[0].hitCount).toBe(1)
})
