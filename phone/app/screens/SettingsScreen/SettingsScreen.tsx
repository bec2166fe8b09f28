import { Screen } from "@/components"

export function SettingsScreen() {
  return <Screen />
}
