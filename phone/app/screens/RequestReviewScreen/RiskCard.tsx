import type { ApprovalRequest } from "@reins/protocol"
import type { Review } from "@reins/rules"
import { Card, Text } from "@/components"
import { Consequences } from "@/components/requests/Consequences"
import { t } from "@/i18n"
import { isCommand } from "@/utils/actionText"

/** How far a finding of no risk can be trusted. */
function basisOf(request: ApprovalRequest) {
  const { scene, changes } = request
  if (scene.sandbox && (changes || !isCommand(request))) return "known"
  return scene.sandbox === "overlay" ? "sandboxed" : "unconfined"
}

export function RiskCard({ request, review }: { request: ApprovalRequest; review: Review }) {
  return (
    <Card testID="risk" eyebrow={t("review.risk")}>
      {review.risks.length === 0 && (
        <Text tone="dim">{t(`review.noRisk.${basisOf(request)}`)}</Text>
      )}
      <Consequences request={request} review={review} />
    </Card>
  )
}
