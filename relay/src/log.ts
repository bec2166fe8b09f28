/** Only the error's own message is written: never a frame, body, header or query. */
export function logFailure(what: string, error: unknown): void {
  console.error(
    `reins relay: ${what} failed: ${error instanceof Error ? error.message : "unknown"}`,
  )
}
