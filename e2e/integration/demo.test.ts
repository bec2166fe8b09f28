import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { continueText, tryAgainText } from "@reins/protocol"
import { review, RuleIndex } from "@reins/rules"
import { expect, onTestFinished, test } from "vitest"
import { startDaemon } from "../../host/src"
import { prepareDemo } from "../../host/src/agents/demo"
import { DEMO_NAMES } from "../../host/src/driver/definition"
import { startHousehold, until } from "../support"

/** As `reins start --demo` has it: the scratch folder lies inside the state folder. */
async function startDemo() {
  const { owner, computer } = await startHousehold()
  await computer.daemon.kill("SIGTERM")
  await computer.online(false)
  const daemon = await startDaemon({ home: computer.stateFolder, env: computer.daemon.env })
  onTestFinished(() => daemon.close())
  const scratch = join(computer.stateFolder, "demo")
  for (const { name, definition, task } of await prepareDemo(scratch)) {
    await daemon.defineAgent(name, definition)
    await daemon.startAgent(name, task)
  }
  return { owner, scratch }
}

test("a demo agent takes up its work after a Stop, and changes course on Interrupt", async () => {
  const { owner } = await startDemo()
  const { id } = await owner.agent("photos")
  await owner.pending(id, "du -ck Camera/beach*")
  await owner.send({ type: "stop", agentId: id })
  await owner.agent("photos", "stopped")
  await owner.call("POST /agents/:id/start", id, { task: "Try again" })
  await owner.pending(id, "du -ck Camera/beach*")
  await owner.send({ type: "message", agentId: id, text: "Skip the beach", interrupt: true })
  expect((await owner.pending(id, "du -ck Camera/birthday*")).summary).toBe(
    "Size the birthday album",
  )
})

test("a newcomer steers the demo agents with rules, instructions and a denial", async () => {
  const { owner, scratch } = await startDemo()

  /** Sends an instruction at the first request, then takes Always Allow wherever it is offered. */
  async function attend(name, instruction, denied?) {
    const { id, demo } = await owner.agent(name)
    expect(demo).toBe(true)
    await owner.pending(id)
    await owner.send({ type: "message", agentId: id, text: instruction })
    await owner.frame("message.ack", ({ message }) => message.agentId === id && !!message.ackAt)
    await until(
      async () => {
        const { items } = await owner.call("GET /agents/:id/requests", id, { status: "pending" })
        for (const request of items) {
          const setting = { ...request.scene, now: Date.now() }
          const drafts = review(new RuleIndex(), request, setting).proposals.map(
            ({ draft }) => draft,
          )
          const ruleDraft = drafts.length > 0 ? drafts : undefined
          await owner.decide(request.id, { allow: request.actionType !== denied, ruleDraft })
        }
        return (await owner.agent(name)).status === "idle"
      },
      `${name} to finish`,
      100_000,
    )
    const { askedCount, automaticCount, activity } = await owner.agent(name)
    return { askedCount, automaticCount, activity }
  }

  const [photos, groceries, bills] = await Promise.all([
    attend("photos", "Skip the videos", "file_delete"),
    attend("groceries", "Buy milk too"),
    attend("bills", "Skip the water bill"),
  ])

  expect(photos).toMatchObject({ askedCount: 4, automaticCount: 4 })
  expect(readdirSync(join(scratch, "photos/Backup")).join()).toMatch(/^(?!.*mp4).*garden-1\.jpg/)
  expect(readdirSync(join(scratch, "photos/Camera"))).toContain("garden-1 copy.jpg")
  expect(groceries).toEqual({
    askedCount: 3,
    automaticCount: 5,
    activity: "Done. Pretend order: 4 items, 14.95.",
  })
  expect(bills).toMatchObject({ askedCount: 2, automaticCount: 1 })
  expect(readFileSync(join(scratch, "bills/budget.csv"), "utf8")).toMatch(/84\.65\nWater,38\.00/)
}, 120_000)

test("every demo agent follows Try again and Continue", async () => {
  const { owner } = await startDemo()
  for (const name of DEMO_NAMES) {
    const { id } = await owner.agent(name)
    const { target } = await owner.pending(id)
    const { text: task } = (await owner.all("steps", id)).find(
      ({ kind }) => kind === "user_message",
    )
    for (const text of [tryAgainText(target, task), continueText()]) {
      await owner.send({ type: "stop", agentId: id })
      await owner.agent(name, "stopped")
      await owner.call("POST /agents/:id/start", id, { task: text })
      await owner.pending(id, target)
    }
    expect(JSON.stringify(await owner.all("steps", id))).not.toContain("can't follow")
  }
})
