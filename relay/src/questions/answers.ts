import {
  Refusal,
  type answerSchema,
  type FromPhone,
  type OutboundMessage,
  type Question,
} from "@reins/protocol"
import type { z } from "zod"
import type { AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { findInstruction, instructionOf } from "../instructions/records"
import { sendInstruction } from "../instructions/sending"
import { notFound } from "../refusals"
import { findQuestion, questionsOf, saveQuestion, type QuestionRow } from "./records"

async function instructionWith(tx: Transaction, id: string | null | undefined) {
  const row = id ? await findInstruction(tx, id) : undefined
  return row && instructionOf(row)
}

/** The first answer wins, unless it fails to arrive or is taken back. */
async function isTaken(tx: Transaction, { answerId }: QuestionRow): Promise<boolean> {
  const rival = await instructionWith(tx, answerId)
  return !!rival && rival.state !== "failed" && !rival.unreadCause
}

export type Answer = z.output<typeof answerSchema>

/** Refuses an answer that comes too late. A repeat of the one that won gives its message. */
export async function admitAnswer(tx: Transaction, questionId: string, given: Answer) {
  const question = await findQuestion(tx, questionId)
  const repeated = await instructionWith(tx, given.id)
  if (repeated && repeated.questionId !== questionId) {
    throw new Refusal("bad_input", "id: Another message has that id")
  }
  if (!question) {
    if (repeated?.state === "delivered") return { repeated }
    throw notFound("question: it has been answered, or its agent was stopped")
  }
  const agent = await tx.agents.owning(question, "question")
  if (question.answerId !== given.id && (await isTaken(tx, question))) {
    throw new Refusal("already_decided", "Already answered")
  }
  return { question, agent }
}

export async function answerQuestion(
  tx: Transaction,
  questionId: string,
  given: Answer,
): Promise<OutboundMessage> {
  const { question, agent, repeated } = await admitAnswer(tx, questionId, given)
  if (!question) return repeated
  const instruction = await sendInstruction(tx, agent, { ...given, questionId })
  await saveQuestion(tx, { ...question, answerId: instruction.id })
  return instruction
}

async function latestUnanswered(tx: Transaction, agent: AgentRow, by: number) {
  for (const question of (await questionsOf(tx, agent)).reverse()) {
    // A message is stored, so it is never taken for a password.
    if ((JSON.parse(question.body) as Question).login) continue
    if (question.createdAt <= by && !(await isTaken(tx, question))) return question
  }
}

/** What the owner says to an agent that has asked something answers its latest question. */
export async function sayTo(
  tx: Transaction,
  agent: AgentRow,
  said: Extract<FromPhone, { type: "message" }>,
): Promise<void> {
  const question = await latestUnanswered(tx, agent, said.sentAt ? Date.parse(said.sentAt) : tx.now)
  const sent = await sendInstruction(tx, agent, { ...said, questionId: question?.id })
  // A repeat keeps what it was first sent as.
  if (question && sent.questionId === question.id) {
    await saveQuestion(tx, { ...question, answerId: sent.id })
  }
}
