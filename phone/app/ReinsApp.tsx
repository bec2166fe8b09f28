import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import { StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { watchNotices } from "@/alerts/watchNotices"
import { ConfirmationHost, showToast } from "@/components"
import { KeyboardProvider } from "@/components/keyboard"
import { t } from "@/i18n"
import { restoreSession, useSession } from "@/models"
import { RootNavigator } from "@/navigators/RootNavigator"
import { CrashGuard } from "@/screens/ErrorScreen/CrashGuard"
import { announceFailedInstructions } from "@/screens/TranscriptScreen/failureNotices"
import { watchForNewBuild } from "@/services/appUpdates"
import { startCrashReports } from "@/services/crashReports"
import { followDevice } from "@/services/socket/followDevice"
import { fitAboveKeyboard } from "@/services/viewport"
import { color, fontFiles } from "@/theme"

startCrashReports()

const offerReload = (onPress: () => void) =>
  showToast({ text: t("common.newBuild"), action: { label: t("common.reload"), onPress } })

export function ReinsApp() {
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  const starting = useSession((state) => state.role === "starting")
  useEffect(() => {
    void restoreSession()
    return followDevice()
  }, [])
  useEffect(() => watchForNewBuild(offerReload), [])
  useEffect(() => announceFailedInstructions(), [])
  useEffect(() => watchNotices(), [])
  useEffect(() => fitAboveKeyboard(), [])

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {!starting && (fontsLoaded || fontError) && (
            <CrashGuard>
              <RootNavigator />
              <ConfirmationHost />
            </CrashGuard>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.ground } })
