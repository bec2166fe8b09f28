import {
  displayClaimSchema,
  hostClaimSchema,
  newPairingSchema,
  pairingPeekSchema,
} from "@reins/protocol"
import type { Handlers } from "../core/handlers"
import { pairDisplay } from "../displays/records"
import { pairHost } from "../hosts/records"
import { revokeTokens } from "../identity/tokens"
import { readUser } from "../identity/users"
import { claimPairingCode, createPairingCode, findPairingCode } from "./codes"

export const claimRoutes = {
  "POST /pairing/peek": async ({ relay, sql, input }) => {
    const now = relay.clock.now()
    const { userId, target } = await findPairingCode(sql, input(pairingPeekSchema).code, now)
    return { email: (await readUser(sql, userId, now)).email, target }
  },
  "POST /pairing/host": async ({ relay, sql, input }) => {
    const claim = input(hostClaimSchema)
    const { userId } = await findPairingCode(sql, claim.code, relay.clock.now())
    return relay.write(userId, async (tx) => {
      await claimPairingCode(tx, claim.code, "host")
      const { email } = await readUser(tx.sql, userId, tx.now)
      return { ...(await pairHost(tx, claim)), email }
    })
  },
} satisfies Handlers

export const pairingRoutes = {
  "POST /pairing": ({ write, input }) => {
    const { target } = input(newPairingSchema)
    return write((tx) => createPairingCode(tx, target))
  },
  "POST /pairing/display": ({ write, input, caller }) => {
    const { code, name } = input(displayClaimSchema)
    return write(async (tx) => {
      await claimPairingCode(tx, code, "display")
      await revokeTokens(tx, "hash", caller.hash)
      return pairDisplay(tx, name)
    })
  },
} satisfies Handlers
