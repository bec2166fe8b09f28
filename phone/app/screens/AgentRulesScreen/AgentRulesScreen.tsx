import { Screen } from "@/components"

export function AgentRulesScreen() {
  return <Screen />
}
