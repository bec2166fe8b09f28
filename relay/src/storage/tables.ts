import type { ActionType, RequestStatus, StepKind } from "@reins/protocol"
import type { Generated } from "kysely"
import type { AccountTables } from "./account-tables"
import type { Flag, Presence } from "./columns"
import type { RevokeReason } from "./events"

export interface Tables extends AccountTables {
  hosts: Presence & {
    id: string
    userId: string
    machineId: string
    name: string
    os: "mac" | "linux"
    paired: Flag
    pairedAt: number
    lastSeenAt: number
    /** These three are from its latest `hello`. */
    protocol: number | null
    instanceId: string | null
    sandbox: string | null
  }
  agents: {
    key: Generated<number>
    userId: string
    hostId: string
    id: string
    /** The host's latest AgentReport. */
    report: string
    name: string | null
    archived: Flag
    retired: Flag
    /** A deleted agent leaves this row, emptied, so that its host is told to forget it. */
    deleted: Flag
    pendingCount: number
    askedCount: number
    automaticCount: number
    lastSeq: number
    sendCount: number
    rulesVersion: number
    hostRulesVersion: number
    /** Set until the host confirms the Stop. */
    stopId: string | null
    stopAt: number | null
    /** Only limited devices have asked for that Stop. */
    stopKeepsSchedules: Flag | null
    /** Outlasts the Stop, so that this run's late requests are denied too. */
    stoppedRunId: string | null
    questionCount: number
    /** The time of the `attention` that the owner took out of Inbox. */
    dismissedAttention: string | null
    /** The highest version that can have reached the host. A host that holds more shows a restore. */
    sentRulesVersion: number
    /** Set from a restore until the host has sent back its Never and ask rules. */
    awaitsKeptRules: Flag
  }
  steps: { agentKey: number; seq: number; kind: StepKind; body: string }
  /** The step that last ended each task. */
  endings: { agentKey: number; taskId: string; seq: number; at: number }
  requests: {
    key: Generated<number>
    userId: string
    id: string
    agentKey: number
    runId: string
    actionType: ActionType
    status: RequestStatus
    automatic: Flag
    createdAt: number
    expiresAt: number
    outcome: string
    body: string
    preview: string
    missed: Flag
    revision: number
  }
  rules: {
    key: Generated<number>
    id: string
    userId: string
    agentKey: number
    /** Equal for the same rule. Empty until the first edit after an upgrade from format 1. */
    identity: string
    expiresAt: number | null
    createdAt: number
    hitCount: number
    lastHitAt: number | null
    version: number
    deleted: Flag
    /** When a deleted or expired rule goes for good. */
    purgeAt: number | null
    body: string
  }
  ruleHits: { agentKey: number; ruleId: string; requestKey: number }
  instructions: {
    userId: string
    id: string
    agentKey: number
    /** The place of its latest attempt among the agent's instructions. */
    position: number
    /** Set while it is on its way. */
    deliverBy: number | null
    /** Set while the host has not answered a take-back. */
    takingBack: Flag
    /** The id of the missed request that it tries again. */
    retries: string | null
    body: string
  }
  /** The open ones. */
  questions: {
    userId: string
    id: string
    agentKey: number
    createdAt: number
    /** The instruction that last set out to answer it. */
    answerId: string | null
    body: string
  }
  /** Why a token ended, for a computer or device that was offline then. It outlasts the account. */
  endedTokens: {
    hash: string
    userId: string | null
    reason: RevokeReason
    deletedAgentIds: string | null
  }
  /** A row here says that this database is a backup, not yet started on. */
  backups: { madeAt: number }
  /** What a migration has left for `conversions.ts` to do. */
  conversions: { name: "ruleIdentities" | "answeringRules" | "earlierEndings" | "narrowRules" }
  /** Agents whose history is still to be erased. */
  erasures: { agentKey: number }
}
