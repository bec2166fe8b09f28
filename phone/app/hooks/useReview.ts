import type { ApprovalRequest } from "@reins/protocol"
import { review, RuleIndex, type Review } from "@reins/rules"
import { useMemo } from "react"
import { useRuleBook } from "@/models"
import { relayClock } from "@/services/socket"

/** The engine's own reading of a request, under the agent's rules once they have loaded. */
export function useReview(request: ApprovalRequest): Review {
  const book = useRuleBook(request.agentId)
  return useMemo(
    () =>
      review(book?.index ?? new RuleIndex(), request, { ...request.scene, now: relayClock.now() }),
    [book, request],
  )
}
