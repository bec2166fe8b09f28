import type { Agent, ApprovalRequest } from "@reins/protocol"
import { t } from "@/i18n"
import { retryMissed } from "@/models"
import { haptic } from "@/services/haptics"
import { showProblem, showToast } from "../Toast"

export const canTryAgain = ({ status, canStart }: Agent) => canStart || status !== "stopped"

/** It grants nothing: the agent goes on, and asks afresh. */
export async function tryAgain({ id }: ApprovalRequest, { name }: Agent): Promise<void> {
  const outcome = await retryMissed(id)
  if (!outcome.ok) return showProblem(outcome.problem)
  haptic("done")
  showToast({ text: t("inbox.toldToRetry", { name }) })
}
