import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react"
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  PointerEvent,
} from "react-native"
import { duration, space } from "@/theme"
import { usePinnedRow, type Place } from "./usePinnedRow"

/** More is asked for when it is this many screens away. */
const NEAR_SCREENS = 2

interface Options<Item> {
  rows: Item[]
  /** Held there until the reader moves. Without it, the list opens at its end. */
  opensAt?: Place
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
export function useFollowEnd<Item extends { key: string }>(options: Options<Item>) {
  const { rows, opensAt, hasEnd, onNearStart, onNearEnd } = options
  const list = useRef<FlashListRef<Item>>(null)
  const [atEnd, setAtEnd] = useState(!opensAt)
  const seen = useRef({ atEnd: !opensAt, offset: 0, viewport: 0, height: 0 })
  const { pinned, pin, keepPinned, placeInView, pinShowsEnd } = usePinnedRow(list, opensAt)
  const firstPlace = useRef(opensAt)
  const lastPlace = useRef(opensAt)
  const [settling, unsettle] = useMoment()
  const [handled, raiseHand] = useMoment()
  const onHand = () => {
    pin(undefined)
    raiseHand()
  }

  const mark = useCallback(
    (value: boolean) => {
      pin(undefined)
      seen.current.atEnd = value
      setAtEnd(value)
    },
    [pin],
  )
  const hold = useCallback(() => mark(false), [mark])
  const keepUp = useCallback(() => {
    if (!seen.current.atEnd && !pinned.current) return
    unsettle()
    if (pinned.current) keepPinned()
    else list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }, [unsettle, pinned, keepPinned])
  const jump = () => {
    mark(true)
    keepUp()
  }

  /** Brings a point of the pinned row a third of the way down the view. */
  const reveal = useCallback(
    (key: string, y: number) => {
      if (pinned.current?.key !== key || pinned.current !== firstPlace.current) return
      pin({ key, below: y - (list.current?.getWindowSize().height ?? 0) / 3 })
      lastPlace.current = pinned.current
      keepUp()
    },
    [pinned, pin, keepUp],
  )

  /** For a list that is about to be made anew: pins where the reader is, unless at the end. */
  const pinPlace = useCallback(() => {
    pin(seen.current.atEnd ? undefined : lastPlace.current)
    return pinned.current
  }, [pin, pinned])

  if (!hasEnd && atEnd) setAtEnd(false)
  useLayoutEffect(() => {
    if (!hasEnd) seen.current.atEnd = false
  }, [hasEnd])
  useEffect(unsettle, [rows, unsettle])

  const lookAround = () => {
    if (!list.current) return
    lastPlace.current = placeInView()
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
      if (pinned.current && settling.current) keepPinned()
      else if (hasEnd && left <= space.xxs) mark(true)
      else if (pinned.current) hold()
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
      if (pinned.current) keepUp()
      const height = list.current?.getChildContainerDimensions().height ?? 0
      if (height !== seen.current.height && !handled.current) keepUp()
      seen.current.height = height
      lookAround()
    },
    onContentSizeChange(_width: number, height: number) {
      if (hasEnd && !pinned.current && height <= seen.current.viewport) mark(true)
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

  const showsEnd = atEnd || (hasEnd && pinShowsEnd)
  return { atEnd, showsEnd, hold, jump, reveal, pinPlace, listProps, frameProps }
}
