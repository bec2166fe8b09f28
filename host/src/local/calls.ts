// What the CLI and the daemon say to each other, one JSON value a line. Types only.
import type {
  Money,
  Action,
  AgentReport,
  AgentStatus,
  DisplayContent,
  Logins,
  SandboxReport,
  Schedule,
  ScheduleDraft,
  TaskFacts,
  TaskResult,
  UndoReport,
  UndoScope,
} from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import type { UnreadInstruction } from "../driver/driver"
import type { LinkState } from "../link/link-state"
import type { SecretsChange } from "../web/change-secrets"

export interface AgentSummary extends Pick<
  AgentReport,
  "id" | "kind" | "folder" | "activity" | "result"
> {
  name: string
  status: AgentStatus
  pendingCount: number
  /** Null for a script agent. */
  definition: AgentDefinition | null
}

export interface DaemonStatus {
  pid: number
  link: LinkState
  /** Why the link is down. */
  linkProblem: string | null
  /** Why the link keeps anything from being approved. */
  blocked: string | null
  relayUrl: string | null
  email: string | null
  hostName: string | null
  /** Stored here, and not yet acknowledged by the relay. */
  unsentEvents: number
  /** Why the store cannot be written, such as a full disk. */
  storeProblem: string | null
  /** Absent from a daemon of the first release. */
  sandbox?: SandboxReport
  agents: AgentSummary[]
}

/** The calling process, so that the daemon can tell whether it belongs to a run. */
export interface Caller {
  pid: number
  tags: number[]
}

type Named = { caller: Caller; name: string }
type InRun = { credential: string }

export interface OwnerCalls {
  status(input: object): DaemonStatus
  link(input: object): LinkState
  /** Answers once the daemon has taken up the stored pairing. */
  paired(input: object): void
  /** Fails for a process of a run. */
  checkCaller(input: { caller: Caller }): void
  /** What the daemon finds well about an agent. Fails with what it cannot reach. */
  checkAgent(input: Named): string
  define(input: Named & { definition: AgentDefinition }): AgentSummary
  purchaseLimit(input: Named & { limit: Money | null }): void
  remove(input: Named): void
  start(input: Named & { task?: string }): AgentSummary
  /** Answers when the task that this connection started has ended. */
  result(input: object): { result: TaskResult | "stopped"; activity: string; facts?: TaskFacts }
  /** Its `after` is an agent's name. */
  "schedule.add"(input: Named & { draft: ScheduleDraft }): Schedule
  "schedule.resume"(input: Named): void
  "secrets.change"(input: Named & { change: SecretsChange }): Logins
  "schedule.remove"(input: Named & { id: string }): void
  /** Of the agent's latest run. */
  "undo.preview"(input: Named & { task?: boolean }): {
    scope: UndoScope
    folder: string
    report: UndoReport
  }
  undo(input: Named & { scope: UndoScope }): UndoReport
  /** A null name stops all. Answers with those it stopped, and those whose schedules wait. */
  stop(input: { caller: Caller; name: string | null }): { stopped: string[]; paused: string[] }
}

/** Its `instructions` are claimed; `script.read` confirms them. A denial has some if it has a note. */
export type ScriptAnswer = { instructions: UnreadInstruction[] } & (
  { outcome: "allowed" | "returned" } | { outcome: "denied"; reason: string }
)

export interface ScriptCalls {
  /** The run lasts as long as this connection. */
  "script.start"(input: Named & { folder: string; command: string }): {
    credential: string
    tag: number
    keyVariables: string[]
  }
  "script.spawned"(input: InRun & { pid: number }): void
  /** Answers when the daemon is ready for more. */
  "script.output"(input: InRun & { texts: string[] }): void
  "script.exited"(input: InRun & { activity: string; status: number }): void
  /** Answers when the run has ended, with how. */
  "script.ended"(input: InRun): string

  /** Closing the connection withdraws the request. */
  "script.ask"(input: InRun & { action: Action }): ScriptAnswer
  "script.show"(input: InRun & { display?: string; content: DisplayContent }): ScriptAnswer
  "script.handOff"(input: InRun & { agent: string; message: string; files: string[] }): ScriptAnswer
  "script.inbox"(input: InRun & { wait: boolean }): UnreadInstruction[]
  /** What this connection claimed has been printed. Closing without it leaves them unread. */
  "script.read"(input: InRun): void
}

export type Calls = OwnerCalls & ScriptCalls
export type InputOf<Name extends keyof Calls> = Parameters<Calls[Name]>[0]
export type OutputOf<Name extends keyof Calls> = ReturnType<Calls[Name]>

export type Handlers<Set> = {
  [Name in keyof Set & keyof Calls]: (
    input: InputOf<Name>,
  ) => OutputOf<Name> | Promise<OutputOf<Name>>
}

export interface CallMessage {
  id: number
  name: keyof Calls
  input: never
}

export interface AnswerMessage {
  id: number
  output?: unknown
  error?: string
}
