import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import { useState } from "react"
import { EmptyState, LoadingState, Screen } from "@/components"
import { useVoiceAccess } from "@/hooks/useVoice"
import { t } from "@/i18n"
import type { ScreenPropsOf } from "@/routes"
import { askForPro } from "@/components/askForPro"
import { systemSettingsAction } from "@/utils/systemSettings"
import { Conversation } from "./Conversation"

function SpeechPack({ install }: { install(): Promise<boolean> }) {
  const [stage, setStage] = useState<"missing" | "downloading" | "failed">("missing")
  const download = async () => {
    setStage("downloading")
    setStage((await install()) ? "missing" : "failed")
  }
  const action = { label: t("voice.pack.download"), onPress: download }
  return (
    <EmptyState
      icon={Mic}
      text={t(`voice.pack.${stage}`)}
      hint={t("voice.pack.hint")}
      action={stage === "downloading" ? undefined : action}
    />
  )
}

export function VoiceScreen({ route }: ScreenPropsOf<"Voice">) {
  const { access, askForMicrophone, installPack } = useVoiceAccess()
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
    needsPack: <SpeechPack install={installPack} />,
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
