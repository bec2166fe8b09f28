import { readFileSync } from "node:fs"
import { displayContentSchema, LIMITS } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { showOnDisplay } from "./show"
import { defineTool } from "./define-tool"
import { absolutePath, entryAt, realLocation } from "../paths/agent-paths"
import { isFreeToRead } from "./read-file"
import type { GatedTool } from "./tool"

// Flat, because small models and some endpoints cannot handle a union.
const itemSchema = z.object({
  kind: z.enum(["note", "list", "dashboard", "photo"]),
  display: z.string().optional().describe("Its name, when there are several"),
  text: z.string().optional().describe("A note's text, or a dashboard's weather"),
  title: z.string().optional().describe("Of a list or dashboard"),
  items: z.array(z.string()).optional().describe("Of a list"),
  path: z.string().optional().describe("A photo: a JPEG or PNG in your folder"),
})

export function displayTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "show_on_display",
    description: "Show a note, list, dashboard or photo on a household display.",
    input: itemSchema,
    run(item, call) {
      const payload = payloadOf(item, context.scene)
      const content = displayContentSchema.parse({ kind: item.kind, payload })
      return showOnDisplay(context, item.display, content, call.signal)
    },
  })
}

function payloadOf(item: z.infer<typeof itemSchema>, scene: RunContext["scene"]) {
  const { text, title, items, path } = item
  switch (item.kind) {
    case "note":
      return { text }
    case "list":
      return { title: title || undefined, items }
    case "dashboard": {
      const weather = text ? [{ type: "weather", text }] : []
      return { title, widgets: [{ type: "clock" }, ...weather, { type: "agents" }] }
    }
    case "photo":
      return { base64: readPhoto(path, scene).toString("base64") }
  }
}

function readPhoto(path: string | undefined, scene: RunContext["scene"]): Buffer {
  if (!path) throw new Error("A photo needs a path")
  const named = absolutePath(path, scene)
  const real = realLocation(named)
  if (!isFreeToRead(named, real, scene)) throw new Error("Copy the photo into your folder first")
  const entry = entryAt(real)
  if (!entry?.isFile()) throw new Error(`${path} is not a file`)
  if (entry.size > LIMITS.photoBytes) throw new Error("A photo is at most 5 MB")
  return readFileSync(real)
}
