import { zodResolver } from "@hookform/resolvers/zod"
import { oneTimeCodeSchema, type CodeSent } from "@reins/protocol"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { useFieldProblem, useRelayReturn } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import type { Outcome } from "@/services/api"
import { Button } from "./Button"
import { OneTimeCode } from "./OneTimeCode"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface FormProps {
  /** The label of the button that sends the code back. */
  action: string
  onCode: (input: { code: string }) => Promise<Outcome<unknown>>
}

interface Props extends FormProps {
  title: string
  help: string
  sendRoute: "POST /display/exit-code" | "POST /me/delete-code"
  onSent?: () => void
  onClose: () => void
}

function CodeForm({ action, onCode }: FormProps) {
  const form = useForm({ resolver: zodResolver(oneTimeCodeSchema), defaultValues: { code: "" } })
  const showBeside = useFieldProblem(form)
  const submit = form.handleSubmit(async (input) => {
    const outcome = await onCode(input)
    if (!outcome.ok) showBeside("code", outcome.problem)
  })
  return <OneTimeCode control={form.control} action={action} onSubmit={submit} />
}

/** Something that takes a one-time code. The code is sent only on a deliberate tap. */
export function CodeSheet({ title, help, sendRoute, onSent, onClose, ...form }: Props) {
  const { run, busy, problem, reset } = useRelayAction(sendRoute)
  const [sentBy, setSentBy] = useState<CodeSent["sentBy"]>()
  useRelayReturn(problem?.kind, reset)
  const sendCode = async () => {
    const outcome = await run()
    if (!outcome.ok) return
    setSentBy(outcome.data.sentBy)
    onSent?.()
  }
  return (
    <Sheet open title={title} onClose={onClose}>
      <Text tone="dim">{sentBy ? t(`signIn.sentToAccount.${sentBy}`) : help}</Text>
      {sentBy && <CodeForm {...form} />}
      <Button
        preset={sentBy ? "quiet" : "primary"}
        label={t(sentBy ? "signIn.resend" : "signIn.sendCode")}
        busy={busy}
        onPress={sendCode}
      />
      {problem && (
        <Text preset="caption" tone="danger" role="alert">
          {problem.message}
        </Text>
      )}
    </Sheet>
  )
}
