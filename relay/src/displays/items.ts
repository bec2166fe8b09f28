import { randomUUID } from "node:crypto"
import { isoTime, Refusal, type DisplayContent, type DisplayItem } from "@reins/protocol"
import { checkPhoto } from "@reins/protocol/photos"
import type { Transaction } from "../core/transaction"
import { notFound } from "../refusals"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"
import { requireDisplay, saveDisplay, type DisplayRow } from "./records"

type Shown = { displayId: string }

const bodyOn = query((db, param: Params<Shown>) =>
  db.selectFrom("displayItems").select("body").where("displayId", "=", param("displayId")),
)
const photoOn = query((db, param: Params<Shown>) =>
  db.selectFrom("displayItems").selectAll().where("displayId", "=", param("displayId")),
)
const remove = query((db, param: Params<Shown>) =>
  db.deleteFrom("displayItems").where("displayId", "=", param("displayId")),
)
const insert = query((db, param: Params<Tables["displayItems"]>) =>
  db.insertInto("displayItems").values(columns(param, ["displayId", "body", "photo"])),
)

const itemOf = ({ body }: { body: string }) => JSON.parse(body) as DisplayItem

export const showsAgents = (item: DisplayItem | null) =>
  item?.kind === "dashboard" && item.payload.widgets.some(({ type }) => type === "agents")

export async function readItem(sql: Sql, displayId: string): Promise<DisplayItem | null> {
  const row = await sql.first(bodyOn, { displayId })
  return row ? itemOf(row) : null
}

export async function readPhoto(sql: Sql, displayId: string) {
  const row = await sql.first(photoOn, { displayId })
  if (!row?.photo) throw notFound("photo")
  return { itemId: itemOf(row).id, dataUri: row.photo }
}

async function setItem(
  tx: Transaction,
  display: DisplayRow,
  item: DisplayItem | null,
  photo: string | null = null,
) {
  const displayId = display.id
  await tx.sql.run(remove, { displayId })
  if (item) await tx.sql.run(insert, { displayId, body: JSON.stringify(item), photo })
  await saveDisplay(tx, { ...display, currentItemId: item?.id ?? null })
  const frame = JSON.stringify({ type: "display.item", displayId, item })
  tx.emit({ type: "owners", frame })
  tx.emit({ type: "display", displayId, frame, showsAgents: showsAgents(item) })
}

function splitPhoto(content: DisplayContent) {
  if (content.kind !== "photo") return { shown: content, photo: null }
  const bytes = Buffer.from(content.payload.base64, "base64")
  const { mime, ...payload } = checkPhoto(bytes)
  const dataUri = `data:${mime};base64,${bytes.toString("base64")}`
  return { shown: { kind: content.kind, payload }, photo: dataUri }
}

export async function showItem(
  tx: Transaction,
  displayId: string,
  content: DisplayContent,
  { replace, agentId = null }: { replace: boolean; agentId?: string | null },
): Promise<DisplayItem> {
  const display = await requireDisplay(tx.sql, tx.userId, displayId)
  if (display.currentItemId && !replace) {
    throw new Refusal("display_occupied", `${display.name} is already showing something`)
  }
  const { shown, photo } = splitPhoto(content)
  const sentBy = agentId ? "agent" : "phone"
  const item: DisplayItem = {
    id: randomUUID(),
    displayId,
    ...shown,
    sentBy,
    agentId,
    createdAt: isoTime(tx.now),
  }
  await setItem(tx, display, item, photo)
  return item
}

export async function clearItem(tx: Transaction, displayId: string): Promise<void> {
  await setItem(tx, await requireDisplay(tx.sql, tx.userId, displayId), null)
}
