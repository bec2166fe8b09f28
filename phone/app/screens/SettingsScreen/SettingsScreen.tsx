import { useFocusEffect } from "@react-navigation/native"
import { Screen } from "@/components"
import { t } from "@/i18n"
import { refreshPro, useAccount } from "@/models"
import { AccountSection } from "./AccountSection"
import { HostSection } from "./HostSection"
import { NotificationSection } from "./NotificationSection"
import { ProSection } from "./ProSection"
import { VoiceSection } from "./VoiceSection"

const readProStatus = () => void refreshPro()

export function SettingsScreen() {
  const user = useAccount((state) => state.user)
  useFocusEffect(readProStatus)
  return (
    <Screen header={{ title: t("settings.title") }}>
      {user && <ProSection user={user} />}
      {user && <NotificationSection user={user} />}
      <VoiceSection />
      <HostSection />
      <AccountSection email={user?.email} />
    </Screen>
  )
}
