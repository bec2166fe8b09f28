import { Screen } from "@/components"

export function CopyRulesScreen() {
  return <Screen />
}
