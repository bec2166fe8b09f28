import { zodResolver } from "@hookform/resolvers/zod"
import { claimSchema } from "@reins/protocol"
import Lock from "lucide-react-native/icons/lock"
import { useForm } from "react-hook-form"
import {
  Banner,
  Button,
  CodeScanner,
  FormField,
  PairingCodeField,
  Screen,
  Text,
} from "@/components"
import { useFieldProblem } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import { becomeDisplay, useOnline } from "@/models"

export function BecomeDisplayScreen() {
  const online = useOnline()
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { code: "", name: "" },
  })
  const { control, handleSubmit, setValue, formState } = form
  const showBeside = useFieldProblem(form)

  const submit = handleSubmit(async (claim) => {
    const outcome = await becomeDisplay(claim)
    if (outcome.ok) return
    showBeside(outcome.problem.code === "name_taken" ? "name" : "code", outcome.problem)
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
      {/* Only the code: a scanned link never chooses which relay gets this device's token. */}
      <CodeScanner onLink={({ code }) => setValue("code", code, { shouldValidate: true })} />
      <PairingCodeField control={control} name="code" />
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
