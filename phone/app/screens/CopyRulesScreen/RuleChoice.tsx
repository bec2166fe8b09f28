import type { Rule } from "@reins/protocol"
import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import { StyleSheet, View } from "react-native"
import { Glyph, Tappable, Text } from "@/components"
import { RuleSentence } from "@/components/rules/RuleFacts"
import { t } from "@/i18n"
import { layout, size, space } from "@/theme"
import { clockTime } from "@/utils/time"

interface Props {
  rule: Rule
  chosen: boolean
  onToggle: () => void
}

export function RuleChoice({ rule, chosen, onToggle }: Props) {
  return (
    <Tappable role="checkbox" aria-checked={chosen} onPress={onToggle} style={styles.choice}>
      <Glyph icon={chosen ? SquareCheck : Square} size="large" tone={chosen ? "plain" : "dim"} />
      <View style={[layout.fill, layout.tight]}>
        <RuleSentence rule={rule} />
        {!!rule.expiresAt && (
          <Text preset="caption">{t("rules.copy.until", { time: clockTime(rule.expiresAt) })}</Text>
        )}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  choice: { ...layout.row, alignItems: "flex-start", gap: space.sm, minHeight: size.touch },
})
