import { systemClock } from "@reins/protocol"
import type { Caller } from "../core/caller"
import { inquire, sendToRelay } from "../core/inquiries"
import type { Relay } from "../core/relay"
import { readHost, type Hello } from "./records"

/** A daemon that was killed is known at once by its closed socket. This is for a computer that went dark. */
const PROBE_MS = 2000

/** Whether a daemon other than the one that says hello is connected as this computer, and answers. */
export async function isDuplicate(
  relay: Relay,
  { userId, subjectId: hostId }: Caller,
  hello: Hello,
) {
  const { link, relayId, instanceId } = await readHost(relay.db.reader, userId, hostId)
  if (!link || instanceId === (hello.instanceId ?? null)) return false
  const outcome = await inquire(relay, {
    userId,
    hostId,
    limit: (giveUp) => systemClock.after(PROBE_MS, giveUp),
    send: (id) =>
      sendToRelay(relay, userId, relayId, { type: "probe", id, link, relayId: relay.db.relayId }),
  })
  return typeof outcome === "object"
}
