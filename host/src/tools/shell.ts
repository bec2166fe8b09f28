import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { requireFolder } from "../files/missing"
import { absolutePath, pathSchema } from "../paths/agent-paths"
import { defineTool, summarySchema } from "./define-tool"
import type { GatedTool } from "./tool"

const AFRESH =
  "Run a bash command. Each call starts afresh in your folder, with no input, terminal or editor."
const SANDBOXED = "It runs in a sandbox, and /tmp is your own, for temporary files."
const MIRRORED =
  "It runs in a sandbox, on a copy of your folders, where their absolute paths are read-only: write through relative paths or ~. Temporary files go in $TMPDIR, which your other tools call /tmp."

export function shellTool(context: RunContext): GatedTool {
  const { scene } = context
  const confinement = scene.mirror === "elsewhere" ? MIRRORED : SANDBOXED
  return defineTool(context, {
    name: "shell",
    description: scene.sandbox === "overlay" ? `${AFRESH} ${confinement}` : AFRESH,
    input: z.object({
      command: z
        .string()
        .regex(/\S/, "Give a command")
        .refine((command) => !command.includes("\0"), "A command cannot hold a NUL character"),
      summary: summarySchema,
      folders: z
        .array(pathSchema.describe(""))
        .max(16)
        .optional()
        .describe("Other folders that it must work in, besides yours"),
      unconfined: z
        .boolean()
        .optional()
        .describe("Only for what the sandbox prevents, such as a job that outlives the command"),
    }),
    run({ command, summary, folders = [], unconfined }, call) {
      requireFolder(scene.folder)
      const reach = {
        ...(folders.length > 0 && { folders: folders.map((path) => absolutePath(path, scene)) }),
        ...(unconfined && { unconfined }),
      }
      const action = commandAction(command, summary || `Run ${command}`)
      return call.act({ ...action, ...(scene.sandbox && reach) }, { kind: "command" })
    },
  })
}

export function commandAction(command: string, summary: string) {
  const preview = { kind: "command", body: command } as const
  return { actionType: "shell_command", target: command, summary, preview } as const
}
