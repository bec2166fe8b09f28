import { aRequest } from "@/standIns/records.test-support"
import { detailOf, shortPath, summaryOf } from "./actionText"

test.each([
  ["/home/owner/bills/2027/water.csv", "2027/water.csv"],
  ["/home/owner/bills-old/water.csv", "~/bills-old/water.csv"],
  ["/home/owner/bills/~/.ssh/config", "./~/.ssh/config"],
  ["/home/owner/bills//etc/hosts", ".//etc/hosts"],
  ["/home/owner/bills/../.bashrc", "../.bashrc"],
  ["/etc/hosts", "/etc/hosts"],
])("%s is shown as %s", (path, shown) => {
  expect(shortPath(path, { home: "/home/owner", folder: "/home/owner/bills" })).toBe(shown)
})

test("a diff loses its file lines only when they name the target", () => {
  const detail = (body) =>
    detailOf(
      aRequest({
        actionType: "file_write",
        target: "/a",
        scene: { home: "/h", folder: "" },
        preview: { kind: "diff", body },
      }),
    )
  const hunk = "@@ -1 +1 @@\n-one\n+two\n"
  expect(detail(`/a\n\n--- /a\n+++ /a\n${hunk}`)).toBe(hunk)
  expect(detail(`--- a\n+++ a\n${hunk}`)).toBe(hunk)
  expect(detail(`--- /dev/null\n+++ /a\n${hunk}`)).toBe(hunk)
  expect(detail(`--- /a\n+++ /ab\n${hunk}`)).toBe(`--- /a\n+++ /ab\n${hunk}`)
})

test.each([
  ["Run python3 - <<EOF pri…", "python3 - <<EOF\nprint(1)\nEOF", ""],
  ["Write budget.csv", "/home/owner/budget.csv", ""],
  ["Count the photos", "ls photos", "Count the photos"],
])("the summary %j of %j is shown as %j", (summary, target, shown) => {
  expect(summaryOf(aRequest({ summary, target }))).toBe(shown)
})
