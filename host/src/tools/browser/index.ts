import type { RunContext } from "../../driver/driver"
import { OUTPUT_CHARS } from "../../text/bounded-text"
import { defineTool } from "../define-tool"
import type { GatedTool } from "../tool"
import { findChromium } from "./find-chromium"
import { inputSchema } from "./input"

/** None on a computer without Chromium or Chrome. */
export function browserTool(context: RunContext, pageBytes = () => OUTPUT_CHARS): GatedTool[] {
  const program = findChromium(context.variable("PATH"))
  if (!program) return []
  // Playwright is loaded with the first page.
  const load = async () => new (await import("./browsing")).Browsing(context, program, pageBytes)
  let browsing: ReturnType<typeof load> | undefined
  return [
    defineTool(context, {
      name: "browser",
      description:
        "Use a website, one step a call. A page comes as text with numbered controls. For a password, type {{secret:NAME}}. Downloads land in your folder.",
      input: inputSchema,
      takesSecrets: true,
      run: async (input, call) => (await (browsing ??= load())).run(input, call),
    }),
  ]
}
