import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect } from "../support/browser"
import { button, part, row, seen } from "./app.test-support"
import { inspect, runs, start, test } from "./built-in.test-support"

const FILES = {
  "water.txt": "Water 38.00\n",
  "power.txt": "Power 84.65\n",
  "power copy.txt": "Power 84.65, again\n",
  "list.txt": "milk\n",
}
const TIDY =
  "mkdir Bills && mv water.txt power.txt Bills && rm 'power copy.txt' && echo eggs >> list.txt"

const treeOf = (folder) =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .map((entry) => [join(entry.parentPath, entry.name), entry.isFile()] as const)
      .map(([path, isFile]) => [
        path.slice(folder.length + 1),
        isFile && readFileSync(path, "utf8"),
      ]),
  )

/** Allows each request from elsewhere until the task is done. */
async function allowAll(phone, owner, id) {
  await expect(async () => {
    const { items } = await owner.call("GET /agents/:id/requests", id, { status: "pending" })
    for (const { id, revision } of items) await owner.decide(id, { allow: true, revision })
    await expect(part(phone, "ending")).toContainText("Done", { timeout: 500 })
  }).toPass()
}

test("a call's changes are listed, undone round the owner's own edit, and the undo undone", async ({
  phone,
  owner,
  builtIn,
}) => {
  const { id, folder } = await builtIn("Downloads", [runs(TIDY)], FILES)
  await start(phone, "Tidy up")
  await allowAll(phone, owner, id)
  const counts = "moved 2, deleted 1, changed 1"
  await expect(part(phone, "ending")).toContainText(`This task: ${counts}`)
  await inspect(phone, "transcript-changes")
  await button(phone, `Show the changes: ${counts}`).click()
  await expect(part(phone, "change-list")).toContainText("power copy.txt")
  await inspect(phone, "changes")

  writeFileSync(join(folder, "list.txt"), "my own list\n")
  const tidied = treeOf(folder)
  await button(phone, "Undo this call").click()
  await expect(part(phone, "left-alone")).toContainText(/Leaves 1 file.*list\.txt/)
  await expect(part(phone, "change-list")).toContainText("Brings back 1 file")
  await inspect(phone, "undo-plan")
  expect(treeOf(folder)).toEqual(tidied)
  await button(phone, "Undo now").click()
  await expect(seen(phone, "Partly undone")).toBeVisible()
  await inspect(phone, "undo-done")
  expect(treeOf(folder)).toEqual({ ...FILES, "list.txt": "my own list\n" })

  await button(phone, "Undo the undo").click()
  await button(phone, "Undo now").click()
  await expect(seen(phone, /^Undone$/)).toBeVisible()
  expect(treeOf(folder)).toEqual(tidied)
  await button(phone, "Done").click()
  await expect(part(phone, "call").filter({ hasText: /^Undo/ })).toHaveCount(2)
  await inspect(phone, "transcript-undone")
})

test("a whole task is undone, naming what cannot be", async ({ phone, owner, builtIn }) => {
  const outside = { calls: [{ name: "shell", input: { command: "date", unconfined: true } }] }
  const script = [runs(TIDY), outside, runs("echo 122.65 > total.txt")]
  const { id, folder } = await builtIn("Downloads", script, FILES)
  await start(phone, "Tidy up")
  await allowAll(phone, owner, id)
  await expect(seen(phone, "Did something that can't be undone")).toBeVisible()
  await button(phone, "Undo this task").click()
  await expect(part(phone, "irreversible")).toContainText("date")
  await inspect(phone, "undo-run")
  await button(phone, "Undo now").dblclick()
  await expect(part(phone, "change-list")).toContainText("Moved back 2 files")
  await button(phone, "Done").click()
  expect(treeOf(folder)).toEqual(FILES)

  await expect(part(phone, "ending")).toContainText("Done, then undone")
  await expect(button(phone, "Undo this task")).toBeHidden()
  // The only one left is that of the undo itself.
  await expect(button(phone, "Undo this call")).toHaveCount(1)
  await inspect(phone, "task-undone")
  await button(phone, "Back").click()
  await expect(row(phone, "Downloads")).toContainText("Undone · 1 file deleted")
})

test("kept files show their space, and once emptied cannot come back", async ({
  phone,
  owner,
  computer,
  builtIn,
}) => {
  const { id } = await builtIn("Downloads", [runs("rm film.bin")], {
    "film.bin": Buffer.alloc(3e6, 1),
  })
  await start(phone, "Make room")
  await allowAll(phone, owner, id)
  await button(phone, "Agent options").click()
  await expect(part(phone, "kept-files")).toContainText("1 file · 3 MB")
  await button(phone, "Empty now").scrollIntoViewIfNeeded()
  await inspect(phone, "kept-files")
  await button(phone, "Empty now").click()
  await button(phone, "Empty for good").click()
  await expect(part(phone, "kept-files")).toContainText("No files")
  await button(phone, "Back").click()

  await button(phone, "Undo this call").click()
  await expect(seen(phone, "Nothing to undo")).toBeVisible()
  await expect(part(phone, "lost")).toContainText(/Can't bring back 1 file.*film\.bin/)
  await inspect(phone, "undo-lost")
  computer.link.cut()
  await expect(seen(phone, "study-pc is offline.")).toBeVisible()
})
