import { showProblem, showToast } from "@/components"
import { t } from "@/i18n"
import { restoreSession, useAccount, useSession } from "@/models"
import { rootNavigation } from "@/routes"
import { callRelay } from "@/services/api"
import type { NoticeTap } from "@/services/push"

export function openRequest(requestId: string): void {
  if (rootNavigation.isReady()) return rootNavigation.navigate("RequestReview", { requestId })
  const open = () => {
    rootNavigation.removeListener("ready", open)
    rootNavigation.navigate("RequestReview", { requestId })
  }
  rootNavigation.addListener("ready", open)
}

/** Over REST, since from a cold start the socket is not up yet. Tried once, and never queued. */
export async function answerTap({ requestId, choice, token }: NoticeTap): Promise<void> {
  await restoreSession()
  const { user } = useAccount.getState()
  if (useSession.getState().role !== "owner" || (user && user.id !== token)) return
  if (choice === "open") return openRequest(requestId)
  const allow = choice === "allow"
  const outcome = await callRelay("POST /requests/:id/decision", {
    id: requestId,
    input: { allow },
  })
  if (outcome.ok) {
    return showToast({ text: t(allow ? "notifications.allowed" : "notifications.denied") })
  }
  showProblem(outcome.problem)
  if (useSession.getState().role === "owner") openRequest(requestId)
}
