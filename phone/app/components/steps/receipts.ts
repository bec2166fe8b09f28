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
  message: SentInstruction,
  { asking, interruptible }: Standing = {},
): Receipt {
  if (message.readAt) return "read"
  if (message.unreadCause) return message.unreadCause
  if (message.state !== "delivered") return message.state
  if (message.takingBack) return "takingBack"
  if (message.interrupt && interruptible) return "interrupting"
  return asking ? "afterAnswer" : "delivered"
}

export function receiptText(message: SentInstruction, name: string, standing?: Standing): string {
  const { readAt, sentAt, starts, requestId, questionId, refusal } = message
  const receipt = receiptOf(message, standing)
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
