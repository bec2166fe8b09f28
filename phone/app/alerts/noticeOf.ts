import type { ApprovalRequest } from "@reins/protocol"
import { t } from "@/i18n"
import type { RequestNotice } from "@/services/push"
import { aimOf, detailOf, fitsOnCard } from "@/utils/actionText"
import { homePath, visibleLine, visibleText } from "@/utils/visibleText"

/** What a small phone's notification shows without cutting. */
const ROOM = { chars: 100, lines: 3 }

/** The action itself, never the agent's own summary of it. */
export function noticeOf(
  request: ApprovalRequest,
  agent: string,
): Omit<RequestNotice, "timeSensitive"> {
  const { id, actionType, cwd, scene } = request
  const title = t("notifications.askingFor", {
    agent,
    type: t(`requests.actionType.${actionType}`),
  })
  const lines = [visibleLine(aimOf(request))]
  const shown = detailOf(request).trim()
  if (shown !== "") lines.push(visibleText(shown))
  if (cwd && cwd !== scene.folder) {
    lines.push(t("requests.inFolder", { folder: visibleLine(homePath(cwd, scene.home)) }))
  }
  const body = lines.join("\n")
  const whole =
    fitsOnCard(request) && body.length <= ROOM.chars && body.split("\n").length <= ROOM.lines
  return { requestId: id, title, whole, body: whole ? body : t("notifications.tooLong") }
}
