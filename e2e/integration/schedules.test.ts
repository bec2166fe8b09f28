import { describe, expect, it } from "vitest"
import type { MockScript } from "../../host/src/agents/built-in/mock-model.test-support"
import { startHousehold, until } from "../support"
import { Bearer, call } from "../support/bearer"
import { calendarOf } from "./calendar.test-support"
import { agentWhere, definedAgent, stepSaying, textsOf } from "./host.test-support"

/** Early on a Monday, with an agent that is to tidy up at 07:00 each day. */
async function withDailyChore(script: MockScript = []) {
  const household = await startHousehold()
  const { world, owner, computer } = household
  const calendar = calendarOf(world, computer)
  await calendar.goTo(0, "05:00")
  const { id, model } = await definedAgent(computer, "tidy", script)
  const add = (cron: string, task: string) =>
    owner.call("POST /agents/:id/schedules", id, { cron, timeZone: "UTC", task })
  const schedule = await add("0 7 * * *", "Tidy up")
  const tasks = () => model.requests.map((request) => textsOf(request, "user").at(-1))
  /** The schedule once it has dealt with that day's start. */
  const afterDay = async (day: number) => {
    const next = calendar.at(day + 1, "07:00")
    const agent = await agentWhere(owner, id, ({ schedules }) => schedules[0].nextAt === next)
    return agent.schedules[0]
  }
  const idle = () => owner.agent("tidy", "idle")
  return { ...household, ...calendar, id, add, schedule, tasks, afterDay, idle }
}

