import { Screen } from "@/components"

export function AgentOptionsScreen() {
  return <Screen />
}
