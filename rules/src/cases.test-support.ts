import type { ActionType, Effect, Scene } from "@reins/protocol"
import { expect, test } from "vitest"
import {
  RuleIndex,
  review,
  ruleKey,
  supersedingRuleId,
  type JudgedAction,
  type RuleLike,
  type SceneNow,
} from "./index"

export const SCENE: SceneNow = { home: "/home/ada", folder: "/home/ada/house", now: 0 }

const TYPES: Record<string, ActionType> = {
  write: "file_write",
  delete: "file_delete",
  call: "network_call",
  buy: "purchase",
  send: "message_send",
  tool: "other",
}

function typed(text: string): [ActionType, string] {
  const [, name = "", rest = ""] = /^(\w+): (.*)$/s.exec(text) ?? []
  const actionType = TYPES[name]
  return actionType ? [actionType, rest] : ["shell_command", text]
}

/**
 * `git *`, `write: lists/*`, `(ask) git push *`, `(deny) call: shop.example`, `mv * (within a b)`,
 * `(trial) * (within .)`, `(unconfined) make *`.
 */
export function ruleOf(text: string | RuleLike): RuleLike {
  if (typeof text !== "string") return text
  const [, kind, body = "", within] =
    /^(?:\((ask|deny|trial|unconfined)\) )?(.*?)(?: \(within (.*)\))?$/s.exec(text) ?? []
  const [actionType, pattern] = typed(body)
  return {
    id: text,
    actionType,
    pattern,
    effect: kind === "ask" || kind === "deny" ? kind : undefined,
    trial: kind === "trial" || undefined,
    unconfined: kind === "unconfined" || undefined,
    within: within?.split(" "),
  }
}

export function actionOf(text: string | JudgedAction): JudgedAction {
  if (typeof text !== "string") return text
  const [actionType, target] = typed(text)
  return { actionType, target }
}

export function reviewOf(
  rules: (string | RuleLike)[],
  action: string | JudgedAction,
  setting = SCENE,
) {
  return review(new RuleIndex(rules.map(ruleOf)), actionOf(action), setting)
}

/** One request a line; `⏎` stands for a newline inside one. */
export function linesOf(text = ""): string[] {
  const lines = text
    .split("\n")
    .map((line) => line.trim().replaceAll("⏎", "\n").replaceAll("´", "`"))
  return lines.filter((line) => line !== "").map((line) => line.replaceAll("§", "$"))
}

type Outcome = Effect | "delete"

/**
 * Tests requests under one set of rules. In the lists `§` stands for `$` and `´` for a backtick,
 * which a template literal would take for its own. The labels are model-labelled.
 */
export function under(
  rules: (string | RuleLike)[],
  cases: Partial<Record<Outcome, string>>,
  setting = () => SCENE,
): void {
  for (const [outcome, lines] of Object.entries(cases)) {
    test.each(linesOf(lines))(`${outcome}: %j`, (request) => {
      const { verdict, actionType, reason, proposals } = reviewOf(rules, request, setting())
      const deletes = verdict === "ask" && actionType === "file_delete"
      expect(deletes && outcome === "delete" ? "delete" : verdict, reason).toBe(outcome)
      if (proposals.length === 0) return
      const saved = [...rules, ...proposals.map(({ draft }) => draft)]
      expect(reviewOf(saved, request, setting()).verdict).toBe("allow")
    })
  }
}

/** For each active rule that adds nothing, the rule that makes it redundant. */
export function redundantRules(
  rules: readonly RuleLike[],
  scene: Scene,
  now: number,
): Map<string, string> {
  const index = new RuleIndex(rules)
  const redundant = new Map<string, string>()
  for (const rule of rules) {
    const id = rule.id ?? ruleKey(rule)
    const by = supersedingRuleId(index, id, scene, now)
    if (by !== undefined) redundant.set(id, by)
  }
  return redundant
}
