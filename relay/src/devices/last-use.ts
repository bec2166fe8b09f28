import type { Caller } from "../core/caller"
import type { Relay } from "../core/relay"
import { query, type Params } from "../storage/query"

/** So that using the app does not write to the disk each time. */
const PRECISION_MS = 60_000

const touch = query((db, param: Params<{ id: string; now: number }>) =>
  db
    .updateTable("devices")
    .set({ lastUsedAt: param("now") })
    .where("id", "=", param("id")),
)

/** Nobody waits for it, so a full disk fails no read. */
export function noteUse(relay: Relay, caller: Caller): void {
  const { device, userId, lastUsedAt } = caller
  const now = relay.clock.now()
  if (!device || now - (lastUsedAt ?? 0) < PRECISION_MS) return
  caller.lastUsedAt = now
  relay.tasks.run("Noting a device's last use", () =>
    relay.write(userId, ({ sql }) => sql.run(touch, { id: device.id, now })),
  )
}
