import { DURATIONS, isoTime, Refusal, type ComputerRoute, type HostOrder } from "@reins/protocol"
import { DONE, type RouteCall } from "../core/handlers"
import { inquire, sendToRelay } from "../core/inquiries"
import { readHost } from "../hosts/records"
import { isValid } from "../identity/tokens"
import { signedOut } from "../refusals"

export interface Destination {
  hostId: string
  agentId?: string
}

const LARGE: ComputerRoute[] = ["PUT /agents/:id/upload", "GET /agents/:id/file"]

function noAnswer(outcome: "silent" | "gone", route: ComputerRoute): Refusal {
  const cause = outcome === "gone" ? "went offline before it answered" : "did not answer in time"
  const doubt = route.startsWith("GET") ? "" : " It may still have done this."
  return new Refusal("host_offline", `The computer ${cause}.${doubt}`)
}

export async function callComputer(
  { relay, sql, caller, id }: RouteCall,
  { hostId, agentId }: Destination,
  route: ComputerRoute,
  input: unknown,
): Promise<unknown> {
  const { userId, device } = caller
  const patience = route.endsWith("/undo") ? DURATIONS.undo : DURATIONS.computerCall
  const deliverBy = relay.clock.now() + DURATIONS.computerCall

  async function send(callId: string): Promise<void> {
    // It may have been revoked while its body was on the way.
    if (!(await isValid(sql, caller))) throw signedOut()
    const host = await readHost(sql, userId, hostId)
    if (!host.link) throw new Refusal("host_offline", `${host.name} is offline`)
    const order: HostOrder = {
      type: "call",
      callId,
      route,
      id,
      agentId,
      input,
      device,
      deliverBy: isoTime(deliverBy),
    }
    await sendToRelay(relay, userId, host.relayId, {
      type: "call",
      id: callId,
      link: host.link,
      relayId: relay.db.relayId,
      frame: JSON.stringify(order),
      large: LARGE.includes(route),
      deliverBy,
    })
  }

  const limit = (giveUp: () => void) => relay.clock.after(patience, giveUp)
  const outcome = await inquire(relay, { userId, hostId, limit, send })
  if (typeof outcome === "string") throw noAnswer(outcome, route)
  if (!outcome.error) return outcome.output ?? DONE
  const { code, message } = outcome.error
  // A phone signs out on that code, and a host has no say in it.
  throw new Refusal(code === "unauthorized" ? "forbidden" : code, message)
}
