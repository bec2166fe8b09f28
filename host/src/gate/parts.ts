import type { Source, TranscriptStep } from "@reins/protocol"
import type { RunContext } from "../driver/driver"
import type { HostClock } from "../link/host-clock"
import type { RelayLink } from "../link/relay-link"
import type { Journal } from "../store/journal"
import type { Roster } from "../store/roster"
import type { RuleBook } from "./rule-book"

/** What the gate uses of the daemon. */
export interface GateServices {
  clock: HostClock
  journal: Journal
  roster: Roster
  rules: RuleBook
  link: Pick<RelayLink, "refresh" | "catchingUp">
}

export type GateStep = Omit<
  TranscriptStep,
  "id" | "seq" | "agentId" | "runId" | "taskId" | "at" | "truncated"
>

/** What the gate uses of its run. */
export interface GatedRun {
  readonly id: string
  readonly agentId: string
  readonly taskId: string
  readonly scene: RunContext["scene"]
  /** Null for a script. */
  readonly definition: object | null
  readonly setBy: Source[] | undefined
  readonly live: boolean
  readonly ended: Promise<unknown>
  readonly context: Pick<RunContext, "secrets" | "working">
  readonly tasks: { isOutdated: boolean }
  readonly inbox: {
    readonly hasUnread: boolean
    on(event: "read" | "unread", listener: () => void): unknown
  }
  readonly transcript: { writer(step: GateStep): () => void }
}
