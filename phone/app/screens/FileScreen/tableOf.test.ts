import { tableOf } from "./tableOf"

test("a bank's semicolons, quotes and decimal commas make a table", () =>
  expect(tableOf('Payee;Amount\r\n"Café; bar";12,50\r\n\r\nWater;-38,00\r\n', false)).toEqual({
    titles: [],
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

test.each([
  "Statement, May 2027\n",
  "Statement, May 2027;\r\n;\r\n",
  "sep=;\nStatement, May 2027\n",
])("the title %j does not make decimal commas the separator", (title) =>
  expect(tableOf(`${title}Payee;Amount\nMüller;38,20\nMeier;1,50\n`, false)).toMatchObject({
    titles: ["Statement, May 2027"],
    rows: [
      ["Payee", "Amount"],
      ["Müller", "38,20"],
      ["Meier", "1,50"],
    ],
  }),
)

test("a stray quote stays in its cell", () =>
  expect(tableOf('Item,Count\n"Frozen" peas,2\n"12 inch,3\n"a, ""b""",4\n', false).rows).toEqual([
    ["Item", "Count"],
    ['"Frozen" peas', "2"],
    ['"12 inch', "3"],
    ['a, "b"', "4"],
  ]))

test("the row that a cut runs through is left out", () =>
  expect(tableOf("Payee,Amount\nWater,38\nRent,12", true).rows.at(-1)).toEqual(["Water", "38"]))

test("a very wide table says that it has more", () =>
  expect(tableOf("a,".repeat(500), false)).toMatchObject({
    columns: { length: 40 },
    moreColumns: true,
  }))
