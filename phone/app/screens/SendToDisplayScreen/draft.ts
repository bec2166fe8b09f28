import {
  displayContentSchema,
  type DashboardWidget,
  type DisplayContent,
  type DisplayItem,
} from "@reins/protocol"
import { t } from "@/i18n"
import type { Photo, PhotoSource } from "@/services/photos"

/** Holds every kind's fields, so that changing kind loses nothing. */
export interface ItemDraft {
  kind: DisplayContent["kind"]
  note: string
  listTitle: string
  items: string
  photo: Photo | null
  /** Where the next photo is being chosen from, until it has been resized. */
  picking: PhotoSource | null
  title: string
  clock: boolean
  agents: boolean
  weather: string
}

const BLANK_FIELDS = {
  note: { note: "" },
  list: { listTitle: "", items: "" },
  photo: { photo: null },
  dashboard: { title: "", clock: true, agents: true, weather: "" },
} satisfies Record<ItemDraft["kind"], Partial<ItemDraft>>

export const BLANK_DRAFT: ItemDraft = {
  kind: "note",
  picking: null,
  ...BLANK_FIELDS.note,
  ...BLANK_FIELDS.list,
  ...BLANK_FIELDS.photo,
  ...BLANK_FIELDS.dashboard,
}

export const holdsWork = ({ note, listTitle, items, title, weather, photo }: ItemDraft) =>
  photo !== null || (note + listTitle + items + title + weather).trim() !== ""

/** The form once `sent` has arrived. What the owner has typed meanwhile is kept. */
export function afterSending(sent: ItemDraft, now: ItemDraft): ItemDraft {
  const blank = BLANK_FIELDS[sent.kind]
  const untouched = (Object.keys(blank) as (keyof ItemDraft)[]).every((key) => {
    return key === "photo" ? now.photo?.uri === sent.photo?.uri : now[key] === sent[key]
  })
  return untouched ? { ...now, ...blank } : now
}

/** The fields that would send this item again. */
export function fieldsOf(item: Exclude<DisplayItem, { kind: "photo" }>): Partial<ItemDraft> {
  const { kind, payload } = item
  if (kind === "note") return { kind, note: payload.text }
  if (kind === "list")
    return { kind, listTitle: payload.title ?? "", items: payload.items.join("\n") }
  const { title, widgets } = payload
  const has = (type: DashboardWidget["type"]) => widgets.some((widget) => widget.type === type)
  const weather = widgets.find((widget) => widget.type === "weather")?.text ?? ""
  return { kind, title, weather, clock: has("clock"), agents: has("agents") }
}

export const itemsOf = (text: string) => text.split(/[\r\n]/).filter((line) => line.trim())

function widgetsOf({ clock, weather, agents }: ItemDraft): DashboardWidget[] {
  const widgets: DashboardWidget[] = []
  if (clock) widgets.push({ type: "clock" })
  if (weather.trim()) widgets.push({ type: "weather", text: weather })
  if (agents) widgets.push({ type: "agents" })
  return widgets
}

function payloadOf(draft: ItemDraft) {
  switch (draft.kind) {
    case "note":
      return { text: draft.note }
    case "list":
      return { title: draft.listTitle.trim() || undefined, items: itemsOf(draft.items) }
    case "photo":
      return { base64: draft.photo?.base64 }
    case "dashboard":
      return { title: draft.title, widgets: widgetsOf(draft) }
  }
}

function fieldOf(kind: ItemDraft["kind"], key: PropertyKey | undefined): keyof ItemDraft {
  if (kind === "list") return key === "title" ? "listTitle" : "items"
  if (kind === "dashboard") return key === "title" ? "title" : "weather"
  return kind
}

type Checked = { content: DisplayContent } | { field: keyof ItemDraft; message: string }

/** Checks the draft with the schema that the relay uses, and says which field is at fault. */
export function checkDraft(draft: ItemDraft): Checked {
  const { kind } = draft
  if (kind === "photo" && !draft.photo) {
    return { field: "photo", message: t("displays.send.photoMissing") }
  }
  if (kind === "dashboard" && !draft.title.trim()) {
    return { field: "title", message: t("displays.send.titleMissing") }
  }
  const parsed = displayContentSchema.safeParse({ kind, payload: payloadOf(draft) })
  if (parsed.success) return { content: parsed.data }
  const [issue] = parsed.error.issues
  return { field: fieldOf(kind, issue?.path[1]), message: issue?.message ?? "" }
}
