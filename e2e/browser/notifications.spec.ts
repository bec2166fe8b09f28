import type { BrowserContext, Page } from "@playwright/test"
import { PushService } from "../../relay/src/testing/push-service.test-support"
import { test as base, expect, expectAccessible, until } from "../support/browser"
import { World } from "../support/world"
import { button, openTab, seen } from "./app.test-support"
import { inspect } from "./built-in.test-support"

const test = base.extend<{ service: PushService }>({
  world: async ({}, use) => {
    const world = await World.start({ REINS_PUSH_ALLOW_PRIVATE: "1" })
    await use(world)
    await world.close()
  },
  // A private window is refused notifications, so this one has a profile.
  context: async ({ playwright, launchOptions, viewport, world }, use) => {
    const options = { ...launchOptions, viewport, permissions: ["notifications"] }
    const context = await playwright.chromium.launchPersistentContext(
      `${world.root}/profile`,
      options,
    )
    await use(context)
    await context.close()
  },
  service: async ({}, use) => {
    const service = await PushService.start()
    await use(service)
    service.close()
  },
})

/** Turns notifications on in Settings. The browser's own push service is swapped for the test's. */
async function turnOn(phone: Page, owner, service: PushService) {
  const browser = service.subscribe((await owner.call("GET /push")).publicKey)
  await phone.context().addInitScript((json) => {
    const held = { toJSON: () => json, unsubscribe: async () => localStorage.removeItem("held") }
    PushManager.prototype.getSubscription = async () => (localStorage.held ? held : null) as never
    PushManager.prototype.subscribe = async () => ((localStorage.held = "yes"), held) as never
  }, browser.subscription)
  await owner.call("PUT /me/pro", "", { active: true })
  await phone.reload()
  await openTab(phone, "Settings")
  await expect(seen(phone, "hears nothing while Reins is closed")).toBeVisible()
  await phone.getByRole("switch", { name: "Notify this device" }).click()
  await expect(seen(phone, "is notified when Reins is closed")).toBeVisible()
  return browser
}

/** Closes the app. What the push service received is then handed to the worker, as a browser would. */
async function closeApp(phone: Page, context: BrowserContext, url: string) {
  const devtools = await context.newCDPSession(phone)
  let registrationId: string | undefined
  devtools.on("ServiceWorker.workerRegistrationUpdated", ({ registrations }) => {
    registrationId ??= registrations[0]?.registrationId
  })
  await devtools.send("ServiceWorker.enable")
  await until(() => registrationId, "the worker")
  await phone.goto("about:blank")
  const [worker] = context.serviceWorkers()
  return {
    deliver: (notice: object) =>
      devtools.send("ServiceWorker.deliverPushMessage", {
        origin: url,
        registrationId,
        data: JSON.stringify(notice),
      }),
    shown: () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title, body, actions }) => ({
          title,
          body,
          buttons: actions.map((action) => action.title),
        })),
      ),
    /** A made-up tap may not open a window, so the test opens the one that the worker asks for. */
    async tap(action: string) {
      const path = await worker.evaluate(async (action) => {
        const [notification] = await self.registration.getNotifications()
        const opened = new Promise((resolve) => (self.clients.openWindow = resolve))
        const event = new NotificationEvent("notificationclick", { notification, action })
        self.dispatchEvent(Object.assign(event, { waitUntil() {} }))
        return opened
      }, action)
      await phone.goto(url + path)
    },
  }
}

test("a closed app is notified, answers from the notification, and is rid of a stale one", async ({
  phone,
  context,
  world,
  owner,
  computer,
  service,
}) => {
  const agent = await computer.puppet("Photos")
  const browser = await turnOn(phone, owner, service)
  await expectAccessible(phone)
  const closed = await closeApp(phone, context, world.url)
  const next = async (count: number) => until(() => browser.notices[count - 1], `notice ${count}`)

  const asked = agent.ask("rm old.txt")
  await closed.deliver(await next(1))
  await expect.poll(closed.shown).toEqual([
    {
      title: "Photos is asking",
      body: expect.stringMatching(/^Deletes [^]*\nrm old\.txt$/),
      buttons: ["Allow", "Deny"],
    },
  ])
  const link = `${world.url}/app/${browser.notices[0].path}?action=allow`
  await phone.goto(link)
  await expect(button(phone, "Allow")).toBeEnabled()
  await phone.goto("about:blank")
  // As on a locked phone, the page that the tap opens is not in view yet.
  await phone.addInitScript(`Object.defineProperty(document, "visibilityState", {
    get: () => window.unlocked ? "visible" : "hidden" })`)
  await closed.tap("allow")
  await expect(button(phone, "Allow")).toBeEnabled()
  await owner.pending(agent.id)
  await phone.evaluate(`unlocked = true; document.dispatchEvent(new Event("visibilitychange"))`)
  expect((await asked).code).toBe(0)
  await phone.goto("about:blank")

  const long = `echo ${"a".repeat(100)} > note.txt`
  void agent.ask(long)
  await closed.deliver(await next(2))
  await expect.poll(closed.shown).toMatchObject([{ buttons: ["Review", "Deny"] }])
  await owner.decide((await owner.pending(agent.id, long)).id, { allow: false })
  await closed.deliver(await next(3))
  await expect.poll(closed.shown).toEqual([])

  await closed.deliver(["not a notice"])
  await expect.poll(closed.shown).toMatchObject([{ body: "Open Reins to see what is new." }])
})

