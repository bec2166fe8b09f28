import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
import { t } from "@/i18n"
import { useConnection } from "@/models"
import { relayLink } from "@/services/socket"
import { EmptyState, LoadingState } from "./States"

/** Holds back an empty state until the account is known: "nothing" must not mean "not told". */
export function WhenKnown({ children }: { children: ReactNode }) {
  const { known, link } = useConnection()
  if (known) return children
  if (link !== "offline") return <LoadingState />
  const retry = { label: t("common.retry"), onPress: () => relayLink.wake() }
  return <EmptyState icon={WifiOff} text={t("agents.unknown")} action={retry} />
}
