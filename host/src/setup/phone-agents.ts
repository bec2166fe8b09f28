import {
  Refusal,
  USUAL_SPENDING_LIMITS,
  type AgentSettings,
  type ComputerInput,
  type ComputerSetup,
} from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { readMailAccount } from "../state/mail-file"
import { pricesOf, readSetup } from "../state/setup-file"
import { notesOf, saveNotes } from "../store/memory"
import type { StoredAgent } from "../store/roster"
import { latestMonth } from "../store/tasks"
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

export function settingsOf({ journal, stateFolder }: Services, agent: StoredAgent): AgentSettings {
  const definition = definitionOf(agent)
  const reported = latestMonth(journal, agent.id)?.usage.cost
  return {
    standingInstructions: definition.standingInstructions ?? "",
    notes: notesOf(journal, agent.id),
    mail: definition.mail === true,
    mailFrom: readMailAccount(stateFolder)?.from.address,
    limits: { ...USUAL_SPENDING_LIMITS, ...definition.limits },
    currency: (reported ?? pricesOf(stateFolder, definition))?.currency,
    model: modelLabel(definition),
  }
}

export async function saveSettings(
  services: Services,
  supervisor: Supervisor,
  agent: StoredAgent,
  {
    standingInstructions,
    ifUnchangedFrom,
    limits,
    mail,
    notes,
  }: ComputerInput<"PATCH /agents/:id/settings">,
): Promise<AgentSettings> {
  const { journal } = services
  const definition = { ...definitionOf(agent) }
  const editsNotes = standingInstructions === undefined && notes !== undefined
  const stored = editsNotes ? notesOf(journal, agent.id) : (definition.standingInstructions ?? "")
  const expected = [ifUnchangedFrom, standingInstructions ?? notes]
  if (ifUnchangedFrom !== undefined && !expected.includes(stored.trim())) {
    const where = editsNotes ? "" : "on another device "
    throw new Refusal("changed", `These were changed ${where}after you opened them.`)
  }
  if (standingInstructions !== undefined) {
    definition.standingInstructions = standingInstructions || undefined
  }
  if (mail !== undefined) definition.mail = mail
  if (limits) definition.limits = { ...definition.limits, ...limits }
  await supervisor.define(agent.handle, definition)
  if (notes !== undefined) journal.commit(() => saveNotes(journal, agent.id, notes))
  return settingsOf(services, { ...agent, definition })
}

function definitionOf({ definition, handle }: StoredAgent): AgentDefinition {
  if (definition) return definition
  throw new Refusal("bad_input", `"${handle}" is a script, which has no settings in Reins.`)
}
