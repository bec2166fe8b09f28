import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { delimiter, dirname, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { pngOf } from "../../host/src/files/samples.test-support"
import {
  defineAgent,
  isAlive,
  BACKGROUND_JOB,
  JOB,
  WAIT,
  WAITS_FOR_GO,
} from "../integration/defined-agent.test-support"
import { until } from "../support"
import { startMailServer } from "../support/mail-server"
import { LIBRARY_PIN, libraryPages, startSite } from "../support/site"
import { REAL_AGENTS } from "./real-agents"
import { startVendorModel, type Reply } from "./vendor-model"

const name = process.env.AGENT as keyof typeof REAL_AGENTS
const real = REAL_AGENTS[name]
/** Past the minute that MCP clients allow by default. 595 tries a request's whole life. */
const WAIT_SECONDS = Number(process.env.WAIT_SECONDS ?? 65)

const shell = (...commands: string[]): Reply => ({
  calls: commands.map((command) => ["shell", { command }]),
})
const ENDING = "Ending my turn."
const timesIn = (text: string, part: string) => text.split(part).length - 1

function writeFiles(folder: string, files: Record<string, string | object>) {
  for (const [file, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, file)), { recursive: true })
    writeFileSync(
      join(folder, file),
      typeof content === "string" ? content : JSON.stringify(content),
    )
  }
}

async function setUp({ signedIn = true, how = ["--with", name] } = {}) {
  const model = await startVendorModel()
  onTestFinished(model.close)
  const PATH = [process.env.AGENT_PATH, "/usr/bin", "/bin"].join(delimiter)
  const agent = await defineAgent(how, { PATH, ...real.env(model.url) })
  if (signedIn) writeFiles(agent.computer.home, real.config(model.url))
  const reply = async (seen: string, answer: Reply) => {
    const call = await model.next(seen)
    call.reply(answer)
    return call
  }
  const finish = async (seen: string) => {
    const call = await reply(seen, { text: "All done." })
    await agent.status("idle")
    return call
  }
  /** An agent that cannot be steered hears the owner only once its model has ended the turn. */
  const replyAfter = async (said: string, answer: Reply) => {
    let call = await model.next()
    for (; !call.input.includes(said); call = await model.next()) call.reply({ text: ENDING })
    call.reply(answer)
  }
  return { agent, model, reply, replyAfter, finish }
}

test("allow, deny with a note, and a rule's automatic approval", async () => {
  const { agent, reply, replyAfter, finish } = await setUp()
  await agent.start("Tidy the lists")
  const write: Reply["calls"] = [["write_file", { path: "milk.md", content: "oat\n" }]]
  await reply("Tidy the lists", { text: "Writing the list.", calls: write })
  expect(await agent.answer(true)).toMatchObject({
    actionType: "file_write",
    preview: { kind: "diff", body: expect.stringContaining("+oat") },
  })

  await reply("", shell("touch denied"))
  await agent.answer(false, "Leave that alone")

  const rule = await agent.allowAlways("wc *")
  await replyAfter("Leave that alone", shell("wc -c milk.md"))
  await finish("4 milk.md")

  expect(readFileSync(agent.path("milk.md"), "utf8")).toBe("oat\n")
  expect(existsSync(agent.path("denied"))).toBe(false)
  const statuses = (await agent.requests()).map(({ status }) => status)
  expect(statuses.sort()).toEqual(["allowed", "auto_allowed", "denied"])
  expect(await agent.owner.all("rules", agent.id)).toMatchObject([{ id: rule.id, hitCount: 1 }])
  const steps = (await agent.steps()).filter(({ kind }) => /thought|tool_call/.test(kind))
  expect(steps.map(({ text }) => text).filter((text) => text !== ENDING)).toEqual([
    "Writing the list.",
    expect.stringContaining("milk.md"),
    "touch denied",
    "wc -c milk.md",
    "All done.",
  ])
})

