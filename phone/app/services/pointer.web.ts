import type { PointerEvent } from "react"

/** A longer drag is a change of mind. */
const DRAG = 10

export const isInUse = (control: Element | null) => !!control?.matches(":active, :focus-visible")

let kept: { x: number; y: number } | undefined

/** A browser drops a click whose control moves away between press and release. */
export const keepsPress = {
  onPointerDown({ target, currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    // A finger is captured already, and so is a pointer that may begin a swipe.
    const taken = (target as Element).hasPointerCapture(pointerId)
    kept = taken ? undefined : { x: clientX, y: clientY }
    if (kept) currentTarget.setPointerCapture(pointerId)
  },
  onPointerMove({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    if (!kept || Math.hypot(clientX - kept.x, clientY - kept.y) <= DRAG) return
    kept = undefined
    currentTarget.releasePointerCapture(pointerId)
  },
}
