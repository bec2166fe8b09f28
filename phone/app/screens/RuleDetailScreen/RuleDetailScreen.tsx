import { Screen } from "@/components"

export function RuleDetailScreen() {
  return <Screen />
}
