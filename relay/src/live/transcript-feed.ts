import { readAgent } from "../core/agents"
import type { Relay } from "../core/relay"
import { stepFrames } from "../steps/batch"
import type { LiveEvent } from "../storage/events"
import { bytesOf, fitting } from "../storage/paging"
import { query, type Params } from "../storage/query"
import type { Wire } from "./wire"

const STEPS_AT_ONCE = 1000
const BYTES_AT_ONCE = 512 * 1024

const sizesAfter = query((db, param: Params<Follow>) =>
  db
    .selectFrom("steps")
    .select(["seq as place", bytesOf("body").as("size")])
    .where("agentKey", "=", param("agentKey"))
    .where("seq", ">", param("sentSeq"))
    .orderBy("seq")
    .limit(STEPS_AT_ONCE),
)
const bodies = query((db, param: Params<Follow & { through: number }>) =>
  db
    .selectFrom("steps")
    .select("body")
    .where("agentKey", "=", param("agentKey"))
    .where("seq", ">", param("sentSeq"))
    .where("seq", "<=", param("through"))
    .orderBy("seq"),
)

interface Follow {
  agentKey: number
  sentSeq: number
  /** The newest step that was announced while the phone was behind. */
  knownSeq: number
  /** Steps may be stored that the phone has not been sent. */
  behind: boolean
}

/**
 * The transcripts that one phone follows. A phone that keeps up gets each step as it is stored.
 * One that does not is served from the database at its own pace, and costs no memory meanwhile.
 */
export class TranscriptFeed {
  private readonly follows = new Map<string, Follow>()
  private catchingUp = false

  constructor(
    private readonly relay: Relay,
    private readonly userId: string,
    private readonly wire: Wire,
  ) {}

  async follow(agentId: string, lastSeq: number): Promise<void> {
    const agent = await readAgent(this.relay.db.reader, this.userId, agentId)
    const follow = {
      agentKey: agent.key,
      sentSeq: Math.min(lastSeq, agent.lastSeq),
      knownSeq: 0,
      behind: true,
    }
    this.follows.set(agentId, follow)
    this.catchUpSoon()
  }

  unfollow(agentId: string): void {
    this.follows.delete(agentId)
  }

  keepOnly(agentIds: string[]): void {
    for (const agentId of this.follows.keys())
      if (!agentIds.includes(agentId)) this.unfollow(agentId)
  }

  framesFor(event: Extract<LiveEvent, { type: "steps" | "draft" }>): string | undefined {
    const follow = this.follows.get(event.agentId)
    if (!follow) return undefined
    const keepingUp = !follow.behind && !this.wire.busy
    if (event.type === "draft") return keepingUp ? event.frame : undefined
    if (event.through <= follow.sentSeq) return undefined
    if (keepingUp && event.after === follow.sentSeq && event.frames.length <= BYTES_AT_ONCE) {
      follow.sentSeq = event.through
      return event.frames
    }
    follow.knownSeq = event.through
    follow.behind = true
    this.catchUpSoon()
    return undefined
  }

  private catchUpSoon(): void {
    if (this.catchingUp) return
    this.catchingUp = true
    this.relay.tasks.run(
      "Sending a transcript",
      () => this.catchUp(),
      () => this.wire.drop(),
    )
  }

  /** A page for each agent in turn, so that a long transcript does not hold up a short one. */
  private async catchUp(): Promise<void> {
    while (this.wire.open && [...this.follows.values()].some(({ behind }) => behind)) {
      for (const [agentId, follow] of this.follows) {
        if (follow.behind) await this.sendPage(agentId, follow)
      }
    }
    this.catchingUp = false
  }

  private async sendPage(agentId: string, follow: Follow): Promise<void> {
    const { reader } = this.relay.db
    const { knownSeq } = follow
    const through = fitting(await reader.all(sizesAfter, follow), BYTES_AT_ONCE).at(-1)?.place
    if (through === undefined) {
      // Steps announced during the read may not have been part of it.
      follow.behind = follow.knownSeq !== knownSeq
      return
    }
    const rows = await reader.all(bodies, { ...follow, through })
    if (this.follows.get(agentId) !== follow) return
    follow.sentSeq = through
    await this.wire.sendPaced(`[${stepFrames(rows)}]`)
  }
}
