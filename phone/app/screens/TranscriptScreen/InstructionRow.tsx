import type { TranscriptStep } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import Clock from "lucide-react-native/icons/clock"
import EyeOff from "lucide-react-native/icons/eye-off"
import FastForward from "lucide-react-native/icons/fast-forward"
import Pencil from "lucide-react-native/icons/pencil"
import Play from "lucide-react-native/icons/play"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo from "lucide-react-native/icons/undo-2"
import X from "lucide-react-native/icons/x"
import { StyleSheet, View } from "react-native"
import { showProblem } from "@/components"
import { t } from "@/i18n"
import {
  extendDraft,
  interruptWith,
  retryInstruction,
  takeBackInstruction,
  useAgents,
  useAgentStatus,
  useOnline,
  usePendingCount,
  type SentInstruction,
} from "@/models"
import type { Outcome } from "@/services/api"
import { layout, space } from "@/theme"
import { clockTime } from "@/utils/time"
import { FoldedText, Note, SlimButton } from "./parts"
import { styles } from "./styles"

const RECEIPT_GLYPHS = {
  read: CheckCheck,
  run_ended: EyeOff,
  taken_back: Undo,
  takingBack: Clock,
  sending: Clock,
  failed: TriangleAlert,
  interrupting: Check,
  afterAnswer: Check,
  delivered: Check,
}

function receiptOf(message: SentInstruction, asking: boolean): keyof typeof RECEIPT_GLYPHS {
  if (message.readAt) return "read"
  if (message.unreadCause) return message.unreadCause
  if (message.state !== "delivered") return message.state
  if (message.takingBack) return "takingBack"
  if (message.interrupt) return "interrupting"
  return asking ? "afterAnswer" : "delivered"
}

/** The owner's words where the agent read them. */
export function ReadInstruction({ step: { id, text, at, messageId } }: { step: TranscriptStep }) {
  const time = clockTime(at)
  return (
    <View testID="instruction" style={[styles.ruled, styles.lines]}>
      <FoldedText owner={id} text={text} preset="body" lines={10} />
      {messageId ? (
        <Note icon={CheckCheck} text={t("transcript.receipt.read", { time })} />
      ) : (
        <Note icon={Play} text={t("transcript.receipt.task", { time })} />
      )}
    </View>
  )
}

/** The owner's words on their way, or never read. */
export function InstructionRow({ message }: { message: SentInstruction }) {
  const { id, agentId, text, readAt, sentAt, refusal } = message
  const name = useAgents((state) => state.byId[agentId]?.name ?? "")
  const status = useAgentStatus(agentId)
  const online = useOnline()
  const receipt = receiptOf(message, usePendingCount(agentId) > 0)
  const failed = receipt === "failed"
  const closed = receipt === "run_ended" || receipt === "taken_back"
  const waiting = receipt === "delivered" || receipt === "afterAnswer"
  const words = t(`transcript.receipt.${receipt}`, { name, time: clockTime(readAt ?? sentAt) })

  const doing = (act: (id: string) => Outcome<unknown> | Promise<Outcome<unknown>>) => ({
    disabled: !online,
    onPress: async () => {
      const outcome = await act(id)
      if (!outcome.ok) showProblem(outcome.problem)
    },
  })

  return (
    <View
      testID="instruction"
      style={[styles.ruled, styles.lines, failed && styles.ruledDanger, closed && styles.ruledDim]}
    >
      <FoldedText owner={id} text={text} preset="body" lines={10} tone={closed ? "dim" : "plain"} />
      <View aria-live="polite">
        <Note
          icon={RECEIPT_GLYPHS[receipt]}
          text={failed && refusal ? `${words} · ${refusal}` : words}
          tone={failed || receipt === "run_ended" ? "danger" : "dim"}
        />
      </View>
      {(failed || closed || waiting) && (
        <View style={looks.actions}>
          {failed && (
            <>
              <SlimButton icon={RotateCw} text={t("common.retry")} {...doing(retryInstruction)} />
              <SlimButton icon={X} text={t("transcript.discard")} {...doing(takeBackInstruction)} />
            </>
          )}
          {waiting && (status === "running" || status === "waiting") && (
            <SlimButton
              icon={FastForward}
              text={t("transcript.interrupt")}
              {...doing(interruptWith)}
            />
          )}
          {waiting && (
            <SlimButton
              icon={Undo}
              text={t("transcript.takeBack")}
              {...doing(takeBackInstruction)}
            />
          )}
          {closed && (
            <SlimButton
              icon={Pencil}
              text={t("transcript.reuse")}
              onPress={() => extendDraft(agentId, text)}
            />
          )}
        </View>
      )}
    </View>
  )
}

const looks = StyleSheet.create({ actions: { ...layout.wrap, columnGap: space.lg } })
