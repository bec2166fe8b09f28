import { isoTime } from "@reins/protocol"

// Times are milliseconds. Free text is stored as JSON, whose escapes let both databases hold NUL
// and lone surrogates. Ids made by a host or phone are unique only within their account.

export type Flag = 0 | 1
export const flag = (on: boolean): Flag => (on ? 1 : 0)

/** The socket that makes a host or display online, and the relay that holds it. */
export interface Presence {
  link: string | null
  relayId: string | null
}

export const isoOrNull = (time: number | null) => (time === null ? null : isoTime(time))
