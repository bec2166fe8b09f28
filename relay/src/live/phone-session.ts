import { fromPhoneSchema, isoTime, Refusal, type FromPhone } from "@reins/protocol"
import { readUser } from "../accounts/users"
import { listAgents } from "../agents/records"
import { passOnUnstored, stopAgent } from "../agents/stop"
import type { Change } from "../change"
import { listDisplays } from "../displays/records"
import { interruptFor, sendMessage, takeBack } from "../messages/sending"
import { listHosts } from "../pairing/hosts"
import { parse, signedOut } from "../refusals"
import { decide } from "../requests/decisions"
import { findRequest, listPending, requestFrame, requestOf } from "../requests/records"
import { TranscriptFeed } from "../steps/feed"
import type { LiveEvent } from "./events"
import { idIn, Session, type Ping } from "./session"

/** An owner's device. */
export class PhoneSession extends Session {
  private readonly feed = new TranscriptFeed(this.relay, this.caller.userId, this.wire)
  /** Requests named in the snapshot, of which the phone has heard nothing since. */
  private readonly owed = new Set<string>()
  private looking = false

  protected async begin(): Promise<void> {
    const { userId } = this.caller
    await this.goLive(async ({ sql, now }) => {
      for (const { id } of await listPending(sql, userId)) this.owed.add(id)
      return {
        type: "snapshot",
        now: isoTime(now),
        user: await readUser(sql, userId, now),
        hosts: await listHosts(sql, userId, now),
        agents: await listAgents(sql, userId),
        displays: await listDisplays(sql, userId),
        pendingIds: [...this.owed],
      }
    })
    this.relay.tasks.run(
      "Sending pending requests",
      () => this.sendOwed(),
      () => this.wire.drop(),
    )
  }

  protected async handle(burst: unknown[]): Promise<void> {
    for (const frame of burst) {
      if (this.wire.cutOff) return
      try {
        await this.obey(parse(fromPhoneSchema, frame))
      } catch (error) {
        this.refuse(error, {
          requestId: idIn(frame, "requestId"),
          messageId: idIn(frame, "id"),
          agentId: idIn(frame, "agentId"),
        })
      }
    }
  }

  protected frameFor(event: LiveEvent): string | undefined {
    if (event.type === "steps" || event.type === "draft") return this.feed.framesFor(event)
    if (event.type !== "owners") return undefined
    if (event.requestId) this.owed.delete(event.requestId)
    return event.frame
  }

  protected override pinged({ looking = false }: Ping): void {
    this.relay.tasks.run("Noting who is looking", () => this.setLooking(looking))
  }

  protected end(): Promise<void> {
    return this.setLooking(false)
  }

  private async setLooking(looking: boolean): Promise<void> {
    if (!looking && !this.looking) return
    this.looking = looking
    await this.relay.db.broadcast(this.caller.userId, [
      { type: "looking", link: this.link, looking },
    ])
  }

  /** One at a time, since each preview can be a megabyte. */
  private async sendOwed(): Promise<void> {
    for (const id of this.owed) {
      if (!this.wire.open) return
      const row = await findRequest(this.relay.db.reader, this.caller.userId, id)
      if (this.owed.delete(id) && row) {
        await this.wire.sendPaced(JSON.stringify(requestFrame(requestOf(row))))
      }
    }
  }

  private obey(frame: FromPhone): Promise<unknown> | void {
    switch (frame.type) {
      case "decision":
        return this.write((change) => decide(change, frame.requestId, frame))
      case "message":
        return this.write((change) => sendMessage(change, frame))
      case "message.interrupt":
        return this.write((change) => interruptFor(change, frame.id))
      case "message.takeBack":
        return this.write((change) => takeBack(change, frame.id))
      case "stop":
        return this.write(async (change) => {
          await stopAgent(change, await change.agents.require(frame.agentId), frame)
        }).catch(async (error: unknown) => {
          if (!(error instanceof Refusal))
            await passOnUnstored(this.relay, this.caller.userId, frame)
          throw error
        })
      case "resume":
        return this.feed.follow(frame.agentId, frame.lastSeq)
      case "unfollow":
        return this.feed.unfollow(frame.agentId)
    }
  }

  private write(work: (change: Change) => Promise<unknown>): Promise<unknown> {
    return this.relay.write(this.caller.userId, (change) => {
      // It may have been revoked while it waited for its turn.
      if (this.wire.cutOff) throw signedOut()
      return work(change)
    })
  }
}
