import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
} from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { space } from "@/theme"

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

/** Rows are recycled: a row must not keep state of its own that belongs to its item. */
export function List<Item>({ empty, ...rest }: Props<Item>) {
  const length = rest.data?.length ?? 0
  const count = useRef(length)
  useLayoutEffect(() => {
    count.current = length
  }, [length])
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
      />
    </RowCount>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xxs, paddingBottom: space.md },
  gap: { height: space.sm },
})
