import { useNavigation } from "@react-navigation/native"
import type { NamedRules, TranscriptStep } from "@reins/protocol"
import Ban from "lucide-react-native/icons/ban"
import Clock from "lucide-react-native/icons/clock"
import CornerUpLeft from "lucide-react-native/icons/corner-up-left"
import Hand from "lucide-react-native/icons/hand"
import Zap from "lucide-react-native/icons/zap"
import { StyleSheet, View } from "react-native"
import { Glyph, Tappable, Text } from "@/components"
import { deleteWithUndo } from "@/components/rules/ruleCommands"
import { ruleName } from "@/components/rules/ruleText"
import { Marked, useMatch } from "@/components/steps/Marked"
import { Note } from "@/components/steps/parts"
import { styles } from "@/components/steps/styles"
import { t } from "@/i18n"
import { useOnline, useRules, useThisDeviceId } from "@/models"
import { layout, size, space } from "@/theme"
import { shownText } from "@/components/steps/stepText"
import { proseText } from "@/utils/visibleText"

export const OUTCOME_GLYPHS = {
  allowed: Hand,
  auto_allowed: Zap,
  denied: Ban,
  expired: Clock,
  returned: CornerUpLeft,
}

function RuleLine({ decision, named }: { decision: TranscriptStep; named: NamedRules[number] }) {
  const { agentId, outcome } = decision
  const navigation = useNavigation()
  const online = useOnline()
  const rule = useRules((state) => state.byAgent[agentId]?.find(({ id }) => id === named.id))
  const gone = useRules((state) => agentId in state.byAgent) && !rule
  const allowed = outcome !== "denied"
  const name = ruleName(named)
  return (
    <View style={layout.row}>
      <Tappable
        held={gone}
        onPress={() => navigation.navigate("RuleDetail", { agentId, ruleId: named.id })}
        style={[looks.target, layout.fill]}
      >
        <Glyph icon={allowed ? Zap : Ban} size="small" tone="dim" />
        <Text preset="caption" numberOfLines={2} style={layout.shrink}>
          {t(`transcript.byRule.${allowed ? "allowed" : "denied"}`)}{" "}
          <Text preset="caption" style={!gone && styles.link}>
            {name}
          </Text>
          {gone && ` · ${t("transcript.ruleGone")}`}
        </Text>
      </Tappable>
      {allowed && rule && (
        <Tappable
          aria-label={t("transcript.revokeRule", { pattern: name })}
          disabled={!online}
          onPress={() => void deleteWithUndo(rule)}
          style={looks.target}
        >
          <Text preset="caption" tone="plain">
            {t("transcript.revoke")}
          </Text>
        </Tappable>
      )}
    </View>
  )
}

/** `note` is left out of the words, since it is shown where the agent read it. */
export function CallDecision({ step, note }: { step: TranscriptStep; note?: string }) {
  const { rules = [], outcome = "allowed" } = step
  const whole = shownText(step, useThisDeviceId())
  const words = note ? whole.replace(`: ${note}`, "") : whole
  return (
    <Marked match={useMatch(step.id)}>
      {rules.length === 0 ? (
        <Note icon={OUTCOME_GLYPHS[outcome]} text={proseText(words)} />
      ) : (
        <View style={looks.rules}>
          {rules.map((named) => (
            <RuleLine key={named.id} decision={step} named={named} />
          ))}
        </View>
      )}
    </Marked>
  )
}

const looks = StyleSheet.create({
  rules: { marginTop: -space.xs, marginBottom: -space.sm },
  target: { ...styles.note, minHeight: size.touch },
})
