import { isCommand, type Reading } from "../needs/needs"
import { NAME } from "../patterns/marks"
import { HostView } from "../places/host-view"
import { asSent, foldersAskedFor, readAction } from "../reading/read-action"
import type { JudgedAction, RuleLike, SceneNow } from "../types"
import { writeRuleFor } from "./cover"
import { withLentPlaces } from "./lent-places"
import { Lookup } from "./lookup"
import { findPurchases } from "./purchases"
import { RuleIndex } from "./rule-index"
import { scratchTest, withoutScratch } from "./scratch"

/** One request, read once, and the rules that it is judged by. */
export interface Judging {
  action: JudgedAction
  /** Without what it does in scratch. */
  reading: Reading
  host: HostView
  lookup: Lookup
  isScratch(path: string): boolean
}

function lookupFor(index: RuleIndex, agentId: string | undefined, scene: SceneNow): Lookup {
  const host = new HostView(scene)
  return new Lookup([index.tablesFor(host.scene)], agentId, scene.now, host)
}

export function startJudging(index: RuleIndex, given: JudgedAction, scene: SceneNow): Judging {
  const action = asSent(given)
  const lookup = lookupFor(index, action.agentId, scene)
  const { host } = lookup
  const whole = readAction(action, host)
  // A list of requests has no previews, so what made one a purchase may be out of sight.
  findPurchases(whole, lookup, given.actionType === "purchase")
  if (whole.unconfined) distrustWritableCode(whole, lookup)
  if (scene.sandbox !== "overlay" || whole.unconfined) {
    return { action, reading: whole, host, lookup, isScratch: () => false }
  }
  const isScratch = scratchTest(action, lookup)
  const real = withoutScratch(whole, isScratch, host.scene)
  const reading = withLentPlaces(real, foldersAskedFor(action, host), host.scene.folder)
  return { action, reading, host, lookup, isScratch }
}

export function withRules(judging: Judging, rules: RuleIndex | readonly RuleLike[]): Judging {
  const index = rules instanceof RuleIndex ? rules : new RuleIndex(rules)
  return { ...judging, lookup: judging.lookup.with(index.tablesFor(judging.host.scene)) }
}

/** Whether a tool that is given this path works in the agent's scratch, and so needs no rule. */
export function isScratch(
  index: RuleIndex,
  path: string,
  scene: SceneNow,
  folders?: string[],
): boolean {
  const action = { actionType: "file_write", target: path, folders } as const
  return startJudging(index, action, scene).reading.needs.length === 0
}

/** Where the agent may write scripts, a rule that merely names `sudo` would run any of them. */
function distrustWritableCode({ needs }: Reading, lookup: Lookup): void {
  const code = needs.filter(isCommand).filter(({ untold }) => untold === "code")
  const mayWrite = (ending: string) =>
    writeRuleFor(`${lookup.host.scene.folder}/${NAME}${ending}`, true, lookup)
  if (code.length > 0 && [".py", ".sh", ".js"].some(mayWrite)) {
    for (const need of code) need.unconfinedBy = undefined
  }
}
