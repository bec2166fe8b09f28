import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import { Refusal, type Rule, type RuleDraft, type RulePatch } from "@reins/protocol"
import { refusalOf, ruleKey } from "@reins/rules"
import { requirePro } from "../accounts/pro"
import { sha256 } from "../accounts/tokens"
import type { AgentRow } from "../agents/records"
import type { Change } from "../change"
import { notFound } from "../refusals"
import { query } from "../storage/query"
import {
  findRule,
  isActive,
  listedRules,
  ruleOf,
  termsOf,
  type RuleRow,
  type Terms,
} from "./records"
import { revise, type Revision } from "./revision"

const withIdentity = query((db, $: { agentKey: number; identity: string }) =>
  listedRules(db, $.agentKey).selectAll().where("identity", "=", $.identity),
)

/** Empty narrowings are left out, so that each rule has one stored form. */
function checkedTerms(draft: Omit<RuleDraft, "minutes">): Terms {
  const refusal = refusalOf(draft)
  if (refusal) throw new Refusal("approved_each_time", refusal)
  const { actionType, pattern, effect = "allow", within, methods, scriptPins } = draft
  return {
    actionType,
    pattern,
    effect,
    ...(within?.length ? { within } : {}),
    ...(methods?.length ? { methods } : {}),
    ...(scriptPins && Object.keys(scriptPins).length > 0 ? { scriptPins } : {}),
  }
}

const stored = (terms: Terms) => ({ identity: sha256(ruleKey(terms)), body: JSON.stringify(terms) })

async function expiryAfter(change: Change, minutes: number | null | undefined) {
  return minutes ? Math.min(change.now + minutes * 60_000, await requirePro(change)) : null
}

/** Adds the rule, or renews its equal. Renewing never shortens a rule. */
async function save(revision: Revision, terms: Terms, expiresAt: number | null): Promise<Rule> {
  const {
    change: { sql, userId, now },
    agent,
  } = revision
  const fresh = { ...stored(terms), agentKey: agent.key, expiresAt }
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
    return revision.put({ ...fresh, ...unused, id: randomUUID(), userId, createdAt: now })
  }
  const until =
    expiresAt !== null && samePins(equal) ? Math.max(expiresAt, equal.expiresAt ?? 0) : expiresAt
  return revision.put({ ...equal, ...stored(renewed(equal)), expiresAt: until })
}

export function saveDrafts(change: Change, agent: AgentRow, drafts: RuleDraft[]): Promise<Rule[]> {
  return revise(change, agent, async (revision) => {
    const saved = new Map<string, Rule>()
    for (const draft of drafts) {
      const rule = await save(
        revision,
        checkedTerms(draft),
        await expiryAfter(change, draft.minutes),
      )
      saved.set(rule.id, rule)
    }
    return [...saved.values()]
  })
}

async function requireRule(change: Change, id: string, { evenDeleted = false } = {}) {
  const row = await findRule(change, id)
  const gone = !row || (row.deleted && !evenDeleted) || change.now >= (row.purgeAt ?? Infinity)
  if (gone) throw notFound("rule")
  return { row, agent: await change.agents.owning(row, "rule") }
}

/** Each copy starts with no hits. A grant's copy ends when the grant does. */
export function copyRules(change: Change, agent: AgentRow, ruleIds: string[]): Promise<Rule[]> {
  return revise(change, agent, async (revision) => {
    const copies = new Map<string, Rule>()
    for (const id of ruleIds) {
      const { row } = await requireRule(change, id)
      const copy = await save(revision, termsOf(row), row.expiresAt)
      copies.set(copy.id, copy)
    }
    return [...copies.values()]
  })
}

async function activeEqual(change: Change, rule: RuleRow): Promise<RuleRow | undefined> {
  const equals = await change.sql.all(withIdentity, rule)
  return equals.find((row) => row.id !== rule.id && isActive(row, change.now))
}

export async function editRule(change: Change, id: string, patch: RulePatch): Promise<Rule> {
  const { row, agent } = await requireRule(change, id)
  const { minutes, ...fields } = patch
  const terms = checkedTerms({ ...termsOf(row), ...fields })
  const expiresAt = minutes === undefined ? row.expiresAt : await expiryAfter(change, minutes)
  const edited = { ...row, ...stored(terms), expiresAt }
  if (edited.identity !== row.identity && (await activeEqual(change, edited))) {
    throw new Refusal("bad_input", "This agent already has that rule")
  }
  return revise(change, agent, (revision) => revision.put(edited))
}

export async function deleteRule(change: Change, id: string): Promise<void> {
  const { row, agent } = await requireRule(change, id)
  await revise(change, agent, (revision) => revision.remove(row))
}

export async function restoreRule(change: Change, id: string): Promise<Rule> {
  const { row, agent } = await requireRule(change, id, { evenDeleted: true })
  if (!row.deleted) return ruleOf(agent, row)
  const madeAgain = await activeEqual(change, row)
  return revise(change, agent, (revision) =>
    madeAgain
      ? save(revision, { ...termsOf(row), scriptPins: undefined }, row.expiresAt)
      : revision.put(row),
  )
}
