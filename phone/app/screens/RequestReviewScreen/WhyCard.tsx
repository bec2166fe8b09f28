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
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import type { RuleBook } from "@/models"
import { size, space } from "@/theme"
import { visibleLine } from "@/utils/visibleText"

const PARTS_AT_A_TIME = 12
const GLYPHS = { allow: Check, ask: Hand, deny: Ban }

function verdictWord({ verdict, reason }: VerdictPart, rule: Rule | undefined): string {
  if (rule) return t(`review.partRule.${rule.effect}`, { pattern: lineOf(rule.pattern) })
  if (verdict === "allow") return t("review.free")
  return reason === APPROVED_EACH_TIME ? "" : t("review.noRule")
}

function Part({ part, rule }: { part: VerdictPart; rule: Rule | undefined }) {
  const { text, actionType, verdict, reason } = part
  // A reason that ends with the part itself only repeats the line above it.
  const saysMore = verdict !== "allow" && !reason.endsWith(text) && !reason.endsWith("…")
  return (
    <FactLine
      icon={GLYPHS[verdict]}
      tone={verdict === "allow" ? "dim" : "plain"}
      text={t(`review.part.${actionType}`, { text: lineOf(text) })}
      lines={2}
      aside={rule && saysMore ? undefined : verdictWord(part, rule)}
    >
      {saysMore && <Text preset="caption">{visibleLine(reason)}</Text>}
    </FactLine>
  )
}

interface Props {
  agentId: string
  reading: Review
  book: RuleBook | undefined
}

/** Each thing the request will do, and what the rules say of it. Those that ask come first. */
export function WhyCard({ agentId, reading: { parts, verdict }, book }: Props) {
  const navigation = useNavigation()
  const [limit, setLimit] = useState(PARTS_AT_A_TIME)
  const asking = parts.filter((part) => part.verdict !== "allow")
  const ordered = book ? [...asking, ...parts.filter((part) => part.verdict === "allow")] : []
  const hidden = Math.min(ordered.length - limit, limit)
  return (
    <Card testID="why" title={t("review.why")}>
      {!book && <Text tone="dim">{t("review.whyUnknown")}</Text>}
      {book && verdict !== "ask" && <Text tone="dim">{t("review.nowCovered")}</Text>}
      {ordered.slice(0, limit).map((part, place) => {
        const rule = book?.byId[part.ruleIds[0] ?? ""]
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
