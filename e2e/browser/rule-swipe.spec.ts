import { expect, test } from "../support/browser"
import { button, openTab, part, ruleRow, shell } from "./app.test-support"

test.use({ hasTouch: true })

test("a finger's short swipe keeps a rule, and a long one deletes it", async ({
  phone,
  owner,
  computer,
}) => {
  const photos = await computer.puppet("Photos")
  await owner.addRule(photos.id, shell("du *"))
  await openTab(phone, "Rules")
  const rule = ruleRow(phone, "du *")
  const devtools = await phone.context().newCDPSession(phone)
  const swipe = async (distance: number) => {
    await rule.hover()
    const { x, y, width, height } = await rule.boundingBox()
    const from = { x: x + width - 20, y: y + height / 2 }
    const gesture = { ...from, xDistance: -distance, speed: 200 }
    await devtools.send("Input.synthesizeScrollGesture", { ...gesture, gestureSourceType: "touch" })
  }

  await swipe(40)
  // The row takes no tap until it has slid back.
  const revoke = button(phone, "Revoke")
  await expect(async () => {
    if (await revoke.isHidden()) await rule.tap({ timeout: 5000 })
    await expect(revoke).toBeVisible({ timeout: 1000 })
  }).toPass()
  await phone.goBack()
  await swipe(220)
  await expect(part(phone, "toast")).toContainText("Deleted")
  await expect(rule).toHaveCount(0)
})
