import type { Agent, Rule } from "@reins/protocol"
import { currentChoice, folderChoices, planChoice, ruleKey } from "@reins/rules"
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
import type { Outcome } from "@/services/api"
import { haptic } from "@/services/haptics"
import { relayClock } from "@/services/socket"
import { showProblem, showToast } from "../Toast"
import type { ChoiceId } from "./FolderChoices"
import { deleteAll, undoDelete } from "./ruleCommands"

/** An agent's choice of what to ask about, read from its rules and saved as rules. */
export function useFolderChoice({ id: agentId, name, home, folder, sandbox }: Agent) {
  const book = useRuleBook(agentId)
  const offerKey = `${agentId} choice`
  const answered = useDeclinedOffers((state) => offerKey in state.at)
  const [busy, setBusy] = useState(false)
  const { choices, current, planFor } = useMemo(() => {
    const place = { home, folder, sandbox }
    const rules = book?.rules ?? []
    return {
      choices: folderChoices(place),
      current: currentChoice(rules, place, relayClock.now()),
      planFor: (id: ChoiceId) => planChoice(id, rules, place, relayClock.now()),
    }
  }, [book, home, folder, sandbox])

  /** What the new choice lacks goes first, so that a failure never leaves more allowed. */
  async function store(id: ChoiceId): Promise<Outcome<() => Promise<void>>> {
    const { remove, add } = planFor(id)
    for (const rule of remove) {
      const outcome = await deleteRule(rule)
      if (!outcome.ok) return outcome
    }
    const saved = add.length > 0 ? await saveRules(agentId, add) : undefined
    if (saved && !saved.ok) return saved
    const undo = async () => {
      await deleteAll(saved?.data ?? [])
      for (const rule of remove) await undoDelete(rule.id)
    }
    return { ok: true, data: undo }
  }

  async function choose(id: ChoiceId): Promise<boolean> {
    setBusy(true)
    const outcome = await store(id)
    setBusy(false)
    if (!outcome.ok) {
      showProblem(outcome.problem)
      return false
    }
    declineOffer(offerKey)
    haptic("done")
    showToast({
      text: t("rules.choice.saved", { name, choice: t(`rules.choice.${id}`) }),
      action: id === current ? undefined : { label: t("common.undo"), onPress: outcome.data },
    })
    return true
  }

  const own = choices.find(({ id }) => id === current)?.drafts.map(ruleKey) ?? []
  const isBeside = (rule: Rule) => rule.effect === "allow" && !own.includes(ruleKey(rule))
  const available = useIsOwner() && !!book && choices.length > 0
  return {
    available,
    current,
    planFor,
    /** The owner has yet to say anything about this agent's rules. */
    unmade: available && !answered && book.rules.length === 0,
    /** It has allow rules beside those of the choice. */
    hasOthers: !!current && !!book?.rules.some(isBeside),
    busy,
    choose,
  }
}
