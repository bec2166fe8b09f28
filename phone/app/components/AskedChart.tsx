import type { DayCount } from "@reins/protocol"
import { lightFormat } from "date-fns/lightFormat"
import { useEffect, useEffectEvent, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useRelayNow } from "@/hooks/useRelayTime"
import { useThrottled } from "@/hooks/useThrottled"
import { t } from "@/i18n"
import { useAgents, useOnline } from "@/models"
import { color, duration, layout, size, space } from "@/theme"
import { Button } from "./Button"
import { Card } from "./Card"
import { LoadingState } from "./States"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

const WEEK = 7
const MONTH = 30
const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const

/** Read again when the agent acts, and when the day turns. */
function useDays(id: string, days: number) {
  const now = new Date(useRelayNow(duration.slowTick))
  const input = { days, utcOffset: -now.getTimezoneOffset() }
  const query = useRelayQuery("GET /agents/:id/days", { id, input })
  const actions = useAgents(({ byId }) => `${byId[id]?.askedCount} ${byId[id]?.automaticCount}`)
  const change = useThrottled(`${actions} ${lightFormat(now, "dd")}`, duration.tick)
  const [first] = useState(change)
  const reload = useEffectEvent(query.reload)
  useEffect(() => {
    if (change !== first) reload()
  }, [change, first])
  return query
}

function Bars({ days }: { days: DayCount[] }) {
  const most = Math.max(1, ...days.map(({ asked, automatic }) => asked + automatic))
  // A single question among a thousand automatic approvals must still show.
  const heightOf = (count: number) => Math.max(size.rule, (count / most) * size.chart)
  const spoken = days
    .filter(({ asked, automatic }) => asked + automatic > 0)
    .map((day) => t("agents.chart.day", { ...day }))
  const week = days.length === WEEK
  return (
    <View accessible role="img" aria-label={spoken.join(" ") || t("agents.chart.empty")}>
      <View style={[styles.plot, { gap: week ? space.xs : space.hair }]}>
        {days.map(({ day, asked, automatic }) => (
          <View key={day} style={styles.bar}>
            {asked > 0 && <View style={[styles.asked, { height: heightOf(asked) }]} />}
            {automatic > 0 && <View style={[styles.automatic, { height: heightOf(automatic) }]} />}
            {asked + automatic === 0 && <View style={styles.nothing} />}
          </View>
        ))}
      </View>
      <View style={[layout.spread, styles.axis]}>
        {week ? (
          days.map(({ day }) => (
            <Text key={day} preset="caption" centred numberOfLines={1} style={layout.fill}>
              {t(`agents.chart.weekday.${WEEKDAYS[new Date(day).getUTCDay()] ?? "sun"}`)}
            </Text>
          ))
        ) : (
          <>
            <Text preset="caption">{days[0]?.day}</Text>
            <Text preset="caption">{t("agents.chart.today")}</Text>
          </>
        )}
      </View>
    </View>
  )
}

function Key({ kind, days }: { kind: "asked" | "automatic"; days: DayCount[] | undefined }) {
  const n = days?.reduce((sum, day) => sum + day[kind], 0)
  return (
    <View style={[layout.row, styles.key]}>
      <View style={[styles.swatch, styles[kind]]} />
      <Text preset="caption">
        {n === undefined ? t(`agents.chart.${kind}`) : t(`agents.chart.${kind}Total`, { n })}
      </Text>
    </View>
  )
}

function headline(today: DayCount | undefined): string {
  if (!today) return t("agents.chart.title")
  return today.asked ? t("agents.chart.askedToday", { count: today.asked }) : t("agents.chart.calm")
}

/** Asked against automatic, by day. Its height never changes, so the rows under it stay put. */
export function AskedChart({ agentId }: { agentId: string }) {
  const [span, setSpan] = useState(WEEK)
  const { data, problem, reload } = useDays(agentId, span)
  const online = useOnline()
  const days = data?.items
  const other = span === WEEK ? MONTH : WEEK
  const spanSwitch = (
    <Tappable
      aria-label={t("agents.chart.showDays", { count: other })}
      onPress={() => setSpan(other)}
      style={styles.span}
    >
      <Text preset="caption" style={styles.link}>
        {t("agents.chart.days", { count: span })}
      </Text>
    </Tappable>
  )
  return (
    <Card testID="asked-chart" title={headline(days?.at(-1))} aside={spanSwitch}>
      <View style={styles.body}>
        {days ? (
          <Bars days={days} />
        ) : !problem ? (
          <LoadingState />
        ) : online ? (
          <Button label={t("agents.chart.retry")} onPress={reload} />
        ) : (
          <Text preset="caption" centred>
            {t("agents.chart.offline")}
          </Text>
        )}
      </View>
      <View style={layout.wrap}>
        <Key kind="asked" days={days} />
        <Key kind="automatic" days={days} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { minHeight: size.chart + space.xl, justifyContent: "center" },
  plot: { flexDirection: "row", alignItems: "flex-end", height: size.chart + space.xxs },
  axis: { marginTop: space.xxs },
  bar: { flex: 1, gap: space.hair },
  asked: { backgroundColor: color.text },
  automatic: { backgroundColor: color.outline },
  nothing: { height: size.line, backgroundColor: color.border },
  key: { marginRight: space.xs },
  swatch: { width: space.xs, height: space.xs },
  span: { minHeight: size.touch, justifyContent: "center", marginVertical: -space.sm },
  link: { textDecorationLine: "underline" },
})
