import { ruleKey, suggestRules } from "@reins/rules"
import { useMemo } from "react"
import { useRequestHistory } from "@/hooks/useRequestHistory"
import { rulesInPlay, useDeclinedOffers, useRuleBook } from "@/models"
import { relayClock } from "@/services/socket"

const ALLOWS_BEFORE_OFFERING_AGAIN = 3

/** The rule that the owner's own answers call for most. After "Not now" it must be earned again. */
export function useSuggestion(agentId: string) {
  const { history } = useRequestHistory(agentId, "allowed")
  const book = useRuleBook(agentId)
  const declinedAt = useDeclinedOffers((state) => state.at)

  const suggestions = useMemo(() => {
    if (!history || !book) return []
    const now = relayClock.now()
    const askedAt = new Map(history.all.map(({ id, createdAt }) => [id, Date.parse(createdAt)]))
    return suggestRules(history.all, rulesInPlay(book, history.all, now), now).map(
      ({ draft, requestIds }) => ({
        key: agentId + ruleKey(draft),
        draft,
        times: requestIds.map((id) => askedAt.get(id) ?? 0),
      }),
    )
  }, [agentId, history, book])

  return suggestions.find(({ key, times }) => {
    const since = times.filter((time) => time > (declinedAt[key] ?? 0))
    return since.length >= ALLOWS_BEFORE_OFFERING_AGAIN
  })
}
