import { zodResolver } from "@hookform/resolvers/zod"
import { displayExitSchema } from "@reins/protocol"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { Button, OneTimeCode, Sheet, Text } from "@/components"
import { t } from "@/i18n"
import { exitDisplayMode } from "@/models"
import { callRelay } from "@/services/api"

function ExitForm() {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayExitSchema),
    defaultValues: { code: "" },
  })
  const submit = handleSubmit(async (input) => {
    const outcome = await exitDisplayMode(input)
    if (!outcome.ok) setError("code", { message: outcome.problem.message })
  })
  return <OneTimeCode control={control} action={t("displays.mode.exit")} onSubmit={submit} />
}

/** A code is sent only on a second, deliberate tap, since anyone in the room can press the screen. */
export function ExitSheet({ onClose }: { onClose: () => void }) {
  const [trouble, setTrouble] = useState<string>()
  const [sentBy, setSentBy] = useState<"email" | "terminal">()
  const [sending, setSending] = useState(false)
  const sendCode = async () => {
    setSending(true)
    const outcome = await callRelay("POST /display/exit-code")
    setSending(false)
    setTrouble(outcome.ok ? undefined : outcome.problem.message)
    if (outcome.ok) setSentBy(outcome.data.sentBy)
  }
  return (
    <Sheet open title={t("displays.mode.exitTitle")} onClose={onClose}>
      <Text tone="dim">
        {sentBy ? t(`displays.mode.sentBy.${sentBy}`) : t("displays.mode.exitHelp")}
      </Text>
      {sentBy && <ExitForm />}
      <Button
        preset={sentBy ? "quiet" : "primary"}
        label={t(sentBy ? "signIn.resend" : "signIn.sendCode")}
        busy={sending}
        onPress={sendCode}
      />
      {!!trouble && (
        <Text preset="caption" tone="danger" role="alert">
          {trouble}
        </Text>
      )}
    </Sheet>
  )
}
