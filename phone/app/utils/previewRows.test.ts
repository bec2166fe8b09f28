import { previewRows, withoutFileLines } from "./previewRows"

const texts = (kind, body) => previewRows({ kind, body }).map(({ text }) => text)

test("a diff says where a hunk begins in words, and hides nothing else", () => {
  const body = "@@ -1,3 +1,5 @@\n-a\n@@ -40 +42,2 @@\n+b\n@@ -1 +1 @@ rm x"
  expect(texts("diff", body)).toEqual(["-a", "⋯ line 42", "+b", "⋯ line 1 rm x"])
  expect(texts("command", "@@ -1,3 +1,5 @@")).toEqual(["@@ -1,3 +1,5 @@"])
})

test("only the lines that name the file are dropped", () => {
  const hunk = "@@ -1 +1 @@\n--- a\n+++ b\n"
  expect(withoutFileLines(`--- x\n+++ x\n${hunk}`)).toBe(hunk)
  expect(withoutFileLines(hunk)).toBe(hunk)
})
