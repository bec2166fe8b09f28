import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { useConnection } from "@/models/connection"
import { color, layout, radius, space } from "@/theme"
import { Glyph, type LucideIcon } from "./Glyph"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  text: string
  tone?: "plain" | "danger"
  action?: ReactNode
  /** Adds the screen's margins, for a banner outside padded content. */
  inset?: boolean
}

export function Banner({ icon, text, tone = "plain", action, inset }: Props) {
  return (
    <View role="alert" style={[styles.banner, inset && styles.inset]}>
      <Glyph icon={icon} tone={tone} />
      <Text preset="caption" tone={tone} style={layout.fill}>
        {text}
      </Text>
      {action}
    </View>
  )
}

export function OfflineBanner() {
  const offline = useConnection((state) => state.link === "offline")
  return offline ? <Banner inset icon={WifiOff} text={t("common.offline")} /> : null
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
