import type { ApprovalRequest, Rule } from "@reins/protocol"
import { judge, RuleIndex } from "@reins/rules"
import { indexById, type ById } from "@/utils/records"
import { useRules, useRulesWanted } from "./rules"

/** An agent's rules, ready for judging. A hit leaves it the same object, so its counts are stale. */
export interface RuleBook {
  rules: Rule[]
  byId: ById<Rule>
  index: RuleIndex
}

/** By agent: the book, and the store's list that it was last checked against. */
const books = new Map<string, { book: RuleBook; source: Rule[] }>()

/** Compiles only what changed, since an agent may have 10,000 rules. */
function revised(book: RuleBook | undefined, rules: Rule[]): RuleBook {
  const changed = rules.filter(({ id, version }) => book?.byId[id]?.version !== version)
  if (book && changed.length === 0 && book.rules.length === rules.length) return book
  const index = book?.index ?? new RuleIndex()
  const byId = indexById(rules)
  for (const { id } of book?.rules ?? []) if (!byId[id]) index.remove(id)
  for (const rule of changed) index.put(rule)
  return { rules, byId, index }
}

function bookOf(agentId: string, source: Rule[] | undefined): RuleBook | undefined {
  if (!source) return undefined
  const last = books.get(agentId)
  if (last?.source === source) return last.book
  const book = revised(last?.book, source)
  books.set(agentId, { book, source })
  return book
}

useRules.subscribe(({ byAgent }) => {
  for (const agentId of books.keys()) if (!byAgent[agentId]) books.delete(agentId)
})

/** Undefined until the agent's rules have loaded. */
export function useRuleBook(agentId: string) {
  useRulesWanted(agentId)
  return useRules((state) => bookOf(agentId, state.byAgent[agentId]))
}

/**
 * The few rules that decide any part of these requests. Judging the requests again under these
 * alone gives the same verdicts, at a cost that does not grow with the book.
 */
export function rulesInPlay(
  { index, byId }: RuleBook,
  requests: ApprovalRequest[],
  now: number,
  leftOutId = "",
): Rule[] {
  index.remove(leftOutId)
  const ids = requests.flatMap((request) =>
    judge(index, request, { ...request.scene, now }).parts.flatMap((part) => part.ruleIds),
  )
  const leftOut = byId[leftOutId]
  if (leftOut) index.put(leftOut)
  return [...new Set(ids)].flatMap((id) => byId[id] ?? [])
}
