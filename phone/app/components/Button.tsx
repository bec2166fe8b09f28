import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { color, layout, mostEnlarged, radius, size, space, tones } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Tappable, type TappableProps } from "./Tappable"
import { Text } from "./Text"

const PRESETS = {
  outline: { tone: "plain", fill: color.clear, edge: color.outline },
  primary: { tone: "inverse", fill: color.text, edge: color.text },
  danger: { tone: "onDanger", fill: color.danger, edge: color.danger },
  caution: { tone: "danger", fill: color.clear, edge: color.outline },
  quiet: { tone: "dim", fill: color.clear, edge: color.clear },
  /** As `quiet`, at the left edge of the content. */
  link: { tone: "dim", fill: color.clear, edge: color.clear },
} as const

interface Props extends Omit<TappableProps, "children"> {
  label: string
  preset?: keyof typeof PRESETS
  icon?: LucideIcon
  busy?: boolean
  /** Shares a row equally with its neighbours. */
  grow?: boolean
  /** Drawn after the label, such as a Pro chip. */
  trailing?: ReactNode
}

export function Button(props: Props) {
  const { label, preset = "outline", icon, busy, grow, trailing, held, style, ...rest } = props
  const { tone, fill, edge } = PRESETS[preset]
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      held={held || busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        grow && styles.grown,
        preset === "link" && styles.link,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={tones[tone]} />}
      {!busy && icon && <Glyph icon={icon} tone={tone} />}
      <Text
        preset={tone === "dim" ? "body" : "strong"}
        tone={tone}
        centred={preset !== "link"}
        maxFontSizeMultiplier={mostEnlarged.control}
        style={layout.shrink}
      >
        {label}
      </Text>
      {trailing}
    </Tappable>
  )
}

interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: LucideIcon
  /** Its accessible name. */
  label: string
  tone?: keyof typeof tones
}

export function IconButton({ icon, label, tone, style, ...rest }: IconButtonProps) {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.icon, style]}>
      <Glyph icon={icon} size="large" tone={tone} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    borderWidth: size.line,
  },
  // Its width is given, so its label may have nearly all of it.
  grown: { ...layout.fill, paddingHorizontal: space.hair },
  link: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
  icon: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
})
