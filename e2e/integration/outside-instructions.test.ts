import { existsSync } from "node:fs"
import { expect, test } from "vitest"
import { until } from "../support"
import { isAlive, WAIT, WAITS_FOR_GO } from "./defined-agent.test-support"
import { scriptedAgent } from "./scripted-acp.test-support"

test("without steering, the action finishes and the instruction is the next prompt", async () => {
  const { agent, begin, nextTurn } = await scriptedAgent()
  await agent.allowAlways("mv *")
  const first = await begin()
  expect(await first.askToRun("mv a.jpg old")).toBe("allow_once")
  const instruction = await agent.instruct("/clear the videos last")
  expect(await first.askToRun("mv b.mp4 old")).toBe("reject_once")
  expect(first.cancelled).toBe(false)
  await first.complete("mv a.jpg old", "Moved")

  const second = await nextTurn()
  expect(first.cancelled).toBe(true)
  expect(second.text).toContain("\n/clear the videos last")
  expect(second.text).not.toMatch(/^\/|Tidy the house/)
  expect(await instruction.isRead()).toBe(false)
  expect(await second.askToRun("mv c.jpg old")).toBe("allow_once")
  await instruction.read()
})

test("a steered instruction holds the gate until the model has answered it", async () => {
  const { agent, script, turns, begin, connectTools } = await scriptedAgent({ steers: true })
  await agent.allowAlways("touch *")
  const turn = await begin()
  const tools = await connectTools()
  const running = tools.shell(WAITS_FOR_GO)
  await agent.answer(true)
  await agent.pidOf(WAIT)
  const instruction = await agent.instruct("Don't touch the videos")
  await agent.go()
  expect(await running).toBe("sorted 42")
  expect(script.steered).toEqual([expect.stringContaining("Don't touch the videos")])

  expect(await tools.shell("touch videos")).toContain("Not run")
  expect(await instruction.isRead()).toBe(false)
  await turn.say("I will leave the videos.")
  await instruction.read()
  await tools.shell("touch photos")
  turn.end()
  await agent.status("idle")

  expect(["videos", "photos"].map((name) => existsSync(agent.path(name)))).toEqual([false, true])
  expect([turns.length, script.steered.length, turn.cancelled]).toEqual([1, 1, false])
})

test("a steered instruction that the turn never took up becomes the next prompt", async () => {
  const { agent, script, begin, nextTurn } = await scriptedAgent({ steers: true })
  await agent.allowAlways("du *")
  const turn = await begin()
  await turn.askToRun("du -sh")
  const instruction = await agent.instruct("Buy milk too")
  await until(() => script.steered.length === 1)
  turn.end()
  expect((await nextTurn()).text).toContain("Buy milk too")
  expect(await instruction.isRead()).toBe(false)
})

test("Interrupt withdraws a request, ends a command, and restarts a deaf agent", async () => {
  const { agent, script, begin, nextTurn, connectTools } = await scriptedAgent()
  const turn = await begin()
  const running = (await connectTools()).shell(WAITS_FOR_GO)
  await agent.answer(true)
  const pid = await agent.pidOf(WAIT)
  const asked = turn.askToRun("ls")
  await agent.pending("ls")

  script.heedsCancel = false
  await agent.instruct("Do the bills instead", true)
  expect(await asked).toBe("cancelled")
  expect(await running).toMatch(/interrupted/i)
  expect(isAlive(pid)).toBe(false)
  expect((await nextTurn()).text).toContain("Do the bills instead")
  expect(script.session.how).toBe("load session-1")
})

test("a denial's note reaches the model, and three bare denials pause it", async () => {
  const { agent, turns, begin, nextTurn } = await scriptedAgent()
  void (await begin()).askToRun("rm a")
  await agent.answer(false, "Move it instead")
  const turn = await nextTurn()
  expect(turn.text).toContain("Move it instead")

  for (const command of ["mv a b", "mv a c", "mv a d"]) {
    const asked = turn.askToRun(command)
    await agent.answer(false)
    await asked
  }
  expect((await agent.status("idle")).activity).toContain("Paused")
  expect([turn.cancelled, turns.length]).toEqual([true, 2])
})

test("an instruction that the model never got stays unread, and goes with the next", async () => {
  const { agent, begin, nextTurn } = await scriptedAgent()
  ;(await begin()).end()
  await agent.status("idle")
  const first = await agent.instruct("Buy milk")
  ;(await nextTurn()).fail(new Error("The model is away"))
  expect(await agent.step("The model is away")).toMatchObject({ failed: true })
  expect(await first.isRead()).toBe(false)

  const second = await agent.instruct("And eggs")
  const turn = await nextTurn()
  expect(turn.text).toMatch(/Buy milk.*And eggs/s)
  await turn.say("Both noted.")
  await Promise.all([first.read(), second.read()])
})
