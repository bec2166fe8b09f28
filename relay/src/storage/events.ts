import type { DeviceAccess, DeviceRef, ErrorBody, REVOKED, SIGNED_OUT } from "@reins/protocol"

export type RevokeReason = (typeof REVOKED)[keyof typeof REVOKED] | keyof typeof SIGNED_OUT

/** Sent to the socket `link`, from a caller that waits on the relay `relayId`. */
interface Inquiry {
  id: string
  link: string
  relayId: string
}

/** Which limited devices hear a frame too: all, or those with this agent, or an agent on this host. */
export type Audience = "all" | { agentId: string } | { hostId: string }

/** What one account's sockets are told, on every relay. Frames travel as finished JSON. */
export type LiveEvent =
  | { type: "owners"; frame: string; requestId?: string; audience?: Audience }
  | { type: "host"; hostId: string; frame: string }
  | { type: "display"; displayId: string; frame: string; showsAgents: boolean }
  /** `frames` holds, comma-separated, every step after `after` up to `through`. */
  | { type: "steps"; agentId: string; after: number; through: number; frames: string }
  | { type: "draft"; agentId: string; frame: string }
  | { type: "agents.changed" }
  | { type: "device.renamed"; device: DeviceRef }
  | { type: "device.access"; deviceId: string; access: DeviceAccess | undefined }
  /** `frame` is the host's order. A `large` one carries a piece of a file, there or back. */
  | (Inquiry & { type: "call"; frame: string; large: boolean; deliverBy: number })
  /** Whether the daemon on that socket still answers. */
  | (Inquiry & { type: "probe" })
  | { type: "answer"; id: string; output?: unknown; error?: ErrorBody }
  /** The socket that now stands for a host or display, if any. */
  | { type: "linked"; subjectId: string; link: string | null }
  | { type: "revoked"; tokenHash: string; reason?: RevokeReason }
  | { type: "looking"; link: string; deviceId: string; looking: boolean; limited?: boolean }
