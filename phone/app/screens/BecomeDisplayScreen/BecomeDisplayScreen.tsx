import { zodResolver } from "@hookform/resolvers/zod"
import { displayClaimSchema } from "@reins/protocol"
import Lock from "lucide-react-native/icons/lock"
import { useForm } from "react-hook-form"
import { Banner, Button, FormField, Screen, Text } from "@/components"
import { t } from "@/i18n"
import { becomeDisplay, useOnline } from "@/models"
import { CodeScanner } from "./CodeScanner"

export function BecomeDisplayScreen() {
  const online = useOnline()
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(displayClaimSchema),
    defaultValues: { code: "", name: "" },
  })

  const submit = handleSubmit(async (claim) => {
    const outcome = await becomeDisplay(claim)
    if (!outcome.ok) setError("code", { message: outcome.problem.message })
  })

  return (
    <Screen
      header={{ title: t("displays.become.title"), leave: "back" }}
      footer={
        <Button
          preset="primary"
          label={t("displays.become.submit")}
          disabled={!online && !formState.isSubmitting}
          busy={formState.isSubmitting}
          onPress={() => submit()}
        />
      }
    >
      <Text tone="dim">{t("displays.become.help")}</Text>
      <CodeScanner onCode={(code) => setValue("code", code, { shouldValidate: true })} />
      <FormField
        control={control}
        name="code"
        label={t("displays.become.code")}
        verbatim
        autoCapitalize="characters"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="name"
        label={t("displays.become.name")}
        placeholder={t("displays.become.nameExample")}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Banner icon={Lock} text={t("displays.become.warning")} />
    </Screen>
  )
}
