import type { Agent } from "@reins/protocol"
import Eraser from "lucide-react-native/icons/eraser"
import { askToConfirm, Button, showProblem, showToast } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"

export function ClearMemoryButton({ agent: { id, name, status } }: { agent: Agent }) {
  const reachable = useReachable(id)
  const { run, busy } = useRelayAction("DELETE /agents/:id/memory")
  const clear = async () => {
    const confirmed = await askToConfirm({
      title: t("agents.memory.title", { name }),
      message: t("agents.memory.help"),
      action: t("agents.memory.confirm"),
      danger: true,
    })
    if (!confirmed) return
    const outcome = await run({ id })
    if (outcome.ok) showToast({ text: t("agents.memory.cleared", { name }) })
    else showProblem(outcome.problem)
  }
  return (
    <Button
      icon={Eraser}
      label={t("agents.memory.clear")}
      disabled={!reachable || status === "running" || status === "waiting"}
      busy={busy}
      onPress={clear}
    />
  )
}
