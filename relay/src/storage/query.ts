import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Compilable,
  type CompiledQuery,
} from "kysely"
import type { Tables } from "./tables"

export type Dialect = "sqlite" | "postgres"
export type Builder = Kysely<Tables>

// Kysely only writes the SQL. The drivers run it, so that statements stay prepared.
export const builders: Record<Dialect, Builder> = {
  sqlite: new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  }),
  postgres: new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  }),
}

type Values = Record<string | symbol, unknown>

class Slot {
  constructor(readonly read: (params: Values) => unknown) {}
}

/** A numeric name picks a row of a list, whose fields are slots in their turn. */
function slotsOf(pick: (params: Values) => Values): object {
  const get = (_: object, name: string | symbol) =>
    /^\d+$/.test(String(name))
      ? slotsOf((params) => pick(params)[name] as Values)
      : new Slot((params) => pick(params)[name])
  return new Proxy({}, { get })
}
const slots = slotsOf((params) => params)

type Build<Params, Row> = (db: Builder, $: Params, dialect: Dialect) => Compilable<Row>

/** Compiled once. While building, each field of `$` stands for the value given when it runs. */
export class Query<Params, Row> {
  private readonly compiled: Partial<Record<Dialect, CompiledQuery<Row>>> = {}

  constructor(private readonly build: Build<Params, Row>) {}

  bind(dialect: Dialect, params: Params): { text: string; values: unknown[] } {
    const { sql, parameters } = (this.compiled[dialect] ??= this.build(
      builders[dialect],
      slots as Params,
      dialect,
    ).compile())
    const given = params as Values
    const values = parameters.map((value) => (value instanceof Slot ? value.read(given) : value))
    return { text: sql, values }
  }
}

export const query = <Params = void, Row = unknown>(build: Build<Params, Row>) =>
  new Query<Params, Row>(build)

/** Slots for several columns at once, as `values` and `set` take them. */
export function columns<Row, Name extends keyof Row>($: Row, names: readonly Name[]) {
  return Object.fromEntries(names.map((name) => [name, $[name]])) as Pick<Row, Name>
}

/** Runs queries on one connection or pool. */
export class Sql {
  constructor(
    private readonly dialect: Dialect,
    private readonly execute: (text: string, values: unknown[]) => unknown[] | Promise<unknown[]>,
  ) {}

  async all<Params, Row>(statement: Query<Params, Row>, params: NoInfer<Params>): Promise<Row[]> {
    const { text, values } = statement.bind(this.dialect, params)
    return (await this.execute(text, values)) as Row[]
  }

  async first<Params, Row>(statement: Query<Params, Row>, params: NoInfer<Params>) {
    return (await this.all(statement, params)).at(0)
  }

  async run<Params>(statement: Query<Params, unknown>, params: NoInfer<Params>): Promise<void> {
    await this.all(statement, params)
  }

  /** For a query whose shape depends on its input. */
  once<Row>(build: (db: Builder, dialect: Dialect) => Compilable<Row>): Promise<Row[]> {
    return this.all(
      query<void, Row>((db, _, dialect) => build(db, dialect)),
      undefined,
    )
  }
}
