import { useNavigation } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Hourglass from "lucide-react-native/icons/hourglass"
import Square from "lucide-react-native/icons/square"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { askToConfirm, Banner, Button, Header, IconButton, OfflineBanner } from "@/components"
import { t } from "@/i18n"
import { stopAgent, useAgent, useAgents, useAgentStatus, useHost, useOnline } from "@/models"
import { layout } from "@/theme"

export function AgentHeader({ agentId }: { agentId: string }) {
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const agent = useAgent(agentId)
  const status = useAgentStatus(agentId)
  const host = useHost(agent?.hostId)
  const online = useOnline()
  const stopKept = useAgents((state) => agentId in state.keptStops)
  if (!agent || !status) return null

  const stop = async () => {
    const confirmed = await askToConfirm({
      title: t("agents.stopTitle", { name: agent.name }),
      message: t("agents.stopHelp"),
      action: t("agents.stopConfirm"),
      danger: true,
    })
    if (confirmed) stopAgent(agentId)
  }

  const actions = (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("agents.options")}
        onPress={() => navigation.navigate("AgentOptions", { agentId })}
      />
      <Button
        preset="danger"
        icon={Square}
        label={t("agents.stop")}
        disabled={status === "stopped"}
        onPress={stop}
      />
    </>
  )

  return (
    <View style={[layout.column, { paddingTop: top }]}>
      <Header
        leave="back"
        title={agent.name}
        subtitle={[host?.name, t(`agents.status.${status}`)].filter(Boolean).join(" · ")}
        actions={actions}
      />
      <OfflineBanner />
      {stopKept && !online && (
        <Banner inset icon={Hourglass} text={t("agents.stopWaitsForRelay")} />
      )}
      {!!agent.stopRequestedAt && host && !host.online && (
        <Banner inset icon={Hourglass} text={t("agents.stopWaitsForHost", { host: host.name })} />
      )}
    </View>
  )
}
