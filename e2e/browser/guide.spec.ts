// Follows docs/guide.md. `npm run screens` has it take the manual's pictures too, and
// INSTALLED_REINS names an installed `reins` to follow it with.
import { existsSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"
import { expect, test } from "../support/browser"
import { Terminal } from "../support/terminal"
import {
  button,
  cards,
  choice,
  instruction,
  openAgent,
  openTab,
  part,
  row,
  rows,
  ruleRow,
  seen,
  send,
} from "./app.test-support"
import { goBack, openOption } from "./built-in.test-support"
import { newHousehold, picture } from "./guide.test-support"

test.use({
  deviceScaleFactor: 2,
  // Stands in for trusting the relay's certificate on the phone.
  launchOptions: async ({ launchOptions }, use) =>
    use({ ...launchOptions, args: [...launchOptions.args, "--ignore-certificate-errors"] }),
})

const call = (name: string, input: object, text?: string) => ({ text, calls: [{ name, input }] })
const TIDY = "rm *' (1).'* && mkdir Photos Papers && mv *.jpg Photos && mv *.pdf Papers"

test("the owner's guide works as written", async ({ page, browser, viewport }) => {
  test.slow()
  const { home, model, site, willSay, reins, askedSetup, close } = await newHousehold()
  const terminal = new Terminal(reins("start", "--lan", "--port", "0"))
  const listed = (folder: string) => readdirSync(join(home, folder)).sort()
  const ending = part(page, "ending").last()
  async function newAgent(chore: string) {
    await button(page, "Add").click()
    await button(page.getByRole("dialog"), "New agent").click()
    await choice(page, chore).click()
  }

  try {
    await test.step("Set up", async () => {
      await page.goto(await terminal.address())
      await page.getByLabel("Email").fill("owner@home.example")
      await button(page, "Send code").click()
      await page.getByLabel("One-time code").fill(await terminal.read(/code for \S+: (\d{6})/))
      await button(page, "Sign in").click()
      terminal.type(await page.getByTestId("pairing-code").innerText())
      await expect(part(page, "paired-host")).toContainText("online")

      willSay(call("read_file", { path: "shopping.txt" }))
      const setup = askedSetup()
      for (const [question, answer] of [
        [/What should your agents run on/, ""],
        [/Its server's address/, model.url],
        [/The variable that holds its key/, ""],
        [/Which model/, ""],
        [/Add another model/, ""],
        [/Which folders/, "a"],
        [/Another folder/, ""],
        [/Set up your mail account/, ""],
      ] as const) {
        await setup.read(question)
        setup.type(answer)
      }
      expect(await setup.command.finished).toMatchObject({ code: 0 })
      expect(await reins("doctor").finished).toMatchObject({ code: 0 })

      await openTab(page, "Settings")
      await button(part(page, "host-row"), /^Rename/).click()
      await page.getByRole("textbox", { name: "Name" }).fill("study-pc")
      await button(page, "Save").click()
      await openTab(page, "Agents")
    })

    await test.step("A first agent", async () => {
      willSay(
        call("shell", { command: TIDY, summary: "Remove the duplicates and sort the rest" }),
        { text: "Sorted into Photos and Papers. I removed two copies, and left the one you kept." },
      )
      await newAgent("Tidy downloads")
      await expect(button(page, "Folder: ~/Downloads")).toBeVisible()
      await picture(page, "new-agent")
      await button(page, "Create and start").click()
      await expect(cards(page)).toContainText("This one does not.")
      await picture(page, "request")
      await button(page, "Review").click()
      await page.getByRole("checkbox", { name: "Delete beach (1).jpg" }).click()
      await picture(page, "changes")
      expect(listed("Downloads")).toHaveLength(7)
      await button(page, "Allow the rest").click()
      await expect(ending).toContainText("Done")
      expect(listed("Downloads")).toEqual(["Papers", "Photos", "beach (1).jpg"])
      await goBack(page, 1)
    })

    await test.step("Ask less", async () => {
      const add = (content: string) =>
        call("write_file", { path: "bills.csv", content, append: true })
      willSay(
        call("read_file", { path: "budget.xlsx" }),
        call("read_file", { path: "water.pdf" }),
        call("browser", { action: "open", url: `${site.url}/bill` }),
        add("Water,December,38.00\n"),
        add("Power,December,84.65\n"),
        { text: "December comes to 122.65." },
      )
      await newAgent("Total the bills")
      await button(page, /^Folder/).click()
      await button(page, "~/Documents").click()
      await button(page, "Use this folder").click()
      await button(page, "Create and start").click()
      await button(cards(page).filter({ hasText: site.place }), "Allow").click()
      await button(cards(page).filter({ hasText: "bills.csv" }), "Review").click()
      await button(page, "Always Allow").click()
      await expect(seen(page, "Covers this request")).toBeVisible()
      await picture(page, "always-allow")
      await button(page, "Save rule and allow").click()
      await expect(ending).toContainText("122.65")
      expect(textsOf(model.requests.at(-1), "tool").join()).toMatch(/60\.10[^]*38\.00[^]*84\.65/)
      expect(readFileSync(join(home, "Documents/bills.csv"), "utf8")).toMatch(/Water.*\nPower/)

      await openTab(page, "Rules")
      await part(page, "folder-choice").click()
      await page.getByRole("radio", { name: /Work in this folder/ }).click()
      await picture(page, "choices")
      await button(page, "Save this choice").click()
      await expect(part(page, "folder-choice")).toContainText("Work in this folder")
      await ruleRow(page, "~/Documents/*").click()
      await button(page, "Revoke").click()
      await expect(seen(page, "Deleted ~/Documents/*")).toBeVisible()
      await goBack(page, 1)
    })

    await test.step("Redirect", async () => {
      const move = (files: string) => ({ command: `mkdir -p 2026/12 && mv ${files} 2026/12` })
      let goOn: () => void
      const hold = new Promise<void>((resolve) => (goOn = resolve))
      willSay(
        { ...call("shell", move("*.*"), "All three are from December."), hold },
        call("shell", move("*.jpg"), "Understood: photos only."),
      )
      await newAgent("Sort photos")
      await button(page, "Create and start").click()
      await expect
        .poll(() => textsOf(model.requests.at(-1), "user").join())
        .toContain("Move new photos")
      await send(page, "Skip the videos")
      await expect(instruction(page, "Skip the videos")).toContainText("Delivered")
      goOn()
      await expect(instruction(page, "Skip the videos")).toContainText("Read")
      await expect(cards(page)).toContainText("Moves 2 files")
      await picture(page, "redirect")
      await goBack(page, 1)
      await picture(page, "agents")
      await row(page, "waiting").click()
      willSay({ text: "I moved 2 photos to 2026/12." })
      await button(cards(page), "Allow").click()
      await expect(ending).toContainText("Done")
      expect(listed("Pictures")).toEqual(["2026", "party.mp4"])
      await picture(page, "done")
    })

    await test.step("Get a file back", async () => {
      await button(page, "Undo this task").click()
      await expect(part(page, "change-list")).toContainText("Moves back 2 files")
      await picture(page, "undo")
      await button(page, "Undo now").click()
      await button(page, "Done").click()
      expect(listed("Pictures")).toEqual(["garden.jpg", "lake.jpg", "party.mp4"])
      await goBack(page, 1)

      await openAgent(page, "Downloads")
      await openOption(page, "Find a file")
      await part(page, "change").filter({ hasText: "hike" }).getByRole("button").first().click()
      await expect(button(page, "Restore")).toBeVisible()
      await picture(page, "find-a-file")
      await button(page, "Restore").click()
      await expect.poll(() => existsSync(join(home, "Downloads/hike (1).jpg"))).toBe(true)
      await goBack(page, 1)
    })

    await test.step("Go away for a week", async () => {
      await button(page, "Schedules").click()
      await expect(part(page, "schedule")).toContainText("Every Sun at 18:00")
      await picture(page, "schedules")
      await goBack(page, 3)
      await openTab(page, "Settings")
      await button(page, "Purchase").click()
      await expect(page.getByRole("switch", { name: "Notify this device" })).toBeVisible()
      expect(await reins("service", "install", "--lan").finished).toMatchObject({ code: 0 })
      expect(await reins("backup", "~/reins-backup").finished).toMatchObject({ code: 0 })
      await openTab(page, "Agents")
      await button(page, "While you were away").click()
      await expect(part(page, "agent-day")).toHaveCount(3)
      await expect(seen(page, /^Done, then undone: Move new photos/)).toBeVisible()
      await picture(page, "away")
      await button(page, /^Undo the changes of Read last month/).click()
      await button(page, "Undo now").click()
      await button(page, "Done").click()
      await expect(seen(page, /^Done, then undone: Read last month/)).toBeVisible()
      await button(page, /^Done, then partly undone: Sort the loose files/).click()
      await expect(ending).toContainText("moved 4, deleted 2")
      await goBack(page, 2)
    })

    await test.step("Add the family", async () => {
      await openTab(page, "Settings")
      await button(page, "Add a device").click()
      await choice(page, "Chosen agents").click()
      await choice(page, "Photos").click()
      await picture(page, "add-a-device")
      await button(page, "Show code").click()
      const code = await page.getByTestId("pairing-code").innerText()
      const tablet = await browser.newPage({ viewport })
      await tablet.goto(await terminal.address())
      await button(tablet, "Join from another device").click()
      await tablet.getByLabel("Pairing code").fill(code)
      await tablet.getByLabel("Name for this device").fill("Tablet")
      await button(tablet, "Join").click()
      await expect(row(tablet, "Photos")).toBeVisible()
      await expect(rows(tablet)).toHaveCount(1)
      await tablet.close()
    })
  } finally {
    await terminal.pressCtrlC()
    await close()
  }
})
