import {
  CLOSE_DUPLICATE_HOST,
  CLOSE_OTHER_PROTOCOL,
  fromHostSchema,
  PROTOCOL_VERSION,
  protocolOf,
  Refusal,
  updateNeeded,
} from "@reins/protocol"
import { isDuplicate } from "../hosts/duplicates"
import { isLinked, linkHost, noteSeen, noteTurnedAway, unlinkHost } from "../hosts/records"
import { parse } from "../refusals"
import { sha256 } from "../sha256"
import type { LiveEvent } from "../storage/events"
import { applyBurst } from "./host-burst"
import { HostCalls, type Reply } from "./host-calls"
import { fieldOf, Session } from "./session"
import { welcome } from "./welcome"

const SEEN_EVERY_MS = 60_000
/** A close reason is at most 123 bytes. */
const DUPLICATE = "Another copy of Reins is already connected as this computer"

/** A computer's daemon. It is online from its `hello` until its socket closes. */
export class HostSession extends Session {
  private readonly calls = new HostCalls(this.relay, this.userId, this.wire)
  private seenAt = performance.now()

  protected async begin(): Promise<void> {}

  override checkPulse(elapsed: number): void {
    super.checkPulse(elapsed)
    this.calls.advance()
  }

  protected async handle(burst: unknown[]): Promise<void> {
    while (!this.live && !this.wire.cutOff && burst.length > 0) await this.greet(burst.shift())
    if (!this.live) return
    const isReply = (frame: unknown) => fieldOf(frame, "type") === "reply"
    await this.store(burst.filter((frame) => !isReply(frame)))
    // Last, so that a caller finds what the host reported before it replied.
    for (const frame of burst.filter(isReply)) this.passOn(frame)
  }

  protected frameFor(event: LiveEvent): string | undefined {
    const hostId = this.caller.subjectId
    if (event.type === "linked" && event.subjectId === hostId && event.link) this.wire.drop()
    if (event.type === "call" && event.link === this.link) this.calls.begin(event)
    if (event.type === "probe" && event.link === this.link)
      this.wire.probe(() => this.calls.answer(event))
    return event.type === "host" && event.hostId === hostId ? event.frame : undefined
  }

  protected override pinged(): void {
    if (performance.now() - this.seenAt < SEEN_EVERY_MS) return
    this.seenAt = performance.now()
    const { userId, subjectId } = this.caller
    this.relay.tasks.run("Noting that a host was seen", () =>
      this.relay.write(userId, (tx) => noteSeen(tx, subjectId)),
    )
  }

  protected end(): Promise<void> {
    const { userId, subjectId } = this.caller
    return this.relay.write(userId, (tx) => unlinkHost(tx, subjectId, this.link))
  }

  private async store(events: unknown[]): Promise<void> {
    if (events.length === 0) return
    const { userId, subjectId: hostId } = this.caller
    await this.relay.write(userId, async (tx) => {
      // A newer socket resends the same events, which these must not follow and undo.
      if (await isLinked(tx, hostId, this.link)) await applyBurst(tx, hostId, events)
      else tx.onDelivered(() => this.wire.drop())
    })
  }

  private passOn(frame: unknown): void {
    try {
      this.calls.reply(parse(fromHostSchema, frame) as Reply)
    } catch (error) {
      this.refuse(error)
    }
  }

  private async turnAway(protocol: number, hello: unknown): Promise<void> {
    const { userId, subjectId } = this.caller
    const daemon = { protocol, instanceId: sha256(String(fieldOf(hello, "instanceId"))) }
    const isNews = await this.relay.write(userId, (tx) => noteTurnedAway(tx, subjectId, daemon))
    const message = updateNeeded({ computer: protocol, relay: PROTOCOL_VERSION })
    // A daemon of any release logs a refusal, so it gets one and not one for each try.
    if (isNews) this.refuse(new Refusal("forbidden", message))
    this.wire.close(CLOSE_OTHER_PROTOCOL, message)
  }

  private async greet(frame: unknown): Promise<void> {
    const protocol = fieldOf(frame, "type") === "hello" ? protocolOf(frame) : PROTOCOL_VERSION
    if (protocol !== PROTOCOL_VERSION) return this.turnAway(protocol, frame)
    let hello
    try {
      hello = parse(fromHostSchema, frame)
      if (hello.type !== "hello") throw new Refusal("bad_input", "A host must say hello first")
    } catch (error) {
      return this.refuse(error)
    }
    if (await isDuplicate(this.relay, this.caller, hello))
      return this.wire.close(CLOSE_DUPLICATE_HOST, DUPLICATE)
    await this.goLive(async (tx) =>
      welcome(tx, await linkHost(tx, this.caller.subjectId, this.link, hello), hello),
    )
  }
}
