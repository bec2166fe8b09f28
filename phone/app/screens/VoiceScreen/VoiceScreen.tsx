import { Screen } from "@/components"

export function VoiceScreen() {
  return <Screen />
}
