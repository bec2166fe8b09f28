import type { FlashListRef } from "@shopify/flash-list"
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import { Field } from "../Field"

/** The results follow the typing without holding it up, and start from the top of `list`. */
export function useRuleSearch<Row>() {
  const [typed, setTyped] = useState("")
  const search = useDeferredValue(typed.trim())
  const list = useRef<FlashListRef<Row>>(null)
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search])
  return { field: { value: typed, onChange: setTyped }, search, list }
}

interface Props {
  value: string
  onChange: (search: string) => void
  /** Buttons beside the field. */
  children?: ReactNode
}

export function RuleSearch({ value, onChange, children }: Props) {
  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <Field
          verbatim
          labelHidden
          label={t("rules.search")}
          placeholder={t("rules.search")}
          inputMode="search"
          clearButtonMode="while-editing"
          value={value}
          onChangeText={onChange}
          style={styles.field}
        />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...layout.row, ...layout.gutter, gap: space.xxs, paddingBottom: space.xs },
  field: { paddingVertical: space.xs },
})
