import { create } from "zustand"
import { keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { without, type ById } from "@/utils/records"
import { onAgentGone } from "./agentGone"

/** By agent: what the owner has typed and not sent. */
export const useDrafts = create<{ byAgent: ById<string> }>(() => ({ byAgent: {} }))

export const draftFor = (agentId: string) => useDrafts.getState().byAgent[agentId] ?? ""

export function saveDraft(agentId: string, text: string): void {
  useDrafts.setState(({ byAgent }) => ({
    byAgent: text ? { ...byAgent, [agentId]: text } : without(byAgent, agentId),
  }))
}

/** Adds to whatever is typed already. */
export function extendDraft(agentId: string, text: string): void {
  saveDraft(agentId, [draftFor(agentId).trimEnd(), text].filter(Boolean).join(" "))
}

keepOffline("drafts", useDrafts, ({ byAgent }) => {
  // One huge paste must not cost the other agents their drafts.
  const shortestFirst = Object.entries(byAgent).sort(([, a], [, b]) => a.length - b.length)
  return { byAgent: Object.fromEntries(takeWithin(shortestFirst)) }
})

onAgentGone((agentId) => saveDraft(agentId, ""))
