import type { Agent, Schedule } from "@reins/protocol"
import { t } from "@/i18n"
import { useAgents } from "@/models"
import { timingText } from "@/utils/scheduleTiming"
import { homePath, visibleLine } from "@/utils/visibleText"

/** What starts a schedule, in a line. */
export function whenText(schedule: Schedule, { home }: Agent): string {
  const { onFile, after } = schedule
  if (onFile) return t("schedules.text.file", { folder: visibleLine(homePath(onFile, home)) })
  if (!after) return timingText(schedule)
  const name = useAgents.getState().byId[after]?.name
  return name ? t("schedules.text.agent", { name }) : t("schedules.text.otherAgent")
}
