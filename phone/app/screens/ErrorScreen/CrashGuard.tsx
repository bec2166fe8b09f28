import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Component, type ReactNode } from "react"
import { Platform } from "react-native"
import { EmptyState } from "@/components"
import { t } from "@/i18n"
import { reportFault } from "@/services/crashReports"

/** Catches a fault in rendering, reports it and offers a fresh start. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override componentDidCatch(error: Error) {
    reportFault(error)
  }

  private readonly restart = () => {
    // The address would lead straight back to the screen that failed.
    if (Platform.OS === "web") window.history.replaceState(null, "", "/")
    this.setState({ crashed: false })
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <EmptyState
        icon={TriangleAlert}
        text={t("common.crashTitle")}
        hint={t("common.crashHelp")}
        action={{ label: t("common.crashRestart"), onPress: this.restart }}
      />
    )
  }
}
