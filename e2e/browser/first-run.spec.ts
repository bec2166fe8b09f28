// A newcomer's first minutes, on the built `reins start --demo`.
import { mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { root } from "../../scripts/lib/steps.js"
import { expect, test } from "../support/browser"
import { launch } from "../support/command"
import { Terminal } from "../support/terminal"
import { button, cards, openAgent, rows, seen, send } from "./app.test-support"

test("an allowed action changes a file, a denied one does not, and a rule answers next time", async ({
  page,
}) => {
  const home = mkdtempSync(join(tmpdir(), "reins-"))
  const args = [join(root, "dist/reins.js"), "start", "--demo", "--port", "0"]
  const env = { PATH: process.env.PATH, HOME: home, REINS_HOME: join(home, "reins") }
  const terminal = new Terminal(launch(process.execPath, args, { env }))
  const backedUp = () => readdirSync(join(home, "reins/demo/photos/Backup"))
  const downloads = () => readdirSync(join(home, "reins/demo/downloads"))
  const asking = (text) => cards(page).filter({ hasText: text })
  async function tap(text, name) {
    await button(asking(text), name).click()
    await expect(asking(text)).toHaveCount(0)
  }

  try {
    await page.goto(await terminal.address())
    await page.getByLabel("Email").fill(" Owner@Home.example ")
    await button(page, "Send code").click()
    await page.getByLabel("One-time code").fill(await terminal.read(/code for \S+: (\d{6})/))
    await button(page, "Sign in").click()
    terminal.type((await page.getByTestId("pairing-code").innerText()).toLowerCase())
    await expect(rows(page).filter({ hasText: "waiting" })).toHaveCount(4)

    await openAgent(page, "downloads")
    await tap("tidy.sh", "Review")
    await button(page, "Try it first").click()
    await expect(seen(page, "Moves 10 files into 3 folders and deletes 4").first()).toBeVisible()
    expect(downloads()).toContain("hike (1).jpg")
    await button(page, "Allow").click()
    await expect(seen(page, "10 sorted, 4 copies removed.").first()).toBeVisible()
    // Output shows while the command runs; its changes are offered for undo once they are made.
    await expect(button(page, "Undo this call")).toBeVisible()
    expect(downloads()).toEqual(["Notes", "Photos", "Tables", "tidy.sh"])
    await button(page, "Back").click()

    await openAgent(page, "photos")
    await tap("du -ck", "Review")
    await button(page, "Always Allow").click()
    await expect(seen(page, "Covers this request")).toBeVisible()
    await button(page, "Save rule and allow").click()
    await expect(asking("beach-1.jpg")).toBeVisible()
    await expect(seen(page, /Allowed by rule/).first()).toBeVisible()

    await send(page, "Skip the videos")
    await expect(seen(page, /read after you answer/)).toBeVisible()
    expect(backedUp()).toEqual(["about.txt"])
    await tap("beach-1.jpg", "Allow")
    await tap("birthday-1.jpg", "Deny")
    await expect(asking("garden-1.jpg")).toBeVisible()
    expect(backedUp()).toEqual(["about.txt", "beach-1.jpg", "beach-2.jpg"])
  } finally {
    await terminal.pressCtrlC()
    rmSync(home, { recursive: true })
  }
})
