import { existsSync, lstatSync, realpathSync, statSync } from "node:fs"
import type { AgentDefinition } from "../driver/definition"
import { callRelay } from "../link/call-relay"
import { thisCaller } from "../local/caller"
import { daemonStatus, withDaemon } from "../local/client"
import { withNetworkAdvice } from "../service/mac-privacy"
import { checkAgent } from "../setup/check-agent"
import { readPairing } from "../state/pairing-file"
import { readAgents } from "../store"
import { describeSandbox } from "./describe-sandbox"
import type { Finding } from "./finding"
import { noticeFinding } from "./notices"
import { addressFinding } from "./public-address"

/** Release 0.2 had the state folder moved into here, if its disk carried no overlay. */
const EMPTIED = "/var/tmp/"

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
    const real = realpathSync(home)
    if (real.startsWith(EMPTIED) && lstatSync(home).isSymbolicLink()) {
      throw new Error(
        `${real} gets emptied, and is not encrypted with your home folder. Stop Reins, and move it back in place of the link at ${home}.`,
      )
    }
    return home
  })
  const rest = await Promise.all([
    run("daemon", () => checkDaemon(home)),
    run("relay", () => checkRelay(home)),
    sandboxFinding(home),
    noticeFinding(home),
    addressFinding(home),
    ...agents.flatMap(({ handle, definition }) =>
      definition ? [run(`agent ${handle}`, () => askAboutAgent(home, handle, definition))] : [],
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
  const daemon = await daemonStatus(home).catch(() => null)
  if (daemon?.link === "offline" && daemon.linkProblem) {
    const problem = `This terminal reaches ${pairing.relayUrl}, but the running Reins does not: ${daemon.linkProblem}`
    throw new Error(withNetworkAdvice(problem))
  }
  return `${pairing.relayUrl}, paired with ${pairing.email}.`
}

/** A running daemon looks for itself: a service has other settings and rights than a terminal. */
async function askAboutAgent(home: string, name: string, definition: AgentDefinition) {
  if (!(await daemonStatus(home).catch(() => null))) return checkAgent(definition)
  return withDaemon(home, (daemon) => daemon.call("checkAgent", { caller: thisCaller(), name }))
}
