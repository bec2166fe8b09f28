import { useNavigation } from "@react-navigation/native"
import Bot from "lucide-react-native/icons/bot"
import Plus from "lucide-react-native/icons/plus"
import { EmptyState, IconButton, List, LoadingState, Screen } from "@/components"
import { t } from "@/i18n"
import { useAgents, useConnection, useHosts } from "@/models"
import { AgentRow } from "./AgentRow"

export function AgentsScreen() {
  const navigation = useNavigation()
  const loading = useConnection((state) => !state.known && state.link === "connecting")
  const unpaired = useHosts((state) => Object.keys(state.byId).length === 0)
  const agents = Object.values(useAgents((state) => state.byId))
    .filter((agent) => !agent.archived)
    .sort(
      (a, b) =>
        Math.sign(b.pendingCount) - Math.sign(a.pendingCount) || a.name.localeCompare(b.name),
    )
  const pair = {
    label: t("agents.pairHost"),
    onPress: () => navigation.navigate("Pair", { target: "host" }),
  }
  const empty = (
    <EmptyState icon={Bot} text={t("agents.empty")} action={unpaired ? pair : undefined} />
  )
  return (
    <Screen
      preset="fixed"
      header={{ title: t("agents.title"), actions: <IconButton icon={Plus} {...pair} /> }}
    >
      <List
        data={agents}
        keyExtractor={(agent) => agent.id}
        renderItem={({ item, index }) => <AgentRow agent={item} position={index} />}
        empty={loading ? <LoadingState /> : empty}
      />
    </Screen>
  )
}
