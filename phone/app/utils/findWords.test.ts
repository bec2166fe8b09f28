import { findWords, splitAtWords } from "./findWords"

test("words are plain text, found in any letter case", () => {
  expect(findWords("İİ costs (1.5+) EUR", "(1.5+) eur")).toEqual({ at: 9, past: 19 })
  expect(findWords("a-b", ".")).toBeUndefined()
})

test.each([
  ["one\ntwo\nthree", "TWO", { before: "one", line: "two", after: "three" }],
  ["one\ntwo", "one", { before: "", line: "one", after: "two" }],
  ["one\ntwo", "", { before: "", line: "one", after: "two" }],
])("%j is split at %j", (text, words, parts) => expect(splitAtWords(text, words)).toEqual(parts))

test("a long line is broken near the match, and never inside a character", () => {
  const text = `${"😀".repeat(500)} bill ${"😀".repeat(500)}`
  const { before, line, after } = splitAtWords(text, "bill")
  expect(before + line + after).toBe(text)
  expect(line).toMatch(/^(😀){60} bill (😀){59}$/u)
})
