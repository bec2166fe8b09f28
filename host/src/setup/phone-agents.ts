import {
  Refusal,
  type AgentSettings,
  type ComputerInput,
  type ComputerSetup,
} from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { readSetup } from "../state/setup-file"
import type { StoredAgent } from "../store/roster"
import { offeredFolders, requireOffered, type Places } from "./offered-folders"
import { describeModels, modelId, modelLabel } from "./offered-models"

export function describeSetup(places: Places): ComputerSetup {
  const models = describeModels(readSetup(places.stateFolder).models)
  return { home: places.home, models, folders: offeredFolders(places) }
}

/** The phone only picks. What runs, and where, is this computer's own word. */
export function addAgent(services: Services, given: ComputerInput<"POST /hosts/:id/agents">) {
  const { journal, roster, clock, stateFolder } = services
  const model = readSetup(stateFolder).models.find((each) => modelId(each) === given.modelId)
  if (!model) {
    throw new Refusal(
      "not_found",
      "That model is not set up on the computer. Run reins setup there.",
    )
  }
  const folder = requireOffered(given.folder, services)
  // A removed agent counts too, since its name would bring back its rules.
  const namesake = roster.everNamed(given.name)
  if (namesake) {
    const which = namesake.retired ? "an archived agent" : "an agent"
    throw new Refusal(
      "name_taken",
      `This computer already has ${which} named "${namesake.handle}".`,
    )
  }
  const definition = {
    ...model,
    folder,
    standingInstructions: given.standingInstructions || undefined,
  }
  let agentId = ""
  journal.commit(() => void (agentId = roster.define(given.name, definition, clock.now())))
  return { agentId }
}

export function settingsOf(agent: StoredAgent): AgentSettings {
  const definition = definitionOf(agent)
  return {
    standingInstructions: definition.standingInstructions ?? "",
    model: modelLabel(definition),
  }
}

export async function saveStandingInstructions(
  supervisor: Supervisor,
  agent: StoredAgent,
  text: string,
): Promise<AgentSettings> {
  const definition = { ...definitionOf(agent), standingInstructions: text || undefined }
  await supervisor.define(agent.handle, definition)
  return settingsOf({ ...agent, definition })
}

function definitionOf({ definition, handle }: StoredAgent): AgentDefinition {
  if (definition) return definition
  throw new Refusal("bad_input", `"${handle}" is a script, which has no settings in Reins.`)
}
