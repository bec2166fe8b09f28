import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { opacity } from "@/theme"

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** Ignores taps without looking disabled. */
  held?: boolean
}

/** The base of everything that can be tapped: a button that shows it was pressed. */
export function Tappable({ style, held, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled || held}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    />
  )
}
