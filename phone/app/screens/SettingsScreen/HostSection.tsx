import { useNavigation } from "@react-navigation/native"
import type { Host } from "@reins/protocol"
import Computer from "lucide-react-native/icons/computer"
import { View } from "react-native"
import { askToConfirm, Button, Card, showProblem, Text } from "@/components"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useHosts, useOnline } from "@/models"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { byName } from "@/utils/records"
import { agoText } from "@/utils/time"

async function unpair({ id, name }: Host): Promise<void> {
  const sure = await askToConfirm({
    title: t("settings.hosts.unpairTitle", { name }),
    message: t("settings.hosts.unpairHelp"),
    action: t("settings.hosts.unpair"),
    danger: true,
  })
  if (!sure) return
  const outcome = await callRelay("DELETE /hosts/:id", { id })
  if (!outcome.ok) showProblem(outcome.problem)
}

function HostRow({ host, disabled }: { host: Host; disabled: boolean }) {
  const when = agoText(host.lastSeenAt, useRelayNow())
  const os = t(`settings.hosts.os.${host.os}`)
  return (
    <View testID="host-row" style={layout.row}>
      <View style={layout.fill}>
        <Text numberOfLines={2}>{host.name}</Text>
        <Text preset="caption">
          {t(host.online ? "settings.hosts.online" : "settings.hosts.offline", { os, when })}
        </Text>
      </View>
      <Button
        preset="caution"
        label={t("settings.hosts.unpair")}
        aria-label={t("settings.hosts.unpairNamed", { name: host.name })}
        disabled={disabled}
        onPress={() => unpair(host)}
      />
    </View>
  )
}

export function HostSection() {
  const navigation = useNavigation()
  const online = useOnline()
  const hosts = Object.values(useHosts((state) => state.byId)).sort(byName)
  return (
    <Card icon={Computer} title={t("settings.hosts.title")}>
      {hosts.map((host) => (
        <HostRow key={host.id} host={host} disabled={!online} />
      ))}
      {hosts.length === 0 && <Text tone="dim">{t("settings.hosts.none")}</Text>}
      <Button
        label={t("settings.hosts.pair")}
        disabled={!online}
        onPress={() => navigation.navigate("Pair", { target: "host" })}
      />
    </Card>
  )
}
