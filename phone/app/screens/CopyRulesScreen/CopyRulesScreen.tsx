import type { Agent, Rule } from "@reins/protocol"
import { isRuleActive } from "@reins/rules"
import Copy from "lucide-react-native/icons/copy"
import Hand from "lucide-react-native/icons/hand"
import { useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  Banner,
  Button,
  EmptyState,
  List,
  Menu,
  Screen,
  showProblem,
  showToast,
  Text,
} from "@/components"
import { confirmBreadth } from "@/components/rules/ruleCommands"
import { RulesMissing } from "@/components/rules/RuleNotices"
import { RuleSearch, useRuleSearch } from "@/components/rules/RuleSearch"
import { searchRules } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { copyRulesTo, useAgentRules, useAgents, useHosts, useOnline } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { relayClock } from "@/services/socket"
import { layout, space } from "@/theme"
import { byName } from "@/utils/records"
import { Retargeting } from "./Retargeting"
import { RuleChoice } from "./RuleChoice"

export function CopyRulesScreen({ route, navigation }: ScreenPropsOf<"CopyRules">) {
  const { agentId } = route.params
  const agents = useAgents((state) => state.byId)
  const hosts = useHosts((state) => state.byId)
  const loaded = useAgentRules(agentId)
  const online = useOnline()
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set())
  const [targetId, setTargetId] = useState("")
  const [retarget, setRetarget] = useState(true)
  const [busy, setBusy] = useState(false)
  const { field, search, list } = useRuleSearch<Rule>()
  const rules = useMemo(
    () => loaded?.filter((rule) => isRuleActive(rule, relayClock.now())) ?? [],
    [loaded],
  )
  const shown = useMemo(() => searchRules(rules, search), [rules, search])

  const others = Object.values(agents)
    .filter(({ id, archived }) => id !== agentId && !archived)
    .sort(byName)
  const target = others.length === 1 ? others[0] : agents[targetId]
  const targetRules = useAgentRules(target?.id ?? agentId)
  const source = agents[agentId]
  const subtitle = source && t("rules.copy.from", { name: source.name })
  const header = { title: t("rules.copy.title"), subtitle, leave: "back" as const }
  if (!loaded || rules.length === 0 || others.length === 0) {
    const text = t(rules.length === 0 ? "rules.copy.nothing" : "rules.copy.noOther")
    return (
      <Screen header={header}>
        {loaded ? <EmptyState icon={Copy} text={text} /> : <RulesMissing agentId={agentId} />}
      </Screen>
    )
  }

  const chosen = rules.filter(({ id }) => chosenIds.has(id))
  const count = chosen.length
  const allowed = new Set(
    chosen.flatMap((rule) => (rule.effect === "allow" ? rule.actionType : [])),
  )
  // Ask and Never rules of every type reach into commands.
  const leftBehind = rules.filter(
    ({ id, effect, actionType }) =>
      effect !== "allow" &&
      !chosenIds.has(id) &&
      (allowed.has(actionType) || allowed.has("shell_command")),
  ).length
  const allShownChosen = shown.every(({ id }) => chosenIds.has(id))

  const choose = (some: Rule[], wanted: boolean) => {
    const next = new Set(chosenIds)
    for (const { id } of some) next[wanted ? "add" : "delete"](id)
    setChosenIds(next)
  }
  const copy = async ({ id, name }: Agent) => {
    if (!(await confirmBreadth(chosen, name))) return
    setBusy(true)
    const had = new Set(targetRules?.map((rule) => rule.id))
    const outcome = await copyRulesTo(
      id,
      chosen.map((rule) => rule.id),
      retarget,
    )
    setBusy(false)
    if (!outcome.ok) return showProblem(outcome.problem)
    const added = outcome.data.filter((rule) => !had.has(rule.id)).length
    showToast({
      text: added > 0 ? t("rules.copy.done", { count: added, name }) : t("rules.hadAll", { name }),
    })
    if (navigation.isFocused()) navigation.goBack()
  }

  const ready = count > 0 && target
  const footer = (
    <>
      {leftBehind > 0 && (
        <Banner icon={Hand} text={t("rules.copy.leftBehind", { count: leftBehind })} />
      )}
      <Button
        preset="primary"
        label={
          ready ? t("rules.copy.action", { count, name: target.name }) : t("rules.copy.choose")
        }
        disabled={!ready || !online || !targetRules}
        busy={busy}
        onPress={() => ready && copy(target)}
      />
    </>
  )
  const labelOf = (id = "") => {
    const agent = agents[id]
    if (!agent) return t("common.chooseAgent")
    return [agent.name, hosts[agent.hostId]?.name].filter(Boolean).join(" · ")
  }
  const top = (
    <View style={styles.top}>
      <Text preset="caption">{t("rules.copy.to")}</Text>
      <View style={layout.row}>
        <Menu
          title={t("rules.copy.to")}
          values={others.map(({ id }) => id)}
          value={target?.id}
          labelOf={labelOf}
          onChange={(id = "") => setTargetId(id)}
        />
      </View>
      <Text preset="caption">{t("rules.copy.help")}</Text>
      {source && target && (
        <Retargeting from={source} to={target} value={retarget} onChange={setRetarget} />
      )}
    </View>
  )
  return (
    <Screen preset="fixed" header={header} footer={footer}>
      <RuleSearch {...field}>
        <Button
          label={t(allShownChosen ? "rules.copy.none" : "rules.copy.all")}
          disabled={shown.length === 0}
          onPress={() => choose(shown, !allShownChosen)}
        />
      </RuleSearch>
      <List
        ref={list}
        data={shown}
        extraData={chosenIds}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={top}
        empty={<EmptyState icon={Copy} text={t("rules.noMatch")} />}
        renderItem={({ item }) => (
          <RuleChoice
            rule={item}
            chosen={chosenIds.has(item.id)}
            onToggle={() => choose([item], !chosenIds.has(item.id))}
          />
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ top: { ...layout.tight, paddingBottom: space.md } })
