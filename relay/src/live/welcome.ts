import { isoTime, PROTOCOL_VERSION, type HostOrder, type ToHost } from "@reins/protocol"
import { markGone } from "../agents/reports"
import { stopOrder } from "../agents/stop"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import type { Hello, HostRow } from "../hosts/records"
import { missedInstructions, missedTakeBacks, settledInstructions } from "../instructions/orders"
import { closeQuestions } from "../questions/records"
import { missedDecisions } from "../requests/closing"
import { noteRestore, showsRestore } from "../restore/records"
import { missedRules } from "../rules/syncing"

/** The rules version that the host holds, for each agent that it has. */
type Held = Map<string, number>

async function rulesFor(tx: Transaction, before: HostRow, agents: AgentRow[], held: Held) {
  const orders: HostOrder[] = []
  for (const agent of agents) {
    // Such a host will never answer with the rules that it kept.
    if (!held.has(agent.id)) agent.awaitsKeptRules = 0
    // A computer that has been updated gets them all anew.
    if (before.protocol !== PROTOCOL_VERSION && agent.rulesVersion > 0) agent.rulesVersion++
    const update = await missedRules(tx, agent, held.get(agent.id) ?? 0)
    if (update) orders.push({ type: "rules", ...update })
  }
  return orders
}

/** This database has no record that the owner made them. Only Never and ask rules may come back. */
function clearUnknownRules(known: AgentRow[], held: Held): HostOrder[] {
  const none = { type: "rules", version: 0, replace: true, restored: true } as const
  return [...held]
    .filter(([agentId, version]) => version > 0 && !known.some(({ id }) => id === agentId))
    .map(([agentId]) => ({ ...none, agentId, put: [], removed: [] }))
}

/**
 * All that the host missed. Stops and the owner's words come before rules and allows, so nothing is
 * approved past them. `before` is the host as of its last connection.
 */
export async function welcome(tx: Transaction, before: HostRow, hello: Hello): Promise<ToHost> {
  const known = await tx.agents.ofHost(before.id)
  const agents = known.filter((agent) => !agent.deleted)
  const held: Held = new Map(Object.entries(hello.rulesVersions))
  if (showsRestore(known, held)) await noteRestore(tx)

  for (const agent of agents) {
    if (!held.has(agent.id)) markGone(agent)
    await closeQuestions(tx, agent, hello.questionIds)
  }
  const decisions = await missedDecisions(tx, agents, new Set(hello.pendingIds))
  const forgotten = known.filter(({ id, deleted }) => deleted && held.has(id))
  const orders: HostOrder[] = [
    ...forgotten.map(({ id }) => ({ type: "forget", agentId: id }) as const),
    ...agents.flatMap((agent) => stopOrder(agent) ?? []),
    ...(await settledInstructions(tx, agents, hello.unreadIds ?? [])),
    ...(await missedInstructions(tx, agents)),
    ...(await missedTakeBacks(tx, agents)),
    ...(await rulesFor(tx, before, agents, held)),
    ...clearUnknownRules(known, held),
    ...decisions,
  ]
  const lastSeqs = Object.fromEntries(agents.map(({ id, lastSeq }) => [id, lastSeq]))
  return { type: "welcome", now: isoTime(tx.now), protocol: PROTOCOL_VERSION, lastSeqs, orders }
}
