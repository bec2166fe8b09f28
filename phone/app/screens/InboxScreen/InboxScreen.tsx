import { Screen } from "@/components"

export function InboxScreen() {
  return <Screen />
}
