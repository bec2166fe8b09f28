import type { RulesUpdate } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { allRulesOf } from "./records"
import { rulesToGive, withholdsAllows } from "./withholding"

async function wholeSet(tx: Transaction, agent: AgentRow): Promise<RulesUpdate> {
  const put = rulesToGive(agent, await allRulesOf(tx, agent))
  agent.sentRulesVersion = agent.rulesVersion
  const restored = agent.awaitsKeptRules ? true : undefined
  return {
    agentId: agent.id,
    version: agent.rulesVersion,
    replace: true,
    put,
    removed: [],
    restored,
  }
}

/** For when the rules that the host may be given have changed. It is a new version. */
export async function resendRules(tx: Transaction, agent: AgentRow): Promise<void> {
  agent.rulesVersion++
  if (agent.link) tx.toHost(agent.hostId, { type: "rules", ...(await wholeSet(tx, agent)) })
}

/**
 * The whole set, unless the host holds the current version and is known to. After either side is
 * restored from a backup, equal numbers alone would not mean equal rules.
 */
export async function missedRules(
  tx: Transaction,
  agent: AgentRow,
  held: number,
): Promise<RulesUpdate | undefined> {
  const current = held === agent.rulesVersion && held === agent.hostRulesVersion
  if (current && !agent.awaitsKeptRules) return undefined
  if (withholdsAllows(agent) || held > agent.sentRulesVersion)
    agent.rulesVersion = Math.max(agent.rulesVersion, held + 1)
  agent.hostRulesVersion = Math.min(held, agent.hostRulesVersion)
  return wholeSet(tx, agent)
}

export function confirmRules(agent: AgentRow, version: number): void {
  if (version <= agent.rulesVersion)
    agent.hostRulesVersion = Math.max(agent.hostRulesVersion, version)
}
