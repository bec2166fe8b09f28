import { existsSync } from "node:fs"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { describeIssue, emailSchema, type Device } from "@reins/protocol"
import { deviceOf } from "../devices/records"
import { findUser } from "../identity/users"
import { createPairingCode } from "../pairing/codes"
import { readSettings } from "../settings"
import type { Database } from "../storage/database"
import { DATABASE_FILE } from "../storage/files"
import type { Sql } from "../storage/query"
import { openSqliteBeside } from "../storage/sqlite"

/** A running relay looks every 2 seconds for devices that were signed out from here. */
const RELAY_WAIT_MS = 3000

export type AccountDevice = Device & { email: string }

function checked(email: string): string {
  const result = emailSchema.safeParse(email)
  if (!result.success) throw new Error(`${email}: ${describeIssue(result.error)}`)
  return result.data
}

/** What whoever runs the relay can do at its computer, whether or not it is running. */
export class Keeper {
  private constructor(private readonly db: Database) {}

  static async open(dataFolder: string, env: NodeJS.ProcessEnv = process.env): Promise<Keeper> {
    const { DATABASE_URL } = readSettings(env)
    const nobody = { deliver() {}, dropAll() {} }
    if (DATABASE_URL) {
      const { openPostgres } = await import("../storage/postgres")
      return new Keeper(await openPostgres(DATABASE_URL, nobody))
    }
    if (!existsSync(join(dataFolder, DATABASE_FILE))) {
      throw new Error(
        `There is no relay database in ${dataFolder}. Run this on the relay's computer.`,
      )
    }
    return new Keeper(openSqliteBeside(dataFolder, nobody))
  }

  /** Of every account. */
  async devices(): Promise<AccountDevice[]> {
    const rows = await this.db.reader.once((db) =>
      db
        .selectFrom("devices")
        .innerJoin("users", "users.id", "devices.userId")
        .selectAll("devices")
        .select("users.email")
        .where("signedOutAt", "is", null)
        .orderBy("users.email")
        .orderBy("devices.name"),
    )
    return rows.map((row) => ({ ...deviceOf(row), email: row.email }))
  }

  /** Their tokens are void at once. Resolves when a running relay has closed their sockets. */
  async signOut(ids: string[]): Promise<void> {
    if (ids.length === 0) return
    await this.write((sql) =>
      sql.once((db) =>
        db.updateTable("devices").set({ signedOutAt: Date.now() }).where("id", "in", ids),
      ),
    )
    const left = () =>
      this.db.reader.once((db) => db.selectFrom("devices").select("id").where("id", "in", ids))
    const until = Date.now() + RELAY_WAIT_MS
    while (Date.now() < until && (await left()).length > 0) await sleep(50)
  }

  /** A code for Join from another device. It needs neither a phone nor the mailbox. */
  async deviceCode(email: string): Promise<{ code: string; expiresAt: string }> {
    const user = await findUser(this.db.reader, checked(email))
    if (!user) throw new Error(`This relay has no account for ${email}`)
    return this.write((sql) =>
      createPairingCode({ sql, userId: user.id, now: Date.now() }, "device"),
    )
  }

  /** The addresses that have an account, and those that may make one. */
  async addresses(): Promise<{ accounts: string[]; invited: string[] }> {
    const emailsIn = async (table: "users" | "invitations") => {
      const rows = await this.db.reader.once((db) =>
        db.selectFrom(table).select("email").orderBy("email"),
      )
      return rows.map(({ email }) => email)
    }
    return { accounts: await emailsIn("users"), invited: await emailsIn("invitations") }
  }

  async invite(address: string): Promise<void> {
    const email = checked(address)
    await this.write((sql) =>
      sql.once((db) =>
        db
          .insertInto("invitations")
          .values({ email })
          .onConflict((conflict) => conflict.doNothing()),
      ),
    )
  }

  /** An account that the address has made stays. False if it was not invited. */
  async uninvite(address: string): Promise<boolean> {
    const email = checked(address)
    const removed = await this.write((sql) =>
      sql.once((db) => db.deleteFrom("invitations").where("email", "=", email).returning("email")),
    )
    return removed.length > 0
  }

  /** For a copy that `reins backup` did not make. The relay's next start treats it as restored. */
  async markRestored(): Promise<void> {
    await this.write((sql) => sql.once((db) => db.insertInto("backups").values({ madeAt: 0 })))
  }

  close(): Promise<void> {
    return this.db.close()
  }

  private async write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    let result!: Result
    await this.db.transact("keeper", async (sql) => void (result = await work(sql)))
    return result
  }
}
