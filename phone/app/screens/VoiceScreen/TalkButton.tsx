import Mic from "lucide-react-native/icons/mic"
import Square from "lucide-react-native/icons/square"
import { StyleSheet } from "react-native"
import { Glyph, Tappable } from "@/components"
import { t } from "@/i18n"
import type { VoiceSession } from "@/services/speech/VoiceSession"
import { color, radius, size } from "@/theme"

interface Props {
  session: VoiceSession
  continuous: boolean
  listening: boolean
  disabled: boolean
}

export function TalkButton({ session, continuous, listening, disabled }: Props) {
  const gestures = continuous
    ? {
        "aria-label": t(listening ? "voice.stop" : "voice.start"),
        onPress: () => (listening ? session.stop() : session.converse()),
      }
    : {
        "aria-label": t("voice.hold"),
        onPressIn: () => session.press(),
        onPressOut: () => session.release(),
        // Having one keeps a browser from opening its menu under a held finger.
        onLongPress: () => undefined,
        // A screen reader cannot hold, so its tap starts and its next tap sends.
        accessibilityActions: [{ name: "activate" }],
        onAccessibilityAction: () => (listening ? session.release() : session.press()),
      }
  return (
    <Tappable {...gestures} disabled={disabled} style={[styles.round, listening && styles.live]}>
      <Glyph
        icon={continuous && listening ? Square : Mic}
        size="hero"
        tone={listening ? "inverse" : "plain"}
      />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  round: {
    width: size.talk,
    height: size.talk,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: size.rule,
    borderColor: color.text,
  },
  live: { backgroundColor: color.text },
})
