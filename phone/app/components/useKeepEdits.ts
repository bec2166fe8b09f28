import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { t } from "@/i18n"
import { askToConfirm } from "./Confirmation"

/** Asks before an edited form is left. Returns the way to leave it unasked, once it is saved. */
export function useKeepEdits(edited: boolean): () => void {
  const navigation = useNavigation()
  const saved = useRef(false)
  usePreventRemove(edited, async ({ data }) => {
    const question = {
      title: t("common.discard.title"),
      message: t("common.discard.help"),
      action: t("common.discard.confirm"),
      danger: true,
    }
    if (saved.current || (await askToConfirm(question))) navigation.dispatch(data.action)
  })
  return () => {
    saved.current = true
    if (navigation.isFocused()) navigation.goBack()
  }
}
