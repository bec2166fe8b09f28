import type { Agent } from "@reins/protocol"
import { currentChoice, folderChoices, ruleKey } from "@reins/rules"
import { useMemo, useState } from "react"
import { t } from "@/i18n"
import {
  declineOffer,
  deleteRule,
  saveRules,
  useDeclinedOffers,
  useRuleBook,
  useIsOwner,
} from "@/models"
import { haptic } from "@/services/haptics"
import { showProblem, showToast } from "../Toast"
import type { ChoiceId } from "./FolderChoices"

/** An agent's choice of what to ask about, read from its rules and saved as rules. */
export function useFolderChoice({ id: agentId, name, home, folder, sandbox }: Agent) {
  const book = useRuleBook(agentId)
  const offerKey = `${agentId} choice`
  const answered = useDeclinedOffers((state) => offerKey in state.at)
  const [busy, setBusy] = useState(false)
  const { choices, current } = useMemo(() => {
    const place = { home, folder, sandbox }
    return { choices: folderChoices(place), current: currentChoice(book?.rules ?? [], place) }
  }, [book, home, folder, sandbox])

  /** What the new choice lacks goes first, so that a failure never leaves more allowed. */
  async function store(id: ChoiceId) {
    const drafts = choices.find((choice) => choice.id === id)?.drafts ?? []
    const wanted = new Set(drafts.map(ruleKey))
    for (const ruleId of current.ruleIds) {
      const rule = book?.byId[ruleId]
      const outcome = rule && !wanted.has(ruleKey(rule)) && (await deleteRule(rule))
      if (outcome && !outcome.ok) return outcome.problem
    }
    const outcome = drafts.length > 0 && (await saveRules(agentId, drafts))
    return outcome && !outcome.ok ? outcome.problem : undefined
  }

  async function choose(id: ChoiceId): Promise<boolean> {
    setBusy(true)
    const problem = await store(id)
    setBusy(false)
    if (problem) {
      showProblem(problem)
      return false
    }
    declineOffer(offerKey)
    haptic("done")
    showToast({ text: t("rules.choice.saved", { name, choice: t(`rules.choice.${id}`) }) })
    return true
  }

  const available = useIsOwner() && !!book && choices.length > 0
  return {
    available,
    current: current.id,
    /** The owner has yet to say anything about this agent's rules. */
    unmade: available && !answered && book.rules.length === 0,
    /** It has allow rules beside those of the choice. */
    hasOthers: !!book?.rules.some((r) => r.effect === "allow" && !current.ruleIds.includes(r.id)),
    busy,
    choose,
  }
}
