import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Compilable,
  type CompiledQuery,
  type Expression,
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

/** A value, or what stands for one in a query that is compiled before its values are known. */
export type Operand<Value> = Value | Expression<Value>

/** Gives the SQL placeholder for one of the values that a query is run with, never the value. */
export interface Params<Values> {
  <Name extends keyof Values>(name: Name): Expression<Values[Name]>
  <Value>(read: (values: Values) => Value): Expression<Value>
}

class Placeholder<Values> {
  constructor(readonly read: (values: Values) => unknown) {}
}

function placeholder<Values>(source: keyof Values | ((values: Values) => unknown)) {
  const read = typeof source === "function" ? source : (values: Values) => values[source]
  return sql.val(new Placeholder(read))
}

type Build<Values, Row> = (db: Builder, param: Params<Values>, dialect: Dialect) => Compilable<Row>

/** Compiled once, and run with any values. */
export class Query<Values, Row> {
  private readonly compiled: Partial<Record<Dialect, CompiledQuery<Row>>> = {}

  constructor(private readonly build: Build<Values, Row>) {}

  bind(dialect: Dialect, given: Values): { text: string; values: unknown[] } {
    const compiled = (this.compiled[dialect] ??= this.build(
      builders[dialect],
      placeholder<Values> as Params<Values>,
      dialect,
    ).compile())
    const values = compiled.parameters.map((value) =>
      value instanceof Placeholder ? value.read(given) : value,
    )
    return { text: compiled.sql, values }
  }
}

export const query = <Values = void, Row = unknown>(build: Build<Values, Row>) =>
  new Query<Values, Row>(build)

/** Placeholders for several columns at once, as `values` and `set` take them. */
export function columns<Row, Name extends keyof Row>(param: Params<Row>, names: readonly Name[]) {
  return Object.fromEntries(names.map((name) => [name, param(name)])) as {
    [Column in Name]: Expression<Row[Column]>
  }
}

/** Runs queries on one connection or pool. */
export class Sql {
  constructor(
    private readonly dialect: Dialect,
    private readonly execute: (text: string, values: unknown[]) => unknown[] | Promise<unknown[]>,
  ) {}

  async all<Values, Row>(statement: Query<Values, Row>, given: NoInfer<Values>): Promise<Row[]> {
    const { text, values } = statement.bind(this.dialect, given)
    return (await this.execute(text, values)) as Row[]
  }

  async first<Values, Row>(statement: Query<Values, Row>, given: NoInfer<Values>) {
    return (await this.all(statement, given)).at(0)
  }

  async run<Values>(statement: Query<Values, unknown>, given: NoInfer<Values>): Promise<void> {
    await this.all(statement, given)
  }

  /** For a query whose shape depends on its input. */
  once<Row>(build: (db: Builder, dialect: Dialect) => Compilable<Row>): Promise<Row[]> {
    return this.all(
      query<void, Row>((db, _, dialect) => build(db, dialect)),
      undefined,
    )
  }
}
