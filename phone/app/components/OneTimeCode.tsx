import { useFormState, type Control, type FieldPath } from "react-hook-form"
import { t } from "@/i18n"
import { Button } from "./Button"
import { FormField } from "./Field"

interface Props<Values extends { code: string }, Parsed> {
  control: Control<Values, unknown, Parsed>
  /** The button's label. */
  action: string
  onSubmit: () => void
}

/** A form's `code` field, and the button that sends it. */
export function OneTimeCode<Values extends { code: string }, Parsed>(props: Props<Values, Parsed>) {
  const { control, action, onSubmit } = props
  const { isSubmitting } = useFormState({ control })
  return (
    <>
      <FormField
        control={control}
        name={"code" as FieldPath<Values>}
        label={t("signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
        autoFocus
        verbatim
      />
      <Button preset="primary" label={action} busy={isSubmitting} onPress={() => onSubmit()} />
    </>
  )
}
