import { expect, test } from "../support/browser"
import { button, cards, instruction, openAgent, openTab, row, rows, send } from "./app.test-support"

test("a double tap on Retry does not reach the one that slides under the finger", async ({
  phone,
  computer,
  world,
}) => {
  const agent = await computer.puppet("groceries")
  await openAgent(phone, "groceries")
  computer.link.cut()
  await computer.online(false)
  const [first, second] = [instruction(phone, "Buy milk"), instruction(phone, "Buy eggs")]
  await send(phone, "Buy milk")
  await send(phone, "Buy eggs")
  await expect(second).toContainText("Sending")
  await world.skip(16_000)
  await expect(second).toContainText("Didn't reach")
  computer.link.restore()
  await computer.online()
  // Sets the app's clock by the relay's, which has jumped.
  await phone.reload()

  await button(first, "Retry").dblclick({ delay: 60 })
  await expect(first).toContainText("Delivered")
  await expect(button(second, "Retry")).toBeEnabled()
  await expect(second).toContainText("Didn't reach")
  expect(JSON.parse((await agent.reins("inbox")).stdout)).toMatchObject({ text: "Buy milk" })
})

test("a row that has moved ignores taps from its first frame, and then takes one", async ({
  phone,
  computer,
}) => {
  await computer.puppet("bills")
  const photos = await computer.puppet("photos")
  await expect(rows(phone)).toHaveCount(2)
  await expect(row(phone, "photos")).toBeEnabled()
  const watch = await row(phone, "photos").evaluateHandle((node) => {
    const { top } = node.getBoundingClientRect()
    const heldOnArrival = new Promise(function look(resolve) {
      if (node.getBoundingClientRect().top < top) resolve(node.ariaDisabled)
      else requestAnimationFrame(() => look(resolve))
    })
    return { heldOnArrival }
  })
  void photos.ask("du")
  expect(await watch.evaluate(({ heldOnArrival }) => heldOnArrival)).toBe("true")
  await openAgent(phone, "photos")
  await expect(button(phone, "Allow")).toBeVisible()
})

test("a press that began on a control is kept when the control moves away", async ({
  phone,
  computer,
}) => {
  const bills = await computer.puppet("bills")
  await openAgent(phone, "bills")
  await send(phone, "Wait")
  const takeBack = button(instruction(phone, "Wait"), "Take back")
  await takeBack.hover()
  const { y } = await takeBack.boundingBox()
  await phone.mouse.down()
  await bills.say("One\nTwo\nThree")
  await expect.poll(async () => (await takeBack.boundingBox()).y).toBeGreaterThan(y + 44)
  await phone.mouse.up()
  await expect(instruction(phone, "Wait")).toContainText("Taken back")
})

test("the request that takes an answered one's place is not allowed by a second tap", async ({
  phone,
  owner,
  computer,
}) => {
  const agent = await computer.puppet("photos")
  for (const target of ["du a", "du b"]) {
    void agent.ask(target)
    await owner.pending(agent.id, target)
  }
  await openTab(phone, "Inbox")
  const [first, second] = ["du a", "du b"].map((hasText) => cards(phone).filter({ hasText }))
  await expect(button(second, "Allow")).toBeEnabled()
  // Whether a tap would reach it in the very frame in which it arrives.
  const tap = await button(second, "Allow").evaluateHandle((node) => {
    const { top } = node.getBoundingClientRect()
    const landed = new Promise(function look(resolve) {
      const { x, y } = node.getBoundingClientRect()
      if (y >= top) return requestAnimationFrame(() => look(resolve))
      resolve(node.contains(document.elementFromPoint(x + 20, y + 20)))
    })
    return { landed }
  })
  await button(first, "Allow").click()
  expect(await tap.evaluate(({ landed }) => landed)).toBe(false)
  await button(second, "Allow").click()
  await expect(cards(phone)).toHaveCount(0)
})
