import type { DashboardWidget } from "@reins/protocol"
import { StyleSheet, View } from "react-native"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useShown } from "@/models"
import { color, layout, radius, roomType, size, space } from "@/theme"
import { clockTime } from "@/utils/time"
import { fitType, type Box } from "./fitting"
import { FittedText, RoomText } from "./RoomText"

const TITLE_SHARE = 0.12
const GAP = space.md
const PADDING = space.lg

function Clock({ box }: { box: Box }) {
  return <FittedText bold centred text={clockTime(useRelayNow())} box={box} />
}

function AgentStates({ box }: { box: Box }) {
  const agents = useShown((state) => state.agents)
  if (!agents) return null
  const rows = agents.map((agent) => ({ ...agent, word: t(`agents.status.${agent.status}`) }))
  // One width for every status, so that the type does not jump as agents change.
  const lines = rows.map(({ name }) => `${name}  ${t("agents.status.stopping")}`)
  const height = Math.min(box.height, (box.height / 3) * Math.max(1, rows.length))
  const widest = Math.max(...lines.map((line) => line.length))
  const unwrapped = Math.max(roomType.smallest, box.width / (widest * roomType.advance))
  if (rows.length === 0) {
    return (
      <FittedText centred tone="dim" text={t("displays.mode.noAgents")} box={{ ...box, height }} />
    )
  }
  const type = Math.min(fitType(lines, { ...box, height }), Math.floor(unwrapped))
  return rows.map(({ id, name, status, word }) => (
    <View key={id} style={layout.spread}>
      <RoomText type={type} numberOfLines={1} style={layout.fill}>
        {name}
      </RoomText>
      <RoomText
        type={type}
        bold={status === "waiting"}
        tone={status === "waiting" ? "plain" : "dim"}
      >
        {word}
      </RoomText>
    </View>
  ))
}

function Widget({ widget, box }: { widget: DashboardWidget; box: Box }) {
  if (widget.type === "clock") return <Clock box={box} />
  if (widget.type === "agents") return <AgentStates box={box} />
  return <FittedText centred text={widget.text} box={{ ...box, height: box.height / 2 }} />
}

interface Props {
  title: string
  widgets: DashboardWidget[]
  box: Box
}

export function Dashboard({ title, widgets, box }: Props) {
  const titleBox = { width: box.width, height: Math.min(box.width, box.height) * TITLE_SHARE }
  const across = box.width > box.height ? 2 : 1
  const rows = Array.from({ length: Math.ceil(widgets.length / across) }, (_, row) =>
    widgets.slice(row * across, (row + 1) * across),
  )
  const edges = 2 * (PADDING + size.line)
  const height = (box.height - titleBox.height) / rows.length - GAP - edges
  return (
    <View style={styles.board}>
      <FittedText bold role="heading" text={title} box={titleBox} />
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((widget, place) => (
            <View key={place} style={styles.tile}>
              <Widget
                widget={widget}
                box={{ width: (box.width + GAP) / row.length - GAP - edges, height }}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: GAP },
  row: { flexGrow: 1, flexDirection: "row", gap: GAP },
  tile: {
    flex: 1,
    justifyContent: "center",
    padding: PADDING,
    borderRadius: radius.sheet,
    borderWidth: size.line,
    borderColor: color.border,
    backgroundColor: color.card,
  },
})
