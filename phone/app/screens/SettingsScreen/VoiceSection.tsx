import { useNavigation } from "@react-navigation/native"
import Mic from "lucide-react-native/icons/mic"
import { View } from "react-native"
import { Button, Card, Chip, Text } from "@/components"
import { useVoiceAccess } from "@/hooks/useVoice"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { systemSettingsAction } from "@/utils/systemSettings"

export function VoiceSection() {
  const navigation = useNavigation()
  const { access, permission } = useVoiceAccess()
  const openSettings = permission === "denied" && systemSettingsAction()
  return (
    <Card
      icon={Mic}
      title={t("voice.title")}
      aside={access === "needsPro" && <Chip label={t("common.pro")} />}
    >
      <View style={layout.spread}>
        <Text>{t("voice.microphone")}</Text>
        {permission && <Text tone="dim">{t(`voice.permission.${permission}`)}</Text>}
      </View>
      {access === "unsupported" ? (
        <Text preset="caption">{t("voice.unsupported")}</Text>
      ) : (
        <View style={layout.row}>
          {openSettings && <Button grow {...openSettings} />}
          <Button grow label={t("voice.open")} onPress={() => navigation.navigate("Voice")} />
        </View>
      )}
    </Card>
  )
}
