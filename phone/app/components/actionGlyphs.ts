import type { ActionType } from "@reins/protocol"
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import Globe from "lucide-react-native/icons/globe"
import Send from "lucide-react-native/icons/send"
import ShoppingCart from "lucide-react-native/icons/shopping-cart"
import Terminal from "lucide-react-native/icons/terminal"
import Trash from "lucide-react-native/icons/trash"
import type { LucideIcon } from "./Glyph"

export const ACTION_GLYPHS: Record<ActionType, LucideIcon> = {
  shell_command: Terminal,
  file_write: FilePenLine,
  file_delete: Trash,
  network_call: Globe,
  purchase: ShoppingCart,
  message_send: Send,
  other: CircleQuestionMark,
}
