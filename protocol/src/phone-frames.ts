import { z } from "zod"
import type { User } from "./accounts"
import type { Agent } from "./agents"
import type { DeviceAccess } from "./devices"
import type { Display, DisplayItem } from "./displays"
import type { ErrorBody } from "./errors"
import { countSchema, idSchema, timeSchema, type DeviceRef } from "./fields"
import { attachmentsSchema } from "./files"
import {
  instructionSourceSchema,
  instructionTextSchema,
  type OutboundMessage,
} from "./instructions"
import type { Host } from "./pairing"
import type { Question } from "./questions"
import { decisionSchema, type ApprovalRequest } from "./requests"
import type { Rule } from "./rules"
import type { StepDraftFrame, TranscriptStep } from "./steps"

/** Browsers cannot set a header, so they offer `["reins", "bearer.<token>"]` as subprotocols. */
export const SUBPROTOCOL = "reins"
export const BEARER_SUBPROTOCOL = "bearer."

export const pingSchema = z.object({
  type: z.literal("ping"),
  /** The sender's local time, echoed in the pong. */
  askedAt: z.number().optional(),
  /** The app is in the foreground. It lapses unless the next ping repeats it. */
  looking: z.boolean().optional(),
})

export interface PongFrame {
  type: "pong"
  now: string
  askedAt?: number
}

/** Names the request, message or agent that the refused frame was about. */
export interface ErrorFrame extends ErrorBody {
  type: "error"
  requestId?: string
  messageId?: string
  agentId?: string
}

export const fromPhoneSchema = z.discriminatedUnion("type", [
  decisionSchema.extend({ type: z.literal("decision"), requestId: idSchema }),
  z.object({
    type: z.literal("message"),
    agentId: idSchema,
    text: instructionTextSchema,
    /** Sending an id again retries that message if it failed, and never doubles it. */
    id: idSchema.optional(),
    interrupt: z.boolean().optional(),
    source: instructionSourceSchema.optional(),
    /** Starts the 15 s, so a frame held up in a stalled link is not delivered late. */
    sentAt: timeSchema.optional(),
    /** Uploaded to the computer beforehand. */
    attachments: attachmentsSchema.optional(),
  }),
  /** Interrupts for a message that is delivered and still unread. */
  z.object({ type: z.literal("message.interrupt"), id: idSchema }),
  z.object({ type: z.literal("message.takeBack"), id: idSchema }),
  /** `runId` and `at` aim a Stop that waited offline; see `stopApplies`. */
  z.object({
    type: z.literal("stop"),
    agentId: idSchema,
    runId: idSchema.nullable().optional(),
    at: timeSchema.optional(),
  }),
  z.object({ type: z.literal("resume"), agentId: idSchema, lastSeq: countSchema }),
  z.object({ type: z.literal("unfollow"), agentId: idSchema }),
  pingSchema,
])
export type FromPhone = z.infer<typeof fromPhoneSchema>

export type DashboardAgent = Pick<Agent, "id" | "name" | "status">

export type ToPhone =
  /** First on a device's socket, and again when its access changes. A `request.new` follows for each of `pendingIds`. */
  | {
      type: "snapshot"
      now: string
      user: User
      hosts: Host[]
      agents: Agent[]
      displays: Display[]
      pendingIds: string[]
      questions?: Question[]
      protocol?: number
      /** This device. */
      deviceId?: string
      /** Absent on an owner's device. */
      access?: DeviceAccess
    }
  /** Only for a request that waits for the owner. */
  | { type: "request.new"; request: ApprovalRequest }
  /** Also announces a request that rules answered at once. */
  | { type: "request.updated"; request: ApprovalRequest }
  | { type: "question.new"; question: Question }
  | { type: "question.closed"; questionId: string; agentId: string }
  /** Steps and drafts come only after `resume`. */
  | { type: "step"; step: TranscriptStep }
  | StepDraftFrame
  | { type: "agent.status"; agent: Agent }
  | { type: "agent.removed"; agentId: string }
  /** Stored by the relay, and on its way to the host. */
  | { type: "message.sending"; message: OutboundMessage }
  /** Delivered or failed; sent again when it is read, or will never be. */
  | { type: "message.ack"; message: OutboundMessage }
  /** New, edited, deleted, or with a new hit count. */
  | { type: "rules.changed"; agentId: string; put: Rule[]; removed: string[] }
  | { type: "host.updated"; host: Host }
  | { type: "host.removed"; hostId: string }
  | { type: "user.updated"; user: User }
  /** The list of devices has changed. `joined` names one that has just signed in. */
  | { type: "devices.changed"; joined?: DeviceRef }
  | { type: "display.updated"; display: Display }
  | { type: "display.removed"; displayId: string }
  /** A display's socket gets its own item, on connecting too. */
  | { type: "display.item"; displayId: string; item: DisplayItem | null }
  /** To a display that shows the agents widget. */
  | { type: "display.agents"; agents: DashboardAgent[] }
  | PongFrame
  | ErrorFrame

/** A socket message is one frame or an array of them. */
export function framesOf<Frame = unknown>(message: string): Frame[] {
  const parsed = JSON.parse(message) as Frame | Frame[]
  return Array.isArray(parsed) ? parsed : [parsed]
}
