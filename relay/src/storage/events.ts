import type { REVOKED } from "@reins/protocol"

export type RevokeReason = (typeof REVOKED)[keyof typeof REVOKED]

/** What one account's sockets are told, on every relay. Frames travel as finished JSON. */
export type LiveEvent =
  | { type: "owners"; frame: string; requestId?: string }
  | { type: "host"; hostId: string; frame: string }
  | { type: "display"; displayId: string; frame: string; showsAgents: boolean }
  /** `frames` holds, comma-separated, every step after `after` up to `through`. */
  | { type: "steps"; agentId: string; after: number; through: number; frames: string }
  | { type: "draft"; agentId: string; frame: string }
  | { type: "agents.changed" }
  /** The socket that now stands for a host or display, if any. */
  | { type: "linked"; subjectId: string; link: string | null }
  | { type: "revoked"; tokenHash: string; reason?: RevokeReason }
  | { type: "looking"; link: string; deviceId: string; looking: boolean }
