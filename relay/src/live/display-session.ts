import { Refusal } from "@reins/protocol"
import { listAgents } from "../core/agents"
import { readItem, showsAgents } from "../displays/items"
import { linkDisplay, unlinkDisplay } from "../displays/records"
import type { LiveEvent } from "../storage/events"
import { Session } from "./session"

/** A tablet in display mode. It is told what to show, and can ask for nothing. */
export class DisplaySession extends Session {
  private showingAgents = false
  private sentAgents = ""
  private stale = false
  private refreshing = false

  protected async begin(): Promise<void> {
    const displayId = this.caller.subjectId
    await this.goLive(async (tx) => {
      await linkDisplay(tx, displayId, this.link)
      const item = await readItem(tx.sql, displayId)
      this.showingAgents = showsAgents(item)
      return { type: "display.item", displayId, item }
    })
    this.refreshAgents()
  }

  protected async handle(burst: unknown[]): Promise<void> {
    const refusal = new Refusal("forbidden", "A display can only show items")
    burst.forEach(() => this.refuse(refusal))
  }

  protected frameFor(event: LiveEvent): string | undefined {
    const displayId = this.caller.subjectId
    if (event.type === "agents.changed") this.refreshAgents()
    // A second tab of this display has closed. Connecting again puts the display back online.
    if (event.type === "linked" && event.subjectId === displayId && !event.link) this.wire.drop()
    if (event.type !== "display" || event.displayId !== displayId) return undefined
    this.showingAgents = event.showsAgents
    this.sentAgents = ""
    this.refreshAgents()
    return event.frame
  }

  protected end(): Promise<void> {
    const { userId, subjectId } = this.caller
    return this.relay.write(userId, (tx) => unlinkDisplay(tx, subjectId, this.link))
  }

  private refreshAgents(): void {
    this.stale = true
    if (this.refreshing || !this.showingAgents) return
    this.refreshing = true
    this.relay.tasks.run(
      "Updating a dashboard",
      () => this.sendAgents(),
      () => this.wire.drop(),
    )
  }

  private async sendAgents(): Promise<void> {
    while (this.stale && this.wire.open) {
      this.stale = false
      const agents = (await listAgents(this.relay.db.reader, this.caller.userId))
        // A script that has ended is over, where another agent can be started again.
        .filter(
          ({ archived, kind, status }) => !archived && (kind !== "script" || status !== "stopped"),
        )
        .map(({ id, name, status }) => ({ id, name, status }))
      const listed = JSON.stringify(agents)
      if (listed !== this.sentAgents) this.send({ type: "display.agents", agents })
      this.sentAgents = listed
    }
    this.refreshing = false
  }
}
