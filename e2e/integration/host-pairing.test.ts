import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { workFolder } from "../../host/src/state/agent-folders"
import { startHousehold, startWorld, until } from "../support"
import type { Computer } from "../support/computer"
import { agentWhere, linkIs, modelAgent, shellRule, textsOf } from "./host.test-support"

const SECRET = "the-safe-code-is-4471"

function filesHolding(text: string, { stateFolder }: Computer): string[] {
  try {
    return readdirSync(stateFolder, { recursive: true, encoding: "utf8" }).filter((name) => {
      const path = join(stateFolder, name)
      return statSync(path).isFile() && readFileSync(path).includes(text)
    })
  } catch {
    return ["one that was being erased"]
  }
}

/** An agent with a long conversation and a kept file, both of which hold the secret. */
async function withSecretiveAgent() {
  const household = await startHousehold()
  const { owner, computer } = household
  const agent = await modelAgent(computer, "diary", [{ text: SECRET.repeat(50_000) }], SECRET)
  await agentWhere(owner, agent.id, ({ result }) => result === "done")
  const kept = join(workFolder(computer.stateFolder, agent.id), "locked")
  mkdirSync(kept, { recursive: true })
  writeFileSync(join(kept, "note"), SECRET)
  expect(filesHolding(SECRET, computer).length).toBeGreaterThan(1)
  const erased = async () => {
    await until(() => filesHolding(SECRET, computer).length === 0, "the secret to be gone")
    const sizeOf = (name: string) => statSync(join(computer.stateFolder, name)).size
    await until(() => sizeOf("host.db") + sizeOf("host.db-wal") < 500_000, "the space to be free")
  }
  return { ...household, agent, erased }
}

describe("a copy of the state folder", () => {
  it("is refused with the cause, approves nothing, and leaves Stop to the original", async () => {
    const { world, owner, computer } = await startHousehold()
    const script = await computer.puppet("chores")
    await owner.addRule(script.id, shellRule("ls *"))
    const copy = await world.unpairedComputer("copy")
    await computer.reins("backup", join(world.root, "backup"))
    cpSync(join(world.root, "backup"), copy.stateFolder, { recursive: true })
    await copy.daemon.start()
    await linkIs(copy, "duplicate")

    expect((await copy.reins("status")).stdout).toContain("a copy of its state folder")
    const ask = ["reins", "ask", "--type", "shell_command", "--target", "ls"]
    expect((await copy.reins("run", "chores", "--", ...ask)).code).toBe(1)
    expect((await script.ask("ls")).code).toBe(0)
    await owner.send({ type: "stop", agentId: script.id })
    expect((await script.run.finished).stderr).toContain("Stopped from the phone")
    expect(computer.daemon.output).toBe("")
  })
})

describe("pairing again", () => {
  it("to the same account leaves agents, rules and requests as they are", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("chores")
    await owner.addRule(script.id, shellRule("ls *"))
    const asked = script.ask("make")
    const request = await owner.pending(script.id)
    await computer.pair(owner)
    expect((await script.ask("ls")).code).toBe(0)
    await owner.decide(request.id, { allow: true })
    expect((await asked).code).toBe(0)
    expect(computer.daemon.output).not.toContain("unpaired")
  })

  it("to another account leaves the first no computer and no request", async () => {
    const { world, owner, computer } = await startHousehold()
    const script = await computer.puppet("chores")
    void script.ask("make")
    const request = await owner.pending(script.id)
    await computer.pair(await world.signIn("other@home.example"))

    expect((await script.run.finished).stderr).toContain("paired with another account")
    expect((await owner.call("GET /hosts")).items).toEqual([])
    await expect(owner.decide(request.id, { allow: true })).rejects.toThrow()
    expect(computer.daemon.output).not.toContain("unpaired")
  })
})

describe("an unpaired computer", () => {
  it("promises no phone, and says why a request waits", async () => {
    const computer = await (await startWorld()).unpairedComputer()
    await computer.daemon.start()
    const options = ["--folder", computer.home, "--acp", "false"]
    const added = await computer.reins("agent", "add", "cook", ...options)
    const started = await computer.reins("run", "cook")
    expect(added.stdout + started.stdout).not.toContain("your phone")
    expect(started.stderr).toContain("reins pair")

    const ask = ["reins", "ask", "--type", "other", "--target", "x"]
    const { output } = await computer.launch(["run", "chores", "--", ...ask])
    await until(() => /Waiting .* not paired/.test(output.stderr), "a word on why it waits")
  })
})

describe("erasing", () => {
  it("follows Delete agent: from the file, its log and the kept files", async () => {
    const { owner, computer, agent, erased } = await withSecretiveAgent()
    const script = await computer.puppet("chores")
    for (const { id } of [agent, script]) await owner.call("DELETE /agents/:id", id)
    await erased()
    expect((await script.run.finished).stderr).toBe("reins: Deleted from the phone\n")
    await until(() => computer.daemon.output.includes("chores"))
    expect(computer.daemon.output).toMatch(/^(Deleted from the phone: .*\n){2}$/)
  })

  it.each(["running", "not running"])("takes kept files with agent remove, %s", async (daemon) => {
    const { owner, computer } = await startHousehold()
    writeFileSync(join(computer.folder("diary"), "old.txt"), SECRET)
    const calls = [{ name: "delete_file", input: { path: "old.txt" } }]
    const { id } = await modelAgent(computer, "diary", [{ calls }])
    await owner.decide((await owner.pending(id)).id, { allow: true })
    await agentWhere(owner, id, ({ result }) => result === "done")
    expect((await owner.call("GET /agents/:id/kept", id)).files).toBe(1)
    if (daemon === "not running") await computer.daemon.kill("SIGTERM")
    expect((await computer.reins("agent", "remove", "diary")).code).toBe(0)
    if (daemon === "not running") await computer.daemon.start()
    await until(() => filesHolding(SECRET, computer).length === 0, "the kept file to be gone")
  })

  it.each(["online", "offline"])(
    "follows Delete account on a computer that is %s",
    async (link) => {
      const { world, owner, computer, agent, erased } = await withSecretiveAgent()
      if (link === "offline") computer.link.cut()
      const code = await world.printedCode(owner.email, () => owner.call("POST /me/delete-code"))
      await owner.call("DELETE /me", "", { code })
      computer.link.restore()
      await erased()
      await linkIs(computer, "unpaired")
      expect(computer.daemon.output).toContain("Deleted from the phone")
      expect(filesHolding(owner.email, computer)).toEqual([])

      expect((await computer.reins("run", "diary", "Hello", "--wait")).code).toBe(0)
      expect(textsOf(agent.model.requests.at(-1), "user")).toEqual(["Hello"])
    },
  )
})
