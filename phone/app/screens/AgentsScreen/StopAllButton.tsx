import Square from "lucide-react-native/icons/square"
import { askToConfirm, Button } from "@/components"
import { t } from "@/i18n"
import { stopAgent, useAgents, useIsOwner, useStoppable } from "@/models"
import { hasLiveSchedule } from "@/utils/scheduleTiming"

export function StopAllButton() {
  const stoppable = useStoppable()
  const isOwner = useIsOwner()
  if (stoppable.length === 0) return null

  const stopAll = async () => {
    const pauses = isOwner && Object.values(useAgents.getState().byId).some(hasLiveSchedule)
    const confirmed = await askToConfirm({
      title: t("agents.stopAllTitle"),
      message: [t("agents.stopAllHelp"), pauses && t("schedules.stopAllPauses")]
        .filter(Boolean)
        .join(" "),
      action: t("agents.stopAllConfirm"),
      danger: true,
    })
    if (!confirmed) return
    // Read again, since an agent may have started while the question was open.
    for (const { id, status } of Object.values(useAgents.getState().byId)) {
      if (status !== "stopped" || stoppable.includes(id)) stopAgent(id)
    }
  }
  return <Button preset="caution" icon={Square} label={t("agents.stopAll")} onPress={stopAll} />
}
