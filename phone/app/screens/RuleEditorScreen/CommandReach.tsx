import type { Agent } from "@reins/protocol"
import { Chip, Toggle } from "@/components"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { t } from "@/i18n"
import { homePath } from "@/utils/visibleText"
import { allowsCommands, type Entry } from "./ruleForm"

interface Props {
  agent: Agent
  entry: Entry
  onChange: (fields: Partial<Entry>) => void
}

/** Offered only where a trial rule is obeyed, or to turn one off. */
export function TrialChoice({ agent: { sandbox = "none", home, folder }, entry, onChange }: Props) {
  if (!allowsCommands(entry) || (sandbox === "none" && !entry.trial)) return null
  const within = entry.within || homePath(folder, home)
  // A trial rule's `*` would let anything run without the trial.
  const pattern = entry.trial && entry.pattern === "*" ? "" : entry.pattern
  return (
    <ChoiceRow label={t("rules.editor.reach")}>
      <Chip
        label={t("rules.editor.byWords")}
        selected={!entry.trial}
        onPress={() => onChange({ trial: false, pattern })}
      />
      <Chip
        label={t("rules.editor.byTrial")}
        selected={entry.trial}
        onPress={() => onChange({ trial: true, within })}
      />
    </ChoiceRow>
  )
}

export function UnconfinedSwitch({ agent, entry, onChange }: Props) {
  if (!allowsCommands(entry) || entry.trial || !(agent.sandbox || entry.unconfined)) return null
  return (
    <Toggle
      label={t("rules.editor.unconfined")}
      hint={t("rules.editor.unconfinedHint")}
      value={entry.unconfined}
      onChange={(unconfined) => onChange({ unconfined })}
    />
  )
}
