import { readFileSync } from "node:fs"
import { describe, expect, test } from "vitest"
import { builtInAgent, shell } from "./built-in.test-support"
import { textsOf, type MockRequest } from "./mock-model.test-support"

const read = (path: string) => ({ name: "read_file", input: { path } })
const write = (content: string, more = {}) => ({
  name: "write_file",
  input: { path: "list.txt", content, ...more },
})
const sent = ({ messages }: MockRequest) => JSON.stringify(messages)

test("a task begins with the folder's names, but none that is hidden or guarded", async () => {
  const { run, requests, work } = await builtInAgent([])
  for (const name of ["Bills/May bill.txt", "list.txt", ".env", "id_rsa"]) run.put(name, "x")
  await work("Look")
  expect(JSON.stringify(requests[0]!.messages[1])).toContain(
    JSON.stringify('holds:\nBills/\n"Bills/May bill.txt"\nlist.txt\n\n').slice(1, -1),
  )
})

test.each([shell("cat bills.txt"), shell("mv 'water bill.txt' x"), read("bills.txt")])(
  "a wrong name is answered with the near ones: $input",
  async (call) => {
    const { run, requests, work } = await builtInAgent([{ calls: [call] }])
    for (const name of ["Home/water-bills.txt", "zoo.jpg"]) run.put(name, "x")
    await work("Total")
    expect(textsOf(requests[1], "tool")[0]).toMatch(/near it:\nHome\/water-bills\.txt$/)
  },
)

test("a task that would end on an error gets one more try, and no second", async () => {
  const { requests, work } = await builtInAgent([{ calls: [shell("false")] }, { text: "No." }])
  await work("Task")
  expect(requests).toHaveLength(3)
  expect(textsOf(requests[2], "user").at(-1)).toMatch(/your last call failed/)
})

test("a denial gets no second try", async () => {
  const { run, requests, work } = await builtInAgent([{ calls: [shell("date")] }])
  run.answer = () => ({ allow: false })
  await work("Task")
  expect(requests).toHaveLength(2)
})

describe("a write to a file that has text", () => {
  const before = "eggs\r\nbread"
  test.each([
    ["unread", [[write("milk")]], before],
    ["unread, and sent again", [[write("milk")], [write("milk")]], before],
    ["read only in the same answer", [[read("list.txt"), write("milk")]], before],
    ["shown with the refusal", [[write("milk")], [write("eggs\nmilk")]], "eggs\r\nmilk"],
    ["read", [[read("list.txt")], [write("milk")]], "milk"],
    ["printed", [[shell("cat list.txt")], [write("milk")]], "milk"],
    [
      "changed since it was read",
      [[read("list.txt")], [shell("echo s >> list.txt")], [write("milk")]],
      `${before}s\n`,
    ],
    ["given a line that it has", [[write("eggs", { append: true })]], before],
    [
      "given it on purpose",
      [[write("eggs", { append: true })], [write("eggs", { append: true })]],
      `${before}\r\neggs\r\n`,
    ],
    ["rid of a line", [[write("", { replace: "eggs" })]], "bread"],
    ["appended to", [[write("milk", { append: true })]], `${before}\r\nmilk\r\n`],
  ])("%s", async (_name, answers, after) => {
    const { run, work } = await builtInAgent(answers.map((calls) => ({ calls })))
    const list = run.put("list.txt", before)
    await work("Add milk")
    expect(readFileSync(list, "utf8")).toBe(after)
  })
})

test.each([
  ["one call", ["a"], 5],
  ["a cycle", ["a", "b"], 10],
])("a loop of %s is pointed out, and then paused", async (_name, paths, calls) => {
  const { run, requests, work } = await builtInAgent((_request, index) => ({
    calls: [
      { name: "read_file", input: { path: paths[index % paths.length], summary: `${index}` } },
    ],
  }))
  await work("Task")
  expect([requests.length, run.endings[0]?.end]).toEqual([calls, "paused"])
  expect(sent(requests.at(-1)!)).toMatch(/keep making the same calls/)
})

test("a full window is trimmed seldom, so that most requests only add to the one before", async () => {
  const { run, requests, work } = await builtInAgent(
    (_request, index) => (index < 60 ? { calls: [read(`${index}`)] } : {}),
    { contextTokens: 12_000 },
  )
  for (let index = 0; index < 60; index++) run.put(`${index}`, `${index} word `.repeat(150))
  await work("Read them")
  const trims = requests.filter(
    (request, at) => at > 0 && !sent(request).startsWith(sent(requests[at - 1]!).slice(0, -1)),
  )
  expect(trims.length).toBeGreaterThan(0)
  expect(trims.length).toBeLessThan(8)
})
