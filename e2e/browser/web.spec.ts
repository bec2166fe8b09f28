import { expect, until } from "../support/browser"
import { startMailServer } from "../support/mail-server"
import { LIBRARY_PIN, libraryPages, startSite } from "../support/site"
import { button, part, seen } from "./app.test-support"
import { inspect, openOption, start, test } from "./built-in.test-support"

const calls = (name: string, input: object) => ({ calls: [{ name, input }] })
const browse = (action: string, more: object) => calls("browser", { action, ...more })

test("the owner gives a PIN, sees what is pressed and sent, and signs the agent out", async ({
  phone,
  owner,
  builtIn,
}) => {
  const library = await startSite(libraryPages())
  const { id } = await builtIn("Library", [
    calls("ask_owner", { question: "What is your library PIN?", login: "pin", site: library.url }),
    browse("open", { url: `${library.url}/loans` }),
    browse("type", { control: "PIN", text: "{{secret:pin}}", submit: true }),
    browse("click", { control: "Renew all", summary: "Renew both books" }),
  ])
  await owner.addRule(id, { actionType: "network_call", pattern: library.place, methods: ["GET"] })
  await start(phone, "Renew our books")
  const field = phone.getByLabel("Password or PIN").filter({ visible: true })
  await field.fill(LIBRARY_PIN)
  await expect(field).toHaveAttribute("type", "password")
  await expect(part(phone, "question-card")).toContainText(`Goes only to ${library.url}`)
  await inspect(phone, "login-asked")
  await button(phone, "Save and continue").click()

  await expect(part(phone, "sent-fields")).toContainText("Your login “pin”", { timeout: 45_000 })
  await inspect(phone, "page-card")
  await button(phone, "Allow").click()
  await expect(part(phone, "sent-fields")).toContainText("weeks")
  await button(phone, /^Review/).click()
  await expect(part(phone, "headline").last()).toHaveText(`Presses Renew all on ${library.place}`)
  await expect(phone.getByLabel("The page as it is now").last()).toBeVisible()
  await inspect(phone, "page-review")
  await button(phone, "Allow").last().click()
  await expect(part(phone, "ending").last()).toContainText("Done")
  expect(library.sends().at(-1)).toBe("POST /loans/renew loans=all&weeks=2")
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain("d0g")

  await openOption(phone, "Logins")
  await button(phone, "Add a login").click()
  await phone.getByLabel("Site", { exact: true }).fill(" School.example/login ")
  await phone.getByRole("dialog").getByLabel("Name", { exact: true }).fill("school")
  await field.fill("hunter22")
  await inspect(phone, "login-form")
  await button(phone, "Save").click()
  await expect(part(phone, "login").last()).toContainText("https://school.example")
  await inspect(phone, "logins")
  await button(phone, `Sign out of ${library.url}`).click()
  await expect(seen(phone, "It has no cookies from any site.")).toBeVisible()
  library.close()
})

test("the owner gives an agent mail, and corrects one before it goes", async ({
  phone,
  owner,
  computer,
  builtIn,
}) => {
  const server = await startMailServer()
  await server.setUp(computer)
  const mail = { to: "teacher@school.example", subject: "Trip", text: "Robin comes.\n\nThanks" }
  const { id } = await builtIn(
    "Letters",
    [calls("send_mail", { ...mail, attachments: ["slip.txt"] })],
    {
      "slip.txt": "signed",
    },
  )
  await button(phone, "Agent options").click()
  await phone.getByRole("switch", { name: "Can send mail" }).click()
  await expect(phone.getByRole("switch", { name: "Can send mail" })).toBeChecked()
  await inspect(phone, "mail-option")
  await button(phone, "Back").click()
  await start(phone, "Answer the school")
  await button(phone, /^Review/).click()
  await inspect(phone, "mail-review")
  await button(phone, "Correct it first").click()
  await phone.getByLabel("Subject").fill("Friday's trip")
  await inspect(phone, "mail-correction")
  await button(phone, "Send as corrected").click()
  await until(() => server.mails.length > 0, "the mail")
  expect(server.mails.map(({ subject }) => subject)).toEqual(["Friday's trip"])
  expect(await owner.all("requests", id)).toMatchObject([
    { corrections: { subject: "Friday's trip" } },
  ])
  server.close()
})
