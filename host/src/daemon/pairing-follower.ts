import { unwatchFile, watchFile } from "node:fs"
import { isDeepStrictEqual } from "node:util"
import { pairingPath, readPairing, type Pairing } from "../state/pairing-file"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"

const LOOK_EVERY_MS = 200

type Owner = Pick<Pairing, "userId" | "hostId">

/** Keeps the link, the rules and the agents' ids true to pairing.json. */
export class PairingFollower {
  private work: Promise<void> = Promise.resolve()
  private retry?: NodeJS.Timeout
  private closed = false

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly log: (line: string) => void,
  ) {}

  async start(): Promise<void> {
    await this.adopt(readPairing(this.services.stateFolder))
    watchFile(pairingPath(this.services.stateFolder), { interval: LOOK_EVERY_MS }, this.follow)
    // In case it changed before the watch took its first look.
    this.retry = setTimeout(this.follow, LOOK_EVERY_MS)
  }

  /** Nobody can stop these agents or change their rules any more, so both end here. */
  disown(why: string): Promise<void> {
    this.services.rules.dropAll()
    return this.supervisor.stopAll(why)
  }

  async close(): Promise<void> {
    this.closed = true
    unwatchFile(pairingPath(this.services.stateFolder), this.follow)
    await this.work
    clearTimeout(this.retry)
  }

  private readonly follow = (): void => {
    this.work = this.work
      .then(async () => {
        const pairing = readPairing(this.services.stateFolder)
        if (this.closed || isDeepStrictEqual(pairing, this.services.link.pairing)) return
        await this.adopt(pairing)
      })
      .catch((error: Error) => {
        this.log(error.message)
        if (this.services.journal.fault) this.retry = setTimeout(this.follow, 10 * LOOK_EVERY_MS)
      })
  }

  private async adopt(pairing: Pairing | null): Promise<void> {
    const { journal, roster, link, clock } = this.services
    const before = journal.setting<Owner>("owner")
    const owner = pairing && { userId: pairing.userId, hostId: pairing.hostId }
    if (!isDeepStrictEqual(before, owner)) {
      link.use(null)
      if (before) await this.disown("This computer was unpaired")
      while (before && this.supervisor.all().length > 0) await this.disown("Paired again")
      if (owner) {
        journal.commit(() => {
          if (before) roster.startAfresh(clock.now())
          journal.saveSetting("owner", owner)
        })
      }
    }
    link.use(pairing)
  }
}
