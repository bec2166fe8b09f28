import { ScrollView, StyleSheet } from "react-native"
import { Chip } from "@/components"
import { layout, space } from "@/theme"

interface Props {
  labels: string[]
  chosen: number
  onChoose(index: number): void
}

/** A workbook's sheets, or the ways to see a PDF. */
export function PartPicker({ labels, chosen, onChoose }: Props) {
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.parts}>
      {labels.map((label, at) => (
        <Chip key={at} label={label} selected={at === chosen} onPress={() => onChoose(at)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  parts: { ...layout.row, ...layout.gutter, gap: space.xxs },
})
