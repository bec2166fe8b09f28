import { spawnSync } from "node:child_process"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, expectAccessible, test, until } from "../support/browser"
import type { Puppet } from "../support/puppet"
import {
  button,
  cards,
  header,
  OFFLINE,
  openTab,
  past,
  row,
  rows,
  seen,
  stop,
} from "./app.test-support"

/** Starts a plain child, one that ignores SIGTERM, and an orphan in a session of its own. */
const CHILDREN = `
const { spawn } = require("node:child_process")
const start = (script, options) => spawn("bash", ["-c", script], { stdio: "ignore", ...options })
start("echo $$ > plain.pid; exec sleep 300")
start("trap '' TERM; echo $$ > stubborn.pid; exec sleep 300")
start("sleep 300 & echo $! > detached.pid", { detached: true })
`

async function startChildren(agent: Puppet) {
  writeFileSync(join(agent.folder, "children.cjs"), CHILDREN)
  void agent.shell(`"${process.execPath}" children.cjs`)
  const pidOf = (name: string) =>
    until(() =>
      Number(readFileSync(join(agent.folder, `${name}.pid`), { encoding: "utf8", flag: "a+" })),
    )
  return Promise.all(["plain", "stubborn", "detached"].map(pidOf))
}

const isAlive = (pid: number) =>
  /^\s*[^\sZ]/.test(spawnSync("ps", ["-o", "stat=", "-p", String(pid)]).stdout.toString())

test("Check 7: Stop", async ({ phone, computer }) => {
  const [photos, bills] = [await computer.puppet("photos"), await computer.puppet("bills")]
  const children = await startChildren(photos)
  const asks = [photos.ask("du -sh Camera"), photos.ask("df -h")]
  await row(phone, "photos", "waiting · 2").click()
  await openTab(phone, "Requests")
  await expect(cards(phone)).toHaveCount(2)
  await expectAccessible(phone)

  await button(phone, "Stop").click()
  await expectAccessible(phone)
  await button(phone, "Cancel").click()
  expect(children.filter(isAlive)).toEqual(children)

  await stop(phone)
  await expect(header(phone)).toContainText("stopped")
  expect(children.filter(isAlive)).toEqual([])
  await expect(cards(phone)).toHaveCount(0)
  await expect(past(phone)).toHaveText([/denied.*By you, with Stop/, /denied.*By you, with Stop/])
  for (const { code } of await Promise.all(asks)) expect(code).not.toBe(0)
  await expectAccessible(phone)

  await button(phone, "Back").click()
  await expect(row(phone, "photos", "stopped")).toBeVisible()
  await expect(row(phone, "bills", "running")).toBeVisible()
  expect(await bills.shell("echo alive")).toMatchObject({ stdout: "alive\n" })
})

test("a Stop for an offline computer waits, on every device, and applies on its return", async ({
  phone,
  device,
  owner,
  computer,
}) => {
  const photos = await computer.puppet("photos")
  const tablet = await device()
  const asked = photos.ask("du -sh Camera")
  await row(phone, "photos", "waiting").click()
  await openTab(phone, "Requests")
  await expect(button(phone, "Allow")).toBeEnabled()

  computer.link.cut()
  await expect(row(tablet, "offline", "Last seen just now")).toBeVisible()
  await expect(button(phone, "Allow")).toBeDisabled()
  await expect(cards(phone)).toContainText("Its computer is offline")
  await stop(phone)
  await expect(header(phone)).toContainText("Stop is waiting for study-pc")
  await expect(row(tablet, "Stop is waiting for study-pc")).toBeVisible()
  await expectAccessible(phone)

  computer.link.restore()
  await expect(row(tablet, "stopped")).toBeVisible({ timeout: 45_000 })
  await expect(header(phone)).not.toContainText("Stop is waiting")
  expect((await asked).code).not.toBe(0)
  expect(await owner.all("requests", photos.id)).toMatchObject([{ status: "denied" }])
})

test("Stop all made offline outlasts a restart of the app, and spares a later run", async ({
  device,
  world,
  owner,
  computer,
}) => {
  const photos = await computer.puppet("photos")
  const bills = await computer.puppet("bills")
  const link = await world.link()
  const phone = await device({ url: link.url })
  await expect(rows(phone)).toHaveCount(2)
  await phone.evaluate(() => navigator.serviceWorker.ready)

  link.cut()
  await expect(seen(phone, OFFLINE)).toBeVisible()
  await button(phone, "Stop all").click()
  await button(phone, "Stop them all").click()
  await expect(row(phone, "stopping", "Stop is waiting for a connection")).toHaveCount(2)
  await phone.reload()
  await expect(row(phone, "stopping", "Stop is waiting for a connection")).toHaveCount(2)
  await expectAccessible(phone)

  await bills.exit()
  await owner.agent("bills", "stopped")
  await world.skip(60_000)
  const laterRun = await computer.puppet("bills")
  link.restore()
  await phone.reload()
  await expect(row(phone, "photos", "stopped")).toBeVisible()
  await photos.run.finished
  await expect(row(phone, "bills", "running")).toBeVisible()
  expect(await laterRun.shell("echo alive")).toMatchObject({ stdout: "alive\n" })
})
