import { X509Certificate } from "node:crypto"
import { once } from "node:events"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { connect, createServer } from "node:tls"
import { describe, expect, it, onTestFinished } from "vitest"
import WebSocket from "ws"
import { createApp } from "../http/app"
import { readSettings } from "../settings"
import { Client } from "../../../e2e/support/client"
import { DAY, household, scratchFolder, Site } from "../testing/site.test-support"
import { loadAuthority } from "./authority"
import { ownCertificates } from "./certificates"
import { localAddresses } from "./names"

const LAN = { lan: true, env: { REINS_BIND: "127.0.0.1" } }

/** Null if a client that trusts only `ca` accepts the server, else its reason. */
async function objection(port, ca) {
  const socket = connect({ host: "127.0.0.1", port, ca })
  return once(socket, "secureConnect")
    .then(
      () => null,
      ({ message }) => message,
    )
    .finally(() => socket.destroy())
}

describe("--lan", () => {
  it("serves phones over HTTPS and this computer over HTTP, on one port that restarts keep", async () => {
    const { site, owner, host } = await household("sqlite")
    const { localUrl, port } = site.relay
    await site.restart({ ...LAN })
    const { url, authority } = site.relay
    expect([site.relay.localUrl, url]).toEqual([localUrl, `https://${localAddresses()[0]}:${port}`])
    await host.hello()

    const headers = { authorization: `Bearer ${owner.token}` }
    const phone = new Client(
      new WebSocket(`wss://127.0.0.1:${port}/ws`, { ca: authority.pem, headers }),
    )
    expect((await phone.next("snapshot")).agents).toMatchObject([{ status: "running" }])
    expect(await objection(port)).toMatch(/self.signed/)

    const served = await (await fetch(`${localUrl}/reins-ca.pem`)).text()
    expect(new X509Certificate(served).fingerprint256.replaceAll(":", "").toLowerCase()).toBe(
      authority.fingerprint,
    )
    expect(await owner.call("POST /pairing", "", { target: "host" })).toMatchObject({
      caFingerprint: authority.fingerprint,
    })
    await site.restart({ ...LAN })
    expect(site.relay.authority).toEqual(authority)
  })

  it("gives another computer nothing over plain HTTP but the authority and a redirect", async () => {
    const relay = { settings: readSettings({}), secured: true, authority: { pem: "PEM" } }
    const app = await createApp(relay)
    const get = (url, headers) => app.inject({ url, headers, remoteAddress: "192.168.1.20" })
    expect((await get("/reins-ca.pem")).body).toBe("PEM")
    expect((await get("/me")).json()).toMatchObject({ code: "forbidden" })
    expect(
      (await get("/inbox", { accept: "text/html", host: "192.168.1.2:7346" })).headers.location,
    ).toBe("https://192.168.1.2:7346/inbox")
  })

  it("has an authority that cannot vouch for a public address or another name", async () => {
    const folder = scratchFolder()
    async function objectionTo(addresses) {
      const { issue, pem } = await loadAuthority(folder)
      const server = createServer(await issue(addresses))
      await once(server.listen(0, "127.0.0.1"), "listening")
      onTestFinished(() => void server.close())
      return objection(server.address().port, pem)
    }
    expect(
      await objectionTo(["127.0.0.1", "192.168.7.7", "10.1.2.3", "172.31.0.1", "100.100.1.1"]),
    ).toBeNull()
    expect(await objectionTo(["127.0.0.1", "203.0.113.5"])).toMatch(/permitted subtree violation/)
    const path = join(folder, "authority.json")
    writeFileSync(
      path,
      `\ufeff${readFileSync(path, "utf8").replace('"localhost"', '"bank.example"')}`,
    )
    expect(await objectionTo(["127.0.0.1"])).toMatch(/permitted subtree violation/)
  })

  it("issues a new certificate, as phones require it, when the addresses change", async () => {
    let addresses = ["192.168.1.2"]
    const certificates = await ownCertificates(scratchFolder(), () => addresses)
    const first = await certificates.current()
    expect(await certificates.current()).toBe(first)
    addresses = ["10.0.0.5"]
    const next = new X509Certificate((await certificates.current()).cert)
    expect([next.checkIP("10.0.0.5"), next.checkIP("192.168.1.2")]).toEqual(["10.0.0.5", undefined])
    expect(next.verify(new X509Certificate(certificates.authority.pem).publicKey)).toBe(true)
    expect(next.keyUsage).toEqual(["1.3.6.1.5.5.7.3.1"])
    expect(Date.parse(next.validTo) - Date.parse(next.validFrom)).toBeLessThan(398 * DAY)
  })

  it("uses a certificate that it is given", async () => {
    const folder = scratchFolder()
    const { issue, pem } = await loadAuthority(folder)
    const [pair, other] = [await issue(["127.0.0.1"]), await issue(["127.0.0.1"])]
    const env = {
      ...LAN.env,
      REINS_TLS_CERT: join(folder, "cert"),
      REINS_TLS_KEY: join(folder, "key"),
    }
    writeFileSync(env.REINS_TLS_CERT, pair.cert.replaceAll("\n", "\r\n"))
    writeFileSync(env.REINS_TLS_KEY, other.key)
    await expect(Site.open("sqlite", { lan: true, env })).rejects.toThrow(
      "Cannot use REINS_TLS_CERT",
    )
    writeFileSync(env.REINS_TLS_KEY, pair.key)
    const { relay } = await Site.open("sqlite", { lan: true, env })
    expect([relay.authority, await objection(relay.port, pem)]).toEqual([null, null])
  })

  it("offers phones the home network's address first", () => {
    const on = (address) => [{ address, family: "IPv4", internal: false }]
    const interfaces = {
      docker0: on("172.17.0.1"),
      eth1: on("203.0.113.5"),
      tailscale0: on("100.64.0.9"),
      wlan0: on("10.0.0.4"),
    }
    expect(localAddresses(interfaces)).toEqual([
      "10.0.0.4",
      "100.64.0.9",
      "172.17.0.1",
      "127.0.0.1",
    ])
  })
})
