import { Screen } from "@/components"

export function DisplayModeScreen() {
  return <Screen />
}
