import {
  displayClaimSchema,
  hostClaimSchema,
  newPairingSchema,
  pairingPeekSchema,
} from "@reins/protocol"
import { revokeTokens } from "../accounts/tokens"
import { readUser } from "../accounts/users"
import { pairDisplay } from "../displays/records"
import { DONE, wholeList, type Handlers } from "../http/handlers"
import { claimPairingCode, createPairingCode, findPairingCode } from "./codes"
import { listHosts, pairHost, unpairHost } from "./hosts"

export const claimRoutes = {
  "POST /pairing/peek": async ({ relay, sql, input }) => {
    const now = relay.clock.now()
    const { userId, target } = await findPairingCode(sql, input(pairingPeekSchema).code, now)
    return { email: (await readUser(sql, userId, now)).email, target }
  },
  "POST /pairing/host": async ({ relay, sql, input }) => {
    const claim = input(hostClaimSchema)
    const { userId } = await findPairingCode(sql, claim.code, relay.clock.now())
    return relay.write(userId, async (change) => {
      await claimPairingCode(change, claim.code, "host")
      const { email } = await readUser(change.sql, userId, change.now)
      return { ...(await pairHost(change, claim)), email }
    })
  },
} satisfies Handlers

export const pairingRoutes = {
  "POST /pairing": ({ write, input }) => {
    const { target } = input(newPairingSchema)
    return write((change) => createPairingCode(change, target))
  },
  "POST /pairing/display": ({ write, input, caller }) => {
    const { code, name } = input(displayClaimSchema)
    return write(async (change) => {
      await claimPairingCode(change, code, "display")
      await revokeTokens(change, "hash", caller.hash)
      return pairDisplay(change, name)
    })
  },
  "GET /hosts": async ({ relay, sql, caller }) =>
    wholeList(await listHosts(sql, caller.userId, relay.clock.now())),
  "DELETE /hosts/:id": async ({ write, id }) => {
    await write((change) => unpairHost(change, id))
    return DONE
  },
} satisfies Handlers
