import { z } from "zod"
import { dayCountQuerySchema } from "./agents"
import type { ApprovalRequest } from "./requests"
import type { NamedRules } from "./rules"
import type { TranscriptStep } from "./steps"
import type { Undone } from "./undone"

export const digestQuerySchema = dayCountQuerySchema.pick({ utcOffset: true }).extend({
  cursor: z.coerce.number().int().min(0).max(8.64e15).optional(),
})

/** `undone` is as of now, however long after the task that happened. */
export type DigestEnding = TranscriptStep & { undone?: Undone }

/** What one agent did on one day. Each list is newest first. */
export interface AgentDay {
  agentId: string
  /** Each task's last ending, without the list of its changes. */
  endings: DigestEnding[]
  /** The allowed purchases, then the messages and sends, without previews. */
  sent: ApprovalRequest[]
  /** A list was cut. The agent's own history has the rest. */
  more: boolean
  /** How many requests each rule approved, the most first. */
  approvals: { rule: NamedRules[number]; count: number }[]
}

export interface DigestDay {
  /** YYYY-MM-DD in the caller's time zone. */
  day: string
  agents: AgentDay[]
}
