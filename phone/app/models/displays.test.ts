import { CLOSE_UNAUTHORIZED, Refusal } from "@reins/protocol"
import { aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { becomeDisplay, deleteAccount, exitDisplayMode, useConnection, useSession } from "."

const claim = { code: "ABCD2345", name: "Kitchen" }

/** The relay closes a revoked token's socket before it answers. */
const revoking = (answer) => () => {
  standIn.socket.close(CLOSE_UNAUTHORIZED)
  return answer
}

test("the answer to a call that revokes its own token is not lost", async () => {
  await standIn.signIn()
  standIn.routes["POST /pairing/display"] = revoking({ token: "display-token" })
  standIn.routes["POST /display/exit"] = revoking({ token: "next-token", user: aUser() })
  standIn.routes["DELETE /me"] = revoking({ ok: true })
  await becomeDisplay(claim)
  expect(useSession.getState().role).toBe("display")
  await exitDisplayMode({ code: "000000" })
  expect(useSession.getState().role).toBe("owner")
  expect((await deleteAccount({ code: "000000" })).ok).toBe(true)
  expect(useSession.getState().role).toBe("signedOut")
})

test("after a wrong pairing code the owner is connected again", async () => {
  await standIn.signIn()
  standIn.routes["POST /pairing/display"] = () => {
    throw new Refusal("wrong_code", "No such code")
  }
  expect((await becomeDisplay(claim)).ok).toBe(false)
  await standIn.connect()
  expect(useConnection.getState().link).toBe("online")
})
