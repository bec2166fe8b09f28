import { SIGNED_OUT } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { call } from "../../../e2e/support/bearer"
import { household, STORES } from "../testing/site.test-support"

describe.each(STORES)("on %s", (store) => {
  it("a computer that pairs again keeps its name, unless it asks for another", async () => {
    const { site, owner, host } = await household(store)
    const pair = async (more = {}) => {
      const { code } = await owner.call("POST /pairing", "", { target: "host" })
      const input = { code, name: "Desk", os: "linux", machineId: "machine-1", ...more }
      return (await call(site.url, "POST /pairing/host", { input })).host.name
    }
    await owner.call("PATCH /hosts/:id", host.id, { name: "Study" })
    expect([await pair(), await pair(), await pair({ rename: true })]).toEqual([
      "Study",
      "Study",
      "Desk",
    ])
  })

  it("the rules that name a display follow its rename", async () => {
    const { site, owner } = await household(store)
    const display = await site.pairDisplay(undefined, "Hall")
    for (const [pattern, effect] of [
      ["display:hall", "deny"],
      ["display:Hall 2", "allow"],
    ]) {
      await owner.call("POST /agents/:id/rules", "photos", {
        actionType: "message_send",
        pattern,
        effect,
      })
    }
    await owner.call("PATCH /displays/:id", display.id, { name: "Kitchen*" })
    expect(
      (await owner.rules("photos")).map(({ effect, pattern }) => `${effect} ${pattern}`).sort(),
    ).toEqual(["allow display:Hall 2", "deny display:Kitchen\\*"])
  })

  it("a device that was signed out is told why", async () => {
    const { site, owner } = await household(store)
    const other = await site.signIn()
    await owner.call("DELETE /devices")
    await expect(other.call("GET /me")).rejects.toMatchObject({
      status: 401,
      message: SIGNED_OUT.from_afar,
    })
    const last = await site.signIn()
    await site.deleteAccount(owner)
    await expect(last.call("GET /me")).rejects.toThrow(SIGNED_OUT.account_deleted)
  })

  it("a printed code says what it does", async () => {
    const { site, owner } = await household(store)
    await (await site.pairDisplay()).call("POST /display/exit-code")
    await owner.call("POST /me/delete-code")
    expect(site.printed.slice(-3).map((line) => line.split(" for ")[0])).toEqual([
      "Sign-in code",
      "Display exit code",
      "Account deletion code",
    ])
  })
})
