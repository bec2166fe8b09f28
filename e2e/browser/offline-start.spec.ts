import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import type { Page } from "@playwright/test"
import { writeOfflineWorker } from "../../phone/scripts/offline-worker.js"
import { expect, expectAccessible, signIn, test } from "../support/browser"
import { webFolder } from "../support/programs"
import { Served } from "../support/served"
import { button, cards, OFFLINE, openTab, row, seen } from "./app.test-support"

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    const requests = await Promise.all(stores.map((store) => store.keys()))
    return requests.flat().map(({ url }) => decodeURI(new URL(url).pathname))
  })

test("with no relay, a cold start shows agents, transcript, requests and rules", async ({
  phone,
  world,
  owner,
  computer,
}) => {
  const photos = await computer.puppet("photos")
  await owner.addRule(photos.id, { actionType: "shell_command", pattern: "du *" })
  await photos.say("Sizing the albums")
  const asked = photos.ask("df -h")
  await row(phone, "photos", "waiting").click()
  await expect(seen(phone, "Sizing the albums")).toBeVisible()

  const files = readdirSync(webFolder, { recursive: true }).map((name) => `/${name}`)
  const kept = await keptPaths(phone)
  expect(kept).toContain("/index.html")
  expect(kept.filter((path) => !files.includes(path))).toEqual([])

  // Emptying the browser's own cache leaves only the worker to answer.
  const devtools = await phone.context().newCDPSession(phone)
  await phone.goto("about:blank")
  await devtools.send("Network.clearBrowserCache")
  await world.relay.kill()
  await phone.goto(world.url)
  await expect(seen(phone, OFFLINE)).toBeVisible()
  await expect(row(phone, "photos", "study-pc", "waiting · 1")).toBeVisible()
  await expectAccessible(phone)
  await expect(phone.evaluate(() => fetch("/health"))).rejects.toThrow("Failed to fetch")

  await phone.goto(`${world.url}/app/agents/${photos.id}/transcript`)
  await expect(seen(phone, "Sizing the albums")).toBeVisible()
  await openTab(phone, "Rules")
  await expect(seen(phone, "du *")).toBeVisible()
  await expect(seen(phone, "The chart shows when you are back online.")).toBeVisible()
  await openTab(phone, "Requests")
  await expect(cards(phone)).toContainText("df -h")
  await expect(button(phone, "Allow")).toBeDisabled()
  await expectAccessible(phone)

  await world.relay.start()
  await expect(button(phone, "Allow")).toBeEnabled({ timeout: 60_000 })
  await expect(seen(phone, OFFLINE)).toBeHidden()
  await button(phone, "Allow").click()
  expect((await asked).code).toBe(0)
})

test("the app opens when the relay's address hangs", async ({ device, world, computer }) => {
  await computer.puppet("photos")
  const link = await world.link()
  const phone = await device({ url: link.url })
  await expect(row(phone, "photos")).toBeVisible()
  await keptPaths(phone)
  link.stall()
  await phone.reload()
  await expect(row(phone, "photos")).toBeVisible()
  await expect(seen(phone, OFFLINE)).toBeVisible()
})

test("a new build is offered, and then opens offline in place of the old", async ({
  page,
  world,
  computer,
}) => {
  const served = join(world.root, "web")
  cpSync(webFolder, served, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) })
  await world.relay.kill("SIGTERM")
  const { port, env } = world.relay
  const options = { dataFolder: join(world.root, "relay"), webFolder: served }
  world.relay = Object.assign(new Served("relay", options, env), { port })
  await world.relay.start()
  await signIn(page, world)
  await expect(page.getByTestId("paired-host")).toContainText(computer.name)
  const before = await keptPaths(page)

  const html = readFileSync(join(served, "index.html"), "utf8")
  const [, script] = [...html.matchAll(/src="([^"]+\.js)"/g)].at(-1)
  const next = script.replace(/\.js$/, "1.js")
  expect(before).toContain(script)
  await world.relay.kill("SIGTERM")
  renameSync(join(served, script), join(served, next))
  writeFileSync(join(served, "index.html"), html.replace(script, next))
  writeOfflineWorker(served)
  await world.relay.start()

  await button(page, "Reload").click({ timeout: 45_000 })
  await expect(page.locator(`script[src="${next}"]`)).toBeAttached()
  await world.relay.kill()
  await page.reload()
  await expect(seen(page, OFFLINE)).toBeVisible()
  await expect(page.locator(`script[src="${next}"]`)).toBeAttached()
  expect(await keptPaths(page)).not.toContain(script)
})

test("the browser finds nothing against adding it to a home screen", async ({
  playwright,
  launchOptions,
  world,
}) => {
  // A private window may never install an app, so this one has a profile.
  const profile = await playwright.chromium.launchPersistentContext(
    join(world.root, "profile"),
    launchOptions,
  )
  const page = await profile.newPage()
  await page.goto(world.url)
  const devtools = await profile.newCDPSession(page)
  const { errors, data } = await devtools.send("Page.getAppManifest")
  expect(errors).toEqual([])
  expect(JSON.parse(data)).toMatchObject({ name: "Reins", display: "standalone" })
  expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] })
  await profile.close()
})
