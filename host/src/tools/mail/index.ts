import type { RunContext } from "../../driver/driver"
import { readMailAccount } from "../../state/mail-file"
import { defineTool } from "../define-tool"
import type { GatedTool } from "../tool"
import { inputSchema } from "./input"

/** None unless the owner has given it to this agent. */
export function sendMailTool(context: RunContext): GatedTool[] {
  if (!context.hasMail) return []
  return [
    defineTool(context, {
      name: "send_mail",
      description: "Send an email from the owner's address.",
      input: inputSchema,
      async run(input, call) {
        const account = readMailAccount(context.scene.stateFolder)
        if (!account) throw new Error("No mail account is set up. The owner can run reins setup.")
        return (await import("./send")).sendMail(context, account, input, call)
      },
    }),
  ]
}
