import { useEffect, useRef, useState } from "react"
import { duration } from "@/theme"

/**
 * True while a list is touched or scrolling, and for a moment after. Spread `touches` on a view
 * round the list, and give the list `onScroll`.
 */
export function useFingerOnList() {
  const [held, setHeld] = useState(false)
  const down = useRef(false)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])

  const hold = (pressed: boolean) => {
    down.current = pressed
    clearTimeout(timer.current)
    setHeld(true)
    if (!pressed) timer.current = setTimeout(() => setHeld(false), duration.hold)
  }
  const press = () => hold(true)
  const lift = () => hold(false)
  const touches = {
    onTouchStart: press,
    onTouchEnd: lift,
    onTouchCancel: lift,
    onPointerDown: press,
    onPointerUp: lift,
    onPointerLeave: () => down.current && lift(),
  }
  return { held, touches, onScroll: () => hold(down.current) }
}
