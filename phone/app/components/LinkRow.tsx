import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { color, layout, size, space } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  label: string
  detail?: string
  /** A button of its own, at the end of the row. */
  action?: ReactNode
  onPress(): void
}

/** A row of a list that leads somewhere. */
export function LinkRow({ icon, label, detail, action, onPress }: Props) {
  return (
    <View style={styles.line}>
      <Tappable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.row}>
        <Glyph icon={icon} size="large" tone="dim" />
        <View style={layout.fill}>
          <Text numberOfLines={2} ellipsizeMode="middle">
            {label}
          </Text>
          {!!detail && <Text preset="caption">{detail}</Text>}
        </View>
        <Glyph icon={ChevronRight} tone="dim" />
      </Tappable>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { ...layout.row, borderBottomWidth: size.line, borderBottomColor: color.border },
  row: {
    ...layout.row,
    ...layout.fill,
    gap: space.sm,
    minHeight: size.header,
    paddingVertical: space.xs,
  },
})
