import { mkdirSync, readdirSync, writeFileSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, test } from "vitest"
import { defineAgent } from "../integration/defined-agent.test-support"
import { until } from "../support"
import { CONTEXT_TOKENS, startLlamaServer } from "./llama-server"

/** On two cores the model writes a word or two a second. */
const MODEL_MS = 15 * 60_000

test("a real model does a chore: a request, an instruction, a rule's answer and a Stop", async () => {
  const endpoint = await startLlamaServer()
  const options = ["--model", "local", "--endpoint", endpoint, "--context-tokens", CONTEXT_TOKENS]
  const agent = await defineAgent(options)
  const { owner } = agent
  const afterModel = <Seen>(look: () => Promise<Seen>, what: string) =>
    until(() => sleep(1000).then(look), what, MODEL_MS)
  const pending = async () => (await agent.requests()).find(({ status }) => status === "pending")
  const results = async () => (await agent.steps()).flatMap(({ result }) => result ?? [])
  /** The next request, unless the task ends first. */
  async function nextRequest() {
    const ended = (await results()).length
    await afterModel(async () => (await pending()) ?? (await results())[ended], "the model")
    return pending()
  }
  mkdirSync(agent.path("Bills"))
  for (const name of ["water.txt", "power.txt"]) writeFileSync(agent.path(name), "Due: 38.20\n")

  await agent.start("Use the shell to move water.txt into Bills/ with mv.")
  const request = await nextRequest()
  expect(request).toMatchObject({ target: expect.stringMatching(/^mv .*water\.txt/) })
  const instruction = await agent.instruct("Now use the shell to move power.txt into Bills/ too.")
  const ruleDraft = { actionType: "shell_command", pattern: "mv *" }
  await owner.decide(request.id, { allow: true, ruleDraft })

  // So small a model may try a move again, which would now overwrite and so asks.
  for (let again; (again = await nextRequest());) await owner.decide(again.id, { allow: false })
  expect(await results()).toEqual([expect.stringMatching(/done|needs_you/)])
  expect(await instruction.isRead()).toBe(true)
  expect(readdirSync(agent.path("Bills"))).toEqual(["power.txt", "water.txt"])
  expect(await agent.requests()).toContainEqual(
    expect.objectContaining({
      status: "auto_allowed",
      target: expect.stringContaining("power.txt"),
    }),
  )

  await agent.instruct("Run this shell command: tail -f Bills/water.txt")
  const endless = await nextRequest()
  expect(endless?.target).toMatch(/^tail -f/)
  await owner.decide(endless.id, { allow: true })
  await owner.frame("step.draft", ({ text }) => text.includes("Due: 38.20"))
  await agent.stop()
  expect(agent.processes()).toEqual([])

  console.log((await agent.steps()).map(({ kind, text }) => `${kind}: ${text}`).join("\n"))
})
