import { existsSync, readdirSync } from "node:fs"
import { expect, expectAccessible } from "../support/browser"
import { button, cards, openTab, part, ruleRow, seen, visit } from "./app.test-support"
import { PNG, python, runs, test } from "./model-agent.test-support"

const TIDY = python(`import glob, os, shutil
for name in glob.glob("*copy*"): os.remove(name)
os.makedirs("Papers", exist_ok=True)
for name in glob.glob("*.pdf"): shutil.move(name, "Papers")
open("list.txt", "w").write("milk\\neggs\\n")`)

const DOWNLOADS = {
  "list.txt": "milk\nbread\n",
  "beach copy.png": PNG,
  ...Object.fromEntries([1, 2, 3].map((n) => [`bill copy ${n}.txt`, `Water ${n}`])),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((n) => [`letter ${n}.pdf`, `Letter ${n}`])),
}

const change = (page, name) => part(page, "change").filter({ hasText: name })
const radio = (page, name) => page.getByRole("radio", { name })

test("Try it first shows what a script does, and Allow lands that", async ({
  phone,
  owner,
  modelAgent,
}) => {
  const summary = "Sort the letters and remove duplicates"
  const agent = await modelAgent("Downloads", [runs(TIDY, { summary })], DOWNLOADS)
  await agent.start()
  await openTab(phone, "Inbox")
  await expect(button(phone, "Try it first")).toBeEnabled()
  await expectAccessible(phone)
  await button(phone, "Try it first").click()

  await expect(part(phone, "headline")).toContainText(/Moves 6 files.*deletes 4/)
  await expect(cards(phone)).toContainText("kept for 30 days")
  await expect(button(phone, "Allow")).toHaveCount(0)
  await expectAccessible(phone)
  expect(existsSync(agent.path("beach copy.png"))).toBe(true)

  await button(phone, "Review").click()
  await expect(phone.getByRole("heading", { name: "Deletes 4 files" })).toBeVisible()
  await expect(change(phone, "beach copy.png").getByTestId("thumbnail")).toBeVisible()
  await expect(seen(phone, "import glob")).toHaveCount(0)
  await expectAccessible(phone)
  await change(phone, "list.txt").getByRole("button").click()
  await expect(change(phone, "list.txt")).toContainText("-bread+eggs")
  await expect(change(phone, "list.txt")).not.toContainText("@@")
  await expectAccessible(phone)
  await button(phone, "Show the command").click()
  await expect(seen(phone, "import glob")).toBeVisible()
  await expectAccessible(phone)

  await button(phone, "Allow").click()
  await expect(part(phone, "toast")).toContainText("Allowed for Downloads")
  await owner.agent("Downloads", "idle")
  expect(readdirSync(agent.path(".")).sort()).toEqual(["Papers", "list.txt"])
  expect(readdirSync(agent.path("Papers"))).toHaveLength(6)
})

