import type { AgentDefinition } from "../driver/definition"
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
  console.log()
  printTable(
    ["NAME", "STATUS", "PENDING", "ACTIVITY"],
    agents.map(({ name, status, pendingCount, activity }) => [
      name,
      status,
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

function describeLink({
  link,
  linkProblem,
  relayUrl,
  email,
  hostName,
  unsentEvents,
}: DaemonStatus) {
  return {
    unpaired: "Running, but not paired. Pair this computer with reins pair CODE.",
    revoked: "Running, but unpaired from the phone. Pair again with reins pair CODE.",
    duplicate: `Nothing is approved. ${linkProblem}`,
    unreadable: `Nothing is approved. ${linkProblem}`,
    connecting: `Connecting to ${relayUrl}.`,
    online: `Connected to ${relayUrl} as "${hostName}", for ${email}.`,
    offline: `Cannot reach ${relayUrl} (${linkProblem}). Rules still apply. Unsent events: ${unsentEvents}.`,
  }[link]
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
