import type { TranscriptStep } from "@reins/protocol"
import { t } from "@/i18n"
import type { SentInstruction } from "@/models"
import { clockTime } from "@/utils/time"

export type Receipt =
  | "read"
  | "run_ended"
  | "taken_back"
  | "takingBack"
  | "sending"
  | "failed"
  | "interrupting"
  | "afterAnswer"
  | "delivered"

interface Standing {
  /** A request of the agent's waits for an answer. */
  asking?: boolean
  interruptible?: boolean
}

export function receiptOf(
  instruction: SentInstruction,
  { asking, interruptible }: Standing = {},
): Receipt {
  if (instruction.readAt) return "read"
  if (instruction.unreadCause) return instruction.unreadCause
  if (instruction.state !== "delivered") return instruction.state
  if (instruction.takingBack) return "takingBack"
  if (instruction.interrupt && interruptible) return "interrupting"
  return asking ? "afterAnswer" : "delivered"
}

export function receiptText(
  instruction: SentInstruction,
  name: string,
  standing?: Standing,
): string {
  const { readAt, sentAt, starts, requestId, questionId, refusal } = instruction
  const receipt = receiptOf(instruction, standing)
  const words = t(`transcript.receipt.${receipt}`, { name, time: clockTime(readAt ?? sentAt) })
  const role = starts ? "task" : requestId ? "note" : questionId && "answer"
  const parts = [role && t(`transcript.role.${role}`), words, receipt === "failed" && refusal]
  return parts.filter(Boolean).join(" · ")
}

/** What the owner's words were, once the agent has read them. */
export function roleOf({ messageId, questionId, callId }: TranscriptStep, starts: boolean) {
  if (questionId) return "answer"
  if (callId) return "note"
  return messageId && !starts ? "read" : "task"
}
