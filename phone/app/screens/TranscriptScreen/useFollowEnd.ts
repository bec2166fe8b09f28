import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useLayoutEffect, useRef, useState } from "react"
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native"
import { space } from "@/theme"

/** More is asked for when it is this many screens away. */
const NEAR_SCREENS = 2

interface Options {
  startsAtEnd: boolean
  /** False while the last row is not the newest there is. */
  hasEnd: boolean
  /** Called again and again while it holds. */
  onNearStart?(): void
  onNearEnd?(): void
}

/** Keeps a list at its end as it grows, until the reader scrolls up. */
export function useFollowEnd<Item>({ startsAtEnd, hasEnd, onNearStart, onNearEnd }: Options) {
  const list = useRef<FlashListRef<Item>>(null)
  const [atEnd, setAtEnd] = useState(startsAtEnd)
  const seen = useRef({ atEnd: startsAtEnd, offset: 0, content: 0, viewport: 0, rows: 0 })

  const mark = useCallback((value: boolean) => {
    seen.current.atEnd = value
    setAtEnd(value)
  }, [])
  const hold = useCallback(() => mark(false), [mark])
  const keepUp = useCallback(() => {
    if (seen.current.atEnd) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }, [])
  const jump = useCallback(() => {
    mark(true)
    keepUp()
  }, [mark, keepUp])

  useLayoutEffect(() => {
    if (!hasEnd) seen.current.atEnd = false
  }, [hasEnd])
  if (!hasEnd && atEnd) setAtEnd(false)

  const askForMore = () => {
    if (!list.current) return
    const offset = list.current.getAbsoluteLastScrollOffset()
    const { height } = list.current.getWindowSize()
    if (offset < height * (seen.current.atEnd ? 0.1 : NEAR_SCREENS)) onNearStart?.()
    if (seen.current.rows - offset - height < height * NEAR_SCREENS) onNearEnd?.()
  }

  const listProps = {
    ref: list,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const offset = nativeEvent.contentOffset.y
      const content = nativeEvent.contentSize.height
      const near = hasEnd && content - offset - nativeEvent.layoutMeasurement.height <= space.xxs
      // When rows are dropped the offset falls too, with no finger on the list.
      const movedUp = offset < seen.current.offset && content >= seen.current.content
      Object.assign(seen.current, { offset, content })
      if (near !== seen.current.atEnd && (near || movedUp)) mark(near)
      askForMore()
    },
    // Before the frame is painted, so that the end never slips out of view.
    onCommitLayoutEffect() {
      const rows = list.current?.getChildContainerDimensions().height ?? 0
      if (rows !== seen.current.rows) keepUp()
      seen.current.rows = rows
      askForMore()
    },
    onContentSizeChange(_width: number, height: number) {
      if (hasEnd && height <= seen.current.viewport) mark(true)
      keepUp()
    },
  }

  const onFrameLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    seen.current.viewport = nativeEvent.layout.height
    keepUp()
  }

  return { atEnd, hold, jump, listProps, onFrameLayout }
}
