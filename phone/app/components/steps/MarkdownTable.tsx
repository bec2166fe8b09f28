import type { ASTNode } from "@ronradtke/react-native-markdown-display/dist/lib/view/types"
import type { ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { color, mostEnlarged, roomType, size, space, typeScale } from "@/theme"
import { Text } from "../Text"

const CHAR_WIDTH = (typeScale.caption.fontSize ?? 0) * roomType.advance
/** A cell this short, such as "€ 1 250,00", stays on one line. */
const UNBROKEN_CHARS = 12
const WORD_CHARS = 40

const wordsOf = ({ content, children }: ASTNode): string =>
  children.length > 0 ? children.map(wordsOf).join("") : content

function charsOf(cell: ASTNode | undefined): number {
  const text = cell ? wordsOf(cell) : ""
  const longest = text.split(" ").reduce((most, { length }) => Math.max(most, length), 0)
  return Math.min(WORD_CHARS, Math.max(longest, Math.min(text.length, UNBROKEN_CHARS)))
}

interface Props {
  table: ASTNode
  drawAll(nodes: ASTNode[]): ReactNode
}

/** No word or amount is broken. What does not fit scrolls sideways. */
export function MarkdownTable({ table, drawAll }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, mostEnlarged.text)
  const rows = table.children.flatMap((part) => part.children.map((row) => row.children))
  const widths = (rows[0] ?? []).map((_, column) => {
    const chars = rows.reduce((most, cells) => Math.max(most, charsOf(cells[column])), 1)
    return Math.ceil(chars * CHAR_WIDTH * scale) + space.hair
  })
  const width = widths.reduce((sum, one) => sum + one + space.xs, 0)
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.table, { width }]}>
      {rows.map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells.map(({ type, children }, column) => (
            <Text
              key={column}
              preset="caption"
              tone={type === "th" ? "dim" : "plain"}
              style={{ width: widths[column], flexGrow: widths[column] }}
            >
              {drawAll(children)}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: "column" },
  row: {
    flexDirection: "row",
    gap: space.xs,
    paddingVertical: space.xxs,
    borderBottomWidth: size.line,
    borderBottomColor: color.border,
  },
})
