import type { RuleDraft, Scene } from "@reins/protocol"
import { BELOW, NAME } from "../patterns/marks"
import { shortenHome, tidyScene } from "../places/paths"
import { writeDraft } from "./write-proposals"

/** Ask about everything; look freely, ask before changes; work here, ask before deletes. */
export type ChoiceId = "ask" | "look" | "work"

interface FolderChoice {
  id: ChoiceId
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
