import type { Agent, RuleDraft } from "@reins/protocol"
import { folderChoices, ruleKey, starterRules } from "@reins/rules"
import Eye from "lucide-react-native/icons/eye"
import { useMemo, useState, type ReactNode } from "react"
import { View } from "react-native"
import { Button, Card, Text } from "@/components"
import { addWithUndo } from "@/components/rules/ruleCommands"
import { lineOf, ruleName, sentenceOf } from "@/components/rules/ruleText"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { declineOffer, useDeclinedOffers, useOnline, useRuleBook } from "@/models"
import { layout } from "@/theme"
import { homePath } from "@/utils/visibleText"
import { useSuggestion } from "./useSuggestion"

interface AnswerProps {
  agent: Agent
  offerKey: string
  drafts: RuleDraft[]
  label: string
  primary?: boolean
}

function Answers({ agent, offerKey, drafts, label, primary }: AnswerProps) {
  const online = useOnline()
  // The next offer takes this one's place, where a second tap would accept it unread.
  const steady = useSteady(offerKey)
  const [busy, setBusy] = useState(false)
  const accept = async () => {
    setBusy(true)
    await addWithUndo(agent, drafts)
    setBusy(false)
  }
  return (
    <View style={layout.row}>
      <Button label={t("rules.notNow")} held={!steady} onPress={() => declineOffer(offerKey)} />
      <Button
        grow
        label={label}
        preset={primary ? "primary" : "outline"}
        disabled={!online}
        held={!steady}
        busy={busy}
        onPress={accept}
      />
    </View>
  )
}

/** Offered until the agent has one of its rules. */
function StarterSet({ agent }: { agent: Agent }): ReactNode {
  const { id, name, home, folder } = agent
  const offerKey = `${id} starter`
  const declined = useDeclinedOffers((state) => offerKey in state.at)
  const book = useRuleBook(id)
  const drafts = useMemo(() => starterRules({ home, folder }), [home, folder])
  const begun = useMemo(() => {
    const keys = new Set(drafts.map(ruleKey))
    return book?.rules.some((rule) => rule.within && keys.has(ruleKey(rule)))
  }, [book, drafts])
  if (declined || begun || drafts.length === 0) return null
  const label = t("rules.starter.accept", { count: drafts.length })
  return (
    <Card testID="starter-set" icon={Eye} title={t("rules.starter.title")}>
      <Text>{t("rules.starter.help", { name, folder: lineOf(homePath(folder, home)) })}</Text>
      <Text preset="caption">{drafts.map(({ pattern }) => pattern.split(" ")[0]).join(", ")}</Text>
      <Answers {...{ agent, offerKey, drafts, label }} />
    </Card>
  )
}

/** One offer at a time: a suggestion, or else the starter set where the folder choices are not. */
export function RuleOffer({ agent }: { agent: Agent }) {
  const suggestion = useSuggestion(agent.id)
  if (!suggestion) return folderChoices(agent).length === 0 && <StarterSet agent={agent} />
  const { key, draft, times } = suggestion
  const title = t("rules.suggestion.title", { pattern: ruleName(draft), count: times.length })
  return (
    <Card testID="suggestion" attention title={title}>
      <Text preset="caption">{sentenceOf(draft, agent)}</Text>
      <Answers
        primary
        agent={agent}
        offerKey={key}
        drafts={[draft]}
        label={t("rules.suggestion.accept")}
      />
    </Card>
  )
}
