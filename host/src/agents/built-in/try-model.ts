import { askModel } from "./ask-model"
import { fromOwner } from "./conversation"
import { modelAt } from "./endpoint"
import type { ModelAddress } from "./model-failure"

/** For the answer to begin. A model that is writing is waited for. */
const PATIENCE_MINUTES = 5

const readFile = {
  name: "read_file",
  description: "Read a text file.",
  inputSchema: { type: "object", properties: { path: { type: "string" } }, required: ["path"] },
}

/** Asks a model for one tool call, which is not run. Never rejects. */
export async function tryModel(
  address: ModelAddress,
  key?: string,
): Promise<{ ok: boolean; message: string }> {
  const { model, explain } = modelAt(address, key)
  const silence = new AbortController()
  const { signal } = silence
  const timer = setTimeout(() => silence.abort(), PATIENCE_MINUTES * 60_000)
  const { entry, failure } = await askModel({
    model,
    system: "You do household tasks by calling tools.",
    conversation: [fromOwner("Read the file shopping.txt.")],
    tools: [readFile],
    signal,
    onAccepted: () => clearTimeout(timer),
    onDraft() {},
  })
  clearTimeout(timer)
  const name = address.model
  if (entry.calls.some(({ result }) => !result))
    return { ok: true, message: `${name} can call tools.` }
  if (failure !== undefined) return { ok: false, message: explain(failure) }
  const message = signal.aborted
    ? `${name} did not answer in ${PATIENCE_MINUTES} minutes.`
    : `${name} answered without calling a tool. Use a model that can, and start llama-server with --jinja.`
  return { ok: false, message }
}
