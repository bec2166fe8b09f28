import { LIMITS, type Question } from "@reins/protocol"
import { randomUUID } from "expo-crypto"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { StyleSheet, View } from "react-native"
import { useLinkObstacle } from "@/hooks/useObstacle"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { answerQuestion, typeAnswer, useAgent, useInstructions, useQuestions } from "@/models"
import { haptic } from "@/services/haptics"
import { duration, layout, space } from "@/theme"
import { agoText } from "@/utils/time"
import { proseLine } from "@/utils/visibleText"
import { Button, IconButton } from "./Button"
import { Card } from "./Card"
import { FactLine } from "./FactLine"
import { Field } from "./Field"
import { Markdown } from "./steps/Markdown"
import { LoginCard } from "./LoginCard"
import { Text } from "./Text"

const RECEIPT_GLYPHS = { sending: Clock, delivered: Check, failed: TriangleAlert }

interface Props {
  question: Question
  /** Names the agent, for a list across agents. */
  named?: boolean
}

function useAnswerTo({ id }: Question) {
  const given = useQuestions((state) => state.answers[id])
  const instruction = useInstructions((state) => state.byId[given?.id ?? ""])
  if (!given) return undefined
  const state = given.posting
    ? "sending"
    : given.failure
      ? "failed"
      : (instruction?.state ?? "sending")
  return { ...given, state }
}

export function QuestionCard(props: Props) {
  const { login } = props.question
  return login ? <LoginCard {...props} login={login} /> : <WordsCard {...props} />
}

function WordsCard({ question, named }: Props) {
  const { id, agentId, choices, createdAt } = question
  const name = useAgent(agentId)?.name ?? ""
  const typed = useQuestions((state) => state.typed[id] ?? "")
  const answer = useAnswerTo(question)
  const obstacle = useLinkObstacle(agentId)
  const now = useRelayNow(duration.slowTick)
  const underWay = !!answer && answer.state !== "failed"
  const tappable = { disabled: !!obstacle || underWay }
  const fieldLabel = t(choices.length > 0 ? "questions.otherAnswer" : "questions.answer")

  const send = (text: string) => {
    if (tappable.disabled || text === "") return
    haptic("chosen")
    void answerQuestion(id, { id: answer?.text === text ? answer.id : randomUUID(), text })
  }

  return (
    <Card
      testID="question-card"
      attention={!named && !obstacle}
      icon={MessageCircleQuestionMark}
      title={named ? t("questions.named", { name }) : t("questions.title")}
      aside={agoText(createdAt, now)}
    >
      <Markdown text={question.question} />
      {choices.map((choice, place) => (
        <Button key={place} {...tappable} label={proseLine(choice)} onPress={() => send(choice)} />
      ))}
      <View style={layout.row}>
        <View style={layout.fill}>
          <Field
            labelHidden
            label={fieldLabel}
            placeholder={fieldLabel}
            value={typed}
            maxLength={LIMITS.instructionChars}
            enterKeyHint="send"
            onChangeText={(text) => typeAnswer(id, text)}
            onSubmitEditing={() => send(typed.trim())}
            style={styles.field}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={t("questions.send")}
          disabled={tappable.disabled || typed.trim() === ""}
          onPress={() => send(typed.trim())}
        />
      </View>
      {answer && (
        <View role="status" style={layout.tight}>
          <FactLine
            icon={RECEIPT_GLYPHS[answer.state]}
            tone={underWay ? "dim" : "danger"}
            text={t(`questions.${answer.state}`, { name, text: proseLine(answer.text) })}
            lines={3}
          >
            {!!answer.failure && <Text preset="caption">{answer.failure}</Text>}
          </FactLine>
          {!underWay && (
            <Button {...tappable} label={t("common.retry")} onPress={() => send(answer.text)} />
          )}
        </View>
      )}
      {obstacle && <Text preset="caption">{t(`requests.obstacle.${obstacle}`)}</Text>}
    </Card>
  )
}

const styles = StyleSheet.create({ field: { paddingVertical: space.xs } })
