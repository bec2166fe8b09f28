import { mkdirSync, renameSync, symlinkSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, it } from "vitest"
import { writeSetup } from "../state/setup-file"
import { scratchFolder } from "../store/scratch.test-support"
import { offeredFolders, requireOffered, subfolders } from "./offered-folders"

function house() {
  const home = scratchFolder()
  const at = (path: string) => `${home}/${path}`
  const made = ["Bills/2027", "Bills 10", "Bills 9", ".ssh", ".config/app", "state/agents"]
  for (const name of made) mkdirSync(at(`Papers/${name}`), { recursive: true })
  for (const name of ["Private", "Papers-old"]) mkdirSync(at(name))
  writeFileSync(at("Papers/note.txt"), "")
  symlinkSync(at("Private"), at("Papers/out"))
  symlinkSync(at("Papers/Bills"), at("Papers/in"))
  symlinkSync(at("Papers/state"), at("Papers/innocent"))
  const places = { home, stateFolder: at("Papers/state") }
  writeSetup(places.stateFolder, { models: [], folders: [at("Papers"), at("Unplugged")] })
  return { at, places }
}

it("gives an offered folder, or one inside it, by its real path", () => {
  const { at, places } = house()
  const given = ["Papers/", "Papers/Bills/2027", "Papers/in", "Private/../Papers"]
  expect(given.map((path) => requireOffered(at(path), places))).toEqual(
    ["Papers", "Papers/Bills/2027", "Papers/Bills", "Papers"].map(at),
  )
})

it.each([
  "",
  "Private",
  "Papers-old",
  "Papers/..",
  "Papers/../Private",
  "Papers/out",
  "Papers/out/..",
  "Papers/.ssh",
  "Papers/.config/app",
  "Papers/state",
  "Papers/state/agents",
  "Papers/innocent",
  "Papers/note.txt",
  "Papers/missing",
  "Papers/\0",
  "Unplugged",
])("refuses ~/%s", (path) => {
  const { at, places } = house()
  expect(() => requireOffered(at(path), places)).toThrow("not offered")
})

it("lists only subfolders that could be chosen", async () => {
  const { at, places } = house()
  const { items } = await subfolders(at("Papers"), places)
  expect(items).toEqual(["Bills", "Bills 9", "Bills 10"].map((name) => join(at("Papers"), name)))
})

it("stops offering a folder that has been replaced by a link", () => {
  const { at, places } = house()
  expect(offeredFolders(places)).toEqual([at("Papers")])
  symlinkSync(at("Private"), at("link"))
  renameSync(at("link"), at("Unplugged"))
  expect(() => requireOffered(at("Unplugged"), places)).toThrow("not offered")
})
