import { useNavigation } from "@react-navigation/native"
import Hand from "lucide-react-native/icons/hand"
import { Card, LinkRow } from "@/components"
import { t } from "@/i18n"
import { needsAttention, useAgents, useMissed } from "@/models"
import { byName } from "@/utils/records"
import { visibleLine } from "@/utils/visibleText"

/** What waits for the owner now, whichever day it is from. */
export function NeedsYou() {
  const navigation = useNavigation()
  const agents = Object.values(useAgents((state) => state.byId)).sort(byName)
  const missed = Object.values(useMissed((state) => state.byId))
  const rows = agents.flatMap((agent) => {
    const counts = [
      ["requests", agent.pendingCount],
      ["questions", agent.questionCount ?? 0],
      ["missed", missed.filter(({ agentId }) => agentId === agent.id).length],
    ] as const
    const needs = [
      ...counts.flatMap(([kind, count]) => (count > 0 ? t(`away.needs.${kind}`, { count }) : [])),
      ...(needsAttention(agent) ? [visibleLine(agent.attention?.cause.slice(0, 200) ?? "")] : []),
    ]
    return needs.length > 0 ? { agent, detail: needs.join(" · ") } : []
  })
  if (rows.length === 0) return null
  return (
    <Card testID="needs-you" attention title={t("away.needsYou")}>
      {rows.map(({ agent, detail }) => (
        <LinkRow
          key={agent.id}
          icon={Hand}
          label={agent.name}
          detail={detail}
          onPress={() => navigation.navigate("Main", { screen: "Inbox" }, { pop: true })}
        />
      ))}
    </Card>
  )
}
