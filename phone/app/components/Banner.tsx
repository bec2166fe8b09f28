import { PROTOCOL_VERSION } from "@reins/protocol"
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useHomeOnly } from "@/hooks/useHomeOnly"
import { t } from "@/i18n"
import { useConnection } from "@/models/connection"
import { useHosts } from "@/models/hosts"
import { color, layout, radius, space } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  text: string
  detail?: string
  tone?: "plain" | "danger"
  action?: ReactNode
  /** Adds the screen's margins, for a banner outside padded content. */
  inset?: boolean
}

export function Banner({ icon, text, detail, tone = "plain", action, inset }: Props) {
  return (
    <View role="alert" style={[styles.banner, inset && styles.inset]}>
      <Glyph icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Text preset="caption" tone={tone}>
          {text}
        </Text>
        {!!detail && <Text preset="caption">{detail}</Text>}
      </View>
      {action}
    </View>
  )
}

/** Which part has to be updated before the others work with it, if any. */
function useUpdateText(): string | undefined {
  const relay = useConnection((state) => state.protocol)
  const host = useHosts(({ byId }) =>
    Object.values(byId).find(({ protocol = PROTOCOL_VERSION }) => protocol !== PROTOCOL_VERSION),
  )
  if (relay !== PROTOCOL_VERSION) {
    return t(relay < PROTOCOL_VERSION ? "common.update.relay" : "common.update.app")
  }
  if (!host) return undefined
  const isOlder = host.protocol! < PROTOCOL_VERSION
  return t(isOlder ? "common.update.host" : "common.update.relayForHost", { host: host.name })
}

/** Says what is out of reach, and why. */
export function OfflineBanner() {
  const offline = useConnection((state) => state.link === "offline")
  const update = useUpdateText()
  const homeOnly = useHomeOnly()
  if (offline) return <Banner inset icon={WifiOff} text={t("common.offline")} detail={homeOnly} />
  return update ? <Banner inset icon={CircleArrowUp} text={update} /> : null
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
  inset: { marginHorizontal: space.md, marginBottom: space.xs },
})
