import type { Rule } from "@reins/protocol"
import type { AgentRow } from "../core/agents"

/** After a restore, no allow rule reaches the agent or settles its requests. */
export const withholdsAllows = (agent: AgentRow) =>
  agent.restoredAt !== null || agent.awaitsKeptRules === 1

export const rulesToGive = (agent: AgentRow, rules: Rule[]): Rule[] =>
  withholdsAllows(agent) ? rules.filter(({ effect }) => effect !== "allow") : rules
