import { useEffect, useRef } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { opacity } from "@/theme"

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** Ignores taps without looking disabled. */
  held?: boolean
}

/** The base of everything that can be tapped: a button that shows it was pressed. */
export function Tappable({ style, held, disabled, onPress, ...rest }: TappableProps) {
  // A finger that came down before a hold was meant for what stood here then.
  const press = useRef<"none" | "down" | "stale">("none")
  useEffect(() => {
    if (held && press.current === "down") press.current = "stale"
  }, [held])
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled || held}
      onPressIn={(event) => {
        press.current = "down"
        rest.onPressIn?.(event)
      }}
      onPressOut={(event) => {
        if (press.current === "down") press.current = "none"
        rest.onPressOut?.(event)
      }}
      onPress={(event) => {
        const stale = press.current === "stale"
        press.current = "none"
        if (!stale) onPress?.(event)
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    />
  )
}
