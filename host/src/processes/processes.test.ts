import { randomInt } from "node:crypto"
import { once } from "node:events"
import { existsSync } from "node:fs"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { describe, expect, it, onTestFinished } from "vitest"
import { listProcesses, OS, type ProcessInfo } from "../platform"
import { scratchFolder } from "../store/scratch.test-support"
import { KeepAwake } from "./keep-awake"
import { newOrphansOfOwnGroup } from "./process-group"
import { RunProcesses } from "./run-processes"
import { runTag } from "./tags"

describe("a job that shows no tag, as Apple's own programs do not", () => {
  it("is ended with its run, after the command that left it has gone", async () => {
    const processes = new RunProcesses(runTag("test", String(randomInt(2 ** 40))))
    const untagged = OS === "linux" ? "prlimit --locks=unlimited env -i" : ""
    const script = `${untagged} sleep 300 >/dev/null 2>&1 & echo $!`
    const { child } = processes.spawn("sh", ["-c", script], "/", process.env)
    const [printed] = await Promise.all([text(child.stdout), once(child, "exit")])
    const job = async () => (await listProcesses()).find(({ pid }) => pid === Number(printed))
    onTestFinished(async () => void ((await job()) && process.kill(Number(printed))))
    await expect
      .poll(async () =>
        (await job())?.tags.filter((tag) => tag > processes.tag && tag < processes.tag + 9),
      )
      .toEqual([])

    expect(await processes.killAll()).toEqual([])
    expect(await job()).toBeUndefined()
  })

  it("is told from its caller's own jobs when a script shares their group", () => {
    const row = (pid: number, parent: number, group: number): ProcessInfo => ({
      ...{ pid, parent, group },
      started: "today",
      tags: [],
    })
    const earlierJob = row(11, 1, 10)
    const isScripts = newOrphansOfOwnGroup([row(process.pid, 10, 10), earlierJob])
    const rows = [earlierJob, row(12, 1, 10), row(13, 10, 10), row(14, 1, 14)]
    expect(rows.filter(isScripts)).toEqual([row(12, 1, 10)])
  })
})

it("holds sleep off for as long as that is wanted", async () => {
  const held = join(scratchFolder(), "held")
  const inhibitor = ["sh", "-c", `touch "$0"; "$1"; rm "$0"`, held]
  const awake = new KeepAwake(inhibitor)
  onTestFinished(() => awake.set(false))
  for (const wanted of [true, false, true, false]) {
    awake.set(wanted)
    await expect.poll(() => existsSync(held), { timeout: 30_000 }).toBe(wanted)
  }
})
