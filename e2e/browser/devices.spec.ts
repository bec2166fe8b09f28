import { join } from "node:path"
import { formatJoinLink } from "@reins/protocol"
import { backupRelay } from "@reins/relay"
import { expect, expectAccessible, signIn, test } from "../support/browser"
import { call } from "../support/owner"
import { webFolder } from "../support/programs"
import { ScriptedHost } from "../support/scripted-host"
import { Served } from "../support/served"
import { until } from "../support/until"
import {
  button,
  choice,
  OFFLINE,
  openAgent,
  openTab,
  part,
  savedToken,
  seen,
  stop,
} from "./app.test-support"
import { inspect } from "./built-in.test-support"

test("a partner joins by the code, is renamed, and is signed out", async ({
  phone,
  world,
  browser,
  viewport,
}) => {
  await openTab(phone, "Settings")
  await button(phone, "Add a device").click()
  await choice(phone, "Everything").click()
  await button(phone, "Show code").click()
  const link = formatJoinLink(world.url, await phone.getByTestId("pairing-code").innerText())
  await expectAccessible(phone)

  const partner = await (await browser.newContext({ viewport })).newPage()
  await partner.goto(link)
  await expect(seen(partner, "This joins the account of owner@home.example.")).toBeVisible()
  await expectAccessible(partner)
  await partner.getByLabel("Name for this device").fill("Sam's phone")
  await button(partner, "Join").click()
  await expect(partner.getByTestId("paired-host")).toBeVisible()

  await expect(part(phone, "device-row")).toContainText([
    "This device",
    "Sam's phoneLast used just now",
  ])
  await expectAccessible(phone)
  await button(phone, "Rename Sam's phone").click()
  await phone.getByLabel("Name", { exact: true }).fill("unnamed device")
  await button(phone, "Save").click()
  await expect(seen(phone, "Another device is called")).toBeVisible()
  await phone.getByLabel("Name", { exact: true }).fill("Sam")
  await button(phone, "Save").click()
  await button(phone, "Sign out Sam").click()
  await button(phone.getByRole("dialog"), "Sign out").click()
  await expect(partner.getByLabel("Email")).toBeVisible()
  await expect(seen(partner, "was signed out from another device")).toBeVisible()
  await partner.context().close()

  await button(phone, "Sign out all others").click()
  await button(phone.getByRole("dialog"), "Sign out").click()
  await expect(part(phone, "device-row")).toHaveCount(1)
})

test("a link to another account names both, and joins only when told to", async ({
  page,
  world,
  owner,
}) => {
  const sam = await world.signIn("sam@home.example")
  // An account with no computer opens on Pair.
  for (const account of [owner, sam]) await ScriptedHost.pair(account)
  await signIn(page, world, { email: sam.email })
  const { code } = await owner.call("POST /pairing", "", { target: "device" })
  await page.goto(formatJoinLink(world.url, code))
  await expect(
    seen(page, /signed in as sam@home.example.*account of owner@home.example/),
  ).toBeVisible()
  await inspect(page, "join-other-account")
  await button(page, "Stay signed in").click()
  await openTab(page, "Settings")
  await expect(seen(page, "sam@home.example")).toBeVisible()

  await page.goto(formatJoinLink(world.url, code))
  await button(page, "Sign out and join").click()
  await expect(seen(page, "This joins the account of owner@home.example.")).toBeVisible()
  await inspect(page, "join-after-sign-out")
  await button(page, "Join").click()
  await openTab(page, "Settings")
  await expect(seen(page, "owner@home.example")).toBeVisible()
  await expect(seen(page, "sam@home.example")).toHaveCount(0)
  await expect(seen(page, "This address works only on the computer that runs Reins.")).toBeVisible()
})

