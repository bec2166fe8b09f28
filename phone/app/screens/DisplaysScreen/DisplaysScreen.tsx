import { Screen } from "@/components"

export function DisplaysScreen() {
  return <Screen />
}
