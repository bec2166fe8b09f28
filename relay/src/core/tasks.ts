import { setTimeout as sleep } from "node:timers/promises"
import { logFailure } from "../log"

const RETRY_MS = 1000

/** Work that no caller waits for. The relay finishes it before closing its database. */
export class Tasks {
  closing = false
  private readonly running = new Set<Promise<void>>()

  run(what: string, work: () => Promise<unknown>, onFailure?: () => void): void {
    const task = work()
      .catch((error: unknown) => {
        logFailure(what, error)
        onFailure?.()
      })
      .then(() => void this.running.delete(task))
    this.running.add(task)
  }

  /** Tries until it works, for what a full disk or a lost database must only delay. */
  async insist(what: string, work: () => Promise<void>): Promise<void> {
    for (let attempt = 0; ; attempt++) {
      try {
        return await work()
      } catch (error) {
        if (attempt === 0) logFailure(what, error)
        if (this.closing) return
        await sleep(RETRY_MS)
      }
    }
  }

  async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running)
  }
}
