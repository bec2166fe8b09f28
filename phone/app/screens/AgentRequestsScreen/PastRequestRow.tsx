import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import { headlineOf } from "@reins/rules"
import { isSameDay } from "date-fns/isSameDay"
import Check from "lucide-react-native/icons/check"
import Hand from "lucide-react-native/icons/hand"
import TimerOff from "lucide-react-native/icons/timer-off"
import X from "lucide-react-native/icons/x"
import Zap from "lucide-react-native/icons/zap"
import { memo } from "react"
import { View } from "react-native"
import { ACTION_GLYPHS, Card, Chip, Text } from "@/components"
import { lineOf, ruleName } from "@/components/rules/ruleText"
import { useOtherDevice } from "@/hooks/useOtherDevice"
import { t } from "@/i18n"
import { relayClock } from "@/services/socket"
import { layout } from "@/theme"
import { shortTarget } from "@/utils/actionText"
import { passedLimit } from "@/utils/moneyText"
import { clockTime, dayAndTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"

const GLYPHS = { pending: Hand, allowed: Check, auto_allowed: Zap, denied: X, expired: TimerOff }

/** By the rules as they stood then, so that an edit does not rewrite history. */
function deciderOf(request: ApprovalRequest, device: string | undefined): string {
  const { closeCause, decidedBy, ruleIds, rules: [rule] = [] } = request
  if (device && (closeCause === "stopped" || closeCause === "interrupted")) {
    return t(`requests.by.${closeCause}On`, { device })
  }
  if (closeCause) return t(`requests.by.${closeCause}`)
  if (decidedBy !== "rule")
    return device ? t("requests.by.device", { device }) : t("requests.by.user")
  if (passedLimit(request)) return t("purchases.byLimit")
  if (ruleIds.length === 0) return t("requests.by.noRuleNeeded")
  if (!rule) return t("requests.by.unlistedRule")
  const pattern = ruleName(rule)
  const count = ruleIds.length - 1
  return count ? t("requests.by.rules", { pattern, count }) : t("requests.by.rule", { pattern })
}

export const PastRequestRow = memo(function PastRequestRow(props: { request: ApprovalRequest }) {
  const { request } = props
  const { id, actionType, status, note } = request
  const navigation = useNavigation()
  const decider = deciderOf(request, useOtherDevice(request.device))
  const headline = headlineOf(request)
  const target = shortTarget(request)
  const at = request.decidedAt ?? request.expiresAt
  return (
    <Card
      testID="past-request"
      icon={ACTION_GLYPHS[actionType]}
      eyebrow={t(`requests.actionType.${actionType}`)}
      aside={
        <Chip
          icon={GLYPHS[status]}
          label={t(`requests.status.${status}`)}
          tone={status === "denied" ? "danger" : "dim"}
        />
      }
      onPress={() => navigation.navigate("RequestReview", { requestId: id })}
    >
      <Text numberOfLines={3}>{visibleLine(headline)}</Text>
      {!headline.includes(target) && (
        <Text preset="caption" numberOfLines={1}>
          {visibleLine(target)}
        </Text>
      )}
      {!!note && (
        <Text preset="caption" numberOfLines={2}>
          {t("requests.note", { note: lineOf(note) })}
        </Text>
      )}
      <View style={layout.spread}>
        <Text preset="caption" numberOfLines={2} style={layout.fill}>
          {decider}
        </Text>
        <Text preset="caption">
          {isSameDay(at, relayClock.now()) ? clockTime(at) : dayAndTime(at)}
        </Text>
      </View>
    </Card>
  )
})
