import type { DeviceRef } from "@reins/protocol"
import type { Tables } from "../storage/tables"

/** Whoever holds a valid token. */
export interface Caller extends Pick<Tables["tokens"], "hash" | "userId" | "role" | "subjectId"> {
  /** For an owner's token. */
  device?: DeviceRef
  /** That device's last use, as far as it is stored. */
  lastUsedAt?: number | null
}
export type Role = Caller["role"]
