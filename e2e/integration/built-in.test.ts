import { once } from "node:events"
import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { expect, onTestFinished, test } from "vitest"
import {
  startMockModel,
  textsOf,
  type MockScript,
} from "../../host/src/agents/built-in/mock-model.test-support"
import { startWorld, until } from "../support"
import { isAlive } from "./defined-agent.test-support"

const SHOP_SERVER = fileURLToPath(
  new URL("../../host/src/tools/mcp/shop-server.test-support.mjs", import.meta.url),
)
const shell = (command) => ({ name: "shell", input: { command } })
const ENDLESS = "touch made; echo begun; sleep 600"
const allowing = (pattern) => ({ actionType: "shell_command", pattern }) as const

/** A built-in agent, defined and started with the CLI, whose model is the mock endpoint. */
async function startAgent(script: MockScript, mcpServers = {}) {
  const model = await startMockModel(script)
  onTestFinished(() => model.close())
  const world = await startWorld()
  const owner = await world.signIn()
  const computer = await world.computer(owner, "study-pc", { env: { HOUSE_MODEL: "secret-key" } })
  const folder = computer.folder("house")
  const mcpFile = join(computer.home, "mcp.json")
  writeFileSync(mcpFile, JSON.stringify({ mcpServers }))
  const options = ["--model", "small", "--endpoint", model.url, "--key-env", "HOUSE_MODEL"]
  for (const args of [
    ["agent", "add", "helper", "--folder", folder, "--mcp", mcpFile, ...options],
    ["run", "helper", "Tidy up"],
  ]) {
    expect(await computer.reins(...args)).toMatchObject({ code: 0 })
  }
  const { id } = await owner.agent("helper")
  await owner.send({ type: "resume", agentId: id, lastSeq: 0 })
  return {
    owner,
    computer,
    folder,
    id,
    requests: model.requests,
    /** Waits until the model has been asked `count` times and the turn is over. */
    async rested(count) {
      await until(() => model.requests.length >= count)
      return owner.agent("helper", "idle")
    },
    async tell(text, interrupt = false) {
      await owner.send({ type: "message", agentId: id, text, interrupt })
      await owner.frame("message.ack", ({ message }) => message.text === text && !!message.ackAt)
    },
    begun: () => owner.frame("step.draft", ({ text }) => text.includes("begun")),
    read: (text) =>
      owner.frame("message.ack", ({ message }) => message.text === text && !!message.readAt),
  }
}

test("an instruction beats a rule, and is in the model's next HTTP request", async () => {
  const { owner, id, folder, requests, tell, read, rested } = await startAgent([
    { calls: [shell("touch photos"), shell("touch videos"), shell("touch more-videos")] },
  ])
  const request = await owner.pending(id)
  await tell("Don't touch the videos")
  await owner.decide(request.id, { allow: true, ruleDraft: allowing("touch *") })
  await read("Don't touch the videos")
  await rested(2)

  expect(readdirSync(folder)).toEqual(["photos"])
  expect(requests[1].messages.at(-1)).toEqual({ role: "user", content: "Don't touch the videos" })
  expect(textsOf(requests[1], "tool").filter((text) => text.startsWith("Not run"))).toHaveLength(2)
})

test("Interrupt withdraws a request, and ends a running command", async () => {
  const { owner, id, folder, requests, tell, begun, rested } = await startAgent([
    { calls: [shell("touch unwanted")] },
    { calls: [shell(ENDLESS)] },
  ])
  await owner.pending(id)
  await tell("Not that", true)
  await owner.decide((await owner.pending(id, ENDLESS)).id, { allow: true })
  await begun()
  await tell("Enough", true)
  await rested(3)

  expect(readdirSync(folder)).toEqual([])
  expect(textsOf(requests[2], "user")).toEqual(["Tidy up", "Not that", "Enough"])
  expect(textsOf(requests[2], "tool")).toEqual([
    expect.stringMatching(/^Not run/),
    expect.stringMatching(/^Cut off/),
  ])
})

