import type { Control, FieldPath } from "react-hook-form"
import { FormField } from "@/components"
import { buildSettings } from "@/config"
import { t } from "@/i18n"

/** A form's `address`. The web app belongs to the relay that served it, and asks for none. */
export function RelayField<Values extends { address: string }, Parsed>(props: {
  control: Control<Values, unknown, Parsed>
}) {
  if (!buildSettings.asksForRelay) return null
  return (
    <FormField
      control={props.control}
      name={"address" as FieldPath<Values>}
      label={t("signIn.relay")}
      hint={t("signIn.relayHint")}
      placeholder={t("signIn.relayExample")}
      inputMode="url"
      verbatim
    />
  )
}
