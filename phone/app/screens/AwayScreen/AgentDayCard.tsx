import { useNavigation } from "@react-navigation/native"
import {
  addUsage,
  factsText,
  usageText,
  type AgentDay,
  type ApprovalRequest,
  type DigestEnding,
  type Usage,
} from "@reins/protocol"
import { describeChanges, headlineOf } from "@reins/rules"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Square from "lucide-react-native/icons/square"
import Undo from "lucide-react-native/icons/undo-2"
import Zap from "lucide-react-native/icons/zap"
import { View } from "react-native"
import { ACTION_GLYPHS, Card, IconButton, LinkRow, RESULT_GLYPHS, Text } from "@/components"
import { lineOf, ruleName } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { clockTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"

const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(" · ")

function Ending({ step }: { step: DigestEnding }) {
  const { id, agentId, seq, at, runId, taskId, result, facts, changes, usage, undone } = step
  const navigation = useNavigation()
  const scope = taskId ? { taskId } : { runId }
  const title = result ? t(`transcript.result.${result}`) : t("away.stopped")
  const ended = undone ? t(`undo.undoneResult.${undone}`, { result: title }) : title
  const task = lineOf(step.task ?? step.said ?? "")
  const did = facts ? factsText(facts) : changes && describeChanges(changes)
  const params = { step: String(seq), found: id }
  return (
    <View testID="away-ending">
      <LinkRow
        icon={result ? RESULT_GLYPHS[result] : Square}
        label={task ? t("away.task", { result: ended, task }) : ended}
        detail={joined(clockTime(at), did, usage && usageText(usage))}
        onPress={() => navigation.navigate("Agent", { agentId, screen: "Transcript", params })}
        action={
          !!changes?.total &&
          undone !== "wholly" && (
            <IconButton
              icon={Undo}
              label={t("away.undoTask", { task: task || clockTime(at) })}
              onPress={() => navigation.navigate("Undo", { agentId, ...scope })}
            />
          )
        }
      />
    </View>
  )
}

function Sent({ request }: { request: ApprovalRequest }) {
  const { id, actionType, createdAt, rules: [rule] = [] } = request
  const navigation = useNavigation()
  const by = rule
    ? t("away.byRule", { pattern: ruleName(rule) })
    : request.decidedBy === "user" && t("away.byYou")
  return (
    <LinkRow
      icon={ACTION_GLYPHS[actionType]}
      label={visibleLine(headlineOf(request))}
      detail={joined(clockTime(createdAt), by)}
      onPress={() => navigation.navigate("RequestReview", { requestId: id })}
    />
  )
}

/** One agent's day: money first, then how its tasks ended, what it sent, and what rules let through. */
export function AgentDayCard({ agentId, endings, sent, approvals, more }: AgentDay) {
  const navigation = useNavigation()
  const name = useAgent(agentId)?.name
  const usages = endings.flatMap(({ usage }) => usage ?? [])
  const sentRows = (bought: boolean) =>
    sent
      .filter(({ actionType }) => (actionType === "purchase") === bought)
      .map((request) => <Sent key={request.id} request={request} />)
  const total = usages.length > 1 && usages.reduce<Usage | undefined>(addUsage, undefined)
  return (
    <Card testID="agent-day" title={name}>
      <View>
        {sentRows(true)}
        {endings.map((step) => (
          <Ending key={step.id} step={step} />
        ))}
        {sentRows(false)}
        {approvals.map(({ rule, count }) => (
          <LinkRow
            key={rule.id}
            icon={Zap}
            label={t("away.approved", { pattern: ruleName(rule), count })}
            onPress={() => navigation.navigate("RuleDetail", { agentId, ruleId: rule.id })}
          />
        ))}
        {more && (
          <LinkRow
            icon={Ellipsis}
            label={t("away.more")}
            onPress={() => navigation.navigate("Agent", { agentId, screen: "AgentRequests" })}
          />
        )}
      </View>
      {total && <Text preset="caption">{t("away.cost", { usage: usageText(total) })}</Text>}
    </Card>
  )
}
