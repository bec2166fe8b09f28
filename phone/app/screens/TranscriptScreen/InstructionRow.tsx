import { useNavigation } from "@react-navigation/native"
import type { DeviceRef, TranscriptStep } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import Clock from "lucide-react-native/icons/clock"
import EyeOff from "lucide-react-native/icons/eye-off"
import FastForward from "lucide-react-native/icons/fast-forward"
import Paperclip from "lucide-react-native/icons/paperclip"
import Pencil from "lucide-react-native/icons/pencil"
import Play from "lucide-react-native/icons/play"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo from "lucide-react-native/icons/undo-2"
import X from "lucide-react-native/icons/x"
import { StyleSheet, View } from "react-native"
import { showProblem } from "@/components"
import { FoldedText } from "@/components/steps/FoldedText"
import { Note, SlimButton } from "@/components/steps/parts"
import { receiptOf, receiptText, roleOf } from "@/components/steps/receipts"
import { styles } from "@/components/steps/styles"
import { useInterruptible } from "@/hooks/useInterruptible"
import { useOtherDevice } from "@/hooks/useOtherDevice"
import { t } from "@/i18n"
import {
  extendDraft,
  interruptWith,
  retryInstruction,
  retryStart,
  takeBackInstruction,
  useAgents,
  useAgentStatus,
  useInstructions,
  useOnline,
  usePendingCount,
  type SentInstruction,
} from "@/models"
import type { Outcome } from "@/services/api"
import { layout, space } from "@/theme"
import { nameOf } from "@/utils/changeText"
import { clockTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"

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

/** Names the sender after a receipt, unless it was this device. */
function useSender(device: DeviceRef | undefined): string {
  const name = useOtherDevice(device)
  return name === undefined ? "" : ` · ${t("transcript.receipt.from", { name })}`
}

/** The owner's words where the agent read them. */
export function ReadInstruction({ step }: { step: TranscriptStep }) {
  const { id, agentId, text, at, messageId, device, files = [] } = step
  const navigation = useNavigation()
  const starts = useInstructions((state) => !!state.byId[messageId ?? ""]?.starts)
  const role = roleOf(step, starts)
  const words = t(`transcript.receipt.${role}`, { time: clockTime(at) }) + useSender(device)
  return (
    <View testID="instruction" style={[styles.ruled, styles.lines]}>
      <FoldedText owner={id} text={text} preset="body" lines={10} />
      {files.map((path) => (
        <View key={path} style={looks.file}>
          <SlimButton
            link
            icon={Paperclip}
            text={visibleLine(nameOf(path))}
            onPress={() => navigation.navigate("File", { agentId, path })}
          />
        </View>
      ))}
      <Note icon={role === "task" ? Play : CheckCheck} text={words} />
    </View>
  )
}

function Actions({ instruction }: { instruction: SentInstruction }) {
  const { id, agentId, text, starts } = instruction
  const status = useAgentStatus(agentId)
  const online = useOnline()
  const interruptible = useInterruptible(agentId)
  const receipt = receiptOf(instruction)
  const failed = receipt === "failed"
  const waiting = receipt === "delivered" && !starts
  const stopped = status === "stopped" || status === "stopping"
  // A task is for an agent that is not running, and an instruction for one that is.
  const canRetry = failed && (starts ? stopped || status === "offline" : !stopped)
  const canReuse = (failed && !canRetry) || receipt === "run_ended" || receipt === "taken_back"
  if (!failed && !waiting && !canReuse) return null

  const doing = (act: () => Outcome<unknown> | Promise<Outcome<unknown>>) => ({
    disabled: !online,
    onPress: async () => {
      const outcome = await act()
      if (!outcome.ok) showProblem(outcome.problem)
    },
  })
  const retry = doing(() => (starts ? retryStart(instruction) : retryInstruction(id)))
  const takeBack = doing(() => takeBackInstruction(id))
  const interrupt = doing(() => interruptWith(id))
  const reuse = () => extendDraft(agentId, text)
  return (
    <View style={looks.actions}>
      {canRetry && <SlimButton icon={RotateCw} text={t("common.retry")} {...retry} />}
      {canReuse && <SlimButton icon={Pencil} text={t("transcript.reuse")} onPress={reuse} />}
      {failed && <SlimButton icon={X} text={t("transcript.discard")} {...takeBack} />}
      {waiting && interruptible && !instruction.interrupt && (
        <SlimButton icon={FastForward} text={t("transcript.interrupt")} {...interrupt} />
      )}
      {waiting && <SlimButton icon={Undo} text={t("transcript.takeBack")} {...takeBack} />}
    </View>
  )
}

/** The owner's words on their way, or never read. */
export function InstructionRow({ instruction }: { instruction: SentInstruction }) {
  const { id, agentId, text, device, attachments = [] } = instruction
  const name = useAgents((state) => state.byId[agentId]?.name ?? "")
  const standing = {
    asking: usePendingCount(agentId) > 0,
    interruptible: useInterruptible(agentId),
  }
  const receipt = receiptOf(instruction, standing)
  const failed = receipt === "failed"
  const closed = receipt === "run_ended" || receipt === "taken_back"
  const words = receiptText(instruction, name, standing) + useSender(device)
  return (
    <View
      testID="instruction"
      style={[styles.ruled, styles.lines, failed && styles.ruledDanger, closed && styles.ruledDim]}
    >
      <FoldedText owner={id} text={text} preset="body" lines={10} tone={closed ? "dim" : "plain"} />
      {attachments.map(({ uploadId, name }) => (
        <Note key={uploadId} icon={Paperclip} text={visibleLine(name)} />
      ))}
      <View aria-live="polite">
        <Note
          icon={RECEIPT_GLYPHS[receipt]}
          text={words}
          tone={failed || receipt === "run_ended" ? "danger" : "dim"}
        />
      </View>
      <Actions instruction={instruction} />
    </View>
  )
}

const looks = StyleSheet.create({
  actions: { ...layout.wrap, columnGap: space.lg },
  file: { paddingVertical: space.xxs },
})
