import {
  codeRequestSchema,
  proSwitchSchema,
  REVOKED,
  userPatchSchema,
  verifySchema,
} from "@reins/protocol"
import { eraseAgentsOfAccount, eraseHistories } from "../agents/erasure"
import { DONE, type Handlers } from "../core/handlers"
import type { Transaction } from "../core/transaction"
import { noteAccountDeleted } from "../identity/ended-tokens"
import { redeemCode, sendCode } from "../identity/one-time-codes"
import { revokeTokens } from "../identity/tokens"
import { readUser, signIn, updateUser } from "../identity/users"
import { flag } from "../storage/columns"
import { switchPro } from "./pro"

async function deleteAccount(tx: Transaction): Promise<void> {
  const { sql, userId, now } = tx
  const { email } = await readUser(sql, userId, now)
  await eraseAgentsOfAccount(tx)
  await revokeTokens(tx, "userId", userId, REVOKED.accountDeleted)
  await noteAccountDeleted(tx)
  await sql.once((db) => db.deleteFrom("oneTimeCodes").where("email", "=", email))
  await sql.once((db) => db.deleteFrom("users").where("id", "=", userId))
}

export const signInRoutes = {
  "POST /auth/code": ({ relay, input }) =>
    sendCode(relay, { ...input(codeRequestSchema), purpose: "sign-in" }),
  "POST /auth/verify": ({ relay, input }) => {
    const { email, code } = input(verifySchema)
    return redeemCode(relay, { email, purpose: "sign-in" }, code, (tx) => signIn(tx, email))
  },
} satisfies Handlers

export const accountRoutes = {
  "POST /auth/signout": async ({ write, caller }) => {
    await write((tx) => revokeTokens(tx, "hash", caller.hash))
    return DONE
  },
  "GET /me": ({ relay, sql, caller }) => readUser(sql, caller.userId, relay.clock.now()),
  "PATCH /me": ({ write, input }) => {
    const { requests, timeSensitive } = input(userPatchSchema).notify
    return write((tx) =>
      updateUser(tx, (user) => ({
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
    return write((tx) => switchPro(tx, active))
  },
} satisfies Handlers
