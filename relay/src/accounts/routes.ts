import {
  codeRequestSchema,
  oneTimeCodeSchema,
  proSwitchSchema,
  Refusal,
  REVOKED,
  signOutSchema,
  userPatchSchema,
  verifySchema,
} from "@reins/protocol"
import { z } from "zod"
import { eraseAgentsOfAccount, eraseHistories } from "../agents/erasure"
import { stopAgent } from "../agents/stop"
import { visibleTo } from "../core/access"
import { isVisible } from "../core/agents"
import { DONE, type RouteCall, type Handlers } from "../core/handlers"
import type { Transaction } from "../core/transaction"
import { signOutDevice } from "../devices/records"
import { enter, mayEnter, signInKey } from "../identity/door"
import { noteAccountDeleted } from "../identity/ended-tokens"
import { redeemCode, sendCode, type CodeKey } from "../identity/one-time-codes"
import { revokeTokens } from "../identity/tokens"
import { admitUser, readUser, updateSwitches } from "../identity/users"
import { openSession } from "../sessions/open-session"
import { switchPro } from "./pro"

const NEEDS_CODE = "Deleting the account takes the code that POST /me/delete-code sends"
const deletionSchema = z
  .looseObject({}, NEEDS_CODE)
  .refine((body) => "code" in body, NEEDS_CODE)
  .pipe(oneTimeCodeSchema)

async function deleteAccount(tx: Transaction): Promise<void> {
  const { sql, userId, now } = tx
  const { email } = await readUser(sql, userId, now)
  await eraseAgentsOfAccount(tx)
  await revokeTokens(tx, "userId", userId, REVOKED.accountDeleted)
  await noteAccountDeleted(tx)
  await sql.once((db) => db.deleteFrom("oneTimeCodes").where("email", "=", email))
  await sql.once((db) => db.deleteFrom("users").where("id", "=", userId))
}

async function deleteKey({ relay, sql, caller }: RouteCall): Promise<CodeKey> {
  const { email } = await readUser(sql, caller.userId, relay.clock.now())
  return { email, purpose: "delete" }
}

export const signInRoutes = {
  "POST /auth/code": async ({ relay, sql, ip, input }) => {
    const { email } = input(codeRequestSchema)
    const welcome = await mayEnter(sql, relay.settings, email)
    return sendCode(relay, await signInKey(sql, email, ip), welcome)
  },
  "POST /auth/verify": async ({ relay, sql, ip, input }) => {
    const { email, code, name } = input(verifySchema)
    const userId = await redeemCode(relay, await signInKey(sql, email, ip), code, async (tx) => {
      if (await enter(tx.sql, relay.settings, email)) return admitUser(tx, email, ip)
      // Only the holder of a code that was mailed before the door closed gets this far.
      throw new Refusal("forbidden", "This relay takes no new accounts. Ask whoever runs it.")
    })
    return relay.write(userId, (tx) => openSession(tx, name))
  },
} satisfies Handlers

export const accountRoutes = {
  "POST /auth/signout": ({ write, caller, input }) => {
    const stops = input(signOutSchema)?.stops ?? []
    return write(async (tx) => {
      for (const stop of visibleTo(caller.access, stops)) {
        const agent = await tx.agents.find(stop.agentId)
        if (isVisible(agent)) await stopAgent(tx, agent, stop)
      }
      await signOutDevice(tx, caller.subjectId)
      return DONE
    })
  },
  "GET /me": ({ relay, sql, caller }) => readUser(sql, caller.userId, relay.clock.now()),
  "PATCH /me": ({ write, input }) => {
    const { notify } = input(userPatchSchema)
    return write((tx) => updateSwitches(tx, notify))
  },
  "POST /me/delete-code": async (call) => sendCode(call.relay, await deleteKey(call)),
  "DELETE /me": async (call) => {
    const { code } = call.input(deletionSchema)
    await redeemCode(call.relay, await deleteKey(call), code, async () => {})
    await call.write(deleteAccount)
    await eraseHistories(call.relay)
    return DONE
  },
  "PUT /me/pro": ({ write, input }) => {
    const { active } = input(proSwitchSchema)
    return write((tx) => switchPro(tx, active))
  },
} satisfies Handlers
