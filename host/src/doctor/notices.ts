import type { NoticeReach } from "@reins/protocol"
import { callRelay } from "../link/call-relay"
import { earlierPairing } from "../pairing/join"
import type { Finding } from "./finding"

/** Whether a closed app can be reached. Nothing where the relay's own check has the cause. */
export async function noticeFinding(home: string): Promise<Finding[]> {
  const pairing = earlierPairing(home)
  const reach = pairing && (await callRelay(pairing, "GET /host/notifications").catch(() => null))
  return reach ? [{ check: "notifications", ok: true, ...describeReach(reach) }] : []
}

export function describeReach({ isPro, devices, address }: NoticeReach) {
  const cannot = (why: string) => ({
    warning: true,
    message: `A closed app is told nothing: ${why}`,
  })
  if (!isPro) return cannot("that takes Pro. Requests wait for 10 minutes, then count as denied.")
  const ways = [...devices, ...(address ? [{ ...address, name: "REINS_PUSH_URL" }] : [])]
  const on = ways.filter((way) => way.on)
  if (on.length === 0) return cannot("turn on notifications in the app's Settings.")
  const reached = on.filter(({ lastFailure }) => !lastFailure).map(({ name }) => name)
  const failures = on.flatMap(({ name, lastFailure }) =>
    lastFailure
      ? `The last notice to ${name} failed at ${lastFailure.at}: ${lastFailure.cause}`
      : [],
  )
  const working = reached.length > 0 ? [`A closed app is reached on ${reached.join(", ")}.`] : []
  return { warning: failures.length > 0, message: [...working, ...failures].join(" ") }
}
