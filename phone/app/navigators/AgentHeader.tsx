import { useNavigation } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Hourglass from "lucide-react-native/icons/hourglass"
import Search from "lucide-react-native/icons/search"
import Square from "lucide-react-native/icons/square"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import {
  askToConfirm,
  Banner,
  Button,
  Header,
  IconButton,
  OfflineBanner,
  StartButton,
} from "@/components"
import { PausedBanner } from "@/components/schedules/PausedBanner"
import { t } from "@/i18n"
import {
  stopAgent,
  useAgent,
  useAgentStatus,
  useHost,
  useIsOwner,
  useStopWait,
  useSurelyStopped,
} from "@/models"
import { layout, size, space } from "@/theme"
import { hasLiveSchedule } from "@/utils/scheduleTiming"

export function AgentHeader({ agentId }: { agentId: string }) {
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const agent = useAgent(agentId)
  const status = useAgentStatus(agentId)
  const host = useHost(agent?.hostId)
  const stopWait = useStopWait(agentId)
  const stopped = useSurelyStopped(agentId)
  const isOwner = useIsOwner()
  if (!agent || !status) return null

  const stop = async () => {
    const pauses = isOwner && hasLiveSchedule(agent)
    const confirmed = await askToConfirm({
      title: t("agents.stopTitle", { name: agent.name }),
      message: [t("agents.stopHelp"), pauses && t("schedules.stopPauses")]
        .filter(Boolean)
        .join(" "),
      action: t("agents.stopConfirm"),
      danger: true,
    })
    if (confirmed) stopAgent(agentId)
  }

  const actions = (
    <>
      {width / fontScale >= size.roomyHeader && (
        <IconButton
          icon={Search}
          label={t("transcript.search.title")}
          onPress={() => navigation.navigate("TranscriptSearch", { agentId })}
          style={styles.close}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        label={t("agents.options")}
        onPress={() => navigation.navigate("AgentOptions", { agentId })}
      />
      {agent.canStart && (
        <StartButton
          agent={agent}
          label={t("agents.start.open")}
          hidden={!stopped}
          onSent={() => navigation.navigate("Agent", { agentId, screen: "Transcript" })}
        />
      )}
      {!(stopped && agent.canStart) && (
        <Button
          preset="danger"
          icon={Square}
          label={t("agents.stop")}
          disabled={stopped}
          onPress={stop}
        />
      )}
    </>
  )

  // The status goes first, since a long host name is cut short.
  const facts = [t(`agents.status.${status}`), agent.demo && t("agents.demo"), host?.name]
  return (
    <View testID="agent-header" style={[layout.column, { paddingTop: top }]}>
      <Header
        leave="back"
        title={agent.name}
        subtitle={facts.filter(Boolean).join(" · ")}
        actions={actions}
      />
      <OfflineBanner />
      <PausedBanner agent={agent} />
      {stopWait === "relay" && (
        <Banner inset icon={Hourglass} text={t("agents.stopWaitsForRelay")} />
      )}
      {stopWait === "host" && host && (
        <Banner inset icon={Hourglass} text={t("agents.stopWaitsForHost", { host: host.name })} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ close: { marginRight: -space.xxs } })
