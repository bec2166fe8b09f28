import type {
  Action,
  ActionType,
  ApprovalRequest,
  Effect,
  Rule,
  RuleDraft,
  Scene,
} from "@reins/protocol"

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

export type RiskKind =
  | "deletes"
  | "spends_money"
  | "runs_as_root"
  | "touches_guarded"
  | "writes_outside"
  | "sends_data"
  | "runs_unseen_code"
  | "unreadable"

export interface Risk {
  kind: RiskKind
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

export type EntryKind = "file" | "folder" | "link"

/** What the host knows of its disk and DNS. Paths are absolute, without `.` or `..`. Never throws. */
export interface HostProbe {
  /**
   * The path with every symbolic link followed, a dangling one too. The part that does not exist
   * yet is kept as written.
   */
  realPath(path: string): string
  /** What is there, following links; null for nothing. */
  kindOf(path: string): "file" | "folder" | null
  /** A hash of a file's content, at most 128 characters; null when it cannot be read. */
  hashOf(path: string): string | null
  /** A folder's entries, links not followed; empty when it cannot be read. */
  list(folder: string): { name: string; kind: EntryKind }[]
  /** Whether a name from `hostNamesOf` resolves to an address for which `isPrivateAddress` holds. */
  resolvesPrivately(name: string): boolean
}

/** With no probe, `facts` are replayed if present; otherwise paths are judged as text. */
export type SceneNow = Scene & { now: number; probe?: HostProbe }

/** A request from an agent's history. */
export type PastRequest = JudgedAction &
  Pick<ApprovalRequest, "id" | "scene" | "status"> &
  Partial<Pick<ApprovalRequest, "decidedBy" | "closeCause">>

export interface DryRun<Request extends PastRequest = PastRequest> {
  /** The past requests that the drafts would have answered, and today's rules would not. */
  covered: Request[]
  /** Those of them that the owner denied, each with an ask rule that keeps it a question. */
  denied: { request: Request; exception: RuleDraft }[]
}

export interface Suggestion {
  agentId: string | undefined
  draft: RuleDraft
  /** The requests of this kind that the owner allowed. */
  requestIds: string[]
}
