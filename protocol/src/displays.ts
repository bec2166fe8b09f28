import { z } from "zod"
import { idSchema } from "./fields"
import { LIMITS } from "./limits"

const line = z.string().trim().min(1).max(LIMITS.listItemChars, "A line is at most 200 characters")

const widgetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("clock") }),
  z.object({ type: z.literal("weather"), text: line }),
  z.object({ type: z.literal("agents") }),
])
export type DashboardWidget = z.infer<typeof widgetSchema>

const noteSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, "Enter a note")
    .max(LIMITS.noteChars, "A note is at most 2,000 characters"),
})

const listSchema = z.object({
  title: line.optional(),
  items: z
    .array(line)
    .min(1, "Add an item")
    .max(LIMITS.listItems, "A list holds at most 100 items"),
})

const dashboardSchema = z.object({
  title: line,
  widgets: z.array(widgetSchema).min(1, "Choose a widget").max(LIMITS.dashboardWidgets),
})

const photoUploadSchema = z.object({
  /** A JPEG or PNG file. */
  base64: z.string().max(Math.ceil(LIMITS.photoBytes / 3) * 4, "A photo is at most 5 MB"),
})

export const displayContentSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("note"), payload: noteSchema }),
  z.object({ kind: z.literal("list"), payload: listSchema }),
  z.object({ kind: z.literal("dashboard"), payload: dashboardSchema }),
  z.object({ kind: z.literal("photo"), payload: photoUploadSchema }),
])
export type DisplayContent = z.infer<typeof displayContentSchema>

/** A photo's bytes are fetched apart, so that frames stay small. */
export type DisplayItem = (
  | Exclude<DisplayContent, { kind: "photo" }>
  | { kind: "photo"; payload: { width: number; height: number } }
) & {
  id: string
  displayId: string
  sentBy: "phone" | "agent"
  agentId: string | null
  createdAt: string
}

export interface Display {
  id: string
  userId: string
  name: string
  online: boolean
  currentItemId: string | null
}

export const agentItemSchema = z.object({ agentId: idSchema, content: displayContentSchema })
