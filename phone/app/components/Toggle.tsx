import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { color, layout, radius, size, space } from "@/theme"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  /** Drawn before the switch, such as a Pro chip. */
  trailing?: ReactNode
}

/** The whole row is the switch. */
export function Toggle({ label, hint, value, onChange, disabled, trailing }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={layout.fill}>
        <Text>{label}</Text>
        {!!hint && <Text preset="caption">{hint}</Text>}
      </View>
      {trailing}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: size.touch },
  track: {
    width: size.touch,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: color.muted,
  },
  trackOn: { backgroundColor: color.text, alignItems: "flex-end" },
  thumb: {
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
    backgroundColor: color.dim,
  },
  thumbOn: { backgroundColor: color.ground },
})
