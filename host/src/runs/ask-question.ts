import { randomUUID } from "node:crypto"
import {
  describeIssue,
  isoTime,
  LIMITS,
  questionSchema,
  Refusal,
  type Login,
} from "@reins/protocol"
import { openQuestions, saveQuestion } from "../store/questions"
import type { Services } from "./services"
import type { Transcript } from "./transcript"

/** Returns the question's id, which is its call's too. Asking an open one again adds nothing. */
export function askQuestion(
  { journal, clock }: Services,
  run: { id: string; agentId: string; transcript: Transcript },
  text: string,
  choices: string[],
  login?: Login,
): string {
  const { agentId } = run
  const checked = questionSchema.safeParse({
    id: randomUUID(),
    agentId,
    runId: run.id,
    question: text,
    choices: [...new Set(choices)],
    login,
    createdAt: isoTime(clock.now()),
  })
  if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
  const { id, question, runId } = checked.data
  const open = openQuestions(journal, agentId)
  const same = open.find(
    (other) =>
      other.question === question &&
      other.login?.site === checked.data.login?.site &&
      other.runId === runId,
  )
  if (same) return same.id
  if (open.length >= LIMITS.pendingPerAgent) {
    throw new Refusal("over_limit", `At most ${LIMITS.pendingPerAgent} questions can be open`)
  }
  const call = { kind: "tool_call", text: question, callId: id, questionId: id } as const
  const writeStep = run.transcript.writer(call)
  journal.commit(() => {
    writeStep()
    saveQuestion(journal, checked.data)
  })
  return id
}
