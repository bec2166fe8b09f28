import type { NotifySettings, User } from "@reins/protocol"
import Bell from "lucide-react-native/icons/bell"
import BellOff from "lucide-react-native/icons/bell-off"
import { Banner, Button, Card, Chip, showProblem, Text, Toggle } from "@/components"
import { useDeviceState } from "@/hooks/useDeviceState"
import { t } from "@/i18n"
import { saveNotifySettings, useOnline } from "@/models"
import { pushGateway } from "@/services/push"
import { askForPro } from "@/components/askForPro"
import { systemSettingsAction } from "@/utils/systemSettings"

export function NotificationSection({ user: { isPro, notify } }: { user: User }) {
  const online = useOnline()
  const [permission] = useDeviceState(pushGateway.permission)
  const openSettings = systemSettingsAction()

  const toggle = (name: keyof NotifySettings) => ({
    label: t(`notifications.${name}`),
    hint: t(`notifications.${name}Hint`),
    value: isPro && notify[name],
    onChange: async (value: boolean) => {
      if (!(await askForPro())) return
      const outcome = await saveNotifySettings({ [name]: value })
      if (!outcome.ok) showProblem(outcome.problem)
    },
  })

  return (
    <Card
      icon={Bell}
      title={t("notifications.title")}
      aside={!isPro && <Chip label={t("common.pro")} />}
    >
      {permission === "denied" && (
        <Banner
          icon={BellOff}
          text={t("notifications.blocked")}
          action={openSettings && <Button {...openSettings} />}
        />
      )}
      <Toggle {...toggle("requests")} disabled={!online} />
      <Toggle {...toggle("timeSensitive")} disabled={!online || (isPro && !notify.requests)} />
      <Text preset="caption">
        {t(permission === "unavailable" ? "notifications.inBrowser" : "notifications.onPhone")}
      </Text>
    </Card>
  )
}
