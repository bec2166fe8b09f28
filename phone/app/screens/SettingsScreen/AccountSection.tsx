import UserRound from "lucide-react-native/icons/user-round"
import { useState } from "react"
import { askToConfirm, Button, Card, showProblem, Text } from "@/components"
import { t } from "@/i18n"
import { deleteAccount, signOut, useOnline, useSession } from "@/models"

async function leave(): Promise<void> {
  const sure = await askToConfirm({
    title: t("settings.account.signOutTitle"),
    message: t("settings.account.signOutHelp"),
    action: t("settings.account.signOut"),
  })
  if (sure) await signOut()
}

export function AccountSection({ email }: { email?: string }) {
  const online = useOnline()
  const address = useSession((state) => state.address)
  const [erasing, setErasing] = useState(false)

  const erase = async () => {
    const sure = await askToConfirm({
      title: t("settings.account.deleteTitle"),
      message: t("settings.account.deleteHelp"),
      action: t("settings.account.deleteForGood"),
      danger: true,
    })
    if (!sure) return
    setErasing(true)
    const outcome = await deleteAccount()
    setErasing(false)
    if (!outcome.ok) showProblem(outcome.problem)
  }

  return (
    <Card icon={UserRound} title={t("settings.account.title")}>
      {!!email && <Text>{email}</Text>}
      <Text preset="caption">{address}</Text>
      <Button label={t("settings.account.signOut")} onPress={leave} />
      <Button
        preset="caution"
        label={t("settings.account.delete")}
        disabled={!online && !erasing}
        busy={erasing}
        onPress={erase}
      />
    </Card>
  )
}
