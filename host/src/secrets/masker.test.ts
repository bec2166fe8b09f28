import fc from "fast-check"
import { expect, test } from "vitest"
import { maskFor, MaskedStream } from "./masker"

const LABEL = "{{secret:x}}"
const passwords = fc
  .string({ unit: "grapheme", minLength: 8, maxLength: 30 })
  .filter((text) => !/[\r\n]/.test(text))
const base64 = (text: string) => Buffer.from(text).toString("base64")

test("a value is masked in its usual encodings, wherever the output is cut", () => {
  const property = fc.property(passwords, fc.nat(), (value, at) => {
    const mask = maskFor(new Map([[value, LABEL]]))
    const escaped = [
      value,
      encodeURIComponent(value),
      new URLSearchParams({ a: value }).toString().slice(2),
      JSON.stringify(value).slice(1, -1),
      value.replace(/[^a-z\d]/giu, (sign) => `&#${sign.codePointAt(0)};`),
      Buffer.from(value).toString("hex"),
    ]
    for (const spelling of escaped) {
      const [stream, cut] = [new MaskedStream(mask), at % spelling.length]
      const pieces = [stream.add(spelling.slice(0, cut)), stream.add(spelling.slice(cut))]
      expect(pieces.join("") + stream.end()).toBe(LABEL)
    }
    for (const user of ["me:", "you:", "them:"]) expect(mask(base64(user + value))).toContain(LABEL)
  })
  fc.assert(property, { seed: 25, numRuns: 200 })
})

test("a PIN is masked alone, and not inside a longer number or a label", () => {
  const mask = maskFor(new Map([["4821", "{{secret:4821}}"]]))
  expect(mask(mask("pin%3D%224821%22 148210"))).toBe("pin%3D%22{{secret:4821}}%22 148210")
})