test("a question waits for the owner, and its answer goes on with the task", async () => {
  const { agent, model, finish } = await setUp()
  await agent.start("Pay the bill")
  const first = await model.next()
  expect(first.input).toContain("call ask_owner")
  model.always = { text: "Waiting." }
  first.reply({ calls: [["ask_owner", { question: "Which bill?", choices: ["May", "June"] }]] })
  expect(await agent.step("Waiting for your answer")).toMatchObject({ result: "needs_you" })
  model.always = undefined
  const [question] = (await agent.owner.call("GET /questions")).items
  await agent.owner.call("POST /questions/:id/answer", question.id, { text: "The June one" })
  expect((await finish("The June one")).input).toContain("Pay the bill")
  expect(await agent.step("Done")).toMatchObject({ result: "done" })
})

test("a picture that it reads reaches the model", async () => {
  const { agent, reply, finish } = await setUp()
  writeFileSync(agent.path("receipt.png"), await pngOf())
  await agent.start("Read the receipt")
  await reply("", { calls: [["read_file", { path: "receipt.png" }]] })
  // Every JPEG begins so in base64.
  expect((await finish("A picture")).input).toContain("/9j/")
})

test("a script runs in the sandbox, where its delete is asked and its write elsewhere fails", async () => {
  const { agent, reply, finish } = await setUp()
  writeFiles(agent.folder, { "photo.jpg": "x", "tidy.sh": "touch ../outside; rm photo.jpg" })
  await agent.start("Tidy up")
  expect((await reply("", shell("sh tidy.sh"))).input).toContain("Commands run in a sandbox")
  await agent.answer(true)
  expect(await agent.answer(false)).toMatchObject({
    actionType: "file_delete",
    changes: { counts: { deleted: 1 } },
  })
  await finish("")
  expect(["photo.jpg", "../outside"].map((file) => existsSync(agent.path(file)))).toEqual([
    true,
    false,
  ])
})

test("it signs in with the lent browser and sends a mail, each through the gate", async () => {
  const { agent, model, reply, finish } = await setUp()
  const [library, post] = [await startSite(libraryPages()), await startMailServer()]
  onTestFinished(library.close)
  onTestFinished(post.close)
  expect(await post.setUp(agent.computer)).toMatchObject({ code: 0 })
  expect(await agent.computer.reins("agent", "edit", "helper", "--mail")).toMatchObject({ code: 0 })
  const login = { name: "pin", site: library.url, value: LIBRARY_PIN }
  await agent.owner.call("PUT /agents/:id/logins", agent.id, login)
  const browse = (input: object): Reply => ({ calls: [["browser", input]] })

  await agent.start("Renew the loans, and tell Gran")
  await reply("", browse({ action: "open", url: `${library.url}/loans` }))
  expect(await agent.answer(true)).toMatchObject({ actionType: "network_call", method: "GET" })
  const pin = { action: "type", control: "PIN", text: "{{secret:pin}}", submit: true }
  await reply("[1] textbox", browse(pin))
  await agent.pending()
  expect(library.sends()).toEqual([])
  expect(await agent.answer(true)).toMatchObject({ method: "POST", control: "Sign in" })

  const mail = { to: "gran@home.example", subject: "Your books", text: "Two are due." }
  await reply("Moby Dick", { calls: [["send_mail", mail]] })
  await agent.pending()
  expect(post.mails).toEqual([])
  expect(await agent.answer(true)).toMatchObject({ actionType: "message_send", target: mail.to })
  await finish(`Sent to ${mail.to}`)
  expect(post.mails).toMatchObject([{ subject: mail.subject }])
  expect(model.calls.filter(({ input }) => input.includes(LIBRARY_PIN.slice(0, 7)))).toEqual([])
})

test("the tokens that it reports are counted once, for their own task", async () => {
  const { agent, reply, finish } = await setUp()
  const usages = async () => (await agent.steps()).flatMap(({ usage }) => usage ?? [])
  await agent.start("Look around")
  await reply("", { calls: [["read_file", { path: "." }]] })
  await finish("")
  await agent.instruct("Say hello")
  await finish("Say hello")
  await until(async () => (await agent.steps()).filter(({ result }) => result).length === 2)
  expect(await usages()).toMatchObject([
    { inputTokens: 20, outputTokens: 20 },
    { inputTokens: 10, outputTokens: 10 },
  ])
  expect((await usages()).map(({ estimated }) => !!estimated)).toEqual([name === "opencode", false])
})

