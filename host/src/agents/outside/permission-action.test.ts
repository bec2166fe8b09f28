import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, expect, test } from "vitest"
import { actionOf } from "./permission-action"
import { ReportedCalls } from "./reported-calls"

const home = realpathSync(mkdtempSync(join(tmpdir(), "reins-")))
const scene = { home, folder: join(home, "house"), stateFolder: join(home, "state") }
const at = (name) => join(scene.folder, name)
mkdirSync(scene.folder)
writeFileSync(at("list.md"), "eggs\n")
symlinkSync(join(home, "diary"), at("link"))
afterAll(() => rmSync(home, { recursive: true }))

const read = (call) => actionOf({ toolCallId: "1", title: "Tidy up", ...call }, scene)
const diff = (path, oldText, newText, more?) => ({ type: "diff", path, oldText, newText, ...more })

test("a command is taken from the arguments, with its folder and its word boundaries", () => {
  const rawInput = { command: ["bash", "-lc", "git status; ls"], workdir: "lists" }
  expect(read({ kind: "execute", rawInput })).toEqual({
    actionType: "shell_command",
    target: "bash -lc 'git status; ls'",
    cwd: at("lists"),
    summary: "Tidy up",
    preview: { kind: "command", body: "bash -lc 'git status; ls'" },
  })
})

test("a path with .. after a link is judged where it leads on disk too", () => {
  const edit = (path) => read({ kind: "edit", content: [diff(path, "", "x")] })
  expect(edit("link/../note.md")).toMatchObject({
    target: at("note.md"),
    moreTargets: [join(home, "note.md")],
  })
  expect(edit("lists/../note.md").moreTargets).toBeUndefined()
  expect(read({ kind: "read", locations: [{ path: "link/../list.md" }] }).free).toBe(false)
})

test("an edit names every file, and shows what a whole-file write replaces", () => {
  const content = [diff("list.md", null, "milk\n"), diff("b.md", "a\n", "b\n")]
  const action = read({ kind: "edit", content, locations: [{ path: "~/c.md" }] })
  expect(action).toMatchObject({
    actionType: "file_write",
    target: at("list.md"),
    moreTargets: [at("b.md"), join(home, "c.md")],
  })
  expect(action.preview.body).toMatch(/-eggs\n\+milk.*-a\n\+b/s)
})

test.each([
  { kind: "delete", locations: [{ path: "list.md" }] },
  { kind: "edit", content: [diff("list.md", "eggs\n", "", { _meta: { kind: "delete" } })] },
])("a $kind call that removes a file is a delete", (call) => {
  expect(read(call)).toMatchObject({ actionType: "file_delete", target: at("list.md") })
})

test("a fetch shows its method, URL and body", () => {
  const rawInput = { url: "https://shop.example/cart", body: "milk" }
  expect(read({ kind: "fetch", rawInput })).toMatchObject({
    actionType: "network_call",
    target: rawInput.url,
    method: "POST",
    preview: { kind: "http", body: expect.stringMatching(/^POST https.*milk/s) },
  })
})

test.each([
  ["list.md", true],
  [".env", false],
  ["../diary", false],
  ["link", false],
  [".", undefined],
])("reading %s is free: %s", (path, free) => {
  expect(read({ kind: "read", rawInput: { path } }).free).toBe(free)
})

test("another tool is `other` with exactly its arguments, even one named command", () => {
  expect(read({ name: "lamp", rawInput: { command: "off" } })).toMatchObject({
    actionType: "other",
    target: 'lamp {"command":"off"}',
  })
})

test.each([
  { kind: "execute" },
  { kind: "execute", rawInput: { command: " " } },
  { kind: "execute", rawInput: { command: "ls", env: { PATH: "." } } },
  { kind: "edit", locations: [{ path: "list.md" }] },
  { kind: "edit", content: [diff("a.md", "", "x")], rawInput: { move_path: "~/.bashrc" } },
  { kind: "move", locations: [{ path: "a" }, { path: "b" }] },
  { kind: "delete" },
  { kind: "fetch", rawInput: { prompt: "Read https://news.example" } },
  { kind: "fetch", rawInput: { url: "file:///etc/passwd" } },
  { kind: "switch_mode", rawInput: { mode: "bypass" } },
  {},
])("%j cannot be read", (call) => {
  expect(read(call)).toMatchObject({ actionType: "other", unreadable: true })
})

test.each([
  [{ name: "mcp__reins__shell" }, true],
  [{ title: "reins_shell", kind: "other", rawInput: {} }, true],
  [{ toolCallId: "mcp_reins_shell__7", title: "ls" }, true],
  [{ title: "reins: shell", kind: "execute", rawInput: { server: "reins", tool: "shell" } }, true],
  [{ title: "reins_shell", kind: "execute", rawInput: { command: "rm a" } }, false],
  [{ title: "reins_shell", name: "Task", kind: "other", rawInput: {} }, false],
  [{ title: "reins: shell", rawInput: { server: "reins", command: "rm a" } }, false],
  [{ name: "mcp__reins__other" }, false],
  [{ toolCallId: "mcp_reins_shell__7", kind: "execute", title: "rm a" }, false],
])("%j is a call of a lent tool: %s", (call, lent) => {
  expect(new ReportedCalls(["shell"]).isLent({ toolCallId: "1", ...call } as never)).toBe(lent)
})
