import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import { glyphSize, tones, type Tone } from "@/theme"

export type { LucideIcon }

interface Props {
  icon: LucideIcon
  size?: keyof typeof glyphSize
  tone?: Tone
}

/** Decoration: the words beside it, or the button round it, carry the meaning. */
export function Glyph({ icon: Drawing, size = "medium", tone = "plain" }: Props) {
  return (
    <View aria-hidden>
      <Drawing size={glyphSize[size]} color={tones[tone]} />
    </View>
  )
}
