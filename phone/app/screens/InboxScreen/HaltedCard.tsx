import { useNavigation } from "@react-navigation/native"
import { continueText, type Agent } from "@reins/protocol"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import CirclePause from "lucide-react-native/icons/circle-pause"
import Hourglass from "lucide-react-native/icons/hourglass"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useState } from "react"
import { View } from "react-native"
import { Button, Card, showProblem, Text } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { sendInstruction, startAgent, useInstructions, useOnline, useIsOwner } from "@/models"
import { duration, layout } from "@/theme"
import { agoText } from "@/utils/time"
import { proseText } from "@/utils/visibleText"

const GLYPHS = {
  paused: CirclePause,
  failed: TriangleAlert,
  unfinished: CircleDashed,
  silent: Hourglass,
}

/** An agent that has paused, failed or gone quiet, with the cause. */
export function HaltedCard({ agent }: { agent: Agent }) {
  const { id, name, status, canStart, attention } = agent
  const navigation = useNavigation()
  const online = useOnline()
  const isOwner = useIsOwner()
  const reachable = useReachable(id)
  const now = useRelayNow(duration.slowTick)
  const dismissal = useRelayAction("DELETE /agents/:id/attention")
  const [startingId, setStartingId] = useState<string>()
  const sending = useInstructions(({ byId }) =>
    Object.values(byId).some(({ agentId, state }) => agentId === id && state === "sending"),
  )
  if (!attention) return null
  const { kind, cause, at, task } = attention
  const silent = kind === "silent"
  const stopped = status === "stopped"

  const goOn = async () => {
    const text = silent ? t("inbox.interruptTask") : continueText(task)
    setStartingId(id)
    const outcome = stopped
      ? await startAgent(id, text)
      : sendInstruction(id, text, { interrupt: silent })
    setStartingId(undefined)
    if (!outcome.ok) showProblem(outcome.problem)
  }
  const dismiss = async () => {
    const outcome = await dismissal.run({ id })
    if (!outcome.ok) showProblem(outcome.problem)
  }

  return (
    <Card
      testID="halted"
      icon={GLYPHS[kind]}
      tone={kind === "failed" || kind === "unfinished" ? "danger" : "plain"}
      title={t(`inbox.attention.${kind}`, { name })}
      aside={agoText(at, now)}
    >
      {!!task && (
        <Text preset="caption" numberOfLines={2}>
          {t("inbox.task", { task: proseText(task) })}
        </Text>
      )}
      <Text numberOfLines={8}>{proseText(cause)}</Text>
      {stopped && !canStart ? (
        <Text preset="caption">{t("inbox.cannotRestart")}</Text>
      ) : (
        <Button
          preset={silent ? "outline" : "primary"}
          label={t(silent ? "inbox.interrupt" : "inbox.continue")}
          disabled={!reachable}
          busy={sending || startingId === id}
          onPress={goOn}
        />
      )}
      <View style={layout.row}>
        <Button
          grow
          label={t(silent ? "inbox.keepWaiting" : "common.dismiss")}
          disabled={!online || !isOwner}
          busy={dismissal.busy}
          onPress={dismiss}
        />
        <Button
          grow
          label={t("inbox.open")}
          onPress={() => navigation.navigate("Agent", { agentId: id })}
        />
      </View>
      {online && !reachable && <Text preset="caption">{t("requests.obstacle.hostOffline")}</Text>}
    </Card>
  )
}
