import {
  agentItemSchema,
  displayContentSchema,
  oneTimeCodeSchema,
  renameSchema,
} from "@reins/protocol"
import { DONE, wholeList, type RouteCall, type Handlers } from "../core/handlers"
import { redeemCode, sendCode, type CodeKey } from "../identity/one-time-codes"
import { readUser } from "../identity/users"
import { openSession } from "../sessions/open-session"
import { clearItem, readItem, readPhoto, showItem } from "./items"
import { listDisplays, renameDisplay, requireDisplay, unpairDisplay } from "./records"

const getDisplays = async ({ sql, caller }: RouteCall) =>
  wholeList(await listDisplays(sql, caller.userId))

const show =
  (replace: boolean) =>
  ({ write, id, input }: RouteCall) =>
    write((tx) => showItem(tx, id, input(displayContentSchema), { replace }))

async function exitKey({ relay, sql, caller }: RouteCall): Promise<CodeKey> {
  const { email } = await readUser(sql, caller.userId, relay.clock.now())
  return { email, purpose: `exit:${caller.subjectId}` }
}

export const ownerDisplayRoutes = {
  "GET /displays": getDisplays,
  "PATCH /displays/:id": ({ write, id, input }) => {
    const { name } = input(renameSchema)
    return write((tx) => renameDisplay(tx, id, name))
  },
  "GET /displays/:id/photo": async ({ sql, caller, id }) => {
    await requireDisplay(sql, caller.userId, id)
    return readPhoto(sql, id)
  },
  "DELETE /displays/:id": async ({ write, id }) => {
    await write((tx) => unpairDisplay(tx, id))
    return DONE
  },
  "GET /displays/:id/item": async ({ sql, caller, id }) => {
    await requireDisplay(sql, caller.userId, id)
    return { item: await readItem(sql, id) }
  },
  "POST /displays/:id/item": show(false),
  "PUT /displays/:id/item": show(true),
  "DELETE /displays/:id/item": async ({ write, id }) => {
    await write((tx) => clearItem(tx, id))
    return DONE
  },
} satisfies Handlers

export const displayModeRoutes = {
  "GET /display/photo": ({ sql, caller }) => readPhoto(sql, caller.subjectId),
  "POST /display/exit-code": async (call) => sendCode(call.relay, await exitKey(call)),
  "POST /display/exit": async (call) => {
    const { code } = call.input(oneTimeCodeSchema)
    const key = await exitKey(call)
    await redeemCode(call.relay, key, code, async () => {})
    return call.write(async (tx) => {
      const { id, name } = await requireDisplay(tx.sql, tx.userId, call.caller.subjectId)
      await unpairDisplay(tx, id)
      return openSession(tx, name)
    })
  },
} satisfies Handlers

export const hostDisplayRoutes = {
  "GET /host/displays": getDisplays,
  "PUT /host/displays/:id/item": ({ write, caller, id, input }) => {
    const { agentId, content } = input(agentItemSchema)
    return write(async (tx) => {
      await tx.agents.reportedBy(caller.subjectId, agentId)
      return showItem(tx, id, content, { replace: true, agentId })
    })
  },
} satisfies Handlers
