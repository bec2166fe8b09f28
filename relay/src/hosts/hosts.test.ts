import { CLOSE_DUPLICATE_HOST, PROTOCOL_VERSION } from "@reins/protocol"
import { describe, expect, it } from "vitest"
import { ScriptedHost } from "../../../e2e/support/scripted-host"
import { Client, socketTo } from "../../../e2e/support/client"
import { household, STORES } from "../testing/site.test-support"

const closingOf = ({ socket }) =>
  new Promise((resolve) => socket.once("close", (code, reason) => resolve([code, String(reason)])))
const onReturn = (host) => closingOf(new Client(socketTo(host.url, "/host/ws", host.token)))

describe.each(STORES)("computers on %s", (store) => {
  async function withCopy() {
    const home = await household(store)
    const { site, host } = home
    const url = store === "postgres" ? (await site.startRelay()).localUrl : site.url
    const copy = new ScriptedHost(url, host.token, host.id, site.clock)
    return { ...home, copy, asCopy: { instanceId: "daemon-2", rulesVersions: { photos: 0 } } }
  }

  it("exchange versions, and show what the self-check found", async () => {
    const { owner, host, phone } = await household(store)
    const sandbox = { mode: "none", cause: "No bubblewrap", fix: "apt install bubblewrap" }
    expect(await host.hello({ sandbox })).toMatchObject({ protocol: PROTOCOL_VERSION })
    expect(await phone.next("snapshot")).toMatchObject({ protocol: PROTOCOL_VERSION })
    const listed = [{ protocol: PROTOCOL_VERSION, sandbox }]
    expect((await owner.call("GET /hosts")).items).toMatchObject(listed)
  })

  it.each([
    [undefined, /Update Reins on this computer/],
    [PROTOCOL_VERSION - 1, /Update Reins on this computer/],
    [PROTOCOL_VERSION + 1, /Update the relay/],
  ])("of version %s are turned away, and told which to update", async (protocol, advice) => {
    const { owner, host, phone } = await household(store)
    await host.link.close()
    await phone.next("host.updated", (frame) => !frame.host.online)
    const link = await host.open({ protocol })
    expect((await link.next("error")).message).toMatch(advice)
    await link.closed
    expect(link.all("welcome")).toEqual([])
    const listed = [{ online: false, protocol: protocol ?? 1 }]
    expect((await owner.call("GET /hosts")).items).toMatchObject(listed)
  })

  it("refuse a second daemon while the first answers, and leave the first alone", async () => {
    const { owner, host, copy, asCopy } = await withCopy()
    const { id } = await host.ask("photos", "ls")
    const closing = await closingOf(await copy.open(asCopy))
    expect(closing).toEqual([CLOSE_DUPLICATE_HOST, expect.stringContaining("already connected")])
    await owner.decide(id, { allow: true })
    expect(await host.link.next("decision")).toMatchObject({ status: "allowed" })
  })

  it.each([
    ["was killed", ({ socket }) => socket.terminate()],
    ["has gone silent", ({ socket }) => socket.pause()],
  ])("let a restarted daemon in when the first %s", async (_, end) => {
    const { owner, host, copy, asCopy } = await withCopy()
    end(host.link)
    await copy.hello(asCopy)
    expect(await owner.agent("photos")).toMatchObject({ status: "running" })
  })

  it.each([
    ["unpaired", ({ owner, host }) => owner.call("DELETE /hosts/:id", host.id)],
    ["replaced", ({ site, owner }) => owner.pairHost(site.clock, "machine-1")],
    ["account_deleted", ({ site, owner }) => site.deleteAccount(owner)],
  ])("are told %s, at once and on a later return", async (reason, revoke) => {
    const home = await household(store)
    const closing = closingOf(home.host.link)
    await revoke(home)
    expect([await closing, await onReturn(home.host)]).toEqual([
      [4401, reason],
      [4401, reason],
    ])
    expect(home.host.link.all("stop")).toHaveLength(reason === "unpaired" ? 1 : 0)
  })

  it("learn of an account that was deleted after they were unpaired", async () => {
    const { site, owner, host } = await household(store)
    await owner.call("DELETE /hosts/:id", host.id)
    await site.deleteAccount(owner)
    expect(await onReturn(host)).toEqual([4401, "account_deleted"])
  })

  it("leave an account with no agent, request or question behind", async () => {
    const { owner, host, phone } = await household(store)
    await host.ask("photos", "ls")
    await host.emit({ type: "question", question: host.question("photos", "Which?") })
    await host.call("DELETE /host")
    await phone.next("host.removed")
    expect(await (await owner.connect()).next("snapshot")).toMatchObject({
      hosts: [],
      agents: [],
      pendingIds: [],
      questions: [],
    })
  })

  it("never share a name, and keep their link when renamed", async () => {
    const { site, owner, host } = await household(store)
    const second = await owner.pairHost(site.clock)
    const names = async () => (await owner.call("GET /hosts")).items.map(({ name }) => name)
    const rename = (id, name) => owner.call("PATCH /hosts/:id", id, { name })
    expect(await names()).toEqual(["Desk", "Desk 2"])
    await expect(rename(second.id, " de\u200bsk ")).rejects.toMatchObject({ code: "name_taken" })
    await expect(rename(second.id, "\u200b")).rejects.toMatchObject({ code: "bad_input" })
    expect(await rename(host.id, "Study")).toMatchObject({ name: "Study", online: true })
    await host.report("photos")

    await site.query("update hosts set name = 'Twin'")
    await rename(second.id, "twin")
    expect(await names()).toEqual(["Twin", "twin"])
  })
})
