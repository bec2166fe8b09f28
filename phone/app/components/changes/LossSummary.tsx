import type { Changes } from "@reins/protocol"
import Copy from "lucide-react-native/icons/copy"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { lossSentences } from "@/utils/losses"
import { FactLine } from "../FactLine"

export function LossSummary({ changes }: { changes: Changes | undefined }) {
  return (changes ? lossSentences(changes) : []).map(({ text, grave }) => (
    <FactLine
      key={text}
      icon={grave ? TriangleAlert : Copy}
      tone={grave ? "danger" : "plain"}
      strong={grave}
      text={text}
    />
  ))
}
