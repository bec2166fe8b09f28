import { codeRequestSchema, proSwitchSchema, userPatchSchema, verifySchema } from "@reins/protocol"
import { eraseHistories, queueErasure } from "../agents/erasure"
import { stopAgent } from "../agents/stop"
import type { Change } from "../change"
import { DONE, type Handlers } from "../http/handlers"
import { flag } from "../storage/tables"
import { redeemCode, sendCode } from "./one-time-codes"
import { switchPro } from "./pro"
import { revokeTokens } from "./tokens"
import { readUser, signIn, updateUser } from "./users"

async function deleteAccount(change: Change): Promise<void> {
  const { sql, userId, now } = change
  const { email } = await readUser(sql, userId, now)
  for (const agent of await change.agents.ofAccount()) {
    if (!agent.deleted) await stopAgent(change, agent)
    await queueErasure(change, agent)
  }
  await revokeTokens(change, "userId", userId)
  await sql.once((db) => db.deleteFrom("oneTimeCodes").where("email", "=", email))
  await sql.once((db) => db.deleteFrom("users").where("id", "=", userId))
}

export const signInRoutes = {
  "POST /auth/code": ({ relay, input }) =>
    sendCode(relay, { ...input(codeRequestSchema), purpose: "sign-in" }),
  "POST /auth/verify": ({ relay, input }) => {
    const { email, code } = input(verifySchema)
    return redeemCode(relay, { email, purpose: "sign-in" }, code, (change) => signIn(change, email))
  },
} satisfies Handlers

export const accountRoutes = {
  "POST /auth/signout": async ({ write, caller }) => {
    await write((change) => revokeTokens(change, "hash", caller.hash))
    return DONE
  },
  "GET /me": ({ relay, sql, caller }) => readUser(sql, caller.userId, relay.clock.now()),
  "PATCH /me": ({ write, input }) => {
    const { requests, timeSensitive } = input(userPatchSchema).notify
    return write((change) =>
      updateUser(change, (user) => ({
        notifyRequests: flag(requests ?? user.notifyRequests === 1),
        timeSensitive: flag(timeSensitive ?? user.timeSensitive === 1),
      })),
    )
  },
  "DELETE /me": async ({ relay, write }) => {
    await write(deleteAccount)
    await eraseHistories(relay)
    return DONE
  },
  "PUT /me/pro": ({ write, input }) => {
    const { active } = input(proSwitchSchema)
    return write((change) => switchPro(change, active))
  },
} satisfies Handlers
