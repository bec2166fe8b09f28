import type { ClientContext } from "@agentclientprotocol/sdk"
import type { ToolAddress } from "../tool-server"

/** What a preset has to work with before its program starts. */
export interface LaunchInput {
  /** The owner's home folder. Read, never changed. */
  ownerHome: string
  /** The daemon's environment. */
  env: NodeJS.ProcessEnv
  /** Holds the program's settings and conversations, in place of the owner's own. */
  home: string
  /** Where the program runs. It is not the agent's folder, so no project config is ever loaded. */
  workspace: string
  model: string | undefined
  tools: ToolAddress
  /** Runs the program with other arguments, and returns what it prints. */
  query(args: string[], env: Record<string, string>): Promise<string>
}

export interface Launch {
  args: string[]
  env: Record<string, string>
  /** Added to each new or resumed session. */
  sessionMeta?: Record<string, unknown>
  onSession?(agent: ClientContext, sessionId: string): Promise<unknown>
}

export interface AgentNotification {
  method: string
  params: unknown
}

/** Starts one program with its own tools switched off, and Reins' tools in their place. */
export interface Preset {
  title: string
  program: string
  /** `from` is the version that was tested. */
  versions: { from: string; before: string }
  /** The npm package, and anything else it needs. */
  install: { name: string; needs?: string }
  signIn: string
  /** The environment variables that give it its model, key and config, which a service must keep. */
  variables: RegExp
  prepare(input: LaunchInput): Promise<Launch>
  /** Whether this notification shows that the next model call will hold the steered `text`. */
  showsSteeringTaken?(notification: AgentNotification, text: string): boolean
  /** Text that the program passes off as its model's, such as an error. It proves no reading. */
  ownTextIn?(notification: AgentNotification): unknown
  /**
   * Cancelled in a tool call, it drops the results of that batch. Cancelled in a model call, it
   * drops the whole turn, prompt included.
   */
  forgetsOnCancel?: boolean
  /** The tokens that it reports for a turn are only those of the last model call. */
  countsLastCallOnly?: boolean
}

/** Approval, and then the action itself, must fit inside an agent's limit on one tool call. */
export const TOOL_CALL_LIMIT_MS = 24 * 60 * 60 * 1000
