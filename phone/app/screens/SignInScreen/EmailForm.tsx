import { zodResolver } from "@hookform/resolvers/zod"
import { codeRequestSchema } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, FormField } from "@/components"
import { buildSettings } from "@/config"
import { useFieldProblem } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import { awaitCode, chooseRelay, useSession } from "@/models"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { relayAddressSchema } from "./relayAddress"
import { RelayField } from "./RelayField"

const schema = codeRequestSchema.extend({ address: relayAddressSchema })

export function EmailForm(props: { email: string; onJoin: () => void }) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: props.email, address: useSession.getState().address },
  })
  const showBeside = useFieldProblem(form)

  const submit = form.handleSubmit(async ({ address, email }) => {
    chooseRelay(address)
    const outcome = await callRelay("POST /auth/code", { input: { email } })
    if (outcome.ok) return awaitCode({ email, sentBy: outcome.data.sentBy })
    const { problem } = outcome
    showBeside(buildSettings.asksForRelay && !problem.code ? "address" : "email", problem)
  })

  return (
    <View style={layout.stack}>
      <RelayField control={form.control} />
      <FormField
        control={form.control}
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
        busy={form.formState.isSubmitting}
        onPress={() => submit()}
      />
      <Button preset="quiet" label={t("signIn.join.entry")} onPress={props.onJoin} />
    </View>
  )
}
