import type { Agent, Rule } from "@reins/protocol"
import Minus from "lucide-react-native/icons/minus"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { useState } from "react"
import { View } from "react-native"
import { t } from "@/i18n"
import { useOnline } from "@/models"
import { layout } from "@/theme"
import { Button } from "../Button"
import { Card } from "../Card"
import { FactLine } from "../FactLine"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { FolderChoices, type ChoiceId } from "./FolderChoices"
import { sentenceOf } from "./ruleText"
import { useFolderChoice } from "./useFolderChoice"

interface FormProps {
  agent: Agent
  choice: ReturnType<typeof useFolderChoice>
  onSaved?: () => void
}

const MOST_LISTED = 8

function Removals({ agent, rules }: { agent: Agent; rules: Rule[] }) {
  if (rules.length === 0) return null
  const count = rules.length - MOST_LISTED
  return (
    <View testID="removals" style={layout.tight}>
      <Text preset="strong">{t("rules.choice.removes", { count: rules.length })}</Text>
      {rules.slice(0, MOST_LISTED).map((rule) => (
        <FactLine key={rule.id} icon={Minus} tone="dim" text={sentenceOf(rule, agent)} />
      ))}
      {count > 0 && <Text preset="caption">{t("rules.dryRun.more", { count })}</Text>}
    </View>
  )
}

/** Picking saves nothing: a rule is made only by the button that says so. */
function ChoiceForm({ agent, choice, onSaved }: FormProps) {
  const { current, unmade, hasOthers, busy, choose, planFor } = choice
  const online = useOnline()
  const [picked, setPicked] = useState<ChoiceId>()
  const ready = !!picked && (unmade || busy || picked !== current)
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
      {picked && <Removals agent={agent} rules={planFor(picked).remove} />}
      {hasOthers && !ready && <Text preset="caption">{t("rules.choice.others")}</Text>}
      <Button
        preset={ready ? "primary" : "outline"}
        label={t("rules.choice.save")}
        disabled={!online || !ready}
        busy={busy}
        onPress={() => picked && save(picked)}
      />
    </>
  )
}

function ChoiceSheet({ open, onClose, ...form }: FormProps & { open: boolean; onClose(): void }) {
  return (
    <Sheet open={open} title={t("rules.choice.title", { name: form.agent.name })} onClose={onClose}>
      <ChoiceForm {...form} onSaved={onClose} />
    </Sheet>
  )
}

/** The three choices in full until one is made. Then the one that holds, unless `once`. */
export function ChoiceCard({ agent, once }: { agent: Agent; once?: boolean }) {
  const choice = useFolderChoice(agent)
  const [open, setOpen] = useState(false)
  const title = t("rules.choice.title", { name: agent.name })
  if (!choice.available || (once && !choice.unmade)) return null
  return (
    <>
      {choice.unmade ? (
        <Card testID="folder-choice" title={title}>
          <ChoiceForm agent={agent} choice={choice} />
        </Card>
      ) : (
        <Card
          testID="folder-choice"
          icon={SlidersHorizontal}
          eyebrow={t("rules.choice.group")}
          aside={t("rules.choice.change")}
          onPress={() => setOpen(true)}
        >
          <Text preset="strong">{t(`rules.choice.${choice.current ?? "own"}`)}</Text>
          {choice.hasOthers && <Text preset="caption">{t("rules.choice.others")}</Text>}
        </Card>
      )}
      <ChoiceSheet {...{ agent, choice, open }} onClose={() => setOpen(false)} />
    </>
  )
}

/** One line that opens them, on a new agent's request. */
export function ChoiceLink({ agent }: { agent: Agent }) {
  const choice = useFolderChoice(agent)
  // By agent, since a list may hand this row to another.
  const [openFor, setOpenFor] = useState<string>()
  return (
    <>
      {choice.unmade && (
        <Button
          preset="link"
          icon={SlidersHorizontal}
          label={t("rules.choice.open")}
          onPress={() => setOpenFor(agent.id)}
        />
      )}
      <ChoiceSheet
        {...{ agent, choice }}
        open={openFor === agent.id}
        onClose={() => setOpenFor(undefined)}
      />
    </>
  )
}
