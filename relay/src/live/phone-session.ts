import {
  fromPhoneSchema,
  isoTime,
  PROTOCOL_VERSION,
  Refusal,
  type FromPhone,
} from "@reins/protocol"
import { passOnUnstored, stopAgent } from "../agents/stop"
import { listAgents } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { noteUse } from "../devices/last-use"
import { listDisplays } from "../displays/records"
import { listHosts } from "../hosts/records"
import { readUser } from "../identity/users"
import { sendInstruction } from "../instructions/sending"
import { interruptFor, takeBack } from "../instructions/unread"
import { listQuestions } from "../questions/records"
import { parse, signedOut } from "../refusals"
import { decide } from "../requests/decisions"
import { findRequest, listPending, requestFrame, requestOf } from "../requests/records"
import type { LiveEvent } from "../storage/events"
import { idIn, Session, type Ping } from "./session"
import { TranscriptFeed } from "./transcript-feed"

/** An owner's device. */
export class PhoneSession extends Session {
  private readonly feed = new TranscriptFeed(this.relay, this.caller.userId, this.wire)
  /** Requests named in the snapshot, of which the phone has heard nothing since. */
  private readonly owed = new Set<string>()
  private looking = false

  protected async begin(): Promise<void> {
    const { userId } = this.caller
    noteUse(this.relay, this.caller)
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
        questions: await listQuestions(sql, userId),
        protocol: PROTOCOL_VERSION,
        deviceId: this.caller.device?.id,
      }
    })
    this.relay.tasks.run(
      "Sending pending requests",
      () => this.sendOwed(),
      () => this.wire.drop(),
    )
  }

  protected async handle(burst: unknown[]): Promise<void> {
    noteUse(this.relay, this.caller)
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
    if (event.type === "device.renamed" && event.device.id === this.caller.device?.id) {
      this.caller.device = event.device
    }
    if (event.type !== "owners") return undefined
    if (event.requestId) this.owed.delete(event.requestId)
    return event.frame
  }

  protected override pinged({ looking = false }: Ping): void {
    if (looking) noteUse(this.relay, this.caller)
    this.relay.tasks.run("Noting who is looking", () => this.setLooking(looking))
  }

  protected end(): Promise<void> {
    return this.setLooking(false)
  }

  private async setLooking(looking: boolean): Promise<void> {
    if (!looking && !this.looking) return
    this.looking = looking
    await this.relay.db.broadcast(this.caller.userId, [
      { type: "looking", link: this.link, deviceId: this.caller.device?.id ?? this.link, looking },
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
        return this.write((tx) => decide(tx, frame.requestId, frame))
      case "message":
        return this.write(async (tx) =>
          sendInstruction(tx, await tx.agents.require(frame.agentId), frame),
        )
      case "message.interrupt":
        return this.write((tx) => interruptFor(tx, frame.id))
      case "message.takeBack":
        return this.write((tx) => takeBack(tx, frame.id))
      case "stop":
        return this.write(async (tx) => {
          await stopAgent(tx, await tx.agents.require(frame.agentId), frame)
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

  private write(work: (tx: Transaction) => Promise<unknown>): Promise<unknown> {
    return this.relay.write(
      this.caller.userId,
      (tx) => {
        // It may have been revoked while it waited for its turn.
        if (this.wire.cutOff) throw signedOut()
        return work(tx)
      },
      this.caller.device,
    )
  }
}
