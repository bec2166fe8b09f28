import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list"
import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { layoutChanged, lookForMoves, scrolled } from "@/hooks/useStandsStill"
import { space } from "@/theme"
import { RowKey } from "./Tappable"

interface Props<Item> extends FlashListProps<Item> {
  /** Fills the screen in place of a list with no rows and no header. */
  empty?: ReactElement
  ref?: Ref<FlashListRef<Item>>
}

const Gap = () => <View style={styles.gap} />

const RowCount = createContext({ current: 0 })

/** FlashList throws when a row reports its size after the list has shrunk past it, as in a search. */
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }) {
  const count = useContext(RowCount)
  return <View {...rest} onLayout={(event) => index < count.current && onLayout?.(event)} />
}

/**
 * Rows are recycled: a row must not keep state of its own that belongs to its item.
 * FlashList is newer than Expo's choice: before 2.2.3, a list that had been hidden could estimate a
 * height below zero, and then never draw the rows added at its end.
 */
export function List<Item>({ empty, renderItem, ...rest }: Props<Item>) {
  const { data, keyExtractor } = rest
  const length = data?.length ?? 0
  const count = useRef(length)
  useLayoutEffect(() => {
    count.current = length
  }, [length])
  useLayoutEffect(layoutChanged, [data])
  const renderRow = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <RowKey value={keyExtractor?.(info.item, info.index) ?? String(info.index)}>
        {renderItem?.(info)}
      </RowKey>
    ),
    [renderItem, keyExtractor],
  )
  if (empty && length === 0 && !rest.ListHeaderComponent) return empty
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...rest}
        renderItem={renderRow}
        onLayout={(event) => {
          rest.onLayout?.(event)
          layoutChanged()
        }}
        onContentSizeChange={(width, height) => {
          rest.onContentSizeChange?.(width, height)
          layoutChanged()
        }}
        onCommitLayoutEffect={() => {
          rest.onCommitLayoutEffect?.()
          lookForMoves()
        }}
        onScroll={(event) => {
          rest.onScroll?.(event)
          scrolled()
        }}
      />
    </RowCount>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xxs, paddingBottom: space.md },
  gap: { height: space.sm },
})
