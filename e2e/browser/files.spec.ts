import { randomBytes } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { root } from "../../scripts/lib/steps.js"
import { expect } from "../support/browser"
import { button, composerOf, instruction, part, seen, topToBottom } from "./app.test-support"
import { inspect, openOption, start, test } from "./built-in.test-support"

const PAGE = `<svg xmlns="http://www.w3.org/2000/svg" onload="fetch('/ran')"><script>fetch('/ran')</script></svg>`

async function attach(page, ...files: { name: string; buffer: Buffer }[]) {
  await button(page, "Attach").click()
  const chooser = page.waitForEvent("filechooser")
  await button(page, "Choose files").click()
  await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType: "" })))
}

test("the agent's folder is browsed, and each kind of file opens without running", async ({
  phone,
  builtIn,
}) => {
  const archive = randomBytes(1_300_000)
  await builtIn("Bills", [], {
    "2027/bank.csv": Buffer.from(
      "Payee;Date;Note;Amount\r\nCafé;2027-01-03;Lunch with the neighbours;12,50\r\nWater;2027-01-04;;138,00\r\n",
      "latin1",
    ),
    "summary.md": "# January\n\n- **Water** 38.00\n- Power 84.65\n\n![chart](/ran)",
    "page.html": PAGE,
    "drawing.svg": PAGE,
    "receipt.png": readFileSync(join(root, "phone/assets/icon.png")),
    "scans\u202efdp.zip": archive,
    "data.unknown": Buffer.from([0, 1, 2, 0, 0, 0, 255, 254, 0, 7]),
    ".env": "TOKEN=secret",
  })
  const ran = []
  phone.on("request", (request) => request.url().endsWith("/ran") && ran.push(request.url()))
  const open = async (name, check) => {
    await button(phone, name).click()
    await check()
    await button(phone, "Back").click()
  }

  await openOption(phone, "Files")
  await expect(part(phone, "folder")).toContainText("summary.md")
  await expect(part(phone, "folder")).not.toContainText(".env")
  await inspect(phone, "folder")
  await open("2027", () =>
    open("bank.csv", async () => {
      await expect
        .poll(() => topToBottom(part(phone, "table-row")))
        .toEqual([
          "PayeeDateNoteAmount",
          "Café2027-01-03Lunch with the neighbours12,50",
          "Water2027-01-04138,00",
        ])
      await inspect(phone, "file-table")
    }),
  )
  await open("summary.md", async () => {
    await expect(phone.getByRole("listitem")).toHaveText(["•Water 38.00", "•Power 84.65"])
    await inspect(phone, "file-markdown")
  })
  for (const name of ["page.html", "drawing.svg"]) {
    await open(name, () => expect(seen(phone, PAGE)).toBeVisible())
  }
  await open("receipt.png", async () => {
    await expect(phone.getByRole("img", { name: "receipt.png" }).first()).toBeVisible()
    await inspect(phone, "file-picture")
  })
  await open("data.unknown", () => expect(button(phone, "Save to this device")).toBeEnabled())
  await open("scans‹U+202E›fdp.zip", async () => {
    const saved = phone.waitForEvent("download")
    await button(phone, "Save to this device").click()
    expect((await saved).suggestedFilename()).toBe("scansfdp.zip")
    expect(readFileSync(await (await saved).path()).equals(archive)).toBe(true)
    await inspect(phone, "file-other")
  })
  expect(ran).toEqual([])
})

test("attachments outlast a failure, land once under safe names, and open from the transcript", async ({
  phone,
  builtIn,
}) => {
  const { folder, model } = await builtIn("Bills", [], { "notes.txt": "mine" })
  await start(phone, "Wait for my receipts")
  await expect(part(phone, "ending")).toContainText("Done")
  await composerOf(phone).fill("Add these")
  await attach(phone, { name: "film.mov", buffer: Buffer.alloc(25 * 2 ** 20 + 1) })
  await expect(seen(phone, /film\.mov is .* at most 25 MB/)).toBeVisible()
  await button(phone, "Dismiss").click()

  const scan = randomBytes(1_500_000)
  let failed = false
  await phone.route("**/upload", async (route) => {
    if (failed || route.request().postDataJSON().offset === 0) return route.continue()
    failed = true
    // The piece arrives, and its answer is lost.
    await route.fetch()
    await route.abort()
  })
  await attach(
    phone,
    { name: "scan.pdf", buffer: scan },
    { name: "notes.txt", buffer: Buffer.from("theirs") },
  )
  await expect(part(phone, "upload").filter({ hasText: "scan.pdf" })).toContainText("Can't reach")
  await expect(button(phone, "Send")).toBeDisabled()
  await inspect(phone, "attach-failed")
  await button(phone, "Retry scan.pdf").click()
  await expect(composerOf(phone)).toHaveValue("Add these")
  await expect(button(phone, "Send")).toBeEnabled()
  expect(readdirSync(folder)).toEqual(["notes.txt"])
  await button(phone, "Send").dblclick()

  const message = instruction(phone, "Add these")
  await expect(message).toContainText(/Read \d/)
  await expect(part(phone, "upload")).toHaveCount(0)
  await inspect(phone, "attach-sent")
  const landed = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), "base64"))
  const expected = [scan, "mine", "theirs"].map((content) =>
    Buffer.from(content).toString("base64"),
  )
  expect(landed.sort()).toEqual(expected.sort())
  await expect.poll(() => JSON.stringify(model.requests.at(-1).messages)).toContain("scan.pdf")
  await button(message, /^notes/).click()
  await expect(seen(phone, "theirs")).toBeVisible()
})

test("a stopped agent is started with an attachment", async ({ phone, builtIn }) => {
  const { folder, model } = await builtIn("Bills", [{ text: "Filed." }])
  await button(phone, "Start").click()
  await phone.getByRole("textbox", { name: "Task" }).fill("File this bill")
  const chooser = phone.waitForEvent("filechooser")
  await button(phone, "Choose files").click()
  await (await chooser).setFiles({ name: "bill.txt", mimeType: "", buffer: Buffer.from("38.20") })
  await inspect(phone, "start-attached")
  await button(phone, "Start agent").click()
  await expect(seen(phone, "Filed.").first()).toBeVisible()
  expect(readFileSync(join(folder, "bill.txt"), "utf8")).toBe("38.20")
  expect(JSON.stringify(model.requests[0])).toContain("bill.txt")
})
