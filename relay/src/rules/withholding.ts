import type { Rule } from "@reins/protocol"
import { isOutdated, type AgentRow } from "../core/agents"
import { ruleEngine } from "./engine"

/** After a restore, no allow rule reaches the agent or settles its requests. */
export const withholdsAllows = (agent: AgentRow) =>
  agent.restoredAt !== null || agent.awaitsKeptRules === 1

/** Only allow rules are ever left out, so the host approves less for it and never more. */
export async function rulesToGive(agent: AgentRow, rules: Rule[]): Promise<Rule[]> {
  if (withholdsAllows(agent)) return rules.filter(({ effect }) => effect !== "allow")
  if (!isOutdated(agent)) return rules
  const { protocolNeededBy } = await ruleEngine()
  return rules.filter((rule) => protocolNeededBy(rule) <= (agent.protocol ?? 1))
}