test("three denials pause it, and an instruction wakes it with its memory after a restart", async () => {
  const { owner, computer, id, requests, tell, rested } = await startAgent(
    ["a", "b", "c"].map((name) => ({ calls: [shell(`touch ${name}`)] })),
  )
  for (const name of ["a", "b", "c"]) {
    await owner.decide((await owner.pending(id, `touch ${name}`)).id, { allow: false })
  }
  expect((await rested(3)).activity).toMatch(/three denials/)
  expect(requests).toHaveLength(3)

  await computer.daemon.kill("SIGKILL")
  await computer.online(false)
  await computer.daemon.start()
  await computer.online()
  await tell("Leave it")
  await rested(4)
  expect(textsOf(requests[3], "user")).toEqual(["Tidy up", "Leave it"])
  expect(textsOf(requests[3], "tool")).toHaveLength(3)
})

test("a daemon killed during a command leaves a conversation that the endpoint accepts", async () => {
  const { owner, computer, id, requests, begun, rested } = await startAgent([
    { calls: [shell(ENDLESS)] },
  ])
  await owner.decide((await owner.pending(id)).id, { allow: true })
  await begun()
  await computer.daemon.kill("SIGKILL")
  await computer.daemon.start()
  await owner.agent("helper", "idle")
  await computer.reins("run", "helper", "Go on")
  await until(async () => (await rested(2)).activity === "Done.")
  expect(textsOf(requests[1], "tool")[0]).toMatch(/may or may not have happened/)
})

test("a failing model leaves a failed step and an idle agent", async () => {
  const { owner, rested } = await startAgent([{ error: { status: 404, message: "no such model" } }])
  const { step } = await owner.frame("step", ({ step }) => step.failed === true)
  expect(step.text).toMatch(/^HTTP 404 from the model small .*no such model/)
  expect(step.result).toBe("failed")
  await rested(1)
})

test("commands get no model key, and a fetch by name reaches the judged address", async () => {
  const site = createServer((_request, response) => response.end("sunny"))
  await once(site.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => void site.close().closeAllConnections())
  const url = `http://localhost:${(site.address() as AddressInfo).port}/`
  const { owner, id, requests, rested } = await startAgent([
    { calls: [shell("env"), { name: "fetch", input: { url } }] },
  ])
  for (const target of ["env", url]) {
    await owner.decide((await owner.pending(id, target)).id, { allow: true })
  }
  await rested(2)
  const [environment, page] = textsOf(requests[1], "tool")
  expect(requests[1].headers.authorization).toBe("Bearer secret-key")
  expect(environment).toContain("HOME=")
  expect(environment).not.toContain("secret-key")
  expect(page).toBe("HTTP 200 OK\n\nsunny")
})

test("an MCP server's checkout is a purchase, and Stop ends the server", async () => {
  const tools = { checkout: { actionType: "purchase", target: "shop" } }
  const { owner, id, folder, requests, rested } = await startAgent(
    (request, index) => {
      const { name } = request.tools.find((tool) => /process/.test(tool.function.name)).function
      const calls = [
        { name: "shop__checkout", input: { shop: "corner" } },
        { name, input: {} },
      ]
      return index === 0 ? { calls } : { text: "Done." }
    },
    { shop: { command: process.execPath, args: [SHOP_SERVER], tools } },
  )
  const order = await owner.pending(id, "corner")
  expect(order.actionType).toBe("purchase")
  await owner.decide(order.id, { allow: true })
  await owner.decide((await owner.pending(id, "shop.process.id {}")).id, { allow: true })
  await rested(2)
  expect(readFileSync(join(folder, "orders"), "utf8")).toBe("corner\n")

  const pid = Number(textsOf(requests[1], "tool")[1])
  expect(isAlive(pid)).toBe(true)
  await owner.send({ type: "stop", agentId: id })
  await owner.agent("helper", "stopped")
  await expect.poll(() => isAlive(pid), { timeout: 30_000 }).toBe(false)
})
