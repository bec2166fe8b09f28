import { join } from "node:path"
import { isDeepStrictEqual } from "node:util"
import { z } from "zod"
import { identityOf, modelSchema, type AgentDefinition } from "../driver/definition"
import { readJsonFile, writeJsonFile } from "./json-file"

/** What the owner has offered to agents that are made on the phone. */
const setupSchema = z.object({ models: z.array(modelSchema), folders: z.array(z.string()) })
export type Setup = z.infer<typeof setupSchema>

export const setupPath = (home: string) => join(home, "setup.json")

export function readSetup(home: string): Setup {
  const remedy = "delete it and run reins setup"
  return readJsonFile(setupPath(home), setupSchema, remedy) ?? { models: [], folders: [] }
}

/** They hold for every agent on that model, wherever and whenever it was defined. */
export const pricesOf = (home: string, definition: AgentDefinition) =>
  readSetup(home).models.find((model) =>
    isDeepStrictEqual(identityOf(model), identityOf(definition)),
  )?.prices

export const writeSetup = (home: string, setup: Setup) => writeJsonFile(setupPath(home), setup)
