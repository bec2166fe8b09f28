import { firstFormat } from "./migrations/001-first-format"
import { builders, type Dialect, type Sql } from "./query"

/** Migration N makes format N. Add to the end; never change one that has been released. */
const MIGRATIONS = [firstFormat]

export function refuseNewerFormat(version: number): void {
  if (version <= MIGRATIONS.length) return
  throw new Error(
    `The relay's database has format ${version}, and this version of Reins reads up to ` +
      `${MIGRATIONS.length}. It was left untouched. Update Reins to open it.`,
  )
}

/** Call it inside a transaction. */
export async function migrate(sql: Sql, dialect: Dialect): Promise<void> {
  await sql.once((db) =>
    db.schema.createTable("format").ifNotExists().addColumn("version", "integer"),
  )
  const [format] = await sql.once((db) => db.selectFrom("format").select("version"))
  const version = format?.version ?? 0
  refuseNewerFormat(version)
  if (version === MIGRATIONS.length) return
  for (const migration of MIGRATIONS.slice(version)) {
    for (const statement of migration(builders[dialect], dialect)) await sql.once(() => statement)
  }
  await sql.once((db) => db.deleteFrom("format"))
  await sql.once((db) => db.insertInto("format").values({ version: MIGRATIONS.length }))
}
