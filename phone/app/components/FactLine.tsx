import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { space, typeScale, type Tone } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  text: string
  tone?: Tone
  strong?: boolean
  lines?: number
  /** A caption at the right end. */
  aside?: string
  /** Drawn under the text. */
  children?: ReactNode
}

/** One line of a card: a glyph, what it is about, and a word on it. */
export function FactLine({ icon, text, tone, strong, lines, aside, children }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.firstLine}>
        <Glyph icon={icon} tone={tone} />
      </View>
      <View style={styles.body}>
        <Text preset={strong ? "strong" : "body"} tone={tone} numberOfLines={lines}>
          {text}
        </Text>
        {children}
      </View>
      {!!aside && (
        <View style={[styles.firstLine, styles.aside]}>
          <Text preset="caption" tone={tone === "danger" ? tone : "dim"} numberOfLines={1}>
            {aside}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
  firstLine: { minHeight: typeScale.body.lineHeight, justifyContent: "center" },
  body: { flex: 1 },
  aside: { maxWidth: "45%" },
})
