import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import sharp from "sharp"
import { fixture } from "../../host/src/files/samples.test-support"
import { expect, test } from "../support/browser"
import { Worker } from "../support/worker"
import { button, cards, part, seen, visit } from "./app.test-support"
import { inspect } from "./built-in.test-support"

const change = (page, name) => part(page, "change").filter({ hasText: name })
const photo = (n: number, height = 48) =>
  sharp({
    create: {
      width: 64,
      height,
      channels: 3,
      background: { r: n % 256, g: (n * 7) % 256, b: n >> 1 },
    },
  })
    .png()
    .toBuffer()

test("300 photos are deduped, keeping two, and one comes back three tasks later", async ({
  phone,
  computer,
}) => {
  const worker = await Worker.start(computer, "Photos", computer.folder("Photos"))
  const path = (name: string) => join(worker.folder, name)
  for (let n = 100; n < 370; n++) writeFileSync(path(`IMG_${n}.png`), await photo(n))
  for (let n = 100; n < 130; n++) {
    writeFileSync(path(`IMG_${n} (1).png`), await photo(n === 107 || n === 121 ? n + 300 : n))
  }
  await worker.choose("work")
  const told = worker.shell("rm *'(1).png'; mkdir 2027; mv *.png 2027")
  await worker.pending()
  await visit(phone, "inbox")
  await expect(cards(phone)).toContainText("28 have an identical copy that stays. These 2 do not.")
  await expect(button(phone, "Allow")).toHaveCount(0)
  await inspect(phone, "losses-card")
  await button(phone, "Review").click()
  await expect(change(phone, "IMG_107 (1).png")).toContainText("no copy")
  await expect(change(phone, "IMG_107 (1).png").getByTestId("thumbnail")).toBeVisible()
  await inspect(phone, "losses-review")
  await phone.getByRole("checkbox", { name: "Delete IMG_107 (1).png" }).click()
  await phone.getByRole("checkbox", { name: "Delete IMG_121 (1).png" }).click()
  await expect(part(phone, "headline")).toContainText("deletes 28")
  await expect(part(phone, "risk")).toContainText("All 28 have an identical copy that stays.")
  await inspect(phone, "losses-keeping")
  await button(phone, "Allow the rest").click()
  expect(await told).toMatch(/chose to keep.*IMG_107 \(1\).png.*IMG_121 \(1\).png/s)
  expect(readdirSync(worker.folder).sort()).toEqual(["2027", "IMG_107 (1).png", "IMG_121 (1).png"])
  expect(readdirSync(path("2027"))).toHaveLength(270)

  await worker.finish()
  for (const name of ["a.txt", "b.txt", "IMG_110 (1).png"]) {
    await worker.instruct(`Write ${name}`)
    await worker.shell(`echo new > '${name}'`)
    await worker.finish()
  }
  await visit(phone, `agents/${worker.id}/options`)
  await button(phone, "Find a file").click()
  await phone.getByRole("searchbox", { name: "Search by name or folder" }).fill("img_110")
  await expect(part(phone, "change")).toHaveCount(1)
  await change(phone, "IMG_110").getByRole("button").first().click()
  await expect(phone.getByRole("img", { name: "Picture: IMG_110 (1).png" }).first()).toBeVisible()
  await inspect(phone, "kept")
  const download = phone.waitForEvent("download")
  await button(phone, "Save").click()
  expect(readFileSync(await (await download).path())).toEqual(await photo(110))
  await button(phone, "Restore").click()
  await expect(part(phone, "toast")).toContainText("Its name was taken")
  const beside = readdirSync(worker.folder).find((name) => /IMG_110.*restored/.test(name))
  expect(readFileSync(path(beside))).toEqual(await photo(110))
  expect(readFileSync(path("IMG_110 (1).png"), "utf8")).toBe("new\n")

  await visit(phone, `agents/${worker.id}/search`)
  await phone.getByRole("searchbox").fill("IMG_365")
  await part(phone, "step-match").filter({ hasText: "IMG_365.png" }).first().click()
  await expect(button(change(phone, "IMG_365.png"), "Restore")).toBeInViewport()
  await inspect(phone, "found-file")
  await button(phone, "Restore").click()
  await expect(part(phone, "toast")).toContainText("Restored IMG_365.png")
  expect(existsSync(path("IMG_365.png"))).toBe(true)
  expect(readdirSync(path("2027"))).toHaveLength(269)
})

