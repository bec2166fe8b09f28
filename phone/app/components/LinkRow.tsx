import ChevronRight from "lucide-react-native/icons/chevron-right"
import { StyleSheet, View } from "react-native"
import { color, layout, size, space } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  label: string
  detail?: string
  onPress(): void
}

/** A row of a list that leads somewhere. */
export function LinkRow({ icon, label, detail, onPress }: Props) {
  return (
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
  )
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.sm,
    minHeight: size.header,
    paddingVertical: space.xs,
    borderBottomWidth: size.line,
    borderBottomColor: color.border,
  },
})
