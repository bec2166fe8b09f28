import { modelName } from "expo-device"
import { t } from "@/i18n"

/** What this device is called until the owner names it. */
export const ownDeviceName = (): string => modelName ?? t("settings.devices.kind.phone")
