import type { ApprovalRequest } from "@reins/protocol"
import { showNotice } from "@/components"
import { t } from "@/i18n"
import { useAccount, useAgents, useRequests, useSession } from "@/models"
import { rootNavigation } from "@/routes"
import { reportFault } from "@/services/crashReports"
import { pushGateway } from "@/services/push"
import { relayLink } from "@/services/socket"
import { answerTap, openRequest } from "./answerTap"
import { noticeOf } from "./noticeOf"

/** Whether the screen in view already shows that this request waits. */
function inView({ id, agentId }: ApprovalRequest): boolean {
  if (!rootNavigation.isReady()) return false
  const name: string | undefined = rootNavigation.getCurrentRoute()?.name
  const params: { agentId?: string; requestId?: string } | undefined = rootNavigation
    .getRootState()
    ?.routes.at(-1)?.params
  if (name === "Agents" || name === "Inbox" || params?.requestId === id) return true
  return (name === "Transcript" || name === "AgentRequests") && params?.agentId === agentId
}

/** Registers the account for notifications exactly while it has Pro and wants them. */
function followAccount(): () => void {
  let registered: string | null | undefined
  const follow = () => {
    const { role } = useSession.getState()
    const { user } = useAccount.getState()
    // Until the session is read, last run's notifications may still be wanted.
    if (role === "starting") return
    const wanted = role === "owner" && user?.isPro && user.notify.requests ? user.id : null
    if (wanted === registered) return
    registered = wanted
    ;(wanted ? pushGateway.register(wanted) : pushGateway.unregister()).catch(reportFault)
  }
  follow()
  const stops = [useAccount.subscribe(follow), useSession.subscribe(follow)]
  return () => stops.forEach((stop) => stop())
}

function followRequests(): () => void {
  /** Unset until a session's first snapshot: what waits then is not news. */
  let told: Set<string> | undefined
  let notice: { requestId: string; withdraw(): void } | undefined

  function announce(request: ApprovalRequest): void {
    const agent = useAgents.getState().byId[request.agentId]?.name ?? t("notifications.anAgent")
    const timeSensitive = useAccount.getState().user?.notify.timeSensitive ?? false
    pushGateway.raise({ ...noticeOf(request, agent), timeSensitive }).catch(reportFault)
    if (inView(request)) return
    const withdraw = showNotice({
      text: t("notifications.asking", { agent }),
      action: { label: t("notifications.view"), onPress: () => openRequest(request.id) },
    })
    notice = { requestId: request.id, withdraw }
  }

  function keepOnly(pendingIds: string[]): void {
    told &&= new Set(pendingIds.filter((id) => told?.has(id)))
    if (notice && !pendingIds.includes(notice.requestId)) notice.withdraw()
    pushGateway.withdrawAllBut(pendingIds).catch(reportFault)
  }

  const stops = [
    useSession.subscribe(({ role }, before) => {
      if (role === before.role) return
      told = undefined
      notice?.withdraw()
    }),
    relayLink.onBatch((frames) => {
      const { pending } = useRequests.getState()
      const answered = (id: string) => told?.has(id) && !(id in pending)
      for (const frame of frames) {
        if (frame.type === "snapshot") {
          told ??= new Set(frame.pendingIds)
          keepOnly(frame.pendingIds)
        } else if (frame.type === "request.new") {
          const { id } = frame.request
          if (told?.has(id) || !(id in pending)) continue
          told?.add(id)
          announce(frame.request)
        } else if (frame.type === "request.updated" && answered(frame.request.id)) {
          keepOnly([...(told ?? [])].filter((id) => id !== frame.request.id))
        } else if (frame.type === "agent.removed" || frame.type === "host.removed") {
          keepOnly(Object.keys(pending))
        }
      }
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

/** Tells the owner of each new request, and acts on their taps. Returns a function that stops it. */
export function watchRequests(): () => void {
  const stops = [
    followAccount(),
    followRequests(),
    pushGateway.onNotification((tap) => void answerTap(tap)),
  ]
  return () => stops.forEach((stop) => stop())
}
