import { appendFileSync, readFileSync, renameSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import { agentWhere, definedAgent, stepSaying, textsOf } from "./host.test-support"

const tool = (name: string, input: object) => ({ calls: [{ name, input }] })
const handOff = (agent: string, message: string, files?: string[]) =>
  tool("hand_off", { agent, message, files })
const DONE = { text: "Done" }

async function tasksOf(owner, id: string) {
  const steps = await owner.all("steps", id)
  return steps.filter(({ kind }) => kind === "user_message").map(({ text }) => text)
}

describe("a new file", () => {
  it("starts one task for all that came, also while Reins was off, and none for the agent's own", async () => {
    const { owner, computer } = await startHousehold()
    const write = tool("write_file", { path: "list.txt", content: "Filed" })
    const { id, folder } = await definedAgent(computer, "scans", [write, DONE, DONE])
    const at = (name: string) => join(folder, name)
    await owner.addRule(id, { actionType: "file_write", pattern: `${folder}/**` })
    writeFileSync(at("old.pdf"), "old")
    const added = await computer.reins("schedule", "add", "scans", "File them", "--on-file", folder)
    expect(added.stdout).toContain(`a file arrives in ${folder}`)

    await computer.daemon.kill("SIGTERM")
    for (let n = 0; n < 50; n++) writeFileSync(at(`scan-${n}.pdf`), "scan")
    writeFileSync(at("film.mp4.part"), "half")
    writeFileSync(at("film.mp4"), "")
    renameSync(at("old.pdf"), at("renamed.pdf"))
    await computer.daemon.start()
    await agentWhere(owner, id, ({ result }) => result === "done")
    const [first] = await tasksOf(owner, id)
    expect(first.match(/scan-\d+\.pdf/g)).toHaveLength(50)
    expect(first).not.toMatch(/film|renamed/)
    expect(readFileSync(at("list.txt"), "utf8")).toContain("Filed")

    renameSync(at("film.mp4.part"), at("film.mp4"))
    for (let second = 0; second < 7; second++) {
      appendFileSync(at("film.mp4"), "more")
      await sleep(1000)
    }
    expect(await tasksOf(owner, id)).toHaveLength(1)
    const second = await until(async () => (await tasksOf(owner, id))[1])
    expect(second.split("\n").slice(3)).toEqual([JSON.stringify(at("film.mp4"))])
  })

  it("that an unconfined command may have made starts nothing, and is named", async () => {
    const { owner, computer } = await startHousehold()
    const command = tool("shell", { command: "echo made > made.txt", unconfined: true })
    const { id, folder } = await definedAgent(computer, "scans", [command, DONE])
    await owner.call("POST /agents/:id/schedules", id, { task: "File them", onFile: folder })
    await computer.reins("run", "scans", "Make one")
    await owner.decide((await owner.pending(id)).id, { allow: true })
    await stepSaying(owner, id, 'start nothing: "made.txt"')
    expect(await tasksOf(owner, id)).toEqual(["Make one"])
  })

  it("is watched from the phone only in the agent's folder or an offered one", async () => {
    const { owner, computer } = await startHousehold()
    const { id, folder } = await definedAgent(computer, "scans", [])
    const add = (fields: object) =>
      owner.call("POST /agents/:id/schedules", id, { task: "Go", ...fields })
    await expect(add({ onFile: computer.folder("bank") })).rejects.toThrow("not offered")
    await expect(add({ onFile: "missing" })).rejects.toThrow("is not a folder")
    await expect(add({ onFile: folder, after: id })).rejects.toThrow("Give one of")
    expect(await add({ onFile: "." })).toMatchObject({ onFile: folder, nextAt: null })
  })
})

describe("a finished task", () => {
  it("that starts agents round and round pauses their schedules, and says so", async () => {
    const { owner, computer } = await startHousehold()
    const first = await definedAgent(computer, "first", [])
    const script = [1, 2, 3].flatMap((n) => [
      tool("write_file", { path: `out-${n}.txt`, content: "Again" }),
      DONE,
    ])
    const second = await definedAgent(computer, "second", script)
    await owner.addRule(second.id, { actionType: "file_write", pattern: `${second.folder}/**` })
    await computer.reins("schedule", "add", "first", "Read it", "--on-file", second.folder)
    await computer.reins("schedule", "add", "second", "Write", "--after", "first")
    await computer.reins("run", "first", "Begin")
    const paused = await agentWhere(owner, first.id, ({ attention }) => attention)
    expect(paused).toMatchObject({
      attention: { cause: expect.stringContaining("in a circle") },
      schedules: [{ paused: true }],
    })
    expect(await tasksOf(owner, first.id)).toHaveLength(2)
    await owner.call("POST /agents/:id/schedules/resume", first.id)
    await until(async () => (await tasksOf(owner, first.id)).length === 3)
  })

  it("starts the agent that follows it, unless it was not done, and never in a circle", async () => {
    const { owner, computer } = await startHousehold()
    const fails = tool("read_file", { path: "missing.txt" })
    const first = await definedAgent(computer, "scans", [fails, DONE, DONE])
    const next = await definedAgent(computer, "bills", [DONE])
    const follow = (name: string, after: string) =>
      computer.reins("schedule", "add", name, "Total them", "--after", after)
    expect((await follow("bills", "Scans")).code).toBe(0)
    expect((await follow("scans", "bills")).stderr).toContain("would start itself")

    await computer.reins("run", "scans", "Fail", "--wait")
    await agentWhere(owner, next.id, ({ schedules }) => schedules[0].last?.cause === "not_done")
    expect(next.model.requests).toEqual([])
    await computer.reins("run", "scans", "Scan", "--wait")
    await stepSaying(owner, next.id, 'Started because "scans" finished')
    const { schedules } = await agentWhere(owner, next.id, ({ result }) => result === "done")
    expect(schedules).toMatchObject([{ after: first.id, nextAt: null }])
    expect(await tasksOf(owner, next.id)).toEqual(["Total them"])
  })
})

describe("a hand-off", () => {
  it("is the sender's request, reaches the model as that agent's words, and asks when it comes round", async () => {
    const { owner, computer } = await startHousehold()
    const scans = await definedAgent(computer, "scans", [
      handOff("Bills", "Pay this", ["gas.txt"]),
      DONE,
    ])
    const pays = tool("write_file", { path: "paid.txt", content: "Paid" })
    const bills = await definedAgent(computer, "bills", [pays, handOff("scans", "Again"), DONE])
    writeFileSync(join(scans.folder, "gas.txt"), "£40")
    writeFileSync(join(bills.folder, "gas.txt"), "last year's")
    await owner.addRule(scans.id, { actionType: "file_write", pattern: `${bills.folder}/**` })
    await owner.addRule(bills.id, { actionType: "message_send", pattern: "agent:*" })

    await computer.reins("run", "scans", "Scan")
    const sent = await owner.pending(scans.id, "agent:bills")
    expect(sent).toMatchObject({
      actionType: "message_send",
      preview: { body: expect.stringMatching(/gas\.txt[^]*Pay this/) },
    })
    await owner.decide(sent.id, { allow: true })

    const write = await owner.pending(bills.id)
    expect(write).toMatchObject({
      actionType: "file_write",
      setBy: [{ kind: "agent", name: "scans" }],
    })
    expect(textsOf(bills.model.requests[0], "user").join()).toMatch(
      /agent "scans".*not the owner's.*"Pay this"[^]*gas \(2\)\.txt/,
    )
    expect(
      ["gas.txt", "gas (2).txt"].map((name) => readFileSync(join(bills.folder, name), "utf8")),
    ).toEqual(["last year's", "£40"])
    expect(await tasksOf(owner, bills.id)).toEqual([])
    await owner.decide(write.id, { allow: true })

    expect(await owner.pending(bills.id, "agent:scans")).toMatchObject({
      askAnyway: "This work has come back round to scans",
    })
  })

  it("by a script starts a chain that asks at its fourth agent", async () => {
    const { owner, computer } = await startHousehold()
    const script = await computer.puppet("post")
    const ids = [script.id]
    for (const [name, next] of ["ab", "bc", "cd", "d"]) {
      ids.push(
        (await definedAgent(computer, name, next ? [handOff(next, "Over to you"), DONE] : [])).id,
      )
    }
    for (const id of ids)
      await owner.addRule(id, { actionType: "message_send", pattern: "agent:*" })
    expect((await script.reins("hand-off", "nobody", "Hello")).stderr).toContain(
      "The others: a, b, c, d",
    )
    expect(await script.reins("hand-off", "a", "Begin")).toMatchObject({ code: 0 })
    expect((await owner.pending(ids[3], "agent:d")).askAnyway).toContain("passed through 4 agents")
  })

  it("waits for a busy receiver, is dropped by its Stop, and takes no file from outside", async () => {
    const { owner, computer } = await startHousehold()
    const script = [
      handOff("bills", "Secret", ["../bills/a.txt"]),
      handOff("bills", "Later"),
      DONE,
      handOff("bills", "Wake up"),
      DONE,
    ]
    const scans = await definedAgent(computer, "scans", script)
    const bills = await definedAgent(computer, "bills", [{ ...DONE, hold: new Promise(() => {}) }])
    writeFileSync(join(bills.folder, "a.txt"), "private")
    await owner.addRule(scans.id, { actionType: "message_send", pattern: "agent:bills" })
    await computer.reins("run", "bills", "A long job")
    await computer.reins("run", "scans", "Scan", "--wait")
    await stepSaying(owner, scans.id, "into your folder first")
    await stepSaying(owner, scans.id, "Handed to bills")

    await owner.send({ type: "stop", agentId: bills.id })
    await stepSaying(owner, scans.id, "was stopped before it read the hand-off")
    await computer.reins("run", "scans", "Scan", "--wait")
    await stepSaying(owner, scans.id, "only the owner can start it")
    expect(bills.model.requests).toHaveLength(1)
  })
})
