import { useAgents } from "./agents"

/** Tells a store to drop what it holds for an agent that was deleted or unpaired. */
export function onAgentGone(forget: (agentId: string) => void): void {
  useAgents.subscribe(({ byId }, before) => {
    for (const id of Object.keys(before.byId)) if (!(id in byId)) forget(id)
  })
}
