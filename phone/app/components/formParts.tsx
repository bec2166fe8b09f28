import { LIMITS } from "@reins/protocol"
import CloudOff from "lucide-react-native/icons/cloud-off"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ComponentProps } from "react"
import type { FieldValues } from "react-hook-form"
import { StyleSheet } from "react-native"
import { z } from "zod"
import { t } from "@/i18n"
import { size } from "@/theme"
import { Banner } from "./Banner"
import { FormField } from "./Field"

export const taskSchema = z
  .string()
  .trim()
  .min(1, t("agents.task.missing"))
  .max(LIMITS.instructionChars, t("agents.task.tooLong"))

/** A field for several lines of words to an agent. */
export function TaskField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormField<Values, Parsed>>,
) {
  return <FormField multiline {...props} style={[styles.area, props.style]} />
}

/** For the code that another device shows. */
export function PairingCodeField<Values extends FieldValues, Parsed>(
  props: Pick<ComponentProps<typeof FormField<Values, Parsed>>, "control" | "name">,
) {
  const label = t("displays.become.code")
  return (
    <FormField {...props} label={label} verbatim autoCapitalize="characters" autoComplete="off" />
  )
}

/** Above a form's button: why it cannot be sent now, or why it failed. */
export function FormNotice({ away, failure }: { away?: string; failure?: string }) {
  if (away) return <Banner icon={CloudOff} text={away} />
  return failure ? <Banner icon={TriangleAlert} tone="danger" text={failure} /> : null
}

const styles = StyleSheet.create({ area: { height: size.composer, textAlignVertical: "top" } })
