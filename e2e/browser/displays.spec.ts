import { writeFileSync } from "node:fs"
import { join } from "node:path"
import type { Page } from "@playwright/test"
import { formatPairingLink } from "@reins/protocol"
import QRCode from "qrcode"
import { expect, expectAccessible, signIn } from "../support/browser"
import { call } from "../support/owner"
import {
  button,
  openBecomeDisplay,
  savedToken,
  showPairingCode,
  startDisplayMode,
  TABLET,
} from "./app.test-support"
import { choose, expectFitsScreen, pickFile, test } from "./displays.test-support"

/** A JPEG of random pixels, which is the hardest picture to keep small. */
async function noise(page: Page, width: number, height: number) {
  const draw = (size) => {
    const canvas = Object.assign(document.createElement("canvas"), size)
    const image = new ImageData(size.width, size.height)
    const pixels = new Uint32Array(image.data.buffer)
    for (let at = 0, seed = 1; at < pixels.length; at++) {
      seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0
      pixels[at] = 0xff000000 | (seed >>> 8)
    }
    canvas.getContext("2d").putImageData(image, 0, 0)
    return canvas.toDataURL("image/jpeg", 1).split(",")[1]
  }
  return Buffer.from(await page.evaluate(draw, { width, height }), "base64")
}

test("Check 9: Display note", async ({ phone, tablet }) => {
  await phone.getByLabel("Note text").fill("Dinner at 7")
  await button(phone, "Send").click()
  const note = tablet.getByText("Dinner at 7")
  await expect(note).toBeVisible({ timeout: 3000 })
  await expectFitsScreen(tablet)
  expect(await note.evaluate((text) => parseInt(getComputedStyle(text).fontSize))).toBeGreaterThan(
    72,
  )
  await expect(tablet.getByRole("button")).toHaveCount(0)
  await expect(phone.getByTestId("current-item")).toContainText("Dinner at 7")
  await expectAccessible(tablet)
  await expectAccessible(phone)

  const longest = "<b>Take</b> the bins out. ".repeat(80).slice(0, 2000)
  await phone.getByLabel("Note text").fill(`${longest}!`)
  await button(phone, "Replace current").click()
  await expect(phone.getByText("A note is at most 2,000 characters")).toBeVisible()
  await button(phone, "Back").click()
  await button(phone, "Cancel").click()
  await phone.getByLabel("Note text").fill(longest)
  await button(phone, "Replace current").click()
  await expect(tablet.getByText(longest)).toBeVisible()
  await expectFitsScreen(tablet)

  await button(phone, "Clear").click()
  await expect(tablet.getByText("Nothing to show yet")).toBeVisible()
})

