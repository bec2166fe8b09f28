import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import { EmptyState, LoadingState, Screen } from "@/components"
import { useVoiceAccess } from "@/hooks/useVoice"
import { t } from "@/i18n"
import type { ScreenPropsOf } from "@/routes"
import { askForPro } from "@/components/askForPro"
import { systemSettingsAction } from "@/utils/systemSettings"
import { Conversation } from "./Conversation"

export function VoiceScreen({ route }: ScreenPropsOf<"Voice">) {
  const { access, askForMicrophone } = useVoiceAccess()
  if (access === "ready") return <Conversation firstAgentId={route.params?.agentId} />
  const states = {
    checking: <LoadingState />,
    unsupported: <EmptyState icon={MicOff} text={t("voice.unsupported")} />,
    denied: <EmptyState icon={MicOff} text={t("voice.denied")} action={systemSettingsAction()} />,
    needsPro: (
      <EmptyState
        icon={Mic}
        text={t("voice.needsPro")}
        hint={t("voice.needsProHint")}
        action={{ label: t("settings.pro.upgrade"), onPress: askForPro }}
      />
    ),
    unasked: (
      <EmptyState
        icon={Mic}
        text={t("voice.unasked")}
        action={{ label: t("voice.allowMicrophone"), onPress: askForMicrophone }}
      />
    ),
  }
  return <Screen header={{ title: t("voice.title"), leave: "close" }}>{states[access]}</Screen>
}
