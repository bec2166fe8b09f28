import { expect, it } from "vitest"
import { stepTexts } from "./output"
import { OutputAllowance } from "./output-allowance"

it("splits an endless line without losing or halving a character", () => {
  const line = `x${"🥛".repeat(25_000)}`
  const texts = stepTexts(line)
  expect(texts.map(({ length }) => length)).toEqual([19_999, 20_000, 10_002])
  expect(texts.join("")).toBe(line)
})

it("leaves a flood out of the transcript with one mark, and resumes later", () => {
  const allowance = new OutputAllowance(0)
  const verdicts = Array.from({ length: 35 }, () => allowance.take(2 ** 20, 0))
  expect(verdicts).toEqual([...Array(32).fill("keep"), "mark", "drop", "drop"])
  expect(allowance.take(10, 1000)).toBe("drop")
  expect(allowance.take(10, 120_000)).toBe("keep")
})

it("makes no step of output that would show as nothing", () => {
  expect(stepTexts(`${"\0".repeat(50_000)}\x07 \n`)).toEqual([])
})
