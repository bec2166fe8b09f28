import { useNavigation } from "@react-navigation/native"
import type { TranscriptStep } from "@reins/protocol"
import Forward from "lucide-react-native/icons/forward"
import Paperclip from "lucide-react-native/icons/paperclip"
import { Card } from "@/components"
import { FoldedText } from "@/components/steps/FoldedText"
import { SlimButton } from "@/components/steps/parts"
import { t } from "@/i18n"
import { nameOf } from "@/utils/changeText"
import { clockTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"

/** Another agent's words. They lack the rule that marks the owner's. */
export function HandOffRow({
  step: { id, agentId, at, text, files = [] },
}: {
  step: TranscriptStep
}) {
  const navigation = useNavigation()
  return (
    <Card
      testID="hand-off"
      icon={Forward}
      eyebrow={t("settings.access.handOff")}
      aside={clockTime(at)}
    >
      <FoldedText owner={id} text={text} preset="body" lines={10} />
      {files.map((path) => (
        <SlimButton
          key={path}
          link
          icon={Paperclip}
          text={visibleLine(nameOf(path))}
          onPress={() => navigation.navigate("File", { agentId, path })}
        />
      ))}
    </Card>
  )
}
