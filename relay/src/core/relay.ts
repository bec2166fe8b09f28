import type { Caller } from "./caller"
import { Transaction, type Services } from "./transaction"

/** What every subject's code is given. */
export interface Relay extends Services {
  /** All of `work` is stored and announced, or, if it throws, none. */
  write<Result>(
    userId: string,
    work: (tx: Transaction) => Promise<Result>,
    device?: Caller["device"],
  ): Promise<Result>
}

export function createRelay(services: Services): Relay {
  return {
    ...services,
    async write<Result>(
      userId: string,
      work: (tx: Transaction) => Promise<Result>,
      device?: Caller["device"],
    ) {
      let result!: Result
      await services.db.transact(userId, async (sql) => {
        const tx = new Transaction(services, sql, userId, device)
        result = await work(tx)
        return tx.finish()
      })
      return result
    },
  }
}
