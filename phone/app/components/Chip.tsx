import { StyleSheet, View } from "react-native"
import { color, layout, radius, size, space } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface Props {
  label: string
  icon?: LucideIcon
  /** White fill: chosen, or wanting the owner. */
  selected?: boolean
  tone?: "dim" | "plain" | "danger"
  /** Makes it a choice, with a full-size touch target round it. */
  onPress?: () => void
  disabled?: boolean
}

export function Chip({ label, icon, selected = false, tone = "dim", onPress, disabled }: Props) {
  const ink = selected ? "inverse" : tone
  const chip = (
    <View style={[styles.chip, onPress && styles.choice, selected && styles.selected]}>
      {icon && <Glyph icon={icon} size="small" tone={ink} />}
      <Text preset="caption" tone={ink} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  )
  if (!onPress) return chip
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: space.xxs,
    maxWidth: "100%",
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: color.muted,
  },
  choice: { justifyContent: "center", paddingVertical: space.xxs, borderColor: color.outline },
  selected: { backgroundColor: color.text, borderColor: color.text },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
    justifyContent: "center",
  },
})
