import { Screen } from "@/components"

export function SendToDisplayScreen() {
  return <Screen />
}
