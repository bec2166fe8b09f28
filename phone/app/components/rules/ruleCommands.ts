import type { Agent, Rule, RuleDraft } from "@reins/protocol"
import { runsAnything } from "@reins/rules"
import { t } from "@/i18n"
import { deleteRule, restoreRule, saveRules, useRules } from "@/models"
import { askToConfirm } from "../Confirmation"
import { showProblem, showToast } from "../Toast"
import { lineOf } from "./ruleText"

/** True at once, unless one of the rules lets the agent run anything. */
export async function confirmBreadth(drafts: RuleDraft[], name: string): Promise<boolean> {
  const widest = drafts.find(runsAnything)
  if (!widest) return true
  return askToConfirm({
    title: t("rules.anything.title", { name }),
    message: t("rules.anything.message", { name, pattern: lineOf(widest.pattern) }),
    action: t("rules.anything.confirm"),
    danger: true,
  })
}

export async function undoDelete(ruleId: string): Promise<void> {
  const outcome = await restoreRule(ruleId)
  if (!outcome.ok) showProblem(outcome.problem, () => void undoDelete(ruleId))
}

export async function deleteWithUndo(rule: Rule): Promise<boolean> {
  const outcome = await deleteRule(rule)
  if (outcome.ok) {
    showToast({
      text: t("rules.deleted", { pattern: lineOf(rule.pattern) }),
      action: { label: t("common.undo"), onPress: () => void undoDelete(rule.id) },
    })
  } else showProblem(outcome.problem, () => void deleteWithUndo(rule))
  return outcome.ok
}

async function deleteAll(rules: Rule[]): Promise<void> {
  const outcomes = await Promise.all(rules.map(deleteRule))
  const failure = outcomes.find((outcome) => !outcome.ok)
  const left = rules.filter((_, place) => !outcomes[place]?.ok)
  if (failure) showProblem(failure.problem, () => void deleteAll(left))
}

/** Undo removes only what was new: a draft may have renewed a rule that the agent had. */
export async function addWithUndo({ id, name }: Agent, drafts: RuleDraft[]): Promise<void> {
  const had = new Set(useRules.getState().byAgent[id]?.map((rule) => rule.id))
  const outcome = await saveRules(id, drafts)
  if (!outcome.ok) return showProblem(outcome.problem)
  const added = outcome.data.filter((rule) => !had.has(rule.id))
  const undo = { label: t("common.undo"), onPress: () => void deleteAll(added) }
  showToast({
    text: t("rules.added", { name, count: outcome.data.length }),
    action: added.length > 0 ? undo : undefined,
  })
}
