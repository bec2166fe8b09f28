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
