import { useNavigation } from "@react-navigation/native"
import type { Agent } from "@reins/protocol"
import { View } from "react-native"
import { Card, StatusChip, Text } from "@/components"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { useAgentStatus, useHost } from "@/models"
import { layout } from "@/theme"
import { visibleLine } from "@/utils/visibleText"

export function AgentRow({ agent, position }: { agent: Agent; position: number }) {
  const navigation = useNavigation()
  const host = useHost(agent.hostId)
  const status = useAgentStatus(agent.id) ?? agent.status
  const steady = useSteady(`${agent.id} ${position}`)
  const actions = agent.askedCount + agent.automaticCount
  const percent = Math.floor((100 * agent.automaticCount) / actions)
  return (
    <Card
      testID="agent-row"
      attention={status === "waiting"}
      held={!steady}
      onPress={() => navigation.navigate("Agent", { agentId: agent.id })}
    >
      <View style={layout.spread}>
        <Text preset="large" numberOfLines={1} style={layout.fill}>
          {agent.name}
        </Text>
        <StatusChip status={status} pending={agent.pendingCount} />
      </View>
      {agent.activity !== "" && <Text numberOfLines={1}>{visibleLine(agent.activity)}</Text>}
      <View style={layout.spread}>
        <Text preset="caption" numberOfLines={1} style={layout.fill}>
          {host?.name}
        </Text>
        {actions > 0 && <Text preset="caption">{t("agents.onItsOwn", { percent })}</Text>}
      </View>
    </Card>
  )
}
