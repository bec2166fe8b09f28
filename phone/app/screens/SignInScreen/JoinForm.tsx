import { zodResolver } from "@hookform/resolvers/zod"
import { claimSchema } from "@reins/protocol"
import { useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, CodeScanner, FormField, PairingCodeField, Text } from "@/components"
import { buildSettings } from "@/config"
import { useFieldProblem } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import { beginOwnerSession, chooseRelay, useSession } from "@/models"
import { callRelay } from "@/services/api"
import { ownDeviceName } from "@/services/deviceName"
import { layout } from "@/theme"
import { relayAddressSchema } from "./relayAddress"
import { RelayField } from "./RelayField"

const schema = claimSchema.extend({ address: relayAddressSchema })

/** Whose account a link's code joins, since anyone can send a link. */
function useAccountOf(code: string | undefined) {
  const [email, setEmail] = useState<string>()
  useEffect(() => {
    if (!code) return
    void callRelay("POST /pairing/peek", { input: { code } }).then((peek) => {
      if (peek.ok) setEmail(peek.data.email)
    })
  }, [code])
  return email
}

export function JoinForm(props: { linkedCode?: string; onLeave: () => void }) {
  const email = useAccountOf(props.linkedCode)
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      code: props.linkedCode ?? "",
      name: ownDeviceName(),
      address: useSession.getState().address,
    },
  })
  const showBeside = useFieldProblem(form)

  const submit = form.handleSubmit(async ({ address, ...input }) => {
    chooseRelay(address)
    const outcome = await callRelay("POST /pairing/device", { input })
    if (outcome.ok) await beginOwnerSession(outcome.data)
    else showBeside("code", outcome.problem)
  })

  return (
    <View style={layout.stack}>
      <Text>{email ? t("signIn.join.joins", { email }) : t("signIn.join.help")}</Text>
      {!email && (
        <CodeScanner
          onLink={({ code, relay }) => {
            form.setValue("code", code, { shouldValidate: true })
            // Signed out, this device has no token to give away to a relay that a link names.
            if (relay && buildSettings.asksForRelay) form.setValue("address", relay)
          }}
        />
      )}
      <RelayField control={form.control} />
      <PairingCodeField control={form.control} name="code" />
      <FormField
        control={form.control}
        name="name"
        label={t("signIn.join.name")}
        hint={t("signIn.join.nameHint")}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        preset="primary"
        label={t("signIn.join.submit")}
        busy={form.formState.isSubmitting}
        onPress={() => submit()}
      />
      <Button preset="quiet" label={t("signIn.join.byEmail")} onPress={props.onLeave} />
    </View>
  )
}
