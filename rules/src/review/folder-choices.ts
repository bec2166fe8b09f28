import type { RuleDraft, Scene } from "@reins/protocol"
import { BELOW, NAME } from "../patterns/marks"
import { shortenHome, tidyScene } from "../places/paths"
import type { RuleLike } from "../types"
import { compileRule, ruleKey } from "../verdict/compile-rule"
import { writeDraft } from "./write-proposals"

interface FolderChoice {
  /** Ask about everything; look freely, ask before changes; work here, ask before deletes. */
  id: "ask" | "look" | "work"
  drafts: RuleDraft[]
}

/** A wildcard covers no code, and these are the scripts that agents write for a chore. */
const SCRIPT_ENDINGS = [".py", ".sh"]

export function trialDraft(within: string[]): RuleDraft {
  return { actionType: "shell_command", pattern: "*", trial: true, within }
}

export function workDrafts(scene: Scene): RuleDraft[] {
  const tails = [BELOW, ...SCRIPT_ENDINGS.map((ending) => `${BELOW}/${NAME}${ending}`)]
  return tails.map((tail) => writeDraft(`${scene.folder}/${tail}`, scene))
}

/** The plain choices that hold for an agent: none without a sandbox, two where it can only look. */
export function folderChoices(given: Scene): FolderChoice[] {
  const scene = tidyScene(given)
  const { sandbox, folder, home } = scene
  if (!sandbox || sandbox === "none" || folder === "/") return []
  const look = trialDraft([shortenHome(folder, home)])
  return [
    { id: "ask", drafts: [] },
    { id: "look", drafts: [look] },
    ...(sandbox === "overlay"
      ? [{ id: "work" as const, drafts: [look, ...workDrafts(scene)] }]
      : []),
  ]
}

/** The choice that an agent's lasting rules amount to, and the saved rules that belong to any. */
export function currentChoice(
  rules: readonly RuleLike[],
  given: Scene,
): { id: FolderChoice["id"]; ruleIds: string[] } {
  const scene = tidyScene(given)
  const lasting = rules
    .filter(({ trial, actionType }) => trial || actionType === "file_write")
    .map((rule) => compileRule(rule.id ?? ruleKey(rule), rule, scene))
    .filter(({ effect, endsAt }) => effect === "allow" && endsAt === Infinity)
  const trials = lasting.filter(({ rule, within }) => rule.trial && within.includes(scene.folder))
  if (trials.length === 0) return { id: "ask", ruleIds: [] }
  const shapes = workDrafts(scene).map((draft) => compileRule("", draft, scene).glob.marked)
  const writes = lasting.filter(({ rule, glob }) => !rule.trial && shapes.includes(glob.marked))
  const works =
    scene.sandbox !== "read_only" && writes.some(({ glob }) => glob.marked === shapes[0])
  return {
    id: works ? "work" : "look",
    ruleIds: [...trials, ...(works ? writes : [])].map(({ id }) => id),
  }
}
