import { useFocusEffect } from "@react-navigation/native"
import { Screen } from "@/components"
import { t } from "@/i18n"
import { refreshPro, useAccount } from "@/models"
import { AccountSection } from "./AccountSection"
import { DeviceSection } from "./DeviceSection"
import { HostSection } from "./HostSection"
import { NotificationSection } from "./NotificationSection"
import { PushAddressSection } from "./PushAddressSection"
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
      {user && <PushAddressSection user={user} />}
      <VoiceSection />
      <HostSection />
      <DeviceSection />
      <AccountSection email={user?.email} />
    </Screen>
  )
}
