import { z } from "zod"
import { errorBodySchema } from "./errors"
import { countSchema, deviceRefSchema, idSchema, timeSchema } from "./fields"
import { attachmentsSchema } from "./files"
import { requestOutcomeSchema } from "./requests"
import { ruleSchema } from "./rules"

/** With `replace`, `put` is the whole set. Otherwise it follows `version - 1`. */
const rulesUpdateSchema = z.object({
  agentId: idSchema,
  version: countSchema,
  replace: z.boolean(),
  /** Strict, because a field that the host dropped could be one that narrows the rule. */
  put: z.array(ruleSchema.strict()),
  removed: z.array(idSchema),
  /** The relay was restored from a backup. The host answers with `rules.kept`. */
  restored: z.boolean().optional(),
})
export type RulesUpdate = z.infer<typeof rulesUpdateSchema>

/** All of the owner's words to an agent travel as this, and get the same receipts. */
const instructionSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  text: z.string(),
  interrupt: z.boolean(),
  sentAt: timeSchema,
  /** Past this the owner has been told it failed, so the host drops it. */
  deliverBy: timeSchema,
  device: deviceRefSchema.optional(),
  attachments: attachmentsSchema.optional(),
  /** The question that it answers. */
  questionId: idSchema.optional(),
  /** The request whose denial it is the note of. That `decision` follows it. */
  requestId: idSchema.optional(),
  /** It begins a run, whose `startedAt` is `sentAt`. A repeat starts nothing. */
  starts: z.boolean().optional(),
})
export type Instruction = z.infer<typeof instructionSchema>

const aboutAgent = z.object({ agentId: idSchema })

export const hostOrderSchema = z.discriminatedUnion("type", [
  rulesUpdateSchema.extend({ type: z.literal("rules") }),
  /** Any rule saved with it comes just before, in the same socket message. */
  requestOutcomeSchema.extend({ type: z.literal("decision"), requestId: idSchema }),
  z.object({ type: z.literal("instruction"), instruction: instructionSchema }),
  aboutAgent.extend({ type: z.literal("instruction.interrupt"), id: idSchema }),
  aboutAgent.extend({ type: z.literal("instruction.takeBack"), id: idSchema }),
  /** The host holds it as unread, but it was read or closed: the host is a restored backup. */
  z.object({ type: z.literal("instruction.settled"), id: idSchema }),
  aboutAgent.extend({
    type: z.literal("stop"),
    stopId: idSchema,
    /** It is a limited device's, which may not pause them. */
    keepsSchedules: z.boolean().optional(),
    runId: idSchema.nullable(),
    at: timeSchema,
  }),
  /** The owner deleted the agent: stop it, and erase its definition, rules, memory and kept files. */
  aboutAgent.extend({ type: z.literal("forget") }),
  /** One of `COMPUTER_INPUTS`. `id` is the path's, and `agentId` is set unless that is a host's. */
  z.object({
    type: z.literal("call"),
    callId: idSchema,
    route: z.string(),
    id: idSchema,
    agentId: idSchema.optional(),
    input: z.unknown().optional(),
    device: deviceRefSchema.optional(),
    /** Past this the owner has been told it failed, so the host does not begin it. */
    deliverBy: timeSchema,
  }),
])
export type HostOrder = z.infer<typeof hostOrderSchema>

export const toHostSchema = z.discriminatedUnion("type", [
  /** `orders` holds all that the host missed. It applies them before it approves anything more. */
  z.object({
    type: z.literal("welcome"),
    now: timeSchema,
    protocol: countSchema.optional(),
    lastSeqs: z.record(idSchema, countSchema),
    orders: z.array(hostOrderSchema),
  }),
  /** Every event up to `through` is stored, or was refused for good. */
  z.object({ type: z.literal("ack"), through: countSchema }),
  z.object({ type: z.literal("pong"), now: timeSchema, askedAt: z.number().optional() }),
  errorBodySchema.extend({ type: z.literal("error"), requestId: idSchema.optional() }),
  ...hostOrderSchema.options,
])
export type ToHost = z.infer<typeof toHostSchema>
