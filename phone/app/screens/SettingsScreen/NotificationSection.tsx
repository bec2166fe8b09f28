import { NOTICE_KINDS, TEST_NOTICE, type User } from "@reins/protocol"
import Bell from "lucide-react-native/icons/bell"
import BellOff from "lucide-react-native/icons/bell-off"
import { useState } from "react"
import { Banner, Button, Card, Chip, showProblem, Text, Toggle } from "@/components"
import { askForPro } from "@/components/askForPro"
import { useDeviceState } from "@/hooks/useDeviceState"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import {
  changeDevice,
  saveNotifySettings,
  subscribeToPush,
  unsubscribeFromPush,
  useOnline,
  useThisDevice,
  useIsOwner,
} from "@/models"
import { callRelay, type Outcome } from "@/services/api"
import { pushGateway } from "@/services/push"
import { systemSettingsAction } from "@/utils/systemSettings"
import { LastFailure, TestButton } from "./PushTest"

const { webPush } = pushGateway

async function withPro(save: () => Promise<Outcome<unknown>>): Promise<void> {
  const outcome = (await askForPro()) ? await save() : undefined
  if (outcome?.ok === false) showProblem(outcome.problem)
}

async function sendTest(): Promise<Outcome<unknown>> {
  if (webPush) return callRelay("POST /push/test", { input: { to: "device" } })
  return { ok: true, data: await pushGateway.raise(TEST_NOTICE, false) }
}

export function NotificationSection({ user: { isPro, notify } }: { user: User }) {
  const online = useOnline()
  const isOwner = useIsOwner()
  const device = useThisDevice()
  const { data: push } = useRelayQuery("GET /push")
  const [permission, readPermission] = useDeviceState(pushGateway.permission)
  const [switching, setSwitching] = useState(false)
  const openSettings = systemSettingsAction()
  const obstacle = webPush?.obstacle()
  const blocked = permission === "denied"
  const on = isPro && !blocked && (!webPush || !!device?.subscribed)
  const reach = !webPush ? "native" : !on ? "off" : device?.lastFailure ? "failing" : "on"

  const switchPush = async (wanted: boolean) => {
    if (!push) return
    setSwitching(true)
    await withPro(() => (wanted ? subscribeToPush(push.publicKey) : unsubscribeFromPush()))
    setSwitching(false)
    readPermission()
  }

  return (
    <Card
      icon={Bell}
      testID="notifications"
      title={t("notifications.title")}
      aside={!isPro && <Chip label={t("common.pro")} />}
    >
      <Text>{t(`notifications.reach.${obstacle ?? reach}`)}</Text>
      {!webPush && push?.address === null && (
        <Text preset="caption">{t("notifications.address.none")}</Text>
      )}
      <LastFailure failure={device?.lastFailure} />
      {blocked && (
        <Banner
          icon={BellOff}
          text={t(webPush ? "notifications.blockedInBrowser" : "notifications.blocked")}
          action={openSettings && <Button {...openSettings} />}
        />
      )}
      {webPush && !obstacle && (
        <Toggle
          label={t("notifications.switch")}
          hint={t("notifications.switchHint")}
          value={on}
          disabled={!online || !push || switching}
          onChange={switchPush}
        />
      )}
      {device &&
        (on || !webPush) &&
        NOTICE_KINDS.map((kind) => (
          <Toggle
            key={kind}
            label={t(`notifications.kinds.${kind}`)}
            value={isPro && device.notify[kind]}
            disabled={!online}
            onChange={(value) =>
              withPro(() => changeDevice(device.id, { notify: { [kind]: value } }))
            }
          />
        ))}
      {isOwner && (
        <Toggle
          label={t("notifications.timeSensitive")}
          hint={t(
            webPush ? "notifications.timeSensitiveInBrowser" : "notifications.timeSensitiveHint",
          )}
          value={isPro && notify.timeSensitive}
          disabled={!online}
          onChange={(timeSensitive) => withPro(() => saveNotifySettings({ timeSensitive }))}
        />
      )}
      {on && <TestButton label={t("notifications.test")} send={sendTest} />}
    </Card>
  )
}
