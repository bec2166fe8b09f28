import * as fs from "node:fs"
import { tmpdir } from "node:os"
import { basename, join } from "node:path"
import { LIMITS } from "@reins/protocol"
import { expect, onTestFinished, test } from "vitest"
import { clearAbandonedUploads, landAttachments, storePiece, takeBackAttachments } from "./uploads"

function house() {
  const home = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), "reins-uploads-")))
  onTestFinished(() => fs.rmSync(home, { recursive: true }))
  const scene = { home, folder: join(home, "house"), stateFolder: join(home, "state") }
  const uploads = join(scene.stateFolder, "uploads")
  fs.mkdirSync(scene.folder)
  const send = (offset: number, text: string, uploadId = "u") =>
    storePiece(uploads, { uploadId, offset, base64: btoa(text) })
  const land = (name: string, bytes = 6) =>
    landAttachments(uploads, scene, [{ uploadId: "u", name, bytes }])[0]!
  const contents = () =>
    Object.fromEntries(
      fs
        .readdirSync(scene.folder)
        .map((name) => [name, fs.readFileSync(join(scene.folder, name), "utf8")]),
    )
  return { scene, uploads, send, land, contents }
}

test("pieces in any order and repeated make one file, however often it is landed", () => {
  const { scene, send, land, contents } = house()
  fs.writeFileSync(join(scene.folder, "a.jpg"), "the owner's")
  for (const offset of [3, 0, 3]) send(offset, "abcdef".slice(offset, offset + 3))
  const path = land("a.jpg")
  send(0, "abc")
  expect(land("a.jpg")).toBe(path)
  expect(contents()).toEqual({ "a.jpg": "the owner's", "a (2).jpg": "abcdef" })
})

test.each([
  ["abc", { "a.jpg": "abcdef" }],
  ["own", { "a.jpg": "own", "a (2).jpg": "abcdef" }],
])("after a crash that left %s under its name, it lands once", (left, expected) => {
  const { uploads, send, land, contents } = house()
  send(0, "abcdef")
  fs.cpSync(uploads, `${uploads}-before`, { recursive: true })
  fs.writeFileSync(land("a.jpg"), left)
  fs.cpSync(`${uploads}-before`, uploads, { recursive: true })
  land("a.jpg")
  expect(contents()).toEqual(expected)
})

test("one that is taken back goes, unless the owner has changed it, and can be sent again", () => {
  const { uploads, send, land, contents } = house()
  send(0, "abcdef")
  takeBackAttachments(uploads, [land("a.jpg")])
  expect(contents()).toEqual({})
  const path = land("a.jpg")
  fs.appendFileSync(path, "!")
  takeBackAttachments(uploads, [path])
  expect(contents()).toEqual({ "a.jpg": "abcdef!" })
})

test("when one cannot be written, none stays", () => {
  const { scene, uploads, send, contents } = house()
  for (const id of ["u", "v"]) send(0, "abcdef", id)
  const blocked = join(uploads, Buffer.from("v").toString("hex"), "draft")
  const both = ["u", "v"].map((uploadId) => ({ uploadId, name: `${uploadId}.jpg`, bytes: 6 }))
  fs.mkdirSync(blocked)
  expect(() => landAttachments(uploads, scene, both)).toThrow()
  expect(contents()).toEqual({})
  fs.rmdirSync(blocked)
  landAttachments(uploads, scene, both)
  expect(contents()).toEqual({ "u.jpg": "abcdef", "v.jpg": "abcdef" })
})

test.each([
  ["../../.bashrc", "bashrc"],
  ["C:\\Users\\me\\bill.pdf", "bill.pdf"],
  ["-rf", "rf"],
  ["..", "attachment"],
  ["a\u202egpj.sh", "agpj.sh.txt"],
  ["Makefile", "Makefile.txt"],
  ["id_rsa", "id_rsa.txt"],
  ["opencode.json", "opencode.json.txt"],
  ["AGENTS.md", "AGENTS.md.txt"],
  ["Shot 9.41\u202fAM.png", "Shot 9.41 AM.png"],
  [`${"é".repeat(200)}.jpg`, `${"é".repeat(100)}.jpg`],
])("%s lands as %s", (given, name) => {
  const { scene, send, land } = house()
  send(0, "abcdef")
  expect(land(given)).toBe(join(scene.folder, name))
})

test("a dangling link is not written through", () => {
  const { scene, send, land } = house()
  fs.symlinkSync("../outside", join(scene.folder, "a"))
  send(0, "abcdef")
  expect(basename(land("a"))).toBe("a (2)")
})

test("a gap, too many bytes and a missing folder are refused", () => {
  const { scene, send, land, contents } = house()
  send(3, "def")
  expect(() => land("a")).toThrow("a did not arrive whole")
  expect(() => send(LIMITS.attachmentBytes, "x")).toThrow("at most 25 MB")
  expect(contents()).toEqual({})
  fs.rmdirSync(scene.folder)
  expect(() => land("a")).toThrow("is missing")
})

test("an upload untouched for a day is cleared", () => {
  const { uploads, send, land } = house()
  send(0, "old", "abandoned")
  fs.utimesSync(join(uploads, fs.readdirSync(uploads)[0]!), 0, 0)
  send(3, "def")
  clearAbandonedUploads(uploads)
  expect(fs.readdirSync(uploads)).toHaveLength(1)
  send(0, "abc")
  expect(fs.readFileSync(land("a"), "utf8")).toBe("abcdef")
})
