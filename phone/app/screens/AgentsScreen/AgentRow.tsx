import { useNavigation } from "@react-navigation/native"
import { factsText, type Agent } from "@reins/protocol"
import { headlineOf } from "@reins/rules"
import { memo, useMemo } from "react"
import { View } from "react-native"
import { Card, Chip, StatusChip, Text } from "@/components"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import {
  pendingOf,
  useAgent,
  useAgentStatus,
  useHost,
  useOpenQuestions,
  useRequests,
  useStopWait,
} from "@/models"
import { duration, layout } from "@/theme"
import { nextStartOf, shortStartText } from "@/utils/scheduleTiming"
import { agoText } from "@/utils/time"
import { monthUsageText } from "@/utils/usageText"
import { proseLine } from "@/utils/visibleText"
import { useTaskUndone } from "./useTaskUndone"

function useActivity(agent: Agent): string {
  const host = useHost(agent.hostId)
  const status = useAgentStatus(agent.id) ?? agent.status
  const stopWait = useStopWait(agent.id)
  const oldest = useRequests((state) => pendingOf(state, agent.id)[0])
  const [asked] = useOpenQuestions(agent.id)
  const headline = useMemo(() => oldest && headlineOf(oldest), [oldest])
  const asks = headline ?? asked?.question
  const now = useRelayNow(duration.slowTick)
  if (stopWait) {
    const what = stopWait === "host" && host ? host.name : t("agents.aConnection")
    return t("agents.stopWaiting", { what })
  }
  if (status === "offline" && host) {
    return t("agents.lastSeen", { ago: agoText(host.lastSeenAt, now) })
  }
  if (status === "waiting" && asks) return t("agents.asks", { what: asks })
  return (status !== "stopping" && agent.activity) || t(`agents.doing.${status}`)
}

function scheduleText({ schedules = [] }: Agent): string | undefined {
  const next = nextStartOf(schedules)
  if (next) return t("schedules.nextShort", { time: shortStartText(next) })
  return schedules.some(({ paused }) => paused) ? t("schedules.pausedShort") : undefined
}

/** Reins' own word under the agent's: what its last task did, or else what it has used. */
function useFactsLine(agent: Agent): string {
  const undone = useTaskUndone(agent)
  if (agent.result && agent.taskFacts) {
    const counts = factsText(agent.taskFacts)
    return undone ? t("undo.undoneCounts", { state: t(`undo.undone.${undone}`), counts }) : counts
  }
  const used = monthUsageText(agent)
  return used ? t("agents.spending.thisMonth", { used }) : t(`agents.manage.kinds.${agent.kind}`)
}

/** Always four lines, so that news from one agent does not move the rows under it. */
function Lines({ agent }: { agent: Agent }) {
  const host = useHost(agent.hostId)
  const status = useAgentStatus(agent.id) ?? agent.status
  const activity = useActivity(agent)
  const facts = useFactsLine(agent)
  const actions = agent.askedCount + agent.automaticCount
  const percent = Math.floor((100 * agent.automaticCount) / actions)
  const scheduled = scheduleText(agent)
  const working = status === "running" || status === "waiting"
  const resting = status === "stopped" || status === "offline"
  return (
    <>
      <View style={layout.spread}>
        <View style={[layout.row, layout.fill]}>
          <Text preset="large" numberOfLines={1} style={layout.shrink}>
            {agent.name}
          </Text>
          {agent.demo && <Chip label={t("agents.demo")} />}
        </View>
        <StatusChip agent={agent} status={status} />
      </View>
      <Text numberOfLines={1} tone={resting ? "dim" : "plain"}>
        {proseLine(activity)}
      </Text>
      <Text preset="caption" numberOfLines={1} tone={agent.result ? "plain" : "dim"}>
        {facts}
      </Text>
      <View style={layout.spread}>
        <Text preset="caption" numberOfLines={1} style={layout.fill}>
          {host?.name}
        </Text>
        <Text preset="caption" numberOfLines={1}>
          {(!working && scheduled) || (actions > 0 && t("agents.onItsOwn", { percent }))}
        </Text>
      </View>
    </>
  )
}

export const AgentRow = memo(function AgentRow({ agentId }: { agentId: string }) {
  const navigation = useNavigation()
  const agent = useAgent(agentId)
  const status = useAgentStatus(agentId)
  if (!agent) return null
  return (
    <Card
      testID="agent-row"
      attention={status === "waiting"}
      onPress={() => navigation.navigate("Agent", { agentId })}
    >
      <Lines agent={agent} />
    </Card>
  )
})
