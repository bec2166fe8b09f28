import { isoTime, type FromHost, type HostOrder, type ToHost } from "@reins/protocol"
import { stopOrder } from "../agents/stop"
import type { Transaction } from "../core/transaction"
import { missedInstructions } from "../messages/sending"
import { missedDecisions } from "../requests/closing"
import { missedRules } from "../rules/syncing"

type Hello = Extract<FromHost, { type: "hello" }>

/** Stops and instructions come before rules and decisions, so nothing is approved past them. */
export async function welcome(tx: Transaction, hostId: string, hello: Hello): Promise<ToHost> {
  const known = await tx.agents.ofHost(hostId)
  const agents = known.filter((agent) => !agent.deleted)
  const held = new Map(Object.entries(hello.rulesVersions))
  const orders: HostOrder[] = []

  for (const agent of known) {
    if (agent.deleted && held.has(agent.id)) orders.push({ type: "forget", agentId: agent.id })
  }
  orders.push(...agents.flatMap((agent) => stopOrder(agent) ?? []))
  orders.push(...(await missedInstructions(tx, agents)))

  for (const agent of agents) {
    const update = await missedRules(tx, agent, held.get(agent.id) ?? 0)
    if (update) orders.push({ type: "rules", ...update })
  }
  // Rules held for an agent that this account has never seen were not made by its owner.
  for (const { id } of known) held.delete(id)
  for (const [agentId, version] of held) {
    if (version === 0) continue
    orders.push({ type: "rules", agentId, version: 0, replace: true, put: [], removed: [] })
  }

  orders.push(...(await missedDecisions(tx, agents, new Set(hello.pendingIds))))
  const lastSeqs = Object.fromEntries(agents.map(({ id, lastSeq }) => [id, lastSeq]))
  return { type: "welcome", now: isoTime(tx.now), lastSeqs, orders }
}
