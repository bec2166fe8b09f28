import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { useEffect } from "react"
import { useConnection, useHosts, useSession, useIsOwner } from "@/models"
import type { MainTabParams, ScreenPropsOf } from "@/routes"
import { AgentsScreen } from "@/screens/AgentsScreen/AgentsScreen"
import { AllRulesScreen } from "@/screens/AllRulesScreen/AllRulesScreen"
import { DisplaysScreen } from "@/screens/DisplaysScreen/DisplaysScreen"
import { InboxScreen } from "@/screens/InboxScreen/InboxScreen"
import { SettingsScreen } from "@/screens/SettingsScreen/SettingsScreen"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<MainTabParams>()

export function MainTabs({ navigation }: ScreenPropsOf<"Main">) {
  const fresh = useSession((state) => state.fresh)
  const known = useConnection((state) => state.known)
  const isOwner = useIsOwner()
  useEffect(() => {
    if (!fresh || !known) return
    useSession.setState({ fresh: false })
    const unpaired = Object.keys(useHosts.getState().byId).length === 0
    if (unpaired && isOwner) navigation.navigate("Pair", { target: "host" })
  }, [fresh, known, isOwner, navigation])

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Agents" component={AgentsScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      {isOwner && <Tabs.Screen name="AllRules" component={AllRulesScreen} />}
      {isOwner && <Tabs.Screen name="Displays" component={DisplaysScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
