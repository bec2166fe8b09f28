import { tableOf } from "./tableOf"

test("a bank's semicolons, quotes and decimal commas make a table", () =>
  expect(tableOf('Payee;Amount\r\n"Café; bar";12,50\r\n\r\nWater;-38,00\r\n', false)).toEqual({
    rows: [
      ["Payee", "Amount"],
      ["Café; bar", "12,50"],
      ["Water", "-38,00"],
    ],
    columns: [
      { chars: 9, numeric: false },
      { chars: 6, numeric: true },
    ],
    moreColumns: false,
  }))

test("the row that a cut runs through is left out", () =>
  expect(tableOf("Payee,Amount\nWater,38\nRent,12", true).rows.at(-1)).toEqual(["Water", "38"]))

test("a very wide table says that it has more", () =>
  expect(tableOf("a,".repeat(500), false)).toMatchObject({
    columns: { length: 40 },
    moreColumns: true,
  }))
