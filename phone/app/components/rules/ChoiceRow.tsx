import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "@/theme"
import { Text } from "../Text"

/** Chips to choose from. Their touch targets already space the lines. */
export function ChoiceRow({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label}>
      {label !== undefined && <Text preset="caption">{label}</Text>}
      <View style={styles.chips}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({ chips: { ...layout.wrap, rowGap: 0 } })
