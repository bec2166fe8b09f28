import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { expect, test } from "vitest"
import { until } from "../support"
import { LIBRARY_PIN, libraryPages } from "../support/site"
import { isAlive, BACKGROUND_JOB, JOB, WAIT, WAITS_FOR_GO } from "./defined-agent.test-support"
import { scriptedAgent } from "./scripted-acp.test-support"
import { site } from "./web.test-support"

test("an agent's own request is answered only once, by the owner or a rule", async () => {
  const { agent, begin } = await scriptedAgent()
  expect(agent.added.stdout).toMatch(/gates .*what .* asks about/)
  const turn = await begin()
  await turn.say("Which ", "agent_thought_chunk")
  await turn.say("branch?", "agent_thought_chunk")

  const status = turn.askToRun("git status")
  const request = await agent.pending("git status")
  const ruleDraft = { actionType: "shell_command", pattern: "git *" }
  await agent.owner.decide(request.id, { allow: true, ruleDraft })
  expect(await status).toBe("allow_once")
  await turn.complete("git status", "On branch main")

  expect(await turn.askToRun("git log")).toBe("allow_once")
  await turn.complete("git log", "No commits")
  const chained = turn.askToRun("git log; rm list")
  await agent.answer(false)
  expect(await chained).toBe("reject_once")
  await turn.complete("unasked", "milk", { kind: "execute", title: "cat list" })
  turn.end()
  await agent.status("idle")

  const steps = await agent.steps()
  const shown = steps.filter(({ kind }) => kind !== "user_message")
  expect(shown.map(({ kind, text, outcome }) => `${kind} ${outcome ?? text}`)).toEqual([
    "thought On it.",
    "thought Which branch?",
    "tool_call git status",
    "decision allowed",
    "output On branch main",
    "tool_call git log",
    "decision auto_allowed",
    "output No commits",
    "tool_call git log; rm list",
    "decision denied",
    "tool_call Ran without asking: cat list",
    "output milk",
    "output Done",
  ])
  expect(steps.filter(({ callId }) => callId === request.id)).toHaveLength(3)
})

test("what cannot be read, changes, or cannot be allowed just once is never let through", async () => {
  const { agent, begin } = await scriptedAgent()
  await agent.owner.addRule(agent.id, { actionType: "other", pattern: "*" })
  const turn = await begin()
  const describe = (toolCallId: string, command: string) =>
    turn.update({ sessionUpdate: "tool_call_update", toolCallId, rawInput: { command } })

  const vague = turn.ask({ kind: "execute", title: "ls" })
  expect(await agent.answer(false)).toMatchObject({ actionType: "other", unreadable: true })
  expect(await vague).toBe("reject_once")

  const late = turn.ask({ toolCallId: "late", kind: "execute" })
  await describe("late", "ls")
  await agent.pending("ls")
  await describe("late", "rm -r lists")
  await turn.say("Waiting.")
  await agent.owner.frame("step.draft", ({ text }) => text === "Waiting.")
  await agent.answer(true)
  expect(await late).toBe("reject_once")

  const always = [{ kind: "allow_always" as const, optionId: "allow_always", name: "Always" }]
  expect(await turn.ask({ title: "ls", rawInput: { all: true } }, always)).toBe("cancelled")
  const huge = await turn.askToRun(`echo ${"x".repeat(70_000)}`, "huge")
  expect(huge).toBe("reject_once")
  expect(await agent.requests()).toHaveLength(2)
})

