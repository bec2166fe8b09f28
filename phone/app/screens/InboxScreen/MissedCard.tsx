import { useNavigation } from "@react-navigation/native"
import type { Agent, ApprovalRequest } from "@reins/protocol"
import { headlineOf } from "@reins/rules"
import X from "lucide-react-native/icons/x"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Button, Card, IconButton, showProblem, Tappable, Text } from "@/components"
import { canTryAgain, tryAgain } from "@/components/requests/tryAgain"
import { useReachable } from "@/hooks/useReachable"
import { useRelayNow } from "@/hooks/useRelayTime"
import { useReview } from "@/hooks/useReview"
import { t } from "@/i18n"
import { dismissMissed, useOnline, useIsOwner } from "@/models"
import { duration, layout, size, space } from "@/theme"
import { summaryOf } from "@/utils/actionText"
import { agoText } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"

async function dismissAll(requests: ApprovalRequest[]): Promise<void> {
  for (const { id } of requests) {
    const outcome = await dismissMissed(id)
    if (!outcome.ok) return showProblem(outcome.problem)
  }
}

interface Props {
  agent: Agent
}

export function MissedHeading({ agent, missed }: Props & { missed: ApprovalRequest[] }) {
  const online = useOnline()
  const isOwner = useIsOwner()
  return (
    <View style={layout.row}>
      <Text preset="strong" role="heading" numberOfLines={1} style={layout.fill}>
        {agent.name}
      </Text>
      {isOwner && missed.length > 1 && (
        <Button
          preset="quiet"
          label={t("inbox.dismissAll")}
          disabled={!online}
          onPress={() => dismissAll(missed)}
          style={styles.end}
        />
      )}
    </View>
  )
}

export function MissedCard({ agent, request }: Props & { request: ApprovalRequest }) {
  const { id: requestId, agentId, expiresAt } = request
  const navigation = useNavigation()
  const online = useOnline()
  const isOwner = useIsOwner()
  const reachable = useReachable(agentId)
  const now = useRelayNow(duration.slowTick)
  const { proposals, noProposalReason } = useReview(request)
  const [retryingId, setRetryingId] = useState<string>()
  const retry = async () => {
    setRetryingId(requestId)
    await tryAgain(request, agent)
    setRetryingId(undefined)
  }
  const summary = summaryOf(request)
  const notes = [
    noProposalReason && visibleLine(noProposalReason),
    !canTryAgain(agent) && t("inbox.cannotRestart"),
    online && !reachable && t("requests.obstacle.hostOffline"),
  ]
  return (
    <Card testID="missed">
      <View style={styles.top}>
        <Tappable
          onPress={() => navigation.navigate("RequestReview", { requestId })}
          style={styles.what}
        >
          <Text numberOfLines={3}>{visibleLine(headlineOf(request))}</Text>
          {summary !== "" && (
            <Text preset="caption" numberOfLines={2}>
              {t("requests.says", { summary })}
            </Text>
          )}
          <Text preset="caption">{agoText(expiresAt, now)}</Text>
        </Tappable>
        {isOwner && (
          <IconButton
            icon={X}
            tone="dim"
            label={t("common.dismiss")}
            disabled={!online}
            onPress={() => dismissAll([request])}
            style={styles.end}
          />
        )}
      </View>
      <View style={layout.row}>
        {isOwner && proposals.length > 0 && (
          <Button
            grow
            label={t("review.alwaysAllow")}
            disabled={!online}
            onPress={() => navigation.navigate("RuleEditor", { agentId, requestId })}
          />
        )}
        {canTryAgain(agent) && (
          <Button
            grow
            label={t("inbox.tryAgain")}
            disabled={!reachable}
            busy={retryingId === requestId}
            onPress={retry}
          />
        )}
      </View>
      {notes.filter(Boolean).map((note, place) => (
        <Text key={place} preset="caption">
          {note}
        </Text>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  top: { ...layout.row, alignItems: "flex-start" },
  what: { ...layout.fill, minHeight: size.touch },
  end: { marginVertical: -space.xs, marginRight: -space.xs },
})
