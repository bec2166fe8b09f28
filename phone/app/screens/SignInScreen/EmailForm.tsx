import { zodResolver } from "@hookform/resolvers/zod"
import { codeRequestSchema } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button, FormField } from "@/components"
import { buildSettings } from "@/config"
import { t } from "@/i18n"
import { chooseRelay, useSession } from "@/models"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import type { SentCode } from "./CodeForm"
import { relayAddressSchema } from "./relayAddress"

const { asksForRelay } = buildSettings
const schema = codeRequestSchema.extend({ address: asksForRelay ? relayAddressSchema : z.string() })

export function EmailForm(props: { email: string; onSent: (sent: SentCode) => void }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: props.email, address: useSession.getState().address },
  })

  const submit = handleSubmit(async ({ address, email }) => {
    chooseRelay(address)
    const outcome = await callRelay("POST /auth/code", { input: { email } })
    if (outcome.ok) return props.onSent({ email, sentBy: outcome.data.sentBy })
    const { code, message } = outcome.problem
    setError(asksForRelay && !code ? "address" : "email", { message })
  })

  return (
    <View style={layout.stack}>
      {asksForRelay && (
        <FormField
          control={control}
          name="address"
          label={t("signIn.relay")}
          hint={t("signIn.relayHint")}
          placeholder={t("signIn.relayExample")}
          inputMode="url"
          verbatim
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t("signIn.email")}
        placeholder={t("signIn.emailExample")}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
        verbatim
      />
      <Button
        preset="primary"
        label={t("signIn.sendCode")}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
    </View>
  )
}
