import type { Preview } from "@reins/protocol"
import { FlashList } from "@shopify/flash-list"
import { useMemo } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { color, layout, radius, size, space } from "@/theme"
import { glanceAt, linesOf, previewRows, type PreviewRow } from "@/utils/previewRows"
import { Text } from "./Text"

/** Up to here a preview is drawn at once. A longer one scrolls in a virtualised list. */
const INLINE = { rows: 200, chars: 20_000 }
const TONES = { plain: "plain", context: "dim", added: "plain", removed: "danger" } as const

const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u

/** Android has no `writingDirection`, and takes a line's direction from its first letter. */
const fromTheLeft = (text: string) =>
  Platform.OS === "android" && RIGHT_TO_LEFT.test(text) ? `\u200e${text}` : text

function Row({ text, look }: PreviewRow) {
  return (
    <Text
      selectable
      preset={look === "added" ? "strong" : "body"}
      tone={TONES[look]}
      style={styles.row}
    >
      {fromTheLeft(text)}
    </Text>
  )
}

interface Props {
  preview: Preview
  /** Shows only as much as fits a card, and says so when there is more. */
  glance?: boolean
}

export function PreviewBlock({ preview: { kind, body }, glance }: Props) {
  const { text, whole } = glance ? glanceAt(body) : { text: body, whole: true }
  const rows = useMemo(() => previewRows({ kind, body: text }), [kind, text])
  const count = useMemo(() => linesOf(text).length, [text])
  if (rows.length <= INLINE.rows && text.length <= INLINE.chars) {
    return (
      <View testID="preview" style={styles.block}>
        {rows.map((row, index) => (
          <Row key={index} {...row} />
        ))}
        {!whole && <Text preset="caption">{t("common.previewClipped")}</Text>}
      </View>
    )
  }
  return (
    <View style={layout.tight}>
      <View testID="preview" style={[styles.block, styles.long]}>
        <FlashList
          data={rows}
          renderItem={({ item }) => <Row {...item} />}
          aria-label={t("common.preview")}
          tabIndex={0}
          nestedScrollEnabled
        />
      </View>
      <Text preset="caption">{t("common.previewLong", { count })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  block: { padding: space.sm, borderRadius: radius.control, backgroundColor: color.surface },
  long: { height: size.longPreview },
  // A line that starts with Hebrew or Arabic must not turn the command round.
  row: { writingDirection: "ltr", textAlign: "left" },
})
