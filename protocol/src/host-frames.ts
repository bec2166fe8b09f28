import { z } from "zod"
import { agentReportSchema } from "./agents"
import { countSchema, idSchema, timeSchema } from "./fields"
import { unreadCauseSchema } from "./messages"
import { pingSchema, type ErrorFrame, type PongFrame } from "./phone-frames"
import { approvalRequestSchema, closeCauseSchema, type RequestOutcome } from "./requests"
import type { Rule } from "./rules"
import { stepDraftSchema, stepSchema } from "./steps"

/** The event's place in the host's outbox. The relay acknowledges by it. */
const numbered = z.object({ n: countSchema })

/**
 * What happened on a host. Each is resent until acknowledged, so applying one twice changes
 * nothing. An agent's first report comes before anything else about it.
 */
export const hostEventSchema = z.discriminatedUnion("type", [
  numbered.extend({ type: z.literal("agent"), agent: agentReportSchema }),
  /** Its definition was removed on the computer. The relay archives it, history kept. */
  numbered.extend({ type: z.literal("agent.retired"), agentId: idSchema }),
  numbered.extend({ type: z.literal("step"), step: stepSchema }),
  /** Pending, or already answered by rules, whose hits count when it is first stored. */
  numbered.extend({ type: z.literal("request"), request: approvalRequestSchema }),
  /** The host no longer waits. This overrides an allow that never reached it. */
  numbered.extend({
    type: z.literal("request.closed"),
    requestId: idSchema,
    cause: closeCauseSchema,
  }),
  /** Newer rules answer a pending request. The host acts only on the relay's `decision`. */
  numbered.extend({
    type: z.literal("request.covered"),
    requestId: idSchema,
    allow: z.boolean(),
    ruleIds: z.array(idSchema).min(1),
  }),
  numbered.extend({
    type: z.literal("message.receipt"),
    messageId: idSchema,
    ackAt: timeSchema,
    readAt: timeSchema.nullable(),
    unreadCause: unreadCauseSchema.nullable(),
  }),
  numbered.extend({ type: z.literal("rules.applied"), agentId: idSchema, version: countSchema }),
  /** The run it was meant for has ended, or had already. */
  numbered.extend({ type: z.literal("stop.done"), agentId: idSchema, stopId: idSchema }),
])
export type HostEvent = z.infer<typeof hostEventSchema>

export const fromHostSchema = z.discriminatedUnion("type", [
  /** First on the socket. Events follow only after the `welcome`. */
  z.object({
    type: z.literal("hello"),
    /** The rules version held, for every agent the host knows. */
    rulesVersions: z.record(idSchema, countSchema),
    /** The requests it still waits on. */
    pendingIds: z.array(idSchema),
  }),
  ...hostEventSchema.options,
  stepDraftSchema,
  pingSchema,
])
export type FromHost = z.infer<typeof fromHostSchema>

/** With `replace`, `put` is the whole set. Otherwise it follows `version - 1`. */
export interface RulesUpdate {
  agentId: string
  version: number
  replace: boolean
  put: Rule[]
  removed: string[]
}

export interface Instruction {
  id: string
  agentId: string
  text: string
  interrupt: boolean
  /** Past this the owner has been told it failed, so the host drops it. */
  deliverBy: string
}

export type HostOrder =
  | ({ type: "rules" } & RulesUpdate)
  /** Any rule saved with it comes just before, in the same socket message. */
  | ({ type: "decision"; requestId: string } & RequestOutcome)
  | { type: "instruction"; instruction: Instruction }
  | { type: "instruction.interrupt"; agentId: string; id: string }
  | { type: "instruction.takeBack"; agentId: string; id: string }
  | { type: "stop"; agentId: string; stopId: string; runId: string | null; at: string }
  /** Never kept for later. The run's `startedAt` is `at`; the host drops it after 15 s. */
  | { type: "start"; agentId: string; task: string; at: string }
  /** The owner deleted the agent: stop it, and erase its definition, rules and memory. */
  | { type: "forget"; agentId: string }

export type ToHost =
  /** `orders` holds all that the host missed. It applies them before it approves anything more. */
  | { type: "welcome"; now: string; lastSeqs: Record<string, number>; orders: HostOrder[] }
  /** Every event up to `through` is stored, or was refused for good. */
  | { type: "ack"; through: number }
  | HostOrder
  | PongFrame
  | ErrorFrame
