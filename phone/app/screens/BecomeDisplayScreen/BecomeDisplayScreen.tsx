import { Screen } from "@/components"

export function BecomeDisplayScreen() {
  return <Screen />
}
