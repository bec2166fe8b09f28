import {
  Refusal,
  seesAgent,
  type ComputerRoute,
  type DeviceAccess,
  type FromPhone,
  type OwnerRoutes,
  type ToPhone,
} from "@reins/protocol"
import type { Audience } from "../storage/events"

/**
 * Who may use a route or frame of the account's devices.
 * - `owner`: no limited device.
 * - `agent`: a limited one too, if the agent, request, question or message named is its agents'.
 * - `approver`: the same, and it must be one that may approve.
 * - `device`: any. The handler leaves out what is not the caller's, as with `visibleTo`.
 */
export type Who = "owner" | "agent" | "approver" | "device"

export const ROUTE_ACCESS: Record<keyof OwnerRoutes | ComputerRoute, Who> = {
  "POST /auth/signout": "device",
  "GET /me": "device",
  "PATCH /me": "owner",
  "POST /me/delete-code": "owner",
  "DELETE /me": "owner",
  "DELETE /me/restored": "owner",
  "PUT /me/pro": "owner",

  "GET /devices": "device",
  "PATCH /devices/:id": "device",
  "DELETE /devices/:id": "owner",
  "DELETE /devices": "owner",
  "GET /push": "device",
  "PUT /push/subscription": "device",
  "DELETE /push/subscription": "device",
  "POST /push/test": "device",

  "POST /pairing": "owner",
  "POST /pairing/display": "owner",
  "GET /hosts": "device",
  "PATCH /hosts/:id": "owner",
  "DELETE /hosts/:id": "owner",
  "GET /hosts/:id/setup": "owner",
  "GET /hosts/:id/folders": "owner",
  "POST /hosts/:id/agents": "owner",

  "GET /agents": "device",
  "PATCH /agents/:id": "owner",
  "DELETE /agents/:id": "owner",
  "POST /agents/:id/start": "agent",
  "DELETE /agents/:id/attention": "owner",
  "GET /agents/:id/steps": "agent",
  "GET /agents/:id/requests": "agent",
  "GET /agents/:id/messages": "agent",
  "GET /digest": "owner",
  "POST /requests/:id/purchase": "owner",
  "GET /agents/:id/days": "agent",
  "GET /agents/:id/logins": "owner",
  "PUT /agents/:id/logins": "owner",
  "DELETE /agents/:id/logins": "owner",
  "DELETE /agents/:id/cookies": "owner",
  "GET /agents/:id/purchase-limit": "owner",
  "PUT /agents/:id/purchase-limit": "owner",
  "GET /agents/:id/settings": "owner",
  "PATCH /agents/:id/settings": "owner",
  "DELETE /agents/:id/memory": "owner",

  "GET /agents/:id/schedules": "agent",
  "POST /agents/:id/schedules": "owner",
  "POST /agents/:id/schedules/resume": "owner",
  "PUT /agents/:id/schedules/:scheduleId": "owner",
  "DELETE /agents/:id/schedules/:scheduleId": "owner",

  "GET /agents/:id/changes": "agent",
  "GET /agents/:id/change": "agent",
  "GET /agents/:id/undo": "owner",
  "POST /agents/:id/undo": "owner",
  "GET /agents/:id/changed": "agent",
  "GET /agents/:id/kept": "owner",
  "DELETE /agents/:id/kept": "owner",

  "GET /agents/:id/folder": "agent",
  "GET /agents/:id/file": "agent",
  "PUT /agents/:id/upload": "agent",

  "GET /requests/:id": "agent",
  "POST /requests/:id/decision": "approver",
  "POST /requests/:id/trial": "approver",
  "GET /missed": "device",
  "POST /requests/:id/dismiss": "owner",
  "POST /requests/:id/retry": "agent",
  "GET /questions": "device",
  "POST /questions/:id/answer": "agent",

  "GET /agents/:id/rules": "agent",
  "POST /agents/:id/rules": "owner",
  "POST /agents/:id/rules/batch": "owner",
  "POST /agents/:id/rules/copy": "owner",
  "PATCH /rules/:id": "owner",
  "DELETE /rules/:id": "owner",
  "POST /rules/:id/restore": "owner",

  "GET /displays": "owner",
  "PATCH /displays/:id": "owner",
  "DELETE /displays/:id": "owner",
  "GET /displays/:id/photo": "owner",
  "GET /displays/:id/item": "owner",
  "POST /displays/:id/item": "owner",
  "PUT /displays/:id/item": "owner",
  "DELETE /displays/:id/item": "owner",
}

export const FRAME_ACCESS: Record<FromPhone["type"], Who> = {
  decision: "approver",
  message: "agent",
  "message.interrupt": "agent",
  "message.takeBack": "agent",
  stop: "agent",
  resume: "agent",
  unfollow: "device",
  ping: "device",
}

/** A frame that is not named here reaches only the owner's devices. */
export function audienceOf(frame: ToPhone): Audience | undefined {
  switch (frame.type) {
    case "request.new":
    case "request.updated":
      return { agentId: frame.request.agentId }
    case "question.new":
      return { agentId: frame.question.agentId }
    case "message.sending":
    case "message.ack":
      return { agentId: frame.message.agentId }
    case "agent.status":
      return { agentId: frame.agent.id }
    case "question.closed":
    case "agent.removed":
    case "rules.changed":
      return { agentId: frame.agentId }
    case "host.updated":
      return { hostId: frame.host.id }
    case "host.removed":
      return { hostId: frame.hostId }
    case "user.updated":
      return "all"
    default:
      return undefined
  }
}

export const ownersOnly = (what = "do this") =>
  new Refusal("forbidden", `Only an owner's device can ${what}`)

export const accessOf = (row: { access: string | null }) =>
  row.access === null ? undefined : (JSON.parse(row.access) as DeviceAccess)

export const visibleTo = <Item extends { agentId: string }>(
  access: DeviceAccess | undefined,
  items: Item[],
) => items.filter(({ agentId }) => seesAgent(access, agentId))
