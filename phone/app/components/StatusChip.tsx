import type { Agent, AgentStatus } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Hand from "lucide-react-native/icons/hand"
import Hourglass from "lucide-react-native/icons/hourglass"
import Loader from "lucide-react-native/icons/loader"
import Moon from "lucide-react-native/icons/moon"
import Square from "lucide-react-native/icons/square"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { t } from "@/i18n"
import { Chip } from "./Chip"

const GLYPHS = {
  running: Loader,
  waiting: Hand,
  idle: Moon,
  stopping: Hourglass,
  stopped: Square,
  offline: CloudOff,
}

export const RESULT_GLYPHS = {
  done: Check,
  unfinished: CircleDashed,
  failed: TriangleAlert,
  needs_you: Hand,
}

export function StatusChip({ agent, status }: { agent: Agent; status: AgentStatus }) {
  const result = status === "idle" || status === "stopped" ? agent.result : undefined
  const waiting = agent.pendingCount + (agent.questionCount ?? 0)
  const words = [t(`agents.status.${status}`), result && t(`agents.result.${result}`), waiting]
  return (
    <Chip
      icon={result ? RESULT_GLYPHS[result] : GLYPHS[status]}
      label={words.filter(Boolean).join(" · ")}
      tone={result === "failed" || result === "unfinished" ? "danger" : "dim"}
      selected={status === "waiting" || result === "needs_you"}
    />
  )
}
