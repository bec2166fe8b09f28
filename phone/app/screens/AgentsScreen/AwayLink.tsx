import { useNavigation } from "@react-navigation/native"
import History from "lucide-react-native/icons/history"
import { View } from "react-native"
import { Button } from "@/components"
import { t } from "@/i18n"
import { useIsOwner } from "@/models"
import { layout } from "@/theme"

export function AwayLink() {
  const navigation = useNavigation()
  if (!useIsOwner()) return null
  return (
    <View style={layout.gutter}>
      <Button
        preset="link"
        icon={History}
        label={t("away.title")}
        onPress={() => navigation.navigate("Away")}
      />
    </View>
  )
}
