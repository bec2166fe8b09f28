import { fromHostSchema, Refusal } from "@reins/protocol"
import { isLinked, linkHost, noteSeen, unlinkHost } from "../hosts/records"
import { parse } from "../refusals"
import type { LiveEvent } from "../storage/events"
import { applyBurst } from "./host-burst"
import { Session } from "./session"
import { welcome } from "./welcome"

const SEEN_EVERY_MS = 60_000

/** A computer's daemon. It is online from its `hello` until its socket closes. */
export class HostSession extends Session {
  private seenAt = performance.now()

  protected async begin(): Promise<void> {}

  protected async handle(burst: unknown[]): Promise<void> {
    const { userId, subjectId: hostId } = this.caller
    while (!this.live && !this.wire.cutOff && burst.length > 0) await this.greet(burst.shift())
    if (!this.live || burst.length === 0) return
    await this.relay.write(userId, async (tx) => {
      // A newer socket resends the same events, which these must not follow and undo.
      if (!(await isLinked(tx, hostId, this.link))) return tx.onDelivered(() => this.wire.drop())
      await applyBurst(tx, hostId, burst)
    })
  }

  protected frameFor(event: LiveEvent): string | undefined {
    const hostId = this.caller.subjectId
    if (event.type === "linked" && event.subjectId === hostId && event.link) this.wire.drop()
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

  private async greet(frame: unknown): Promise<void> {
    let hello
    try {
      hello = parse(fromHostSchema, frame)
      if (hello.type !== "hello") throw new Refusal("bad_input", "A host must say hello first")
    } catch (error) {
      return this.refuse(error)
    }
    const hostId = this.caller.subjectId
    await this.goLive(async (tx) => {
      await linkHost(tx, hostId, this.link)
      return welcome(tx, hostId, hello)
    })
  }
}
