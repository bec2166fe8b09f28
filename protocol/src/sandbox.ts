import { z } from "zod"

/**
 * `overlay`: commands are confined and their changes held back. `read_only`: they are confined, and
 * a trial may only look (macOS). `none`: they run with all that the owner's account can do.
 */
export const sandboxModeSchema = z.enum(["overlay", "read_only", "none"])
export type SandboxMode = z.infer<typeof sandboxModeSchema>

/** What a computer's self-check found. */
export const sandboxReportSchema = z.object({
  mode: sandboxModeSchema,
  /** With no sandbox: why not, and the one command that mends it. */
  cause: z.string().max(1000).optional(),
  fix: z.string().max(1000).optional(),
})
export type SandboxReport = z.infer<typeof sandboxReportSchema>

/** An agent's own `/tmp`, as its tools and commands name it. */
export const SCRATCH = "/tmp"
