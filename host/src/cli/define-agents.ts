import { parseMoney, type Money } from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import { needsPairing } from "../link/link-state"
import { thisCaller } from "../local/caller"
import { daemonStatus } from "../local/client"
import { earlierPairing } from "../pairing/join"
import { reinsHome } from "../state/home"
import { readStore } from "../store"
import { changeStore } from "./change-store"
import { savePurchaseLimit } from "../store/purchases"
import { definitionFrom, type DefinitionOptions } from "./definition-options"

export async function addAgent(name: string, options: DefinitionOptions): Promise<void> {
  const namesake = lookUp(name)
  if (namesake?.definition) {
    throw new Error(`"${namesake.handle}" already exists. Change it with reins agent edit.`)
  }
  const definition = definitionFrom(options, null)
  const limit = limitIn(options)
  await save(name, definition)
  if (limit) await saveLimit(name, limit)
  const paired = await isPaired()
  console.log(
    `Added "${name.trim()}". Start it ${paired ? "from your phone, or " : ""}with reins run.`,
  )
  await advise(definition)
}

export async function editAgent(name: string, options: DefinitionOptions): Promise<void> {
  const before = lookUp(name)
  const limit = limitIn(options)
  if (before && limit !== undefined && Object.keys(options).length === 1) {
    await saveLimit(name, limit)
    return console.log(`Changed "${before.handle}".`)
  }
  if (!before?.definition)
    throw new Error(`No agent is defined as "${name}". See reins agent list.`)
  if (Object.keys(options).length === 0) throw new Error("Give an option to change. See --help.")
  const definition = definitionFrom(options, before.definition)
  await save(name, definition)
  if (limit !== undefined) await saveLimit(name, limit)
  const when =
    before.state === "running" ? " It is working, so this applies once this task ends." : ""
  console.log(`Changed "${before.handle}".${when}`)
  if (options.with ?? options.acp) await advise(definition)
}

export async function removeAgent(name: string): Promise<void> {
  await changeStore(
    (daemon) => daemon.call("remove", { caller: thisCaller(), name }),
    (roster) => {
      const { id, state } = roster.named(name)
      // What a killed daemon left behind is found by this agent's run.
      if (state === "running") throw new Error("It was cut off while working. Start Reins first.")
      roster.retire(id)
    },
  )
  console.log(`Removed "${name.trim()}". Its history stays in the app, archived.`)
}

const lookUp = (name: string) => readStore(reinsHome(), ({ roster }) => roster.byName(name))

async function isPaired(): Promise<boolean> {
  const status = await daemonStatus(reinsHome())
  return status ? !needsPairing(status.link) : earlierPairing(reinsHome()) !== null
}

function save(name: string, definition: AgentDefinition): Promise<void> {
  return changeStore(
    (daemon) => daemon.call("define", { caller: thisCaller(), name, definition }),
    (roster) => roster.define(name, definition, Date.now()),
  )
}

/** Undefined: not given. Null: cleared. */
function limitIn({ purchaseLimit: text }: DefinitionOptions): Money | null | undefined {
  if (text === undefined) return undefined
  const limit = text.trim() === "" ? null : parseMoney(text)
  if (limit !== undefined) return limit
  throw new Error('--purchase-limit takes an amount and a currency, such as "300 USD".')
}

function saveLimit(name: string, limit: Money | null): Promise<void> {
  return changeStore(
    (daemon) => daemon.call("purchaseLimit", { caller: thisCaller(), name, limit }),
    (roster, journal) => savePurchaseLimit(journal, roster.named(name).id, limit),
  )
}

async function advise(definition: AgentDefinition): Promise<void> {
  if (definition.driver === "acp") {
    console.log(
      "Reins gates only what this agent asks about. It cannot stop what the agent does without asking.",
    )
  }
  if (definition.driver !== "preset") return
  const { diagnoseOutsideAgent } = await import("../agents/outside")
  const { ok, message } = await diagnoseOutsideAgent(definition)
  console.log(ok ? message : `It cannot start yet. ${message}`)
}