describe("a schedule", () => {
  it("starts once, with the relay down and over a crash", async () => {
    const { computer, at, goOfflineTo, schedule, tasks, afterDay, idle } = await withDailyChore()
    expect(schedule).toMatchObject({ nextAt: at(0, "07:00"), paused: false, last: null })
    await goOfflineTo(0, "07:00")
    await until(() => tasks().length > 0)
    await computer.daemon.restart()
    computer.link.restore()
    expect((await afterDay(0)).last).toEqual({ dueAt: at(0, "07:00"), outcome: "started" })
    await idle()
    expect(tasks()).toEqual(["Tidy up"])
  })

  it("made with --hourly starts at that minute of each hour", async () => {
    const { owner, computer, id, at, goTo, tasks } = await withDailyChore()
    const hourly = ["--hourly", "15", "--time-zone", "UTC"]
    expect((await computer.reins("schedule", "add", "tidy", "Look", ...hourly)).code).toBe(0)
    for (const [now, next] of [
      ["05:15", "06:15"],
      ["06:15", "07:15"],
    ]) {
      await goTo(0, now)
      await agentWhere(
        owner,
        id,
        ({ status, schedules }) =>
          status === "idle" && schedules.some(({ nextAt }) => nextAt === at(0, next)),
      )
    }
    expect(tasks()).toEqual(["Look", "Look"])
  })

  it("runs once and late after days away, and two that were missed take turns", async () => {
    const { owner, computer, id, at, add, goTo, tasks, afterDay } = await withDailyChore()
    await add(at(1, "09:00").slice(0, 16), "Pay the rent")
    await computer.daemon.kill("SIGTERM")
    await goTo(3, "12:00")
    await computer.daemon.start()
    expect((await afterDay(3)).last.outcome).toBe("late")
    expect((await stepSaying(owner, id, "Started late")).text).toMatch(/Mon.*07:00/)
    await agentWhere(
      owner,
      id,
      ({ schedules, result }) => !schedules[1].nextAt && result === "done",
    )
    expect(tasks()).toEqual(["Tidy up", "Pay the rent"])
  })

  it("waits its turn, once, while the agent is working", async () => {
    let finish = () => {}
    const chore = await withDailyChore([{ text: "Busy", hold: new Promise((go) => (finish = go)) }])
    const { owner, computer, id, at, goTo, tasks, afterDay, idle } = chore
    await computer.reins("run", "tidy", "A long job")
    await until(() => tasks().length > 0)
    await goTo(0, "07:05")
    expect((await owner.agent("tidy")).schedules).toMatchObject([
      { nextAt: at(0, "07:00"), last: null },
    ])
    finish()
    expect((await afterDay(0)).last.outcome).toBe("late")
    await stepSaying(owner, id, "Started late")
    await idle()
    expect(tasks()).toEqual(["A long job", expect.stringContaining("Tidy up")])
  })

  it("keeps a single start over a Stop, for an agent that has never run, until it is resumed", async () => {
    const { owner, computer, id, at, add, goTo, tasks, afterDay, idle } = await withDailyChore()
    await add(at(0, "06:00").slice(0, 16), "Pay the rent")
    await owner.send({ type: "stop", agentId: id })
    await agentWhere(owner, id, ({ schedules }) => schedules[0].paused)
    await goTo(0, "07:00")
    expect((await afterDay(0)).last).toMatchObject({ outcome: "skipped", cause: "paused" })
    expect(tasks()).toEqual([])
    expect((await computer.reins("schedule", "resume", "tidy")).code).toBe(0)
    await idle()
    expect(tasks()).toEqual(["Pay the rent"])
  })

  it("is neither paused nor resumed by a limited device", async () => {
    const { world, owner, id, idle } = await withDailyChore()
    const access = { agentIds: [id], approve: false }
    const { code } = await owner.call("POST /pairing", "", { target: "device", access })
    const { token } = await call(world.url, "POST /pairing/device", {
      input: { code, name: "Kid" },
    })
    const child = new Bearer(world.url, token)
    const socket = await child.connect()
    for (const [stopper, paused] of [
      [socket, false],
      [owner, true],
    ]) {
      await child.call("POST /agents/:id/start", id, { task: "Sums" })
      await idle()
      await stopper.send({ type: "stop", agentId: id })
      expect((await owner.agent("tidy", "stopped")).schedules).toMatchObject([{ paused }])
    }
    await child.call("POST /agents/:id/start", id, { task: "Sums" })
    expect((await idle()).schedules).toMatchObject([{ paused: true }])
    socket.socket.terminate()
  })

  it("is paused by Stop until the owner starts the agent, and then makes nothing up", async () => {
    const { owner, computer, id, goTo, tasks, afterDay, idle } = await withDailyChore()
    await computer.reins("run", "tidy", "First", "--wait")
    await owner.send({ type: "stop", agentId: id })
    await owner.agent("tidy", "stopped")
    await goTo(0, "07:00")
    expect(await afterDay(0)).toMatchObject({ paused: true, last: { outcome: "skipped" } })
    expect((await computer.reins("schedule", "list")).stdout).toContain("paused by Stop")

    await computer.reins("run", "tidy", "Second", "--wait")
    await goTo(1, "07:00")
    expect(await afterDay(1)).toMatchObject({ paused: false })
    await idle()
    expect(tasks()).toEqual(["First", "Second", "Tidy up"])
  })

  it("has its run ended by a Stop that was tapped before, while the computer was away", async () => {
    const { owner, computer, id, goOfflineTo, tasks } = await withDailyChore()
    await computer.reins("run", "tidy", "First", "--wait")
    await owner.agent("tidy", "idle")
    computer.link.cut()
    await owner.send({ type: "stop", agentId: id })
    await agentWhere(owner, id, ({ stopRequestedAt }) => stopRequestedAt)
    await goOfflineTo(0, "07:00")
    await until(() => tasks().length === 2)
    computer.link.restore()
    expect((await owner.agent("tidy", "stopped")).schedules).toMatchObject([{ paused: true }])
  })

  it("is made, changed and removed by the owner alone", async () => {
    const { owner, computer, id, at, add, schedule } = await withDailyChore()
    const weekly = ["--weekly", "fri 18:00", "--time-zone", "UTC"]
    const added = await computer.reins("schedule", "add", "tidy", "The", "list", ...weekly)
    expect(added.stdout).toMatch(/next due on Fri.*18:00/)
    const change = { cron: "0 8 * * *", timeZone: "UTC", task: "Dust" }
    const onSchedule = (method: string, input?: object) =>
      owner.call(`${method} /agents/:id/schedules/${schedule.id}` as never, id, input as never)
    await onSchedule("PUT", change)
    const { items } = await owner.call("GET /agents/:id/schedules", id)
    expect(items).toMatchObject([
      { task: "Dust", nextAt: at(0, "08:00") },
      { task: "The list", nextAt: at(4, "18:00") },
    ])

    const script = await computer.puppet("sly")
    const fromRun = await script.reins("schedule", "add", "tidy", "Mine", "--daily", "03:00")
    expect(fromRun).toMatchObject({ code: 2, stderr: expect.stringContaining("inside a run") })
    await expect(add("soon", "Never")).rejects.toMatchObject({ code: "bad_input" })
    await expect(owner.call("POST /agents/:id/schedules", script.id, change)).rejects.toThrow(
      "script",
    )

    await computer.reins("schedule", "remove", items[1].id.slice(0, 8))
    await onSchedule("DELETE")
    expect((await owner.call("GET /agents/:id/schedules", id)).items).toEqual([])
  })
})
