import { symlinkSync } from "node:fs"
import { join } from "node:path"
import { expect, it } from "vitest"
import { writeTree } from "../changes/tree.test-support"
import { SYSTEM_PATH } from "./computer.test-support"
import { computerWith, temporaryFolder } from "./fixtures.test-support"
import { grantable, holdable } from "./folders"
import { toolchains } from "./programs"

function homeWith(...folders: string[]) {
  const home = temporaryFolder()
  writeTree(home, Object.fromEntries(folders.map((folder) => [`${folder}/`, ""])))
  return { home, at: (...names: string[]) => names.map((name) => join(home, name)) }
}

it("grants no system place, nothing of Reins' own, and no folder twice", () => {
  const { at } = homeWith("house/lists", "state/kept", "disk/.reins-kept-1")
  const [house, state] = at("house", "state") as [string, string]
  const refused = ["/", "/tmp", "/proc/1", "/run", "/dev", "/etc/passwd"]
  const asked = [
    ...refused,
    ...at("house/lists", "house", "none", "state/kept", "disk/.reins-kept-1"),
  ]
  expect(grantable(asked, house, state)).toEqual([house])
  expect(grantable([state], state, state)).toEqual([])
})

it("holds the parts of a folder that has a disk mounted in it", () => {
  const { home, at } = homeWith("a", "media/b", "media/card/c", "state", ".cache")
  expect(holdable([home], at("media/card"), join(home, "state")).sort()).toEqual(
    at("a", "media/b", "media/card"),
  )
})

it("finds what the programs on PATH need, and nothing else of the home folder", () => {
  const programs = ["bin", ".pyenv/shims", ".nvm/v20/bin", ".cargo/bin", ".local/bin"]
  const others = [
    "lib",
    "Documents",
    ".nvm/v20/lib",
    ".rustup",
    ".local/share/uv",
    ".local/share/notes",
  ]
  const { home, at } = homeWith(...programs, ...others)
  const searchPath = [...at(...programs, "Documents", "missing/bin"), home, "/", ".", "/usr/bin"]
  expect(toolchains(searchPath.join(":"), home)).toEqual([
    ...at("bin", ".pyenv", ".nvm/v20/bin", ".nvm/v20/lib", ".cargo/bin", ".rustup"),
    ...at(".local/bin", ".local/share/uv"),
  ])
})

it("shows no more through a link among the programs, and holds those in a granted folder", async () => {
  const root = temporaryFolder()
  const [own, other] = [join(root, "home/house/env"), join(root, "home/.tool")]
  writeTree(root, {
    "home/house/env/bin/": "",
    "home/.tool/bin/": "",
    "home/Documents/letter": "dear",
  })
  for (const prefix of [own, other]) symlinkSync(join(root, "home/Documents"), join(prefix, "lib"))
  const { run } = await computerWith({}, { root, path: `${own}/bin:${other}/bin:${SYSTEM_PATH}` })
  const script = "cat env/lib/letter ~/.tool/lib/letter 2>&-; touch env/bin/new"
  expect(await run(script, { sees: "folders" })).toMatchObject({
    output: "",
    lines: ["created env/bin/new"],
  })
})

it("leaves a key's name in scratch to the agent", async () => {
  const { run } = await computerWith()
  const { output } = await run("echo a > /tmp/.env; cat /tmp/.env", { namedKeys: ["/tmp/.env"] })
  expect(output).toBe("a\n")
})

it("shows a trial its folder through a home folder that is a link", async () => {
  const root = temporaryFolder()
  writeTree(root, { "disk/owner/diary": "" })
  symlinkSync("disk", join(root, "users"))
  symlinkSync("users/owner", join(root, "home"))
  const { run } = await computerWith({ a: "one\n" }, { root })
  const { output } = await run("cat ~/house/a; ls ~/", { sees: "folders" })
  expect(output).toBe("one\nhouse\n")
})
