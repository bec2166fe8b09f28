import type { Effect } from "@reins/protocol"
import type { JudgedAction, SceneNow } from "../types"
import { judgeWords } from "./judge-words"
import { startJudging } from "./judging"
import type { RuleIndex } from "./rule-index"

/**
 * Judges a call that comes with something already allowed, such as what a page loads. It needs no
 * rule for its host, but ask and Never rules hold, and so does all that guards against buying.
 */
export function ridesAlong(index: RuleIndex, action: JudgedAction, scene: SceneNow): Effect {
  const judging = startJudging(index, action, scene)
  for (const need of judging.reading.needs) {
    if (need.kind === "network" && !need.atShop) need.required = false
  }
  return judgeWords(judging).verdict.verdict
}
