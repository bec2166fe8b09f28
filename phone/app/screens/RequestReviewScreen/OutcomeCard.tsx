import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import TimerOff from "lucide-react-native/icons/timer-off"
import Zap from "lucide-react-native/icons/zap"
import { Button, Card, Text } from "@/components"
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { useRuleBook } from "@/models"
import { clockTime } from "@/utils/time"
import { visibleText } from "@/utils/visibleText"

const GLYPHS = { allowed: Check, auto_allowed: Zap, denied: Ban, expired: TimerOff }

function outcomeOf({ status, closeCause, decidedBy, ruleIds }: ApprovalRequest) {
  if (closeCause) return closeCause
  // Still pending here means that its time ran out before the relay said so.
  if (status === "pending" || status === "expired") return "timed_out"
  if (status === "auto_allowed" && ruleIds.length === 0) return "free"
  return status === "denied" && decidedBy === "rule" ? "auto_denied" : status
}

/** What became of a request that can no longer be answered. */
export function OutcomeCard({ request }: { request: ApprovalRequest }) {
  const { agentId, decidedAt, note, ruleIds } = request
  const navigation = useNavigation()
  const book = useRuleBook(agentId)
  const status = request.status === "pending" ? "expired" : request.status
  return (
    <Card
      testID="outcome"
      attention
      icon={GLYPHS[status]}
      title={t(`requests.obstacle.${status === "expired" ? "expired" : "decided"}`)}
      aside={decidedAt && clockTime(decidedAt)}
    >
      <Text role="status">{t(`review.outcome.${outcomeOf(request)}`)}</Text>
      {!!note && <Text tone="dim">{t("review.note", { note: visibleText(note) })}</Text>}
      {book &&
        ruleIds.map((ruleId) => {
          const rule = book.byId[ruleId]
          const label = rule
            ? t(`review.partRule.${rule.effect}`, { pattern: lineOf(rule.pattern) })
            : t("review.deletedRule")
          const open = () => navigation.navigate("RuleDetail", { agentId, ruleId })
          return <Button key={ruleId} label={label} onPress={open} />
        })}
    </Card>
  )
}
