import { fitColumns, fitType } from "./fitting"

const box = { width: 600, height: 81 }

test("type is as large as one row of the box allows", () => {
  expect(fitType(["0123456789"], box)).toBe(60)
  expect(fitType(["0123456789"], { ...box, width: 300 })).toBe(50)
  expect(fitType(["牛乳と卵を"], { ...box, width: 300 })).toBe(50)
})

test("text that cannot fit stays readable, and scrolls", () => {
  expect(fitType(["word ".repeat(400)], box)).toBe(12)
  expect(fitType(["x".repeat(2000)], { width: -1, height: -1 })).toBe(12)
})

test("a list takes more columns only to be larger, and keeps its order", () => {
  const screen = { width: 1000, height: 700 }
  const items = Array.from({ length: 100 }, (_, index) => `Item ${index}`)
  expect(fitColumns(items.slice(0, 3), screen).columns).toHaveLength(1)
  const { columns, type } = fitColumns(items, screen)
  expect(columns.flat()).toEqual(items)
  expect(type).toBeGreaterThan(20)
})
