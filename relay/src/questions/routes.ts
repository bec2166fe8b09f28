import { answerSchema, Refusal, type OutboundMessage } from "@reins/protocol"
import type { z } from "zod"
import { visibleTo } from "../core/access"
import { wholeList, type Handlers } from "../core/handlers"
import type { Transaction } from "../core/transaction"
import { findInstruction, instructionOf } from "../instructions/records"
import { sendInstruction } from "../instructions/sending"
import { notFound } from "../refusals"
import { findQuestion, listQuestions, saveQuestion } from "./records"

async function instructionWith(tx: Transaction, id: string | null | undefined) {
  const row = id ? await findInstruction(tx, id) : undefined
  return row && instructionOf(row)
}

/** The first answer wins, unless it fails to arrive. */
async function answer(
  tx: Transaction,
  questionId: string,
  given: z.output<typeof answerSchema>,
): Promise<OutboundMessage> {
  const [question, repeated] = [
    await findQuestion(tx, questionId),
    await instructionWith(tx, given.id),
  ]
  if (repeated && repeated.questionId !== questionId) {
    throw new Refusal("bad_input", "id: Another message has that id")
  }
  if (!question) {
    if (repeated?.state === "delivered") return repeated
    throw notFound("question: it has been answered, or its agent was stopped")
  }
  const agent = await tx.agents.owning(question, "question")
  const rival = await instructionWith(tx, question.answerId)
  if (rival && rival.id !== given.id && rival.state !== "failed" && !rival.unreadCause) {
    throw new Refusal("already_decided", "Already answered")
  }
  const instruction = await sendInstruction(tx, agent, { ...given, questionId })
  await saveQuestion(tx, { ...question, answerId: instruction.id })
  return instruction
}

export const questionRoutes = {
  "GET /questions": async ({ sql, caller }) =>
    wholeList(visibleTo(caller.access, await listQuestions(sql, caller.userId))),
  "POST /questions/:id/answer": ({ write, id, input }) => {
    const given = input(answerSchema)
    return write((tx) => answer(tx, id, given))
  },
} satisfies Handlers
