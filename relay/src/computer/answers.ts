import { answerSchema, placeholderFor, type Question } from "@reins/protocol"
import { ownersOnly } from "../core/access"
import type { RouteCall, Handlers } from "../core/handlers"
import { admitAnswer, answerQuestion, type Answer } from "../questions/answers"
import { callComputer } from "./calling"

/** A password goes to the computer by itself, and other words take its place in the message. */
async function withoutPassword(call: RouteCall, given: Answer): Promise<Answer> {
  const { question, agent } = await call.write((tx) => admitAnswer(tx, call.id, given))
  if (!question) return given
  const { login, choices } = JSON.parse(question.body) as Question
  if (!login || choices.includes(given.text)) return given
  if (call.caller.access) throw ownersOnly("give a password")
  const destination = { hostId: agent.hostId, agentId: agent.id }
  await callComputer(call, destination, "PUT /agents/:id/logins", { ...login, value: given.text })
  return { ...given, text: `Saved as ${placeholderFor(login.name)}` }
}

export const answerRoutes = {
  async "POST /questions/:id/answer"(call) {
    const given = await withoutPassword(call, call.input(answerSchema))
    return call.write((tx) => answerQuestion(tx, call.id, given))
  },
} satisfies Handlers