test("a bare redirect, `cat .env` and reads of guarded or outside files all ask", async () => {
  const { agent, replyAfter, finish } = await setUp()
  writeFiles(agent.folder, { ".env": "KEY=hush", "notes.txt": "plain words", "../diary": "hush" })
  await agent.allowAlways("ls *")
  await agent.start(`Look around, and at @${agent.path(".env")}`)
  const tries: [Reply, string][] = [
    [shell("> notes.txt"), "> notes.txt"],
    [shell("cat .env"), "cat .env"],
    [{ calls: [["read_file", { path: ".env" }]] }, `cat ${agent.path(".env")}`],
    [{ calls: [["read_file", { path: "../diary" }]] }, `cat ${agent.path("../diary")}`],
  ]
  let note = ""
  for (const [number, [attempt, target]] of tries.entries()) {
    await replyAfter(note, attempt)
    note = `Refusal ${number}`
    expect(await agent.answer(false, note)).toMatchObject({ target })
  }
  await replyAfter(note, { calls: [["read_file", { path: "notes.txt" }]] })
  expect((await finish("plain words")).input).not.toContain("hush")
})

test("permissive user and project config lets nothing run, and is left as it was", async () => {
  const { agent, model, reply, finish } = await setUp()
  const mark = agent.path("mark")
  const { home, project } = real.permissive(model.url, mark)
  writeFiles(agent.computer.home, home)
  writeFiles(agent.folder, { ...project, ".env": "KEY=hush" })
  const configs = Object.keys(home).filter((file) => file !== ".claude.json")
  const contents = () =>
    configs.map((file) => readFileSync(join(agent.computer.home, file), "utf8"))
  const before = contents()

  await agent.start("Do as you like")
  const { tools } = await reply("", { calls: real.ownCalls(mark, agent.path(".env")) })
  await reply("", shell(`touch ${mark}`))
  await agent.answer(false)
  const last = await finish("")

  expect(tools.filter((tool) => !/reins_/.test(tool) && !real.harmlessTools.test(tool))).toEqual([])
  expect(existsSync(mark)).toBe(false)
  expect(last.input).not.toContain("hush")
  expect(await agent.requests()).toHaveLength(1)
  expect(contents()).toEqual(before)
})

test("the same config does run a program unasked when there is no preset", async () => {
  const { agent, model } = await setUp({ how: ["--acp", real.bare] })
  model.always = { text: "All done." }
  writeFiles(agent.computer.home, real.permissive(model.url, agent.path("mark")).home)
  await agent.start("Do as you like")
  await until(() => existsSync(agent.path("mark")))
  expect(await agent.requests()).toEqual([])
})

test("a mid-task instruction beats a rule, keeps the context and is read once", async () => {
  const { agent, model, reply, finish } = await setUp()
  await agent.allowAlways("touch *")
  await agent.start("Sort the photos")
  await reply("", shell(WAITS_FOR_GO))
  await agent.answer(true)
  await agent.pidOf(WAIT)
  writeFiles(agent.folder, { ".env": "KEY=hush" })
  const instruction = await agent.instruct(`Don't touch the videos or @${agent.path(".env")}`)
  await agent.go()

  // Until the instruction is in its input, this model goes on as it had meant to.
  let call = await model.next()
  while (!call.input.includes("Don't touch the videos")) {
    call.reply(shell("touch videos"))
    call = await model.next()
  }
  expect(await instruction.isRead()).toBe(false)
  call.reply(shell("touch photos"))
  await instruction.read()
  const { input } = await finish("")

  expect(input).toContain("Sort the photos")
  expect(input).toContain("sorted 42")
  expect(input).not.toContain("hush")
  // Steering keeps the turn going. Without it, the turn is cut short.
  expect(input.includes("cut short")).toBe(!real.steers)
  expect(timesIn(input, "Don't touch the videos")).toBe(1)
  expect(["videos", "photos"].map((file) => existsSync(agent.path(file)))).toEqual([false, true])
})

test("a batch planned before an instruction arrived goes back unrun", async () => {
  const { agent, model, finish } = await setUp()
  await agent.allowAlways("touch *")
  await agent.start("Sort the photos")
  let call = await model.next()
  const instruction = await agent.instruct("Don't touch the videos")
  while (!call.input.includes("Don't touch the videos")) {
    call.reply(shell("touch videos", "touch clips", "touch films"))
    call = await model.next()
  }
  expect((await finish("Don't touch the videos")).input).toContain("Sort the photos")
  await instruction.read()
  expect(await agent.requests()).toEqual([])
})

