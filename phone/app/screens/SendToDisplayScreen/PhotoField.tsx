import Camera from "lucide-react-native/icons/camera"
import Picture from "lucide-react-native/icons/image"
import Images from "lucide-react-native/icons/images"
import { useState } from "react"
import { useController, type Control } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { Button, FittedPhoto, Glyph, Text } from "@/components"
import { t } from "@/i18n"
import { pickPhoto, type PhotoSource } from "@/services/photos"
import { color, layout, radius, size } from "@/theme"
import type { ItemDraft } from "./draft"

export function PhotoField({ control }: { control: Control<ItemDraft> }) {
  const { field, fieldState } = useController({ control, name: "photo" })
  const { value: picking, onChange: setPicking } = useController({ control, name: "picking" }).field
  const [trouble, setTrouble] = useState<string>()
  const error = trouble ?? fieldState.error?.message

  const pickFrom = (source: PhotoSource) => ({
    label: t(`displays.send.${source}`),
    busy: picking === source,
    disabled: !!picking && picking !== source,
    onPress: async () => {
      setTrouble(undefined)
      setPicking(source)
      const picked = await pickPhoto(source)
      setPicking(null)
      if (typeof picked === "object") field.onChange(picked)
      else if (picked !== "cancelled") setTrouble(t(`displays.send.${picked}`))
    },
  })

  return (
    <View style={layout.tight}>
      <View style={styles.frame}>
        {field.value ? (
          <FittedPhoto {...field.value} label={t("displays.send.chosenPhoto")} />
        ) : (
          <Glyph icon={Picture} size="hero" tone="dim" />
        )}
      </View>
      <View style={layout.row}>
        <Button grow icon={Images} {...pickFrom("library")} />
        <Button grow icon={Camera} {...pickFrom("camera")} />
      </View>
      {!!error && (
        <Text preset="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: size.picture,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
})
