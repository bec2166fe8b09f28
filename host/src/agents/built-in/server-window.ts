import { z } from "zod"
import type { ModelAddress } from "./model-failure"
import { askServer } from "./model-fetch"

const PATIENCE_MS = 3000

const tokens = z.number().int().positive().nullish().catch(undefined)
const modelSchema = z.object({
  id: z.string().optional(),
  key: z.string().optional(),
  name: z.string().optional(),
  /** LM Studio. */
  loaded_instances: z.array(z.object({ config: z.object({ context_length: tokens }) })).optional(),
  loaded_context_length: tokens,
  /** vLLM; Ollama and OpenRouter; Groq; Mistral. */
  max_model_len: tokens,
  context_length: tokens,
  context_window: tokens,
  max_context_length: tokens,
})
const listSchema = z.array(modelSchema.catch({})).optional()
const answerSchema = z.object({
  data: listSchema,
  models: listSchema,
  /** llama.cpp, for one of its slots. */
  default_generation_settings: z.object({ n_ctx: tokens }).optional(),
})

function windowsIn(answer: unknown, model: string): (number | null | undefined)[] {
  const {
    data = [],
    models = [],
    default_generation_settings,
  } = answerSchema.catch({}).parse(answer)
  const names = [model, `${model}:latest`]
  const listed = [...data, ...models].filter(({ id, key, name }) =>
    names.includes(id ?? key ?? name ?? ""),
  )
  return [
    default_generation_settings?.n_ctx,
    ...listed.flatMap((each) => [
      each.loaded_instances?.[0]?.config.context_length,
      each.loaded_context_length,
      each.max_model_len,
      each.context_length,
      each.context_window,
      each.max_context_length,
    ]),
  ]
}

/** The window that the model's own server names, where it does. Never rejects. */
export async function serverWindow(
  { endpoint, model }: ModelAddress,
  key: string | undefined,
  signal: AbortSignal,
): Promise<number | undefined> {
  const root = endpoint.replace(/\/v1$/, "")
  const ownRoutes = ["/props", "/api/v0/models", "/api/v1/models", "/api/ps"]
  const urls = [`${endpoint}/models`, ...ownRoutes.map((route) => root + route)]
  const limit = AbortSignal.any([signal, AbortSignal.timeout(PATIENCE_MS)])
  const answers = await Promise.all(urls.map((url) => askServer(url, key, limit).catch(() => null)))
  const named = answers.flatMap((answer) => windowsIn(answer, model)).flatMap((size) => size ?? [])
  return named.length > 0 ? Math.min(...named) : undefined
}
