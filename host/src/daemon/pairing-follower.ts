import { rmSync, unwatchFile, watchFile } from "node:fs"
import { isDeepStrictEqual } from "node:util"
import { REVOKED } from "@reins/protocol"
import { deletedAgentsOf } from "../pairing/farewell"
import { earlierPairing } from "../pairing/join"
import { pairingPath, readPairing, type Pairing } from "../state/pairing-file"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import type { Orders } from "./orders"

const LOOK_EVERY_MS = 200
const PAIRED_ELSEWHERE = "A copy of this computer's state folder was paired in its place"

type Owner = Pick<Pairing, "userId" | "hostId">

/** Keeps the link, the rules and the agents' ids true to pairing.json. */
export class PairingFollower {
  private work: Promise<void> = Promise.resolve()
  private retry?: NodeJS.Timeout
  private closed = false

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly orders: Orders,
    private readonly log: (line: string) => void,
  ) {}

  async start(): Promise<void> {
    await this.adopt(readPairing(this.services.stateFolder))
    watchFile(pairingPath(this.services.stateFolder), { interval: LOOK_EVERY_MS }, this.look)
    // In case it changed before the watch took its first look.
    this.retry = setTimeout(this.look, LOOK_EVERY_MS)
  }

  /** The relay refuses the token that the link used. */
  revoked(reason: string): void {
    const { stateFolder, journal, roster, link, clock } = this.services
    const refused = link.pairing
    // Whatever comes next, its rules come from the relay again.
    this.services.rules.dropAll()
    void this.enqueue(async () => {
      // `reins pair` may have stored the next token before the old one was refused.
      const stored = earlierPairing(stateFolder)
      if (stored && !isDeepStrictEqual(stored, refused)) return this.look()
      if (reason !== REVOKED.accountDeleted) {
        const why = reason === REVOKED.replaced ? PAIRED_ELSEWHERE : "This computer was unpaired"
        this.log(`${why}. Its agents are stopped; run reins pair to pair it again.`)
        await this.disown(why)
        return this.forget(refused ? await deletedAgentsOf(refused) : [])
      }
      await this.disown("Deleted from the phone")
      await this.forget(refused ? await deletedAgentsOf(refused) : [])
      await this.eraseChanges()
      journal.commit(() => {
        roster.startAfresh(clock.now())
        journal.saveSetting("owner", null)
      })
      rmSync(pairingPath(stateFolder), { force: true })
      this.log(
        "Deleted from the phone: the account, with its agents' rules, memory and kept files.",
      )
    })
  }

  async close(): Promise<void> {
    this.closed = true
    unwatchFile(pairingPath(this.services.stateFolder), this.look)
    await this.work
    clearTimeout(this.retry)
  }

  /** Resolves once the stored pairing is the one in use. */
  readonly follow = (): Promise<void> =>
    this.enqueue(async () => {
      const pairing = readPairing(this.services.stateFolder)
      if (!isDeepStrictEqual(pairing, this.services.link.pairing)) await this.adopt(pairing)
    })

  private readonly look = () => void this.follow()

  private enqueue(job: () => Promise<void>): Promise<void> {
    this.work = this.work
      .then(() => (this.closed ? undefined : job()))
      .catch((error: Error) => {
        this.log(error.message)
        if (!this.services.journal.fault) return
        this.retry = setTimeout(() => void this.enqueue(job), 10 * LOOK_EVERY_MS)
      })
    return this.work
  }

  /** The same computer in the same account goes on as it was, with its new token. */
  private async adopt(pairing: Pairing | null): Promise<void> {
    const { journal, roster, link, clock } = this.services
    const before = journal.setting<Owner>("owner")
    const owner = pairing && { userId: pairing.userId, hostId: pairing.hostId }
    if (!isDeepStrictEqual(before, owner)) {
      link.use(null)
      const why = owner ? "was paired with another account" : "was unpaired"
      if (before) await this.disown(`This computer ${why}`)
      if (owner) {
        await this.forget(pairing.deletedAgentIds ?? [])
        if (before) await this.eraseChanges()
        journal.commit(() => {
          if (before) roster.startAfresh(clock.now())
          journal.saveSetting("owner", owner)
        })
      }
    }
    link.use(pairing)
  }

  /** These were deleted while this computer was offline, and no welcome will say so now. */
  private async forget(agentIds: string[]): Promise<void> {
    for (const agentId of agentIds) await this.orders.forget({ agentId })
  }

  private async eraseChanges(): Promise<void> {
    const { roster, changes } = this.services
    const ids = [...roster.list().map(({ id }) => id), ...roster.retiredIds()]
    for (const id of ids) await changes.eraseAgent(id)
  }

  /** Nobody can stop these agents or change their rules any more, so both end here. */
  private async disown(why: string): Promise<void> {
    this.services.rules.dropAll()
    do await this.supervisor.stopAll(why)
    while (this.supervisor.all().length > 0)
  }
}
