import type { ChangeDetail } from "@reins/protocol"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { color, radius, space } from "@/theme"
import { visibleLine } from "@/utils/visibleText"
import { Text } from "../Text"

type Props = Extract<ChangeDetail, { kind: "cells" }> & { most?: number }

export function CellChanges({ cells, more, most = cells.length }: Props) {
  const unlisted = more + Math.max(0, cells.length - most)
  return (
    <View testID="cell-changes" style={styles.block}>
      {cells.slice(0, most).map(({ text, label }, place) => (
        <View key={place}>
          <Text selectable preset="strong">
            {visibleLine(text)}
          </Text>
          {!!label && <Text preset="caption">{visibleLine(label)}</Text>}
        </View>
      ))}
      {unlisted > 0 && <Text preset="caption">{t("losses.moreCells", { count: unlisted })}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  block: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
})
