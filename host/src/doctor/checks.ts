import { existsSync, statSync } from "node:fs"
import type { AgentDefinition, DefinitionOf } from "../driver/definition"
import { callRelay } from "../link/call-relay"
import { fetchText } from "../link/http"
import { daemonStatus } from "../local/client"
import { readPairing } from "../state/pairing-file"
import { readAgents } from "../store"
import { describeSandbox } from "./describe-sandbox"
import type { Finding } from "./finding"
import { noticeFinding } from "./notices"

/** A check answers with what is well, and throws what is not. */
async function run(check: string, look: () => string | Promise<string>): Promise<Finding> {
  try {
    return { check, ok: true, message: await look() }
  } catch (error) {
    return { check, ok: false, message: (error as Error).message }
  }
}

export async function diagnose(home: string): Promise<Finding[]> {
  let agents: ReturnType<typeof readAgents> = []
  const state = await run("state", () => {
    if (!existsSync(home)) return `${home} will be made at the first start.`
    if (statSync(home).mode & 0o077) throw new Error(`Others can open it. Run: chmod 700 ${home}`)
    agents = readAgents(home)
    return home
  })
  const rest = await Promise.all([
    run("daemon", () => checkDaemon(home)),
    run("relay", () => checkRelay(home)),
    sandboxFinding(home),
    noticeFinding(home),
    ...agents.flatMap(({ handle, definition }) =>
      definition ? [run(`agent ${handle}`, () => checkAgent(definition))] : [],
    ),
  ])
  return [state, ...rest.flat()]
}

async function checkDaemon(home: string): Promise<string> {
  const status = await daemonStatus(home)
  if (!status) throw new Error("Not running. Start it with reins start, or reins host.")
  if (status.storeProblem) throw new Error(`Nothing is approved: ${status.storeProblem}`)
  if (status.blocked) throw new Error(`Nothing is approved. ${status.blocked}`)
  return `Running as process ${status.pid}; its link is ${status.link}.`
}

/** The daemon's own finding counts, since a service may be allowed less than a terminal. */
async function sandboxFinding(home: string): Promise<Finding> {
  let warning = false
  const finding = await run("sandbox", async () => {
    const running = await daemonStatus(home).catch(() => null)
    const report = running?.sandbox ?? (await (await import("../sandbox")).checkSandbox(home))
    warning = report.mode === "none"
    return describeSandbox(report)
  })
  return { ...finding, warning }
}

async function checkRelay(home: string): Promise<string> {
  const pairing = readPairing(home)
  if (!pairing) throw new Error("Not paired. Get a code in the app, then run reins pair CODE.")
  await callRelay(pairing, "GET /host/displays").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "unauthorized") throw error
    throw new Error("This computer was unpaired. Get a code in the app, then run reins pair CODE.")
  })
  return `${pairing.relayUrl}, paired with ${pairing.email}.`
}

async function checkAgent(definition: AgentDefinition): Promise<string> {
  if (!existsSync(definition.folder)) throw new Error(`Its folder ${definition.folder} is missing.`)
  if (definition.driver === "demo") return "A demo, with a scripted model."
  if (definition.driver === "household") return checkEndpoint(definition)
  const { diagnoseOutsideAgent } = await import("../agents/outside")
  const { ok, message } = await diagnoseOutsideAgent(definition)
  if (!ok) throw new Error(message)
  return message
}

async function checkEndpoint({ endpoint, model, keyVariable }: DefinitionOf<"household">) {
  const key = keyVariable && process.env[keyVariable]
  if (keyVariable && !key) throw new Error(`${keyVariable} is not set. The daemon needs it too.`)
  const headers = key ? { authorization: `Bearer ${key}` } : undefined
  const response = await fetchText("the model", endpoint, "/models", { headers })
  if ([401, 403].includes(response.status)) {
    throw new Error(`${endpoint} refused the key. Name its variable with --key-env.`)
  }
  if (response.status === 404) {
    const withVersion = await fetchText("the model", endpoint, "/v1/models", { headers })
    if (withVersion.status === 200) throw new Error(`Add /v1 to the end of --endpoint ${endpoint}`)
  }
  return `${model} at ${endpoint}, which answers.`
}
