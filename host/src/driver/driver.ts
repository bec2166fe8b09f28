import type { ChildProcessWithoutNullStreams } from "node:child_process"
import type {
  Action,
  DeviceRef,
  Clock,
  Display,
  DisplayContent,
  Effect,
  Login,
  Scene,
  TaskResult,
  TranscriptStep,
  Usage,
} from "@reins/protocol"
import type { HandOffs } from "./hand-offs"
import type { Secrets } from "../secrets/secrets"
import type { Work, WorkResult } from "./work"

/** One run of one agent, of any kind. */
export interface AgentDriver {
  /** Begins the run. With no task it only reads what is unread, or goes idle. Must not throw. */
  start(task: string | undefined): void
  /**
   * An instruction is now unread. An idle agent begins a turn; a busy one reads it before its next
   * action. With `interrupt` the gate has already withdrawn any pending request, and the driver
   * cancels its model call or command now.
   */
  instruct(options: { interrupt: boolean }): void
  /** Cancels its work. The daemon ends every spawned process whether or not this resolves. */
  stop(): Promise<void>
}

export type GateAnswer =
  /**
   * With work, that has been done and recorded. Without, do exactly what was previewed, then report
   * the output under `callId`. `addresses` are the DNS answers that a network call was judged on.
   */
  | { outcome: "allowed"; callId: string; addresses: string[]; result?: WorkResult }
  /**
   * Denied, expired, withdrawn or stopped. `reason` is for the model. A note from the owner is
   * already unread, behind any earlier instruction.
   * With `pause`, the third denial in a row, the turn ends and waits for an instruction.
   */
  | { outcome: "denied"; callId: string; reason: string; pause: boolean }
  /** Not run, because an instruction is unread. */
  | { outcome: "returned"; callId: string }

/** What the rules would say of a network call now. It approves nothing. */
export interface Foresight {
  readonly verdict: Effect
  /** If it came with something already allowed, such as the page that makes it. */
  readonly alongside: Effect
  readonly pays: boolean
  /** An ask or Never rule hits it. */
  readonly isRestricted: boolean
}

export interface UnreadInstruction {
  id: string
  text: string
  /** `note`: the owner's words on a denial. `notice`: Reins' own, not the owner's. */
  kind?: "note" | "notice"
  /** Where its attachments landed, as absolute paths. */
  files?: string[]
  /** The agent's question that it answers. */
  question?: string
  device?: DeviceRef
}

/** `paused`: it gave up for now, and stands in Inbox as a failed one does. */
export type TaskEnd = Exclude<TaskResult, "unfinished"> | "paused"

/** Instructions on their way into the model. They cannot be taken back, and still hold the gate. */
export interface InstructionClaim {
  instructions: UnreadInstruction[]
  /** They entered the model's input. Stores `memory`, receipts and steps in one write. */
  confirm(memory?: unknown): void
  /** They did not, and are unread again. Does nothing after `confirm`. */
  release(): void
}

export interface SpawnedProcess {
  child: ChildProcessWithoutNullStreams
  /** Ends it and everything it started, detached or not. */
  killTree(): Promise<void>
}

export type NewStep = Pick<
  TranscriptStep,
  "text" | "callId" | "failed" | "changes" | "irreversible" | "ms" | "stopped"
> & {
  kind: "thought" | "tool_call" | "output"
  /** It reports a call that failed before it came to the gate, and so has no card. */
  refusedCall?: boolean
}

/** `cachedTokens` are among the input. Without a `cost`, the owner's prices give one. */
export type Spent = Usage & { cachedTokens?: number }

/** The task at hand, and what lasts from one task to the next. */
export interface TaskContext {
  readonly id: string
  /** A schedule began it, so it starts from `recap` and not from the earlier conversation. */
  readonly bySchedule: boolean
  /** The owner stopped the task before it. */
  readonly followsStop: boolean
  /** It has acted, nothing was refused, and Reins is sure that no file has changed. */
  hasChangedNothing(): Promise<boolean>
  spend(spent: Spent): void
  /** Says which limit has been reached. The task then pauses, until the owner writes to it. */
  overLimit(): string | undefined
  /** The owner's earlier words, in at most `room` characters, and a line for each recent task. */
  recap(room: number): string
  /** For a conversation that was stored before Reins kept the owner's words by themselves. */
  rememberWords(texts: string[]): void
  notes(): string
  /** Throws a `Refusal` past the limit. */
  saveNotes(notes: string): void
}

/** All that the daemon lends a run. After the run ends its writes are ignored and its gate denies. */
export interface RunContext {
  readonly agentName: string
  readonly task: TaskContext
  readonly scene: Omit<Scene, "facts"> & { stateFolder: string }
  readonly clock: Clock
  readonly secrets: Secrets
  /** The owner has given it `send_mail`. */
  readonly hasMail: boolean
  /** A private folder for this agent's own files, inside the state folder. */
  readonly privateFolder: string
  /** The value of the definition's `keyVariable` in the daemon's environment. */
  readonly modelKey?: string
  /** From the daemon's environment, so that a definition can name a secret without storing it. */
  variable(name: string): string | undefined

  /**
   * Writes the tool call and decision steps itself. Aborting `signal` withdraws the request.
   * Rejects with a `Refusal` for an action past a limit.
   */
  gate(action: Action, signal?: AbortSignal, work?: Work): Promise<GateAnswer>
  foresee(action: Action): Foresight
  /** Where an absolute path really is, with every link followed and `/tmp` read as scratch. */
  locate(path: string): { path: string; inScratch: boolean }

  /** Strips terminal escapes and cuts at the limit. */
  step(step: NewStep): void
  /** The model's text so far, or a call's output so far. Throttled here, so call it on every chunk. */
  draft(text: string, callId?: string): void
  /**
   * Puts a question in Inbox and the transcript, and returns the id of that call. The answer comes
   * as an instruction. Throws a `Refusal` for a question past a limit.
   */
  askOwner(question: string, choices?: string[], login?: Login): string
  /** Brings a silent command to the owner's attention. Call the result once it prints or ends. */
  markSilent(cause: string): () => void

  hasUnread(): boolean
  /** Everything unread and unclaimed, in order. */
  claimInstructions(): InstructionClaim

  /** The agent's memory, any JSON value, kept over runs and restarts. */
  loadMemory(): unknown
  saveMemory(memory: unknown): void

  working(activity: string): void
  /** It waits with no task to report on. Unread instructions stay so, and hold the gate. */
  idle(activity: string): void
  /**
   * The task is over: writes `text` as the output that carries the result, and goes idle. `done`
   * is only a claim: it may be read as `needs_you` or `unfinished`. The status line is `activity`, or else `text`.
   */
  endTask(end: TaskEnd, text: string, activity?: string): void
  /** The run cannot go on. Leaves a failed step with the cause, and ends it. */
  crashed(cause: string): void

  /**
   * Starts a process that Stop will end. Its environment is the daemon's without model keys or
   * Reins' credentials, plus `env`. `keepModelKeys` is for an outside agent's own program, and
   * `realPipes` is as `spawnOnPipes`.
   */
  spawn(
    command: string,
    args: string[],
    options?: {
      cwd?: string
      env?: Record<string, string>
      keepModelKeys?: boolean
      realPipes?: boolean
    },
  ): SpawnedProcess

  readonly handOffs: HandOffs
  displays(): Promise<Display[]>
  /** Does not pass the gate by itself. */
  sendToDisplay(displayId: string, content: DisplayContent): Promise<void>
}
