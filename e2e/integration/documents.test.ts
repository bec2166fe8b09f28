import { writeFileSync } from "node:fs"
import { expect, test } from "vitest"
import { xlsOf, zipOf } from "../../host/src/files/samples.test-support"
import { workerWith } from "./sandbox.test-support"

const oldWorkbook = (amount: number) =>
  xlsOf("Budget", [
    ["Payee", "December"],
    ["Müller, Łódź", amount],
  ])

test("an .xls is read and compared by its cells, and a .zip is not taken for a document", async () => {
  const { worker, owner, path } = await workerWith({})
  writeFileSync(path("budget.xls"), oldWorkbook(60.1))
  writeFileSync(path("new.xls"), oldWorkbook(67.15))
  writeFileSync(path("bills.zip"), zipOf({ "may.txt": "due" }))
  const view = (name: string, as: string) =>
    owner.call("GET /agents/:id/file", worker.id, { path: path(name), as })

  expect(await worker.use("read_file", { path: "budget.xls" })).toContain(
    "A2: Müller, Łódź | B2: 60.1",
  )
  expect(JSON.stringify((await view("budget.xls", "sheets")).sheets)).toContain("Müller, Łódź")
  expect(await worker.use("read_file", { path: "bills.zip" })).toContain("is not text, a document")
  await expect(view("bills.zip", "text")).rejects.toThrow("bills.zip is not text")

  await worker.choose("work")
  void worker.shell("cp new.xls budget.xls; rm bills.zip")
  const { id: callId } = await worker.pending()
  const preview = (name: string) =>
    owner.call("GET /agents/:id/change", worker.id, { callId, path: path(name) })
  expect(await preview("budget.xls")).toMatchObject({
    cells: [{ text: "Budget, B2: 60.1 → 67.15" }],
  })
  expect(await preview("bills.zip")).toEqual({
    kind: "none",
    reason: "This is not text, a document or a picture.",
  })
})
