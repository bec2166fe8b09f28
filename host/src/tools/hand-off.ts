import { readFileSync } from "node:fs"
import { basename } from "node:path"
import { HAND_OFF_TO, LIMITS, instructionTextSchema } from "@reins/protocol"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { absolutePath, entryAt, realLocation } from "../paths/agent-paths"
import { causeOf } from "../text/cause"
import { defineTool, done, failed } from "./define-tool"
import { isFreeToRead } from "./read-file"
import type { GatedTool } from "./tool"

const MOST_FILES = 10

/** Read before the request is made, so that what is sent is what was shown. */
function readOwn(path: string, scene: RunContext["scene"]) {
  const named = absolutePath(path, scene)
  const real = realLocation(named)
  if (!isFreeToRead(named, real, scene)) throw new Error(`Copy ${path} into your folder first`)
  const entry = entryAt(real)
  if (!entry?.isFile()) throw new Error(`${path} is not a file`)
  if (entry.size > LIMITS.attachmentBytes) throw new Error(`${path} is over 25 MB`)
  return { name: basename(named), real, content: readFileSync(real) }
}

export function handOffTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "hand_off",
    takesSecrets: true,
    description:
      "Send a message, and files, to another agent on this computer. It does not answer you.",
    input: z.object({
      agent: z.string().describe("Its name"),
      message: instructionTextSchema,
      files: z
        .array(z.string())
        .max(MOST_FILES)
        .optional()
        .describe("In your folder. It gets copies."),
    }),
    run({ agent, message, files: paths = [] }, call) {
      const to = context.handOffs.find(agent)
      const files = paths.map((path) => readOwn(path, context.scene))
      // A comma would make two recipients of one name.
      const target = HAND_OFF_TO + to.name.replace(/[%,;]/g, encodeURIComponent)
      const listed = files.map(({ real, content }) => `File: ${real} (${content.length} bytes)`)
      const body = [`To ${target}`, ...listed, "", message].join("\n")
      return call.gated(
        {
          actionType: "message_send",
          target,
          summary: "",
          preview: { kind: "text", body },
          askAnyway: to.askAnyway,
        },
        async () => {
          try {
            context.handOffs.send(to, message, files)
          } catch (error) {
            return failed(`Not handed over: ${causeOf(error)}`)
          }
          return done(`Handed to ${to.name}, which takes it up once it is free.`)
        },
      )
    },
  })
}
