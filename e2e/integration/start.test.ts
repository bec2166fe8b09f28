import { readFileSync, statSync } from "node:fs"
import { get } from "node:https"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { startWorld, until } from "../support"
import { Owner } from "../support/owner"
import { Terminal } from "../support/terminal"

async function startOn(computer, ...options) {
  const terminal = new Terminal(await computer.launch(["start", "--port", "0", ...options]))
  return { terminal, url: await terminal.address() }
}

async function pairedStart(...options) {
  const world = await startWorld()
  const computer = await world.unpairedComputer()
  const { terminal, url } = await startOn(computer, ...options)
  const owner = await terminal.signIn(url)
  onTestFinished(() => owner.close())
  const { code } = await owner.call("POST /pairing", "", { target: "host" })
  terminal.type("hello")
  await terminal.read(/Not paired: A pairing code is 8/)
  terminal.type(`  ${code.slice(0, 4).toLowerCase()} ${code.slice(4)}\r`)
  await terminal.read(/Paired ".+" with owner@home.example/)
  return { world, computer, terminal, owner }
}

function sameOwnerAt(url, { email, token }) {
  const owner = new Owner(url, email, token)
  onTestFinished(() => owner.close())
  return owner
}

test("a second start, on another port, finds everything as it was", async () => {
  const { computer, terminal, owner } = await pairedStart("--demo")
  const photos = await owner.agent("photos", "waiting")
  await owner.agent("bills")
  await owner.addRule(photos.id, { actionType: "shell_command", pattern: "git *" })
  await terminal.read(/demo agents are at work/)
  expect((await terminal.pressCtrlC()).code).toBe(0)

  const second = await startOn(computer, "--demo")
  await second.terminal.read(/is paired with owner@home.example/)
  const again = sameOwnerAt(second.url, owner)
  expect((await again.agent("photos", "idle")).id).toBe(photos.id)
  expect((await again.call("GET /agents")).items).toHaveLength(4)
  expect((await again.call("GET /hosts")).items).toHaveLength(1)
  expect((await again.all("rules", photos.id)).map(({ pattern }) => pattern)).toEqual(["git *"])

  expect((await computer.reins("start", "--port", "0")).stderr).toMatch(/already running/)
})

test("Ctrl-C ends what agents started", async () => {
  const { computer, terminal, owner } = await pairedStart()
  const script = "setsid sleep 600 & echo child $!; wait"
  const run = await computer.launch(["run", "sleeper", "--", "bash", "-c", script])
  const pid = await until(() => /child (\d+)/.exec(run.output.stdout)?.[1])
  await owner.agent("sleeper")
  await terminal.pressCtrlC()
  await run.finished
  await until(() => !statSync(`/proc/${pid}`, { throwIfNoEntry: false }) || isZombie(pid))
})

const isZombie = (pid) => / Z /.test(readFileSync(`/proc/${pid}/stat`, "utf8"))

test("a backup made while running restores the account, the pairing, rules and history", async () => {
  const { world, computer, terminal, owner } = await pairedStart()
  await computer.reins("run", "lists", "--", "echo", "before the backup")
  const { id } = await owner.agent("lists", "stopped")
  await owner.addRule(id, { actionType: "shell_command", pattern: "git *" })

  const restored = await world.unpairedComputer("restored")
  expect(await computer.reins("backup", restored.stateFolder)).toMatchObject({ code: 0 })
  expect((await computer.reins("backup", restored.stateFolder)).stderr).toMatch(/not empty/)
  await computer.reins("run", "lists", "--", "echo", "after the backup")
  await terminal.pressCtrlC()

  const second = await startOn(restored)
  const again = await second.terminal.signIn(second.url)
  onTestFinished(() => again.close())
  await until(async () => (await again.call("GET /hosts")).items[0].online)
  await again.call("DELETE /me/restored")
  await again.rulesOnHost(id)
  const ask = ["reins", "ask", "--type", "shell_command", "--target", "git log"]
  expect((await restored.reins("run", "lists", "--", ...ask)).code).toBe(0)
  await until(async () => (await again.all("rules", id))[0].hitCount === 1)
  const steps = await again.all("steps", id)
  expect(steps.map(({ seq }) => seq)).toEqual(steps.map((_, index) => index + 1))
  const outputs = steps.filter(({ kind }) => kind === "output").map(({ text }) => text.trim())
  expect(outputs).toContain("before the backup")
  expect(outputs).not.toContain("after the backup")
})

test("--lan serves HTTPS, and a computer pairs only with the printed fingerprint", async () => {
  const world = await startWorld()
  const server = await world.unpairedComputer("server")
  const terminal = new Terminal(await server.launch(["relay", "--port", "0", "--lan"]))
  const { port, protocol } = new URL(await terminal.address())
  expect(protocol).toBe("https:")
  const fingerprint = await terminal.read(/fingerprint is\s+(\S+)/)
  const owner = await terminal.signIn(`http://127.0.0.1:${port}`)
  onTestFinished(() => owner.close())
  const { code } = await owner.call("POST /pairing", "", { target: "host" })

  const laptop = await world.unpairedComputer("laptop")
  const relay = `https://127.0.0.1:${port}`
  const pair = (...more) => laptop.reins("pair", code, "--relay", relay, "--yes", ...more)
  expect((await pair()).stderr).toMatch(/--fingerprint/)
  expect((await pair("--fingerprint", "ab".repeat(32))).stderr).toMatch(/does not match/)
  expect((await pair("--fingerprint", fingerprint)).code).toBe(0)
  await laptop.daemon.start()
  await owner.frame("host.updated", ({ host }) => host.online)

  const { ca } = JSON.parse(readFileSync(join(laptop.stateFolder, "pairing.json"), "utf8"))
  const health = await new Promise((resolve) => get(`${relay}/health`, { ca }, resolve))
  expect(health.statusCode).toBe(200)
})