test("a list, a photo and a live dashboard", async ({ phone, tablet, computer }) => {
  const items = Array.from({ length: 101 }, (_, index) => `Item ${index + 1}`)
  await choose(phone, "List")
  await phone.getByLabel("Title").fill("Shopping")
  await phone.getByLabel("Items").fill(items.join("\n"))
  await button(phone, "Send").click()
  await expect(phone.getByText("A list holds at most 100 items")).toBeVisible()
  await phone.getByLabel("Items").fill(items.slice(0, 100).join(" \r\n\n"))
  await button(phone, "Send").click()
  await expect(tablet.getByText(/^Item \d+$/)).toHaveCount(100)
  await expectFitsScreen(tablet)
  await expectAccessible(tablet)

  await choose(phone, "Photo")
  await pickFile(phone, Buffer.from("not a picture"))
  await expect(phone.getByText("can't be read as a photo")).toBeVisible()
  const original = await noise(phone, 2100, 2100)
  expect(original.length).toBeGreaterThan(5 * 2 ** 20)
  await pickFile(phone, original)
  await expect(phone.getByRole("img", { name: "The chosen photo" })).toBeAttached()
  await expectAccessible(phone)
  await button(phone, "Replace current").click()
  await expect(tablet.getByRole("img", { name: "Photo" })).toHaveJSProperty("naturalWidth", 2048)

  const agent = await computer.puppet("Backups")
  await choose(phone, "Dashboard")
  await phone.getByLabel("Title").fill("Today")
  await phone.getByLabel("Weather text").fill("Rain from 4")
  await button(phone, "Replace current").click()
  const stage = tablet.getByTestId("display")
  await expect(stage).toContainText(/Today\d\d:\d\dRain from 4Backupsrunning/)
  void agent.ask("git push")
  await expect(stage).toContainText("Backupswaiting")
  await expectFitsScreen(tablet)
  await expectAccessible(tablet)

  await expect(phone.getByText("Backups is asking")).toBeVisible()
  await button(phone, "View").click()
  await expect(phone).toHaveURL(/\/requests\//)
})

test("tabs and long words stay on the screen", async ({ phone, tablet }) => {
  const notes = [
    ["Mon\tAnn\tswim", "Tue\tBen\tpiano", "Wed\tAnn\tchess", "Thu\tBen\tball"].join("\n"),
    "Donaudampfschifffahrtsgesellschaftskapitän",
    "https://school.example/forms/trip-to-the-sea?class=4b&child=annabelle-the-younger",
    "W".repeat(300),
  ]
  const stage = tablet.getByTestId("display")
  for (const note of notes) {
    await phone.getByRole("textbox").fill(note)
    await button(phone, /^(Send|Replace current)$/).click()
    await expect(stage).toContainText(note.slice(0, 3))
    await expect(phone.getByRole("textbox")).toBeEmpty()
    await expectFitsScreen(tablet)
    await expect.poll(() => stage.evaluate((node) => node.scrollWidth)).toBe(1024)
  }
})

test("Send waits for the photo that is being chosen", async ({ phone, tablet }) => {
  await choose(phone, "Photo")
  await pickFile(phone, await noise(phone, 40, 40))
  await expect(phone.getByRole("img", { name: "The chosen photo" })).toBeAttached()
  const chooser = phone.waitForEvent("filechooser")
  await button(phone, "Library").click()
  await expect(button(phone, "Send")).toBeDisabled()
  const buffer = await noise(phone, 2100, 300)
  await (await chooser).setFiles({ name: "photo", mimeType: "image/jpeg", buffer })
  await button(phone, "Send").click()
  await expect(tablet.getByRole("img", { name: "Photo" })).toHaveJSProperty("naturalWidth", 2048)
})

test("an agent's reins show passes the gate", async ({ tablet, computer, owner }) => {
  const agent = await computer.puppet("Groceries")
  const refused = agent.reins("show", "note", "Buy more sweets")
  await owner.decide((await owner.pending(agent.id)).id, { allow: false })
  expect((await refused).code).toBe(1)

  const shown = agent.reins("show", "list", "Milk", "Eggs", "--title", "Shopping")
  const request = await owner.pending(agent.id)
  expect(request.actionType).toBe("message_send")
  await expect(tablet.getByText("Nothing to show yet")).toBeVisible()
  await owner.decide(request.id, { allow: true })
  expect((await shown).code).toBe(0)
  await expect(tablet.getByTestId("display")).toHaveText("Shopping•Milk•Eggs")
})

test("display mode outlasts a reload, cannot approve, and takes a code to exit", async ({
  world,
  owner,
  computer,
  phone,
  device,
}) => {
  const tablet = await device({ viewport: TABLET })
  const ownersToken = await savedToken(tablet)
  await openBecomeDisplay(tablet)
  await tablet.getByLabel("Pairing code").fill("ABCD2345")
  await tablet.getByLabel("Display name").fill("Kitchen")
  await button(tablet, "Start display mode").click()
  await expect(tablet.getByLabel("Pairing code")).toHaveAttribute("aria-invalid", "true")
  await expectAccessible(tablet)
  const code = await showPairingCode(phone)
  await startDisplayMode(tablet, ` ${code.toLowerCase()} `)

  const agent = await computer.puppet("Photos")
  void agent.ask("rm -r Camera")
  const { id } = await owner.pending(agent.id)
  const allowWith = (token) =>
    call(world.url, "POST /requests/:id/decision", { id, token, input: { allow: true } })
  await expect(allowWith(await savedToken(tablet))).rejects.toMatchObject({ status: 403 })
  await expect(allowWith(ownersToken)).rejects.toMatchObject({ status: 401 })
  expect(await tablet.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.email)

  await tablet.goto("about:blank")
  await expect(phone.getByTestId("display-row")).toContainText("offline")
  await expectAccessible(phone)
  const [display] = (await owner.call("GET /displays")).items
  const note = { kind: "note", payload: { text: "While you were away" } } as const
  await owner.call("PUT /displays/:id/item", display.id, note)
  await tablet.goto(`${world.url}/app/requests/${id}`)
  await expect(tablet.getByText("While you were away")).toBeVisible()
  await tablet.addInitScript(`navigator.wakeLock.request = async (kind) => (window.awake = kind)`)
  await tablet.reload()
  await expect.poll(() => tablet.evaluate("window.awake")).toBe("screen")
  await tablet.getByText("While you were away").click()
  await expect(tablet.getByRole("button")).toHaveCount(0)

  await tablet.mouse.down()
  await expect(button(tablet, "Send code")).toBeVisible()
  await tablet.mouse.up()
  const exitCode = await world.printedCode(owner.email, () => button(tablet, "Send code").click())
  await tablet.getByLabel("One-time code").fill(exitCode === "111111" ? "222222" : "111111")
  await button(tablet, "Exit").click()
  await expect(tablet.getByLabel("One-time code")).toHaveAttribute("aria-invalid", "true")
  await expectAccessible(tablet)
  await tablet.getByLabel("One-time code").fill(exitCode)
  await button(tablet, "Exit").click()
  await expect(tablet.getByRole("tab", { name: "Settings" })).toBeVisible()
  await expect(phone.getByText("No displays yet.")).toBeVisible()
})

test("unpairing a display signs it out", async ({ phone, tablet }) => {
  await button(phone, "Unpair display").click()
  await button(phone, "Unpair").click()
  await expect(phone.getByText("No displays yet.")).toBeVisible()
  await expect(tablet.getByLabel("Email")).toBeVisible()
})

/** One frame of video that shows a QR code, as a Y4M file. */
function filmOf(text: string) {
  const [width, height, scale, margin] = [640, 480, 8, 40]
  const { modules } = QRCode.create(text)
  const light = Buffer.alloc(width * height, 235)
  for (let y = 0; y < modules.size * scale; y++) {
    for (let x = 0; x < modules.size * scale; x++) {
      const dark = modules.get(Math.floor(y / scale), Math.floor(x / scale))
      if (dark) light[(y + margin) * width + x + margin] = 16
    }
  }
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`
  return Buffer.concat([Buffer.from(header), light, Buffer.alloc((width * height) / 2, 128)])
}

test("a code is scanned with a reader that the relay serves only then", async ({
  world,
  owner,
  computer: _paired,
  playwright,
  launchOptions,
}) => {
  const { code } = await owner.call("POST /pairing", "", { target: "display" })
  const film = join(world.root, "camera.y4m")
  writeFileSync(film, filmOf(formatPairingLink({ code, relay: world.url })))
  const camera = ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${film}`]
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, ...camera],
  })
  try {
    const context = await browser.newContext({ permissions: ["camera"] })
    const asked: string[] = []
    context.on("request", (request) => asked.push(request.url()))
    const readers = () => asked.filter((url) => url.endsWith(".wasm"))
    const tablet = await context.newPage()
    await signIn(tablet, world)
    await openBecomeDisplay(tablet)
    expect(readers()).toEqual([])

    await button(tablet, "Scan QR code").click()
    await expect(tablet.getByLabel("Pairing code")).toHaveValue(code)
    await startDisplayMode(tablet)
    expect(readers()).not.toEqual([])
    expect(asked.filter((url) => new URL(url).origin !== world.url)).toEqual([])
  } finally {
    await browser.close()
  }
})
