import type { Agent } from "@reins/protocol"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { useState } from "react"
import { t } from "@/i18n"
import { useOnline } from "@/models"
import { Button } from "../Button"
import { Card } from "../Card"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { FolderChoices, type ChoiceId } from "./FolderChoices"
import { useFolderChoice } from "./useFolderChoice"

interface FormProps {
  agent: Agent
  choice: ReturnType<typeof useFolderChoice>
  onSaved?: () => void
}

/** Picking saves nothing: a rule is made only by the button that says so. */
function ChoiceForm({ agent, choice, onSaved }: FormProps) {
  const { current, unmade, hasOthers, busy, choose } = choice
  const online = useOnline()
  const [picked, setPicked] = useState<ChoiceId>()
  const save = async (id: ChoiceId) => {
    if (!(await choose(id))) return
    setPicked(undefined)
    onSaved?.()
  }
  return (
    <>
      <FolderChoices
        place={agent}
        value={picked ?? current}
        disabled={!online || busy}
        onChange={setPicked}
      />
      {hasOthers && <Text preset="caption">{t("rules.choice.others")}</Text>}
      {picked && (unmade || busy || picked !== current) && (
        <Button
          preset="primary"
          label={t("rules.choice.save")}
          disabled={!online}
          busy={busy}
          onPress={() => save(picked)}
        />
      )}
    </>
  )
}

/** The three choices in full. With `once`, only until the owner has made one or saved a rule. */
export function ChoiceCard({ agent, once }: { agent: Agent; once?: boolean }) {
  const choice = useFolderChoice(agent)
  if (!(once ? choice.unmade : choice.available)) return null
  return (
    <Card testID="folder-choice" title={t("rules.choice.title", { name: agent.name })}>
      <ChoiceForm agent={agent} choice={choice} />
    </Card>
  )
}

/** One line that opens them, on a new agent's request. */
export function ChoiceLink({ agent, held }: { agent: Agent; held?: boolean }) {
  const choice = useFolderChoice(agent)
  // By agent, since a list may hand this row to another.
  const [openFor, setOpenFor] = useState<string>()
  const close = () => setOpenFor(undefined)
  return (
    <>
      {choice.unmade && (
        <Button
          preset="link"
          icon={SlidersHorizontal}
          label={t("rules.choice.open")}
          held={held}
          onPress={() => setOpenFor(agent.id)}
        />
      )}
      <Sheet
        open={openFor === agent.id}
        title={t("rules.choice.title", { name: agent.name })}
        onClose={close}
      >
        <ChoiceForm agent={agent} choice={choice} onSaved={close} />
      </Sheet>
    </>
  )
}
