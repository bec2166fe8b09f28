import { readFileSync } from "node:fs"
import { expect, expectAccessible, signIn, test } from "../support/browser"
import { startDisplayMode } from "./app.test-support"
import { call } from "../support/owner"
import { Worker } from "../support/worker"

const routes = readFileSync(new URL("../../phone/app/routes/params.ts", import.meta.url), "utf8")
const SCREENS = [...routes.matchAll(/^ {2}([A-Z]\w+):/gm)].map(([, name]) => name)

test("every screen is accessible, and contacts no address but the relay", async ({
  page,
  context,
  world,
  owner,
  computer,
}) => {
  test.slow()
  const addresses = new Set<string>()
  const note = (url: string) => addresses.add(new URL(url.replace(/^ws/, "http")).origin)
  context.on("request", (request) => note(request.url()))
  page.on("websocket", (socket) => note(socket.url()))
  // The relay's content security policy would stop a request before it could be seen above.
  await context.exposeFunction("noteBlocked", (url: string) => addresses.add(`blocked ${url}`))
  await context.addInitScript(
    `addEventListener("securitypolicyviolation", (event) => noteBlocked(event.blockedURI))`,
  )

  const agent = await computer.puppet("Photos")
  const elsewhere = (await world.link()).url
  await agent.say(`![a picture](${elsewhere}/seen.png) <img src="${elsewhere}/seen.png">`)
  const rule = await owner.addRule(agent.id, { actionType: "shell_command", pattern: "du *" })
  void agent.ask("git status")
  const request = await owner.pending(agent.id)
  const newCode = async () => (await owner.call("POST /pairing", "", { target: "display" })).code
  const { display } = await call(world.url, "POST /pairing/display", {
    token: (await world.signIn()).token,
    input: { code: await newCode(), name: "Hall" },
  })
  await owner.call("PUT /me/pro", "", { active: true })

  const worker = await Worker.start(computer)
  const picture = `![a picture](${elsewhere}/seen.png)`
  const written = worker.use("write_file", { path: "plan.md", content: `# Plan\n${picture}` })
  const callId = (await worker.pending()).id
  await owner.decide(callId, { allow: true })
  await written
  await worker.finish()

  const invited = await owner.call("POST /pairing", "", { target: "device" })
  const builtIn = `agents/${worker.id}`
  const at = `agents/${agent.id}`
  /** Each screen's address, and words that show it has loaded. */
  const tour = {
    Agents: ["agents", "study-pc"],
    Inbox: ["inbox", "git status"],
    AllRules: ["rules", "du *"],
    Displays: ["displays", "Hall"],
    Settings: ["settings", "Not asked yet"],
    Devices: ["devices", "This device"],
    Pair: ["pair/host", "Waiting for your computer"],
    Join: [`join?code=${invited.code}`, "already signed in to that account"],
    Away: ["away", "1 request waits"],
    Transcript: [`${at}/transcript`, "a picture"],
    AgentRequests: [`${at}/requests`, "git status"],
    AgentRules: [`${at}/rules`, "du *"],
    AgentOptions: [`${at}/options`, "Archive"],
    TranscriptSearch: [`${at}/search`, "Search"],
    NewAgent: ["new-agent", "reins setup"],
    Schedules: [`${builtIn}/schedules`, "Schedules"],
    ScheduleEditor: [`${builtIn}/schedule-editor`, "Weekly"],
    StandingInstructions: [`${builtIn}/standing-instructions`, "Standing instructions"],
    Notes: [`${builtIn}/notes`, "What it has noted for later tasks"],
    Spending: [`${builtIn}/usage`, "Tokens for one task"],
    Purchases: [`${builtIn}/purchases`, "It has bought nothing."],
    Logins: [`${builtIn}/logins`, "No logins yet."],
    Kept: [`${builtIn}/kept`, "No files are kept."],
    Changes: [`${builtIn}/changes?callId=${callId}`, "plan.md"],
    Undo: [`${builtIn}/undo?callId=${callId}`, "plan.md"],
    Folder: [`${builtIn}/folder`, "plan.md"],
    File: [`${builtIn}/file?path=${encodeURIComponent(`${worker.folder}/plan.md`)}`, "a picture"],
    RequestReview: [`requests/${request.id}`, "Always Allow"],
    RuleEditor: [`${at}/rule-editor?requestId=${request.id}`, "Pattern"],
    RuleDetail: [`${at}/rules/${rule.id}`, "du *"],
    CopyRules: [`${at}/copy-rules`, "Copy rules"],
    SendToDisplay: [`displays/${display.id}`, "Note text"],
    // A browser either has no English speech model or offers to download one.
    Voice: ["voice", "English speech"],
    BecomeDisplay: ["become-display", "Display name"],
  }
  const others = ["SignIn", "DisplayMode", "Main", "Agent"]
  expect([...Object.keys(tour), ...others].sort()).toEqual(SCREENS.sort())

  await signIn(page, world)
  for (const [screen, [path, words]] of Object.entries(tour)) {
    await test.step(screen, async () => {
      await page.goto(`${world.url}/app/${path}`)
      await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible()
      await expectAccessible(page)
    })
  }
  await startDisplayMode(page, await newCode())
  await worker.model.close()
  expect([...addresses]).toEqual([world.url])
})
