import type { AgentDefinition } from "../driver/definition"
import { daemonStatus, type AgentSummary, type DaemonStatus } from "../local/client"
import { reinsHome } from "../state/home"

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

const printJson = (value: unknown) => console.log(JSON.stringify(value, null, 2))

function printTable(heading: string[], rows: string[][]): void {
  if (rows.length === 0) return console.log("No agents yet. Add one with reins agent add.")
  const table = [heading, ...rows]
  const widths = heading.map((_, column) => Math.max(...table.map((row) => row[column]!.length)))
  for (const row of table) {
    console.log(
      row
        .map((cell, column) => cell.padEnd(widths[column]!))
        .join("  ")
        .trimEnd(),
    )
  }
}
