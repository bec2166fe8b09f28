import { useNavigation } from "@react-navigation/native"
import type { TranscriptStep } from "@reins/protocol"
import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import CornerUpLeft from "lucide-react-native/icons/corner-up-left"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Zap from "lucide-react-native/icons/zap"
import { StyleSheet, View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { Card, Glyph, Tappable, Text } from "@/components"
import { deleteWithUndo } from "@/components/rules/ruleCommands"
import { t } from "@/i18n"
import { useAgents, useOnline, useRules } from "@/models"
import { layout, size, space, typeScale } from "@/theme"
import { shortPath } from "@/utils/actionText"
import { clockTime } from "@/utils/time"
import { visibleLine, visibleText } from "@/utils/visibleText"
import { toTheOwner } from "./decisionText"
import { CutMark, FoldedText, Note } from "./parts"
import { styles } from "./styles"

const OUTCOME_GLYPHS = {
  allowed: Hand,
  auto_allowed: Zap,
  denied: Ban,
  expired: Clock,
  returned: CornerUpLeft,
}

interface RuleLineProps {
  decision: TranscriptStep
  id: string
  pattern: string
}

function RuleLine({ decision: { agentId, outcome }, id, pattern }: RuleLineProps) {
  const navigation = useNavigation()
  const online = useOnline()
  const rule = useRules((state) => state.byAgent[agentId]?.find((one) => one.id === id))
  const gone = useRules((state) => agentId in state.byAgent) && !rule
  const allowed = outcome === "auto_allowed"
  const name = visibleLine(pattern.slice(0, 200))
  return (
    <View style={layout.row}>
      <Tappable
        held={gone}
        onPress={() => navigation.navigate("RuleDetail", { agentId, ruleId: id })}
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

function Decision({ step }: { step: TranscriptStep }) {
  const { rules = [], outcome = "allowed", text } = step
  if (rules.length === 0)
    return <Note icon={OUTCOME_GLYPHS[outcome]} text={visibleText(toTheOwner(text))} />
  return (
    <View style={looks.rules}>
      {rules.map((rule) => (
        <RuleLine key={rule.id} decision={step} {...rule} />
      ))}
    </View>
  )
}

function glyphOf(decision: TranscriptStep | undefined, outputs: TranscriptStep[]) {
  const outcome = decision?.outcome
  if (outputs.some(({ failed }) => failed)) return TriangleAlert
  if (outcome === "allowed" || outcome === "auto_allowed") return Check
  if (outcome) return OUTCOME_GLYPHS[outcome]
  return outputs.length > 0 ? Check : Ellipsis
}

/** A tool call with its decision and its output. Any of the three may be missing. */
export function CallCard({ steps }: { steps: TranscriptStep[] }) {
  const [first] = steps
  const { home, folder } = useAgents(
    useShallow(({ byId }) => {
      const { home, folder } = byId[first?.agentId ?? ""] ?? {}
      return { home, folder }
    }),
  )
  if (!first) return null
  const call = steps.find(({ kind }) => kind === "tool_call")
  const decision = steps.findLast(({ kind }) => kind === "decision")
  const outputs = steps.filter(({ kind }) => kind === "output")
  const glyph = glyphOf(decision, outputs)
  const { actionType, text = t("transcript.call") } = call ?? {}
  const ofFile = actionType === "file_write" || actionType === "file_delete"
  return (
    <Card testID="call">
      <View style={looks.head}>
        <View style={looks.firstLine}>
          <Glyph icon={glyph} tone={glyph === TriangleAlert ? "danger" : "plain"} />
        </View>
        <View style={layout.fill}>
          <FoldedText
            owner={first.id}
            preset="body"
            lines={4}
            text={ofFile && home && folder ? shortPath(text, { home, folder }) : text}
          />
          {actionType && actionType !== "shell_command" && (
            <Text preset="caption">{t(`requests.actionType.${actionType}`)}</Text>
          )}
        </View>
        <View style={looks.firstLine}>
          <Text preset="caption">{clockTime(first.at)}</Text>
        </View>
      </View>
      {outputs.map(({ id, text, failed }) =>
        text.trim() ? (
          <FoldedText key={id} owner={id} text={text} tone={failed ? "danger" : "dim"} />
        ) : null,
      )}
      {steps.some(({ truncated }) => truncated) && <CutMark />}
      {decision && <Decision step={decision} />}
    </Card>
  )
}

const looks = StyleSheet.create({
  head: { flexDirection: "row", gap: space.xs },
  firstLine: {
    minHeight: typeScale.body.lineHeight,
    alignSelf: "flex-start",
    justifyContent: "center",
  },
  rules: { marginTop: -space.xs, marginBottom: -space.sm },
  target: { ...styles.note, minHeight: size.touch },
})
