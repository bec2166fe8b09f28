import { standIn } from "@/standIns/relay.test-support"
import { safeName, saveFile } from "./save"

const mockSaved = { pieces: [] as string[], handOver: jest.fn() }
jest.mock("./disk", () => ({
  beginSaving: () => ({
    add: (piece) => mockSaved.pieces.push(piece),
    handOver: mockSaved.handOver,
  }),
}))

test.each([
  ["bill.pdf", "bill.pdf"],
  ["../../Library/x.plist", "_.._Library_x.plist"],
  [".profile", "profile"],
  ["photo\u202egpj.exe", "photogpj.exe"],
  ["a\nb:c", "a_b_c"],
  ["\u200b", "file"],
])("%j is saved as %j", (name, safe) => expect(safeName(name)).toBe(safe))

test("a file that changes between two pieces is not handed over", async () => {
  await standIn.signIn()
  standIn.routes["GET /agents/a1/file"] = ({ offset }) => ({
    ...{ name: "a.zip", bytes: 6, as: "bytes", base64: "AAAA", next: offset ? null : 3 },
    modifiedAt: `2027-01-06T09:00:0${offset}Z`,
  })
  const options = { signal: new AbortController().signal, onProgress() {} }
  expect(await saveFile("a1", "a.zip", options)).toMatchObject({ problem: { code: "changed" } })
  expect(mockSaved.handOver).not.toHaveBeenCalled()
})
