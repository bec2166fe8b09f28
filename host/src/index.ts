export type { AgentDefinition } from "./driver/definition"
export { startDaemon, type Daemon, type DaemonOptions } from "./daemon/daemon"
export type { AgentSummary, DaemonStatus } from "./local/calls"
