import { useNavigation } from "@react-navigation/native"
import Smartphone from "lucide-react-native/icons/smartphone"
import { Button, Card, Text } from "@/components"
import { AccessSummary } from "@/components/devices/AccessFields"
import { t } from "@/i18n"
import { useDevices, useOnline } from "@/models"
import { byName } from "@/utils/records"

export function LimitedSection() {
  return (
    <Card icon={Smartphone} title={t("settings.access.thisDevice")}>
      <AccessSummary access={useDevices((state) => state.access)} />
      <Text preset="caption">{t("settings.access.limitedHelp")}</Text>
    </Card>
  )
}

export function DeviceSection() {
  const navigation = useNavigation()
  const devices = Object.values(useDevices((state) => state.byId)).sort(byName)
  return (
    <Card icon={Smartphone} title={t("settings.devices.title")}>
      {devices.length > 0 && <Text>{devices.map(({ name }) => name).join(", ")}</Text>}
      <Button label={t("settings.devices.manage")} onPress={() => navigation.navigate("Devices")} />
      <Button
        label={t("settings.devices.add")}
        disabled={!useOnline()}
        onPress={() => navigation.navigate("Pair", { target: "device" })}
      />
    </Card>
  )
}
