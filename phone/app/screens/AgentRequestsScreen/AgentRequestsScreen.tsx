import { Screen } from "@/components"

export function AgentRequestsScreen() {
  return <Screen />
}
