import { closeSync, existsSync, openSync, readdirSync, truncateSync } from "node:fs"
import { statSync, writeFileSync, writeSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, onTestFinished, test } from "vitest"
import { temporaryFolder } from "../../host/src/sandbox/fixtures.test-support"
import { until } from "../support"
import { workerWith } from "./sandbox.test-support"

test.each([
  ["found", "touch a.img"],
  ["weighed", "rm a.img"],
  ["staged", "truncate -s 900G new.img"],
])("a Stop while changes are being %s does not wait, and nothing lands", async (_, command) => {
  // Perl finds a file's holes. This one fails, so they are read, which would outlast the test.
  const tools = temporaryFolder()
  const reading = join(tools, "reading")
  writeFileSync(join(tools, "perl"), `#!/bin/sh\ntouch ${reading}; exit 1`, { mode: 0o755 })
  const { worker, owner, path, steps } = await workerWith(
    { "a.img": "", "b.img": "" },
    { PATH: `${tools}:${process.env.PATH}` },
  )
  for (const name of ["a.img", "b.img"]) truncateSync(path(name), 2 ** 40)
  const listing = () =>
    readdirSync(worker.folder).map((name) => [name, statSync(path(name)).mtimeMs])
  const first = listing()
  await worker.choose("work")
  void worker.shell(`${command}; echo new > n.txt`)
  await until(() => existsSync(reading))
  await owner.send({ type: "stop", agentId: worker.id })
  await owner.agent("helper", "stopped")
  await until(async () => (await steps()).find(({ text }) => /Cut off|was stopped/.test(text)))
  expect(listing()).toEqual(first)
})

describe("another program writes in the middle of a landing", () => {
  /** A worker whose daemon stands still once, just after it has done `call` with the file `name`. */
  async function pausingAfter(
    call: "rename" | "append",
    name: string,
    files: Record<string, string>,
  ) {
    const folder = temporaryFolder()
    const [paused, resumed] = [join(folder, "paused"), join(folder, "resumed")]
    const hook = new URL("../../host/src/changes/pause-landing.test-support.mjs", import.meta.url)
    const home = await workerWith(files, {
      NODE_OPTIONS: `--import=${hook}`,
      PAUSE_LANDING: JSON.stringify({ call, name, paused, resumed }),
    })
    await home.worker.choose("work")
    const notice = async () => (await home.steps()).find(({ text }) => text.includes("(recovered)"))
    return {
      ...home,
      paused: () => until(() => existsSync(paused)),
      resume: () => writeFileSync(resumed, ""),
      notice: async () => (await until(notice)).text,
    }
  }

  test("both versions stay, and the owner is told where the earlier one is", async () => {
    const home = await pausingAfter("rename", "list.txt", { "list.txt": "milk\n" })
    const result = home.worker.shell("echo eggs >> list.txt")
    await home.paused()
    writeFileSync(home.path("list.txt"), "tea\n")
    home.resume()
    await result
    expect(home.files()).toEqual({ "list.txt": "tea\neggs\n", "list (recovered).txt": "milk\n" })
    expect(await home.notice()).toMatch(
      /earlier versions are beside them:\nlist \(recovered\)\.txt$/,
    )
  })

  test.each([
    ["is taken back", "", { "meter.csv": "1\n" }],
    [
      "is named if a logger has added to it",
      "3\n",
      { "meter.csv": "1\n2\n3\n", "meter (recovered).csv": "1\n" },
    ],
  ])("after a crash, a line that was added in place %s", async (_, logged, expected) => {
    const home = await pausingAfter("append", "meter.csv", { "meter.csv": "1\n" })
    const logger = openSync(home.path("meter.csv"), "a")
    onTestFinished(() => closeSync(logger))
    void home.worker.shell("echo 2 >> meter.csv; echo new > n.txt")
    await home.paused()
    await home.computer.daemon.kill()
    expect(home.files()).toEqual({ "meter.csv": "1\n2\n", "n.txt": "new\n" })
    writeSync(logger, logged)
    await home.computer.daemon.start()
    expect(home.files()).toEqual(expected)
    if (logged) expect(await home.notice()).toMatch(/\nmeter \(recovered\)\.csv$/)
  })
})
