import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { View } from "react-native"
import { AgentGone, LoadingState, Screen } from "@/components"
import { t } from "@/i18n"
import { useAgents, useConnection } from "@/models"
import { AgentIdContext, type AgentTabParams, type ScreenPropsOf } from "@/routes"
import { AgentRequestsScreen } from "@/screens/AgentRequestsScreen/AgentRequestsScreen"
import { AgentRulesScreen } from "@/screens/AgentRulesScreen/AgentRulesScreen"
import { TranscriptScreen } from "@/screens/TranscriptScreen/TranscriptScreen"
import { layout } from "@/theme"
import { AgentHeader } from "./AgentHeader"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<AgentTabParams>()

export function AgentTabs({ route }: ScreenPropsOf<"Agent">) {
  const { agentId } = route.params
  const exists = useAgents((state) => agentId in state.byId)
  const connecting = useConnection((state) => state.link === "connecting")
  if (!exists) {
    return (
      <Screen header={{ title: t("agents.title"), leave: "back" }}>
        {connecting ? <LoadingState /> : <AgentGone />}
      </Screen>
    )
  }
  return (
    <AgentIdContext value={agentId}>
      <View style={layout.fill}>
        <AgentHeader agentId={agentId} />
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <TabBar {...props} agentId={agentId} />}
        >
          <Tabs.Screen name="Transcript" component={TranscriptScreen} />
          <Tabs.Screen name="AgentRequests" component={AgentRequestsScreen} />
          <Tabs.Screen name="AgentRules" component={AgentRulesScreen} />
        </Tabs.Navigator>
      </View>
    </AgentIdContext>
  )
}
