import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useRef, useState, type RefObject } from "react"

/** The top of the view lies `below` points under the top of the row with this key. */
export interface Place {
  key: string
  below: number
}

/** A list only guesses the heights of rows that it has not drawn, so one scroll cannot reach a row. */
export function usePinnedRow<Row extends { key: string }>(
  list: RefObject<FlashListRef<Row> | null>,
  first: Place | undefined,
) {
  const pinned = useRef(first)
  const [pinShowsEnd, setPinShowsEnd] = useState(false)

  /** Scrolls to the pinned place. Call it whenever the list may have moved. */
  const keepPinned = useCallback(() => {
    const [place, rows] = [pinned.current, list.current]
    if (!place || !rows) return
    const row = rows.getLayout(rows.props.data?.findIndex(({ key }) => key === place.key) ?? -1)
    if (!row) return
    const top = row.y + place.below
    setPinShowsEnd(top + rows.getWindowSize().height >= rows.getChildContainerDimensions().height)
    rows.scrollToOffset({ offset: Math.max(0, top + rows.getFirstItemOffset()), animated: false })
  }, [list])

  const pin = useCallback((place: Place | undefined) => {
    pinned.current = place
    if (!place) setPinShowsEnd(false)
  }, [])

  /** Where the list is now. */
  const placeInView = useCallback((): Place | undefined => {
    const rows = list.current
    if (!rows || pinned.current) return pinned.current
    const index = rows.getFirstVisibleIndex()
    const [key, row] = [rows.props.data?.[index]?.key, rows.getLayout(index)]
    if (key === undefined || !row) return undefined
    return { key, below: rows.getAbsoluteLastScrollOffset() - rows.getFirstItemOffset() - row.y }
  }, [list])

  return { pinned, pin, keepPinned, placeInView, pinShowsEnd }
}
