import type { ModelFailure } from "./model-failure"

/** Loading, overloaded or rate-limited: the server is there, and will be ready. */
const BUSY = [408, 429, 502, 503, 504, 529]
const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 30_000
/** About ten minutes in all. */
const BUSY_RETRIES = 24
const LONGEST_ASKED_WAIT_MS = 10 * 60_000

/** How long to wait after this failure, if another try could go better. `retries` starts at 0. */
export function retryDelay(failure: ModelFailure, retries: number): number | undefined {
  const { retryAfterMs = Math.min(FIRST_WAIT_MS * 2 ** retries, LONGEST_WAIT_MS) } = failure
  const isWorthIt = retries < mostRetries(failure) && retryAfterMs <= LONGEST_ASKED_WAIT_MS
  return isWorthIt ? retryAfterMs : undefined
}

export const isBusy = ({ status = 0, body }: ModelFailure) =>
  // An empty account answers 429 too.
  BUSY.includes(status) && !body.includes("insufficient_quota")

function mostRetries(failure: ModelFailure): number {
  if (isBusy(failure)) return BUSY_RETRIES
  return failure.status === undefined || failure.status >= 500 ? 1 : 0
}
