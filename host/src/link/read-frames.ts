import { describeIssue, framesOf, toHostSchema, type HostOrder, type ToHost } from "@reins/protocol"
import { z } from "zod"

const holdsOrders = z.object({ orders: z.array(z.unknown()) })

type ReadFrames =
  | { frames: ToHost[] }
  /** None of the message may be acted on, except a Stop, which is safe to obey in any company. */
  | { problem: string; stops: HostOrder[] }

export function readFrames(message: string): ReadFrames {
  let given: unknown[]
  try {
    given = framesOf(message)
  } catch {
    return { problem: "it is not JSON", stops: [] }
  }
  const read = given.map((frame) => toHostSchema.safeParse(frame))
  const failure = read.find(({ success }) => !success)?.error
  if (!failure) return { frames: read.map(({ data }) => data!) }
  const stops = given
    .flatMap((frame) => holdsOrders.safeParse(frame).data?.orders ?? [frame])
    .map((frame) => toHostSchema.safeParse(frame).data)
    .filter((frame) => frame?.type === "stop")
  return { problem: describeIssue(failure), stops }
}
