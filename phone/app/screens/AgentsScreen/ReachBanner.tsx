import { useNavigation } from "@react-navigation/native"
import { DURATIONS, type User } from "@reins/protocol"
import BellOff from "lucide-react-native/icons/bell-off"
import X from "lucide-react-native/icons/x"
import { Banner, Button, IconButton, showProblem } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { endPro, purchasePro, useAccount, useDevices, useIsOwner, useOnline } from "@/models"
import type { Outcome } from "@/services/api"
import { pushGateway } from "@/services/push"
import { duration } from "@/theme"
import { dayAndTime } from "@/utils/time"

function ProBanner({ isPro, endsAt }: { isPro: boolean; endsAt: string }) {
  const online = useOnline()
  const doing = (call: () => Promise<Outcome<User>>) => ({
    disabled: !online,
    onPress: async () => {
      const outcome = await call()
      if (!outcome.ok) showProblem(outcome.problem)
    },
  })
  const actions = (
    <>
      <Button label={t("notifications.unreached.renew")} {...doing(purchasePro)} />
      {!isPro && <IconButton icon={X} tone="dim" label={t("common.dismiss")} {...doing(endPro)} />}
    </>
  )
  const text = t(`notifications.unreached.${isPro ? "proEnds" : "proEnded"}`, {
    when: dayAndTime(endsAt),
  })
  return <Banner inset icon={BellOff} text={text} action={actions} />
}

function PushBanner() {
  const navigation = useNavigation()
  const { byId, thisId = "" } = useDevices()
  const address = useRelayQuery("GET /push").data?.address
  const self = byId[thisId]
  const owners = Object.values(byId).filter(({ access }) => !access)
  const failing = self?.lastFailure ? self : owners.find(({ lastFailure }) => lastFailure)
  const hearing = owners.some(({ subscribed }) => subscribed)

  function text() {
    if (failing) return t("notifications.unreached.device", { name: failing.name })
    if (address?.lastFailure) return t("notifications.unreached.address")
    const couldHear = self && pushGateway.webPush && !pushGateway.webPush.obstacle()
    return couldHear && address === null && !hearing && t("notifications.unreached.nobody")
  }

  const words = text()
  if (!words) return null
  const open = () => navigation.navigate("Main", { screen: "Settings" })
  const action = <Button label={t("notifications.unreached.check")} onPress={open} />
  return <Banner inset icon={BellOff} text={words} action={action} />
}

/** Says when a request would not reach the owner while the app is closed, or soon will not. */
export function ReachBanner() {
  const { isPro = false, proExpiresAt } = useAccount((state) => state.user) ?? {}
  const now = useRelayNow(duration.slowTick)
  if (!useIsOwner() || !proExpiresAt) return null
  const ending = !isPro || Date.parse(proExpiresAt) - now <= DURATIONS.proWarning
  return ending ? <ProBanner isPro={isPro} endsAt={proExpiresAt} /> : <PushBanner />
}
