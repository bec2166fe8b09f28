import { askToConfirm } from "./Confirmation"
import { showProblem, showToast } from "./Toast"
import { t } from "@/i18n"
import { purchasePro, useAccount, useDevices } from "@/models"

/** The upgrade prompt. Resolves true when the account has Pro, at once if it already does. */
export async function askForPro(): Promise<boolean> {
  if (useAccount.getState().user?.isPro) return true
  if (useDevices.getState().access) {
    showToast({ text: t("settings.access.needsPro") })
    return false
  }
  const wanted = await askToConfirm({
    title: t("settings.pro.upgrade"),
    message: `${t("settings.pro.pitch")} ${t("settings.pro.noCharge")}`,
    action: t("settings.pro.purchase"),
  })
  if (!wanted) return false
  const outcome = await purchasePro()
  if (!outcome.ok) showProblem(outcome.problem)
  return outcome.ok && outcome.data.isPro
}
