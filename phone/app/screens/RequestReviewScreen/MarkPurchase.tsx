import type { ApprovalRequest } from "@reins/protocol"
import { purchaseMarks, type Review } from "@reins/rules"
import { ACTION_GLYPHS, askToConfirm, Button, showProblem, showToast } from "@/components"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useIsOwner, useOnline } from "@/models"

/** For a call that pays without looking like it. */
export function MarkPurchase({ request, review }: { request: ApprovalRequest; review: Review }) {
  const { run, busy } = useRelayAction("POST /requests/:id/purchase")
  const online = useOnline()
  const isOwner = useIsOwner()
  if (!isOwner || review.actionType === "purchase" || purchaseMarks(request).length === 0)
    return null
  const mark = async () => {
    const confirmed = await askToConfirm({
      title: t("purchases.markTitle"),
      message: t("purchases.markMessage"),
      action: t("purchases.markConfirm"),
    })
    if (!confirmed) return
    const outcome = await run({ id: request.id })
    if (outcome.ok) showToast({ text: t("purchases.marked") })
    else showProblem(outcome.problem)
  }
  return (
    <Button
      preset="link"
      icon={ACTION_GLYPHS.purchase}
      label={t("purchases.mark")}
      disabled={!online}
      busy={busy}
      onPress={mark}
    />
  )
}
