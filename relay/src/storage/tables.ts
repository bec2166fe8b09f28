import type { ActionType, PairingTarget, RequestStatus, StepKind } from "@reins/protocol"
import type { Generated } from "kysely"

// Times are milliseconds. Free text is stored as JSON, whose escapes let both databases hold NUL
// and lone surrogates. Ids made by a host or phone are unique only within their account.

export type Flag = 0 | 1
export const flag = (on: boolean): Flag => (on ? 1 : 0)

/** The socket that makes a host or display online, and the relay that holds it. */
interface Presence {
  link: string | null
  relayId: string | null
}

export interface Tables {
  format: { version: number }
  users: {
    id: string
    email: string
    createdAt: number
    isPro: Flag
    proExpiresAt: number | null
    notifyRequests: Flag
    timeSensitive: Flag
  }
  tokens: {
    hash: string
    userId: string
    role: "owner" | "host" | "display"
    /** The user, host or display that it stands for. */
    subjectId: string
  }
  oneTimeCodes: {
    email: string
    purpose: string
    hash: string
    expiresAt: number
    tries: number
    hourEndsAt: number
    sentThisHour: number
  }
  pairingCodes: { hash: string; userId: string; target: PairingTarget; expiresAt: number }
  hosts: Presence & {
    id: string
    userId: string
    machineId: string
    name: string
    os: "mac" | "linux"
    paired: Flag
    pairedAt: number
    lastSeenAt: number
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
    /** Outlasts the Stop, so that this run's late requests are denied too. */
    stoppedRunId: string | null
  }
  steps: { agentKey: number; seq: number; kind: StepKind; body: string }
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
  }
  rules: {
    key: Generated<number>
    id: string
    userId: string
    agentKey: number
    /** Equal for the same rule. */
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
  messages: {
    userId: string
    id: string
    agentKey: number
    /** The place of its latest attempt among the agent's messages. */
    position: number
    /** Set while it is on its way. */
    deliverBy: number | null
    /** Set while the host has not answered a take-back. */
    takingBack: Flag
    body: string
  }
  displays: Presence & {
    id: string
    userId: string
    name: string
    pairedAt: number
    currentItemId: string | null
  }
  displayItems: { displayId: string; body: string; photo: string | null }
  /** Agents whose history is still to be erased. */
  erasures: { agentKey: number }
}
