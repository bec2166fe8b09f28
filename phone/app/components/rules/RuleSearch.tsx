import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import { Field } from "../Field"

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
