import { homedir } from "node:os"
import { modelSchema, type Model } from "../driver/definition"
import { checkModel } from "../setup/check-model"
import { isGuardedFolder } from "../setup/offered-folders"
import { modelId, modelLabel } from "../setup/offered-models"
import { reinsHome } from "../state/home"
import { definitionFrom, folderAt, type DefinitionOptions } from "./definition-options"
import { pricesFrom, type PriceOptions } from "./spending-options"

export type ModelOptions = Omit<DefinitionOptions, "folder" | "instructions"> & PriceOptions

export const modelFrom = (options: ModelOptions): Model =>
  modelSchema.parse({
    ...definitionFrom({ ...options, folder: "/" }, null),
    prices: pricesFrom(options),
  })

/** Setting a model up again replaces it, in its place. Its prices stay, or its limits would lapse. */
export function withModel(models: Model[], model: Model): Model[] {
  const at = models.findIndex((other) => modelId(other) === modelId(model))
  return at < 0
    ? [...models, model]
    : models.with(at, { ...model, prices: model.prices ?? models[at]?.prices })
}

export async function tryAloud(model: Model): Promise<boolean> {
  console.log(`Trying ${modelLabel(model)}. A model that has to be loaded can take minutes.`)
  const { ok, message } = await checkModel(model)
  console.log(message)
  return ok
}

export function folderToOffer(path: string): string {
  const folder = folderAt(path)
  if (isGuardedFolder(folder, { home: homedir(), stateFolder: reinsHome() })) {
    throw new Error(`${folder} holds keys, settings or Reins' own state, so it cannot be offered.`)
  }
  return folder
}
