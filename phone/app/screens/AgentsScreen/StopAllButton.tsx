import Square from "lucide-react-native/icons/square"
import { askToConfirm, Button } from "@/components"
import { t } from "@/i18n"
import { stopAgent, useAgents, useStoppable } from "@/models"

export function StopAllButton() {
  const stoppable = useStoppable()
  if (stoppable.length === 0) return null

  const stopAll = async () => {
    const confirmed = await askToConfirm({
      title: t("agents.stopAllTitle"),
      message: t("agents.stopAllHelp"),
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