test("Settings tests this device, shows the last failure, and switches each kind", async ({
  phone,
  owner,
  service,
}) => {
  const browser = await turnOn(phone, owner, service)
  browser.refusals.push(500)
  await button(phone, "Send a test").click()
  await expect(phone.getByTestId("last-failure")).toContainText("The push service answered 500.")
  await expect(seen(phone, "This device could not be reached.")).toBeVisible()
  await button(phone, "Send a test").click()
  await expect(phone.getByTestId("last-failure")).toHaveCount(0)
  expect(browser.notices).toMatchObject([{ kind: "test" }])

  const finished = phone.getByRole("switch", { name: "Finished tasks" })
  await finished.click()
  await expect(finished).not.toBeChecked()
  const devices = async () => (await owner.call("GET /devices")).items
  expect((await devices()).map(({ current, notify }) => current === notify.finished)).toEqual([
    true,
    true,
  ])
  await phone.getByRole("switch", { name: "Notify this device" }).click()
  await expect(finished).toHaveCount(0)
  expect((await devices()).map(({ subscribed }) => subscribed)).toEqual([false, false])
})

test("Safari's tab on an iPhone says that it takes the home-screen app", async ({ phone }) => {
  await phone.addInitScript("delete window.PushManager; navigator.standalone = false")
  await phone.reload()
  await openTab(phone, "Settings")
  await expect(seen(phone, "only the home-screen app can be notified")).toBeVisible()
  await expect(phone.getByRole("switch", { name: "Notify this device" })).toHaveCount(0)
})

test("an ended subscription is made anew, and the end of Pro is told on Agents", async ({
  phone,
  world,
  owner,
  service,
}) => {
  const browser = await turnOn(phone, owner, service)
  browser.refusals.push(410)
  const subscribed = phone.waitForResponse((response) => response.request().method() === "PUT")
  await button(phone, "Send a test").click()
  await subscribed
  await button(phone, "Send a test").click()
  await until(() => browser.notices.length === 1, "the test")

  browser.refusals.push(403)
  await button(phone, "Send a test").click()
  await openTab(phone, "Agents")
  await expect(seen(phone, "The last notification did not reach")).toBeVisible()
  await inspect(phone, "unreached")

  const DAY = 24 * 60 * 60_000
  await world.skip(28 * DAY)
  await phone.reload()
  await expect(seen(phone, /Pro ends .* Notifications stop then/)).toBeVisible()
  await world.skip(3 * DAY)
  await expect(seen(phone, "Pro has ended")).toBeVisible()
  await inspect(phone, "pro-ended")
  await button(phone, "Renew").click()
  await expect(seen(phone, "Pro has ended")).toBeHidden()
  expect(await owner.call("GET /me")).toMatchObject({ isPro: true })
})

test("a closed app's worker hands the relay a subscription that has changed", async ({
  phone,
  context,
  world,
  owner,
  computer,
  service,
}) => {
  const old = await turnOn(phone, owner, service)
  const fresh = service.subscribe((await owner.call("GET /push")).publicKey)
  await closeApp(phone, context, world.url)
  await context.serviceWorkers()[0].evaluate(
    (both) =>
      new Promise((waitUntil) => {
        const [oldSubscription, newSubscription] = both.map((json) => ({ toJSON: () => json }))
        const fields = { oldSubscription, newSubscription, waitUntil }
        self.dispatchEvent(Object.assign(new Event("pushsubscriptionchange"), fields))
      }),
    [old.subscription, fresh.subscription],
  )
  void (await computer.puppet("Photos")).ask("du")
  await until(() => fresh.notices[0], "the notice")
  expect(old.notices).toEqual([])
})