test("signing out offline keeps a waiting Stop, and revokes the token when it can", async ({
  world,
  computer,
  device,
}) => {
  const agent = await computer.puppet("Photos")
  const link = await world.link()
  const phone = await device({ url: link.url })
  const token = await savedToken(phone)
  await openAgent(phone, "Photos")
  await phone.evaluate(() => navigator.serviceWorker.ready.then(() => {}))
  link.cut()
  await expect(seen(phone, OFFLINE)).toBeVisible()
  await stop(phone)
  await button(phone, "Back").click()
  await openTab(phone, "Settings")
  await button(phone, "Sign out").click()
  await button(phone.getByRole("dialog"), "Sign out").click()
  const owed = seen(phone, "has not heard of your Stop or your sign-out")
  await expect(owed).toBeVisible()
  await phone.reload()
  await expect(owed).toBeVisible()

  link.restore()
  expect((await agent.run.finished).code).not.toBe(0)
  await expect(owed).toBeHidden()
  await expect(call(world.url, "GET /me", { token })).rejects.toMatchObject({ status: 401 })
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain(token)
})

test("the code step outlasts a restart, and an error does not outlast its cause", async ({
  page,
  world,
  computer: _paired,
}) => {
  const link = await world.link()
  await page.goto(link.url)
  await page.getByLabel("Email").fill("owner@home.example")
  link.cut()
  await button(page, "Send code").click()
  await expect(seen(page, "Can't reach the relay")).toBeVisible()
  link.restore()
  await expect(seen(page, "Can't reach the relay")).toBeHidden()

  const code = await world.printedCode("owner@home.example", () =>
    button(page, "Send code").click(),
  )
  await expect(page.getByLabel("One-time code")).toBeVisible()
  await page.reload()
  await page.getByLabel("One-time code").fill(code)
  await button(page, "Sign in").click()
  await expect(page.getByTestId("paired-host")).toBeVisible()
})

test("a computer is renamed, and unpairing it offline says that its agents go on", async ({
  phone,
  computer,
}) => {
  await openTab(phone, "Settings")
  await button(phone, "Rename study-pc").click()
  await phone.getByLabel("Name", { exact: true }).fill("Study")
  await button(phone, "Save").click()
  computer.link.cut()
  await expect(phone.getByTestId("host-row")).toContainText(/Study.*last seen/)
  await button(phone, "Unpair Study").click()
  await expect(phone.getByRole("dialog")).toContainText("its agents go on working")
})

test("Settings says that a computer needs updating, or has no sandbox", async ({
  page,
  world,
  owner,
}) => {
  const host = await ScriptedHost.pair(owner)
  const sandbox = {
    mode: "none",
    cause: "bubblewrap is missing.",
    fix: "sudo apt install bubblewrap",
  }
  await host.hello({ sandbox })
  await host.link.close()
  await until(async () => !(await owner.call("GET /hosts")).items[0].online)
  await host.open({ protocol: 2 })
  await signIn(page, world)
  await openTab(page, "Settings")
  await expect(page.getByText(/Update Reins on Desk/).last()).toBeVisible()
  await expect(page.getByTestId("host-row")).toContainText(
    /No sandbox.*bubblewrap is missing.*sudo apt install bubblewrap/,
  )
  await expectAccessible(page)
})

test("after a restore, a banner leads to Rules and Devices until the owner has checked", async ({
  page,
  world,
  computer,
}) => {
  await computer.puppet("Photos")
  const dataFolder = join(world.root, "copy")
  await backupRelay(join(world.root, "relay"), dataFolder)
  await world.relay.kill("SIGTERM")
  const { port, env } = world.relay
  world.relay = Object.assign(new Served("relay", { dataFolder, webFolder }, env), { port })
  await world.relay.start()
  await signIn(page, world)

  const banner = part(page, "restored")
  await expect(banner).toContainText("No rule approves anything until you have checked")
  await expectAccessible(page)
  await button(banner, "Devices").click()
  await expect(part(page, "device-row")).toHaveCount(1)
  await button(page, "Back").click()
  await button(banner, "Rules").click()
  await expect(page).toHaveURL(/\/app\/rules$/)
  await openTab(page, "Agents")
  await button(banner, "I have checked").click()
  await button(page, "Approve again").click()
  await expect(banner).toHaveCount(0)
  expect((await (await world.signIn()).call("GET /me")).restoredAt).toBeUndefined()
})