test("a folder is kept out of a clear-up, and a rewritten photo is seen and restored", async ({
  phone,
  computer,
}) => {
  const worker = await Worker.start(computer, "Photos", computer.folder("Photos"))
  const path = (name: string) => join(worker.folder, name)
  mkdirSync(path("Old"))
  for (const name of ["Old/a.txt", "Old/b.txt", "notes.txt"])
    writeFileSync(path(name), `${name}\n`.repeat(40))
  writeFileSync(path("beach.png"), await photo(30))
  writeFileSync(path("other.png"), await photo(230, 40))
  writeFileSync(path("scan.png"), await photo(90))
  writeFileSync(
    path("made"),
    await sharp(await photo(90))
      .jpeg()
      .toBuffer(),
  )
  await worker.choose("work")
  const told = worker.shell(
    "cp made scan.jpg; tar czf notes.tar.gz notes.txt; cat other.png > beach.png; rm -r Old scan.png notes.txt",
  )
  const { id } = await worker.pending()
  await visit(phone, "inbox")
  await expect(cards(phone)).toContainText("1 seems to be converted to another format.")
  await expect(cards(phone)).toContainText("1 seems to be packed into an archive.")
  await inspect(phone, "converted-card")
  await button(phone, "Review").click()
  await expect(change(phone, "scan.png")).toContainText("converted to scan.jpg")
  await expect(change(phone, "notes.txt")).toContainText("packed into notes.tar.gz")
  await expect(part(phone, "headline")).toContainText("deletes 4")
  await inspect(phone, "converted-review")
  const folder = phone.getByRole("checkbox", { name: "Delete these from Photos/Old" })
  await folder.scrollIntoViewIfNeeded()
  const place = await folder.boundingBox()
  await folder.click()
  await expect(part(phone, "headline")).toContainText("deletes 2")
  await expect(part(phone, "risk")).toContainText("Deletes 2 files")
  await expect(phone.getByRole("heading", { name: "Deletes 2 of 4 files" })).toBeVisible()
  expect(await folder.boundingBox()).toEqual(place)
  await inspect(phone, "folder-unticked")
  await phone
    .getByRole("img", { name: "Picture: beach.png", exact: true })
    .first()
    .scrollIntoViewIfNeeded()
  await expect(phone.getByRole("img", { name: "Earlier picture: beach.png" }).first()).toBeVisible()
  await inspect(phone, "photo-before-after")
  await button(phone, "Close").click()
  await expect(cards(phone)).toContainText(/deletes 2.*keepOld\/a.txt/)
  await button(phone, "Review").click()
  await button(phone, "Allow the rest").click()
  await told
  expect(readdirSync(path("Old"))).toEqual(["a.txt", "b.txt"])
  expect(existsSync(path("scan.png"))).toBe(false)

  const hidden = worker.shell("rm Old/* made; echo x > other.png; touch 1 2 3 4")
  await expect(part(phone, "first-changes")).toContainText("and 5 more")
  await expect(part(phone, "first-changes")).not.toContainText("other.png")
  await expect(part(phone, "headline")).toContainText("rewrites 1 and deletes 3")
  await expect(button(phone, "Allow")).toHaveCount(0)
  await inspect(phone, "hidden-rewrite-card")
  await button(phone, "Deny").click()
  await hidden
  await worker.finish()

  await visit(phone, `agents/${worker.id}/changes?callId=${id}`)
  await change(phone, "beach.png").getByRole("button").first().click()
  await button(phone, "Restore").click()
  await expect(phone.getByRole("dialog")).toContainText("takes the place of the one there now")
  await inspect(phone, "restore-confirmation")
  expect(readFileSync(path("beach.png"))).toEqual(await photo(230, 40))
  await button(phone.getByRole("dialog"), "Restore").click()
  await expect(part(phone, "toast")).toContainText("Restored beach.png")
  expect(readFileSync(path("beach.png"))).toEqual(await photo(30))
})

test("a wrong cell is caught before it lands, and documents open", async ({ phone, computer }) => {
  const worker = await Worker.start(computer, "Bills", computer.folder("Bills"))
  const path = (name: string) => join(worker.folder, name)
  for (const name of [
    "budget.xlsx",
    "budget-wrong-cell.xlsx",
    "letter.docx",
    "form.pdf",
    "scan.pdf",
    "locked.pdf",
    "photo.heic",
  ]) {
    writeFileSync(path(name), fixture(name))
  }
  writeFileSync(path("long receipt.png"), await photo(200, 900))
  const table =
    "| Bill | Jan | Feb | Mar | Apr | Total |\n|-|-|-|-|-|-|\n| Rent |" + " 1,250.00 |".repeat(5)
  writeFileSync(path("report.md"), `${table}\n\n![receipt](long%20receipt.png)`)
  await worker.choose("look")
  const told = worker.shell("cat budget-wrong-cell.xlsx > budget.xlsx")
  await worker.pending()
  await visit(phone, "inbox")
  await expect(cards(phone)).toContainText("Budget, C4: 60.10 → 67.15")
  await inspect(phone, "cell-card")
  await button(phone, "Review").click()
  await expect(change(phone, "budget.xlsx")).toContainText("60.10 → 67.15Electricity · December")
  await inspect(phone, "cell-review")
  await button(phone, "Deny").click()
  await told
  expect(readFileSync(path("budget.xlsx"))).toEqual(fixture("budget.xlsx"))

  await visit(phone, `agents/${worker.id}/folder`)
  const open = async (name, check) => {
    await button(phone, name).click()
    await check()
    await inspect(phone, `view-${name}`)
    await button(phone, "Back").click()
  }
  const picture = (name) => phone.getByRole("img", { name }).first()
  await open("budget.xlsx", () => expect(seen(phone, "60.10")).toBeVisible())
  await open("letter.docx", () => expect(seen(phone, "Friday | Dentist")).toBeVisible())
  await open("scan.pdf", () => expect(picture("Page 2")).toBeVisible())
  await open("locked.pdf", () => expect(seen(phone, "The PDF needs a password")).toBeVisible())
  await open("photo.heic", () => expect(picture("photo.heic")).toBeVisible())
  await open("form.pdf", async () => {
    await phone.getByRole("checkbox", { name: "Text" }).click()
    await expect(seen(phone, "Sam Lee")).toBeVisible()
  })
  await open("report.md", async () => {
    expect((await seen(phone, "1,250.00").first().boundingBox()).height).toBeLessThan(24)
    await phone.getByRole("link", { name: /receipt/ }).click()
    await expect
      .poll(async () => (await picture("long receipt.png").boundingBox()).height)
      .toBeGreaterThan(4000)
    await button(phone, "Back").click()
  })
})
