import type { RuleDraft, Scene } from "@reins/protocol"
import { shortenHome, tidyScene } from "../places/paths"

const READERS = "ls cat head tail grep rg find wc du stat file sort uniq cut diff pwd".split(" ")

/** "Look around": programs that only read, kept to the agent's folder. */
export function starterRules(scene: Scene): RuleDraft[] {
  const { home, folder } = tidyScene(scene)
  return READERS.map((program) => ({
    actionType: "shell_command",
    pattern: `${program} *`,
    within: [shortenHome(folder, home)],
  }))
}
