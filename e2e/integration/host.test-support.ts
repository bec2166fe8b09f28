import { existsSync, readFileSync, renameSync, rmSync } from "node:fs"
import { join } from "node:path"
import type { Agent } from "@reins/protocol"
import { onTestFinished } from "vitest"
import {
  startMockModel,
  type MockScript,
} from "../../host/src/agents/built-in/mock-model.test-support"
import { daemonStatus } from "../../host/src/local/client"
import { until } from "../support"
import type { Computer } from "../support/computer"
import type { Owner } from "../support/owner"

export { textsOf } from "../../host/src/agents/built-in/mock-model.test-support"

export const MINUTE = 60_000

export const shellRule = (pattern: string, more = {}) =>
  ({ actionType: "shell_command", pattern, ...more }) as const

export const shellCall = (command: string) => ({ calls: [{ name: "shell", input: { command } }] })

export async function mockModel(script: MockScript) {
  const model = await startMockModel(script)
  onTestFinished(() => model.close())
  return model
}

/** Defines a built-in agent on a mock model, and starts it with this task. */
export async function modelAgent(
  computer: Computer,
  name: string,
  script: MockScript,
  task = "Go",
) {
  const agent = await definedAgent(computer, name, script)
  const { code, stderr } = await computer.reins("run", name, task)
  if (code !== 0) throw new Error(stderr)
  return agent
}

/** Sends an instruction, and waits until the host has it. */
export async function instruct(owner: Owner, agentId: string, text: string, more = {}) {
  const id = crypto.randomUUID()
  await owner.send({ type: "message", agentId, text, id, ...more })
  await owner.frame(
    "message.ack",
    ({ message }) => message.id === id && message.state === "delivered",
  )
  return id
}

export function messageWhere(
  owner: Owner,
  agentId: string,
  id: string,
  field: "readAt" | "unreadCause",
) {
  return until(async () =>
    (await owner.all("messages", agentId)).find((each) => each.id === id && each[field]),
  )
}

export function stepSaying(owner: Owner, agentId: string, text: string) {
  return until(
    async () => (await owner.all("steps", agentId)).find((step) => step.text.includes(text)),
    `a step saying ${text}`,
  )
}

export function linkIs(computer: Computer, state: string) {
  return until(
    async () => (await daemonStatus(computer.stateFolder))?.link === state,
    `a link that is ${state}`,
  )
}

export function allSent(computer: Computer) {
  return until(
    async () => (await daemonStatus(computer.stateFolder))?.unsentEvents === 0,
    "an empty outbox",
  )
}

/** Four children that try to outlive a Stop. Each adds its pid to the file `pids`. */
export const STUBBORN_CHILDREN = `
  stay='echo $$ >> pids; exec sleep 600'
  sh -c "$stay" >/dev/null 2>&1 &
  sh -c "trap '' TERM; $stay" >/dev/null 2>&1 &
  (setsid nohup sh -c "$stay" >/dev/null 2>&1 &)
  (env -i setsid sh -c "trap '' TERM; $stay" >/dev/null 2>&1 </dev/null &)
`

export function stubbornPids(folder: string) {
  const path = join(folder, "pids")
  return until(() => {
    const pids = existsSync(path) ? readFileSync(path, "utf8").trim().split("\n") : []
    return pids.length === 4 && pids
  }, "four children") as Promise<string[]>
}

export function alive(pid: string) {
  try {
    return !/\) [ZX] /.test(readFileSync(`/proc/${pid}/stat`, "utf8"))
  } catch {
    return false
  }
}

/** Defines a built-in agent on a mock model, and does not start it. */
export async function definedAgent(computer: Computer, name: string, script: MockScript) {
  const model = await mockModel(script)
  const folder = computer.folder(name)
  const options = ["--model", "mock", "--endpoint", model.url, "--context-tokens", "1000000"]
  const { code, stderr } = await computer.reins(
    "agent",
    "add",
    name,
    "--folder",
    folder,
    ...options,
  )
  if (code !== 0) throw new Error(stderr)
  return { id: (await computer.owner.agent(name)).id, folder, model }
}

/** The agent once the relay's picture of it passes `test`. */
export function agentWhere(owner: Owner, id: string, test: (agent: Agent) => unknown) {
  return until(
    async () =>
      (await owner.call("GET /agents")).items.find((each) => each.id === id && test(each)),
    `an agent where ${test}`,
  )
}

/** Copies the running computer's state, and returns the way to go back to that copy. */
export async function backUp(computer: Computer) {
  const copy = `${computer.stateFolder}-backup`
  const { code, stderr } = await computer.reins("backup", copy)
  if (code !== 0) throw new Error(stderr)
  return async () => {
    await computer.daemon.kill()
    rmSync(computer.stateFolder, { recursive: true })
    renameSync(copy, computer.stateFolder)
    await computer.daemon.start()
  }
}
