import type { Agent, Rule, RuleDraft } from "@reins/protocol"
import { t } from "@/i18n"
import { deleteRule, restoreRule, saveRules, useRules } from "@/models"
import { haptic } from "@/services/haptics"
import { askToConfirm } from "../Confirmation"
import { isToastOpen, showProblem, showToast, type Toast } from "../Toast"
import { breadthOf, lineOf, ruleName } from "./ruleText"

/** True at once, unless one of the rules lets the agent run anything, leave the sandbox or spend. */
export async function confirmBreadth(drafts: RuleDraft[], name: string): Promise<boolean> {
  const breadth = breadthOf(drafts)
  if (!breadth) return true
  const { kind, draft: widest } = breadth
  haptic("warning")
  return askToConfirm({
    title: t(`rules.${kind}.title`, { name }),
    message: t(`rules.${kind}.message`, { name, pattern: lineOf(widest.pattern) }),
    action: t(`rules.${kind}.confirm`),
    danger: true,
  })
}

export async function undoDelete(ruleId: string): Promise<void> {
  const outcome = await restoreRule(ruleId)
  if (!outcome.ok) showProblem(outcome.problem, () => void undoDelete(ruleId))
}

let lastUndo: { toast: Toast; ruleIds: string[] } | undefined

/** Deletes in a row share one Undo, which brings all of them back. */
function offerUndo(rule: Rule): void {
  const open = lastUndo && isToastOpen(lastUndo.toast) ? lastUndo : undefined
  const ruleIds = [...(open?.ruleIds ?? []), rule.id]
  const toast = {
    text: open
      ? t("rules.deletedMany", { count: ruleIds.length })
      : t("rules.deleted", { pattern: ruleName(rule) }),
    action: { label: t("common.undo"), onPress: () => void Promise.all(ruleIds.map(undoDelete)) },
  }
  lastUndo = { toast, ruleIds }
  haptic("done")
  showToast(toast, open?.toast)
}

export async function deleteWithUndo(rule: Rule): Promise<boolean> {
  const outcome = await deleteRule(rule)
  if (outcome.ok) offerUndo(rule)
  else showProblem(outcome.problem, () => void deleteWithUndo(rule))
  return outcome.ok
}

export async function deleteAll(rules: Rule[]): Promise<void> {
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
    text:
      added.length > 0
        ? t("rules.added", { name, count: added.length })
        : t("rules.hadAll", { name }),
    action: added.length > 0 ? undo : undefined,
  })
}
