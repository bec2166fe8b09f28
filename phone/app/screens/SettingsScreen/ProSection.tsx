import type { User } from "@reins/protocol"
import { lightFormat } from "date-fns/lightFormat"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useState } from "react"
import { View } from "react-native"
import { askToConfirm, Button, Card, Chip, showProblem, showToast, Text } from "@/components"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { endPro, purchasePro, restorePro, useOnline } from "@/models"
import { layout } from "@/theme"

const CALLS = { purchase: purchasePro, restore: restorePro, end: endPro }

const confirmEnd = () =>
  askToConfirm({
    title: t("settings.pro.endTitle"),
    message: t("settings.pro.endHelp"),
    action: t("settings.pro.end"),
    danger: true,
  })

export function ProSection({ user }: { user: User }) {
  const online = useOnline()
  const [busy, setBusy] = useState<keyof typeof CALLS>()
  // End Pro takes the place of Purchase, and must not take the second tap of a double tap.
  const steady = useSteady(String(user.isPro))
  const until = user.isPro && user.proExpiresAt

  const button = (name: keyof typeof CALLS) => ({
    grow: true,
    label: t(`settings.pro.${name}`),
    disabled: !online,
    busy: busy === name,
    onPress: async () => {
      if (name === "end" && !(await confirmEnd())) return
      setBusy(name)
      const outcome = await CALLS[name]()
      setBusy(undefined)
      if (!outcome.ok) return showProblem(outcome.problem)
      if (name !== "restore") return
      showToast({ text: t(`settings.pro.${outcome.data.isPro ? "restored" : "nothingToRestore"}`) })
    },
  })

  return (
    <Card
      icon={Sparkles}
      title={t("settings.pro.title")}
      aside={<Chip label={t(user.isPro ? "settings.pro.active" : "settings.pro.free")} />}
    >
      <Text>
        {until
          ? t("settings.pro.until", { day: lightFormat(new Date(until), "yyyy-MM-dd") })
          : t("settings.pro.pitch")}
      </Text>
      <Text preset="caption">{t("settings.pro.noCharge")}</Text>
      <View style={layout.row}>
        <Button {...button("restore")} />
        {user.isPro ? (
          <Button held={!steady} {...button("end")} />
        ) : (
          <Button preset="primary" {...button("purchase")} />
        )}
      </View>
    </Card>
  )
}
