import type { PushFailure } from "@reins/protocol"
import { useState } from "react"
import { Button, showProblem, showToast, Text } from "@/components"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useOnline } from "@/models"
import type { Outcome } from "@/services/api"
import { duration } from "@/theme"
import { agoText } from "@/utils/time"

export function LastFailure({ failure }: { failure?: PushFailure | null }) {
  const now = useRelayNow(duration.slowTick)
  if (!failure) return null
  return (
    <Text preset="caption" tone="danger" testID="last-failure">
      {t("notifications.lastFailure", { when: agoText(failure.at, now), cause: failure.cause })}
    </Text>
  )
}

export function TestButton(props: { label: string; send: () => Promise<Outcome<unknown>> }) {
  const [busy, setBusy] = useState(false)
  const test = async () => {
    setBusy(true)
    const outcome = await props.send()
    setBusy(false)
    if (outcome.ok) showToast({ text: t("notifications.testSent") })
    else showProblem(outcome.problem)
  }
  return <Button label={props.label} disabled={!useOnline()} busy={busy} onPress={test} />
}
