import { answerSchema } from "@reins/protocol"
import { visibleTo } from "../core/access"
import { wholeList, type Handlers } from "../core/handlers"
import { answerQuestion } from "./answers"
import { listQuestions } from "./records"

export const questionRoutes = {
  "GET /questions": async ({ sql, caller }) =>
    wholeList(visibleTo(caller.access, await listQuestions(sql, caller.userId))),
  "POST /questions/:id/answer": ({ write, id, input }) => {
    const given = input(answerSchema)
    return write((tx) => answerQuestion(tx, id, given))
  },
} satisfies Handlers
