import type { Query } from "../storage/query"
import type { Transaction } from "./transaction"

/** A kind of record that falls due. Deadlines live in the database, so a restart loses none. */
export interface Deadline {
  earliest: Query<void, { userId: string; at: number | null }>
  /** Settles all of the account's records that are due. */
  settle(tx: Transaction): Promise<void>
}
