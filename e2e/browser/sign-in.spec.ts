import { call } from "../support/owner"
import { expect, expectAccessible, signIn, test } from "../support/browser"
import { button, row, seen } from "./app.test-support"

const EMPTY = "No agents yet. Start one on your computer after pairing."
const EMAIL = "owner@home.example"

test("Check 1: Pairing", async ({ page, world, owner }) => {
  await signIn(page, world)
  const code = page.getByTestId("pairing-code")
  await expect(code).toHaveText(/^[A-Z2-9]{8}$/)
  await expect(page.getByRole("img", { name: "Pairing QR code" })).toBeVisible()
  await expectAccessible(page)

  const first = await code.textContent()
  await world.skip(10 * 60_000)
  await expect(seen(page, "Code expired")).toBeVisible()
  await button(page, "Regenerate").click()
  await expect(code).not.toHaveText(first)

  const computer = await world.unpairedComputer("study-pc")
  await computer.pair(owner, await code.textContent())
  await expect(page.getByTestId("paired-host")).toHaveText("study-pconline")
  await expect(seen(page, EMPTY)).toBeVisible()
  await expectAccessible(page)

  await computer.puppet("photos")
  await expect(row(page, "photos", "study-pc", "running")).toBeVisible()
  await expect(seen(page, EMPTY)).toBeHidden()
})

test("Sign in explains a bad address, a slow relay and a wrong code", async ({
  page,
  world,
  computer,
}) => {
  const link = await world.link()
  await page.goto(link.url)
  await page.getByLabel("Email").fill("owner")
  await button(page, "Send code").click()
  await expect(page.getByRole("alert")).toHaveText("Enter a valid email address")
  await expectAccessible(page)

  await page.getByLabel("Email").fill(" Owner@Home.example ")
  link.stall()
  await button(page, "Send code").click()
  await expect(page.getByRole("alert")).toContainText("more than 10 seconds")
  link.cut()
  link.restore()
  const code = await world.printedCode(EMAIL, () => button(page, "Send code").click())

  const field = page.getByLabel("One-time code")
  await field.fill(code === "111111" ? "222222" : "111111")
  await button(page, "Sign in").click()
  await expect(page.getByRole("alert")).toHaveText("That code is not right")
  await expectAccessible(page)
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await field.press("Enter")
  await expect(page.getByTestId("paired-host")).toContainText(computer.name)
})

for (const when of ["open", "closed"]) {
  test(`a token revoked while the app is ${when} leads to Sign in, with nothing kept`, async ({
    phone,
    world,
    computer,
  }) => {
    await computer.puppet("photos")
    const stored = () => phone.evaluate(() => JSON.stringify({ ...localStorage }))
    await expect.poll(stored).toContain("photos")
    const { token } = JSON.parse(await phone.evaluate(() => localStorage["reins.session"]))

    if (when === "closed") await phone.goto("about:blank")
    await call(world.url, "POST /auth/signout", { token })
    if (when === "closed") await phone.goto(`${world.url}/app/inbox`)
    await expect(phone.getByLabel("Email")).toBeVisible()
    expect(await stored()).not.toMatch(new RegExp(`photos|study-pc|${token}`))

    await signIn(phone, world)
    await expect(row(phone, "photos")).toBeVisible()
  })
}
