import { execFileSync } from "node:child_process"
import { randomBytes } from "node:crypto"
import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { LIMITS } from "@reins/protocol"
import sharp from "sharp"
import { expect, onTestFinished, test } from "vitest"
import { fileContent, listFolder } from "./browse"
import { detailOf } from "./change-detail"
import { withFile } from "./open-file"
import { bytesOfUri, pngOf, SVG } from "./samples.test-support"

function house() {
  const home = realpathSync(mkdtempSync(join(tmpdir(), "reins-files-")))
  onTestFinished(() => rmSync(home, { recursive: true }))
  const folder = join(home, "house")
  const scene = { home, folder, stateFolder: join(folder, "state") }
  const places = { scene, folders: [folder], extraPaths: [] as string[] }
  const path = (name: string) => join(folder, name)
  const put = (name: string, content: string | Buffer = "x") => {
    mkdirSync(dirname(path(name)), { recursive: true })
    writeFileSync(path(name), content)
    return path(name)
  }
  const get = (path: string, as: "bytes" | "text" | "picture" = "text", offset = 0) =>
    fileContent(places, { path, as, offset })
  return { places, path, put, get }
}

function houseWithSecrets() {
  const made = house()
  for (const name of ["list", ".env", "state/token", "../diary", "../house2/a"]) made.put(name)
  for (const [name, target] of Object.entries({
    out: "../diary",
    up: "..",
    key: ".env",
    in: "list",
  })) {
    symlinkSync(target, made.path(name))
  }
  execFileSync("mkfifo", [made.path("pipe")])
  return made
}

test("a folder is listed in pages, folders first", async () => {
  const { places, put } = house()
  for (const name of ["bill 10", "bill 9", "z/a"]) put(name, "abc")
  const first = await listFolder(places, { limit: 2 })
  const second = await listFolder(places, { limit: 2, cursor: first.next! })
  expect([...first.items, ...second.items]).toMatchObject([
    { name: "z", kind: "folder" },
    { name: "bill 9", kind: "file", bytes: 3 },
    { name: "bill 10" },
  ])
  expect(second.next).toBeNull()
})

test.each([".env", "key", "state/token", "../diary", "~/diary", "out", "up/diary", "../house2/a"])(
  "%s is refused",
  async (path) => {
    await expect(houseWithSecrets().get(path)).rejects.toMatchObject({ code: "forbidden" })
  },
)

test("a list leaves out what is refused", async () => {
  const { places } = houseWithSecrets()
  const { items } = await listFolder(places, { limit: 99 })
  expect(items.map(({ name }) => name)).toEqual(["in", "list"])
  await expect(listFolder(places, { path: "up", limit: 9 })).rejects.toMatchObject({
    code: "forbidden",
  })
})

test("an extra path opens that one file, unless it is guarded or has become a link", async () => {
  const { places, path, get } = houseWithSecrets()
  places.extraPaths = [path("../house2/a"), path(".env"), path("out")]
  expect(await get("../house2/a")).toMatchObject({ text: "x" })
  for (const name of [".env", "out", "../diary"]) await expect(get(name)).rejects.toThrow("outside")
})

test("a folder swapped for a link after the check is noticed on the opened file", async () => {
  const { path } = houseWithSecrets()
  await expect(withFile(path("up/diary"), (file) => file.readFile())).rejects.toThrow("changed")
})

test("a missing file, a pipe and the wrong kind each name their cause", async () => {
  const { put, get } = houseWithSecrets()
  await expect(get("gone")).rejects.toMatchObject({ code: "not_found" })
  await expect(get("pipe")).rejects.toThrow("not a regular file")
  await expect(get(put("a.png", await pngOf()))).rejects.toThrow("not text")
  await expect(get(put("b.png", SVG), "picture")).rejects.toThrow("not a picture")
})

test("bytes come in pieces, text is decoded, and a picture is a JPEG on white", async () => {
  const { put, get } = house()
  const bytes = randomBytes(LIMITS.filePieceBytes + 9)
  put("big", bytes)
  expect(await get("big", "bytes")).toMatchObject({ next: LIMITS.filePieceBytes })
  expect(await get("big", "bytes", LIMITS.filePieceBytes)).toMatchObject({
    base64: bytes.subarray(-9).toString("base64"),
    next: null,
  })
  put("bank.csv", Buffer.from("Caf\xe9;\x8012,50", "latin1"))
  expect(await get("bank.csv")).toMatchObject({ text: "Café;€12,50", truncated: false })
  const shown = await get(put("wide.png", await pngOf(4096, 8)), "picture")
  const picture = sharp(bytesOfUri(shown.as === "picture" ? shown.dataUri : ""))
  expect(await picture.metadata()).toMatchObject({ format: "jpeg", width: 2048 })
  expect((await picture.raw().toBuffer())[0]).toBe(255)
})

test("a change is a diff, a thumbnail, or the reason for neither", async () => {
  const { put, path } = houseWithSecrets()
  const [before, after] = [put("1", "a\r\nb\r\n"), put("2", "a\r\nc\r\n")]
  const reasonFor = async (...paths: [string | null, string | null]) =>
    ((await detailOf(...paths, "f")) as { reason?: string }).reason
  expect(await detailOf(before, after, "f")).toEqual({
    kind: "diff",
    body: "--- f\n+++ f\n@@ -1,2 +1,2 @@\n a\n-b\n+c\n",
  })
  expect(await detailOf(before, null, "f")).toMatchObject({
    body: expect.stringContaining("-a\n-b"),
  })
  expect(await detailOf(put("3", await pngOf()), null, "f")).toMatchObject({ kind: "picture" })
  expect(await reasonFor(before, before)).toBe("Its content is the same.")
  expect(await reasonFor(before, put("4", "a\nb\n"))).toMatch(/line ends/)
  expect(await reasonFor(null, put("5", "\0\0\0"))).toMatch(/not text, a document or a picture/)
  expect(await reasonFor(null, path("key"))).toMatch(/link/)
})
