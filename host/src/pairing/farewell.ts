import { callRelay } from "../link/call-relay"
import type { Pairing } from "../state/pairing-file"

/** The agents that this account has deleted. A relay that is gone for good names none. */
export function deletedAgentsOf({ relayUrl, ca, token }: Pairing): Promise<string[]> {
  return callRelay({ relayUrl, ca }, "POST /pairing/farewell", { input: { token } }).then(
    ({ deletedAgentIds }) => deletedAgentIds,
    () => [],
  )
}
