import { isoTime } from "@reins/protocol"
import { shownPath } from "../paths/agent-paths"
import type { Services } from "../runs/services"

const MOST_NAMED = 20
const EXPIRED_EARLY =
  "The disk is nearly full, so some earlier versions of edited files were removed before their 30 days. Deleted and rewritten files are still kept."

/** Tells the owner, in an agent's transcript, what became of its files with no call to show for it. */
export function fileNotices({
  journal,
  roster,
  clock,
}: Pick<Services, "journal" | "roster" | "clock">) {
  const tell = (agentId: string, text: string) => {
    const runId = roster.byId(agentId)?.runId
    if (!runId) return
    const step = { agentId, runId, at: isoTime(clock.now()), text, failed: true }
    journal.later(() => journal.recordStep({ ...step, kind: "output" }))
  }
  return {
    onExpiredEarly: (agentId: string) => tell(agentId, EXPIRED_EARLY),
    onRecovered(agentId: string, paths: string[]) {
      const agent = roster.byId(agentId)
      if (!agent) return
      const named = paths.slice(0, MOST_NAMED).map((path) => shownPath(path, agent))
      const more = paths.length > MOST_NAMED ? [`and ${paths.length - MOST_NAMED} more`] : []
      const why =
        "A change could not be finished, and was taken back. Something else had written these files meanwhile, so their earlier versions are beside them:"
      tell(agentId, [why, ...named, ...more].join("\n"))
    },
  }
}
