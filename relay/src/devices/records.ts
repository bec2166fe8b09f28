import { randomUUID } from "node:crypto"
import {
  cutText,
  LIMITS,
  nameKey,
  Refusal,
  UNNAMED_DEVICE,
  type Device,
  type DeviceAccess,
  type devicePatchSchema,
  type NoticeSwitches,
  type PushFailure,
} from "@reins/protocol"
import type { z } from "zod"
import { accessOf } from "../core/access"
import type { Transaction } from "../core/transaction"
import { issueToken, revokeTokens } from "../identity/tokens"
import { notFound } from "../refusals"
import { isoOrNull } from "../storage/columns"
import type { RevokeReason } from "../storage/events"
import { query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

type DeviceRow = Tables["devices"]

const ALL_ON: NoticeSwitches = { requests: true, questions: true, failures: true, finished: true }

const ofAccount = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("devices")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("signedOutAt", "is", null)
    .orderBy("name"),
)

export const listDevices = (sql: Sql, userId: string) => sql.all(ofAccount, { userId })

export const switchesOf = ({ notify }: DeviceRow) => JSON.parse(notify) as NoticeSwitches
export const failureOf = ({ pushFailure }: { pushFailure: string | null }) =>
  JSON.parse(pushFailure ?? "null") as PushFailure | null

export function deviceOf(row: DeviceRow, askerId?: string): Device {
  return {
    id: row.id,
    name: row.name,
    createdAt: isoOrNull(row.createdAt),
    lastUsedAt: isoOrNull(row.lastUsedAt),
    current: row.id === askerId,
    access: accessOf(row) ?? null,
    notify: switchesOf(row),
    subscribed: row.subscription !== null,
    lastFailure: failureOf(row),
  }
}

export async function requireDevice(sql: Sql, userId: string, id: string): Promise<DeviceRow> {
  const row = (await listDevices(sql, userId)).find((device) => device.id === id)
  if (!row) throw notFound("device")
  return row
}

export async function saveDevice(tx: Transaction, row: DeviceRow, fields: Partial<DeviceRow>) {
  const names = Object.keys(fields) as (keyof DeviceRow)[]
  if (names.some((name) => fields[name] !== row[name])) {
    await tx.sql.once((db) => db.updateTable("devices").set(fields).where("id", "=", row.id))
    tx.toOwners({ type: "devices.changed" })
  }
  return deviceOf({ ...row, ...fields }, tx.device?.id)
}

/** Two phones of one make arrive with one name, so the second is numbered. */
function freeName(wanted: string, others: DeviceRow[]): string {
  const taken = new Set(others.map(({ name }) => nameKey(name)))
  let name = wanted
  for (let n = 2; taken.has(nameKey(name)); n++) {
    name = `${cutText(wanted, LIMITS.nameChars - ` ${n}`.length)} ${n}`
  }
  return name
}

export async function addDevice(
  tx: Transaction,
  wantedName = UNNAMED_DEVICE,
  access?: string | null,
) {
  const { sql, userId, now } = tx
  const device = { id: randomUUID(), name: freeName(wantedName, await listDevices(sql, userId)) }
  const row = { ...device, userId, createdAt: now, lastUsedAt: now, notify: JSON.stringify(ALL_ON) }
  await sql.once((db) => db.insertInto("devices").values({ ...row, access }))
  tx.toOwners({ type: "devices.changed", joined: device })
  return { device, token: await issueToken(sql, { userId, role: "owner", subjectId: device.id }) }
}

async function nameFor(tx: Transaction, row: DeviceRow, wanted: string): Promise<string> {
  const others = (await listDevices(tx.sql, tx.userId)).filter(({ id }) => id !== row.id)
  const name = freeName(wanted, others)
  const namesItself = row.id === tx.device?.id && row.name.startsWith(UNNAMED_DEVICE)
  if (name === wanted || namesItself) return name
  throw new Refusal("name_taken", `Another device is called ${wanted}`)
}

/** As it is stored. Every agent named must be one of the account's. */
export async function storedAccess(tx: Transaction, access?: DeviceAccess | null) {
  if (!access) return null
  for (const id of access.agentIds) if (!(await tx.agents.find(id))) throw notFound("agent")
  return JSON.stringify(access)
}

async function changeAccess(tx: Transaction, row: DeviceRow, wanted: DeviceAccess | null) {
  const access = await storedAccess(tx, wanted)
  if (access === row.access) return access
  // So that an account always keeps an owner's device.
  if (row.id === tx.device?.id) throw new Refusal("bad_input", "Limit this device from another one")
  await tx.sql.once((db) => db.deleteFrom("pairingCodes").where("deviceId", "=", row.id))
  tx.emit({ type: "device.access", deviceId: row.id, access: wanted ?? undefined })
  return access
}

export async function changeDevice(
  tx: Transaction,
  id: string,
  patch: z.output<typeof devicePatchSchema>,
): Promise<Device> {
  const row = await requireDevice(tx.sql, tx.userId, id)
  const name = patch.name === undefined ? row.name : await nameFor(tx, row, patch.name)
  if (name !== row.name) tx.emit({ type: "device.renamed", device: { id, name } })
  const notify = JSON.stringify({ ...switchesOf(row), ...patch.notify })
  const access = patch.access === undefined ? row.access : await changeAccess(tx, row, patch.access)
  return saveDevice(tx, row, { name, notify, access })
}

/** Its sockets close, and its subscription, notices and pairing codes go with its row. */
export async function signOutDevice(
  tx: Transaction,
  id: string,
  reason?: RevokeReason,
): Promise<void> {
  await revokeTokens(tx, "subjectId", id, reason)
  await tx.sql.once((db) => db.deleteFrom("devices").where("id", "=", id))
  tx.toOwners({ type: "devices.changed" })
}
