import { useFocusEffect } from "@react-navigation/native"
import type { AgentDay } from "@reins/protocol"
import { millisecondsInDay } from "date-fns/constants"
import History from "lucide-react-native/icons/history"
import { useCallback } from "react"
import { StyleSheet, View } from "react-native"
import { EmptyState, List, LoadingState, ProblemState, Screen, Text } from "@/components"
import { refreshRoute, useRelayPages } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { relayClock } from "@/services/socket"
import { space } from "@/theme"
import { dayAndTime } from "@/utils/time"
import { AgentDayCard } from "./AgentDayCard"
import { NeedsYou } from "./NeedsYou"

interface Row {
  day: string
  /** Absent for the day's heading. */
  of?: AgentDay
}

function dayName(day: string): string {
  const isAgo = (days: number) =>
    dayAndTime(relayClock.now() - days * millisecondsInDay).startsWith(day)
  if (isAgo(0)) return t("away.today")
  return isAgo(1) ? t("away.yesterday") : day
}

export function AwayScreen() {
  const input = { utcOffset: -new Date().getTimezoneOffset() }
  const { items, problem, complete, loadMore, reload } = useRelayPages("GET /digest", { input })
  useFocusEffect(useCallback(() => void refreshRoute("GET /digest"), []))
  const rows = items?.flatMap(({ day, agents }): Row[] => [
    { day },
    ...agents.map((of) => ({ day, of })),
  ])
  const rest = problem ? (
    <ProblemState problem={problem} onRetry={reload} />
  ) : complete ? null : (
    <LoadingState />
  )
  return (
    <Screen preset="fixed" header={{ title: t("away.title"), leave: "back" }}>
      <List
        data={rows ?? []}
        keyExtractor={({ day, of }) => `${day} ${of?.agentId}`}
        getItemType={({ of }) => (of ? "agent" : "day")}
        renderItem={({ item: { day, of } }) =>
          of ? (
            <AgentDayCard {...of} />
          ) : (
            <Text preset="strong" role="heading">
              {dayName(day)}
            </Text>
          )
        }
        ListHeaderComponent={
          <View style={styles.top}>
            <NeedsYou />
          </View>
        }
        ListFooterComponent={rest}
        onEndReached={loadMore}
        empty={
          rest ?? <EmptyState icon={History} text={t("away.empty")} hint={t("away.emptyHint")} />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ top: { paddingBottom: space.sm } })
