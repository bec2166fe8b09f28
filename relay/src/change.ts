import type { ToHost, ToPhone } from "@reins/protocol"
import { LoadedAgents } from "./agents/loaded"
import type { LiveEvent } from "./live/events"
import type { Relay } from "./relay"
import type { News } from "./storage/database"
import type { Sql } from "./storage/query"

/** One transaction on one account. Nobody hears of it until it has committed. */
export class Change {
  readonly now: number
  readonly agents = new LoadedAgents(this)
  private readonly events: LiveEvent[] = []
  private readonly callbacks: (() => void)[] = []

  constructor(
    readonly relay: Relay,
    readonly sql: Sql,
    readonly userId: string,
  ) {
    this.now = relay.clock.now()
  }

  emit(event: LiveEvent): void {
    this.events.push(event)
  }

  toOwners(frame: ToPhone): void {
    const requestId = "request" in frame ? frame.request.id : undefined
    this.emit({ type: "owners", frame: JSON.stringify(frame), requestId })
  }

  /** Lost on a host that is offline; its next `welcome` is made from what is stored. */
  toHost(hostId: string, frame: ToHost): void {
    this.emit({ type: "host", hostId, frame: JSON.stringify(frame) })
  }

  onDelivered(callback: () => void): void {
    this.callbacks.push(callback)
  }

  /** Makes sure that the relay looks for what has fallen due at this time. */
  wakeAt(time: number): void {
    this.onDelivered(() => this.relay.upkeep.wakeAt(time))
  }

  async finish(): Promise<News | undefined> {
    await this.agents.save()
    const { events, callbacks } = this
    if (events.length === 0 && callbacks.length === 0) return undefined
    return { events, onDelivered: () => callbacks.forEach((callback) => callback()) }
  }
}
