import { useLayoutEffect, useState, useSyncExternalStore, type RefObject } from "react"
import type { View } from "react-native"
import { isInUse } from "@/services/pointer"
import { duration, space } from "@/theme"

/** A smaller shift leaves a finger on the control that it was aimed at. */
const SLACK = space.xs

interface Point {
  x: number
  y: number
}

/** One control, and where it was last seen at rest. */
class Watched {
  held = false
  private pressed = false
  private rest?: Point
  private timer?: ReturnType<typeof setTimeout>
  private onChange = () => {}

  constructor(
    private readonly view: RefObject<View | null>,
    readonly inRow: boolean,
  ) {}

  readonly subscribe = (onChange: () => void) => {
    this.onChange = onChange
    return () => clearTimeout(this.timer)
  }

  readonly setPressed = (pressed: boolean) => void (this.pressed = pressed)

  /** Its user has it already, wherever it goes. */
  get found(): boolean {
    return this.pressed || isInUse(this.view.current)
  }

  /** Nowhere on a screen that is not laid out. */
  private place(): Point | undefined {
    const box = this.view.current?.getBoundingClientRect?.()
    return box?.width ? { x: box.x, y: box.y } : undefined
  }

  settle(): void {
    this.rest = this.place()
  }

  look(): void {
    const [before, now] = [this.rest, this.place()]
    const moved = before && now && Math.hypot(now.x - before.x, now.y - before.y) > SLACK
    if (moved || !before || !now) this.rest = now
    if (moved && !this.found) this.hold()
  }

  hold(): void {
    if (!this.rest) return
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.set(false), duration.steady)
    this.set(true)
  }

  private set(held: boolean): void {
    if (held === this.held) return
    this.held = held
    this.onChange()
  }
}

const controls = new Set<Watched>()
/** While it runs, the layout is changing, and whatever shifts was not moved by a hand. */
let changing: ReturnType<typeof setTimeout> | undefined
let frame: number | undefined

function lookEachFrame(): void {
  frame ??= requestAnimationFrame(() => {
    frame = undefined
    if (!changing) return controls.forEach((control) => control.settle())
    lookForMoves()
  })
}

/** For a list that has just placed its rows: a second tap can come before the next frame. */
export function lookForMoves(): void {
  if (!changing) return
  controls.forEach((control) => control.look())
  lookEachFrame()
}

/** Says that something on screen came, went or changed its size. */
export function layoutChanged(): void {
  clearTimeout(changing)
  changing = setTimeout(() => (changing = undefined), duration.motion)
  lookForMoves()
}

/** What the owner scrolls comes to rest in a new place, and is not held for that. */
export const scrolled = lookEachFrame

/** For something that lay where a list now shows more rows. */
export function holdRows(): void {
  for (const control of controls) if (control.inRow && !control.found) control.hold()
}

/**
 * `still` is false for a moment after a control has moved by itself, or has come up in a list that
 * was changing: a tap then was aimed at what stood there before. `row` is the key of its list row.
 */
export function useStandsStill(view: RefObject<View | null>, row: string | undefined) {
  const [control] = useState(() => new Watched(view, row !== undefined))
  const held = useSyncExternalStore(control.subscribe, () => control.held)
  useLayoutEffect(() => {
    controls.add(control)
    control.settle()
    // After the list's own effect, which says whether its rows have changed.
    if (control.inRow) queueMicrotask(() => changing && control.hold())
    return () => void controls.delete(control)
  }, [control, row])
  return { still: !held, setPressed: control.setPressed }
}
