import type { Relay } from "../core/relay"
import { unlinkDisplay } from "../displays/records"
import { unlinkHost } from "../hosts/records"
import { query, type Params } from "../storage/query"

const linksIn = (table: "hosts" | "displays", unlink: typeof unlinkHost) => ({
  unlink,
  relays: query((db) =>
    db.selectFrom(table).select("relayId").distinct().where("relayId", "is not", null),
  ),
  heldBy: query((db, param: Params<{ relayId: string | null }>) =>
    db.selectFrom(table).select(["id", "userId", "link"]).where("relayId", "=", param("relayId")),
  ),
})
const LINKED = [linksIn("hosts", unlinkHost), linksIn("displays", unlinkDisplay)]

/** Whatever was connected to a relay that has died, or to this one before a crash, is offline. */
export async function releaseDeadLinks(relay: Relay): Promise<void> {
  const { reader } = relay.db
  for (const { relays, heldBy, unlink } of LINKED) {
    // In this order, so that a relay which has only just started is not taken for dead.
    const holders = await reader.all(relays, undefined)
    const alive = new Set<string | null>(await relay.db.liveRelayIds())
    for (const holder of holders.filter(({ relayId }) => !alive.has(relayId))) {
      for (const { id, userId, link } of await reader.all(heldBy, holder)) {
        if (link) await relay.write(userId, (tx) => unlink(tx, id, link))
      }
    }
  }
}
