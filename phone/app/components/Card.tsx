import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { color, layout, radius, size, space, type Tone } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Tappable, type TappableProps } from "./Tappable"
import { Text } from "./Text"

interface Props extends Pick<TappableProps, "onPress" | "style" | "testID" | "aria-label"> {
  title?: string
  /** In place of a title: a caption, for a card whose first line of content leads. */
  eyebrow?: string
  icon?: LucideIcon
  tone?: Tone
  /** The right end of the header row. A string is drawn as a caption. */
  aside?: ReactNode
  /** A white edge, for what wants the owner. */
  attention?: boolean
  children?: ReactNode
}

/** With `onPress` the whole card is one button, and must hold no other. */
export function Card(props: Props) {
  const { title, eyebrow, icon, tone, aside, attention, children, style, onPress, ...rest } = props
  const frame = [styles.card, attention && styles.attention, style]
  const content = (
    <>
      {(title ?? eyebrow) !== undefined && (
        <View style={layout.row}>
          {icon && <Glyph icon={icon} tone={tone} />}
          <Text
            preset={eyebrow ? "caption" : "strong"}
            tone={tone}
            numberOfLines={eyebrow ? 3 : 2}
            style={layout.fill}
          >
            {title ?? eyebrow}
          </Text>
          {typeof aside === "string" ? <Text preset="caption">{aside}</Text> : aside}
        </View>
      )}
      {children}
    </>
  )
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={frame}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={frame}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: color.border,
    backgroundColor: color.card,
  },
  attention: { borderColor: color.text },
})
