import { z } from "zod"
import { idSchema, nameSchema, timeSchema } from "./fields"
import { LIMITS } from "./limits"
import { messageTextSchema } from "./messages"

export type AgentStatus = "running" | "waiting" | "idle" | "stopping" | "stopped" | "offline"

/** What the host says of an agent. The relay derives waiting, stopping and offline. */
export const agentReportSchema = z.object({
  id: idSchema,
  /** Its name on the computer. Renaming on the phone leaves this alone, so scripts keep working. */
  handle: nameSchema,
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
  /** One line on what it is doing now, or how it ended. */
  activity: z.string().max(LIMITS.activityChars),
})
export type AgentReport = z.infer<typeof agentReportSchema>

export interface Agent extends Omit<AgentReport, "state"> {
  hostId: string
  name: string
  status: AgentStatus
  pendingCount: number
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
export const agentStartSchema = z.object({ task: messageTextSchema })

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

/** A Stop that waited is for the run the owner saw, or one already under way when they tapped. */
export function stopApplies(stop: StopAim, run: Pick<AgentReport, "runId" | "startedAt">): boolean {
  if (stop.at !== undefined && Date.parse(run.startedAt) <= Date.parse(stop.at)) return true
  return stop.runId === undefined ? stop.at === undefined : stop.runId === run.runId
}
