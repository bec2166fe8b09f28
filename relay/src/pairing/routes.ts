import {
  claimSchema,
  farewellSchema,
  hostClaimSchema,
  newPairingSchema,
  pairingPeekSchema,
} from "@reins/protocol"
import type { Handlers } from "../core/handlers"
import { signOutDevice, storedAccess } from "../devices/records"
import { pairDisplay } from "../displays/records"
import { pairHost } from "../hosts/records"
import { agentsToErase } from "../identity/ended-tokens"
import { readUser } from "../identity/users"
import { openSession } from "../sessions/open-session"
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
  "POST /pairing/farewell": async ({ sql, input }) => ({
    deletedAgentIds: await agentsToErase(sql, input(farewellSchema).token),
  }),
  "POST /pairing/device": async ({ relay, sql, input }) => {
    const { code, name } = input(claimSchema)
    const { userId } = await findPairingCode(sql, code, relay.clock.now())
    return relay.write(userId, async (tx) => {
      const { access } = await claimPairingCode(tx, code, "device")
      return openSession(tx, name, access)
    })
  },
} satisfies Handlers

export const pairingRoutes = {
  "POST /pairing": ({ relay, write, input }) => {
    const { target, access } = input(newPairingSchema)
    const caFingerprint = relay.authority?.fingerprint ?? null
    return write(async (tx) => {
      const code = await createPairingCode(tx, target, await storedAccess(tx, access))
      return { ...code, caFingerprint }
    })
  },
  "POST /pairing/display": ({ write, input, caller }) => {
    const { code, name } = input(claimSchema)
    return write(async (tx) => {
      await claimPairingCode(tx, code, "display")
      await signOutDevice(tx, caller.subjectId)
      return pairDisplay(tx, name)
    })
  },
} satisfies Handlers
