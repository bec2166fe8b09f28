import { Text as NativeText, type TextProps } from "react-native"
import { mostEnlarged, tones, typeScale, type Tone } from "@/theme"

interface Props extends TextProps {
  preset?: keyof typeof typeScale
  tone?: Tone
  centred?: boolean
}

/** A caption is dim unless told otherwise. */
export function Text({ preset = "body", tone, centred, style, ...rest }: Props) {
  const color = tones[tone ?? (preset === "caption" ? "dim" : "plain")]
  return (
    <NativeText
      maxFontSizeMultiplier={mostEnlarged.text}
      {...rest}
      style={[typeScale[preset], { color }, centred && { textAlign: "center" }, style]}
    />
  )
}
