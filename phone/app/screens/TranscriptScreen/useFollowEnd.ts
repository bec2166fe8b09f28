import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react"
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  PointerEvent,
} from "react-native"
import { duration, space } from "@/theme"

/** More is asked for when it is this many screens away. */
const NEAR_SCREENS = 2

interface Options<Item> {
  rows: Item[]
  startsAtEnd: boolean
  /** False while the last row is not the newest there is. */
  hasEnd: boolean
  /** Called again and again while it holds. */
  onNearStart?(): void
  onNearEnd?(): void
}

/** True from `raise` until a moment after the frame that follows it, however slow that frame is. */
function useMoment() {
  const raised = useRef(0)
  const raise = useCallback(() => {
    raised.current++
    requestAnimationFrame(() => setTimeout(() => raised.current--, duration.motion))
  }, [])
  return [raised, raise] as const
}

/**
 * Keeps a list at its end as it grows, until the reader scrolls up. The list also moves by itself
 * while it measures new rows, so then only a move with a hand behind it counts as the reader's.
 */
export function useFollowEnd<Item>(options: Options<Item>) {
  const { rows, startsAtEnd, hasEnd, onNearStart, onNearEnd } = options
  const list = useRef<FlashListRef<Item>>(null)
  const [atEnd, setAtEnd] = useState(startsAtEnd)
  const seen = useRef({ atEnd: startsAtEnd, offset: 0, viewport: 0, height: 0 })
  const topRow = useRef<Item>(undefined)
  const [settling, unsettle] = useMoment()
  const [handled, onHand] = useMoment()

  const mark = useCallback((value: boolean) => {
    seen.current.atEnd = value
    setAtEnd(value)
  }, [])
  const hold = useCallback(() => mark(false), [mark])
  const keepUp = useCallback(() => {
    if (!seen.current.atEnd) return
    unsettle()
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }, [unsettle])
  const jump = () => {
    mark(true)
    keepUp()
  }

  /** The row at the top of the view, unless the reader is at the end. */
  const readingAt = useCallback(() => (seen.current.atEnd ? undefined : topRow.current), [])

  if (!hasEnd && atEnd) setAtEnd(false)
  useLayoutEffect(() => {
    if (!hasEnd) seen.current.atEnd = false
  }, [hasEnd])
  useEffect(unsettle, [rows, unsettle])

  const lookAround = () => {
    if (!list.current) return
    topRow.current = list.current.props.data?.[list.current.getFirstVisibleIndex()]
    const offset = list.current.getAbsoluteLastScrollOffset()
    const { height } = list.current.getWindowSize()
    const short = seen.current.height <= height
    if (seen.current.atEnd ? short : offset < height * NEAR_SCREENS) onNearStart?.()
    if (seen.current.height - offset - height < height * NEAR_SCREENS) onNearEnd?.()
  }

  const listProps = {
    ref: list,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
      const left = contentSize.height - contentOffset.y - layoutMeasurement.height
      const movedUp = contentOffset.y < seen.current.offset
      const wasAtEnd = seen.current.atEnd
      seen.current.offset = contentOffset.y
      if (hasEnd && left <= space.xxs) mark(true)
      else if (handled.current ? movedUp : movedUp && !settling.current) hold()
      else keepUp()
      // On leaving the end the rows may be about to change, and their commit will ask.
      if (wasAtEnd === seen.current.atEnd) lookAround()
    },
    onScrollBeginDrag: onHand,
    // Before the frame is painted, so that the end never slips out of view.
    onCommitLayoutEffect() {
      // Each of the list's own moves comes with a commit, even one that keeps its height.
      if (seen.current.atEnd) unsettle()
      const height = list.current?.getChildContainerDimensions().height ?? 0
      if (height !== seen.current.height && !handled.current) keepUp()
      seen.current.height = height
      lookAround()
    },
    onContentSizeChange(_width: number, height: number) {
      if (hasEnd && height <= seen.current.viewport) mark(true)
      keepUp()
    },
  }

  const frameProps = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      seen.current.viewport = nativeEvent.layout.height
      keepUp()
    },
    onTouchMove: onHand,
    // The rest are a browser's. A press on the scrolling element itself is on its scroll bar.
    onWheel: onHand,
    onKeyDown: onHand,
    onPointerDown({ target }: PointerEvent) {
      if (target === list.current?.getScrollableNode()) onHand()
    },
  }

  return { atEnd, hold, jump, readingAt, listProps, frameProps }
}
