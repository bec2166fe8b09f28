import { z } from "zod"
import { idSchema, nameSchema, timeSchema } from "./fields"
import { attachmentsSchema } from "./files"
import { LIMITS } from "./limits"
import { instructionTextSchema } from "./instructions"
import { sandboxModeSchema } from "./sandbox"
import { scheduleSchema } from "./schedules"
import { taskFactsSchema, taskResultSchema, usageSchema } from "./tasks"

export type AgentStatus = "running" | "waiting" | "idle" | "stopping" | "stopped" | "offline"

/** What the host says of an agent. The relay derives waiting, stopping and offline. */
export const agentReportSchema = z.object({
  id: idSchema,
  /** Its name on the computer. Renaming on the phone leaves this alone, so scripts keep working. */
  handle: z.string().min(1).max(LIMITS.nameChars),
  /** `household` is the built-in agent. */
  kind: z.enum(["household", "outside", "script"]),
  demo: z.boolean(),
  /** Defined on the computer, so the phone may start it. */
  canStart: z.boolean(),
  folder: z.string().max(4096),
  home: z.string().max(4096),
  state: z.enum(["running", "idle", "stopped"]),
  /** The current or latest run. A run lasts from a start to its stop, idle spells included. */
  runId: idSchema.nullable(),
  startedAt: timeSchema,
  /** Nobody started that run: a schedule or a hand-off fell due. */
  bySchedule: z.boolean().optional(),
  /** One line on what it is doing now, or how it ended. */
  activity: z.string().max(LIMITS.activityChars),
  /** How its commands run. Absent for the owner's own programs, which are not confined. */
  sandbox: sandboxModeSchema.optional(),
  /** It uses MCP servers, which are not confined. */
  usesMcp: z.boolean().optional(),
  /** How its latest task ended. Absent while it works, and after a Stop. */
  result: taskResultSchema.optional(),
  /** The current or latest task. */
  taskId: idSchema.optional(),
  /** Beside `result`: what Reins saw of that task. */
  taskFacts: taskFactsSchema.optional(),
  /** The latest month, as YYYY-MM, in which it used a model. */
  month: z.object({ month: z.string().regex(/^\d{4}-\d\d$/), usage: usageSchema }).optional(),
  /**
   * It stands in Inbox until the owner dismisses it or gives the agent work. `silent`: a command has
   * printed nothing for long.
   */
  attention: z
    .object({
      kind: z.enum(["paused", "failed", "unfinished", "silent"]),
      cause: z.string().max(LIMITS.instructionChars),
      at: timeSchema,
      /** The owner's words for the task, so that it can be taken up again. */
      task: z.string().max(LIMITS.instructionChars).optional(),
    })
    .optional(),
  schedules: z.array(scheduleSchema).optional(),
})
export type AgentReport = z.infer<typeof agentReportSchema>

export interface Agent extends Omit<AgentReport, "state"> {
  hostId: string
  name: string
  status: AgentStatus
  pendingCount: number
  /** Open questions. With any, its status is `waiting`. */
  questionCount?: number
  archived: boolean
  /** Set while a Stop has not reached the host. */
  stopRequestedAt: string | null
  /** Grows with each change to this agent's rules. */
  rulesVersion: number
  /** The version the host has confirmed. A rule with a higher `version` is not there yet. */
  hostRulesVersion: number
  askedCount: number
  automaticCount: number
}

export const agentPatchSchema = z.object({ name: nameSchema, archived: z.boolean() }).partial()
export const agentStartSchema = z.object({
  task: instructionTextSchema,
  attachments: attachmentsSchema.optional(),
  /** The task travels as a message with this id. Sending it again retries it, and never doubles it. */
  id: idSchema.optional(),
})

/** One bar of the chart. `day` is YYYY-MM-DD in the caller's time zone. */
export interface DayCount {
  day: string
  asked: number
  automatic: number
}

export const dayCountQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(366).default(7),
  /** Minutes east of UTC. */
  utcOffset: z.coerce.number().int().min(-840).max(840).default(0),
})

export interface StopAim {
  runId?: string | null
  at?: string
}

/**
 * A Stop that waited is for the run the owner saw, one already under way when they tapped, or one
 * that it would have kept a schedule from starting.
 */
export function stopApplies(
  stop: StopAim,
  run: Pick<AgentReport, "runId" | "startedAt" | "bySchedule">,
): boolean {
  if (run.bySchedule) return true
  if (stop.at !== undefined && Date.parse(run.startedAt) <= Date.parse(stop.at)) return true
  return stop.runId === undefined ? stop.at === undefined : stop.runId === run.runId
}
