import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, expectAccessible, test } from "../support/browser"
import { button, cards, openAgent, openTab, part, seen, visit } from "./app.test-support"

test.use({ viewport: { width: 320, height: 568 } })

test("a file's card names it once, from the agent's folder, and a toast hides none of it", async ({
  phone,
  owner,
  computer,
}) => {
  const bills = await computer.puppet("Bills")
  const file = join(bills.folder, "budget.csv")
  const diff = join(bills.folder, "change.diff")
  writeFileSync(diff, `--- ${file}\n+++ ${file}\n@@ -1 +1 @@\n-Power,71.20\n+Power,84.65\n`)
  const answer = bills.ask(file, "file_write", "--preview-file", diff)
  await owner.pending(bills.id)
  await openTab(phone, "Inbox")
  await expect(cards(phone).getByText("budget.csv")).toHaveCount(1)
  await expect(part(phone, "preview")).toHaveText("-Power,71.20+Power,84.65")
  const before = await cards(phone).boundingBox()

  await button(phone, "Review").click()
  await button(phone, "Copy the action").click()
  await button(phone, "Close").click()
  const toast = await part(phone, "toast").boundingBox()
  expect(await cards(phone).boundingBox()).toEqual(before)
  expect(toast.y).toBeGreaterThanOrEqual(before.y + before.height)
  await expectAccessible(phone)

  await button(phone, "Allow").click()
  expect((await answer).code).toBe(0)
  await visit(phone, `agents/${bills.id}/transcript`)
  await expect(part(phone, "call")).toHaveText(/^budget\.csv.*Allowed by you$/)
})

test("the browser's Back takes an open question with it", async ({ phone, owner, computer }) => {
  await computer.puppet("Photos")
  await openAgent(phone, "Photos")
  await button(phone, "Stop").click()
  await expect(button(phone, "Stop agent")).toBeVisible()
  await phone.goBack()
  await expect(seen(phone, "Stop all")).toBeVisible()
  await expect(button(phone, "Stop agent")).toBeHidden()
  await owner.agent("Photos", "running")
})

test("the font itself has no ligatures, since a phone cannot switch them off", async ({
  phone,
}) => {
  const [together, apart] = await phone.evaluate(() =>
    [["!=--"], ["!", "=", "-", "-"]].map((pieces) => {
      const pen = document.createElement("canvas").getContext("2d")
      pen.font = "50px JetBrainsMono_400Regular"
      pieces.forEach((piece, place) => pen.fillText(piece, place * 30, 60))
      return pen.canvas.toDataURL()
    }),
  )
  expect(together).toBe(apart)
})
