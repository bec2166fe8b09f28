import type { Changes } from "@reins/protocol"
import type { ChangeStore } from "../changes"

/** All that has landed in one run. Summing it takes time, so that is done only when it is shown. */
export class RunChanges {
  summary?: Changes
  /** A resumed run may have landed changes under an earlier daemon. */
  isOutdated = true

  constructor(
    private readonly store: ChangeStore,
    private readonly agentId: string,
    private readonly runId: string,
  ) {}

  /** Never rejects: a task still ends if its changes cannot be read. */
  async refresh(): Promise<void> {
    if (!this.isOutdated) return
    this.isOutdated = false
    const landed = await this.store.landed(this.agentId, { runId: this.runId }).catch(() => null)
    this.summary = landed?.list.length ? landed.summary : undefined
  }
}
