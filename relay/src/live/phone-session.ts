import {
  fromPhoneSchema,
  isoTime,
  PROTOCOL_VERSION,
  Refusal,
  seesAgent,
  type DeviceAccess,
  type FromPhone,
} from "@reins/protocol"
import { passOnUnstored, stopAgent } from "../agents/stop"
import { FRAME_ACCESS, visibleTo } from "../core/access"
import { listAgents } from "../core/agents"
import { signatureOf } from "../core/caller"
import type { Transaction } from "../core/transaction"
import { admit, agentsIn, type Subject } from "../devices/admit"
import { noteUse } from "../devices/last-use"
import { listDisplays } from "../displays/records"
import { listHosts } from "../hosts/records"
import { readUser } from "../identity/users"
import { interruptFor, takeBack } from "../instructions/unread"
import { listQuestions } from "../questions/records"
import { parse, signedOut } from "../refusals"
import { sayTo } from "../questions/answers"
import { decide } from "../requests/decisions"
import { findRequest, listPending, requestFrame, requestOf } from "../requests/records"
import type { Audience, LiveEvent } from "../storage/events"
import type { Sql } from "../storage/query"
import { idIn, Session, type Ping } from "./session"
import { TranscriptFeed } from "./transcript-feed"

function subjectOf(frame: FromPhone): Subject | undefined {
  if ("requestId" in frame) return { kind: "request", id: frame.requestId }
  if ("agentId" in frame) return { kind: "agent", id: frame.agentId }
  return "id" in frame ? { kind: "message", id: frame.id } : undefined
}

/** A signed-in device. */
export class PhoneSession extends Session {
  private readonly feed = new TranscriptFeed(this.relay, this.caller.userId, this.wire)
  /** Requests named in the snapshot, of which the phone has heard nothing since. */
  private readonly owed = new Set<string>()
  /** The computers that a limited device hears of. */
  private hostIds: string[] = []
  private looking = false

  protected async begin(): Promise<void> {
    const { userId } = this.caller
    noteUse(this.relay, this.caller)
    await this.goLive(async ({ sql, now }) => {
      const { access } = this.caller
      const own = access && (await agentsIn(sql, userId, access))
      this.hostIds = own?.map(({ hostId }) => hostId) ?? []
      for (const { id, agentKey } of await listPending(sql, userId)) {
        if (!own || own.some(({ key }) => key === agentKey)) this.owed.add(id)
      }
      return {
        type: "snapshot",
        now: isoTime(now),
        user: await readUser(sql, userId, now),
        hosts: (await listHosts(sql, userId, now)).filter(({ id }) => this.hears({ hostId: id })),
        agents: (await listAgents(sql, userId)).filter(({ id }) => seesAgent(access, id)),
        displays: access ? [] : await listDisplays(sql, userId),
        pendingIds: [...this.owed],
        questions: visibleTo(access, await listQuestions(sql, userId)),
        protocol: PROTOCOL_VERSION,
        deviceId: this.caller.device?.id,
        access,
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
    if (event.type === "device.access" && event.deviceId === this.caller.device?.id) {
      this.beginAgain(event.access)
    }
    if (event.type !== "owners" || !this.hears(event.audience)) return undefined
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

  private hears(audience: Audience | undefined): boolean {
    const { access } = this.caller
    if (!access || audience === "all") return true
    if (!audience) return false
    return "agentId" in audience
      ? seesAgent(access, audience.agentId)
      : this.hostIds.includes(audience.hostId)
  }

  /** What it has lost ends now, and a new snapshot brings what it has gained. */
  private beginAgain(access: DeviceAccess | undefined): void {
    this.caller.access = access
    this.owed.clear()
    this.hostIds = []
    if (access) this.feed.keepOnly(access.agentIds)
    this.relay.tasks.run(
      "Sending a snapshot",
      () => this.begin(),
      () => this.wire.drop(),
    )
  }

  private async setLooking(looking: boolean): Promise<void> {
    if (!looking && !this.looking) return
    this.looking = looking
    const { userId, device, access } = this.caller
    await this.relay.db.broadcast(userId, [
      {
        type: "looking",
        link: this.link,
        deviceId: device?.id ?? this.link,
        looking,
        limited: !!access,
      },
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

  private async obey(frame: FromPhone): Promise<unknown> {
    const check = (sql: Sql) => admit(sql, this.caller, FRAME_ACCESS[frame.type], subjectOf(frame))
    const write = (work: (tx: Transaction) => Promise<unknown>) =>
      this.relay.write(
        this.caller.userId,
        async (tx) => {
          // It may have been revoked or limited while it waited for its turn.
          if (this.wire.cutOff) throw signedOut()
          await check(tx.sql)
          return work(tx)
        },
        signatureOf(this.caller),
      )
    await check(this.relay.db.reader)
    switch (frame.type) {
      case "decision":
        return write((tx) => decide(tx, frame.requestId, frame, this.caller.access))
      case "message":
        return write(async (tx) => sayTo(tx, await tx.agents.require(frame.agentId), frame))
      case "message.interrupt":
        return write((tx) => interruptFor(tx, frame.id))
      case "message.takeBack":
        return write((tx) => takeBack(tx, frame.id, this.caller.access))
      case "stop":
        return write(async (tx) => {
          await stopAgent(tx, await tx.agents.require(frame.agentId), frame)
        }).catch(async (error: unknown) => {
          if (!(error instanceof Refusal))
            await passOnUnstored(this.relay, this.caller.userId, frame)
          throw error
        })
      case "resume":
        await this.feed.follow(frame.agentId, frame.lastSeq)
        // Its access may have changed during the read.
        return this.caller.access && this.feed.keepOnly(this.caller.access.agentIds)
      case "unfollow":
        return this.feed.unfollow(frame.agentId)
    }
  }
}
