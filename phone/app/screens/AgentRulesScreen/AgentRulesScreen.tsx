import { useNavigation } from "@react-navigation/native"
import type { Rule } from "@reins/protocol"
import Copy from "lucide-react-native/icons/copy"
import ListChecks from "lucide-react-native/icons/list-checks"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { ConfinementNote, EmptyState, IconButton, List, Screen } from "@/components"
import { AskedChart } from "@/components/AskedChart"
import { ChoiceCard } from "@/components/rules/ChoiceOffer"
import { HostBehind, RulesMissing } from "@/components/rules/RuleNotices"
import { RuleRow } from "@/components/rules/RuleRow"
import { RuleSearch, useRuleSearch } from "@/components/rules/RuleSearch"
import { searchRules } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { useAgent, useAgentRules, useOnline, useIsOwner } from "@/models"
import { useAgentId } from "@/routes"
import { layout, space } from "@/theme"
import { RuleOffer } from "./RuleOffer"

export function AgentRulesScreen() {
  const navigation = useNavigation()
  const agentId = useAgentId()
  const agent = useAgent(agentId)
  const rules = useAgentRules(agentId)
  const isOwner = useIsOwner()
  const online = useOnline()
  const { field, search, list } = useRuleSearch<Rule>()
  const shown = useMemo(() => searchRules(rules ?? [], search), [rules, search])

  if (!agent || !rules) {
    return (
      <Screen>
        <RulesMissing agentId={agentId} />
      </Screen>
    )
  }

  const overview = (
    <View style={[styles.overview, !!search && styles.hidden]}>
      <HostBehind agent={agent} />
      <ChoiceCard agent={agent} />
      <ConfinementNote agent={agent} />
      {isOwner && <RuleOffer agent={agent} />}
      <AskedChart agentId={agentId} />
    </View>
  )
  const empty = search ? (
    <EmptyState icon={SearchX} text={t("rules.noMatch")} />
  ) : (
    <EmptyState icon={ListChecks} text={t("rules.empty")} hint={t("rules.emptyHelp")} />
  )
  return (
    <Screen preset="fixed">
      <RuleSearch {...field}>
        {isOwner && (
          <>
            <IconButton
              icon={Copy}
              label={t("rules.copy.open")}
              disabled={!online || rules.length === 0}
              onPress={() => navigation.navigate("CopyRules", { agentId })}
            />
            <IconButton
              icon={Plus}
              label={t("rules.add")}
              disabled={!online}
              onPress={() => navigation.navigate("RuleEditor", { agentId })}
            />
          </>
        )}
      </RuleSearch>
      <List
        ref={list}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RuleRow rule={item} />}
        ListHeaderComponent={overview}
        empty={empty}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  overview: { ...layout.stack, paddingBottom: space.sm },
  hidden: { display: "none" },
})
