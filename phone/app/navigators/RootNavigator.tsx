import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { dropQuestion } from "@/components"
import { t } from "@/i18n"
import { useSession } from "@/models"
import { rootNavigation, type StackParams } from "@/routes"
import { AgentOptionsScreen } from "@/screens/AgentOptionsScreen/AgentOptionsScreen"
import { AwayScreen } from "@/screens/AwayScreen/AwayScreen"
import { BecomeDisplayScreen } from "@/screens/BecomeDisplayScreen/BecomeDisplayScreen"
import { ChangesScreen } from "@/screens/ChangesScreen/ChangesScreen"
import { CopyRulesScreen } from "@/screens/CopyRulesScreen/CopyRulesScreen"
import { DevicesScreen } from "@/screens/DevicesScreen/DevicesScreen"
import { DisplayModeScreen } from "@/screens/DisplayModeScreen/DisplayModeScreen"
import { FileScreen } from "@/screens/FileScreen/FileScreen"
import { FolderScreen } from "@/screens/FolderScreen/FolderScreen"
import { KeptScreen } from "@/screens/KeptScreen/KeptScreen"
import { LoginsScreen } from "@/screens/LoginsScreen/LoginsScreen"
import { NewAgentScreen } from "@/screens/NewAgentScreen/NewAgentScreen"
import { PairScreen } from "@/screens/PairScreen/PairScreen"
import { PurchasesScreen } from "@/screens/PurchasesScreen/PurchasesScreen"
import { RequestReviewScreen } from "@/screens/RequestReviewScreen/RequestReviewScreen"
import { RuleDetailScreen } from "@/screens/RuleDetailScreen/RuleDetailScreen"
import { RuleEditorScreen } from "@/screens/RuleEditorScreen/RuleEditorScreen"
import { ScheduleEditorScreen } from "@/screens/ScheduleEditorScreen/ScheduleEditorScreen"
import { SchedulesScreen } from "@/screens/SchedulesScreen/SchedulesScreen"
import { SendToDisplayScreen } from "@/screens/SendToDisplayScreen/SendToDisplayScreen"
import { JoinScreen } from "@/screens/SignInScreen/JoinScreen"
import { AgentTextScreen } from "@/screens/AgentTextScreen/AgentTextScreen"
import { SignInScreen } from "@/screens/SignInScreen/SignInScreen"
import { SpendingScreen } from "@/screens/SpendingScreen/SpendingScreen"
import { TranscriptSearchScreen } from "@/screens/TranscriptSearchScreen/TranscriptSearchScreen"
import { UndoScreen } from "@/screens/UndoScreen/UndoScreen"
import { VoiceScreen } from "@/screens/VoiceScreen/VoiceScreen"
import { color, duration } from "@/theme"
import { AgentTabs } from "./AgentTabs"
import { linking } from "./linking"
import { MainTabs } from "./MainTabs"
import { OwnersOnly } from "./OwnersOnly"

const Stack = createNativeStackNavigator<StackParams>()

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground } }
const documentTitle = { formatter: () => t("common.appName") }

/** Each role has only its own screens, so no link leads a display to the owner's. */
export function RootNavigator() {
  const role = useSession((state) => state.role)
  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linking}
      theme={theme}
      onStateChange={dropQuestion}
      documentTitle={documentTitle}
    >
      <Stack.Navigator
        screenLayout={({ route, children }) => (
          <OwnersOnly name={route.name}>{children}</OwnersOnly>
        )}
        screenOptions={{ headerShown: false, animationDuration: duration.motion }}
      >
        {role === "owner" ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen
              name="Agent"
              component={AgentTabs}
              getId={({ params }) => params.agentId}
            />
            <Stack.Screen name="AgentOptions" component={AgentOptionsScreen} />
            <Stack.Screen name="TranscriptSearch" component={TranscriptSearchScreen} />
            <Stack.Screen name="Changes" component={ChangesScreen} />
            <Stack.Screen name="Undo" component={UndoScreen} />
            <Stack.Screen name="Folder" component={FolderScreen} />
            <Stack.Screen name="File" component={FileScreen} />
            <Stack.Screen name="Kept" component={KeptScreen} />
            <Stack.Screen name="Logins" component={LoginsScreen} />
            <Stack.Screen name="Schedules" component={SchedulesScreen} />
            <Stack.Screen name="StandingInstructions" component={AgentTextScreen} />
            <Stack.Screen name="Notes" component={AgentTextScreen} />
            <Stack.Screen name="Spending" component={SpendingScreen} />
            <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
            <Stack.Screen name="Away" component={AwayScreen} />
            <Stack.Screen name="Purchases" component={PurchasesScreen} />
            <Stack.Screen name="CopyRules" component={CopyRulesScreen} />
            <Stack.Screen name="SendToDisplay" component={SendToDisplayScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="BecomeDisplay" component={BecomeDisplayScreen} />
            <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
              <Stack.Screen
                name="RequestReview"
                component={RequestReviewScreen}
                getId={({ params }) => params.requestId}
              />
              <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
              <Stack.Screen name="NewAgent" component={NewAgentScreen} />
              <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
              <Stack.Screen name="Join" component={JoinScreen} />
              <Stack.Screen name="Pair" component={PairScreen} />
              <Stack.Screen name="Voice" component={VoiceScreen} />
            </Stack.Group>
          </>
        ) : role === "display" ? (
          <Stack.Screen name="DisplayMode" component={DisplayModeScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
