import Check from "lucide-react-native/icons/check"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { color, layout, size, space } from "@/theme"
import { Button } from "./Button"
import { Glyph } from "./Glyph"
import { Sheet } from "./Sheet"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

interface Props<Value> {
  title: string
  values: readonly (Value | undefined)[]
  value: Value | undefined
  labelOf: (value: Value | undefined) => string
  disabled?: boolean
  onChange: (value: Value | undefined) => void
}

/** A button that shows the choice, and opens a sheet of them all. */
export function Menu<Value extends string>(props: Props<Value>) {
  const { title, values, value, labelOf, disabled, onChange } = props
  const [open, setOpen] = useState(false)
  const choose = (choice: Value | undefined) => {
    setOpen(false)
    onChange(choice)
  }
  return (
    <>
      <Button
        grow
        disabled={disabled}
        preset={value ? "outline" : "quiet"}
        label={labelOf(value)}
        aria-label={t("common.chosen", { title, choice: labelOf(value) })}
        trailing={<Glyph icon={ChevronDown} tone="dim" />}
        onPress={() => setOpen(true)}
        style={styles.menu}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {values.map((choice) => (
            <Tappable
              key={choice ?? ""}
              role="radio"
              aria-checked={choice === value}
              onPress={() => choose(choice)}
              style={styles.choice}
            >
              <Text preset={choice === value ? "strong" : "body"} style={layout.fill}>
                {labelOf(choice)}
              </Text>
              {choice === value && <Glyph icon={Check} />}
            </Tappable>
          ))}
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  menu: {
    justifyContent: "space-between",
    gap: 0,
    paddingHorizontal: space.xs,
    backgroundColor: color.surface,
  },
  choice: { ...layout.spread, minHeight: size.touch },
})
