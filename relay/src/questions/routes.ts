import { visibleTo } from "../core/access"
import { wholeList, type Handlers } from "../core/handlers"
import { listQuestions } from "./records"

export const questionRoutes = {
  "GET /questions": async ({ sql, caller }) =>
    wholeList(visibleTo(caller.access, await listQuestions(sql, caller.userId))),
} satisfies Handlers
