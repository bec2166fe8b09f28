import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { defineTool, done } from "./define-tool"
import type { GatedTool } from "./tool"

/** It touches nothing of the owner's, so it needs no permission and is no action of the task. */
export function keepNoteTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "keep_note",
    takesSecrets: true,
    description: "Remember a preference or a fact for your later tasks. It changes no file.",
    input: z.object({
      note: z.string().trim().regex(/\S/, "Give a note"),
      replace: z.string().trim().optional().describe("An earlier note that no longer holds"),
    }),
    async run({ note, replace }) {
      const earlier = context.task.notes().split("\n")
      const kept = earlier.filter(
        (line) => line && line !== note && !(replace && line.includes(replace)),
      )
      context.task.saveNotes([...kept, note].join("\n"))
      context.step({ kind: "output", text: `Noted for later tasks: ${note}` })
      return done("Noted.")
    },
  })
}
