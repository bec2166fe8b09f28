import { zodResolver } from "@hookform/resolvers/zod"
import { verifySchema } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, OneTimeCode, showProblem, showToast, Text } from "@/components"
import { t } from "@/i18n"
import { beginOwnerSession } from "@/models"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"

export interface SentCode {
  email: string
  sentBy: "email" | "terminal"
}

export function CodeForm({ sent, onChangeEmail }: { sent: SentCode; onChangeEmail: () => void }) {
  const { email, sentBy } = sent
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(verifySchema),
    defaultValues: { email, code: "" },
  })

  const submit = handleSubmit(async (input) => {
    const outcome = await callRelay("POST /auth/verify", { input })
    if (outcome.ok) await beginOwnerSession(outcome.data)
    else setError("code", { message: outcome.problem.message })
  })

  const resend = async () => {
    const outcome = await callRelay("POST /auth/code", { input: { email } })
    if (!outcome.ok) return showProblem(outcome.problem, resend)
    reset()
    showToast({ text: t("signIn.resent") })
  }

  return (
    <View style={layout.stack}>
      <Text>{t(`signIn.sentBy.${sentBy}`, { email })}</Text>
      <OneTimeCode control={control} action={t("signIn.submit")} onSubmit={submit} />
      <View style={layout.row}>
        <Button grow preset="quiet" label={t("signIn.resend")} onPress={resend} />
        <Button grow preset="quiet" label={t("signIn.changeEmail")} onPress={onChangeEmail} />
      </View>
    </View>
  )
}
