import type { AgentStatus, DashboardWidget } from "@reins/protocol"
import { StyleSheet, View } from "react-native"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useShown } from "@/models"
import { color, layout, radius, roomType, size, space } from "@/theme"
import { byName } from "@/utils/records"
import { clockTime } from "@/utils/time"
import type { Box } from "./fitting"
import { FittedText, RoomText } from "./RoomText"

const TITLE_SHARE = 0.12
const GAP = space.md
const PADDING = space.lg
/** A longer name is cut, so that the rest can still be read across a room. */
const NAME_CELLS = 12
const STATUS_CELLS = 10
const LEAST_ROWS = 3
const NEEDIEST_FIRST: AgentStatus[] = [
  "waiting",
  "running",
  "stopping",
  "idle",
  "offline",
  "stopped",
]

function Clock({ box }: { box: Box }) {
  return <FittedText bold centred text={clockTime(useRelayNow())} box={box} />
}

function AgentStates({ box }: { box: Box }) {
  const all = useShown((state) => state.agents)
  if (!all) return null
  const rows = Math.max(2, Math.floor(box.height / (roomType.legible * roomType.leading)))
  const agents = [...all]
    .sort(
      (a, b) => NEEDIEST_FIRST.indexOf(a.status) - NEEDIEST_FIRST.indexOf(b.status) || byName(a, b),
    )
    .slice(0, all.length > rows ? rows - 1 : rows)
  const left = all.length - agents.length
  // One width for every status, so that the type does not jump as agents change.
  const longestName = Math.min(NAME_CELLS, Math.max(0, ...agents.map(({ name }) => name.length)))
  const cells = longestName + STATUS_CELLS
  const byWidth = box.width / (cells * roomType.advance)
  const byHeight =
    box.height / (Math.max(LEAST_ROWS, Math.min(rows, all.length)) * roomType.leading)
  const type = Math.max(roomType.smallest, Math.floor(Math.min(byWidth, byHeight)))
  if (agents.length === 0) {
    return (
      <RoomText centred type={type} tone="dim">
        {t("displays.mode.noAgents")}
      </RoomText>
    )
  }
  const lines = agents.map(({ id, name, status }) => (
    <View key={id} style={layout.spread}>
      <RoomText type={type} numberOfLines={1} style={layout.fill}>
        {name}
      </RoomText>
      <RoomText
        type={type}
        bold={status === "waiting"}
        tone={status === "waiting" ? "plain" : "dim"}
      >
        {t(`agents.status.${status}`)}
      </RoomText>
    </View>
  ))
  return (
    <>
      {lines}
      {left > 0 && (
        <RoomText type={type} tone="dim">
          {t("displays.mode.moreAgents", { count: left })}
        </RoomText>
      )}
    </>
  )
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
