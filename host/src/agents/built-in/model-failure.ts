import { APICallError } from "ai"
import JSON5 from "json5"
import { z } from "zod"
import type { DefinitionOf } from "../../driver/definition"
import { orNull } from "../../paths/real-location"
import { oneLine } from "../../text/plain"

export type ModelAddress = Pick<DefinitionOf<"household">, "model" | "endpoint" | "keyVariable">

export interface ModelFailure {
  /** Absent when the server was not reached. */
  status: number | undefined
  detail: string
  /** The whole error body, for what `detail` leaves out. */
  body: string
  retryAfterMs: number | undefined
}

const DETAIL_CHARS = 400
/** An error inside a stream that began with status 200. */
const streamedErrorSchema = z.object({ code: z.coerce.number().int().min(400).max(599) })

/** OpenRouter says only "Provider returned error", and passes the cause on here. */
const passedOnSchema = z.object({ metadata: z.object({ raw: z.unknown() }) })

export function readFailure(error: unknown): ModelFailure {
  const call = APICallError.isInstance(error) ? error : undefined
  const status = call ? call.statusCode : (streamedErrorSchema.safeParse(error).data?.code ?? 200)
  const body = call?.responseBody?.trim() ?? ""
  const said = body && !body.startsWith("<") && messageIn(orNull(() => JSON5.parse(body)) ?? body)
  const detail = oneLine(said || messageIn(error), DETAIL_CHARS).replace(/\.$/, "")
  return { status, detail, body, retryAfterMs: retryAfterIn(call?.responseHeaders ?? {}) }
}

/** The prompt was longer than the model's window. */
export const isOverflow = ({ status, detail, body }: ModelFailure) =>
  status !== 429 &&
  /context[ _](size|length|window)|prompt is too long|input token count/i.test(detail + body)

export function windowNamedBy({ detail, body }: ModelFailure): number | undefined {
  const named = /(?:"n_ctx":\s*|context (?:size|length) (?:is |of |\()(?:only )?)(\d+)/i
  return Number(named.exec(body + detail)?.[1]) || undefined
}

/** Endpoints word this in many ways, so any bad request may be it. llama.cpp answers 500. */
export function mayBeAboutPictures({ status = 0, detail }: ModelFailure): boolean {
  return [400, 413, 415, 422].includes(status) || /image|vision|multimodal/i.test(detail)
}

export function explainFailure(
  error: unknown,
  { model, endpoint, keyVariable }: ModelAddress,
): string {
  const failure = readFailure(error)
  const { status, detail } = failure
  const { origin, pathname } = new URL(endpoint)
  const subject = `the model ${model} at ${origin}${pathname}`
  if (status === undefined) return `Cannot reach ${subject}: ${detail}. Is its server running?`
  if (status < 300) return `No usable answer from ${subject}: ${detail}.`
  return `HTTP ${status} from ${subject}: ${detail}. ${advice(failure, keyVariable)}`.trim()
}

function advice(failure: ModelFailure, keyVariable: string | undefined): string {
  const { status } = failure
  if (status === 401 || status === 403) {
    return keyVariable
      ? `Check ${keyVariable} in the environment that Reins was started in.`
      : "Name its key's variable with --key-env."
  }
  if (status === 404) return "Check the model's name, and that the endpoint ends in /v1."
  return isOverflow(failure) ? "Set the model's real window with --context-tokens." : ""
}

/** Node wraps "connect ECONNREFUSED" in "fetch failed", and each server nests its message its own way. */
function messageIn(value: unknown): string {
  if (Array.isArray(value)) return value.map(messageIn).join("; ")
  if (value instanceof AggregateError) return messageIn(value.errors[0])
  if (typeof value !== "object" || value === null) return String(value)
  if (value instanceof Error)
    return value.cause instanceof Error ? messageIn(value.cause) : value.message
  const { error, message, detail, msg } = value as Record<string, unknown>
  const raw = passedOnSchema.safeParse(value).data?.metadata.raw
  if (raw) return messageIn((typeof raw === "string" && orNull(() => JSON5.parse(raw))) || raw)
  const inner = message || error || detail || msg
  return inner ? messageIn(inner) : JSON.stringify(value)
}

function retryAfterIn(headers: Record<string, string>): number | undefined {
  const { "retry-after-ms": ms = "", "retry-after": after = "" } = headers
  const readings = [parseFloat(ms), Number(after || NaN) * 1000, Date.parse(after) - Date.now()]
  return readings.find((reading) => reading >= 0)
}
