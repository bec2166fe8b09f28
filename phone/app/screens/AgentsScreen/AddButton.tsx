import { useNavigation } from "@react-navigation/native"
import Bot from "lucide-react-native/icons/bot"
import Laptop from "lucide-react-native/icons/laptop"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { View } from "react-native"
import { IconButton, LinkRow, Sheet } from "@/components"
import { useIsOwner } from "@/models"
import { t } from "@/i18n"

export function AddButton() {
  const navigation = useNavigation()
  const [open, setOpen] = useState(false)
  if (!useIsOwner()) return null
  const closing = (go: () => void) => () => {
    setOpen(false)
    go()
  }
  return (
    <>
      <IconButton icon={Plus} label={t("agents.add")} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t("agents.add")} onClose={() => setOpen(false)}>
        <View>
          <LinkRow
            icon={Bot}
            label={t("newAgent.title")}
            detail={t("agents.newAgentHint")}
            onPress={closing(() => navigation.navigate("NewAgent"))}
          />
          <LinkRow
            icon={Laptop}
            label={t("agents.pairHost")}
            detail={t("agents.pairHostHint")}
            onPress={closing(() => navigation.navigate("Pair", { target: "host" }))}
          />
        </View>
      </Sheet>
    </>
  )
}
