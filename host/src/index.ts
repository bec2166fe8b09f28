export type { AgentDefinition } from "./agents/definition"
export { startDaemon, type Daemon, type DaemonOptions } from "./daemon/daemon"
export type { AgentSummary, DaemonStatus } from "./local/calls"
