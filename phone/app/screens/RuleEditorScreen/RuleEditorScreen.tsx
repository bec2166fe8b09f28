import { Screen } from "@/components"

export function RuleEditorScreen() {
  return <Screen />
}
