import { LIMITS } from "@reins/protocol"
import Scissors from "lucide-react-native/icons/scissors"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { Banner, List, Text } from "@/components"
import { t } from "@/i18n"
import { color, font, layout, mostEnlarged, roomType, size, space, typeScale } from "@/theme"
import type { Table } from "./tableOf"

const CHAR_WIDTH = (typeScale.caption.fontSize ?? 0) * roomType.advance

export function TableView({ table }: { table: Table }) {
  const { titles, rows, columns, moreColumns } = table
  const scale = Math.min(useWindowDimensions().fontScale, mostEnlarged.text)
  const widths = columns.map(({ chars }) => Math.ceil(chars * CHAR_WIDTH * scale) + space.hair)
  const minWidth = widths.reduce((sum, width) => sum + width + space.md, space.md)

  const rowOf = (cells: string[], heading = false) => (
    <View testID="table-row" style={[styles.row, heading && styles.headingRow]}>
      {columns.map(({ numeric }, index) => (
        <Text
          key={index}
          selectable
          preset="caption"
          tone="plain"
          style={[{ width: widths[index] }, numeric && styles.numeric, heading && styles.heading]}
        >
          {cells[index]}
        </Text>
      ))}
    </View>
  )

  return (
    <>
      {moreColumns && (
        <Banner
          inset
          icon={Scissors}
          text={t("files.moreColumns", { count: LIMITS.tableColumns })}
        />
      )}
      {titles.length > 0 && (
        <Text preset="caption" selectable style={layout.gutter}>
          {titles.join("\n")}
        </Text>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.page, { minWidth }]}>
        <View style={layout.fill}>
          <View style={layout.gutter}>{rowOf(rows[0] ?? [], true)}</View>
          <List
            role="region"
            aria-label={t("files.table")}
            tabIndex={0}
            data={rows.slice(1)}
            renderItem={({ item }) => rowOf(item)}
            ItemSeparatorComponent={null}
          />
        </View>
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    gap: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: size.line,
    borderBottomColor: color.border,
  },
  headingRow: { borderBottomColor: color.outline },
  heading: { fontFamily: font.bold },
  numeric: { textAlign: "right" },
})
