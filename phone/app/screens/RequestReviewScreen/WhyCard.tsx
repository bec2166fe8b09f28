import { useNavigation } from "@react-navigation/native"
import { APPROVED_EACH_TIME, type Rule } from "@reins/protocol"
import type { Review, VerdictPart } from "@reins/rules"
import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import Hand from "lucide-react-native/icons/hand"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Button, Card, Tappable, Text } from "@/components"
import { FactLine } from "@/components/FactLine"
import { lineOf, ruleName } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { useRuleBook } from "@/models"
import { size, space } from "@/theme"
import { visibleLine } from "@/utils/visibleText"

const PARTS_AT_A_TIME = 12
const GLYPHS = { allow: Check, ask: Hand, deny: Ban }

function Part({ part, rule }: { part: VerdictPart; rule: Rule | undefined }) {
  const { text, actionType, verdict, reason } = part
  const unruled = reason === APPROVED_EACH_TIME ? "review.eachTime" : "review.noRule"
  const word = rule
    ? t(`review.partRule.${rule.effect}`, { pattern: ruleName(rule) })
    : t(verdict === "allow" ? "review.free" : unruled)
  return (
    <FactLine
      icon={GLYPHS[verdict]}
      tone={verdict === "allow" ? "dim" : "plain"}
      text={t(`review.part.${actionType}`, { text: lineOf(text) })}
      lines={2}
      aside={word}
    />
  )
}

/** The reasons in words. The parts are listed only when a rule has something to say of one. */
export function WhyCard({ agentId, review }: { agentId: string; review: Review }) {
  const { parts, verdict, why } = review
  const navigation = useNavigation()
  const book = useRuleBook(agentId)
  const [limit, setLimit] = useState(PARTS_AT_A_TIME)
  if (!book || verdict !== "ask") {
    return (
      <Card testID="why" eyebrow={t("review.why")}>
        <Text tone="dim">{t(book ? "review.nowCovered" : "review.whyUnknown")}</Text>
      </Card>
    )
  }
  const ordered = parts.some(({ ruleIds }) => ruleIds.length > 0)
    ? [...parts].sort((a, b) => Number(a.verdict === "allow") - Number(b.verdict === "allow"))
    : []
  // Beside the parts, a reason that only says which of them lack a rule adds nothing.
  const reasons =
    ordered.length > 0 ? why.filter((text) => parts.some(({ reason }) => reason === text)) : why
  const hidden = Math.min(ordered.length - limit, limit)
  return (
    <Card testID="why" eyebrow={t("review.why")}>
      {reasons.map((reason) => (
        <Text key={reason}>{visibleLine(reason)}</Text>
      ))}
      {ordered.slice(0, limit).map((part, place) => {
        const rule = book.byId[part.ruleIds[0] ?? ""]
        const open = (ruleId: string) => navigation.navigate("RuleDetail", { agentId, ruleId })
        return rule ? (
          <Tappable key={place} testID="part" onPress={() => open(rule.id)} style={styles.link}>
            <Part part={part} rule={rule} />
          </Tappable>
        ) : (
          <View key={place} testID="part">
            <Part part={part} rule={rule} />
          </View>
        )
      })}
      {hidden > 0 && (
        <Button
          label={t("review.moreParts", { count: hidden })}
          onPress={() => setLimit(limit + hidden)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, justifyContent: "center", marginVertical: -space.xxs },
})
