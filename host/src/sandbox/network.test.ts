import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"
import { expect, it, onTestFinished, vi } from "vitest"
import { asEachUser } from "../changes/users.test-support"
import { computerWith } from "./fixtures.test-support"
import { NOTES } from "./notes"
import type { SandboxCommand } from "./types"

/** Its name is never looked up: the proxy dials only what `connect` returns. */
async function shop() {
  const visits: string[] = []
  const server = createServer(async (request, response) => {
    visits.push([request.method, request.headers.host, request.url, await text(request)].join(" "))
    response.end("welcome")
  }).listen(0, "127.0.0.1")
  onTestFinished(() => void server.close())
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  return { visits, port, site: `shop.test:${port}` }
}

const allowing = () => vi.fn<SandboxCommand["connect"]>(async () => ["127.0.0.1"])

asEachUser(() => {
  it("asks about each request and tunnel, and sends what was asked about", async () => {
    const [{ run }, { visits, port, site }] = [await computerWith(), await shop()]
    const connect = allowing()
    const result = await run(
      `curl -s -H 'Host: other.test' -d milk 'http://${site}/buy?n=1'; curl -sp http://${site}/`,
      { connect },
    )
    expect(result).toMatchObject({ output: "welcomewelcome", usedNetwork: true, notes: [] })
    expect(visits).toEqual([`POST ${site} /buy?n=1 milk`, `GET ${site} / `])
    const sent = { body: Buffer.from("milk"), type: "application/x-www-form-urlencoded" }
    expect(connect.mock.calls.map(([connection]) => connection)).toEqual([
      {
        host: "shop.test",
        port,
        request: { method: "POST", url: `http://${site}/buy?n=1`, ...sent },
      },
      { host: "shop.test", port },
    ])
    expect(await run("true")).toMatchObject({ usedNetwork: false, triedNetwork: false })
  })

  it("refuses what is not allowed, loopback included, and says so", async () => {
    const [{ run }, { visits, port }] = [await computerWith(), await shop()]
    const own = `127.0.0.1:${port}`
    const result = await run(`curl -s http://${own}/; curl -sp http://${own}/`)
    const refusal = `Reins did not allow a connection to ${own}.`
    expect(result).toMatchObject({ output: `${refusal}\n`, usedNetwork: false, notes: [refusal] })
    expect(visits).toEqual([])
  })

  it("asks the command that is connecting, and withdraws the question when it ends", async () => {
    const [{ run }, { visits, site }] = [await computerWith(), await shop()]
    const interrupt = new AbortController()
    let question: AbortSignal | undefined
    let answer = (_: string[]) => {}
    const waiting = run(`curl -s http://${site}/late`, {
      signal: interrupt.signal,
      connect(_, signal) {
        question = signal
        return new Promise((resolve) => (answer = resolve))
      },
    })
    await vi.waitFor(() => expect(question).toBeDefined(), 20_000)
    await run(`curl -s http://${site}/other`, { connect: allowing() })
    interrupt.abort()
    expect([(await waiting).usedNetwork, question!.aborted]).toEqual([false, true])
    answer(["127.0.0.1"])
    await run(`curl -s http://${site}/last`, { connect: allowing() })
    expect(visits).toEqual([`GET ${site} /other `, `GET ${site} /last `])
  })

  it("lets nothing past the proxy", async () => {
    const [{ run }, { visits, port }] = [await computerWith(), await shop()]
    const result = await run(`curl -s --noproxy '*' http://127.0.0.1:${port}/`, {
      connect: allowing(),
    })
    expect(result).toMatchObject({ exitCode: 7, usedNetwork: false, notes: [NOTES.missedProxy] })
    expect(visits).toEqual([])
  })

  it("throws away a trial that tries to connect, by the proxy or past it", async () => {
    const [{ run }, { visits, port, site }] = [await computerWith(), await shop()]
    const connect = allowing()
    for (const attempt of [
      `curl -s http://${site}/`,
      `exec 5<>/dev/tcp/127.0.0.1/\${http_proxy##*:}`,
      `curl -s --noproxy '*' http://127.0.0.1:${port}/`,
      `echo > /dev/udp/127.0.0.1/${port}`,
    ]) {
      const result = await run(`touch made; ${attempt}`, { trial: true, connect })
      expect(result, attempt).toMatchObject({ triedNetwork: true, usedNetwork: false, lines: [] })
    }
    expect([visits, connect.mock.calls]).toEqual([[], []])
  })
})
