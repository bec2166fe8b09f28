import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import type { Page } from "@playwright/test"
import sharp from "sharp"
import {
  startMockModel,
  type MockReply,
} from "../../host/src/agents/built-in/mock-model.test-support"
import { fixture, pdfOf } from "../../host/src/files/samples.test-support"
import { root } from "../../scripts/lib/steps.js"
import { expect } from "../support/browser"
import { launch } from "../support/command"
import { startSite } from "../support/site"
import { Terminal } from "../support/terminal"
import { part } from "./app.test-support"

const program = process.env.INSTALLED_REINS ?? join(root, "dist/reins.js")

const landscape = (sky: string, ground: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
      <rect width="640" height="400" fill="${sky}"/><circle cx="460" cy="110" r="50" fill="#fff3c4"/>
      <path d="M0 300 170 150 330 290 460 220 640 310V400H0Z" fill="${ground}"/></svg>`),
  )
    .jpeg()
    .toBuffer()

async function householdFiles() {
  const [hike, beach] = [
    await landscape("#8ec5ee", "#3f7d4e"),
    await landscape("#f6b38a", "#d9c08a"),
  ]
  return {
    "Downloads/hike.jpg": hike,
    "Downloads/hike (1).jpg": hike,
    "Downloads/beach.jpg": beach,
    "Downloads/beach (1).jpg": await landscape("#39457e", "#8a7a55"),
    "Downloads/menu.pdf": pdfOf("Soup"),
    "Downloads/menu (1).pdf": pdfOf("Soup"),
    "Downloads/tickets.pdf": pdfOf("Row 4"),
    "Documents/budget.xlsx": fixture("budget.xlsx"),
    "Documents/water.pdf": pdfOf("Water, December: 38.00"),
    "Pictures/garden.jpg": await landscape("#cfe8c9", "#2c5e3a"),
    "Pictures/lake.jpg": await landscape("#b9d8e8", "#33607a"),
    "Pictures/party.mp4": "A video",
  }
}

/** A home folder that has never seen Reins, a model that says what it is given to, and a site. */
export async function newHousehold() {
  const home = realpathSync(mkdtempSync(join(tmpdir(), "reins-")))
  for (const [path, content] of Object.entries(await householdFiles())) {
    mkdirSync(dirname(join(home, path)), { recursive: true })
    writeFileSync(join(home, path), content)
  }
  const replies: MockReply[] = []
  const model = await startMockModel(() => ({ usage: [1850, 60], ...replies.shift() }), {
    "/v1/models": { data: [{ id: "my-model" }] },
  })
  const site = await startSite({ "GET /bill": "<h1>Power, December: 84.65</h1>" })
  const options = { cwd: home, env: { PATH: process.env.PATH, HOME: home, REINS: program } }
  return {
    home,
    model,
    site,
    willSay: (...next: MockReply[]) => void replies.push(...next),
    reins: (...args: string[]) => launch(program, args, options),
    /** `reins setup` asks its questions only on a terminal. */
    askedSetup: () =>
      new Terminal(launch("script", ["-qefc", '"$REINS" setup', "/dev/null"], options)),
    async close() {
      site.close()
      await model.close()
      rmSync(home, { recursive: true })
    },
  }
}

export async function picture(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return
  await page.mouse.move(0, 0)
  await expect(part(page, "toast")).toHaveCount(0)
  // Controls that have just moved are dimmed for a moment.
  await page.waitForTimeout(1500)
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(join(root, `docs/screens/${name}.png`))
}
