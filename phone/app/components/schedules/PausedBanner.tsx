import { hasFuture, type Agent } from "@reins/protocol"
import Pause from "lucide-react-native/icons/pause"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useIsOwner } from "@/models"
import { Banner } from "../Banner"
import { Button } from "../Button"
import { showProblem, showToast } from "../Toast"

export function PausedBanner({ agent: { id, name, schedules = [] } }: { agent: Agent }) {
  const isOwner = useIsOwner()
  const reachable = useReachable(id)
  const { run, busy } = useRelayAction("POST /agents/:id/schedules/resume")
  if (!isOwner || !schedules.some((schedule) => schedule.paused && hasFuture(schedule))) return null
  const resume = async () => {
    const outcome = await run({ id })
    if (outcome.ok) showToast({ text: t("schedules.resumed", { name }) })
    else showProblem(outcome.problem)
  }
  return (
    <Banner
      inset
      icon={Pause}
      text={t("schedules.pausedHelp", { name })}
      action={
        <Button label={t("schedules.resume")} disabled={!reachable} busy={busy} onPress={resume} />
      }
    />
  )
}
