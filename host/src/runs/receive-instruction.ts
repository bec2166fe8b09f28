import { isoTime, type Instruction } from "@reins/protocol"
import {
  closeInstruction,
  hasInstruction,
  recordReceipt,
  saveInstruction,
  type StoredInstruction,
} from "../store/instructions"
import { closeQuestions, openQuestions } from "../store/questions"
import type { Services } from "./services"

/** A repeat only gets its receipt again. One that the owner has already seen fail is dropped. */
export function isNewInstruction(
  { journal, clock }: Services,
  { id, agentId, deliverBy }: Pick<Instruction, "id" | "agentId" | "deliverBy">,
): boolean {
  journal.flush()
  if (!hasInstruction(journal, agentId, id)) return clock.now() <= Date.parse(deliverBy)
  journal.later(() => recordReceipt(journal, agentId, id))
  return false
}

/** Stores a new instruction with its receipt, and closes the question that it answers. */
export function acceptInstruction(
  services: Services,
  instruction: Instruction,
  files?: string[],
): StoredInstruction {
  const { journal, clock } = services
  const { id, agentId, text, device, questionId, requestId } = instruction
  const asked = openQuestions(journal, agentId).find((question) => question.id === questionId)
  const kind = requestId === undefined ? undefined : ("note" as const)
  const stored = {
    id,
    text,
    kind,
    device,
    files,
    requestId,
    questionId,
    asked,
    question: asked?.question,
  }
  journal.commit(() => {
    saveInstruction(journal, agentId, stored, isoTime(clock.now()))
    recordReceipt(journal, agentId, id)
    if (asked) closeQuestions(journal, agentId, asked.id)
  })
  return stored
}

/** For an agent with no run to read it. */
export function declineInstruction(services: Services, instruction: Instruction): void {
  const { journal, clock } = services
  const { id, agentId } = instruction
  if (!isNewInstruction(services, instruction)) return
  journal.commit(() => {
    saveInstruction(journal, agentId, { id, text: "" }, isoTime(clock.now()))
    closeInstruction(journal, agentId, id, { readAt: null, unreadCause: "run_ended" })
  })
}
