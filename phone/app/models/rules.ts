import { LIMITS, type Rule } from "@reins/protocol"
import { useEffect } from "react"
import { create } from "zustand"
import { callRelay, everyPage, type Problem } from "@/services/api"
import { relayLink } from "@/services/socket"
import { keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { keepWhere, without, type ById } from "@/utils/records"
import { useAgents } from "./agents"

interface RulesState {
  /** No entry means not loaded yet. */
  byAgent: ById<Rule[]>
  /** By agent: why the last load failed. */
  problems: ById<Problem>
}

export interface RuleChange {
  put?: Rule[]
  removed?: string[]
}

export const useRules = create<RulesState>(() => ({ byAgent: {}, problems: {} }))

/** The agents whose rules some screen shows, once for each such screen. */
const wanted: string[] = []

/** Puts this agent's rules ahead of the others that are still to be loaded. */
export function useRulesWanted(agentId: string): void {
  useEffect(() => {
    wanted.push(agentId)
    return () => void wanted.splice(wanted.indexOf(agentId), 1)
  }, [agentId])
}

/** Undefined until loaded. */
export function useAgentRules(agentId: string) {
  useRulesWanted(agentId)
  return useRules((state) => state.byAgent[agentId])
}

/** By agent being loaded: the changes since the load began, which its answer may lack. */
const loads = new Map<string, RuleChange[]>()

function changed(rules: Rule[], changes: RuleChange[]): Rule[] {
  const byId = new Map(rules.map((rule) => [rule.id, rule]))
  for (const { put = [], removed = [] } of changes) {
    for (const id of removed) byId.delete(id)
    for (const rule of put) {
      if (rule.version >= (byId.get(rule.id)?.version ?? 0)) byId.set(rule.id, rule)
    }
  }
  return [...byId.values()]
}

/** For what a REST call answered. Frames are applied already. */
export function applyRuleChanges(agentId: string, ...changes: RuleChange[]): void {
  loads.get(agentId)?.push(...changes)
  const { byAgent } = useRules.getState()
  const rules = byAgent[agentId]
  if (rules) useRules.setState({ byAgent: { ...byAgent, [agentId]: changed(rules, changes) } })
}

export async function loadRules(id: string): Promise<void> {
  const meanwhile: RuleChange[] = []
  loads.set(id, meanwhile)
  const outcome = await everyPage((cursor) =>
    callRelay("GET /agents/:id/rules", { id, input: { cursor, limit: LIMITS.pageItems } }),
  )
  if (loads.get(id) !== meanwhile) return
  loads.delete(id)
  if (!useAgents.getState().byId[id]) return
  useRules.setState(({ byAgent, problems }) =>
    outcome.ok
      ? {
          byAgent: { ...byAgent, [id]: changed(outcome.data, meanwhile) },
          problems: without(problems, id),
        }
      : { problems: { ...problems, [id]: outcome.problem } },
  )
}

keepOffline("rules", useRules, ({ byAgent }) => {
  // An agent's rules are kept whole or not at all: some of them would pass for all of them.
  const fewestFirst = Object.entries(byAgent).sort(([, a], [, b]) => a.length - b.length)
  return { byAgent: Object.fromEntries(takeWithin(fewestFirst)) }
})

relayLink.onBatch((frames) => {
  const changes = new Map<string, RuleChange[]>()
  for (const frame of frames) {
    if (frame.type !== "rules.changed") continue
    changes.set(frame.agentId, [...(changes.get(frame.agentId) ?? []), frame])
  }
  changes.forEach((ofAgent, agentId) => applyRuleChanges(agentId, ...ofAgent))
})

/** A browser makes six calls at once, and the screen in view must not wait behind fifty. */
const LOADS_AT_ONCE = 3
let stale = new Set<string>()

async function loadEach(ids: Set<string>): Promise<void> {
  while (ids === stale && relayLink.state === "online") {
    const id = [...wanted, ...ids].find((one) => ids.has(one))
    if (id === undefined) return
    ids.delete(id)
    await loadRules(id)
  }
}

// Hits and edits made while the link was down came in no frame.
relayLink.onConnected(() => {
  stale = new Set(Object.keys(useAgents.getState().byId))
  for (let n = 0; n < LOADS_AT_ONCE; n++) void loadEach(stale)
})

useAgents.subscribe(({ byId }, before) => {
  const { byAgent } = useRules.getState()
  if (Object.keys(byAgent).some((id) => before.byId[id] && !byId[id])) {
    useRules.setState({ byAgent: keepWhere(byAgent, (_, id) => id in byId) })
  }
  if (relayLink.state !== "online") return
  for (const id of Object.keys(byId)) if (!before.byId[id]) void loadRules(id)
})
