import { AGENT_IS_STOPPED } from "@reins/protocol"
import Bot from "lucide-react-native/icons/bot"
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Card, Chip, Menu, EmptyState, Screen, Text } from "@/components"
import { Markdown } from "@/components/steps/Markdown"
import { useStayAwake } from "@/hooks/useStayAwake"
import { useVoiceSession } from "@/hooks/useVoice"
import { t } from "@/i18n"
import { useAgents, useAgentStatus, useOnline, useOpenQuestions } from "@/models"
import { layout, space } from "@/theme"
import { byName } from "@/utils/records"
import { proseLine } from "@/utils/visibleText"
import { SentSentences } from "./SentSentences"
import { TalkButton } from "./TalkButton"
import { useSentences } from "./useSentences"

export function Conversation({ firstAgentId }: { firstAgentId?: string }) {
  const online = useOnline()
  const agents = Object.values(useAgents((state) => state.byId)).sort(byName)
  const [chosenId, setChosenId] = useState(firstAgentId)
  const choices = agents.filter(
    ({ id, archived, status }) => id === chosenId || (!archived && status !== "stopped"),
  )
  // Once chosen it stays so: words must never go to another agent because this one has stopped.
  if (!chosenId && choices[0]) setChosenId(choices[0].id)
  const agent = choices.find(({ id }) => id === chosenId)
  const status = useAgentStatus(chosenId ?? "")
  const asked = useOpenQuestions(chosenId ?? "").find(({ login }) => !login)
  const stopped = status === "stopped" || status === "stopping"
  const obstacle = !online ? t("voice.offline") : stopped ? AGENT_IS_STOPPED : undefined
  const [continuous, setContinuous] = useState(false)
  const { sentences, say, retry } = useSentences()

  const allowed = agent !== undefined && obstacle === undefined
  const { phase, heard, fault, session } = useVoiceSession(allowed, (text) =>
    say(chosenId ?? "", text),
  )
  const listening = phase !== "off"
  useStayAwake(listening)

  const header = {
    title: t("voice.title"),
    subtitle: agent && t("voice.to", { name: agent.name }),
    leave: "close" as const,
  }
  if (choices.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Bot} text={t("voice.noAgents")} />
      </Screen>
    )
  }
  const footer = (
    <>
      <TalkButton {...{ session, continuous, listening }} disabled={!allowed} />
      <View style={styles.modes}>
        {[false, true].map((mode) => (
          <Chip
            key={String(mode)}
            label={t(mode ? "voice.continuous" : "voice.hold")}
            selected={mode === continuous}
            disabled={listening}
            onPress={() => setContinuous(mode)}
          />
        ))}
      </View>
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <View style={layout.row}>
        <Menu
          title={t("voice.agent")}
          values={choices.map(({ id }) => id)}
          value={chosenId}
          labelOf={(id) => agents.find((one) => one.id === id)?.name ?? t("common.chooseAgent")}
          disabled={listening}
          onChange={setChosenId}
        />
      </View>
      {asked && (
        <Card
          testID="asked"
          attention
          icon={MessageCircleQuestionMark}
          title={t("questions.title")}
        >
          <Markdown text={asked.question} />
          {asked.choices.length > 0 && (
            <Text tone="dim">{asked.choices.map(proseLine).join(" · ")}</Text>
          )}
          <Text preset="caption">{t("voice.answers")}</Text>
        </Card>
      )}
      <SentSentences sentences={sentences} onRetry={retry} />
      <View style={styles.stage}>
        <Text preset="lead" centred aria-live="polite">
          {heard || obstacle || t(`voice.phase.${phase}`)}
        </Text>
        <Text preset="caption" tone={fault ? "danger" : "dim"} centred>
          {t(fault ? `voice.${fault}` : continuous ? "voice.continuousHint" : "voice.holdHint")}
        </Text>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { ...layout.stack, flexGrow: 1, justifyContent: "center", paddingHorizontal: space.md },
  modes: { ...layout.wrap, rowGap: 0, justifyContent: "center", paddingVertical: space.xs },
})
