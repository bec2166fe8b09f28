import { setTimeout as sleep } from "node:timers/promises"

export const PATIENCE_MS = 30_000

/** Polls until `look` gives something truthy, and returns it. */
export async function until<T>(look: () => T | Promise<T>, what = String(look), ms = PATIENCE_MS) {
  const deadline = Date.now() + ms
  for (;;) {
    const seen = await look()
    if (seen) return seen as NonNullable<T>
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${what}`)
    await sleep(20)
  }
}
