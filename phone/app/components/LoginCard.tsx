import { zodResolver } from "@hookform/resolvers/zod"
import { loginDraftSchema, type Login, type Question } from "@reins/protocol"
import { randomUUID } from "expo-crypto"
import KeyRound from "lucide-react-native/icons/key-round"
import Lock from "lucide-react-native/icons/lock"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useForm } from "react-hook-form"
import { useLinkObstacle } from "@/hooks/useObstacle"
import { refreshRoute } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent, useIsOwner } from "@/models"
import { callRelay } from "@/services/api"
import { visibleLine, visibleText } from "@/utils/visibleText"
import { Button } from "./Button"
import { Card } from "./Card"
import { FactLine } from "./FactLine"
import { PasswordField } from "./PasswordField"
import { Text } from "./Text"
import { showProblem, showToast } from "./Toast"

const resolver = zodResolver(loginDraftSchema.pick({ value: true }))

interface Props {
  question: Question
  login: Login
  /** Names the agent, for a list across agents. */
  named?: boolean
}

/** A question whose answer is a password. The relay hands that to the computer, and keeps none of it. */
export function LoginCard({ question, login: { site }, named }: Props) {
  const { id, agentId, choices } = question
  const name = useAgent(agentId)?.name ?? ""
  const isOwner = useIsOwner()
  const obstacle = useLinkObstacle(agentId)
  const form = useForm({ resolver, defaultValues: { value: "" } })
  const answer = (text: string) =>
    callRelay("POST /questions/:id/answer", { id, input: { id: randomUUID(), text } })

  const save = form.handleSubmit(async ({ value }) => {
    const outcome = await answer(value)
    if (!outcome.ok) return form.setError("value", { message: outcome.problem.message })
    void refreshRoute("GET /agents/:id/logins", agentId)
    showToast({ text: t("logins.saved", { site }) })
  })
  const choose = async (choice: string) => {
    const outcome = await answer(choice)
    if (!outcome.ok) showProblem(outcome.problem)
  }

  return (
    <Card
      testID="question-card"
      attention={!named && !obstacle}
      icon={KeyRound}
      title={named ? t("logins.asked.named", { name }) : t("logins.asked.title")}
    >
      <FactLine strong icon={Lock} text={t("logins.asked.goesTo", { site })} />
      {site.startsWith("http:") && (
        <FactLine icon={TriangleAlert} tone="danger" text={t("logins.unencrypted")} />
      )}
      <Text tone="dim">{t("requests.says", { summary: visibleText(question.question) })}</Text>
      {isOwner ? (
        <>
          <PasswordField
            control={form.control}
            name="value"
            label={t("logins.value")}
            hint={t("logins.help")}
            enterKeyHint="send"
            onSubmitEditing={() => save()}
          />
          <Button
            preset="primary"
            label={t("logins.asked.save")}
            disabled={!!obstacle}
            busy={form.formState.isSubmitting}
            onPress={() => save()}
          />
        </>
      ) : (
        <Text preset="caption">{t("logins.asked.ownersOnly")}</Text>
      )}
      {choices.map((choice) => (
        <Button
          key={choice}
          label={visibleLine(choice)}
          disabled={!!obstacle}
          onPress={() => choose(choice)}
        />
      ))}
      {obstacle && <Text preset="caption">{t(`requests.obstacle.${obstacle}`)}</Text>}
    </Card>
  )
}
