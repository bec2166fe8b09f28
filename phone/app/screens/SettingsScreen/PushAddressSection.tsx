import { NOTICE_KINDS, type User } from "@reins/protocol"
import Webhook from "lucide-react-native/icons/webhook"
import { Card, showProblem, Text, Toggle } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { saveNotifySettings, useOnline } from "@/models"
import { callRelay } from "@/services/api"
import { LastFailure, TestButton } from "./PushTest"

export function PushAddressSection({ user: { isPro, notify } }: { user: User }) {
  const online = useOnline()
  const { data, reload } = useRelayQuery("GET /push", {}, { enabled: isPro })
  if (!isPro || !data?.address) return null
  const test = () => callRelay("POST /push/test", { input: { to: "address" } }).finally(reload)
  return (
    <Card icon={Webhook} title={t("notifications.address.title")} testID="push-address">
      <Text preset="caption">{t("notifications.address.help")}</Text>
      {NOTICE_KINDS.map((kind) => (
        <Toggle
          key={kind}
          label={t(`notifications.kinds.${kind}`)}
          value={notify[kind]}
          disabled={!online}
          onChange={async (on) => {
            const outcome = await saveNotifySettings({ [kind]: on })
            if (!outcome.ok) showProblem(outcome.problem)
          }}
        />
      ))}
      <LastFailure failure={data.address.lastFailure} />
      <TestButton label={t("notifications.address.test")} send={test} />
    </Card>
  )
}
