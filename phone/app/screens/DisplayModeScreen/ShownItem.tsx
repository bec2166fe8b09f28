import type { DisplayItem } from "@reins/protocol"
import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { FittedPhoto, LoadingState, Text } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { duration, layout, roomType, space } from "@/theme"
import { Dashboard } from "./Dashboard"
import { fitColumns, LIST_CELLS, withoutTabs, type Box } from "./fitting"
import { FittedText, RoomText } from "./RoomText"
import { useShrinkToFit } from "./useShrinkToFit"

const TITLE_SHARE = 0.14
/** A note this short is a sign, and is centred. A longer one is read from the left. */
const SIGN_CHARS = 80

function ShownList({ title, items, box }: { title?: string; items: string[]; box: Box }) {
  const titleHeight = title ? Math.min(box.width, box.height) * TITLE_SHARE : 0
  const height = box.height - titleHeight - space.md
  const { type: guess, columns } = fitColumns(items.map(withoutTabs), { ...box, height })
  const { type, onLayout } = useShrinkToFit(guess, items.join("\n"), height)
  const bullet = { width: LIST_CELLS.bullet * type * roomType.advance }
  return (
    <View style={styles.list}>
      {!!title && (
        <FittedText bold role="heading" text={title} box={{ ...box, height: titleHeight }} />
      )}
      <View style={styles.across} onLayout={onLayout}>
        {columns.map((column, index) => (
          <View key={index} style={layout.fill}>
            {column.map((item, place) => (
              <View key={place} style={styles.across}>
                <RoomText aria-hidden type={type} tone="dim" style={bullet}>
                  •
                </RoomText>
                <RoomText type={type} style={layout.fill}>
                  {item}
                </RoomText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  )
}

function ShownPhoto({ id, shape }: { id: string; shape: Box }) {
  const { data, problem, reload } = useRelayQuery(
    "GET /display/photo",
    {},
    { version: id, gcTime: 0 },
  )
  // Nobody stands at a display to press Retry.
  useEffect(() => {
    if (!problem) return
    const timer = setTimeout(reload, duration.toast)
    return () => clearTimeout(timer)
  }, [problem, reload])
  if (!data) return problem ? <Text centred>{t("displays.mode.photoLate")}</Text> : <LoadingState />
  return <FittedPhoto uri={data.dataUri} {...shape} label={t("displays.mode.photo")} />
}

export function ShownItem({ item, box }: { item: DisplayItem; box: Box }) {
  switch (item.kind) {
    case "note": {
      const { text } = item.payload
      const sign = text.length <= SIGN_CHARS
      return <FittedText bold={sign} centred={sign} text={text} box={box} />
    }
    case "list":
      return <ShownList {...item.payload} box={box} />
    case "dashboard":
      return <Dashboard {...item.payload} box={box} />
    case "photo":
      return <ShownPhoto id={item.id} shape={item.payload} />
  }
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md },
  across: { flexDirection: "row" },
})
