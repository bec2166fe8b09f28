import type { Agent } from "@reins/protocol"
import { Toggle } from "@/components"
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { homePath } from "@/utils/visibleText"

interface Props {
  from: Agent
  to: Agent
  value: boolean
  onChange: (value: boolean) => void
}

const folderOf = ({ folder, home }: Agent) => lineOf(homePath(folder, home))

/** As written, a copy would ask in its own folder and reach into the first agent's unasked. */
export function Retargeting({ from, to, ...toggle }: Props) {
  if (from.folder === to.folder) return null
  const names = { name: to.name, from: folderOf(from), to: folderOf(to) }
  return (
    <Toggle
      {...toggle}
      label={t("rules.copy.retarget", names)}
      hint={t(toggle.value ? "rules.copy.retargeted" : "rules.copy.asWritten", names)}
    />
  )
}