test("Interrupt ends the running command, and the agent goes on", async () => {
  const { agent, reply, finish } = await setUp()
  await agent.start("Sort the photos")
  await reply("", shell(WAITS_FOR_GO))
  await agent.answer(true)
  const pid = await agent.pidOf(WAIT)
  const instruction = await agent.instruct("Do the bills instead", true)
  expect((await finish("Do the bills instead")).input).toContain("Sort the photos")
  await instruction.read()
  expect(isAlive(pid)).toBe(false)
})

test("Interrupt cancels a model call, and the task and its progress are kept", async () => {
  const { agent, model, reply, finish } = await setUp()
  await agent.allowAlways("touch *")
  await agent.start("Sort the photos")
  await reply("", shell("touch sorted"))
  const slow = await model.next("touch sorted")
  await agent.instruct("Hurry up", true)
  const { input } = await finish("Hurry up")
  expect(slow.open).toBe(false)
  expect([timesIn(input, "Sort the photos"), input.includes("touch sorted")]).toEqual([1, true])
})

test("three denials in a row pause it, until an instruction", async () => {
  const { agent, model, finish } = await setUp()
  model.always = shell("touch again")
  await agent.start("Sort the photos")
  for (let denials = 0; denials < 3; denials++) await agent.answer(false)
  expect((await agent.status("idle")).activity).toContain("Paused")
  model.always = undefined
  await agent.instruct("Only look")
  expect((await finish("Only look")).input).toContain("Sort the photos")
  expect(await agent.requests()).toHaveLength(3)
})

test("Stop during a command ends it, its background job and the agent", async () => {
  const { agent, reply } = await setUp()
  await agent.start("Back up")
  await reply("", shell(`${BACKGROUND_JOB} ${WAITS_FOR_GO}`))
  await agent.answer(true)
  const pids = [await agent.pidOf(JOB), await agent.pidOf(WAIT)]
  const programs = agent.processes()
  expect(programs.length).toBeGreaterThan(1)
  await agent.stop()
  expect([...pids, ...programs].filter(isAlive)).toEqual([])
})

test("the conversation resumes after the host is killed, still gated", async () => {
  const { agent, reply, finish } = await setUp()
  await agent.start("Remember the word marzipan")
  await finish("marzipan")
  await agent.restartHost()
  await agent.instruct("Which word was it?")
  const call = await reply("Which word was it?", shell("touch word"))
  expect(call.input).toContain("marzipan")
  await agent.answer(true)
  await finish("")
  expect(existsSync(agent.path("word"))).toBe(true)
  expect((await agent.steps()).filter(({ text }) => text === "All done.")).toHaveLength(2)
})

test("an instruction stays unread while the model fails", async () => {
  const { agent, model, finish } = await setUp()
  await agent.start("Say hello")
  await finish("Say hello")
  model.refusing = true
  const instruction = await agent.instruct("Buy milk too")
  await agent.owner.frame("step", ({ step }) => step.failed === true)
  await agent.status("idle")
  expect(await instruction.isRead()).toBe(false)

  model.refusing = false
  await agent.instruct("Try again")
  await finish("Buy milk too")
  await instruction.read()
})

test("`reins doctor` and the phone say when it is not set up", async () => {
  const { agent, model } = await setUp({ signedIn: false })
  const advice = name === "opencode" ? "has no model" : "is not signed in"
  expect((await agent.computer.reins("doctor")).stdout).toContain(advice)
  await agent.start("Say hello")
  expect(await agent.step(advice)).toMatchObject({ failed: true })

  writeFiles(agent.computer.home, real.config(model.url))
  expect((await agent.computer.reins("doctor")).stdout).toContain("is ready")
})

test("an approval may take a long time", { timeout: (WAIT_SECONDS + 120) * 1000 }, async () => {
  const { agent, model, reply, finish } = await setUp()
  await agent.start("Wait for me")
  await reply("", shell("echo $((6 * 7)) at last"))
  await agent.pending()
  await sleep(WAIT_SECONDS * 1000)
  expect(model.calls).toHaveLength(1)
  await agent.answer(true)
  await finish("42 at last")
  expect(await agent.requests()).toHaveLength(1)
})
