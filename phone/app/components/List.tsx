import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"
import { StyleSheet, View } from "react-native"
import { space } from "@/theme"

interface Props<Item> extends FlashListProps<Item> {
  /** Fills the screen in place of a list with no rows and no header. */
  empty?: ReactElement
  ref?: Ref<FlashListRef<Item>>
}

const Gap = () => <View style={styles.gap} />

/** Rows are recycled: a row must not keep state of its own that belongs to its item. */
export function List<Item>({ empty, ...rest }: Props<Item>) {
  if (empty && !rest.data?.length && !rest.ListHeaderComponent) return empty
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xxs, paddingBottom: space.md },
  gap: { height: space.sm },
})
