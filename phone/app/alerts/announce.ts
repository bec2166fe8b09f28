import { needsAnswer, NOTICE_KINDS, type Notice } from "@reins/protocol"
import { showNotice } from "@/components"
import { t } from "@/i18n"
import { thisDevice, useAccount } from "@/models"
import { rootNavigation } from "@/routes"
import { reportFault } from "@/services/crashReports"
import { pushGateway } from "@/services/push"
import { openNotice } from "./answerTap"

/** Whether the screen in view already shows what the notice would say. */
function inView({ kind, request, agentId }: Notice): boolean {
  if (!rootNavigation.isReady()) return false
  const name: string | undefined = rootNavigation.getCurrentRoute()?.name
  if (kind === "joined") return name === "Pair" || name === "Devices"
  const params: { agentId?: string; requestId?: string } | undefined = rootNavigation
    .getRootState()
    ?.routes.at(-1)?.params
  if (name === "Agents" || name === "Inbox") return true
  if (request && params?.requestId === request.id) return true
  const showsIt = name === "Transcript" || (!!request && name === "AgentRequests")
  return showsIt && params?.agentId === agentId
}

function isSwitchedOn(notice: Notice): boolean {
  const kind = NOTICE_KINDS.find((one) => one === notice.kind)
  return !kind || (thisDevice()?.notify[kind] ?? true)
}

let inApp: { notice: Notice; withdraw(): void } | undefined

/** Raises a notification where the device wants one, and says it in the app unless that shows it. */
export function announce(notice: Notice): void {
  const urgent = needsAnswer(notice) && !!useAccount.getState().user?.notify.timeSensitive
  if (isSwitchedOn(notice)) pushGateway.raise(notice, urgent).catch(reportFault)
  if (notice.kind === "finished" || inView(notice)) return
  const withdraw = showNotice({
    text: notice.title,
    action: { label: t("notifications.view"), onPress: () => openNotice(notice) },
  })
  inApp = { notice, withdraw }
}

export function withdraw(isStale: (notice: Notice) => boolean): void {
  if (inApp && isStale(inApp.notice)) inApp.withdraw()
  pushGateway.withdraw(isStale).catch(reportFault)
}
