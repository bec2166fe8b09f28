import type { Notice } from "@reins/protocol"
import { showProblem, showToast } from "@/components"
import { t } from "@/i18n"
import { restoreSession, useAccount, useSession } from "@/models"
import { rootNavigation } from "@/routes"
import { callRelay } from "@/services/api"
import type { NoticeTap } from "@/services/push"

function goTo({ kind, request, agentId }: Notice): void {
  if (request) rootNavigation.navigate("RequestReview", { requestId: request.id })
  else if (kind === "joined") rootNavigation.navigate("Devices")
  else if (agentId && (kind === "failures" || kind === "finished")) {
    rootNavigation.navigate("Agent", { agentId, screen: "Transcript" })
  } else
    rootNavigation.navigate(
      "Main",
      { screen: kind === "test" ? "Settings" : "Inbox" },
      { pop: true },
    )
}

export function openNotice(notice: Notice): void {
  if (rootNavigation.isReady()) return goTo(notice)
  const open = () => {
    rootNavigation.removeListener("ready", open)
    goTo(notice)
  }
  rootNavigation.addListener("ready", open)
}

/** Over REST, since from a cold start the socket is not up yet. Tried once, and never queued. */
export async function answerTap({ notice, choice, token }: NoticeTap): Promise<void> {
  await restoreSession()
  const { user } = useAccount.getState()
  if (useSession.getState().role !== "owner" || (user && user.id !== token)) return
  const { request } = notice
  const allow = choice === "allow"
  if (!request || choice === "open" || (allow && !request.whole)) return openNotice(notice)
  const outcome = await callRelay("POST /requests/:id/decision", {
    id: request.id,
    input: { allow, revision: request.revision },
  })
  if (outcome.ok) {
    return showToast({ text: t(allow ? "notifications.allowed" : "notifications.denied") })
  }
  showProblem(outcome.problem)
  if (useSession.getState().role === "owner") openNotice(notice)
}
