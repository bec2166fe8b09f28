import type { AgentStatus } from "@reins/protocol"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Hand from "lucide-react-native/icons/hand"
import Hourglass from "lucide-react-native/icons/hourglass"
import Loader from "lucide-react-native/icons/loader"
import Moon from "lucide-react-native/icons/moon"
import Square from "lucide-react-native/icons/square"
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

export function StatusChip({ status, pending = 0 }: { status: AgentStatus; pending?: number }) {
  const word = t(`agents.status.${status}`)
  return (
    <Chip
      icon={GLYPHS[status]}
      label={pending > 0 ? `${word} · ${pending}` : word}
      selected={status === "waiting"}
    />
  )
}
