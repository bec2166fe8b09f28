export interface ToolResult {
  /** For the model. It says why when the call did not run. */
  text: string
  outcome: "done" | "failed" | "denied" | "returned"
  /** JPEGs, as data URIs, for a model that takes pictures. */
  pictures?: string[]
  /** The model gets it whole or not at all, since reading on from a cut page would skip text. */
  isPage?: boolean
  /** The turn ends here and waits for an instruction. */
  pause?: boolean
  /** The agent has asked the owner this, so its turn ends here. */
  question?: string
}

/** A tool that passes the gate by itself and writes its own steps. */
export interface GatedTool {
  name: string
  description: string
  /** JSON Schema. */
  inputSchema: Record<string, unknown>
  /** Adjacent calls of it in one answer start at the same time, so that they make one request. */
  together?: boolean
  /** Checks `input`, and never rejects. Aborting `signal` ends whatever it started. */
  run(input: unknown, signal: AbortSignal): Promise<ToolResult>
}
