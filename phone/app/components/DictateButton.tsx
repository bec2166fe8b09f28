import { useNavigation } from "@react-navigation/native"
import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import { useEffect } from "react"
import { View } from "react-native"
import { useVoiceAccess, useVoiceSession } from "@/hooks/useVoice"
import { t } from "@/i18n"
import { useAgentId } from "@/routes"
import { layout } from "@/theme"
import { askForPro } from "./askForPro"
import { systemSettingsAction } from "@/utils/systemSettings"
import { Button, IconButton } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"
import { showToast } from "./Toast"

interface Props {
  onText: (text: string) => void
  disabled?: boolean
}

/** The composer's microphone. What it hears goes into the field, to be read before it is sent. */
export function DictateButton({ onText, disabled }: Props) {
  const navigation = useNavigation()
  const agentId = useAgentId()
  const { access, askForMicrophone } = useVoiceAccess()
  const usable = access !== "checking" && access !== "unsupported"
  const { phase, heard, fault, session } = useVoiceSession(usable && access !== "needsPro", onText)

  useEffect(() => {
    if (fault) showToast({ text: t(`voice.${fault}`), tone: "danger" })
  }, [fault])
  if (!usable) return null

  const begin = async () => {
    if (access === "needsPro") {
      if (await askForPro()) openVoice()
    } else if (access === "needsPack") {
      openVoice()
    } else if (access === "ready" || (await askForMicrophone())) {
      session.press()
    } else {
      showToast({ text: t("voice.denied"), action: systemSettingsAction() })
    }
  }

  function openVoice() {
    session.stop()
    navigation.navigate("Voice", { agentId })
  }

  return (
    <>
      <IconButton
        icon={access === "denied" ? MicOff : Mic}
        label={t("voice.title")}
        tone="dim"
        disabled={disabled}
        onPress={begin}
      />
      <Sheet open={phase !== "off"} title={t("voice.phase.talking")} onClose={() => session.stop()}>
        <Text preset="lead" tone={heard ? "plain" : "dim"}>
          {heard || t("voice.dictateHint")}
        </Text>
        <View style={layout.row}>
          <Button grow label={t("voice.open")} onPress={openVoice} />
          <Button
            grow
            preset="primary"
            label={t("voice.done")}
            busy={phase === "finishing"}
            onPress={() => session.release()}
          />
        </View>
      </Sheet>
    </>
  )
}
