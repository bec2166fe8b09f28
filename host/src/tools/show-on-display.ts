import { displayContentSchema } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../agents/driver"
import { showOnDisplay } from "../displays/show"
import { defineTool } from "./define-tool"
import type { GatedTool } from "./tool"

export function displayTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "show_on_display",
    description: "Show a note, list, dashboard or photo on a household display.",
    input: z.object({ kind: z.string(), display: z.string().optional() }).loose(),
    run: ({ kind, display, ...payload }, call) =>
      showOnDisplay(context, display, displayContentSchema.parse({ kind, payload }), call.signal),
  })
}
