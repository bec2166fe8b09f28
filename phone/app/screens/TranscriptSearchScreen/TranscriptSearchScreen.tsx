import { Screen } from "@/components"

export function TranscriptSearchScreen() {
  return <Screen />
}
