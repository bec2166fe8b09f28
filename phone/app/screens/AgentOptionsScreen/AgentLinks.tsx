import { useNavigation } from "@react-navigation/native"
import type { Agent } from "@reins/protocol"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Folder from "lucide-react-native/icons/folder"
import Gauge from "lucide-react-native/icons/gauge"
import KeyRound from "lucide-react-native/icons/key-round"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import Search from "lucide-react-native/icons/search"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { View } from "react-native"
import { ACTION_GLYPHS, LinkRow } from "@/components"
import { t } from "@/i18n"
import { useIsOwner } from "@/models"
import { nextStartOf, startText } from "@/utils/scheduleTiming"
import { monthUsageText } from "@/utils/usageText"
import { homePath, visibleLine } from "@/utils/visibleText"

function schedulesText({ schedules = [] }: Agent): string | undefined {
  const next = nextStartOf(schedules)
  if (next) return t("schedules.next", { time: startText(next) })
  return schedules.some(({ paused }) => paused) ? t("schedules.paused") : undefined
}

export function AgentLinks({ agent }: { agent: Agent }) {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const used = monthUsageText(agent)
  const params = { agentId: agent.id }
  return (
    <View>
      <LinkRow
        icon={Folder}
        label={t("files.title")}
        detail={visibleLine(homePath(agent.folder, agent.home))}
        onPress={() => navigation.navigate("Folder", params)}
      />
      {agent.canStart && (
        <LinkRow
          icon={CalendarClock}
          label={t("schedules.title")}
          detail={schedulesText(agent)}
          onPress={() => navigation.navigate("Schedules", params)}
        />
      )}
      {agent.canStart && isOwner && (
        <>
          <LinkRow
            icon={NotebookPen}
            label={t("agents.standing.title")}
            onPress={() => navigation.navigate("StandingInstructions", params)}
          />
          <LinkRow
            icon={StickyNote}
            label={t("agents.notes.title")}
            onPress={() => navigation.navigate("Notes", params)}
          />
          <LinkRow
            icon={Gauge}
            label={t("agents.spending.title")}
            detail={used && t("agents.spending.thisMonth", { used })}
            onPress={() => navigation.navigate("Spending", params)}
          />
          <LinkRow
            icon={KeyRound}
            label={t("logins.title")}
            onPress={() => navigation.navigate("Logins", params)}
          />
        </>
      )}
      {isOwner && (
        <LinkRow
          icon={ACTION_GLYPHS.purchase}
          label={t("purchases.title")}
          onPress={() => navigation.navigate("Purchases", params)}
        />
      )}
      <LinkRow
        icon={Search}
        label={t("transcript.search.title")}
        onPress={() => navigation.navigate("TranscriptSearch", params)}
      />
    </View>
  )
}
