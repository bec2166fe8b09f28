import { z } from "zod"

/** Checked once, on connecting. Parts that speak different versions do not work together. */
export const PROTOCOL_VERSION = 3

const versioned = z.object({ protocol: z.int32().nonnegative() })

/** Of a `hello`, `welcome` or `snapshot` of any release. One that names none speaks version 1. */
export const protocolOf = (frame: unknown) => versioned.safeParse(frame).data?.protocol ?? 1

export const updateNeeded = ({ computer, relay }: { computer: number; relay: number }) =>
  computer < relay
    ? "The relay runs a newer Reins. Update Reins on this computer"
    : "The relay runs an older Reins. Update the relay"
