import { expect, test } from "vitest"
import { startHousehold } from "../support"
import { calendarOf } from "./calendar.test-support"
import { agentWhere, definedAgent } from "./host.test-support"

/** The owner's own run was idle when its schedule started the next. */
async function afterScheduledStart() {
  const { world, owner, computer } = await startHousehold()
  const { at, goTo } = calendarOf(world, computer)
  await goTo(0, "05:00")
  const { id } = await definedAgent(computer, "tidy", [])
  const daily = { cron: "0 7 * * *", timeZone: "UTC", task: "Tidy up" }
  await owner.call("POST /agents/:id/schedules", id, daily)
  await computer.reins("run", "tidy", "First", "--wait")
  const seen = await owner.agent("tidy", "idle")
  const framesBefore = owner.frames.length
  await goTo(0, "07:00")
  await owner.frame("agent.status", ({ agent }) => agent.runId !== seen.runId && !!agent.result)
  return { owner, id, at, seen, told: owner.frames.slice(framesBefore) }
}

test("a phone is not told that an agent has stopped when its schedule starts it again", async () => {
  const { told } = await afterScheduledStart()
  expect(told.filter(({ agent }) => agent?.status === "stopped")).toEqual([])
})

test("a Stop that waited on the phone ends what a schedule has started since", async () => {
  const { owner, id, at, seen } = await afterScheduledStart()
  await owner.send({ type: "stop", agentId: id, runId: seen.runId, at: at(0, "06:00") })
  const { schedules } = await agentWhere(owner, id, ({ status }) => status === "stopped")
  expect(schedules).toMatchObject([{ paused: true }])
})
