import { existsSync, readFileSync } from "node:fs"
import { expect, test, vi } from "vitest"
import { StandInRun } from "./run-context.test-support"

const patiently = { timeout: 30_000 }

test("runs the previewed command in the agent's folder", async () => {
  const run = new StandInRun()
  const result = await run.use("shell", { command: "pwd", summary: "Look" })
  expect(run.asked).toEqual([
    {
      actionType: "shell_command",
      target: "pwd",
      summary: "Look",
      preview: { kind: "command", body: "pwd" },
    },
  ])
  expect(result).toEqual({ outcome: "done", text: run.scene.folder })
})

test("a denied command does not run", async () => {
  const run = new StandInRun()
  run.answer = () => ({ allow: false })
  expect((await run.use("shell", { command: "touch made" })).outcome).toBe("denied")
  expect(existsSync(run.path("made"))).toBe(false)
})

test("a failure gives its error output and exit status", async () => {
  const run = new StandInRun()
  const text = "no\n[Exit status 3]"
  expect(await run.use("shell", { command: "echo no >&2; exit 3" })).toEqual({
    outcome: "failed",
    text,
  })
  expect(run.steps).toMatchObject([{ kind: "output", text, failed: true }])
})

test("start-up files, exported functions and CDPATH change nothing", async () => {
  const run = new StandInRun()
  run.put("../.bashrc", "echo bashrc")
  run.put("../.bash_profile", "echo profile")
  run.put("lists/a", "")
  run.put("../lists/b", "")
  run.env.BASH_ENV = run.put("../env.sh", "echo env")
  run.env["BASH_FUNC_ls%%"] = "() { echo function; }"
  run.env.CDPATH = run.scene.home
  const { text } = await run.use("shell", { command: "cd lists; ls; bash -c 'echo nested'" })
  expect(text).toBe("a\nnested")
})

test("a command that reads its input gets none", async () => {
  expect((await new StandInRun().use("shell", { command: "cat" })).text).toBe(
    "[Succeeded, with no output]",
  )
})

test("a flood of output keeps its start and end", async () => {
  const { text } = await new StandInRun().use("shell", { command: "seq 1 900000" })
  expect(text).toMatch(/^1\n2\n[^]*\[\d+ characters left out\][^]*\n900000$/)
  expect(text.length).toBeLessThan(16_100)
})

test("a background job neither holds the tool nor loses its pipe", async () => {
  const run = new StandInRun()
  const command = "(until [ -e go ]; do sleep 0.05; done; echo late; touch end) & echo begun"
  const { text } = await run.use("shell", { command })
  expect(text).toBe("begun\n[A background job is still running]")
  run.put("go", "")
  await vi.waitFor(() => expect(existsSync(run.path("end"))).toBe(true), patiently)
})

test("an interruption ends the command and keeps its output", async () => {
  const run = new StandInRun()
  const interrupt = new AbortController()
  const command = "trap '' TERM; echo begun; echo $$ > p; mv p pid; sleep 600"
  const result = run.use("shell", { command }, interrupt.signal)
  const pid = Number(await vi.waitFor(() => readFileSync(run.path("pid"), "utf8"), patiently))
  interrupt.abort()
  expect((await result).text).toBe("Cut off: the owner interrupted.\nbegun")
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), patiently)
})

test.each([{}, { command: " " }, { command: "a\0b" }, null])(
  "%j is refused unasked",
  async (input) => {
    const run = new StandInRun()
    expect((await run.use("shell", input)).text).toMatch(/^shell did not run: /)
    expect(run.asked).toEqual([])
  },
)

test("a command can write to /dev/stdout and /dev/stderr by name", async () => {
  const run = new StandInRun()
  for (const stream of ["/dev/stdout", "/dev/stderr"]) {
    const result = await run.use("shell", { command: `echo hello > ${stream}` })
    expect(result).toEqual({ outcome: "done", text: "hello" })
  }
})
