import { setStringAsync } from "expo-clipboard"
import { showToast } from "./Toast"
import { t } from "@/i18n"

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false)
  showToast({ text: t(copied ? "common.copied" : "common.copyFailed") })
}
