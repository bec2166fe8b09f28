import { Linking, Platform } from "react-native"
import { t } from "@/i18n"

/** A button that opens this app's page in system settings. A browser has no such page. */
export const systemSettingsAction = () =>
  Platform.OS === "web"
    ? undefined
    : { label: t("settings.openSystem"), onPress: () => void Linking.openSettings() }
