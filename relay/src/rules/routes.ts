import {
  pageQuerySchema,
  ruleCopySchema,
  ruleDraftsSchema,
  rulePatchSchema,
  sentDraftSchema,
} from "@reins/protocol"
import { z } from "zod"
import { DONE, wholeList, type Handlers } from "../http/handlers"
import { listRules } from "./records"
import { copyRules, deleteRule, editRule, restoreRule, saveDrafts } from "./saving"

const batchSchema = z.object({ drafts: ruleDraftsSchema })

export const ruleRoutes = {
  "GET /agents/:id/rules": async ({ relay, sql, readAgent, input }) =>
    listRules(sql, await readAgent(), relay.clock.now(), input(pageQuerySchema)),
  "POST /agents/:id/rules": ({ withAgent, input }) =>
    withAgent(
      async (change, agent) => (await saveDrafts(change, agent, [input(sentDraftSchema)]))[0]!,
    ),
  "POST /agents/:id/rules/batch": ({ withAgent, input }) =>
    withAgent(async (change, agent) =>
      wholeList(await saveDrafts(change, agent, input(batchSchema).drafts)),
    ),
  "POST /agents/:id/rules/copy": ({ withAgent, input }) =>
    withAgent(async (change, agent) =>
      wholeList(await copyRules(change, agent, input(ruleCopySchema).ruleIds)),
    ),
  "PATCH /rules/:id": ({ write, id, input }) =>
    write((change) => editRule(change, id, input(rulePatchSchema))),
  "DELETE /rules/:id": async ({ write, id }) => {
    await write((change) => deleteRule(change, id))
    return DONE
  },
  "POST /rules/:id/restore": ({ write, id }) => write((change) => restoreRule(change, id)),
} satisfies Handlers
