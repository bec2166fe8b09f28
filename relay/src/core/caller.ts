import type { DeviceAccess, DeviceRef } from "@reins/protocol"
import type { Tables } from "../storage/tables"

/** Whoever holds a valid token. */
export interface Caller extends Pick<Tables["tokens"], "hash" | "userId" | "role" | "subjectId"> {
  /** For a device's token, whose role is `owner`. */
  device?: DeviceRef
  /** Set when that device is limited. */
  access?: DeviceAccess
  /** That device's last use, as far as it is stored. */
  lastUsedAt?: number | null
}
export type Role = Caller["role"]

/** Its device, as that is named on what it decides and sends. */
export const signatureOf = ({ device, access }: Caller): DeviceRef | undefined =>
  device && access ? { ...device, limited: true } : device
