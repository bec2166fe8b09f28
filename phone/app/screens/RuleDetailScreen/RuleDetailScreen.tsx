import type { Agent, Rule } from "@reins/protocol"
import Ban from "lucide-react-native/icons/ban"
import Trash from "lucide-react-native/icons/trash"
import Zap from "lucide-react-native/icons/zap"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  Button,
  Card,
  List,
  LoadingState,
  PreviewBlock,
  ProblemState,
  Screen,
  Text,
} from "@/components"
import { FactLine } from "@/components/FactLine"
import { deleteWithUndo, undoDelete } from "@/components/rules/ruleCommands"
import { RuleFacts } from "@/components/rules/RuleFacts"
import { HostBehind, RulesMissing } from "@/components/rules/RuleNotices"
import { leavesSandbox, lineOf, pinNoteOf, sentenceOf } from "@/components/rules/ruleText"
import { usePastRequests } from "@/hooks/usePastRequests"
import { t } from "@/i18n"
import { useAgent, useAgentRules, useOnline, useIsOwner } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { layout, space } from "@/theme"
import { dayAndTime } from "@/utils/time"
import { homePath } from "@/utils/visibleText"

function RuleInFull({ rule, agent }: { rule: Rule; agent: Agent }) {
  const pinNote = pinNoteOf([rule], agent.home)
  return (
    <Card testID="rule-detail">
      <Text preset="heading" tone={leavesSandbox(rule) ? "danger" : "plain"}>
        {sentenceOf(rule, agent)}
      </Text>
      <PreviewBlock preview={{ kind: "command", body: rule.pattern }} />
      {!!pinNote && <Text>{pinNote}</Text>}
      <RuleFacts rule={rule} />
      <Text preset="caption">
        {t("rules.detail.created", { time: dayAndTime(rule.createdAt) })}
      </Text>
      {rule.device && (
        <Text preset="caption">
          {t("rules.detail.savedOn", { device: lineOf(rule.device.name) })}
        </Text>
      )}
    </Card>
  )
}

export function RuleDetailScreen({ route, navigation }: ScreenPropsOf<"RuleDetail">) {
  const { agentId, ruleId } = route.params
  const agent = useAgent(agentId)
  const rules = useAgentRules(agentId)
  const isOwner = useIsOwner()
  const online = useOnline()
  const { rows, complete, problem, loadMore, reload } = usePastRequests(agentId, { ruleId })
  const [revoking, setRevoking] = useState<Rule>()
  const header = { title: t("rules.detail.title"), subtitle: agent?.name, leave: "back" as const }
  if (!agent || !rules) {
    return (
      <Screen header={header}>
        <RulesMissing agentId={agentId} />
      </Screen>
    )
  }

  const rule = rules.find(({ id }) => id === ruleId) ?? revoking
  const revoke = async (doomed: Rule) => {
    setRevoking(doomed)
    if ((await deleteWithUndo(doomed)) && navigation.isFocused()) navigation.goBack()
    else setRevoking(undefined)
  }
  const footer = rule && isOwner && (
    <View style={layout.row}>
      <Button
        grow
        preset="caution"
        icon={Trash}
        label={t("rules.detail.revoke")}
        disabled={!online}
        busy={!!revoking}
        onPress={() => revoke(rule)}
      />
      <Button
        grow
        label={t("rules.detail.edit")}
        disabled={!online}
        onPress={() => navigation.navigate("RuleEditor", { agentId, ruleId })}
      />
    </View>
  )
  const top = (
    <View style={styles.top}>
      <HostBehind agent={agent} />
      {rule ? (
        <RuleInFull rule={rule} agent={agent} />
      ) : (
        <Card icon={Trash} title={t("rules.detail.gone")}>
          <Text tone="dim">{t("rules.detail.goneHelp")}</Text>
          <Button
            label={t("rules.detail.restore")}
            disabled={!online || !isOwner}
            onPress={() => undoDelete(ruleId)}
          />
        </Card>
      )}
      <Text preset="strong" role="heading" style={styles.heading}>
        {t("rules.detail.answered")}
      </Text>
    </View>
  )
  const bottom = problem ? (
    <ProblemState problem={problem} onRetry={reload} />
  ) : complete ? (
    rows.length === 0 && <Text tone="dim">{t("rules.detail.noneAnswered")}</Text>
  ) : (
    <LoadingState />
  )

  return (
    <Screen preset="fixed" header={header} footer={footer}>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={top}
        ListFooterComponent={bottom || null}
        onEndReached={loadMore}
        renderItem={({ item: { id, status, target, scene, createdAt } }) => (
          <Card
            testID="answered"
            onPress={() => navigation.navigate("RequestReview", { requestId: id })}
          >
            <FactLine
              icon={status === "denied" ? Ban : Zap}
              text={lineOf(homePath(target, scene.home))}
              lines={2}
            >
              <Text preset="caption">{dayAndTime(createdAt)}</Text>
            </FactLine>
          </Card>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { ...layout.stack, paddingBottom: space.xs },
  heading: { marginTop: space.xs },
})
