import { isoTime } from "@reins/protocol"
import type { Services } from "../runs/services"

const EXPIRED_EARLY =
  "The disk is nearly full, so some deleted files were removed before their 30 days. Undo cannot bring those back."

export function tellExpiredEarly(
  { journal, roster, clock }: Pick<Services, "journal" | "roster" | "clock">,
  agentId: string,
): void {
  const runId = roster.byId(agentId)?.runId
  if (!runId) return
  const at = isoTime(clock.now())
  const step = { agentId, runId, at, kind: "output", text: EXPIRED_EARLY, failed: true } as const
  journal.later(() => journal.recordStep(step))
}
