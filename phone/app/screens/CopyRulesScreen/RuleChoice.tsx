import type { Rule } from "@reins/protocol"
import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import { StyleSheet, View } from "react-native"
import { Glyph, Tappable, Text } from "@/components"
import { EffectChip } from "@/components/rules/RuleFacts"
import { lineOf, narrowingOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { layout, size, space } from "@/theme"
import { clockTime } from "@/utils/time"

interface Props {
  rule: Rule
  chosen: boolean
  onToggle: () => void
}

export function RuleChoice({ rule, chosen, onToggle }: Props) {
  const facts = [
    t(`requests.actionType.${rule.actionType}`),
    narrowingOf(rule),
    rule.expiresAt && t("rules.copy.until", { time: clockTime(rule.expiresAt) }),
  ]
  return (
    <Tappable role="checkbox" aria-checked={chosen} onPress={onToggle} style={styles.choice}>
      <Glyph icon={chosen ? SquareCheck : Square} size="large" tone={chosen ? "plain" : "dim"} />
      <View style={layout.fill}>
        <Text preset="strong" numberOfLines={2}>
          {lineOf(rule.pattern)}
        </Text>
        <Text preset="caption" numberOfLines={2}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <EffectChip effect={rule.effect} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  choice: { ...layout.row, gap: space.sm, minHeight: size.touch },
})
