import { Screen } from "@/components"

export function TranscriptScreen() {
  return <Screen />
}
