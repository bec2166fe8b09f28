import { useNavigation } from "@react-navigation/native"
import type { Host } from "@reins/protocol"
import Computer from "lucide-react-native/icons/computer"
import ShieldOff from "lucide-react-native/icons/shield-off"
import Unlink from "lucide-react-native/icons/unlink"
import { View } from "react-native"
import {
  askToConfirm,
  Banner,
  Button,
  Card,
  CommandLine,
  IconButton,
  RenameButton,
  showProblem,
  Text,
} from "@/components"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useHosts, useOnline } from "@/models"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { byName } from "@/utils/records"
import { agoText } from "@/utils/time"

async function unpair({ id, name, online }: Host): Promise<void> {
  const sure = await askToConfirm({
    title: t("settings.hosts.unpairTitle", { name }),
    message: t(online ? "settings.hosts.unpairHelp" : "settings.hosts.unpairOfflineHelp"),
    action: t("settings.hosts.unpair"),
    danger: true,
  })
  if (!sure) return
  const outcome = await callRelay("DELETE /hosts/:id", { id })
  if (!outcome.ok) showProblem(outcome.problem)
}

function NoSandbox({ cause, fix }: { cause?: string; fix?: string }) {
  return (
    <>
      <Banner icon={ShieldOff} text={[t("settings.hosts.noSandbox"), cause].join(" ").trim()} />
      {!!fix && (
        <View>
          <Text preset="caption">{t("settings.hosts.fix")}</Text>
          <CommandLine command={fix} />
        </View>
      )}
    </>
  )
}

function HostRow({ host, disabled }: { host: Host; disabled: boolean }) {
  const { id, name, sandbox } = host
  const when = agoText(host.lastSeenAt, useRelayNow())
  const os = t(`settings.hosts.os.${host.os}`)
  return (
    <View testID="host-row" style={layout.tight}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text>{name}</Text>
          <Text preset="caption">
            {t(host.online ? "settings.hosts.online" : "settings.hosts.offline", { os, when })}
          </Text>
        </View>
        <RenameButton
          name={name}
          onRename={(input) => callRelay("PATCH /hosts/:id", { id, input })}
        />
        <IconButton
          icon={Unlink}
          tone="danger"
          label={t("settings.hosts.unpairNamed", { name })}
          disabled={disabled}
          onPress={() => unpair(host)}
        />
      </View>
      {sandbox?.mode === "none" && <NoSandbox {...sandbox} />}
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
