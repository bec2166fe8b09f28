import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import {
  APPROVED_EACH_TIME,
  Refusal,
  type Rule,
  type ruleCopySchema,
  type RuleDraft,
  type RulePatch,
} from "@reins/protocol"
import type { z } from "zod"
import { reportOf, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { requirePro } from "../identity/users"
import { notFound } from "../refusals"
import { query, type Params } from "../storage/query"
import { editRules, type RulesEdit } from "./edit"
import { ruleEngine } from "./engine"
import {
  findRule,
  isActive,
  listedRules,
  ruleOf,
  storedTerms,
  termsOf,
  type RuleRow,
  type Terms,
} from "./records"

const withIdentity = query((db, param: Params<{ agentKey: number; identity: string }>) =>
  listedRules(db, param("agentKey")).selectAll().where("identity", "=", param("identity")),
)

/** Empty narrowings are left out, so that each rule has one stored form. */
export function plainTerms(draft: Omit<RuleDraft, "minutes">): Terms {
  const {
    actionType,
    pattern,
    effect = "allow",
    within,
    methods,
    trial,
    unconfined,
    scriptPins,
  } = draft
  return {
    actionType,
    pattern,
    effect,
    ...(within?.length ? { within } : {}),
    ...(methods?.length ? { methods } : {}),
    ...(trial ? { trial } : {}),
    ...(unconfined ? { unconfined } : {}),
    ...(scriptPins && Object.keys(scriptPins).length > 0 ? { scriptPins } : {}),
  }
}

async function checkedTerms(draft: Omit<RuleDraft, "minutes">): Promise<Terms> {
  const { asMeant, refusalOf } = await ruleEngine()
  const refusal = refusalOf(draft)
  if (!refusal) return plainTerms(asMeant(draft))
  throw new Refusal(
    refusal.endsWith(APPROVED_EACH_TIME) ? "approved_each_time" : "bad_input",
    refusal,
  )
}

async function expiryAfter(tx: Transaction, minutes: number | null | undefined) {
  return minutes ? Math.min(tx.now + minutes * 60_000, await requirePro(tx)) : null
}

/** Adds the rule, or renews its equal. Renewing never shortens a rule. */
export async function save(edit: RulesEdit, terms: Terms, expiresAt: number | null): Promise<Rule> {
  const {
    tx: { sql, userId, now, device },
    agent,
  } = edit
  const fresh = { ...(await storedTerms(terms, device)), agentKey: agent.key, expiresAt }
  const equals = await sql.all(withIdentity, fresh)
  const renewed = (row: RuleRow): Terms => {
    const old = termsOf(row)
    return terms.scriptPins
      ? { ...old, scriptPins: { ...old.scriptPins, ...terms.scriptPins } }
      : old
  }
  const samePins = (row: RuleRow) => isDeepStrictEqual(renewed(row), termsOf(row))

  const lasting = equals.find((row) => row.expiresAt === null)
  if (lasting && samePins(lasting)) return ruleOf(agent, lasting)
  // A grant for a changed script stands beside the lasting rule, which it must not renew for good.
  const equal = (expiresAt === null && lasting) || equals.find((row) => row.expiresAt !== null)
  if (!equal) {
    const unused = { hitCount: 0, lastHitAt: null, version: 0, deleted: 0, purgeAt: null } as const
    return edit.put({ ...fresh, ...unused, id: randomUUID(), userId, createdAt: now })
  }
  const until =
    expiresAt !== null && samePins(equal) ? Math.max(expiresAt, equal.expiresAt ?? 0) : expiresAt
  return edit.put({ ...equal, ...(await storedTerms(renewed(equal), device)), expiresAt: until })
}

const saveDraft = async (edit: RulesEdit, draft: RuleDraft) =>
  save(edit, await checkedTerms(draft), await expiryAfter(edit.tx, draft.minutes))

export function saveDrafts(tx: Transaction, agent: AgentRow, drafts: RuleDraft[]): Promise<Rule[]> {
  return editRules(tx, agent, async (edit) => {
    const saved = new Map<string, Rule>()
    for (const draft of drafts) {
      const rule = await saveDraft(edit, draft)
      saved.set(rule.id, rule)
    }
    return [...saved.values()]
  })
}

async function requireRule(tx: Transaction, id: string, { evenDeleted = false } = {}) {
  const row = await findRule(tx, id)
  const gone = !row || (row.deleted && !evenDeleted) || tx.now >= (row.purgeAt ?? Infinity)
  if (gone) throw notFound("rule")
  return { row, agent: await tx.agents.owning(row, "rule") }
}

/** Each copy starts with no hits. A grant's copy ends when the grant does. */
export function copyRules(
  tx: Transaction,
  agent: AgentRow,
  { ruleIds, retarget }: z.output<typeof ruleCopySchema>,
): Promise<Rule[]> {
  return editRules(tx, agent, async (edit) => {
    const copies = new Map<string, Rule>()
    for (const id of ruleIds) {
      const { row, agent: source } = await requireRule(tx, id)
      const terms = retarget
        ? plainTerms(
            (await ruleEngine()).retargetRule(termsOf(row), reportOf(source), reportOf(agent)),
          )
        : termsOf(row)
      const copy = await save(edit, terms, row.expiresAt)
      copies.set(copy.id, copy)
    }
    return [...copies.values()]
  })
}

async function hasActiveEqual(tx: Transaction, rule: RuleRow): Promise<boolean> {
  const equals = await tx.sql.all(withIdentity, rule)
  return equals.some((row) => row.id !== rule.id && isActive(row, tx.now))
}

export async function editRule(tx: Transaction, id: string, patch: RulePatch): Promise<Rule> {
  const { row, agent } = await requireRule(tx, id)
  const { minutes, ifVersion, add = [], ...fields } = patch
  if (ifVersion !== undefined && ifVersion !== row.version) {
    throw new Refusal("changed", "This rule was changed after you opened it. Look at it again.")
  }
  if (minutes === undefined && !isActive(row, tx.now)) {
    throw new Refusal("bad_input", "This temporary rule has ended. Choose how long it should last.")
  }
  const terms = await checkedTerms({ ...termsOf(row), ...fields })
  const expiresAt = minutes === undefined ? row.expiresAt : await expiryAfter(tx, minutes)
  const edited = { ...row, ...(await storedTerms(terms, tx.device)), expiresAt }
  return editRules(tx, agent, async (edit) => {
    if (edited.identity !== row.identity && (await hasActiveEqual(tx, edited))) {
      throw new Refusal("bad_input", "This agent already has that rule")
    }
    const rule = await edit.put(edited)
    for (const draft of add) await saveDraft(edit, draft)
    return rule
  })
}

export async function deleteRule(tx: Transaction, id: string): Promise<void> {
  const { row, agent } = await requireRule(tx, id)
  await editRules(tx, agent, (edit) => edit.remove(row))
}

export async function restoreRule(tx: Transaction, id: string): Promise<Rule> {
  const { row, agent } = await requireRule(tx, id, { evenDeleted: true })
  if (!row.deleted) return ruleOf(agent, row)
  return editRules(tx, agent, async (edit) =>
    (await hasActiveEqual(tx, row))
      ? save(edit, { ...termsOf(row), scriptPins: undefined }, row.expiresAt)
      : edit.put(row),
  )
}
