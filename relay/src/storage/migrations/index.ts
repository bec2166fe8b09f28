import { builders, type Dialect } from "../query"
import { firstFormat } from "./001-first-format"
import { secondProtocol } from "./002-second-protocol"
import { devices } from "./003-devices"
import { instructions } from "./004-instructions"
import { limitedDevices } from "./005-limited-devices"
import { conversions } from "./006-conversions"
import { reach } from "./007-reach"
import { endings } from "./008-endings"
import { undos } from "./009-undos"

/** Migration N makes format N. Add to the end; never change one that has been released. */
const MIGRATIONS = [
  firstFormat,
  secondProtocol,
  devices,
  instructions,
  limitedDevices,
  conversions,
  reach,
  endings,
  undos,
]

/** Each gives one migration as SQL text, so its statements can have no bound values. */
export const migrationsFor = (dialect: Dialect) =>
  MIGRATIONS.map(
    (migration) => () =>
      migration(builders[dialect], dialect)
        .map((statement) => statement.compile().sql)
        .join(";\n"),
  )

export const CREATE_FORMAT_TABLE = "create table if not exists format (version integer)"
export const READ_FORMAT = "select version from format"
export const writeFormat = (version: number) =>
  `${CREATE_FORMAT_TABLE}; delete from format; insert into format values (${version})`
