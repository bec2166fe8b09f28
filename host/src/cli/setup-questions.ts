import { homedir } from "node:os"
import { join } from "node:path"
import { checkbox, confirm, input, select } from "@inquirer/prompts"
import { z } from "zod"
import { PRESET_NAMES, type Model } from "../driver/definition"
import { fetchText } from "../link/http"
import { orNull } from "../paths/real-location"
import { describeModels, PRESET_TITLES } from "../setup/offered-models"
import type { Setup } from "../state/setup-file"
import { endpointAt, variableNamed } from "./definition-options"
import { folderToOffer, modelFrom, tryAloud, withModel } from "./setup-choices"
import { amountOf, currencyNamed, type PriceOptions } from "./spending-options"

const USUAL_FOLDERS = ["Downloads", "Documents", "Pictures", "Desktop"]
const OLLAMA = "http://localhost:11434/v1"

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) })

/** Null if the owner leaves with Ctrl-C. */
export async function askSetup(before: Setup): Promise<Setup | null> {
  console.log("Agents that you make on the phone can use only what you offer here.\n")
  try {
    return { models: await askModels(before.models), folders: await askFolders(before.folders) }
  } catch (error) {
    if ((error as Error).name === "ExitPromptError") return null
    throw error
  }
}

async function askModels(before: Model[]): Promise<Model[]> {
  for (let models = before; ;) {
    const labels = describeModels(models).map(({ label }) => label)
    const kind = await select({
      message: models.length > 0 ? "Add another model?" : "What should your agents run on?",
      choices: [
        ...(models.length > 0 ? [{ name: `No, go on with ${labels.join(", ")}`, value: "" }] : []),
        { name: "A model of your own, such as one in Ollama or llama.cpp", value: "own" },
        ...PRESET_NAMES.map((preset) => ({ name: PRESET_TITLES[preset], value: preset })),
      ],
    })
    if (!kind) return models
    const model = kind === "own" ? await askOwnModel() : modelFrom({ with: kind })
    const keep =
      (await tryAloud(model)) || (await confirm({ message: "Offer it anyway?", default: false }))
    if (keep) models = withModel(models, model)
  }
}

async function askOwnModel(): Promise<Model> {
  const endpoint = await ask("Its server's address", endpointAt, { default: OLLAMA })
  const keyEnv = await ask("The variable that holds its key (Enter for none)", variableNamed)
  const choices = await servedModels(endpoint, process.env[keyEnv])
  const model = await (choices.length > 0
    ? select<string>({ message: "Which model?", choices })
    : input({ message: "The model's name", validate: (name) => !!name.trim() || "Enter a name" }))
  // A server that needs no key sends no bill.
  return modelFrom({ endpoint, keyEnv, model, ...(keyEnv && (await askPrices())) })
}

async function askPrices(): Promise<PriceOptions> {
  const price = (text: string) => String(amountOf("A price", text))
  const inputPrice = await ask("Its price for a million input tokens (Enter to skip)", price)
  if (!inputPrice) return {}
  const outputPrice = await ask("Its price for a million output tokens", price, { required: true })
  const currency = await ask("Their currency", currencyNamed, { default: "USD" })
  return { inputPrice, outputPrice, currency }
}

/** Empty if the server does not say. The trial then tells what is wrong with it. */
async function servedModels(endpoint: string, key: string | undefined): Promise<string[]> {
  const headers = key ? { authorization: `Bearer ${key}` } : undefined
  return fetchText("the model", endpoint, "/models", { headers })
    .then(({ body }) => modelListSchema.parse(JSON.parse(body)).data.map(({ id }) => id))
    .catch(() => [])
}

async function askFolders(before: string[]): Promise<string[]> {
  const usual = USUAL_FOLDERS.flatMap(
    (name) => orNull(() => folderToOffer(join(homedir(), name))) ?? [],
  )
  const choices = [...new Set([...before, ...usual])].map((value) => ({
    value,
    checked: before.includes(value),
  }))
  const message = "Which folders may an agent be given, with the folders inside them?"
  const folders = new Set(choices.length > 0 ? await checkbox({ message, choices }) : [])
  for (;;) {
    const required = folders.size === 0
    const question = required ? "A folder to offer" : "Another folder (Enter to finish)"
    const folder = await ask(question, folderToOffer, { required })
    if (!folder) return [...folders]
    folders.add(folder)
  }
}

/** Asks until `read` takes the answer. An empty one is given back as it is. */
async function ask(
  message: string,
  read: (text: string) => string,
  options: { default?: string; required?: boolean } = {},
): Promise<string> {
  const readTyped = (text: string) => text.trim() && read(text.trim())
  const validate = (text: string) => {
    try {
      readTyped(text)
      return true
    } catch (error) {
      return (error as Error).message
    }
  }
  return readTyped(await input({ message, validate, ...options }))
}
