import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import TimerOff from "lucide-react-native/icons/timer-off"
import Zap from "lucide-react-native/icons/zap"
import { Button, Card, Text } from "@/components"
import { canTryAgain, tryAgain } from "@/components/requests/tryAgain"
import { ruleName } from "@/components/rules/ruleText"
import { useLinkObstacle } from "@/hooks/useObstacle"
import { useOtherDevice } from "@/hooks/useOtherDevice"
import { t } from "@/i18n"
import { someNames } from "@/utils/losses"
import { useAgent, useMissed } from "@/models"
import { passedLimit } from "@/utils/moneyText"
import { clockTime } from "@/utils/time"
import { proseText } from "@/utils/visibleText"

const GLYPHS = { allowed: Check, auto_allowed: Zap, denied: Ban, expired: TimerOff }

function outcomeOf({ status, closeCause, decidedBy, ruleIds }: ApprovalRequest) {
  if (closeCause) return closeCause
  // Still pending here means that its time ran out before the relay said so.
  if (status === "pending" || status === "expired") return "timed_out"
  if (status === "auto_allowed" && ruleIds.length === 0) return "free"
  return status === "denied" && decidedBy === "rule" ? "auto_denied" : status
}

function wordsOf(request: ApprovalRequest, device: string | undefined): string {
  if (passedLimit(request)) return t("purchases.overLimit")
  const outcome = outcomeOf(request)
  const byOwner =
    outcome === "allowed" ||
    outcome === "denied" ||
    outcome === "stopped" ||
    outcome === "interrupted"
  return device && byOwner
    ? t(`review.outcomeOn.${outcome}`, { device })
    : t(`review.outcome.${outcome}`)
}

function TryAgain({ request }: { request: ApprovalRequest }) {
  const agent = useAgent(request.agentId)
  const missed = useMissed((state) => request.id in state.byId)
  const obstacle = useLinkObstacle(request.agentId)
  if (!missed || !agent || !canTryAgain(agent)) return null
  return (
    <>
      <Button
        preset="primary"
        label={t("inbox.tryAgain")}
        disabled={!!obstacle}
        onPress={() => void tryAgain(request, agent)}
      />
      {obstacle && <Text preset="caption">{t(`requests.obstacle.${obstacle}`)}</Text>}
    </>
  )
}

/** What became of a request that can no longer be answered. */
export function OutcomeCard({ request }: { request: ApprovalRequest }) {
  const { agentId, decidedAt, note, ruleIds, rules = [] } = request
  const navigation = useNavigation()
  const device = useOtherDevice(request.device)
  const status = request.status === "pending" ? "expired" : request.status
  return (
    <Card
      testID="outcome"
      attention
      icon={GLYPHS[status]}
      title={t(`requests.obstacle.${status === "expired" ? "expired" : "decided"}`)}
      aside={decidedAt && clockTime(decidedAt)}
    >
      <Text role="status">{wordsOf(request, device)}</Text>
      {request.except && <Text>{t("losses.kept", { names: someNames(request.except) })}</Text>}
      {!!note && <Text tone="dim">{t("review.note", { note: proseText(note) })}</Text>}
      <TryAgain request={request} />
      {ruleIds.map((ruleId) => {
        // As it stood then. A request of the last release did not record that.
        const rule = rules.find(({ id }) => id === ruleId)
        const open = () => navigation.navigate("RuleDetail", { agentId, ruleId })
        const label = rule ? t("review.rule", { pattern: ruleName(rule) }) : t("review.unnamedRule")
        return <Button key={ruleId} label={label} onPress={open} />
      })}
    </Card>
  )
}
