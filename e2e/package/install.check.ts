// Slow: each install compiles SQLite, and the git install builds the app from the last commit.
import { execFile } from "node:child_process"
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { expect, onTestFinished, test } from "vitest"
import { root } from "../../scripts/lib/steps.js"
import { launch } from "../support/command"
import { Terminal } from "../support/terminal"

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, maxBuffer: Infinity })

const SOURCES = {
  "a packed file": async (scratch) => {
    await npm(root, "pack", "--pack-destination", scratch)
    return join(
      scratch,
      readdirSync(scratch).find((name) => name.endsWith(".tgz")),
    )
  },
  "a git URL": async () => `git+file://${root.replace(/\/$/, "")}`,
}

test.each(Object.keys(SOURCES))("installed from %s, the demo runs", async (source) => {
  const scratch = mkdtempSync(join(tmpdir(), "reins-package-"))
  onTestFinished(() => rmSync(scratch, { recursive: true }))
  const cwd = join(scratch, "empty")
  mkdirSync(cwd)
  writeFileSync(join(cwd, "package.json"), "{}")
  await npm(cwd, "install", await SOURCES[source](scratch))
  expect(
    readdirSync(join(cwd, "node_modules")).filter((name) => /^@?(expo|react|metro)/.test(name)),
  ).toEqual([])

  const env = { PATH: process.env.PATH, HOME: scratch }
  const reins = join(cwd, "node_modules/.bin/reins")
  const terminal = new Terminal(launch(reins, ["start", "--demo", "--port", "0"], { cwd, env }))
  onTestFinished(() => void terminal.command.child.kill())
  const url = await terminal.address()
  const page = await (await fetch(url)).text()
  const script = await fetch(new URL(/<script[^>]+src="([^"]+)"/.exec(page)[1], url))
  expect(script.headers.get("content-type")).toMatch(/javascript/)

  const owner = await terminal.signIn(url)
  onTestFinished(() => owner.close())
  terminal.type((await owner.call("POST /pairing", "", { target: "host" })).code)
  const photos = await owner.agent("photos")
  await owner.decide((await owner.pending(photos.id)).id, { allow: true })
  await owner.send({ type: "resume", agentId: photos.id, lastSeq: 0 })
  await owner.frame("step", ({ step }) => step.kind === "output" && step.text.includes("Camera/"))
  expect((await terminal.pressCtrlC()).code).toBe(0)
})
