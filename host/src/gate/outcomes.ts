import { CLOSED_AS, type CloseCause, type RequestOutcome } from "@reins/protocol"

export const allows = ({ status }: RequestOutcome) =>
  status === "allowed" || status === "auto_allowed"

export function closedOutcome(cause: CloseCause): RequestOutcome {
  return { ...CLOSED_AS[cause], closeCause: cause, ruleIds: [], note: null }
}
