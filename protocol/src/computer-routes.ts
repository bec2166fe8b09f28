import { z } from "zod"
import {
  changePageQuerySchema,
  changeQuerySchema,
  undoScopeSchema,
  keptQuerySchema,
  namingQuerySchema,
  type ChangeDetail,
  type KeptFile,
  type FileChange,
  type KeptFiles,
  type UndoReport,
} from "./changes"
import { idSchema } from "./fields"
import {
  fileQuerySchema,
  folderQuerySchema,
  uploadPieceSchema,
  type FileContent,
  type FolderEntry,
} from "./files"
import { loginDraftSchema, loginSchema, type Logins } from "./logins"
import { moneySchema, type PurchaseLimit } from "./money"
import type { Done, Page } from "./pages"
import { scheduleDraftSchema, scheduleEditSchema, type Schedule } from "./schedules"
import {
  agentSettingsPatchSchema,
  newAgentSchema,
  subfolderQuerySchema,
  type AgentSettings,
  type ComputerSetup,
} from "./setup"

const none = z.unknown().transform(() => undefined)

/**
 * The owner's routes that the computer answers. The relay checks the caller and the input, hands
 * the call to the host that `:id` belongs to, and stores nothing of it.
 */
export const COMPUTER_INPUTS = {
  /** Try it first. Answers as the trial begins; `request.updated` brings what it found. */
  "POST /requests/:id/trial": none,
  "GET /agents/:id/changes": changePageQuerySchema,
  "GET /agents/:id/change": changeQuerySchema,
  /** What `POST` would do. */
  "GET /agents/:id/undo": undoScopeSchema,
  "POST /agents/:id/undo": undoScopeSchema,
  "GET /agents/:id/kept": keptQuerySchema,
  /** The latest calls that changed a file with `search` in its name. */
  "GET /agents/:id/changed": namingQuerySchema,
  "DELETE /agents/:id/kept": none,

  "GET /agents/:id/folder": folderQuerySchema,
  "GET /agents/:id/file": fileQuerySchema,
  "PUT /agents/:id/upload": uploadPieceSchema,

  "POST /agents/:id/schedules": scheduleDraftSchema,
  /** Ends the pause that a Stop began. */
  "POST /agents/:id/schedules/resume": none,
  "PUT /agents/:id/schedules/:scheduleId": scheduleEditSchema,
  "DELETE /agents/:id/schedules/:scheduleId": z.object({ scheduleId: idSchema }),

  "GET /agents/:id/purchase-limit": none,
  "PUT /agents/:id/purchase-limit": z.object({ limit: moneySchema.nullable() }),

  "GET /agents/:id/settings": none,
  "PATCH /agents/:id/settings": agentSettingsPatchSchema,
  "DELETE /agents/:id/memory": none,
  "GET /agents/:id/logins": none,
  "PUT /agents/:id/logins": loginDraftSchema,
  "DELETE /agents/:id/logins": loginSchema.pick({ name: true }),
  "DELETE /agents/:id/cookies": loginSchema.pick({ site: true }),
  "GET /hosts/:id/setup": none,
  "GET /hosts/:id/folders": subfolderQuerySchema,
  /** Defines the agent and does not start it. The relay has its report before the answer. */
  "POST /hosts/:id/agents": newAgentSchema,
} as const

export type ComputerRoute = keyof typeof COMPUTER_INPUTS
export type ComputerInput<Route extends ComputerRoute> = z.output<(typeof COMPUTER_INPUTS)[Route]>

export interface ComputerOutputs extends Record<ComputerRoute, unknown> {
  "POST /requests/:id/trial": Done
  "GET /agents/:id/changes": Page<FileChange>
  "GET /agents/:id/change": ChangeDetail
  "GET /agents/:id/undo": UndoReport
  "POST /agents/:id/undo": UndoReport
  "GET /agents/:id/kept": KeptFiles & Page<KeptFile>
  "GET /agents/:id/changed": Page<{ callId: string; path: string }>
  "DELETE /agents/:id/kept": KeptFiles
  "GET /agents/:id/folder": Page<FolderEntry> & { path: string }
  "GET /agents/:id/file": FileContent
  "PUT /agents/:id/upload": Done
  "POST /agents/:id/schedules": Schedule
  "POST /agents/:id/schedules/resume": Done
  "PUT /agents/:id/schedules/:scheduleId": Schedule
  "DELETE /agents/:id/schedules/:scheduleId": Done
  "GET /agents/:id/purchase-limit": PurchaseLimit
  "PUT /agents/:id/purchase-limit": PurchaseLimit
  "GET /agents/:id/settings": AgentSettings
  "PATCH /agents/:id/settings": AgentSettings
  "DELETE /agents/:id/memory": Done
  "GET /agents/:id/logins": Logins
  "PUT /agents/:id/logins": Logins
  "DELETE /agents/:id/logins": Logins
  "DELETE /agents/:id/cookies": Logins
  "GET /hosts/:id/setup": ComputerSetup
  "GET /hosts/:id/folders": Page<string>
  "POST /hosts/:id/agents": { agentId: string }
}

/** A path's parameters other than `:id` are fields of the input. */
export type ComputerRoutes = {
  [Route in ComputerRoute]: {
    input: ComputerInput<Route> extends undefined ? undefined : Partial<ComputerInput<Route>>
    output: ComputerOutputs[Route]
  }
}
