import type { Clock, DeviceRef, ToHost, ToPhone } from "@reins/protocol"
import type { Settings } from "../settings"
import type { Announcement, Database } from "../storage/database"
import type { LiveEvent } from "../storage/events"
import type { Sql } from "../storage/query"
import { audienceOf } from "./access"
import type { Alarm } from "./alarm"
import type { Hub } from "./hub"
import { LoadedAgents } from "./loaded-agents"
import type { Milestone } from "./milestones"
import type { Tasks } from "./tasks"

/** The relay's parts, apart from its way to begin a transaction. */
export interface Services {
  db: Database
  hub: Hub
  tasks: Tasks
  alarm: Alarm
  clock: Clock
  settings: Settings
  print: (line: string) => void
  webFolder: string | undefined
  /** Whether other computers must use HTTPS. */
  secured: boolean
  authority: { pem: string; fingerprint: string } | null
  /** Runs inside the transaction that reached it, so it must be quick and must not refuse. */
  onMilestone(tx: Transaction, milestone: Milestone): Promise<void>
}

/** One transaction on one account. Nobody hears of it until it has committed. */
export class Transaction {
  readonly now: number
  readonly agents = new LoadedAgents(this)
  private readonly events: LiveEvent[] = []
  private readonly callbacks: (() => void)[] = []

  constructor(
    readonly relay: Services,
    readonly sql: Sql,
    readonly userId: string,
    /** The device that asked for it, if one did. */
    readonly device?: DeviceRef,
  ) {
    this.now = relay.clock.now()
  }

  emit(event: LiveEvent): void {
    this.events.push(event)
  }

  /** Also to the limited devices that it concerns. */
  toOwners(frame: ToPhone): void {
    const requestId = "request" in frame ? frame.request.id : undefined
    this.emit({
      type: "owners",
      frame: JSON.stringify(frame),
      requestId,
      audience: audienceOf(frame),
    })
  }

  /** Lost on a host that is offline; its next `welcome` is made from what is stored. */
  toHost(hostId: string, frame: ToHost): void {
    this.emit({ type: "host", hostId, frame: JSON.stringify(frame) })
  }

  reach(milestone: Milestone): Promise<void> {
    return this.relay.onMilestone(this, milestone)
  }

  onDelivered(callback: () => void): void {
    this.callbacks.push(callback)
  }

  /** Makes sure that the relay looks for what has fallen due at this time. */
  wakeAt(time: number): void {
    this.onDelivered(() => this.relay.alarm.wakeAt(time))
  }

  async finish(): Promise<Announcement | undefined> {
    await this.agents.save()
    const { events, callbacks } = this
    if (events.length === 0 && callbacks.length === 0) return undefined
    return { events, onDelivered: () => callbacks.forEach((callback) => callback()) }
  }
}
