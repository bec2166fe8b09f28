import type { RunContext } from "../driver/driver"
import { askOwnerTool } from "./ask-owner"
import { browserTool } from "./browser"
import { deleteFileTool } from "./delete-file"
import { fetchTool } from "./fetch"
import { forModels } from "./for-models"
import { keepNoteTool } from "./keep-note"
import { sendMailTool } from "./mail"
import { handOffTool } from "./hand-off"
import { readFileTool } from "./read-file"
import { shellTool } from "./shell"
import { displayTool } from "./show-on-display"
import type { GatedTool } from "./tool"
import { writeFileTool } from "./write-file"

/** The built-in agent's tools, which are also lent to outside agents. */
export function builtInTools(context: RunContext, pageBytes?: () => number): GatedTool[] {
  return [
    shellTool(context),
    readFileTool(context, pageBytes),
    writeFileTool(context),
    deleteFileTool(context),
    fetchTool(context),
    ...browserTool(context, pageBytes),
    ...sendMailTool(context),
    displayTool(context),
    handOffTool(context),
    askOwnerTool(context),
    keepNoteTool(context),
  ].map(forModels)
}
