import type { Agent } from "@reins/protocol"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import SearchX from "lucide-react-native/icons/search-x"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { t } from "@/i18n"
import { loadRules, useAgent, useConnection, useHost, useRules } from "@/models"
import { Banner } from "../Banner"
import { EmptyState, LoadingState, ProblemState } from "../States"

/** In place of an agent's rules while the phone does not have them. */
export function RulesMissing({ agentId }: { agentId: string }) {
  const problem = useRules((state) => state.problems[agentId])
  const offline = useConnection((state) => state.link === "offline")
  const known = useConnection((state) => state.known)
  const agent = useAgent(agentId)
  if (known && !agent) return <EmptyState icon={SearchX} text={t("rules.agentGone")} />
  if (offline) return <EmptyState icon={WifiOff} text={t("rules.notCached")} />
  if (!problem) return <LoadingState />
  return <ProblemState problem={problem} onRetry={() => void loadRules(agentId)} />
}

/** A deleted rule has no row to mark, yet an offline computer goes on applying it. */
export function HostBehind({ agent }: { agent: Agent }) {
  const host = useHost(agent.hostId)
  if (!host || host.online || agent.hostRulesVersion >= agent.rulesVersion) return null
  return <Banner icon={RefreshCw} text={t("rules.hostBehind", { host: host.name })} />
}
