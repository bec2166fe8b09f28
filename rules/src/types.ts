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

/** An action, or a stored request. */
export type JudgedAction = Pick<Action, "actionType" | "target"> &
  Partial<
    Pick<
      ApprovalRequest,
      | "agentId"
      | "moreTargets"
      | "except"
      | "method"
      | "hasBody"
      | "fields"
      | "control"
      | "amount"
      | "currency"
      | "amountFrom"
      | "cwd"
      | "unreadable"
      | "folders"
      | "unconfined"
      | "changes"
      | "trial"
      | "preview"
      | "picture"
    >
  > & { askAnyway?: string }

/** A request with the scene that the host judged it in. */
export type JudgedRequest = JudgedAction & { scene: Scene }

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
  | "rewrites"
  | "spends_money"
  | "runs_as_root"
  | "changes_access"
  | "touches_guarded"
  | "writes_outside"
  | "sends_data"
  | "runs_unseen_code"
  | "unreadable"
  | "unconfined"
  | "stops_programs"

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
  /** `file_delete` for what deletes and `purchase` for what pays, whatever it was sent as. */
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
  /** What the proposals leave to be asked next time, where that is not known yet. */
  stillAsks: string | null
  /** Why it asks, in sentences that do not merely repeat the command. */
  why: string[]
  /** It is a one-off script, so the proposals are the least of `folderChoices` that covers it. */
  offersChoice: boolean
}

/** What let a command run: a trial, rules on its words, or an Allow given before any trial. */
export type Basis = "trial" | "words" | "allowed_unseen"

export type PlainCommand =
  { kind: "move"; pairs: { from: string; to: string }[] } | { kind: "delete"; paths: string[] }

/** How a command is to run. Its paths are real ones, and no folder lies in another. */
export interface CommandPlan {
  /** What to do before any run. */
  verdict: Verdict
  way: "trial" | "words" | "ask"
  /** Try it first can be offered. */
  mayTry: boolean
  unconfined: boolean
  /** All that a trial sees. The folder that the command starts in may not be among them. */
  trialFolders: string[]
  /** Once allowed it may read only `folders`, since it runs code or its rules are kept to them. */
  seesOnlyFolders?: true
  /** The folders to hold back once it is allowed. */
  folders: string[]
  /** The keys that it names outright. */
  namedKeys: string[]
  /** Each `host` or `host:port` that it names. */
  hosts: string[]
  /** Its whole effect, where that is certain. A path may be a folder, and no target exists. */
  plain?: PlainCommand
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
  /** Whether commands run in bash 4 or later. Otherwise they are also read as bash 3.2 would. */
  bashIsModern?(): boolean
}

/** With no probe, `facts` are replayed if present; otherwise paths are judged as text. */
export type SceneNow = Scene & { now: number; probe?: HostProbe }

/** A request from an agent's history. */
export type PastRequest = JudgedRequest &
  Pick<ApprovalRequest, "id" | "status"> &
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
