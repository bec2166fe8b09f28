import type { Rule } from "@reins/protocol"
import { supersedingRuleId } from "@reins/rules"
import { millisecondsInMinute } from "date-fns/constants"
import Ban from "lucide-react-native/icons/ban"
import Hand from "lucide-react-native/icons/hand"
import Layers from "lucide-react-native/icons/layers"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import { StyleSheet, View } from "react-native"
import { useHasPassed, useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useAgent, useHost, useRuleBook } from "@/models"
import { color, layout, radius, space } from "@/theme"
import { agoText } from "@/utils/time"
import { Chip } from "../Chip"
import { Countdown } from "../Countdown"
import { Text } from "../Text"
import { leavesSandbox, lineOf, ruleName, sentenceOf } from "./ruleText"

/** Allow is the usual effect, and goes unmarked. */
export function EffectChip({ effect }: Pick<Rule, "effect">) {
  if (effect === "allow") return null
  const icon = effect === "deny" ? Ban : Hand
  return <Chip icon={icon} tone="plain" label={t(`rules.effect.${effect}`)} />
}

/** The rule in words, with its pattern beneath. */
export function RuleSentence({ rule }: { rule: Rule }) {
  const agent = useAgent(rule.agentId)
  const expired = useHasPassed(rule.expiresAt)
  const tone = expired ? "dim" : leavesSandbox(rule) ? "danger" : "plain"
  return (
    <>
      {agent && <Text tone={tone}>{sentenceOf(rule, agent)}</Text>}
      <View style={layout.spread}>
        <Text
          preset="caption"
          tone={expired ? "dim" : "plain"}
          numberOfLines={2}
          style={styles.pattern}
        >
          {lineOf(rule.pattern)}
        </Text>
        <EffectChip effect={rule.effect} />
      </View>
    </>
  )
}

/** Scope, time left, hits and last use, then what the owner should know about the rule. */
export function RuleFacts({ rule }: { rule: Rule }) {
  const { actionType, expiresAt, hitCount, lastHitAt } = rule
  const agent = useAgent(rule.agentId)
  const host = useHost(agent?.hostId)
  const book = useRuleBook(rule.agentId)
  const now = useRelayNow(millisecondsInMinute)
  const expired = useHasPassed(expiresAt)
  const used = lastHitAt && t("rules.used", { ago: agoText(lastHitAt, now) })
  const unconfirmed = !expired && agent && host && rule.version > agent.hostRulesVersion
  const wider =
    !expired && agent && book?.byId[supersedingRuleId(book.index, rule.id, agent, now) ?? ""]
  return (
    <>
      <View>
        <View style={layout.spread}>
          <Text preset="caption" style={layout.shrink}>
            {t(`requests.actionType.${actionType}`)}
            {" · "}
            {expiresAt ? <Countdown until={expiresAt} /> : t("rules.always")}
          </Text>
          <Text preset="caption">{t("rules.hits", { count: hitCount })}</Text>
        </View>
        {!!used && <Text preset="caption">{used}</Text>}
      </View>
      {(unconfirmed || wider) && (
        <View style={layout.wrap}>
          {unconfirmed && (
            <Chip icon={RefreshCw} label={t("rules.notOnHost", { host: host.name })} />
          )}
          {wider && (
            <Chip icon={Layers} label={t("rules.redundant", { pattern: ruleName(wider) })} />
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  pattern: {
    ...layout.shrink,
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
})