test("a first request offers the three choices, and the Rules tab changes them", async ({
  phone,
  owner,
  modelAgent,
}) => {
  const script = [runs("ls -la"), runs(python(`open("a.txt", "w").write("a")`))]
  const agent = await modelAgent("Downloads", script)
  await agent.start()
  await visit(phone, `requests/${(await owner.pending(agent.id)).id}`)
  await expect(radio(phone, "Ask about everything")).toBeChecked()
  await expectAccessible(phone)
  await radio(phone, "Look freely, ask before changes").click()
  expect(await owner.all("rules", agent.id)).toEqual([])
  await expectAccessible(phone)
  await button(phone, "Save this choice").click()
  await expect(part(phone, "outcome")).toContainText("Allowed by your rules")

  await visit(phone, "inbox")
  await expect(part(phone, "first-changes")).toContainText("a.txt")
  await expectAccessible(phone)
  await button(phone, "Deny").click()
  await expect(part(phone, "toast")).toContainText("Denied for Downloads")
  expect(existsSync(agent.path("a.txt"))).toBe(false)

  await visit(phone, `agents/${agent.id}/rules`)
  await expect(part(phone, "folder-choice")).toContainText("Look freely")
  await expectAccessible(phone)
  const choose = async (name) => {
    await part(phone, "folder-choice").click()
    await radio(phone, name).click()
    await button(phone.getByRole("dialog"), "Save this choice").click()
    await expect(part(phone, "toast")).toContainText(name)
    return (await owner.all("rules", agent.id)).map(({ actionType }) => actionType)
  }
  expect(await choose("Work in this folder")).toContain("file_write")
  await visit(phone, "rules")
  await expect(ruleRow(phone, "*")).toBeVisible()
  await expectAccessible(phone)
  await visit(phone, `agents/${agent.id}/rules`)
  expect(await choose("Look freely")).toEqual(["shell_command"])
  await owner.addRule(agent.id, { actionType: "file_write", pattern: "lists/" })
  await expect(part(phone, "folder-choice")).toContainText("What its rules do not allow")
  await part(phone, "folder-choice").click()
  await radio(phone, "Ask about everything").click()
  await expect(part(phone, "removals")).toContainText("write files anywhere under lists")
  await button(phone.getByRole("dialog"), "Save this choice").click()
  await expect(part(phone, "toast")).toContainText("Ask about everything")
  expect(await owner.all("rules", agent.id)).toEqual([])
  await button(part(phone, "toast"), "Undo").click()
  await expect.poll(() => owner.all("rules", agent.id)).toHaveLength(2)
})

test("Always Allow on a one-off script proposes a choice, not its text", async ({
  phone,
  owner,
  modelAgent,
}) => {
  const writes = (name) => runs(python(`open("${name}", "w").write("a")`))
  const agent = await modelAgent("Downloads", [writes("a.txt"), writes("b.txt")])
  await agent.start()
  await visit(phone, `requests/${(await owner.pending(agent.id)).id}`)
  await button(phone, "Always Allow").click()
  await radio(phone, "Work in this folder").click()
  await expectAccessible(phone)
  await button(phone, "Save choice and allow").click()
  await expect.poll(() => readdirSync(agent.path("."))).toEqual(["a.txt", "b.txt"])
  const rules = await owner.all("rules", agent.id)
  expect(rules.filter(({ pattern }) => pattern.includes("python"))).toEqual([])
})

test("10,000 changes draw a screenful, page on, and show their start offline", async ({
  phone,
  owner,
  computer,
  modelAgent,
}) => {
  const many = python(`for n in range(10000): open(f"{n:05}.txt", "w").write(str(n))`)
  const agent = await modelAgent("Downloads", [runs(many)])
  await agent.start()
  await visit(phone, `requests/${(await owner.pending(agent.id)).id}`)
  await button(phone, "Try it first").click()
  await expect(phone.getByRole("heading", { name: "Creates 10,000 files" })).toBeVisible()
  expect(await part(phone, "change").count()).toBeLessThan(40)
  const scrollTo = (target) =>
    expect(async () => {
      await phone.mouse.move(200, 400)
      await phone.mouse.wheel(0, 700)
      await expect(target.first()).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0] })

  computer.link.cut()
  await computer.online(false)
  await scrollTo(seen(phone, "9,900 more can be shown"))
  await expectAccessible(phone)
  computer.link.restore()
  await computer.online()
  await scrollTo(change(phone, /^00[4-9]\d\d\.txt/))
})

