import type { Agent, Rule } from "@reins/protocol"
import ListChecks from "lucide-react-native/icons/list-checks"
import SearchX from "lucide-react-native/icons/search-x"
import { useMemo } from "react"
import { EmptyState, List, LoadingState, Screen } from "@/components"
import { RuleRow } from "@/components/rules/RuleRow"
import { RuleSearch, useRuleSearch } from "@/components/rules/RuleSearch"
import { searchRules } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { useAgents, useConnection, useRules } from "@/models"
import { byName, type ById } from "@/utils/records"
import { AgentHeading } from "./AgentHeading"

type Row = Rule | Agent
const isRule = (row: Row): row is Rule => "pattern" in row

/** Each agent, then its rules. One with none comes last, or not at all in a search or archived. */
function rowsOf(agents: ById<Agent>, rules: ById<Rule[]>, search: string): Row[] {
  const bare = ({ id }: Agent) => Number(rules[id]?.length === 0)
  return Object.values(agents)
    .sort((a, b) => bare(a) - bare(b) || byName(a, b))
    .flatMap((agent) => {
      const all = rules[agent.id]
      const found = searchRules(all ?? [], search, agent.name)
      return all && found.length === 0 && (search || agent.archived) ? [] : [agent, ...found]
    })
}

export function AllRulesScreen() {
  const agents = useAgents((state) => state.byId)
  const rules = useRules((state) => state.byAgent)
  const loading = useConnection(({ known, link }) => !known && link !== "offline")
  const { field, search, list } = useRuleSearch<Row>()
  const rows = useMemo(() => rowsOf(agents, rules, search), [agents, rules, search])

  const empty = loading ? (
    <LoadingState />
  ) : search ? (
    <EmptyState icon={SearchX} text={t("rules.noMatch")} />
  ) : (
    <EmptyState icon={ListChecks} text={t("rules.empty")} hint={t("rules.emptyHelp")} />
  )
  return (
    <Screen preset="fixed" header={{ title: t("rules.title") }}>
      {(rows.length > 0 || field.value !== "") && <RuleSearch {...field} />}
      <List
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => (isRule(row) ? "rule" : "agent")}
        renderItem={({ item }) =>
          isRule(item) ? <RuleRow rule={item} /> : <AgentHeading agent={item} />
        }
        empty={empty}
      />
    </Screen>
  )
}
