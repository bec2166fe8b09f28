import type { Page, Rule, RuleDraft, RulePatch } from "@reins/protocol"
import { callRelay, type Outcome } from "@/services/api"
import { applyRuleChanges, useRules } from "./rules"

/** A frame may have overtaken the answer, with hits that the answer lacks. */
function take(agentId: string, rules: Rule[]): void {
  const held = new Map(useRules.getState().byAgent[agentId]?.map((rule) => [rule.id, rule.version]))
  const put = rules.filter(({ id, version }) => version > (held.get(id) ?? -1))
  if (put.length > 0) applyRuleChanges(agentId, { put })
}

function takeOne(outcome: Outcome<Rule>): Outcome<Rule> {
  if (outcome.ok) take(outcome.data.agentId, [outcome.data])
  return outcome
}

function takeAll(agentId: string, outcome: Outcome<Page<Rule>>): Outcome<Rule[]> {
  if (!outcome.ok) return outcome
  take(agentId, outcome.data.items)
  return { ok: true, data: outcome.data.items }
}

/** Saves all or none. */
export async function saveRules(id: string, drafts: RuleDraft[]) {
  return takeAll(id, await callRelay("POST /agents/:id/rules/batch", { id, input: { drafts } }))
}

export async function copyRulesTo(id: string, ruleIds: string[], retarget: boolean) {
  const input = { ruleIds, retarget }
  return takeAll(id, await callRelay("POST /agents/:id/rules/copy", { id, input }))
}

export async function editRule(id: string, input: RulePatch) {
  return takeOne(await callRelay("PATCH /rules/:id", { id, input }))
}

export async function restoreRule(id: string) {
  return takeOne(await callRelay("POST /rules/:id/restore", { id }))
}

export async function deleteRule({ id, agentId }: Rule) {
  const outcome = await callRelay("DELETE /rules/:id", { id })
  if (outcome.ok) applyRuleChanges(agentId, { removed: [id] })
  return outcome
}
