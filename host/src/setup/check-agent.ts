import { opendir } from "node:fs/promises"
import type { AgentDefinition, DefinitionOf } from "../driver/definition"
import { fetchText } from "../link/http"
import { withFolderAdvice, withNetworkAdvice } from "../service/mac-privacy"

/** Answers with what is well, and throws what is not. It tells what this very process can reach. */
export async function checkAgent(definition: AgentDefinition): Promise<string> {
  await checkFolder(definition.folder)
  if (definition.driver === "demo") return "A demo, with a scripted model."
  if (definition.driver === "household") return checkEndpoint(definition)
  const { diagnoseOutsideAgent } = await import("../agents/outside")
  const { ok, message } = await diagnoseOutsideAgent(definition)
  if (!ok) throw new Error(message)
  return message
}

async function checkFolder(folder: string): Promise<void> {
  try {
    const listing = await opendir(folder)
    await listing.read().finally(() => listing.close())
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === "ENOENT") throw new Error(`Its folder ${folder} is missing.`)
    throw new Error(withFolderAdvice(`Its folder ${folder} cannot be read (${code}).`))
  }
}

async function checkEndpoint({ endpoint, model, keyVariable }: DefinitionOf<"household">) {
  const key = keyVariable && process.env[keyVariable]
  if (keyVariable && !key) throw new Error(`${keyVariable} is not set. The daemon needs it too.`)
  const headers = key ? { authorization: `Bearer ${key}` } : undefined
  const response = await fetchText("the model", endpoint, "/models", { headers }).catch(
    (error: Error) => {
      throw new Error(withNetworkAdvice(error.message))
    },
  )
  if ([401, 403].includes(response.status)) {
    throw new Error(`${endpoint} refused the key. Name its variable with --key-env.`)
  }
  if (response.status === 404) {
    const withVersion = await fetchText("the model", endpoint, "/v1/models", { headers })
    if (withVersion.status === 200) throw new Error(`Add /v1 to the end of --endpoint ${endpoint}`)
  }
  return `${model} at ${endpoint}, which answers.`
}
