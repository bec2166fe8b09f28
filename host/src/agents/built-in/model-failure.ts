import { APICallError, RetryError } from "ai"
import { bounded } from "../../text/bounded-text"
import type { DefinitionOf } from "../../driver/definition"

const DETAIL_CHARS = 400

export function explainModelFailure(
  failure: unknown,
  { model, endpoint, keyVariable }: DefinitionOf<"household">,
): string {
  const error = RetryError.isInstance(failure) ? failure.lastError : failure
  const { origin, pathname } = new URL(endpoint)
  const subject = `the model ${model} at ${origin}${pathname}`
  const detail = bounded(deepestMessage(error), DETAIL_CHARS).replace(/\.$/, "")
  const status = APICallError.isInstance(error) ? error.statusCode : 200
  if (status === undefined) return `Cannot reach ${subject}: ${detail}. Is its server running?`
  if (status < 300) return `No usable answer from ${subject}: ${detail}.`
  return `HTTP ${status} from ${subject}: ${detail}. ${advice(status, detail, keyVariable)}`.trim()
}

function advice(status: number, detail: string, keyVariable: string | undefined): string {
  if (status === 401 || status === 403) {
    return keyVariable
      ? `Check ${keyVariable} in the environment that Reins was started in.`
      : "Name its key's variable with --key-env."
  }
  if (status === 404) return "Check the model's name, and that the endpoint ends in /v1."
  if (/context (size|length|window)/i.test(detail)) {
    return "Set the model's real window with --context-tokens."
  }
  return ""
}

/** Node wraps "connect ECONNREFUSED" in "fetch failed", and endpoints stream plain objects. */
function deepestMessage(error: unknown): string {
  if (error instanceof AggregateError) return deepestMessage(error.errors[0])
  if (typeof error !== "object" || error === null) return String(error)
  if ("cause" in error && error.cause instanceof Error) return deepestMessage(error.cause)
  return "message" in error ? String(error.message) : JSON.stringify(error)
}
