import { StyleSheet, View } from "react-native"
import { Card, Text } from "@/components"
import { t } from "@/i18n"
import { color, layout } from "@/theme"
import { findWords } from "@/utils/findWords"
import { dayAndTime } from "@/utils/time"
import { proseText } from "@/utils/visibleText"
import type { SearchHit } from "./useStepSearch"

const AROUND = { before: 40, after: 160 }

/** The first match with a little of what surrounds it, on one line. */
function excerptOf(text: string, words: string): [before: string, match: string, after: string] {
  const { at: start = 0, past: end = 0 } = findWords(text, words) ?? {}
  const from = Math.max(0, start - AROUND.before)
  const part = (a: number, b: number) => proseText(text.slice(a, b).replace(/\s+/g, " "))
  return [
    (from > 0 ? "…" : "") + part(from, start),
    part(start, end),
    part(end, end + AROUND.after),
  ]
}

interface Props {
  hit: SearchHit
  words: string
  onPress(): void
}

export function StepMatch({ hit, words, onPress }: Props) {
  const [before, match, after] = excerptOf(hit.text, words)
  return (
    <Card testID="step-match" onPress={onPress}>
      <View style={layout.spread}>
        <Text preset="caption">
          {t(hit.file ? "losses.foundFile" : `transcript.kind.${hit.kind}`)}
        </Text>
        <Text preset="caption">{dayAndTime(hit.at)}</Text>
      </View>
      <Text numberOfLines={3}>
        {before}
        <Text preset="strong" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
      {hit.receipt !== undefined && <Text preset="caption">{hit.receipt}</Text>}
    </Card>
  )
}

const styles = StyleSheet.create({ match: { backgroundColor: color.muted } })
