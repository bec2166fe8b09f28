import { Screen } from "@/components"

export function AllRulesScreen() {
  return <Screen />
}