test("what reaches further says so beside Allow", async ({
  phone,
  owner,
  computer,
  modelAgent,
}) => {
  const folders = [computer.folder("Pictures")]
  const script = [runs("echo hello", { unconfined: true }), runs("ls", { folders })]
  const agent = await modelAgent("Downloads", script)
  await agent.start()
  await openTab(phone, "Inbox")
  await expect(cards(phone).getByText(/cannot be undone/)).toHaveCSS("color", "rgb(248, 113, 113)")
  await expect(button(phone, "Try it first")).toHaveCount(0)
  await expectAccessible(phone)

  await button(phone, "Review").click()
  await button(phone, "Always Allow").click()
  await expect(phone.getByRole("switch", { name: "Also outside the sandbox" })).toBeChecked()
  await expectAccessible(phone)
  await button(phone, "Save rule and allow").click()
  await expect(phone.getByRole("dialog")).toContainText("Let Downloads out of the sandbox?")
  await button(phone, "Allow unconfined").click()
  await expect(cards(phone)).toContainText("Also works in ~/Pictures")
  expect(await owner.all("rules", agent.id)).toMatchObject([{ unconfined: true }])
})

test("a trial rule can be written by hand, and a script is offered none", async ({
  phone,
  owner,
  computer,
  modelAgent,
}) => {
  const agent = await modelAgent("Downloads", [])
  await visit(phone, `agents/${agent.id}/rule-editor`)
  await phone.getByRole("checkbox", { name: "Any, judged by its changes" }).click()
  await expect(phone.getByLabel("Folders it may look in")).toHaveValue("~/Downloads")
  await expectAccessible(phone)
  await button(phone, "Save rule").click()
  await expect
    .poll(() => owner.all("rules", agent.id))
    .toMatchObject([{ pattern: "*", trial: true, within: ["~/Downloads"] }])

  const script = await computer.puppet("Backups")
  await visit(phone, `agents/${script.id}/rules`)
  await expect(part(phone, "confinement")).toContainText("Backups is not confined")
  await expect(phone.getByRole("radio")).toHaveCount(0)
  await expectAccessible(phone)
})

test("a photo for a display is seen before Allow", async ({ phone, owner, world, modelAgent }) => {
  const { code } = await owner.call("POST /pairing", "", { target: "display" })
  await (await world.signIn()).call("POST /pairing/display", "", { code, name: "Kitchen" })
  const input = { display: "Kitchen", kind: "photo", path: "beach copy.png" }
  const script = [{ calls: [{ name: "show_on_display", input }] }]
  await (await modelAgent("Downloads", script, DOWNLOADS)).start()
  await openTab(phone, "Inbox")
  const picture = phone.getByLabel("The photo that it would show").filter({ visible: true })
  await expect(picture).toHaveCount(1)
  await expectAccessible(phone)
  await button(phone, "Review").click()
  await expect(button(phone, "Always Allow")).toBeEnabled()
  await expect(picture).toHaveCount(1)
})

test("a trial that needs the network is thrown away, and says so", async ({
  phone,
  world,
  modelAgent,
}) => {
  const files = {
    "check.py": `import os, urllib.request
os.environ["no_proxy"] = ""
open("a.txt", "w").write("a")
urllib.request.urlopen("${world.url}/health")`,
  }
  const agent = await modelAgent("Downloads", [runs("python3 check.py")], files)
  await agent.start()
  await openTab(phone, "Inbox")
  await button(phone, "Try it first").click()
  await expect(part(phone, "trial")).toContainText("It needs the network")
  await expect(part(phone, "preview")).toHaveText("python3 check.py")
  await expect(button(phone, "Allow")).toBeEnabled()
  expect(existsSync(agent.path("a.txt"))).toBe(false)
})

test("a trial that failed says so, with the error", async ({ phone, modelAgent }) => {
  const halfAJob = python(`import os
os.remove("bill copy 1.txt")
os.rename("letter 1.pdf", "Papers/letter 1.pdf")`)
  const agent = await modelAgent("Downloads", [runs(halfAJob)], DOWNLOADS)
  await agent.start()
  await openTab(phone, "Inbox")
  await button(phone, "Try it first").click()
  await expect(cards(phone)).toContainText("these changes may be half the job")
  await button(phone, "Review").click()
  await expect(part(phone, "risk")).toContainText("FileNotFoundError")
  await expectAccessible(phone)
})
