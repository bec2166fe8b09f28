import type { Schedule } from "@reins/protocol"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import Pause from "lucide-react-native/icons/pause"
import Plus from "lucide-react-native/icons/plus"
import SkipForward from "lucide-react-native/icons/skip-forward"
import { AgentGone, Banner, Button, Card, EmptyState, List, Screen, Text } from "@/components"
import { Note } from "@/components/steps/parts"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { startText, timingText } from "@/utils/scheduleTiming"
import { visibleText } from "@/utils/visibleText"

const LAST_GLYPHS = { started: Check, late: Clock, skipped: SkipForward }

function ScheduleCard({ schedule, onPress }: { schedule: Schedule; onPress(): void }) {
  const { task, nextAt, paused, last } = schedule
  const next = nextAt ? t("schedules.next", { time: startText(nextAt) }) : t("schedules.over")
  return (
    <Card testID="schedule" onPress={onPress}>
      <Text preset="strong">{timingText(schedule)}</Text>
      <Text numberOfLines={3}>{visibleText(task)}</Text>
      {paused ? (
        <Note icon={Pause} tone="plain" text={t("schedules.paused")} />
      ) : (
        <Note icon={CalendarClock} text={next} />
      )}
      {last && (
        <Note
          icon={LAST_GLYPHS[last.outcome]}
          tone={last.outcome === "started" ? "dim" : "plain"}
          text={t(`schedules.last.${last.outcome}`, { time: startText(last.dueAt) })}
        />
      )}
    </Card>
  )
}

export function SchedulesScreen({ route, navigation }: ScreenPropsOf<"Schedules">) {
  const { agentId } = route.params
  const agent = useAgent(agentId)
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
      footer={agent && add}
    >
      {schedules.some(({ paused }) => paused) && (
        <Banner inset icon={Pause} text={t("schedules.pausedHelp", { name })} />
      )}
      <List
        data={schedules}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScheduleCard schedule={item} onPress={() => edit(item.id)} />}
        empty={agent ? none : <AgentGone />}
      />
    </Screen>
  )
}
