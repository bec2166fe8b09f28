import { createContext, useContext, useEffect, useRef } from "react"
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native"
import { useStandsStill } from "@/hooks/useStandsStill"
import { keepsPress } from "@/services/pointer"
import { opacity } from "@/theme"

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** Ignores taps without looking disabled. One that has just moved does so by itself. */
  held?: boolean
  /** A stray tap on it does no harm, so it is not held when it moves. */
  harmless?: boolean
}

/** The key of the list row that a control stands in. */
export const RowKey = createContext<string | undefined>(undefined)

const UNWATCHED = { current: null }

/** The base of everything that can be tapped: a button that shows it was pressed. */
export function Tappable({ style, held, harmless, disabled, onPress, ...rest }: TappableProps) {
  const view = useRef<View>(null)
  const { still, setPressed } = useStandsStill(harmless ? UNWATCHED : view, useContext(RowKey))
  const ignoring = held || !still
  // A finger that came down before a hold was meant for what stood here then.
  const press = useRef<"none" | "down" | "stale">("none")
  useEffect(() => {
    if (ignoring && press.current === "down") press.current = "stale"
  }, [ignoring])
  return (
    <Pressable
      ref={view}
      role="button"
      {...(!harmless && keepsPress)}
      {...rest}
      disabled={disabled || ignoring}
      onPressIn={(event) => {
        press.current = "down"
        setPressed(true)
        rest.onPressIn?.(event)
      }}
      onPressOut={(event) => {
        if (press.current === "down") press.current = "none"
        setPressed(false)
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
        ignoring && styles.ignoring,
      ]}
    />
  )
}

const styles = StyleSheet.create({ ignoring: { pointerEvents: "none" } })
