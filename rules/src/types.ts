import type { Action, ActionType, Effect, Rule, RuleDraft } from "@reins/protocol"

/** A saved rule or a draft: only the action type and pattern are needed. */
export type RuleLike = Pick<Rule, "actionType" | "pattern"> & Partial<Rule>

export type JudgedAction = Pick<
  Action,
  "actionType" | "target" | "moreTargets" | "method" | "cwd" | "unreadable"
> & { agentId?: string }

/** One thing that a request will do, and what the rules say of it. */
export interface VerdictPart {
  /** The command, path, host or recipient. */
  text: string
  actionType: ActionType
  verdict: Effect
  /** Empty for a part that is free, or that no rule covers. */
  ruleIds: string[]
  reason: string
}

export interface Risk {
  kind: string
  /** A plain sentence for the owner. */
  text: string
}

export interface Proposal {
  /** The narrowest rule that will still be useful next time. */
  draft: RuleDraft
  /** From narrowest to widest, `draft` among them. */
  choices: { breadth: "exact" | "proposed" | "wider"; draft: RuleDraft }[]
}

export interface Verdict {
  verdict: Effect
  /** `file_delete` for a command that deletes, whatever it was sent as. */
  actionType: ActionType
  /** The rules that made the verdict, each once. */
  ruleIds: string[]
  reason: string
  parts: VerdictPart[]
}

/** A verdict with all that the review screen shows. */
export interface Review extends Verdict {
  risks: Risk[]
  proposals: Proposal[]
  /** Why nothing is proposed for a request that asks. */
  noProposalReason: string | null
}
