import type { AgentDefinition } from "../driver/definition"
import { describeSandbox } from "../doctor/describe-sandbox"
import { daemonStatus, type AgentSummary, type DaemonStatus } from "../local/client"
import { reinsHome } from "../state/home"
import { printJson, printTable } from "./print"

const NO_AGENTS = "No agents yet. Run reins setup and add one in the app, or use reins agent add."

export async function listAgents(json: boolean): Promise<void> {
  const agents = (await daemonStatus(reinsHome()))?.agents ?? (await storedAgents())
  if (json) return printJson(agents.map(forPrinting))
  printTable(
    ["NAME", "STATUS", "RUNS ON", "FOLDER"],
    agents.map(({ name, status, definition, folder }) => [
      name,
      status,
      runsOn(definition),
      folder,
    ]),
    NO_AGENTS,
  )
}

export async function printStatus(json: boolean): Promise<void> {
  const status = await daemonStatus(reinsHome())
  const agents = status?.agents ?? (await storedAgents())
  if (json)
    return printJson({ running: status !== null, ...status, agents: agents.map(forPrinting) })
  console.log(
    status
      ? describeLink(status)
      : "Reins is not running. Start it with reins start, or reins host.",
  )
  if (status?.storeProblem)
    console.log(`Nothing is approved: cannot write (${status.storeProblem}).`)
  if (status?.sandbox) console.log(describeSandbox(status.sandbox))
  console.log()
  printTable(
    ["NAME", "STATUS", "PENDING", "ACTIVITY"],
    agents.map(({ name, status, result, pendingCount, activity }) => [
      name,
      status === "idle" && result ? `idle (${result.replace("_", " ")})` : status,
      `${pendingCount}`,
      activity,
    ]),
    NO_AGENTS,
  )
}

async function storedAgents(): Promise<AgentSummary[]> {
  const [{ readAgents }, { summarise }] = await Promise.all([
    import("../store"),
    import("../daemon/summary"),
  ])
  return readAgents(reinsHome()).map((agent) => summarise(agent))
}

function describeLink(status: DaemonStatus): string {
  const { link, linkProblem, blocked, relayUrl, email, hostName, unsentEvents } = status
  if (link === "unpaired")
    return "Running, but not paired. Pair this computer with reins pair CODE."
  if (link === "revoked")
    return "Running, but unpaired from the phone. Pair again with reins pair CODE."
  if (blocked) return `Nothing is approved. ${blocked}`
  if (link === "connecting") return `Connecting to ${relayUrl}.`
  if (link === "online") return `Connected to ${relayUrl} as "${hostName}", for ${email}.`
  return `Cannot reach ${relayUrl} (${linkProblem}). Rules still apply. Unsent events: ${unsentEvents}.`
}

function runsOn(definition: AgentDefinition | null): string {
  switch (definition?.driver) {
    case "household":
      return `${definition.model} at ${new URL(definition.endpoint).host}`
    case "preset":
      return definition.preset
    case "acp":
      return definition.command
    default:
      return definition?.driver ?? "script"
  }
}

/** An MCP server's settings often hold keys, so only its name is printed. */
function forPrinting(agent: AgentSummary) {
  const { definition } = agent
  if (definition?.driver !== "household" || !definition.mcpServers) return agent
  return { ...agent, definition: { ...definition, mcpServers: Object.keys(definition.mcpServers) } }
}
