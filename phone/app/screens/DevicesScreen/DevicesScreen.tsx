import { useFocusEffect } from "@react-navigation/native"
import type { Device } from "@reins/protocol"
import Plus from "lucide-react-native/icons/plus"
import { View } from "react-native"
import {
  askToConfirm,
  Button,
  Card,
  LoadingState,
  RenameButton,
  Screen,
  showProblem,
  Text,
} from "@/components"
import { AccessSummary } from "@/components/devices/AccessFields"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { changeDevice, loadDevices, useDevices, useOnline } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import { duration, layout } from "@/theme"
import { byName } from "@/utils/records"
import { agoText } from "@/utils/time"
import { AccessButton } from "./AccessButton"

/** Without a device, signs out all the others. */
async function signOutAfar(device?: Device): Promise<void> {
  const sure = await askToConfirm({
    title: device
      ? t("settings.devices.signOutTitle", { name: device.name })
      : t("settings.devices.signOutOthersTitle"),
    message: t(device ? "settings.devices.signOutHelp" : "settings.devices.signOutOthersHelp"),
    action: t("settings.account.signOut"),
    danger: true,
  })
  if (!sure) return
  const outcome = await (device
    ? callRelay("DELETE /devices/:id", { id: device.id })
    : callRelay("DELETE /devices"))
  if (!outcome.ok) showProblem(outcome.problem)
}

function DeviceRow({ device }: { device: Device }) {
  const { id, name, current, lastUsedAt, lastFailure } = device
  const online = useOnline()
  const now = useRelayNow(duration.slowTick)
  const lastUse = lastUsedAt
    ? t("settings.devices.used", { when: agoText(lastUsedAt, now) })
    : t("settings.devices.unused")
  return (
    <Card testID="device-row">
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text preset="strong">{name}</Text>
          <Text preset="caption">{current ? t("settings.devices.current") : lastUse}</Text>
        </View>
        <RenameButton name={name} onRename={(input) => changeDevice(id, input)} />
      </View>
      <AccessSummary access={device.access} />
      {lastFailure && (
        <Text preset="caption" tone="danger">
          {t("settings.devices.failing")}
        </Text>
      )}
      {!current && <AccessButton device={device} />}
      {!current && (
        <Button
          preset="caution"
          label={t("settings.account.signOut")}
          aria-label={t("settings.devices.signOutNamed", { name })}
          disabled={!online}
          onPress={() => signOutAfar(device)}
        />
      )}
    </Card>
  )
}

const readLastUse = () => void loadDevices()

export function DevicesScreen({ navigation }: ScreenPropsOf<"Devices">) {
  const online = useOnline()
  const devices = Object.values(useDevices((state) => state.byId)).sort(
    (a, b) => Number(b.current) - Number(a.current) || byName(a, b),
  )
  useFocusEffect(readLastUse)
  return (
    <Screen
      header={{ title: t("settings.devices.title"), leave: "back" }}
      footer={
        <Button
          preset="primary"
          icon={Plus}
          label={t("settings.devices.add")}
          disabled={!online}
          onPress={() => navigation.navigate("Pair", { target: "device" })}
        />
      }
    >
      <Text tone="dim">{t("settings.devices.help")}</Text>
      {devices.length === 0 && online && <LoadingState />}
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
      {devices.length > 1 && (
        <Button
          preset="caution"
          label={t("settings.devices.signOutOthers")}
          disabled={!online}
          onPress={() => signOutAfar()}
        />
      )}
    </Screen>
  )
}
