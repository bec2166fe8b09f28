import Bot from "lucide-react-native/icons/bot"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { t } from "@/i18n"
import { useAgent, useConnection, useHost } from "@/models"
import type { Problem } from "@/services/api"
import { EmptyState, LoadingState, ProblemState } from "./States"
import { WhenKnown } from "./WhenKnown"

export function AgentGone() {
  return (
    <WhenKnown>
      <EmptyState icon={Bot} text={t("agents.gone")} />
    </WhenKnown>
  )
}

/** Why nothing can be asked of a computer now, if so. */
export function useAwayText(hostId: string | undefined): string | undefined {
  const host = useHost(hostId)
  const offline = useConnection((state) => state.link === "offline")
  if (offline) return t("agents.away.relay")
  return host?.online === false ? t("agents.away.host", { host: host.name }) : undefined
}

interface Props {
  agentId: string
  problem: Problem | undefined
  reload(): void
}

/** Stands in for what an agent's computer has yet to answer. */
export function ComputerState({ agentId, problem, reload }: Props) {
  const agent = useAgent(agentId)
  const away = useAwayText(agent?.hostId)
  if (!agent) return <AgentGone />
  if (away) return <EmptyState icon={CloudOff} text={away} />
  return problem ? <ProblemState problem={problem} onRetry={reload} /> : <LoadingState />
}
