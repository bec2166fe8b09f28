import type { ApprovalRequest } from "@reins/protocol"
import { t } from "@/i18n"
import { decide, useAgents, useRequests, type Answer } from "@/models"
import { haptic } from "@/services/haptics"
import { isToastOpen, showProblem, showToast, withdrawToast, type Toast } from "../Toast"

function receiptOf({ agentId }: ApprovalRequest, { allow, ruleDraft, note }: Answer): string {
  const name = useAgents.getState().byId[agentId]?.name ?? ""
  if (!allow) return t(note ? "requests.sent.deniedWithNote" : "requests.sent.denied", { name })
  if (!ruleDraft) return t("requests.sent.allowed", { name })
  const minutes = ruleDraft[0]?.minutes
  if (!minutes) return t("rules.added", { name, count: ruleDraft.length })
  return t("requests.sent.granted", { name, span: t(`rules.minutes.for${minutes}`) })
}

let receipt: { agentId: string; requestId: string; toast: Toast } | undefined

/** "Allowed" or "Denied" under the agent's next request would read as the answer to that one. */
function withdrawIfMisleading(): void {
  if (!receipt || !isToastOpen(receipt.toast)) return
  const { agentId, requestId, toast } = receipt
  const waiting = Object.values(useRequests.getState().pending)
  if (waiting.some((next) => next.agentId === agentId && next.id !== requestId))
    withdrawToast(toast)
}
useRequests.subscribe(withdrawIfMisleading)

function showReceipt(request: ApprovalRequest, answer: Answer): void {
  const toast = { text: receiptOf(request, answer) }
  showToast(toast)
  if (answer.ruleDraft) return
  receipt = { agentId: request.agentId, requestId: request.id, toast }
  withdrawIfMisleading()
}

/**
 * Answers the request as it is on screen, and says what came of that. `quiet` is for a list where
 * the outcome takes the card's place.
 */
export async function sendAnswer(request: ApprovalRequest, answer: Answer, quiet = false) {
  const outcome = await decide(request, answer)
  if (outcome.ok) {
    haptic("done")
    if (!quiet) showReceipt(request, answer)
    return true
  }
  const { problem } = outcome
  const lostRules = problem.code === "already_decided" && answer.ruleDraft
  showProblem(lostRules ? { ...problem, message: t("requests.sent.noRuleSaved") } : problem)
  return false
}
