import {
  formatJoinLink,
  formatPairingLink,
  type DeviceAccess,
  type PairingCode,
} from "@reins/protocol"
import Hourglass from "lucide-react-native/icons/hourglass"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import QRCode from "react-native-qrcode-svg"
import {
  Button,
  Card,
  CommandLine,
  Countdown,
  EmptyState,
  LoadingState,
  ProblemState,
  Screen,
  showToast,
  Text,
} from "@/components"
import { AccessFields, AccessSummary } from "@/components/devices/AccessFields"
import { useRelayReturn } from "@/hooks/useRelayReturn"
import { useHasPassed } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useSession } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { color, layout, radius, size, space } from "@/theme"
import { usePairing } from "./usePairing"

function Invitation({ pairing, onRegenerate }: { pairing: PairingCode; onRegenerate: () => void }) {
  const { code, target, expiresAt, caFingerprint } = pairing
  const relay = useSession((state) => state.address)
  const link =
    target === "device"
      ? formatJoinLink(relay, code)
      : formatPairingLink({ code, relay, caFingerprint })
  // Only the link carries the fingerprint that lets a computer trust the relay's own authority.
  const command = caFingerprint ? `reins pair '${link}'` : `reins pair ${code} --relay ${relay}`
  if (useHasPassed(expiresAt)) {
    const action = { label: t("pair.regenerate"), onPress: onRegenerate }
    return (
      <EmptyState
        icon={Hourglass}
        text={t("pair.expired")}
        hint={t("pair.expiredHelp")}
        action={action}
      />
    )
  }
  return (
    <>
      <Text tone="dim">{t(`pair.${target}.help`)}</Text>
      <View style={styles.centre}>
        <View accessible role="img" aria-label={t("pair.qr")} style={styles.qr}>
          <QRCode value={link} size={size.qr} color={color.ground} backgroundColor={color.text} />
        </View>
        <Text
          preset="hero"
          maxFontSizeMultiplier={1}
          selectable
          testID="pairing-code"
          style={styles.code}
        >
          {code}
        </Text>
        <View style={[layout.wrap, styles.waiting]}>
          <Text preset="caption" centred>
            {t(`pair.${target}.waiting`)} ·
          </Text>
          <Countdown until={expiresAt} />
        </View>
      </View>
      {target === "host" && (
        <Card>
          <Text preset="caption">{t("pair.command")}</Text>
          <CommandLine command={command} />
        </Card>
      )}
    </>
  )
}

function CodeStep({
  route,
  navigation,
  access,
}: ScreenPropsOf<"Pair"> & { access: DeviceAccess | null }) {
  const { target } = route.params
  const { outcome, regenerate } = usePairing(target, access, (name) => {
    showToast({ text: t("pair.paired", { name }) })
    if (target === "device") navigation.popTo("Devices")
    else navigation.popTo("Main", { screen: target === "host" ? "Agents" : "Displays" })
  })
  useRelayReturn(outcome?.ok === false ? outcome.problem.kind : undefined, regenerate)
  return (
    <Screen header={{ title: t(`pair.${target}.title`), leave: "close" }}>
      {target === "device" && <AccessSummary access={access} />}
      {!outcome ? (
        <LoadingState />
      ) : outcome.ok ? (
        <Invitation pairing={outcome.data} onRegenerate={regenerate} />
      ) : (
        <ProblemState problem={outcome.problem} onRetry={regenerate} />
      )}
    </Screen>
  )
}

/** Asked first, since a code that has been on screen stays good for what it was made for. */
function AccessStep({ onChosen }: { onChosen(access: DeviceAccess | null): void }) {
  const [access, setAccess] = useState<DeviceAccess | null>()
  const footer = (
    <Button
      preset="primary"
      label={t("settings.access.showCode")}
      disabled={access === undefined || access?.agentIds.length === 0}
      onPress={() => access !== undefined && onChosen(access)}
    />
  )
  return (
    <Screen header={{ title: t("pair.device.title"), leave: "close" }} footer={footer}>
      <AccessFields value={access} onChange={setAccess} />
    </Screen>
  )
}

export function PairScreen(props: ScreenPropsOf<"Pair">) {
  const [access, setAccess] = useState<DeviceAccess | null>()
  if (props.route.params.target !== "device") return <CodeStep {...props} access={null} />
  return access === undefined ? (
    <AccessStep onChosen={setAccess} />
  ) : (
    <CodeStep {...props} access={access} />
  )
}

const styles = StyleSheet.create({
  centre: { alignItems: "center", gap: space.xs, paddingVertical: space.lg },
  qr: {
    padding: space.lg,
    marginBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: color.text,
  },
  waiting: { justifyContent: "center" },
  code: { letterSpacing: space.xxs },
})
