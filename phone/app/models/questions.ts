import type { OutboundMessage, Question } from "@reins/protocol"
import { create } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { callRelay, type Outcome } from "@/services/api"
import { relayLink } from "@/services/socket"
import { keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { indexById, keepWhere, without, type ById } from "@/utils/records"
import { onAgentGone } from "./agentGone"
import { extendDraft } from "./drafts"
import { useInstructions } from "./instructions"

/** This device's answer. Its id stays over retries, so the agent never reads it twice. */
export interface GivenAnswer extends Pick<OutboundMessage, "id" | "text"> {
  posting: boolean
  /** Why the relay did not take it. */
  failure?: string
}

interface QuestionsState {
  byId: ById<Question>
  /** By question: what is typed and not sent. */
  typed: ById<string>
  answers: ById<GivenAnswer>
  /** The latest question that closed before this device's answer got through. */
  overtaken?: Question
}

export const useQuestions = create<QuestionsState>(() => ({ byId: {}, typed: {}, answers: {} }))

/** Oldest first, of one agent or of all. */
export const useOpenQuestions = (agentId?: string) =>
  useQuestions(
    useShallow(({ byId }) =>
      Object.values(byId)
        .filter((question) => agentId === undefined || question.agentId === agentId)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    ),
  )

export function typeAnswer(questionId: string, text: string): void {
  useQuestions.setState(({ typed }) => ({ typed: { ...typed, [questionId]: text } }))
}

/** The receipts follow in `useInstructions`, under the answer's id. */
export async function answerQuestion(
  questionId: string,
  input: Pick<GivenAnswer, "id" | "text">,
): Promise<Outcome<OutboundMessage>> {
  const note = (state: Omit<GivenAnswer, "id" | "text">) =>
    useQuestions.setState(({ byId, answers }) =>
      questionId in byId ? { answers: { ...answers, [questionId]: { ...input, ...state } } } : {},
    )
  note({ posting: true })
  const outcome = await callRelay("POST /questions/:id/answer", { id: questionId, input })
  note({ posting: false, failure: outcome.ok ? undefined : outcome.problem.message })
  return outcome
}

function keepOnly(byId: ById<Question>): void {
  const open = (_: unknown, id: string) => id in byId
  useQuestions.setState(({ typed, answers }) => ({
    byId,
    typed: keepWhere(typed, open),
    answers: keepWhere(answers, open),
  }))
}

function gotThrough({ id, posting, failure }: GivenAnswer): boolean {
  const sent = useInstructions.getState().byId[id]
  return sent ? sent.state !== "failed" : !posting && !failure
}

/** Words whose question has closed go to the agent's composer, so that they are not lost. */
function keepWords(question: Question): void {
  const { typed, answers } = useQuestions.getState()
  const answer = answers[question.id]
  if (answer && gotThrough(answer)) return
  const words = typed[question.id]?.trim() || answer?.text
  if (!words) return
  extendDraft(question.agentId, words)
  useQuestions.setState({ overtaken: question })
}

relayLink.onBatch((frames) => {
  const before = useQuestions.getState().byId
  let byId = before
  for (const frame of frames) {
    if (frame.type === "snapshot") byId = indexById(frame.questions ?? [])
    if (frame.type === "question.new") byId = { ...byId, [frame.question.id]: frame.question }
    if (frame.type === "question.closed") byId = without(byId, frame.questionId)
  }
  if (byId === before) return
  for (const question of Object.values(before)) if (!(question.id in byId)) keepWords(question)
  keepOnly(byId)
})

onAgentGone((id) => keepOnly(keepWhere(useQuestions.getState().byId, (one) => one.agentId !== id)))

keepOffline("questions", useQuestions, ({ byId, typed }) => ({
  byId: indexById(takeWithin(Object.values(byId))),
  typed,
}))
