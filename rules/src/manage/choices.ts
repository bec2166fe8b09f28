import type { RuleDraft, Scene } from "@reins/protocol"
import { tidyScene } from "../places/paths"
import { folderChoices, workDrafts, type ChoiceId } from "../review/folder-choices"
import type { RuleLike } from "../types"
import { compileRule, foldersOf, isRuleActive, ruleKey } from "../verdict/compile-rule"
import { mayChangeFiles } from "./drafts"

/** What it takes for a choice to hold. */
export interface ChoicePlan<Saved> {
  remove: Saved[]
  add: RuleDraft[]
}

/** Whether an allow rule approves something that this choice says is asked. */
function contradicts(rule: RuleLike, id: ChoiceId): boolean {
  if (id === "work") return false
  if (rule.actionType === "file_write") return true
  return rule.actionType === "shell_command" && (id === "ask" || mayChangeFiles(rule))
}

export function planChoice<Saved extends RuleLike>(
  id: ChoiceId,
  rules: readonly Saved[],
  given: Scene,
  now: number,
): ChoicePlan<Saved> {
  const scene = tidyScene(given)
  const allowing = rules.filter(
    (rule) => (rule.effect ?? "allow") === "allow" && isRuleActive(rule, now),
  )
  // A trial rule that opens a second folder too is kept as it is.
  const shapeOf = (rule: RuleLike) => {
    if (rule.trial) return foldersOf(rule, scene).includes(scene.folder) ? "look" : ruleKey(rule)
    return rule.actionType === "file_write" ? compileRule("", rule, scene).glob.marked : ""
  }
  const had = new Set(allowing.filter((rule) => isRuleActive(rule, Number.MAX_VALUE)).map(shapeOf))
  const drafts = folderChoices(scene).find((choice) => choice.id === id)?.drafts ?? []
  return {
    remove: allowing.filter((rule) => contradicts(rule, id)),
    add: drafts.filter((draft) => !had.has(shapeOf(draft))),
  }
}

/** The choice that is true of an agent's rules; undefined where they amount to none. */
export function currentChoice(
  rules: readonly RuleLike[],
  scene: Scene,
  now: number,
): ChoiceId | undefined {
  const holds = (id: ChoiceId) => {
    const { remove, add } = planChoice(id, rules, scene, now)
    // It works in its folder even if the owner has taken away the rules for scripts.
    const forScripts = workDrafts(tidyScene(scene)).slice(1).map(ruleKey)
    return remove.length === 0 && add.every((draft) => forScripts.includes(ruleKey(draft)))
  }
  return folderChoices(scene)
    .map(({ id }) => id)
    .findLast(holds)
}
