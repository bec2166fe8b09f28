import { execFileSync, spawnSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { expect, onTestFailed } from "vitest"
import { startWorld, until } from "../support"

// A sandbox has its own files and process numbers, so these are found by their command lines.
export const WAIT = "sleep 301"
export const JOB = "sleep 302"
/** Runs until the test calls `go`. */
export const WAITS_FOR_GO = `${WAIT}; echo sorted $((6 * 7))`
export const BACKGROUND_JOB = `${JOB} > /dev/null 2>&1 &`

/** What holds sleep off, and what keeps a sandbox ready for any agent. */
const DAEMONS_OWN = /inhibit |caffeinate |^cat$|mkfifo|--dev-bind \/ \//

const column = (name: string, pid: number) =>
  spawnSync("ps", ["-o", `${name}=`, "-p", String(pid)], { encoding: "utf8" }).stdout.trim()

export const isAlive = (pid: number) => /^[^Z]/.test(column("stat", pid))

function descendantsOf(root: number) {
  const table = execFileSync("ps", ["-A", "-o", "pid=,ppid="], { encoding: "utf8" })
  const rows = [...table.matchAll(/(\d+) +(\d+)/g)].map((row) => row.slice(1).map(Number))
  const under = (parent: number) =>
    rows.filter(([, ppid]) => ppid === parent).flatMap(([pid]) => [pid, ...under(pid)])
  return under(root)
}

/** A household with one agent in `~/house`, added with `reins agent add` and these options. */
export async function defineAgent(options: string[], env: NodeJS.ProcessEnv = {}) {
  const world = await startWorld()
  const owner = await world.signIn()
  const computer = await world.computer(owner, "study-pc", { env })
  const folder = computer.folder("house")
  const added = await computer.reins("agent", "add", "helper", "--folder", folder, ...options)
  expect(added).toMatchObject({ code: 0 })
  const { id } = await owner.agent("helper")
  onTestFailed(() => {
    const steps = owner.frames.flatMap((frame) => (frame.type === "step" ? frame.step : []))
    console.error(steps.map(({ kind, text }) => `${kind}: ${text}`).join("\n"))
    console.error(computer.daemon.output)
  })
  await owner.send({ type: "resume", agentId: id, lastSeq: 0 })

  const steps = async () => (await owner.all("steps", id)).sort((a, b) => a.seq - b.seq)
  const message = async (messageId: string) =>
    (await owner.all("messages", id)).find((found) => found.id === messageId)

  const pidOf = (command: string) =>
    until(
      () => descendantsOf(computer.daemon.pid).find((pid) => column("args", pid) === command),
      `${command} to run`,
    )

  return {
    world,
    owner,
    computer,
    folder,
    id,
    added,
    steps,
    processes: () =>
      descendantsOf(computer.daemon.pid).filter((pid) => !DAEMONS_OWN.test(column("args", pid))),
    path: (name: string) => join(folder, name),
    start: (task: string) => owner.call("POST /agents/:id/start", id, { task }),
    status: (status: string) => owner.agent("helper", status),
    requests: () => owner.all("requests", id),
    pending: (target?: string) => owner.pending(id, target),
    allowAlways: (pattern: string) => owner.addRule(id, { actionType: "shell_command", pattern }),
    step: (text: string) =>
      until(async () => (await steps()).find((step) => step.text.includes(text)), `step "${text}"`),

    /** Answers the next request, and returns it as it was shown. */
    async answer(allow: boolean, note?: string) {
      const request = await owner.pending(id)
      await owner.decide(request.id, { allow, note })
      return request
    },

    /** Sends an instruction, and returns once the host has it. */
    async instruct(text: string, interrupt = false) {
      const messageId = randomUUID()
      await owner.send({ type: "message", agentId: id, id: messageId, text, interrupt })
      await until(async () => (await message(messageId))?.state === "delivered", "delivery")
      const isRead = async () => (await message(messageId)).readAt !== null
      return { isRead, read: () => until(isRead, `"${text}" to be read`) }
    },

    async stop() {
      await owner.send({ type: "stop", agentId: id })
      await owner.agent("helper", "stopped")
    },

    async restartHost() {
      await computer.daemon.kill()
      await computer.online(false)
      await computer.daemon.start()
      await computer.online()
    },

    pidOf,
    // The one signal that bash does not report.
    go: async () => void process.kill(await pidOf(WAIT), "SIGPIPE"),
  }
}
