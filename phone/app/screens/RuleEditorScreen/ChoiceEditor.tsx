import type { RuleDraft } from "@reins/protocol"
import { folderChoices, planChoice, ruleKey } from "@reins/rules"
import Pencil from "lucide-react-native/icons/pencil"
import { useMemo, useState } from "react"
import { Button, Screen, Text } from "@/components"
import { FolderChoices, type ChoiceId } from "@/components/rules/FolderChoices"
import { t } from "@/i18n"
import { relayClock } from "@/services/socket"
import { MeaningCard } from "./MeaningCard"
import type { Subject } from "./ruleForm"
import { SaveButton } from "./SaveButton"
import { useSaving } from "./useSaving"

interface Props {
  subject: Subject
  proposed: RuleDraft[]
  onEditRules: () => void
}

/** Always Allow on a one-off script: a rule for its exact text would never be used again. */
export function ChoiceEditor({ subject, proposed, onEditRules }: Props) {
  const { name, home, folder, sandbox } = subject.agent
  const { rules } = subject.book
  // Here rules are only added, so a choice that others would make untrue is left out.
  const choices = useMemo(() => {
    const place = { home, folder, sandbox }
    const wouldHold = (id: ChoiceId) =>
      planChoice(id, rules, place, relayClock.now()).remove.length === 0
    return folderChoices(place).filter(({ id }) => id !== "ask" && wouldHold(id))
  }, [home, folder, sandbox, rules])
  const least = choices.find(({ drafts }) => {
    const keys = drafts.map(ruleKey)
    return proposed.every((draft) => keys.includes(ruleKey(draft)))
  })
  const [picked, setPicked] = useState((least ?? choices[0])?.id)
  const drafts = choices.find(({ id }) => id === picked)?.drafts ?? proposed
  const { busy, save } = useSaving(subject, false)
  const header = {
    title: t("rules.editor.always"),
    subtitle: t("rules.editor.onlyFor", { name }),
    leave: "close" as const,
  }
  const footer = (
    <SaveButton
      subject={subject}
      labelOf={(kind) => t(`rules.choice.${kind}`)}
      busy={busy}
      onSave={(kind) => save(drafts, kind)}
    />
  )
  return (
    <Screen header={header} footer={footer}>
      <Text>{t("rules.editor.oneOff")}</Text>
      <FolderChoices
        place={subject.agent}
        only={choices.map(({ id }) => id)}
        value={picked}
        onChange={setPicked}
      />
      <MeaningCard subject={subject} drafts={drafts} />
      <Button preset="link" icon={Pencil} label={t("rules.editor.byHand")} onPress={onEditRules} />
    </Screen>
  )
}
