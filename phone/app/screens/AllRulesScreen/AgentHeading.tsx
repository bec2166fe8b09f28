import { useNavigation } from "@react-navigation/native"
import type { Agent } from "@reins/protocol"
import Plus from "lucide-react-native/icons/plus"
import { View } from "react-native"
import { IconButton, Text } from "@/components"
import { HostBehind, RulesMissing } from "@/components/rules/RuleNotices"
import { t } from "@/i18n"
import { useAgentRules, useHost, useOnline } from "@/models"
import { layout } from "@/theme"

export function AgentHeading({ agent }: { agent: Agent }) {
  const { id: agentId, name } = agent
  const navigation = useNavigation()
  const host = useHost(agent.hostId)
  const count = useAgentRules(agentId)?.length
  const online = useOnline()
  const size = count === 0 ? t("rules.empty") : count && t("rules.count", { count })
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text preset="heading" role="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text preset="caption" numberOfLines={1}>
            {[host?.name, size].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t("rules.addFor", { name })}
          disabled={!online}
          onPress={() => navigation.navigate("RuleEditor", { agentId })}
        />
      </View>
      <HostBehind agent={agent} />
      {count === undefined && <RulesMissing agentId={agentId} />}
    </View>
  )
}
