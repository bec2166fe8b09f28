import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { EmptyState, Screen } from "@/components"
import { t } from "@/i18n"
import { useIsOwner } from "@/models"
import type { StackParams } from "@/routes"

/** A screen that is not named here is closed to a limited device. */
const FOR_ANY_DEVICE: (keyof StackParams)[] = [
  "SignIn",
  "Join",
  "DisplayMode",
  "Main",
  "Agent",
  "AgentOptions",
  "TranscriptSearch",
  "Changes",
  "Folder",
  "File",
  "Schedules",
  "RuleDetail",
  "RequestReview",
  "Voice",
]

export function OwnersOnly({
  name,
  children,
}: {
  name: keyof StackParams
  children: ReactElement
}) {
  if (useIsOwner() || FOR_ANY_DEVICE.includes(name)) return children
  return (
    <Screen header={{ title: t("common.appName"), leave: "back" }}>
      <EmptyState icon={Lock} text={t("settings.access.ownersOnly")} />
    </Screen>
  )
}
