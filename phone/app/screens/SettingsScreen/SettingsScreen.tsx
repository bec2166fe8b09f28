import { useFocusEffect } from "@react-navigation/native"
import { Screen } from "@/components"
import { t } from "@/i18n"
import { refreshPro, useAccount, useIsOwner } from "@/models"
import { AccountSection } from "./AccountSection"
import { DeviceSection, LimitedSection } from "./DeviceSection"
import { HostSection } from "./HostSection"
import { NotificationSection } from "./NotificationSection"
import { PushAddressSection } from "./PushAddressSection"
import { ProSection } from "./ProSection"
import { VoiceSection } from "./VoiceSection"

const readProStatus = () => void refreshPro()

export function SettingsScreen() {
  const user = useAccount((state) => state.user)
  const isOwner = useIsOwner()
  useFocusEffect(readProStatus)
  return (
    <Screen header={{ title: t("settings.title") }}>
      {user && isOwner && <ProSection user={user} />}
      {user && <NotificationSection user={user} />}
      {user && isOwner && <PushAddressSection user={user} />}
      <VoiceSection />
      {isOwner && <HostSection />}
      {isOwner ? <DeviceSection /> : <LimitedSection />}
      <AccountSection email={user?.email} />
    </Screen>
  )
}
