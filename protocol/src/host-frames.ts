import { z } from "zod"
import { agentReportSchema } from "./agents"
import { errorBodySchema } from "./errors"
import { countSchema, idSchema, timeSchema } from "./fields"
import { unreadCauseSchema } from "./instructions"
import { pingSchema } from "./phone-frames"
import { questionSchema } from "./questions"
import { amendmentSchema, approvalRequestSchema, closeCauseSchema } from "./requests"
import { ruleSchema } from "./rules"
import { sandboxReportSchema } from "./sandbox"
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
  /** A trial has begun or ended. Ignored once the request is answered. */
  numbered.extend({
    type: z.literal("request.amended"),
    requestId: idSchema,
    amendment: amendmentSchema,
  }),
  /** The host no longer waits. This overrides an allow that never reached it. */
  numbered.extend({
    type: z.literal("request.closed"),
    requestId: idSchema,
    cause: closeCauseSchema,
  }),
  /** The action of a missed request has since been done. */
  numbered.extend({ type: z.literal("request.madeGood"), requestId: idSchema }),
  /** Newer rules answer a pending request. The host acts only on the relay's `decision`. */
  numbered.extend({
    type: z.literal("request.covered"),
    requestId: idSchema,
    allow: z.boolean(),
    ruleIds: z.array(idSchema).min(1),
    /** The revision that the host judged. */
    revision: countSchema.optional(),
  }),
  numbered.extend({ type: z.literal("question"), question: questionSchema }),
  /** Its answer was delivered, or its run was stopped. */
  numbered.extend({ type: z.literal("question.closed"), questionId: idSchema }),
  numbered.extend({
    type: z.literal("message.receipt"),
    messageId: idSchema,
    ackAt: timeSchema,
    readAt: timeSchema.nullable(),
    unreadCause: unreadCauseSchema.nullable(),
  }),
  numbered.extend({ type: z.literal("rules.applied"), agentId: idSchema, version: countSchema }),
  /** The content that a rule's scripts had on its first arrival. The relay keeps it with the rule. */
  numbered.extend({
    type: z.literal("rule.pinned"),
    agentId: idSchema,
    ruleId: idSchema,
    version: countSchema,
    scriptPins: ruleSchema.shape.scriptPins.unwrap(),
  }),
  /** Answers `restored`: the Never and ask rules that the host held and the relay has lost. */
  numbered.extend({ type: z.literal("rules.kept"), agentId: idSchema, rules: z.array(ruleSchema) }),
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
    protocol: countSchema.optional(),
    /** New with each start of the daemon. A second one is refused while the first still answers. */
    instanceId: idSchema.optional(),
    sandbox: sandboxReportSchema.optional(),
    /** The instructions it holds as unread. */
    unreadIds: z.array(idSchema).optional(),
    /** The questions it holds as open. The relay closes its others. */
    questionIds: z.array(idSchema).optional(),
  }),
  ...hostEventSchema.options,
  /** Answers a `call`, with `output` or with `error`. Never resent. */
  z.object({
    type: z.literal("reply"),
    callId: idSchema,
    output: z.unknown().optional(),
    error: errorBodySchema.optional(),
  }),
  stepDraftSchema,
  pingSchema,
])
export type FromHost = z.infer<typeof fromHostSchema>
