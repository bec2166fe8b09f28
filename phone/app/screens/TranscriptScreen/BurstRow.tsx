import type { TranscriptStep } from "@reins/protocol"
import ChevronsDown from "lucide-react-native/icons/chevrons-down"
import { memo } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Text } from "@/components"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { proseText } from "@/utils/visibleText"
import { Note } from "@/components/steps/parts"

const LINE_CHARS = 80

const Hint = memo(function Hint() {
  return <Note icon={ChevronsDown} tone="plain" text={t("transcript.burst")} />
})

const lineOf = ({ text }: TranscriptStep) =>
  proseText(text.slice(0, LINE_CHARS).trim().split("\n", 1)[0] ?? "")

/** The latest steps, a line each. It is taller than the list, so there is always room to scroll. */
export function BurstRow({ steps }: { steps: TranscriptStep[] }) {
  const { height } = useWindowDimensions()
  return (
    <View testID="burst" style={[styles.frame, { height }]}>
      <View style={styles.bottom}>
        <Text preset="caption">{steps.map(lineOf).join("\n")}</Text>
        <Hint />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  bottom: { ...layout.tight, position: "absolute", left: 0, right: 0, bottom: 0 },
})
