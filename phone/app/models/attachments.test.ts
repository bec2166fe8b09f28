import { LIMITS, Refusal } from "@reins/protocol"
import { standIn } from "@/standIns/relay.test-support"
import { attachFiles, clearUploads, removeUpload, retryUpload, uploadsFor } from "."

jest.mock("@/services/files/disk", () => ({
  readPiece: async (uri) => (uri === "gone" ? Promise.reject(new Error("No file")) : "AAAA"),
}))

const PIECE = LIMITS.filePieceBytes
const aFile = (bytes: number, uri = "file") => ({ name: "scan.pdf", bytes, uri })
const upload = () => uploadsFor("a1")[0]!

let offsets: number[]
let onPiece: (offset: number) => void

beforeEach(async () => {
  offsets = []
  onPiece = () => {}
  await standIn.signIn()
  standIn.routes["PUT /agents/a1/upload"] = ({ offset }) => {
    offsets.push(offset)
    onPiece(offset)
    return { ok: true }
  }
})
afterEach(() => clearUploads("a1"))

test("Retry goes on from the piece that failed, once however often it is tapped", async () => {
  onPiece = (offset) => {
    if (offset === PIECE) throw new Refusal("host_offline", "study-pc is offline")
  }
  attachFiles("a1", [aFile(2 * PIECE + 1)])
  await standIn.pass(1)
  expect(upload()).toMatchObject({ state: "failed", sent: PIECE, failure: "study-pc is offline" })

  onPiece = () => {}
  retryUpload(upload().uploadId)
  retryUpload(upload().uploadId)
  await standIn.pass(1)
  expect([upload().state, offsets]).toEqual(["ready", [0, PIECE, PIECE, 2 * PIECE]])
})

test("a file that is removed on its way is sent no further", async () => {
  onPiece = () => removeUpload(upload().uploadId)
  attachFiles("a1", [aFile(3 * PIECE)])
  await standIn.pass(1)
  expect([uploadsFor("a1"), offsets]).toEqual([[], [0]])
})

test("an empty file is ready, an unreadable one fails, and an eleventh is refused", async () => {
  const files = [aFile(0), ...Array.from({ length: 10 }, () => aFile(1, "gone"))]
  expect(attachFiles("a1", files)).toBe("A message holds at most 10 files.")
  await standIn.pass(1)
  expect(uploadsFor("a1").map(({ state }) => state)).toEqual(["ready", ...Array(9).fill("failed")])
})
