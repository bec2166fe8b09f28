import type { Agent, Schedule } from "@reins/protocol"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import Pause from "lucide-react-native/icons/pause"
import Plus from "lucide-react-native/icons/plus"
import SkipForward from "lucide-react-native/icons/skip-forward"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { AgentGone, Button, Card, EmptyState, List, Screen, Text } from "@/components"
import { PausedBanner } from "@/components/schedules/PausedBanner"
import { whenText } from "@/components/schedules/whenText"
import { Note } from "@/components/steps/parts"
import { useHasPassed } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useAgent, useIsOwner } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { startText } from "@/utils/scheduleTiming"
import { proseText } from "@/utils/visibleText"

const LAST_GLYPHS = { started: Check, late: Clock, skipped: SkipForward }

function nextText({ onFile, after, nextAt, paused }: Schedule, isDue: boolean): string {
  if (nextAt && isDue) {
    return t(paused ? "schedules.waitingPaused" : "schedules.waiting", { time: startText(nextAt) })
  }
  if (!nextAt && !onFile && !after) return t("schedules.over")
  if (paused) return t("schedules.paused")
  if (nextAt) return t("schedules.next", { time: startText(nextAt) })
  return t(onFile ? "schedules.watching" : "schedules.following")
}

function ScheduleCard(props: { agent: Agent; schedule: Schedule; onPress?: () => void }) {
  const { agent, schedule, onPress } = props
  const { task, paused, problem, last } = schedule
  const isDue = useHasPassed(schedule.nextAt ?? agent.startedAt)
  return (
    <Card testID="schedule" onPress={onPress}>
      <Text preset="strong">{whenText(schedule, agent)}</Text>
      <Text numberOfLines={3}>{proseText(task)}</Text>
      {problem ? (
        <Note icon={TriangleAlert} tone="danger" text={problem} />
      ) : (
        <Note
          icon={paused ? Pause : CalendarClock}
          tone={paused ? "plain" : "dim"}
          text={nextText(schedule, isDue)}
        />
      )}
      {last && (
        <Note
          icon={LAST_GLYPHS[last.outcome]}
          tone={last.outcome === "started" ? "dim" : "plain"}
          text={t(`schedules.last.${last.cause ?? last.outcome}`, { time: startText(last.dueAt) })}
        />
      )}
    </Card>
  )
}

export function SchedulesScreen({ route, navigation }: ScreenPropsOf<"Schedules">) {
  const { agentId } = route.params
  const agent = useAgent(agentId)
  const isOwner = useIsOwner()
  const { name = "", schedules = [] } = agent ?? {}
  const edit = (scheduleId?: string) =>
    navigation.navigate("ScheduleEditor", { agentId, scheduleId })
  const add = (
    <Button preset="primary" icon={Plus} label={t("schedules.add")} onPress={() => edit()} />
  )
  const none = (
    <EmptyState
      icon={CalendarClock}
      text={t("schedules.empty")}
      hint={t("schedules.emptyHint", { name })}
    />
  )
  return (
    <Screen
      preset="fixed"
      header={{ title: t("schedules.title"), subtitle: name, leave: "back" }}
      footer={agent && isOwner && add}
    >
      {agent && <PausedBanner agent={agent} />}
      <List
        data={schedules}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          agent ? (
            <ScheduleCard
              agent={agent}
              schedule={item}
              onPress={isOwner ? () => edit(item.id) : undefined}
            />
          ) : null
        }
        empty={agent ? none : <AgentGone />}
      />
    </Screen>
  )
}
