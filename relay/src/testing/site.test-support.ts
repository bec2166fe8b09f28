import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Clock } from "@reins/protocol"
import { SkippingClock } from "@reins/protocol/testing"
import Sqlite from "better-sqlite3"
import { onTestFinished } from "vitest"
import { Bearer, signInAt } from "../../../e2e/support/bearer"
import { createDatabase, onPostgres } from "../../../e2e/support/database"
import { ScriptedHost } from "../../../e2e/support/scripted-host"
import { startRelay, type RelayOptions, type RunningRelay } from "../start"

type Store = "sqlite" | "postgres"
const POSTGRES = process.env.TEST_DATABASE_URL
export const STORES: Store[] = POSTGRES ? ["sqlite", "postgres"] : ["sqlite"]

export const MINUTE = 60_000
export const DAY = 24 * 60 * MINUTE

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "reins-relay-"))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

export class Owner extends Bearer {
  pairHost(clock: Clock, machineId?: string): Promise<ScriptedHost> {
    return ScriptedHost.pair(this, clock, machineId)
  }

  async agent(id: string) {
    return (await this.call("GET /agents")).items.find((agent) => agent.id === id)
  }

  async rules(agentId: string) {
    return (await this.call("GET /agents/:id/rules", agentId, { limit: 1000 })).items
  }
}

/** A real relay on a database of its own, removed when the test ends. */
export class Site {
  readonly printed: string[] = []
  relay!: RunningRelay
  private displays = 0

  private constructor(readonly options: RelayOptions & { clock: SkippingClock }) {}

  static async open(
    store: Store,
    options: Partial<RelayOptions & { clock: SkippingClock }> = {},
  ): Promise<Site> {
    const database = await createDatabase(store === "postgres" ? POSTGRES : undefined)
    onTestFinished(database.drop)
    const env = { ...database.env, REINS_SIGN_IN_RATE: "100000", ...options.env }
    const dataFolder = options.dataFolder ?? scratchFolder()
    const site = new Site({ port: 0, clock: new SkippingClock(), ...options, dataFolder, env })
    site.relay = await site.startRelay()
    return site
  }

  get url(): string {
    return this.relay.localUrl
  }

  get clock(): SkippingClock {
    return this.options.clock
  }

  async startRelay(options?: Partial<RelayOptions>): Promise<RunningRelay> {
    const relay = await startRelay({
      ...this.options,
      print: (line) => this.printed.push(line),
      ...options,
    })
    onTestFinished(() => relay.close())
    return relay
  }

  async restart({ downFor = 0, ...options }: Partial<RelayOptions> & { downFor?: number } = {}) {
    await this.relay.close()
    this.clock.skip(downFor)
    this.relay = await this.startRelay({ port: this.relay.port, ...options })
  }

  lastCode(): string {
    return this.printed.at(-1)?.slice(-6) ?? ""
  }

  async signIn(email = "owner@example.com"): Promise<Owner> {
    return new Owner(this.url, await signInAt(this.url, email, () => this.lastCode()))
  }

  async pairDisplay(email?: string, name = `Hall ${++this.displays}`) {
    const tablet = await this.signIn(email)
    const { code } = await tablet.call("POST /pairing", "", { target: "display" })
    const { token, display } = await tablet.call("POST /pairing/display", "", {
      code,
      name,
    })
    return Object.assign(new Bearer(this.url, token), { id: display.id, formerToken: tablet.token })
  }

  async deleteAccount(owner: Bearer): Promise<void> {
    await owner.call("POST /me/delete-code")
    await owner.call("DELETE /me", "", { code: this.lastCode() })
  }

  /** An owner with a connected phone, and a host on which the agent `photos` is running. */
  async household(email?: string) {
    const owner = await this.signIn(email)
    const host = await owner.pairHost(this.clock, "machine-1")
    await host.hello()
    await host.report("photos")
    return { site: this, owner, host, phone: await owner.connect() }
  }

  /** Goes to the database directly, past the relay. */
  async query(statement: string): Promise<unknown[]> {
    const url = this.options.env?.DATABASE_URL
    if (url) return onPostgres(url, statement)
    const db = new Sqlite(join(this.options.dataFolder, "relay.db"))
    try {
      const prepared = db.prepare(statement)
      return prepared.reader ? prepared.all() : [prepared.run()]
    } finally {
      db.close()
    }
  }

  /** Every stored row, by table. */
  async dump(): Promise<Record<string, unknown[]>> {
    const tables = await this.query(
      this.options.env?.DATABASE_URL
        ? "select tablename as name from pg_tables where schemaname = 'public'"
        : "select name from sqlite_master where type = 'table' and name not like 'sqlite%'",
    )
    const dump: Record<string, unknown[]> = {}
    for (const { name } of tables as { name: string }[])
      dump[name] = await this.query(`select * from "${name}" order by 1`)
    return dump
  }
}

export async function household(store: Store, options?: Parameters<typeof Site.open>[1]) {
  return (await Site.open(store, options)).household()
}
