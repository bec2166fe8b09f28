import { LIMITS } from "@reins/protocol"
import { Controller, useWatch, type Control } from "react-hook-form"
import { StyleSheet } from "react-native"
import { FormField, Toggle } from "@/components"
import { t } from "@/i18n"
import { size } from "@/theme"
import { itemsOf, type ItemDraft } from "./draft"

interface Props {
  control: Control<ItemDraft>
}

export function NoteFields({ control }: Props) {
  const n = useWatch({ control, name: "note" }).trim().length
  return (
    <FormField
      control={control}
      name="note"
      label={t("displays.send.note")}
      placeholder={t("displays.send.noteExample")}
      hint={t("displays.send.noteCount", { n, most: LIMITS.noteChars })}
      multiline
      style={styles.area}
    />
  )
}

export function ListFields({ control }: Props) {
  const n = itemsOf(useWatch({ control, name: "items" })).length
  return (
    <>
      <FormField
        control={control}
        name="listTitle"
        label={t("displays.send.listTitle")}
        placeholder={t("displays.send.listTitleExample")}
      />
      <FormField
        control={control}
        name="items"
        label={t("displays.send.items")}
        hint={t("displays.send.itemCount", { n, most: LIMITS.listItems })}
        multiline
        style={styles.area}
      />
    </>
  )
}

export function DashboardFields({ control }: Props) {
  return (
    <>
      <FormField control={control} name="title" label={t("displays.send.dashboardTitle")} />
      {(["clock", "agents"] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange } }) => (
            <Toggle label={t(`displays.send.${name}`)} value={value} onChange={onChange} />
          )}
        />
      ))}
      <FormField
        control={control}
        name="weather"
        label={t("displays.send.weather")}
        placeholder={t("displays.send.weatherExample")}
      />
    </>
  )
}

const styles = StyleSheet.create({ area: { height: size.longText, textAlignVertical: "top" } })
