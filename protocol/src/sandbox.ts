import { z } from "zod"

/**
 * `overlay`: commands are confined and their changes held back, by overlays or mirrors. `read_only`:
 * they were only confined, in the records of earlier releases on macOS. `none`: they run with all that the owner's account can do.
 */
export const sandboxModeSchema = z.enum(["overlay", "read_only", "none"])
export type SandboxMode = z.infer<typeof sandboxModeSchema>

/** What a computer's self-check found. */
export const sandboxReportSchema = z.object({
  mode: sandboxModeSchema,
  /**
   * Changes are held back in copies of the folders, for want of overlays. `elsewhere`: a command
   * finds those at another path, as on macOS.
   */
  mirror: z.enum(["in_place", "elsewhere"]).optional(),
  /** With no sandbox: why not, and the one command that mends it. */
  cause: z.string().max(1000).optional(),
  fix: z.string().max(1000).optional(),
})
export type SandboxReport = z.infer<typeof sandboxReportSchema>

/** An agent's own `/tmp`, as its tools and commands name it. */
export const SCRATCH = "/tmp"
