import { execFileSync } from "node:child_process"
import { mkdirSync, symlinkSync } from "node:fs"
import { expect, it } from "vitest"
import { scratchFolder } from "../store/scratch.test-support"
import { probeHost } from "./host-probe"

it("follows links as a write would, dangling ones and loops too", () => {
  const root = scratchFolder()
  mkdirSync(`${root}/deep/inner`, { recursive: true })
  symlinkSync("deep/inner", `${root}/short`)
  symlinkSync("short/../new.txt", `${root}/dangling`)
  symlinkSync("loop", `${root}/loop`)
  const { realPath } = probeHost()
  expect(realPath(`${root}/short/a/b`)).toBe(`${root}/deep/inner/a/b`)
  expect(realPath(`${root}/dangling`)).toBe(`${root}/deep/new.txt`)
  expect(realPath(`${root}/loop`)).toBe(`${root}/loop`)
})

it("does not wait on a pipe that is named as a script", () => {
  const pipe = `${scratchFolder()}/run.sh`
  execFileSync("mkfifo", [pipe])
  expect(probeHost().hashOf(pipe)).toBeNull()
})
