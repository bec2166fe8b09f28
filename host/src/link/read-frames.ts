import {
  describeIssue,
  framesOf,
  PROTOCOL_VERSION,
  protocolOf,
  toHostSchema,
  type HostOrder,
  type ToHost,
} from "@reins/protocol"
import { z } from "zod"

const welcomeSchema = z.object({ type: z.literal("welcome"), orders: z.array(z.unknown()) })

type ReadFrames =
  | { frames: ToHost[] }
  /** None of the message may be acted on, except a Stop, which is safe to obey in any company. */
  | ({ stops: HostOrder[] } & ({ problem: string } | { otherProtocol: number }))

export function readFrames(message: string): ReadFrames {
  let given: unknown[]
  try {
    given = framesOf(message)
  } catch {
    return { problem: "it is not JSON", stops: [] }
  }
  const welcome = given.find((frame) => (frame as ToHost | null)?.type === "welcome")
  const protocol = welcome ? protocolOf(welcome) : PROTOCOL_VERSION
  if (protocol !== PROTOCOL_VERSION) return { otherProtocol: protocol, stops: stopsIn(given) }
  const read = given.map((frame) => toHostSchema.safeParse(frame))
  const failure = read.find(({ success }) => !success)?.error
  if (!failure) return { frames: read.map(({ data }) => data!) }
  return { problem: describeIssue(failure), stops: stopsIn(given) }
}

const stopsIn = (frames: unknown[]) =>
  frames
    .flatMap((frame) => welcomeSchema.safeParse(frame).data?.orders ?? [frame])
    .map((frame) => toHostSchema.safeParse(frame).data)
    .filter((frame) => frame?.type === "stop")
