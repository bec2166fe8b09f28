import { nameKey } from "@reins/protocol"
import { nameOf, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { freeName, refuseTakenName } from "../names"

async function othersOn(tx: Transaction, hostId: string, agent?: AgentRow): Promise<AgentRow[]> {
  return (await tx.agents.ofHost(hostId)).filter((other) => other !== agent && !other.deleted)
}

export const refuseTakenAgentName = (name: string, others: AgentRow[], present?: string) =>
  refuseTakenName(
    "an agent on that computer",
    name,
    others.map((other) => nameOf(other)),
    present,
  )

export async function renameAgent(tx: Transaction, agent: AgentRow, name: string): Promise<void> {
  refuseTakenAgentName(name, await othersOn(tx, agent.hostId, agent), nameOf(agent))
  agent.name = name
}

/** A new agent gets a number after a name that is taken. A retired agent gives the name up. */
export async function settleName(tx: Transaction, agent: AgentRow): Promise<void> {
  const [name, others] = [nameOf(agent), await othersOn(tx, agent.hostId, agent)]
  const twins = others.filter((other) => nameKey(nameOf(other)) === nameKey(name))
  for (const renamed of twins.every(({ retired }) => retired) ? twins : [agent]) {
    renamed.name = freeName(
      name,
      [agent, ...others].map((each) => nameOf(each)),
    )
  }
}
