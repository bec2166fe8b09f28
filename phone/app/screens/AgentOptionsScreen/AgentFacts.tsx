import type { Agent } from "@reins/protocol"
import { View } from "react-native"
import { Card, Text } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useHost } from "@/models"
import { dayAndTime } from "@/utils/time"

export function AgentFacts({ agent }: { agent: Agent }) {
  const host = useHost(agent.hostId)
  const enabled = useReachable(agent.id) && agent.canStart
  const settings = useRelayQuery("GET /agents/:id/settings", { id: agent.id }, { enabled })
  const counts = { asked: agent.askedCount, automatic: agent.automaticCount }
  const facts = [
    ["kind", agent.demo ? t("agents.manage.demo") : t(`agents.manage.kinds.${agent.kind}`)],
    ["host", host?.name],
    ["model", settings.data?.model],
    ["started", agent.runId && dayAndTime(agent.startedAt)],
    ["actions", t("agents.manage.actionCounts", counts)],
  ] as const
  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name}>
            <Text preset="caption">{t(`agents.manage.${name}`)}</Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Card>
  )
}
