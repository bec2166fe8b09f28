import { Screen } from "@/components"

export function RequestReviewScreen() {
  return <Screen />
}
