import { showProblem, Toggle } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"

/** Shown once the computer has a mail account. */
export function MailToggle({ agentId: id }: { agentId: string }) {
  const enabled = useReachable(id)
  const { data, reload } = useRelayQuery("GET /agents/:id/settings", { id }, { enabled })
  const saving = useRelayAction("PATCH /agents/:id/settings")
  if (!data?.mailFrom) return null
  const change = async (mail: boolean) => {
    const outcome = await saving.run({ id, input: { mail } })
    reload()
    if (!outcome.ok) showProblem(outcome.problem)
  }
  return (
    <Toggle
      label={t("sends.mail.toggle")}
      hint={t("sends.mail.toggleHint", { from: data.mailFrom })}
      value={data.mail}
      disabled={!enabled || saving.busy}
      onChange={change}
    />
  )
}
