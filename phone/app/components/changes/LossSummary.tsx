import type { ApprovalRequest } from "@reins/protocol"
import { withoutKept } from "@reins/rules"
import Copy from "lucide-react-native/icons/copy"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { lossSentences } from "@/utils/losses"
import { FactLine } from "../FactLine"

export function LossSummary({ request: { changes, except } }: { request: ApprovalRequest }) {
  if (!changes) return null
  return lossSentences(withoutKept(changes, except) ?? changes).map(({ text, grave }) => (
    <FactLine
      key={text}
      icon={grave ? TriangleAlert : Copy}
      tone={grave ? "danger" : "plain"}
      strong={grave}
      text={text}
    />
  ))
}
