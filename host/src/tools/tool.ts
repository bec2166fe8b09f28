export interface ToolResult {
  /** For the model. It says why when the call did not run. */
  text: string
  outcome: "done" | "failed" | "denied" | "returned"
  /** The turn ends here and waits for an instruction. */
  pause?: boolean
  /** The owner's note on a denial. `text` holds it too. */
  note?: string
}

/** A tool that passes the gate by itself and writes its own steps. */
export interface GatedTool {
  name: string
  description: string
  /** JSON Schema. */
  inputSchema: Record<string, unknown>
  /** Checks `input`, and never rejects. Aborting `signal` ends whatever it started. */
  run(input: unknown, signal: AbortSignal): Promise<ToolResult>
}
