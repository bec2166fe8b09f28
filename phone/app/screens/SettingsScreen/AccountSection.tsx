import UserRound from "lucide-react-native/icons/user-round"
import { useState } from "react"
import { askToConfirm, Button, Card, CodeSheet, Text } from "@/components"
import { useHomeOnly } from "@/hooks/useHomeOnly"
import { t } from "@/i18n"
import { deleteAccount, signOut, useOnline, useSession, useIsOwner } from "@/models"

export function AccountSection({ email }: { email?: string }) {
  const online = useOnline()
  const isOwner = useIsOwner()
  const address = useSession((state) => state.address)
  const homeOnly = useHomeOnly()
  const [leaving, setLeaving] = useState(false)
  const [deleting, setDeleting] = useState(false)

  const leave = async () => {
    const sure = await askToConfirm({
      title: t("settings.account.signOutTitle"),
      message: t(online ? "settings.account.signOutHelp" : "settings.account.signOutOfflineHelp"),
      action: t("settings.account.signOut"),
    })
    setLeaving(sure)
    if (sure) await signOut()
  }

  return (
    <Card icon={UserRound} title={t("settings.account.title")}>
      {!!email && <Text>{email}</Text>}
      <Text preset="caption">{address}</Text>
      {!!homeOnly && <Text>{homeOnly}</Text>}
      <Button label={t("settings.account.signOut")} busy={leaving} onPress={leave} />
      {isOwner && (
        <Button
          preset="caution"
          label={t("settings.account.delete")}
          disabled={!online}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <CodeSheet
          title={t("settings.account.deleteTitle")}
          help={t("settings.account.deleteHelp")}
          sendRoute="POST /me/delete-code"
          action={t("settings.account.deleteForGood")}
          onCode={deleteAccount}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  )
}