test("lent tools ask once, wait out the request, and serve this run alone", async () => {
  const { agent, begin, connectTools } = await scriptedAgent()
  const turn = await begin()
  const tools = await connectTools()
  expect((await tools.client.listTools()).tools.map(({ name }) => name)).toEqual([
    "shell",
    "read_file",
    "write_file",
    "delete_file",
    "fetch",
    "browser",
    "show_on_display",
    "hand_off",
    "ask_owner",
    "keep_note",
  ])
  const stranger = await fetch(tools.url, {
    method: "POST",
    headers: { authorization: "Bearer x" },
  })
  expect(stranger.status).toBe(403)

  const input = { path: "milk.md", content: "oat\n" }
  const own = { toolCallId: "lent", name: "mcp__reins__write_file", rawInput: input }
  expect(await turn.ask(own)).toBe("allow_once")
  const written = tools.call("write_file", input)
  await agent.pending()
  await agent.world.skip(9.5 * 60_000)
  await agent.answer(true)
  await written
  await turn.complete("lent", "Written")
  expect(readFileSync(agent.path("milk.md"), "utf8")).toBe("oat\n")
  expect(await agent.requests()).toHaveLength(1)

  writeFileSync(agent.path(".env"), "KEY=hush")
  expect(await tools.call("read_file", { path: "milk.md" })).toBe("oat\n")
  const secret = tools.call("read_file", { path: ".env" })
  await agent.pending()
  await agent.world.skip(10 * 60_000)
  expect(await secret).not.toContain("hush")

  const givingUp = new AbortController()
  const abandoned = tools.call("shell", { command: "touch late" }, givingUp.signal)
  await agent.pending("touch late")
  givingUp.abort()
  await expect(abandoned).rejects.toThrow()
  await until(async () => (await agent.requests()).every(({ status }) => status !== "pending"))

  await agent.allowAlways("touch *")
  turn.end()
  await agent.status("idle")
  expect(await tools.shell("touch late")).toContain("Not run")
  expect(existsSync(agent.path("late"))).toBe(false)
})

test.each([false, true])(
  "Stop ends the agent, its command (unconfined: %s), a background job and the tool server",
  async (unconfined) => {
    const { agent, begin, connectTools } = await scriptedAgent()
    const turn = await begin()
    const tools = await connectTools()
    tools
      .call("shell", { command: `${BACKGROUND_JOB} ${WAITS_FOR_GO}`, unconfined })
      .catch(() => {})
    await agent.answer(true)
    const pids = [await agent.pidOf(JOB), await agent.pidOf(WAIT), ...agent.processes()]
    turn.askToRun("ls").catch(() => {})
    const request = await agent.pending("ls")

    await agent.stop()
    expect(pids.filter(isAlive)).toEqual([])
    expect((await agent.requests()).find(({ id }) => id === request.id).status).toBe("denied")
    await expect(fetch(tools.url)).rejects.toThrow()
  },
)

test("a preset's program runs away from the project, may use no tool of its own, and is stopped if it does", async () => {
  const { agent, script, begin } = await scriptedAgent({ preset: true })
  const turn = await begin()
  expect(script.session.cwd).toContain(agent.computer.stateFolder)
  expect(turn.text).toContain(`Your folder is ${agent.folder}`)
  expect(turn.text).toContain("call ask_owner")
  await agent.allowAlways("touch *")
  expect(await turn.askToRun("touch list")).toBe("reject_once")
  await turn.complete("own", "", { kind: "execute", title: "touch list" })
  await agent.status("stopped")
  expect(await agent.step("a tool of its own")).toMatchObject({ failed: true })
})

test("an outside agent signs in with the lent browser, and is never told the login", async () => {
  const { agent, begin, connectTools } = await scriptedAgent()
  const library = await site(libraryPages())
  const login = { name: "pin", site: library.url, value: LIBRARY_PIN }
  await agent.owner.call("PUT /agents/:id/logins", agent.id, login)
  await agent.owner.addRule(agent.id, { actionType: "network_call", pattern: library.place })
  await begin()
  const tools = await connectTools()
  await tools.call("browser", { action: "open", url: `${library.url}/loans` })
  const typing = { action: "type", control: "PIN", text: "{{secret:pin}}" }
  expect(await tools.call("browser", typing)).toContain('textbox "PIN" = "{{secret:pin}}"')
  expect(await tools.call("browser", { action: "click", control: "Sign in" })).toContain(
    "Your loans",
  )
})
