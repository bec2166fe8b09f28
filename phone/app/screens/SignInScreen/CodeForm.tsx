import { zodResolver } from "@hookform/resolvers/zod"
import { oneTimeCodeSchema } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, OneTimeCode, showProblem, showToast, Text } from "@/components"
import { useFieldProblem } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import { awaitCode, beginOwnerSession, type AwaitedCode } from "@/models"
import { callRelay } from "@/services/api"
import { ownDeviceName } from "@/services/deviceName"
import { layout } from "@/theme"

export function CodeForm(props: { awaited: AwaitedCode; onChangeEmail: () => void }) {
  const { email, sentBy } = props.awaited
  const form = useForm({ resolver: zodResolver(oneTimeCodeSchema), defaultValues: { code: "" } })
  const showBeside = useFieldProblem(form)

  const submit = form.handleSubmit(async ({ code }) => {
    const input = { email, code, name: ownDeviceName() }
    const outcome = await callRelay("POST /auth/verify", { input })
    if (outcome.ok) await beginOwnerSession(outcome.data)
    else showBeside("code", outcome.problem)
  })

  const resend = async () => {
    const outcome = await callRelay("POST /auth/code", { input: { email } })
    if (!outcome.ok) return showProblem(outcome.problem, resend)
    form.reset()
    showToast({ text: t("signIn.resent") })
    await awaitCode({ email, sentBy: outcome.data.sentBy })
  }

  return (
    <View style={layout.stack}>
      <Text>{t(`signIn.sentBy.${sentBy}`, { email })}</Text>
      <OneTimeCode control={form.control} action={t("signIn.submit")} onSubmit={submit} />
      <View style={layout.row}>
        <Button grow preset="quiet" label={t("signIn.resend")} onPress={resend} />
        <Button grow preset="quiet" label={t("signIn.changeEmail")} onPress={props.onChangeEmail} />
      </View>
      {sentBy === "email" && <Text preset="caption">{t("signIn.noMail")}</Text>}
    </View>
  )
}
