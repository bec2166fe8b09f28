import { mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { startMockModel, textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { root } from "../../scripts/lib/steps.js"
import { expect, test } from "../support/browser"
import { launch } from "../support/command"
import { Terminal } from "../support/terminal"
import { button, cards, choice, header, openTab, part, row, seen } from "./app.test-support"
import { goBack, inspect, openOption, runs } from "./built-in.test-support"

const field = (page, name) => page.getByRole("textbox", { name, exact: true })
const PASSES_SETUP = { calls: [{ name: "read_file", input: { path: "shopping.txt" } }] }

test("a newcomer gets from `reins start` and `reins setup` to a scheduled agent", async ({
  page,
}) => {
  const home = realpathSync(mkdtempSync(join(tmpdir(), "reins-")))
  const env = { PATH: process.env.PATH, HOME: home, REINS_HOME: join(home, "reins") }
  const reins = (...args) =>
    launch(process.execPath, [join(root, "dist/reins.js"), ...args], { env })
  const folders = ["Downloads", "Pictures"].map((name) => join(home, name))
  for (const folder of folders) mkdirSync(folder)
  const model = await startMockModel([PASSES_SETUP, runs("ls -a"), { text: "Nothing to tidy." }])
  const terminal = new Terminal(reins("start", "--port", "0"))
  try {
    await page.goto(await terminal.address())
    await page.getByLabel("Email").fill("owner@home.example")
    await button(page, "Send code").click()
    await page.getByLabel("One-time code").fill(await terminal.read(/code for \S+: (\d{6})/))
    await button(page, "Sign in").click()
    terminal.type(await page.getByTestId("pairing-code").innerText())
    await expect(part(page, "paired-host")).toContainText("online")
    await expect(
      seen(page, "No agents yet. Start one on your computer after pairing."),
    ).toBeVisible()
    await expect(seen(page, /Run “reins setup” there once/)).toBeVisible()
    await inspect(page, "agents-empty")
    await button(page, "New agent").click()
    await expect(button(page, "Check again")).toBeVisible()
    await inspect(page, "new-agent-not-set-up")

    const setup = reins("setup", "--model", "m", "--endpoint", model.url, "--folder", ...folders)
    expect(await setup.finished).toMatchObject({ code: 0 })
    await button(page, "Check again").click()
    await choice(page, "Tidy downloads").click()
    await expect(button(page, "Folder: ~/Downloads")).toBeVisible()
    await inspect(page, "new-agent")
    const chooser = page.waitForEvent("filechooser")
    await button(page, "Choose files").click()
    await (await chooser).setFiles({ name: "bill.txt", mimeType: "", buffer: Buffer.from("38.20") })
    await expect(seen(page, "bill.txt")).toBeVisible()
    await inspect(page, "new-agent-attached")
    await page.getByRole("radio", { name: /Look freely/ }).scrollIntoViewIfNeeded()
    await inspect(page, "new-agent-choices")
    await page.getByRole("switch", { name: "Also start now" }).scrollIntoViewIfNeeded()
    await inspect(page, "new-agent-schedule")
    await button(page, "Create and start").click()

    // Its first command needed no question, so the rule was there before the task.
    await expect(part(page, "ending")).toContainText("Done")
    await expect(part(page, "call")).toContainText(/^ls -a.*Allowed by rule/s)
    expect(textsOf(model.requests[1], "system").join()).toContain("from the last two days")
    expect(textsOf(model.requests[1], "user").join()).toContain("bill.txt")
    expect(readFileSync(join(folders[0], "bill.txt"), "utf8")).toBe("38.20")
    await inspect(page, "new-agent-started")
    await openOption(page, "Schedules")
    await expect(part(page, "schedule")).toContainText(/Every Sun at 18:00.*Next start Sun/)
    await goBack(page, 3)
    await expect(row(page, "Downloads", "idle · done", /next (Sun 18:00|\d{4})/)).toBeVisible()
    await inspect(page, "agents-scheduled")
  } finally {
    await terminal.pressCtrlC()
    await model.close()
    rmSync(home, { recursive: true })
  }
})

test("a lost answer at each stage, and a reload, lose nothing and double nothing", async ({
  phone,
  owner,
  computer,
}) => {
  const model = await startMockModel([runs("touch list.txt")])
  try {
    computer.folder("House/Shopping")
    const offer = ["--model", "m", "--endpoint", model.url, "--folder", computer.folder("House")]
    await computer.reins("setup", ...offer, "--skip-check")
    await computer.puppet("Groceries")
    await button(phone, "Add").click()
    await inspect(phone, "agents-add")
    await button(phone, "New agent").click()
    await choice(phone, "Weekly shop").click()
    await button(phone, "Folder: ~/House").click()
    await button(phone, "~/House").click()
    await expect(button(phone, "Shopping")).toBeVisible()
    await inspect(phone, "new-agent-folder")
    await button(phone, "Shopping").click()
    await button(phone, "Use this folder").click()
    await field(phone, "Name").fill("groceries")
    await button(phone, "Create and start").click()
    await expect(seen(phone, "already has an agent with this name")).toBeInViewport()
    await field(phone, "Name").fill("Weekly shop")
    await field(phone, "Task").fill("Make the list")

    const toLose = new Set(["agents", "batch", "schedules"])
    await phone.route(/\/(agents|batch|schedules)$/, async (route) => {
      const stage = route.request().url().split("/").at(-1)
      if (route.request().method() !== "POST" || !toLose.delete(stage)) return route.continue()
      await route.fetch()
      await route.abort()
    })
    await button(phone, "Create and start").click()
    await button(phone, "Finish setting up").click()
    await expect(seen(phone, "finish saving its rules")).toBeVisible()
    await inspect(phone, "new-agent-half-made")
    await phone.reload()
    await expect(field(phone, "Task")).toHaveValue("Make the list")
    await button(phone, "Finish setting up").click()
    await expect(seen(phone, "finish saving its schedule")).toBeVisible()
    expect(model.requests).toEqual([])
    const own = { cron: "0 8 1 1 *", timeZone: "UTC", task: "My own" }
    const made = await owner.agent("Weekly shop")
    await owner.call("POST /agents/:id/schedules", made.id, own)
    // The try whose answer was lost now stands after the owner's own.
    const [lost] = made.schedules
    await owner.call(`DELETE /agents/:id/schedules/${lost.id}` as never, made.id)
    await owner.call("POST /agents/:id/schedules", made.id, lost)
    await button(phone, "Finish setting up").click()

    await expect(header(phone)).toContainText("Weekly shop")
    await expect(cards(phone)).toContainText("list.txt")
    const { items } = await owner.call("GET /agents")
    expect(items.map(({ name }) => name).sort()).toEqual(["Groceries", "Weekly shop"])
    const { id, folder, schedules } = await owner.agent("Weekly shop")
    expect(folder).toBe(join(computer.home, "House/Shopping"))
    expect(schedules).toMatchObject([own, { cron: "0 17 * * 5", task: "Make the list" }])
    expect(await owner.all("rules", id)).toMatchObject([{ trial: true }])
    expect(await owner.all("messages", id)).toMatchObject([{ text: "Make the list" }])

    await button(phone, "Back").click()
    await openTab(phone, "Agents")
    await button(phone, "Add").click()
    await button(phone, "New agent").click()
    await expect(field(phone, "Name")).toHaveValue("")

    await field(phone, "Name").fill("Gran's")
    await field(phone, "Standing instructions").fill("No peanuts")
    await choice(phone, "Weekly shop").click()
    await expect(field(phone, "Name")).toHaveValue("Gran's")
    await expect(field(phone, "Standing instructions")).toHaveValue("No peanuts")
    const scheduled = phone.getByRole("switch", { name: "On a schedule" })
    await expect(scheduled).toBeChecked()
    await button(phone, "Close").click()
    await button(phone, "Add").click()
    await button(phone, "New agent").click()
    await expect(field(phone, "Standing instructions")).toHaveValue("No peanuts")
    await expect(scheduled).not.toBeChecked()
  } finally {
    await model.close()
  }
})
