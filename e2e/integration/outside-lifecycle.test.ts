import { expect, test } from "vitest"
import { defineAgent } from "./defined-agent.test-support"
import { scriptedAgent } from "./scripted-acp.test-support"

test("the conversation resumes after the host is killed, or the owner is told", async () => {
  const { agent, script, begin, nextTurn } = await scriptedAgent()
  ;(await begin()).end()
  await agent.status("idle")
  await agent.restartHost()
  await agent.instruct("And the garage")
  await nextTurn()
  expect(script.session.how).toBe("load session-1")

  await agent.stop()
  script.remembers = false
  await begin()
  await agent.step("could not resume")
  expect(script.session.how).toBe("new")
  expect((await agent.steps()).map(({ text }) => text)).not.toContain("An old message")
})

test("an agent that dies leaves its last words, and its request cannot be allowed", async () => {
  const { agent, script, begin } = await scriptedAgent()
  ;(await begin()).askToRun("ls").catch(() => {})
  await agent.pending("ls")
  script.socket.destroy()
  await agent.status("stopped")
  expect(await agent.step("ended (status 3). Lost my model")).toMatchObject({ failed: true })
  expect(await agent.requests()).toMatchObject([{ status: "expired" }])
})

const scripted = (how: object) => async () => (await scriptedAgent(how)).agent

test.each([
  [
    "a missing program",
    () => defineAgent(["--with", "gemini"], { PATH: "/usr/bin:/bin" }),
    "npm install -g @google/gemini-cli",
  ],
  ["a missing --acp program", () => defineAgent(["--acp", "no-such-agent acp"]), "was not found"],
  ["a missing sign-in", scripted({ preset: true, signedIn: false }), "opencode auth login"],
  ["an old version", scripted({ preset: true, version: "1.9.0" }), "1.9.0 is not supported"],
])("%s is explained on the phone and by `reins doctor`", async (_case, define, advice) => {
  const agent = await define()
  expect((await agent.computer.reins("doctor")).stdout).toContain(advice)
  await agent.start("Tidy the house")
  await agent.status("stopped")
  expect(await agent.step(advice)).toMatchObject({ failed: true })
})
