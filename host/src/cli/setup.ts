import type { Model } from "../driver/definition"
import { realLocation } from "../paths/real-location"
import { describeModels } from "../setup/offered-models"
import { readMailAccount, writeMailAccount } from "../state/mail-file"
import { reinsHome, typedPath } from "../state/home"
import { readSetup, writeSetup, type Setup } from "../state/setup-file"
import { requireOutsideRun } from "./outside-run"
import { folderToOffer, modelFrom, tryAloud, withModel, type ModelOptions } from "./setup-choices"
import { askMail, mailByFlags, type MailOptions } from "./setup-mail"

export interface SetupOptions extends ModelOptions, MailOptions {
  folder?: string[]
  removeModel?: string
  removeFolder?: string
  skipCheck?: boolean
  list?: boolean
}

export async function setUp({ list, ...given }: SetupOptions): Promise<void> {
  const { smtp, mailFrom, removeMail, ...options } = given
  const home = reinsHome()
  const before = readSetup(home)
  if (list) return printSetup(before)
  await requireOutsideRun(home)
  const isAsked = Object.keys(given).length === 0
  const after = await (isAsked ? byAsking(before) : byFlags(before, options))
  const mail =
    after &&
    (isAsked
      ? await askMail()
      : await mailByFlags({ smtp, mailFrom, removeMail }, options.skipCheck))
  if (!after || mail === false) {
    console.log("Nothing was saved.")
    process.exitCode = 1
    return
  }
  writeSetup(home, after)
  if (mail !== undefined) writeMailAccount(home, mail)
  printSetup(after)
}

async function byAsking(before: Setup): Promise<Setup | null> {
  if (!process.stdin.isTTY) {
    throw new Error("There is no terminal to ask in. Give flags instead: see reins setup --help.")
  }
  return (await import("./setup-questions")).askSetup(before)
}

async function byFlags(before: Setup, options: SetupOptions): Promise<Setup | null> {
  const { folder = [], removeModel, removeFolder, skipCheck, ...modelOptions } = options
  let { models, folders } = before
  if (removeModel !== undefined) {
    const at = describeModels(models).findIndex(({ label }) => label === removeModel)
    if (at < 0) throw new Error(`No model is named "${removeModel}". See reins setup --list.`)
    models = models.toSpliced(at, 1)
  }
  if (removeFolder !== undefined) {
    const names = [typedPath(removeFolder), realLocation(typedPath(removeFolder))]
    folders = folders.filter((offered) => !names.includes(offered))
    if (folders.length === before.folders.length) {
      throw new Error(`${removeFolder} is not offered. See reins setup --list.`)
    }
  }
  folders = [...new Set([...folders, ...folder.map(folderToOffer)])]
  if (Object.keys(modelOptions).length === 0) return { models, folders }
  const model = modelFrom(modelOptions)
  return skipCheck || (await tryAloud(model)) ? { models: withModel(models, model), folders } : null
}

const pricesText = (prices: Model["prices"]) =>
  prices ? ` (${prices.input} in, ${prices.output} out, ${prices.currency} a million tokens)` : ""

function printSetup({ models, folders }: Setup): void {
  const listed = (items: string[]) => items.map((item) => `\n  ${item}`).join("") || " none"
  console.log(
    `Models:${listed(describeModels(models).map(({ label }, at) => label + pricesText(models[at]?.prices)))}`,
  )
  console.log(`Folders:${listed(folders)}`)
  console.log(`Mail: ${readMailAccount(reinsHome())?.from.address ?? "none"}`)
  console.log(
    models.length > 0 && folders.length > 0
      ? "In the app, tap + and then New agent."
      : "A new agent needs a model and a folder. Add them with reins setup.",
  )
}
