import type { Clock } from "@reins/protocol"
import { Change } from "./change"
import type { Hub } from "./live/hub"
import type { Settings } from "./settings"
import type { Database } from "./storage/database"
import { Tasks } from "./tasks"
import { Upkeep } from "./upkeep"

export interface Surroundings {
  settings: Settings
  clock: Clock
  print: (line: string) => void
  webFolder: string | undefined
  /** Whether other computers must use HTTPS. */
  secured: boolean
  authority: { pem: string; fingerprint: string } | null
}

/** What every subject's code is given. */
export class Relay {
  readonly tasks = new Tasks()
  readonly upkeep = new Upkeep(this)
  readonly clock: Clock
  readonly settings: Settings

  constructor(
    readonly db: Database,
    readonly hub: Hub,
    readonly surroundings: Surroundings,
  ) {
    this.clock = surroundings.clock
    this.settings = surroundings.settings
  }

  /** All of `work` is stored and announced, or, if it throws, none. */
  async write<Result>(userId: string, work: (change: Change) => Promise<Result>): Promise<Result> {
    let result!: Result
    await this.db.transact(userId, async (sql) => {
      const change = new Change(this, sql, userId)
      result = await work(change)
      return change.finish()
    })
    return result
  }

  async close(): Promise<void> {
    this.tasks.closing = true
    this.upkeep.stop()
    this.hub.dropAll()
    await this.tasks.finish()
    await this.db.close()
  }
}
