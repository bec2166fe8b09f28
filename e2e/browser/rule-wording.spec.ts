import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "../support/browser"
import { Worker } from "../support/worker"
import {
  button,
  cards,
  choice,
  openTab,
  part,
  past,
  reviewOf,
  seen,
  shell,
  visit,
} from "./app.test-support"
import { inspect } from "./built-in.test-support"

const field = (page, name) => page.getByRole("textbox", { name, exact: true })
/** Read once, since a toast that is waited on goes by itself. */
const toastText = async (page) => (await part(page, "toast").allInnerTexts()).join()

test("a request says how far it reaches, and Always Allow all that a script needs", async ({
  phone,
  owner,
  computer,
}) => {
  const worker = await Worker.start(computer, "Bills", computer.folder("bills"))
  const path = (name: string) => join(worker.folder, name)
  mkdirSync(path("2026"))
  for (const name of ["gas.pdf", "2026/tax.pdf"]) writeFileSync(path(name), name)
  writeFileSync(path("total.py"), `open("total.txt", "a").write("38.20\\n")`)
  await openTab(phone, "Inbox")

  const deleted = worker.shell(`find . -name "*.pdf" -delete`)
  await expect(part(phone, "headline")).toHaveText(
    "Deletes .pdf files in ~/bills and all its subfolders",
  )
  await inspect(phone, "find-delete-asked")
  await button(phone, "Allow").click()
  await expect(part(phone, "first-changes")).toContainText("2026/tax.pdf")
  expect(await toastText(phone)).not.toContain("Allowed")
  expect(existsSync(path("2026/tax.pdf"))).toBe(true)
  await inspect(phone, "find-delete-shown")
  await button(phone, "Allow").click()
  await deleted
  expect(existsSync(path("2026/tax.pdf"))).toBe(false)

  const opened = worker.shell("chmod -R 777 .")
  await expect(cards(phone)).toContainText("Lets everyone who uses this computer change everything")
  await inspect(phone, "chmod-risk")
  await button(phone, "Deny").click()
  await opened

  const totalled = worker.shell("python3 total.py")
  await expect(cards(phone)).toContainText("total.py")
  expect(await toastText(phone)).not.toContain("Denied")
  await button(phone, "Review").click()
  await button(phone, "Always Allow").click()
  await expect(part(phone, "meaning")).toContainText("that will still be asked")
  await inspect(phone, "script-untried")
  await button(phone, "Close").click()
  await button(phone, "Try it first").click()
  await expect(part(phone, "change")).toContainText("total.txt")
  await button(phone, "Always Allow").click()
  await expect(part(phone, "meaning")).toContainText(
    /write the file.*total.txt.*Covers this request/,
  )
  await inspect(phone, "script-tried")
  await button(phone, "Save 2 rules and allow").click()
  await totalled
  await worker.shell("python3 total.py")
  expect(readFileSync(path("total.txt"), "utf8")).toBe("38.20\n38.20\n")
  expect(await owner.all("requests", worker.id)).toContainEqual(
    expect.objectContaining({ status: "auto_allowed" }),
  )

  await visit(phone, `agents/${worker.id}/requests`)
  await button(phone, "Action type: Any action").click()
  await phone.getByRole("radio", { name: "File delete" }).click()
  await expect(past(phone)).toHaveText([/find \./, /find \./])
  await inspect(phone, "delete-filter")
})

test("a typed rule is read as meant or refused whole, and one that could spend is confirmed", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("Groceries")
  const other = await computer.puppet("Bills")
  const rule = await owner.addRule(agent.id, shell("du *"))
  const patterns = async () =>
    (await owner.all("rules", agent.id)).map(({ pattern }) => pattern).sort()

  await owner.addRule(other.id, shell("du *"))
  await visit(phone, `agents/${agent.id}/copy-rules`)
  await button(phone, "Select all").click()
  await button(phone, "Copy 1 rule to Bills").click()
  await expect(part(phone, "toast")).toContainText("Bills already has those rules")
  await inspect(phone, "copied-nothing")

  await visit(phone, `agents/${agent.id}/rule-editor?ruleId=${rule.id}`)
  await field(phone, "Pattern").fill("df *\nrm *\nls *")
  await expect(button(phone, "Save 3 rules")).toBeDisabled()
  await inspect(phone, "three-patterns-refused")
  const edit = { pattern: "rm *", add: [shell("df *"), shell("ls *")] }
  await expect(owner.call("PATCH /rules/:id", rule.id, edit)).rejects.toThrow(/each time/)
  expect(await patterns()).toEqual(["du *"])

  await field(phone, "Pattern").fill("cat * | head")
  await expect(seen(phone, "it would match nothing")).toBeVisible()
  await expect(button(phone, "Save rule")).toBeDisabled()
  await inspect(phone, "pipe-refused")

  await field(phone, "Pattern").fill("cat *")
  await button(phone, "Keep it inside folders…").click()
  await field(phone, "Only inside these folders").fill("~/Smith, John, ~/Lists")
  await expect(part(phone, "meaning")).toContainText("inside ~/Smith, John and ~/Lists")
  await inspect(phone, "comma-folders")
  await button(phone, "Save rule").click()
  await expect
    .poll(() => owner.all("rules", agent.id))
    .toMatchObject([{ within: ["~/Smith, John", "~/Lists"] }])

  await visit(phone, `agents/${agent.id}/rule-editor`)
  await choice(phone, "File write").click()
  await field(phone, "Pattern").fill("lists/")
  await expect(part(phone, "meaning")).toContainText("write files anywhere under lists")
  await inspect(phone, "folder-pattern")
  await button(phone, "Save rule").click()
  await expect.poll(patterns).toEqual(["cat *", "lists/**"])
  await owner.rulesOnHost(agent.id)
  expect((await agent.ask("lists/week/milk.txt", "file_write")).code).toBe(0)

  const send = ["https://shop.example/cart/add", "network_call", "--method", "POST"] as const
  const { answer } = await reviewOf(phone, owner, agent, ...send)
  await button(phone, "Always Allow").click()
  await expect(field(phone, "Pattern")).toHaveValue("shop.example/cart/add")
  await expect(part(phone, "meaning")).not.toContainText("spend money")
  await field(phone, "Pattern").fill("shop.example")
  await expect(part(phone, "meaning")).toContainText("This could spend money")
  await inspect(phone, "could-spend-warning")
  await button(phone, "Save rule and allow").click()
  await expect(phone.getByRole("dialog")).toContainText("This could let Groceries spend money")
  await inspect(phone, "could-spend-confirmation")
  expect(await patterns()).not.toContain("shop.example")
  await button(phone, "Allow anyway").click()
  expect((await answer).code).toBe(0)
  expect(await patterns()).toContain("shop.example")
})
